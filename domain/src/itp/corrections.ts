import { refuse } from '../errors';
import { sameValue } from '../records';
import type { ChecklistItem, Stage } from './checklist';
import type { Countersignature } from './countersignatures';
import type { AwaitedValue } from './laterResults';
import { outsideLimits } from './reading';
import { resultsByItem, type ItemResult } from './results';
import { sameValueAddress } from './samples';
import type { ItpSummary, StageSummary } from './summary';
import { cellOf, cellOutside, cellValue, NOT_TESTED } from './tableValues';

// A correction is an ITP of one stage, which restates that stage of the ITP that it follows from.

const stageIn = (line: ItpSummary | undefined, stageId: string) =>
  line?.stages.find(({ id }) => id === stageId);

const except = (values: AwaitedValue[], others: AwaitedValue[]) =>
  values.filter(value => !others.some(one => sameValueAddress(one, value)));

/** What an ITP that follows from another is called; null for any other. */
export function followUpKind(
  itp: Pick<ItpSummary, 'previousItpId' | 'correction'>,
) {
  if (!itp.previousItpId) {
    return null;
  }
  return itp.correction ? 'Correction' : 'Re-inspection';
}

/** The corrections of one stage, signed or not. */
export const correctionsOf = (
  family: readonly ItpSummary[],
  itpId: string,
  stageId: string,
): ItpSummary[] =>
  family.filter(
    line =>
      line.correction &&
      line.previousItpId === itpId &&
      line.status !== 'withdrawn' &&
      stageIn(line, stageId),
  );

const isSigned = (line: ItpSummary) => line.stages[0]?.progress === 'signed';

/** The signed corrections that stand in a stage's place: one, or more if two devices each made their own. None unless it is superseded. */
export const supersededBy = (
  family: readonly ItpSummary[],
  itpId: string,
  stageId: string,
): ItpSummary[] =>
  correctionsOf(family, itpId, stageId)
    .filter(isSigned)
    .flatMap(line => {
      const later = supersededBy(family, line.itpId, stageId);
      return later[0] ? later : [line];
    });

/** The inspection that a correction restates, through any corrections between. Any other ITP is its own. */
export function originalOf(
  family: readonly ItpSummary[],
  line: ItpSummary,
): ItpSummary {
  const previous =
    line.correction && family.find(one => one.itpId === line.previousItpId);
  return previous ? originalOf(family, previous) : line;
}

/** A stage's number, from 1. A correction's is the one that it has in the original. */
export const stageNumberIn = (
  family: readonly ItpSummary[],
  line: ItpSummary,
  stageId: string,
): number =>
  originalOf(family, line).stages.findIndex(({ id }) => id === stageId) + 1;

/** The values that were awaited in the stage that a correction restates, or in any that this restates in turn. */
export function awaitedBefore(
  family: readonly ItpSummary[],
  line: ItpSummary | undefined,
  stageId: string,
): AwaitedValue[] {
  const previous = family.find(one => one.itpId === line?.previousItpId);
  if (!line?.correction || !previous) {
    return [];
  }
  const own = stageIn(previous, stageId)?.awaited ?? [];
  return [...own, ...except(awaitedBefore(family, previous, stageId), own)];
}

/** The stage that a correction starts with: word for word the original's, with each party that signed that. */
export const stageToCorrect = (
  stage: Stage,
  parties: readonly string[],
): Stage => ({
  ...stage,
  countersigners: [...new Set([...stage.countersigners, ...parties])],
});

/** The stage that a new correction names, as the earlier ITP has it. */
export function stageCorrected(
  asked: readonly Stage[],
  earlier: { stages: readonly Stage[] } | undefined,
  line: ItpSummary | undefined,
): Stage {
  const [given, ...more] = asked;
  const stage = earlier?.stages.find(({ id }) => id === given?.id);
  const { countersigners = [] } = stage ?? {};
  if (!stage || more[0] || !sameValue({ ...given, countersigners }, stage)) {
    throw refuse.invalid(
      'A correction takes one whole stage of the ITP that previousItpId names.',
    );
  }
  if (stageIn(line, stage.id)?.progress !== 'signed') {
    throw refuse.waitingFor(`the stage “${stage.title}” to be signed`);
  }
  return stage;
}

interface Countersigned {
  countersignatures: readonly Countersignature[];
}

export function checkSameParties(
  signed: Countersigned,
  original: Countersigned,
) {
  const lacking = original.countersignatures.find(
    ({ party }) => !signed.countersignatures.some(one => one.party === party),
  );
  if (lacking) {
    throw refuse.notReadyToSign(
      `The original was countersigned, and so must this be: ${lacking.party}.`,
    );
  }
}

/** Each of an item's values that is outside its limits, with where it is. */
const valuesOutside = (item: ChecklistItem, result?: ItemResult) => [
  ...(outsideLimits(item.measurement, result?.reading)
    ? [`${result?.reading}`]
    : []),
  ...(result?.rows ?? []).flatMap(row =>
    (item.table?.columns ?? [])
      .filter(column => cellOutside(row, column))
      .map(column => `${row.id}/${column.id}/${cellValue(row, column)}`),
  ),
];

/** Another outcome, or a Fail with a value outside its limits that the original did not have. */
function isNewFinding(item: ChecklistItem, was?: ItemResult, now?: ItemResult) {
  const known = valuesOutside(item, was);
  return (
    (now?.outcome ?? null) !== (was?.outcome ?? null) ||
    (now?.outcome === 'fail' &&
      valuesOutside(item, now).some(value => !known.includes(value)))
  );
}

/** Whether the results still say that there is a sample for this value. */
function hasSample({ rowId, columnId }: AwaitedValue, result?: ItemResult) {
  const row = result?.rows?.find(({ id }) => id === rowId);
  return (
    result?.outcome !== 'na' &&
    (!rowId || (!!row && cellOf(row, columnId)?.value !== NOT_TESTED))
  );
}

/**
 * A correction's summary holds only the findings that it changes: one that it repeats is not new.
 * A pass that it puts in answers what the original could have, the Fails of the ITPs before that.
 * A value that was awaited still is, whatever it types there, since only a sealed result answers that.
 */
export function amendmentsOnly(
  summary: StageSummary,
  { items }: Stage,
  results: { now: readonly ItemResult[]; was: readonly ItemResult[] },
  family: readonly ItpSummary[],
  own: ItpSummary,
): StageSummary {
  const [was, now] = [resultsByItem(results.was), resultsByItem(results.now)];
  const amended = items
    .filter(item => isNewFinding(item, was.get(item.id), now.get(item.id)))
    .map(item => item.id);
  const blanks = summary.awaited ?? [];
  const awaited = [
    ...blanks,
    ...except(awaitedBefore(family, own, summary.id), blanks).filter(value =>
      hasSample(value, now.get(value.itemId)),
    ),
  ];
  const before = (line: ItpSummary): string[] => {
    const previous = family.find(one => one.itpId === line.previousItpId);
    return previous ? [previous.itpId, ...before(previous)] : [];
  };
  const inspections = before(originalOf(family, own));
  const earlier = family
    .filter(one => inspections.includes(originalOf(family, one).itpId))
    .map(one => one.itpId);
  const only = <T>(all: Record<string, T> | null | undefined, keys: string[]) =>
    Object.fromEntries(
      Object.entries(all ?? {}).filter(([key]) => keys.includes(key)),
    );
  const isAmended = (one: { itemId: string }) => amended.includes(one.itemId);
  return {
    ...summary,
    amended,
    ...(awaited[0] && { awaited }),
    failed: summary.failed.filter(isAmended),
    passed: summary.passed
      .filter(isAmended)
      .map(one => ({ ...one, failsKnown: only(one.failsKnown, earlier) })),
    timesFailed: only(
      summary.timesFailed,
      [...was.values()].flatMap(one =>
        one.outcome === 'fail' ? [] : one.itemId,
      ),
    ),
  };
}

function correctedStage(
  family: readonly ItpSummary[],
  line: ItpSummary,
  stage: StageSummary,
): StageSummary {
  /** For each correction that stands, whether the item's outcome reached it unchanged. */
  const keeps = (itpId: string, itemId: string): boolean[] => {
    const next = correctionsOf(family, itpId, stage.id).filter(isSigned);
    return next[0]
      ? next.flatMap(one =>
          one.stages[0]?.amended?.includes(itemId)
            ? [false]
            : keeps(one.itpId, itemId),
        )
      : [true];
  };
  const standing = supersededBy(family, line.itpId, stage.id);
  const stillAwaited = standing.flatMap(one => one.stages[0]?.awaited ?? []);
  const own = line.correction && !isSigned(line) ? [] : (stage.awaited ?? []);
  return {
    ...stage,
    // Where two corrections differ, the worse stands.
    failed: stage.failed.filter(one =>
      keeps(line.itpId, one.itemId).includes(true),
    ),
    passed: stage.passed.filter(
      one => !keeps(line.itpId, one.itemId).includes(false),
    ),
    // A value is awaited once, where it first was, so that its due date holds.
    awaited: except(own, awaitedBefore(family, line, stage.id)).flatMap(
      value => {
        const latest = stillAwaited.find(one => sameValueAddress(one, value));
        if (!standing[0]) {
          return [value];
        }
        return latest ? [value.rowId ? latest : value] : [];
      },
    ),
  };
}

/** One lot's register lines, without the outcomes that signed corrections have changed, and with each awaited value once. */
export const asCorrected = (family: ItpSummary[]): ItpSummary[] =>
  family.some(line => line.correction)
    ? family.map(line => ({
        ...line,
        stages: line.stages.map(one => correctedStage(family, line, one)),
      }))
    : family;
