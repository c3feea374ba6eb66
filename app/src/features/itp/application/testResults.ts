import {
  dotted,
  dueOn,
  itemKey,
  itpType,
  projectType,
  readFamily,
  readResultsAwaited,
  readRowVersions,
  rowAmong,
  readSampleTests,
  sampleAddress,
  sampleKey,
  sampleName,
  standingTests,
  testAskedBy,
  testResultType,
  type Measurement,
  type SampleAddress,
  type TableRow,
  type TestOutcome,
  type TestResult,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { creating } from '../../../infrastructure/records/recordWriter';
import { readStanding } from './readItps';

/** A value to be entered, as the form shows it. */
export interface SampleToEnter extends SampleAddress {
  key: string;
  lot: string;
  name: string;
  sample: string;
  measurement: Measurement | null;
  due: string | null;
  /** Until its stage is signed, the value is typed into the stage. */
  stageSigned: boolean;
}

/** What a project awaits: on one ITP’s lot, or on all. Each lot's soonest due come first. */
export async function readSamplesAwaited(
  records: LocalRecords,
  projectId: string,
  itpId: string | null,
): Promise<SampleToEnter[]> {
  const { timeZone = 'UTC' } =
    (await records.get(projectType, projectId)) ?? {};
  const family = itpId && (await readFamily(records, itpId));
  const lots = (await readResultsAwaited(records, projectId)).filter(
    ({ line }) => !family || family.some(one => one.id === line.id),
  );
  const samples: SampleToEnter[] = [];
  for (const { line, awaited } of lots) {
    const itp = await records.get(itpType, line.itpId);
    const kin = await readFamily(records, line.itpId);
    const rowsOf = new Map<string, TableRow[][]>();
    const dated = awaited.map(value => ({
      value,
      due: dueOn(value, timeZone),
    }));
    for (const { value, due } of dated.sort((a, b) =>
      a.due.localeCompare(b.due),
    )) {
      const { stageId, itemId, rowId, columnId, name, stageSigned } = value;
      const item = itp?.stages
        .find(({ id }) => id === stageId)
        ?.items.find(({ id }) => id === itemId);
      const versions =
        rowsOf.get(itemKey(value)) ??
        (await readRowVersions(records, kin, value));
      rowsOf.set(itemKey(value), versions);
      const found = rowAmong(versions, rowId);
      samples.push({
        ...sampleAddress(value),
        key: sampleKey(value),
        lot: dotted(line.location, line.name),
        name,
        sample:
          found && item?.table
            ? sampleName(item.table, found.row, found.place)
            : '',
        measurement: (item && testAskedBy(item, columnId)?.measurement) ?? null,
        due,
        stageSigned,
      });
    }
  }
  return samples;
}

export interface Finding {
  reading: number | null;
  outcome: TestOutcome | null;
  note: string;
}

export type LabReport = Pick<
  TestResult,
  'laboratory' | 'reportNumber' | 'reportId' | 'photoIds'
> &
  Partial<Pick<TestResult, 'correctsIds' | 'correctionReason'>>;

/** Signs the results of one report together. Each is a record of its own, and is sealed by itself. */
export async function signResults(
  device: Device,
  projectId: string,
  report: LabReport,
  findings: readonly (SampleAddress & Finding)[],
  signature: Signature,
): Promise<string[]> {
  const signed = await keepSignature(device, projectId, signature);
  const edits = [];
  for (const found of findings) {
    const { reading, outcome, note } = found;
    const lot = found.rowId
      ? null
      : await readStanding(device.records, found.itpId);
    edits.push(
      creating(testResultType, {
        ...sampleAddress(found),
        ...{ reading, outcome, note },
        ...report,
        ...signed,
        signedTogether: findings.length,
        failsKnown: lot?.failsKnown[itemKey(found)] ?? {},
      }),
    );
  }
  await device.writer.commit(edits);
  return edits.map(edit => edit.recordId);
}

/** A result, with the others for its sample and how its Fail stands. */
export async function readTestResult(records: LocalRecords, id: string) {
  const test = await records.get(testResultType, id);
  const lot = test && (await readStanding(records, test.itpId));
  if (!test || !lot) {
    return null;
  }
  const all = await readSampleTests(records, test);
  return {
    test,
    line: lot.line,
    standing: standingTests(all),
    correctedBy: all.filter(one => one.correctsIds.includes(id)),
    corrects: all.filter(one => test.correctsIds.includes(one.id)),
    fail: lot.lotFailures
      .flatMap(one => one.fails)
      .find(one => one.test?.id === id),
    ncrIds: lot.family
      .flatMap(line => line.ncrs ?? [])
      .filter(ncr => ncr.failsKnown?.[id])
      .map(ncr => ncr.id),
  };
}

export type TestInHand = NonNullable<
  Awaited<ReturnType<typeof readTestResult>>
>;
