import { grouped } from '../records';
import type { AwaitedValue } from './laterResults';
import type { ItemAddress } from './reinspection';
import { sampleKey } from './samples';
import type { ItpSummary, TestSummary } from './summary';

/** One value that a stage is waiting for, because it comes later. */
export interface AwaitedResult extends ItemAddress, AwaitedValue {
  kind: 'result';
  itpId: string;
  /** Until its stage is signed, the value is typed into the stage. */
  stageSigned: boolean;
}

export interface LotTest extends TestSummary, ItemAddress {
  itpId: string;
}

/** A lot's test results that nothing has corrected. */
export function standingTestsOn(lines: readonly ItpSummary[]): LotTest[] {
  const all = lines.flatMap(({ itpId, stages }) =>
    stages.flatMap(({ id: stageId, tests = [] }) =>
      tests.map(test => ({ ...test, itpId, stageId })),
    ),
  );
  const corrected = new Set(all.flatMap(test => test.correctsIds ?? []));
  return all.filter(test => !corrected.has(test.id));
}

/** Those that passed, where no other result for the same sample failed. */
export const clearPasses = (tests: readonly LotTest[]): LotTest[] =>
  [...grouped(tests, sampleKey).values()]
    .filter(some => !some.some(test => test.failed))
    .flat();

/** The values of one ITP that have no result among the lot's `tests`. */
export function awaitedIn(
  { itpId, stages }: ItpSummary,
  tests: readonly LotTest[],
): AwaitedResult[] {
  const answered = new Set(tests.map(sampleKey));
  return stages
    .flatMap(({ id: stageId, progress, awaited = [] }) =>
      awaited.map((value): AwaitedResult => ({
        ...value,
        kind: 'result',
        itpId,
        stageId,
        stageSigned: progress === 'signed',
      })),
    )
    .filter(one => !answered.has(sampleKey(one)));
}
