import { sameValue, type RuleContext } from '../records';
import type { Stage } from './checklist';
import { amendmentsOnly } from './corrections';
import type { FailsKnown } from './failsKnown';
import { itpType, type Itp } from './itp';
import { readFailsKnown, readFamily } from './readLot';
import {
  resultsByItem,
  type ItemResult,
  type ItemResultPatch,
} from './results';
import { withStrandedFails, type SetAsideResult } from './setAside';
import {
  itpSummaryId,
  itpSummaryType,
  summariseStage,
  unstartedStage,
  withStatus,
} from './summary';
import { asksAsMuch, readWordings, stageWith, type Wording } from './wording';

type Recorded = Parameters<typeof summariseStage>[1] & {
  itpId: string;
  stageId: string;
  results: ItemResult[];
  setAside: SetAsideResult[];
};

type Context = RuleContext<Recorded>;

/** For each item that the change turns to Pass, the Fails in the lot's other ITPs that it knew of, and is fit to answer. */
async function newPassesOf(
  stage: Stage,
  { itpId, stageId, results }: Recorded,
  { before, patch, reader }: Context,
) {
  const was = resultsByItem(before?.results);
  const turned = results.filter(
    one => one.outcome === 'pass' && was.get(one.itemId)?.outcome !== 'pass',
  );
  const claims = new Map(
    (patch.results as ItemResultPatch[] | undefined)?.map(one => [
      one.itemId,
      one.failsKnown,
    ]),
  );
  // Most passes say that they knew of no Fail, and need nothing read.
  const mayKnow = turned.some(one => !sameValue(claims.get(one.itemId), {}));
  const family = mayKnow ? await readFamily(reader, itpId) : [];
  const known = await readFailsKnown(reader, family.length > 1 ? family : []);
  const wordings = new Map<string, Wording[]>();
  const passes = new Map<string, FailsKnown>();
  for (const { itemId } of turned) {
    const item = { stageId, itemId };
    const answered: Record<string, number> = {};
    for (const [id, times] of Object.entries(known(item, claims.get(itemId)))) {
      const other = wordings.has(id)
        ? undefined
        : await reader.get(itpType, id);
      if (other) {
        wordings.set(id, await readWordings(reader, other));
      }
      const failedIn = stageWith(wordings.get(id) ?? [], item);
      if (!failedIn || asksAsMuch(stage, failedIn)) {
        answered[id] = times;
      }
    }
    passes.set(itemId, answered);
  }
  return passes;
}

/** Keeps the ITP's register line current with one stage. `original` is the stage that a correction restates. */
export async function updateSummary(
  itp: Itp,
  stage: Stage,
  recorded: Recorded,
  original: Recorded | undefined,
  context: Context,
): Promise<void> {
  const { reader, put } = context;
  const line = await reader.get(itpSummaryType, itpSummaryId(recorded.itpId));
  if (!line) {
    return;
  }
  const newPasses = await newPassesOf(stage, recorded, context);
  const were = new Map(line.stages.map(one => [one.id, one]));
  const whole = summariseStage(
    stage,
    withStrandedFails(recorded, stage, itp.templateVersion),
    were.get(stage.id),
    newPasses,
  );
  const summary = original
    ? amendmentsOnly(
        whole,
        stage,
        { now: recorded.results, was: original.results },
        await readFamily(reader, itp.id),
        line,
      )
    : whole;
  const stages = itp.stages.map(one =>
    one === stage ? summary : (were.get(one.id) ?? unstartedStage(one)),
  );
  const next = { ...line, ...withStatus(stages) };
  if (!sameValue(next, line)) {
    put(itpSummaryType, next);
  }
}
