import {
  addendaSignedBy,
  addendumDate,
  counted,
  DELAY_CAUSES,
  delayTotals,
  dotted,
  hoursText,
  wasText,
  type Addendum,
  type SiteDay,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';
import type { DocumentSource } from '../../sealing/sealable';
import { dayFigures, entryRow, lineBlocks } from './dayBlocks';
import { NOT_SIGNED, standing } from './diaryReport';
import { longDay } from './sealableDay';
import { sealLines, signedLine } from './signatures';

/** What a claim rests on. Where any of it changed after the day was signed, the report says so. */
const CLAIMED = ['delay', 'weather', 'headcount', 'register', 'crew'];

function laterChanges(
  { signoffs, addenda }: SiteDay,
  timeZone: string,
): Paragraph[] {
  const told = (some: Addendum[], state: string) =>
    some
      .filter(({ line }) => CLAIMED.includes(line.kind))
      .map(one => [
        warning(`${state}: `),
        dotted(
          one.line.title,
          addendumDate(one, timeZone),
          wasText(one, timeZone),
        ),
      ]);
  return [
    ...told(
      signoffs.flatMap(one => addendaSignedBy(one, signoffs)),
      'Signed addendum',
    ),
    ...told(addenda, 'Addendum, not signed'),
  ];
}

async function delayedDay(
  day: SiteDay,
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const { timeZone } = day;
  const page = { date: day.date, timeZone };
  const rows = day.entries
    .filter(({ kind }) => kind === 'delay' || kind === 'photos')
    .map(line => entryRow(line, page));
  const seals = await Promise.all(
    day.signoffs.map(async signoff => [
      signedLine(signoff, timeZone),
      ...(await sealLines(signoff, source)),
    ]),
  );
  return [
    { kind: 'heading', text: longDay(day.date) },
    { kind: 'facts', facts: dayFigures(standing(day)) },
    ...lineBlocks(rows, ['Delays and site photos', 'By'], page),
    seals.length === 0
      ? NOT_SIGNED
      : {
          kind: 'panel',
          lines: [...seals.flat(), ...laterChanges(day, timeZone)],
        },
  ];
}

/** The hours lost by cause, then the evidence for each day. */
export async function delayBlocks(
  days: readonly SiteDay[],
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  if (days.length === 0) {
    return [{ kind: 'text', lines: ['No delays are recorded on these days.'] }];
  }
  const { byCause, all } = delayTotals(days);
  const unsigned = days.filter(day => day.signoffs.length === 0).length;
  const blocks: MaybeBlock[] = [
    {
      kind: 'table',
      columns: [
        { label: 'Cause', width: 50 },
        { label: 'Hours lost', width: 25 },
        { label: 'Days affected', width: 25 },
      ],
      rows: [
        ...byCause.map(one => [
          [DELAY_CAUSES[one.cause]],
          [hoursText(one.minutes)],
          [String(one.days)],
        ]),
        ['All causes', hoursText(all.minutes), String(all.days)].map(text => [
          strong(text),
        ]),
      ],
    },
    {
      kind: 'text',
      lines: [
        quiet(
          'Time that delays share is counted once, so the causes can add up to more than the total.',
        ),
        unsigned > 0 &&
          warning(
            `Not signed off: ${unsigned} of ${counted(days.length, 'day')}.`,
          ),
      ],
    },
  ];
  for (const day of days) {
    blocks.push(...(await delayedDay(day, source)));
  }
  return blocks;
}
