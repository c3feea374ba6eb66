import type { RecordReader } from '../records';
import { asCorrected } from './corrections';
import { awaitedIn, standingTestsOn, type AwaitedResult } from './lotTests';
import { readFamily } from './readLot';
import { sampleKey, type SampleAddress } from './samples';
import { itpSummaryType, type ItpSummary } from './summary';
import { testResultType, type TestResult } from './testResult';

/** Each ITP of a project that awaits results, in the register's order, with those results. */
export async function readResultsAwaited(
  reader: RecordReader,
  projectId: string,
): Promise<{ line: ItpSummary; awaited: AwaitedResult[] }[]> {
  const lines = await reader.list(itpSummaryType, {
    by: { awaitingIn: projectId },
  });
  const found = [];
  for (const line of lines.filter(one => one.status !== 'withdrawn')) {
    const family = asCorrected(await readFamily(reader, line.itpId));
    const corrected = family.find(one => one.id === line.id) ?? line;
    found.push({
      line,
      awaited: awaitedIn(corrected, standingTestsOn(family)),
    });
  }
  return found
    .filter(one => one.awaited.length > 0)
    .sort((a, b) => (a.line.place < b.line.place ? -1 : 1));
}

/** Every result for one sample, corrected or not. */
export async function readSampleTests(
  reader: RecordReader,
  sample: SampleAddress,
): Promise<TestResult[]> {
  const by = { itpId: sample.itpId };
  const tests = await reader.list(testResultType, { by });
  return tests.filter(one => sampleKey(one) === sampleKey(sample));
}
