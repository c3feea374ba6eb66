import type { RecordReader } from '../records';
import { itpType } from './itp';
import type { Ncr } from './ncr';
import { signedPastNcrs } from './ncrHolds';
import { readFamily } from './readLot';
import { testResultType, type TestResult } from './testResult';
import { readWordings, stageWith } from './wording';

/** What an NCR is about, beyond its own words: its lot, stage and item, the failed results that it covers, and the stages signed past it. */
export async function readNcrFindings(reader: RecordReader, ncr: Ncr) {
  const { id, itpId, stageId, itemId } = ncr;
  const itp = await reader.get(itpType, itpId);
  if (!itp) {
    return null;
  }
  const wordings = await readWordings(reader, itp);
  const stage = wordings
    .flatMap(one => one.stages)
    .find(one => one.id === stageId);
  const [item] =
    (stageId && itemId && stageWith(wordings, { stageId, itemId })?.items) ||
    [];
  const tests: TestResult[] = [];
  for (const testId of Object.keys(ncr.failsKnown ?? {})) {
    const test = await reader.get(testResultType, testId);
    tests.push(...(test ? [test] : []));
  }
  const family = await readFamily(reader, itpId);
  return {
    itp,
    stageTitle: stage?.title ?? null,
    item: item ?? null,
    tests,
    signedPast: signedPastNcrs(family).filter(one => one.ncrId === id),
  };
}

export type NcrFindings = NonNullable<
  Awaited<ReturnType<typeof readNcrFindings>>
>;
