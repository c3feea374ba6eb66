import { refuse } from '../errors';
import {
  defineRecord,
  dotted,
  field,
  STAFF,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import { failsKnownSchema, type FailsKnown } from './failsKnown';
import { itpTitle, itpType } from './itp';
import { readFailsKnown, readFamily } from './readLot';
import { limitsText, outsideLimits, readingText } from './reading';
import { sampleKey } from './samples';
import { signOffFields, witnessSignOff } from './signOff';
import { itpSummaryType, withStatus, type TestSummary } from './summary';
import { measurementFields } from './tableColumns';
import { readTestAsked } from './testAsked';

export const TEST_OUTCOMES = { pass: 'Pass', fail: 'Fail', na: 'Not tested' };

export type TestOutcome = keyof typeof TEST_OUTCOMES;

const fields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').fixed(),
  stageId: field.key('Stage').fixed(),
  itemId: field.key('Item').fixed(),
  /** These two are for a cell of a table. */
  rowId: field.key('Row').optional().fixed().bookkeeping(),
  columnId: field.key('Column').optional().fixed().bookkeeping(),
  /** The item's words, or the column's. */
  name: field.text('Test').serverSet(),
  sample: field.note('Sample', { long: false }).serverSet(),
  measurement: field.group('Limits', measurementFields).optional().serverSet(),
  reading: field.number('Value').optional(),
  /** A value outside its limits is a Fail, whatever is given. */
  outcome: field.choice('Outcome', TEST_OUTCOMES).optional(),
  note: field.note('Note'),
  laboratory: field.note('Laboratory', { long: false }),
  reportNumber: field.note('Report number', { long: false }),
  reportId: field.file('Report', 'pdf').optional(),
  photoIds: field.files('Photos of the report', 'photo'),
  /** The results for the same sample that this one replaces. */
  correctsIds: field
    .list(field.ref('Corrects', 'testResult'), { max: 100 })
    .fixed(),
  correctionReason: field.note('Reason for the correction'),
  /** How many results the one signature was given for. */
  signedTogether: field.count('Signed together', 10_000).orElse(() => 1),
  /** For a pass in a re-inspection: the item's Fails that it answers. */
  failsKnown: field
    .data<FailsKnown>('Fails known', failsKnownSchema)
    .optional()
    .secret()
    .bookkeeping(),
  ...signOffFields,
};

/** A value that came after its stage was signed. It is signed when it is made, and never changes. */
export type TestResult = RecordOf<typeof fields>;

type Found = Pick<TestResult, 'reading' | 'outcome' | 'measurement'>;

/** "28 MPa", or else "Pass", "Fail" or "Not tested". */
export const testValueText = ({ reading, outcome, measurement }: Found) =>
  reading === null
    ? TEST_OUTCOMES[outcome ?? 'na']
    : readingText(reading, measurement?.unit ?? '');

/** "28 MPa, outside the limit: at least 32 MPa" */
export function testFindingText(test: Found): string {
  const { measurement, reading } = test;
  const limits = reading !== null && measurement && limitsText(measurement);
  const how = outsideLimits(measurement, reading) ? 'outside the ' : '';
  return testValueText(test) + (limits ? `, ${how}limit: ${limits}` : '');
}

export const testTitle = ({ name, sample }: TestResult) => dotted(name, sample);

const SEVERITY = { fail: 0, na: 1, pass: 2 };

/** How far a value is inside its nearer limit. */
const marginOf = ({ reading, measurement }: Found) =>
  reading === null
    ? -Number.MAX_VALUE
    : Math.min(
        reading - (measurement?.min ?? -Number.MAX_VALUE),
        (measurement?.max ?? Number.MAX_VALUE) - reading,
      );

/** Of one sample's results, those that nothing has corrected, the worst first. */
export function standingTests<T extends TestResult>(tests: readonly T[]): T[] {
  const corrected = new Set(tests.flatMap(one => one.correctsIds));
  return tests
    .filter(one => !corrected.has(one.id))
    .sort(
      (a, b) =>
        SEVERITY[a.outcome ?? 'na'] - SEVERITY[b.outcome ?? 'na'] ||
        marginOf(a) - marginOf(b) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** The outcome that a value comes to. */
export const testOutcomeOf = ({ reading, outcome, measurement }: Found) =>
  outsideLimits(measurement, reading)
    ? 'fail'
    : (outcome ?? (reading === null ? null : 'pass'));

function checkFinding(test: TestResult): void {
  const { outcome, reading, measurement, reportId, photoIds } = test;
  if (outcome === 'na') {
    if (reading !== null || !test.note.trim()) {
      throw refuse.invalid(
        'A sample that was not tested takes a note of why, and no value.',
      );
    }
  } else if (measurement ? reading === null : !outcome || reading !== null) {
    throw refuse.invalid(
      `“${test.name}” takes ${measurement ? 'a value' : 'an outcome, and no value'}.`,
    );
  } else if (!reportId && !photoIds[0]) {
    throw refuse.invalid('A result needs its report, as a PDF or photos.');
  }
}

async function checkCorrection(reader: RecordReader, test: TestResult) {
  if (test.correctsIds[0] && !test.correctionReason.trim()) {
    throw refuse.invalid('A correction needs a reason.');
  }
  for (const id of test.correctsIds) {
    const earlier = await reader.get(testResultType, id);
    if (!earlier || sampleKey(earlier) !== sampleKey(test)) {
      throw refuse.invalid('A result corrects only one for the same sample.');
    }
  }
}

/** Enters the result on its ITP's register line, and returns the Fails that it answers. */
async function enterOnLine(
  test: TestResult,
  { reader, put }: RuleContext<TestResult>,
): Promise<FailsKnown | null> {
  const { id, itpId, stageId, itemId, rowId, columnId, correctsIds } = test;
  const family = await readFamily(reader, itpId);
  const answers = test.outcome === 'pass' && !rowId && family.length > 1;
  const failsKnown = answers
    ? (await readFailsKnown(reader, family))(test, test.failsKnown ?? undefined)
    : null;
  const entry: TestSummary = {
    ...{ id, itemId, rowId, columnId },
    failed: test.outcome === 'fail',
    ...(correctsIds[0] && { correctsIds }),
    ...(failsKnown && { failsKnown }),
  };
  for (const line of family.filter(one => one.itpId === itpId)) {
    const stages = line.stages.map(stage =>
      stage.id === stageId
        ? { ...stage, tests: [...(stage.tests ?? []), entry] }
        : stage,
    );
    put(itpSummaryType, { ...line, ...withStatus(stages) });
  }
  return failsKnown;
}

export const testResultType = defineRecord(fields, {
  table: 'testResult',
  noun: 'test result',
  title: testTitle,
  writers: STAFF,
  indexes: { itpId: test => test.itpId },
  partOf: test => test.itpId,
  isLocked: test => test.locked,
  async rules(given, context): Promise<TestResult> {
    if (!given.locked) {
      throw refuse.notReadyToSign('A test result is signed when it is made.');
    }
    const asked = { ...given, ...(await readTestAsked(context.reader, given)) };
    checkFinding(asked);
    await checkCorrection(context.reader, asked);
    const test = await witnessSignOff(
      { ...asked, outcome: testOutcomeOf(asked) },
      context,
    );
    return { ...test, failsKnown: await enterOnLine(test, context) };
  },
  diary: test => [
    {
      key: 'signed',
      kind: test.outcome === 'fail' ? 'testFailed' : 'testResult',
      at: test.signedAt ?? test.createdAt,
      by: test.signedBy,
      byName: test.signerName ?? undefined,
      photoIds: test.photoIds,
      async describe(reader) {
        const itp = await reader.get(itpType, test.itpId);
        const what = test.correctsIds[0] ? 'Corrected result' : 'Test result';
        return {
          title: `${what}: ${TEST_OUTCOMES[test.outcome ?? 'na']}`,
          detail: dotted(
            testTitle(test),
            test.reading !== null && testValueText(test),
            itp && itpTitle(itp),
          ),
        };
      },
    },
  ],
});
