import { grouped } from '../records';
import { asCorrected, originalOf } from './corrections';
import type { FailsKnown } from './failsKnown';
import {
  awaitedIn,
  clearPasses,
  standingTestsOn,
  type AwaitedResult,
  type LotTest,
} from './lotTests';
import { conditionsIn, type OpenCondition } from './openConditions';
import { itemKey, type ItemAddress } from './reinspection';
import { showsRepair, type DefectStep } from './repairs';
import type { ItpSummary, NcrSummary, StageSummary } from './summary';
import type { UnseenFail } from './unseenFails';

interface StandingFail {
  itpId: string;
  /** Which of the item's Fails in that ITP this is, from 1. */
  times: number;
  /** Only to compare with a pass or a closing that 0.1.0 stored, which kept no `failsKnown`. */
  at: string | null;
  unseen: UnseenFail | null;
  /** Set where the Fail is a test result's, and not the checklist's. */
  test?: LotTest;
}

type ClearedBy = 'ncr' | 'defect' | 'reinspection' | null;

/** An item whose Fails were cleared in several ways goes by the first of these. */
const WAYS: ClearedBy[] = [null, 'ncr', 'defect', 'reinspection'];

/** An item's Fail in one ITP, or one of its failed test results. */
export interface Fail extends StandingFail {
  clearedBy: ClearedBy;
}

/** An item that failed on a lot, however often and in whichever of its ITPs. */
export interface Failure extends ItemAddress {
  kind: 'failure';
  fails: Fail[];
  /** Null while it is outstanding. */
  clearedBy: ClearedBy;
}

/** An NCR that is not closed. */
export interface OpenNcr extends NcrSummary {
  kind: 'ncr';
  itpId: string;
}

/** Something that keeps a lot from conforming. */
export type Outstanding = Failure | OpenNcr | OpenCondition | AwaitedResult;

interface ItemDefect {
  sourceItpId: string | null;
  sourceStageId: string | null;
  sourceItemId: string | null;
  status: string;
  history: readonly DefectStep[];
  failsKnown: FailsKnown | null;
}

/** What is held on some lots. Each ITP comes with all that it follows from and all that follow from those. */
export interface LotFacts {
  lines: readonly ItpSummary[];
  defects: readonly ItemDefect[];
  unseenFails: readonly (UnseenFail & ItemAddress & { itpId: string })[];
}

export interface LotStanding {
  /** Over the ITP and all that follow from it. */
  outstanding: Outstanding[];
  /** The same span, with the items that were put right. */
  failures: Failure[];
  /** With those of the ITPs that it follows from, and their other re-inspections. */
  lotFailures: Failure[];
  /** What someone who is shown this lot knows, by `itemKey`. */
  failsKnown: Record<string, FailsKnown>;
}

/** What a `FailsKnown` counts it under. */
const idOf = ({ test, itpId }: StandingFail) => test?.id ?? itpId;

/** A Fail that was changed to Pass counts too, since a signature that never saw the change brings it back. */
function failsKnownOn(
  lines: readonly ItpSummary[],
  failures: readonly Failure[],
) {
  const known: Record<string, FailsKnown> = {};
  const note = (item: ItemAddress, itpId: string, times: number) => {
    known[itemKey(item)] = { ...known[itemKey(item)], [itpId]: times };
  };
  for (const { itpId, stages } of lines) {
    for (const { id: stageId, timesFailed = {} } of stages) {
      Object.entries(timesFailed).forEach(([itemId, times]) =>
        note({ stageId, itemId }, itpId, times),
      );
    }
  }
  for (const failure of failures) {
    failure.fails.forEach(fail => note(failure, idOf(fail), fail.times));
  }
  return known;
}

/** Whether a pass, a closing or an NCR that keeps `known` is about this Fail. */
export const knewOf = (
  known: FailsKnown | null | undefined,
  fail: StandingFail,
): boolean => (known?.[idOf(fail)] ?? 0) >= fail.times;

/** Whether the stage's pass of this item, signed or not, was given knowing of the Fail. */
export const passAnswers = (
  stage: StageSummary | undefined,
  itemId: string,
  fail: StandingFail,
): boolean =>
  !!stage?.passed.some(
    pass =>
      pass.itemId === itemId &&
      (pass.failsKnown
        ? knewOf(pass.failsKnown, fail)
        : !!pass.at && !!fail.at && pass.at >= fail.at),
  );

const closingAnswers = (defect: ItemDefect, fail: StandingFail) =>
  defect.failsKnown
    ? knewOf(defect.failsKnown, fail) && showsRepair(defect.history)
    : defect.sourceItpId === fail.itpId && fail.at !== null;

/** The item and the Fail, for each that stands in one ITP. */
const failsIn = (
  { itpId, stages }: ItpSummary,
  unseen: LotFacts['unseenFails'],
) =>
  stages.flatMap(({ id: stageId, failed, timesFailed }) => {
    const fail = (itemId: string, at: string | null, late?: UnseenFail) => {
      const times = (timesFailed?.[itemId] ?? 0) + (late?.timesSince ?? 0);
      return {
        item: { stageId, itemId },
        fail: { itpId, times: Math.max(1, times), at, unseen: late ?? null },
      };
    };
    return [
      ...failed.map(({ itemId, at }) => fail(itemId, at)),
      ...unseen
        .filter(one => one.stageId === stageId)
        .filter(one => !failed.some(seen => seen.itemId === one.itemId))
        .map(one => fail(one.itemId, one.at, one)),
    ];
  });

const failOfTest = (test: LotTest) => ({
  item: { stageId: test.stageId, itemId: test.itemId },
  fail: { itpId: test.itpId, times: 1, at: null, unseen: null, test },
});

/** One lot's failed items, in the order of its stages. */
function failuresOn(
  { lines, defects, unseenFails }: LotFacts,
  tests: readonly LotTest[],
): Failure[] {
  const unseenIn = grouped(unseenFails, one => one.itpId);
  const defectsOn = grouped(
    defects,
    one => `${one.sourceStageId}/${one.sourceItemId}`,
  );
  const found = [
    ...lines.flatMap(line => failsIn(line, unseenIn.get(line.itpId) ?? [])),
    ...tests.filter(test => test.failed).map(failOfTest),
  ];
  const passes = clearPasses(tests);
  const closedNcrs = lines
    .flatMap(line => line.ncrs ?? [])
    .filter(ncr => ncr.status === 'closed');
  return [...grouped(found, one => itemKey(one.item)).values()].flatMap(all =>
    all.slice(0, 1).map(({ item }): Failure => {
      const answers = (
        one: Pick<NcrSummary, 'stageId' | 'itemId'> & {
          failsKnown?: FailsKnown | null;
        },
        fail: StandingFail,
      ) =>
        one.stageId === item.stageId &&
        one.itemId === item.itemId &&
        knewOf(one.failsKnown, fail);
      const passed = (fail: StandingFail) =>
        lines.some(({ itpId, stages }) => {
          const stage = stages.find(({ id }) => id === item.stageId);
          return (
            itpId !== fail.itpId &&
            stage?.progress === 'signed' &&
            passAnswers(stage, item.itemId, fail)
          );
        }) ||
        passes.some(test => test.itpId !== fail.itpId && answers(test, fail));
      const raised = defectsOn.get(itemKey(item)) ?? [];
      const repaired = (fail: StandingFail) =>
        raised.every(defect => defect.status === 'closed') &&
        raised.some(defect => closingAnswers(defect, fail));
      const wayOf = (fail: StandingFail): ClearedBy => {
        if (closedNcrs.some(ncr => answers(ncr, fail))) {
          return 'ncr';
        }
        // Inspecting again says nothing of what one row's sample was taken from.
        if (!fail.test?.rowId && passed(fail)) {
          return 'reinspection';
        }
        return !fail.test && repaired(fail) ? 'defect' : null;
      };
      const fails = all.map(({ fail }) => ({
        ...fail,
        clearedBy: wayOf(fail),
      }));
      const clearedBy =
        WAYS.find(way => fails.some(fail => fail.clearedBy === way)) ?? null;
      return { kind: 'failure', ...item, fails, clearedBy };
    }),
  );
}

const openNcrsIn = ({ itpId, ncrs = [] }: ItpSummary): OpenNcr[] =>
  ncrs
    .filter(ncr => ncr.status !== 'closed')
    .map(ncr => ({ ...ncr, kind: 'ncr', itpId }));

/**
 * What is outstanding on each ITP in `facts`, by its id. Every screen, count, CSV and PDF asks this.
 * A Fail is cleared only by something that knew of it: a signed pass in any ITP of the lot, its NCR being closed, or
 * the item's defects all being closed, with a note or photo. No defect clears a test result.
 */
export function lotStandings(facts: LotFacts): Map<string, LotStanding> {
  const ids = new Set(facts.lines.map(line => line.itpId));
  const after = grouped(facts.lines, line => line.previousItpId);
  const defectsOf = grouped(facts.defects, one => one.sourceItpId);
  const unseenOf = grouped(facts.unseenFails, one => one.itpId);
  const withLater = (line: ItpSummary): ItpSummary[] => [
    line,
    ...(after.get(line.itpId) ?? []).flatMap(withLater),
  ];
  const standings = new Map<string, LotStanding>();
  for (const first of facts.lines) {
    if (ids.has(first.previousItpId ?? '')) {
      continue;
    }
    const lines = asCorrected(withLater(first));
    const tests = standingTestsOn(lines);
    const lotFailures = failuresOn(
      {
        lines,
        defects: lines.flatMap(line => defectsOf.get(line.itpId) ?? []),
        unseenFails: lines.flatMap(line => unseenOf.get(line.itpId) ?? []),
      },
      tests,
    );
    const failsKnown = failsKnownOn(lines, lotFailures);
    for (const line of lines) {
      // A correction stands as its stage of the original does.
      const spanned = new Set(
        withLater(originalOf(lines, line)).map(one => one.itpId),
      );
      const span = lines.filter(one => spanned.has(one.itpId));
      const isOwn = (one: Outstanding) =>
        !line.correction ||
        one.stageId === line.stages[0]?.id ||
        ('itpId' in one && one.itpId === line.itpId);
      const failures = lotFailures
        .filter(isOwn)
        .filter(({ fails }) =>
          fails.some(fail => span.some(one => one.itpId === fail.itpId)),
        );
      const outstanding = [
        ...failures.filter(failure => failure.clearedBy === null),
        ...span.flatMap(openNcrsIn),
        ...span.flatMap(conditionsIn),
        ...span.flatMap(one => awaitedIn(one, tests)),
      ].filter(isOwn);
      standings.set(line.itpId, {
        outstanding,
        failures,
        lotFailures,
        failsKnown,
      });
    }
  }
  return standings;
}

export const NOTHING_OUTSTANDING: LotStanding = {
  outstanding: [],
  failures: [],
  lotFailures: [],
  failsKnown: {},
};

export const failedItems = (outstanding: readonly Outstanding[]): Failure[] =>
  outstanding.filter(one => one.kind === 'failure');

export const awaitedResults = (
  outstanding: readonly Outstanding[],
): AwaitedResult[] => outstanding.filter(one => one.kind === 'result');

export const openNcrs = (outstanding: readonly Outstanding[]): OpenNcr[] =>
  outstanding.filter(one => one.kind === 'ncr');
