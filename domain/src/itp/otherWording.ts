import { Merge, sameValue, type RuleContext } from '../records';
import type { Stage } from './checklist';
import type { Countersignature } from './countersignatures';
import type { Itp } from './itp';
import {
  blankResult,
  isRecorded,
  mergeItem,
  resultsByItem,
  type ItemResult,
  type ItemResultPatch,
} from './results';
import { sameItem, type SetAsideResult } from './setAside';
import { readVersion } from './wording';

/** The part of a stage's record that a change of wording bears on. */
interface Recorded {
  stageId: string;
  locked: boolean;
  templateVersion: number | null;
  results: ItemResult[];
  setAside: SetAsideResult[];
  countersignatures: Countersignature[];
}

/** The stage as the sender saw it, in another version of the template. */
interface Seen {
  stage: Stage;
  version: number;
  stages: Stage[];
}

const itemIn = (stage: Stage | undefined, itemId: string) =>
  stage?.items.find(({ id }) => id === itemId);

/** A signature stands for the words that were signed, so the ITP takes that stage back as it was. */
function signedAsSeen<R extends Recorded>(
  itp: Itp,
  merged: R,
  seen: Seen,
  before: R | undefined,
) {
  const current = itp.stages.find(({ id }) => id === merged.stageId);
  const displaced = (before?.results ?? []).flatMap(result => {
    const item = itemIn(current, result.itemId);
    return item &&
      isRecorded(result) &&
      !sameItem(item, itemIn(seen.stage, item.id))
      ? [{ ...result, templateVersion: itp.templateVersion, item }]
      : [];
  });
  const earlier = seen.stages.slice(0, seen.stages.indexOf(seen.stage));
  const stages = itp.stages.map(one => (one === current ? seen.stage : one));
  if (!current) {
    const after = stages
      .map(({ id }) => earlier.some(one => one.id === id))
      .lastIndexOf(true);
    stages.splice(after + 1, 0, seen.stage);
  }
  return {
    itp: { ...itp, stages },
    record: {
      ...merged,
      templateVersion: seen.version,
      results: merged.results.filter(one => itemIn(seen.stage, one.itemId)),
      setAside: [...merged.setAside, ...displaced],
    },
  };
}

/** Results for items that have changed are set aside, though a Fail stands too. Countersignatures do not count. */
function recordedAsSeen<R extends Recorded>(
  itp: Itp,
  merged: R,
  { stage, version: templateVersion }: Seen,
  { before, patch, actor, at }: RuleContext<R>,
): R {
  const current = itp.stages.find(({ id }) => id === merged.stageId);
  const [results, was] = [merged, before].map(one =>
    resultsByItem(one?.results),
  ) as [Map<string, ItemResult>, Map<string, ItemResult>];
  let { setAside } = merged;
  const stamp = { seq: 0, by: actor.memberId, device: '' };
  const alone = new Merge(
    {},
    {},
    { stamp, baseSeq: null, at, creating: false },
    {},
  );
  for (const given of (patch.results ?? []) as ItemResultPatch[]) {
    const { itemId } = given;
    const [item, now] = [itemIn(stage, itemId), itemIn(current, itemId)];
    if (!item || sameItem(item, now)) {
      continue;
    }
    const kept = setAside.find(
      one => one.itemId === itemId && one.templateVersion === templateVersion,
    );
    setAside = [
      ...setAside.filter(one => one !== kept),
      {
        ...mergeItem(kept ?? blankResult(itemId), given, alone),
        templateVersion,
        item,
      },
    ];
    const standing = was.get(itemId) ?? blankResult(itemId);
    const failed = given.outcome === 'fail' && {
      itemId,
      outcome: given.outcome,
    };
    if (now) {
      results.set(
        itemId,
        failed ? mergeItem(standing, failed, alone) : standing,
      );
    } else {
      results.delete(itemId);
    }
  }
  return {
    ...merged,
    results: [...results.values()],
    setAside,
    countersignatures: merged.countersignatures.map(one =>
      before?.countersignatures.some(({ id }) => id === one.id)
        ? one
        : { ...one, covers: `version-${templateVersion}` },
    ),
  };
}

/**
 * Fits a change to its ITP, where one of them has moved to another version of the template
 * and the other has not. Nothing is dropped, and nothing is taken as said of words that its author did not see.
 */
export async function fitToWording<R extends Recorded>(
  itp: Itp,
  merged: R,
  context: RuleContext<R>,
): Promise<{ itp: Itp; record: R; stage: Stage | undefined }> {
  const { patch, reader, before } = context;
  const current = itp.stages.find(({ id }) => id === merged.stageId);
  const version = itp.otherVersions.find(one => one === patch.templateVersion);
  const kept = version && (await readVersion(reader, itp.templateId, version));
  const stage = kept && kept.stages.find(({ id }) => id === merged.stageId);
  if (!kept || !stage || sameValue(stage, current)) {
    return { itp, record: merged, stage: current };
  }
  const seen = { stage, version: kept.version, stages: kept.stages };
  // A Fail on a stage that was removed brings the stage back too, or nothing would show it.
  const failsGone =
    !current && merged.results.some(({ outcome }) => outcome === 'fail');
  return merged.locked || failsGone
    ? { ...signedAsSeen(itp, merged, seen, before), stage }
    : {
        itp,
        record: recordedAsSeen(itp, merged, seen, context),
        stage: current ?? stage,
      };
}
