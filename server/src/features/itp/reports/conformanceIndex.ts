import { counted, dotted, grouped } from '@site-records/domain';
import {
  quiet,
  strong,
  type Fact,
  type MaybeBlock,
  type Paragraph,
  type PdfDocument,
  type Pill,
} from '../../../pdf/document';
import type { Spread } from '../../../reports/reportKind';
import type { Setting } from './lotRecord';
import { VERDICTS, type Verdict } from './verdict';

export interface IndexedLot {
  /** From 0, as its section is. */
  at: number;
  place: string;
  plan: string;
  reference: string;
  verdict: Verdict;
}

/** The lot's own record has the rest. */
const MOST_TOLD = 3;
const LONGEST_TOLD = 110;

/** More names than this are too many to read, and the index has them all. */
const MOST_NAMED_CHARACTERS = 420;

const conforms = (lot: IndexedLot) => lot.verdict.is === 'conforms';

function shortened(text: string) {
  const letters = [...text.replace(/\s+/g, ' ')];
  const cut = letters.length > LONGEST_TOLD;
  return letters.slice(0, LONGEST_TOLD).join('') + (cut ? '…' : '');
}

const toldBriefly = ({ outstanding }: Verdict): Paragraph[] => [
  ...outstanding.slice(0, MOST_TOLD).map(shortened),
  outstanding.length > MOST_TOLD &&
    quiet(`and ${outstanding.length - MOST_TOLD} more`),
];

function badgeFor(lots: readonly IndexedLot[]): Pill {
  const { length } = lots.filter(conforms);
  const failing = lots.some(lot => lot.verdict.is === 'fails');
  const short = failing ? 'fail' : 'hold';
  return {
    pill: `${length} of ${counted(lots.length, 'lot')} conform${lots.length === 1 ? 's' : ''}`,
    tone: length === lots.length ? 'pass' : short,
  };
}

function conformingByPlan(lots: readonly IndexedLot[]): MaybeBlock {
  const named = (some: IndexedLot[], good: IndexedLot[]): Paragraph[] => {
    const names = good.flatMap((lot, index) => [
      index > 0 ? '; ' : '',
      lot.place,
    ]);
    const all =
      good.length === some.length
        ? 'All of them'
        : 'All but those listed below';
    if (good.length === 0) {
      return [quiet('None yet')];
    }
    const room =
      MOST_NAMED_CHARACTERS / new Set(lots.map(lot => lot.plan)).size;
    return [names.join('').length > room ? all : names];
  };
  return {
    kind: 'table',
    columns: [
      { label: 'Inspection and test plan', width: 150 },
      { label: 'Conform', width: 70 },
      { label: 'Lots that conform', width: 303 },
    ],
    rows: [...grouped(lots, lot => lot.plan)].map(([plan, some]) => {
      const good = some.filter(conforms);
      return [
        [strong(plan)],
        [`${good.length} of ${some.length}`],
        named(some, good),
      ];
    }),
  };
}

const SEVERITY: Verdict['is'][] = ['fails', 'waits', 'unfinished'];

/** The first volume tells of every lot. A later one lists only its own. */
export function conformanceIndex(
  lots: readonly IndexedLot[],
  covers: Fact,
  { source: { company, project }, time, asAt }: Setting,
  { volume, volumes, find }: Spread,
): PdfDocument {
  const first = volume === 1;
  const listed = first
    ? lots
    : lots.filter(lot => find(lot.at).volume === volume);
  const open = SEVERITY.flatMap(is =>
    listed.filter(lot => lot.verdict.is === is),
  );
  const table = (
    some: readonly IndexedLot[],
    last: string,
    told: (lot: IndexedLot) => Paragraph[],
  ): MaybeBlock => ({
    kind: 'table',
    columns: [
      { label: 'No.', width: lots.length > 99 ? 38 : 30 },
      { label: 'Lot', width: 175 },
      { label: 'Standing', width: 116 },
      { label: last, width: 202 },
    ],
    rows: some.map(lot => [
      [String(lot.at + 1)],
      [[strong(lot.place), ' · ', lot.plan]],
      [VERDICTS[lot.verdict.is]],
      told(lot),
    ]),
    links: some.map(lot => find(lot.at).link),
  });
  return {
    eyebrow: dotted(
      company.name,
      volumes > 1 && `Volume ${volume} of ${volumes}`,
    ),
    title: 'Conformance report',
    subtitle: dotted(project.name, project.siteAddress),
    badge: badgeFor(lots),
    footer: dotted('Conformance report', project.name),
    blocks: [
      {
        kind: 'facts',
        facts: [covers, { label: 'As at', lines: [time(asAt)] }],
      },
      first && conformingByPlan(lots),
      first && { kind: 'heading', text: 'What is outstanding' },
      first &&
        (open.length > 0
          ? table(open, 'Outstanding', lot => toldBriefly(lot.verdict))
          : { kind: 'text', lines: ['Nothing.'] }),
      {
        kind: 'panel',
        small: true,
        lines: [
          'A lot conforms when every stage is signed, and no failed item, NCR, condition or result is outstanding. Each lot’s record follows under its number, with copies of its sealed pages. The sealed originals are embedded in this file unless its record says otherwise, and “site-records verify” checks them.',
        ],
      },
      {
        kind: 'heading',
        text: first ? 'Index of lot records' : 'Lot records in this volume',
      },
      table(listed, 'Record', lot => [
        dotted(lot.reference, volumes > 1 && `Volume ${find(lot.at).volume}`),
      ]),
    ],
  };
}
