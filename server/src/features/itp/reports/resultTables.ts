import {
  awaitedResults,
  DISPOSITIONS,
  dotted,
  dueOn,
  formatDay,
  ncrTitle,
  standingDecisions,
  standingTests,
  TEST_OUTCOMES,
  testFindingText,
  testTitle,
  type Ncr,
} from '@site-records/domain';
import {
  quiet,
  strong,
  type Paragraph,
  type Pill,
} from '../../../pdf/document';
import type { Lot } from '../itpLot';
import {
  headedTable,
  itemCells,
  itemIn,
  signerOf,
  type Telling,
} from './telling';

const TONES = { pass: 'pass', fail: 'fail', na: 'quiet' } as const;

export const testsOf = ({ inspections }: Lot) =>
  inspections.flatMap(one => one.tests);

export const ncrsOf = ({ inspections }: Lot) =>
  inspections.flatMap(one => one.ncrs);

export function testsTable(telling: Telling) {
  const { lot, time, enclosed } = telling;
  const tests = testsOf(lot);
  const standing = standingTests(tests);
  return headedTable(
    'Test results',
    { 'No.': 44, Test: 130, Outcome: 84, Result: 165, 'Sealed PDF': 100 },
    tests.map(test => {
      const outcome = test.outcome ?? 'na';
      return [
        [itemIn(lot, test).number],
        [
          strong(testTitle(test)),
          quiet(dotted(test.laboratory, test.reportNumber)),
        ],
        [
          standing.includes(test)
            ? { pill: TEST_OUTCOMES[outcome], tone: TONES[outcome] }
            : { pill: 'Superseded', tone: 'quiet' },
        ],
        [
          test.reading !== null && testFindingText(test),
          signerOf(test, telling),
          !!test.signedAt && quiet(time(test.signedAt)),
        ],
        enclosed(test.pdfId, 'Not sealed yet'),
      ];
    }),
  );
}

export const awaitedTable = ({ lot, timeZone }: Telling) =>
  headedTable(
    'Results awaited',
    { 'No.': 44, Item: 244, Result: 145, Due: 90 },
    awaitedResults(lot.outstanding).map(one => [
      ...itemCells(lot, one),
      [one.name],
      [
        one.stageSigned || one.rowId
          ? formatDay(dueOn(one, timeZone))
          : quiet('After signing'),
      ],
    ]),
  );

const NCR_PILLS: Record<Ncr['status'], Pill> = {
  open: { pill: 'Open', tone: 'fail' },
  approved: { pill: 'Open', tone: 'fail' },
  closed: { pill: 'Closed', tone: 'pass' },
};

/** An open NCR's cause and proposal are still drafts, so only what has been decided on is told. */
export function ncrsTable({ lot, time, enclosed }: Telling) {
  const ncrs = ncrsOf(lot);
  const decided = (ncr: Ncr): Paragraph[] => {
    const decisions = standingDecisions(ncr);
    return ncr.disposition && decisions[0]
      ? [
          strong(DISPOSITIONS[ncr.disposition]),
          ...decisions.flatMap(({ approved, name, company, at }) => [
            [
              approved ? 'Approved by ' : 'Refused by ',
              name,
              company && ', ',
              company,
            ],
            quiet(time(at)),
          ]),
        ]
      : [quiet('Not approved yet')];
  };
  return headedTable(
    'Non-conformance reports',
    {
      NCR: 50,
      'What is wrong': 153,
      Now: 70,
      Disposition: 150,
      'Sealed PDF': 100,
    },
    ncrs.map(ncr => [
      [strong(ncrTitle(ncr))],
      [ncr.description],
      [NCR_PILLS[ncr.status]],
      decided(ncr),
      ncr.locked ? enclosed(ncr.pdfId, 'Not sealed yet') : [],
    ]),
  );
}
