import {
  capitalised,
  counted,
  dueOn,
  formatDay,
  ncrTitle,
  outstandingTone,
  type Outstanding,
} from '@site-records/domain';
import type { Pill } from '../../../pdf/document';
import type { Lot } from '../itpLot';
import { conditionsOf } from './releaseTables';
import { ncrsOf } from './resultTables';
import { inspectionName, itemIn } from './telling';

export const VERDICTS = {
  conforms: { pill: 'Conforms', tone: 'pass' },
  fails: { pill: 'Does not conform', tone: 'fail' },
  waits: { pill: 'Not yet closed', tone: 'hold' },
  unfinished: { pill: 'Not complete', tone: 'hold' },
} satisfies Record<string, Pill>;

export interface Verdict {
  is: keyof typeof VERDICTS;
  /** Each thing that keeps the lot from conforming, in words. */
  outstanding: string[];
}

const CONDITION_LEADS = {
  condition: 'Condition set by',
  refusal: 'Refused by',
  unsigned: 'Not countersigned by',
};

function inWords(one: Outstanding, lot: Lot, timeZone: string): string {
  switch (one.kind) {
    case 'failure': {
      const { number, text } = itemIn(lot, one);
      return `${number ? `Item ${number}` : 'An item'} failed: ${text}`;
    }
    case 'ncr': {
      const ncr = ncrsOf(lot).find(({ id }) => id === one.id);
      return ncr
        ? `${ncrTitle(ncr)} is open: ${ncr.description}`
        : 'An NCR is open';
    }
    case 'condition': {
      const found = conditionsOf(lot).find(({ id }) => id === one.id);
      const what = CONDITION_LEADS[found?.kind ?? 'condition'];
      return found
        ? `${what} ${found.party}: ${found.text}`
        : 'A condition is open';
    }
    case 'result': {
      const due = one.stageSigned && formatDay(dueOn(one, timeZone));
      return `Result awaited${due ? `, due ${due}` : ''}: ${one.name}`;
    }
  }
}

/** A lot conforms once every stage is signed and nothing is outstanding. A re-inspection or correction under way is unfinished too. */
export function verdictOn(lot: Lot, timeZone: string): Verdict {
  const unsigned = lot.inspections.flatMap(one => {
    const left = one.stages.filter(({ result }) => !result?.locked);
    const which =
      left.length > 2
        ? `${counted(left.length, 'stage')} of ${one.stages.length}, from ${left[0]?.stage.title}`
        : left.map(({ stage }) => stage.title).join(' and ');
    const name = inspectionName(lot, one);
    return left[0]
      ? [capitalised(`${name ? `${name} ` : ''}not signed: ${which}`)]
      : [];
  });
  const told = lot.outstanding.map(one => inWords(one, lot, timeZone));
  const times = new Map<string, number>();
  told.forEach(text => times.set(text, (times.get(text) ?? 0) + 1));
  const outstanding = [
    ...[...times].map(([text, count]) =>
      count > 1 ? `${text} (${count})` : text,
    ),
    ...unsigned,
  ];
  const tone = outstandingTone(lot.outstanding);
  if (tone === 'fail') {
    return { is: 'fails', outstanding };
  }
  if (unsigned.length > 0) {
    return { is: 'unfinished', outstanding };
  }
  return { is: tone === 'pass' ? 'conforms' : 'waits', outstanding };
}
