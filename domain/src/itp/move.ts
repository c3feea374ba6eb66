import { refuse } from '../errors';
import {
  defineRecord,
  field,
  notInDiary,
  STAFF,
  type RecordOf,
  type RuleContext,
} from '../records';
import { stagesField } from './checklist';
import { settleCountersignatures } from './countersignatures';
import { itpType, type Itp } from './itp';
import { followRequests } from './linkReleases';
import { fillDetails } from './lotDetails';
import { carryResults, withStrandedFails, type Carried } from './setAside';
import { checkMoved, sameItems, stageCheckType } from './stageCheck';
import {
  blankStageResult,
  itpStageResultType,
  type ItpStageResult,
} from './stageResult';
import { sentBack } from './submissions';
import {
  itpSummaryId,
  itpSummaryType,
  summariseStage,
  unstartedStage,
  withStatus,
  type ItpSummary,
} from './summary';
import { wordingAsked, type Wording } from './wording';

const fields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').fixed(),
  fromVersion: field.count('From version').serverSet(),
  /** The latest, unless given. */
  templateVersion: field
    .count('To version')
    .orElse(() => 0)
    .fixed(),
  /** Says which version is meant, where it was saved offline and may be renumbered. It is not kept. */
  stages: stagesField.orElse(() => []).fixed(),
  applied: field.flag('Applied').serverSet(),
};

export type ItpMove = RecordOf<typeof fields>;

/** Why an ITP cannot move to another version of its template; null if it can. */
export function whyNotMove(line: ItpSummary): string | null {
  if (line.previousItpId) {
    return 'A re-inspection keeps the wording of the ITP that it repeats.';
  }
  return line.stages.some(stage => stage.progress === 'signed')
    ? 'A stage of this ITP is signed, so it keeps its version.'
    : null;
}

/** A move must not do away with a Fail. */
const whyFailStays = ({ failsLeft: [item] }: Carried): string | null =>
  item
    ? `“${item.text}” has failed, and the newer version lacks it. The ITP keeps its version while that item is a Fail.`
    : null;

async function moveResults(
  itp: Itp,
  line: ItpSummary,
  to: Wording,
  recorded: ItpStageResult[],
  context: RuleContext<ItpMove>,
) {
  const { put, actor, at } = context;
  const { kept, setAside } = carryResults(itp, to.stages, recorded);
  const records = new Map(recorded.map(one => [one.stageId, one]));
  for (const stageId of new Set([...records.keys(), ...kept.keys()])) {
    const before =
      records.get(stageId) ??
      blankStageResult(itp, stageId, { by: actor.memberId, at });
    const title = to.stages.find(({ id }) => id === stageId)?.title;
    const moved = settleCountersignatures(
      {
        ...before,
        stageTitle: title ?? before.stageTitle,
        results: kept.get(stageId) ?? [],
        ...(before.submissions &&
          !sameItems(
            itp.stages.find(({ id }) => id === stageId),
            to.stages.find(({ id }) => id === stageId),
          ) && {
            submissions: sentBack(before.submissions, {
              by: actor.memberId,
              at,
              reason: `The plan moved to version ${to.templateVersion}.`,
            }),
          }),
        setAside: [...before.setAside, ...(setAside.get(stageId) ?? [])],
      },
      before,
    );
    records.set(stageId, moved);
    put(itpStageResultType, moved);
    await followRequests(moved, { ...context, before });
  }
  const stages = to.stages.map(stage => {
    const record = records.get(stage.id);
    const before = line.stages.find(({ id }) => id === stage.id);
    const passes = new Map(stage.items.map(({ id }) => [id, {}]));
    return record
      ? summariseStage(
          stage,
          withStrandedFails(record, stage, to.templateVersion),
          before,
          passes,
        )
      : unstartedStage(stage);
  });
  put(itpSummaryType, { ...line, name: to.name, ...withStatus(stages) });
}

/** Takes an ITP with no stage signed to a newer version of its template. */
export const itpMoveType = defineRecord(fields, {
  table: 'itpMove',
  noun: 'ITP version change',
  title: move => `Version ${move.fromVersion} to ${move.templateVersion}`,
  writers: STAFF,
  partOf: move => move.itpId,
  async rules(asked, context): Promise<ItpMove> {
    const { reader, put, lose, receipt, actor } = context;
    const itp = await reader.get(itpType, asked.itpId);
    const line = await reader.get(itpSummaryType, itpSummaryId(asked.itpId));
    if (!itp || !line) {
      throw refuse.waitingFor('the ITP that this moves');
    }
    const to = await wordingAsked(reader, { ...itp, ...asked });
    const [from, version] = [itp.templateVersion, to.templateVersion];
    const recorded = await reader.list(itpStageResultType, {
      by: { itpId: itp.id },
    });
    const obstacle =
      whyNotMove(line) ?? whyFailStays(carryResults(itp, to.stages, recorded));
    if (obstacle && !receipt) {
      throw refuse.invalid(obstacle);
    }
    const applied = !obstacle && version > from;
    const otherVersions = [
      ...new Set([...itp.otherVersions, from, version]),
    ].filter(one => one !== (applied ? version : from));
    if (applied) {
      await moveResults(itp, line, to, recorded, context);
      const by = { itpId: itp.id };
      for (const check of await reader.list(stageCheckType, { by })) {
        const [was, now] = [itp, to].map(({ stages }) =>
          stages.find(({ id }) => id === check.stageId),
        );
        put(stageCheckType, checkMoved(check, was, now));
      }
    } else if (obstacle && version > from) {
      lose({
        reason: 'moved_on',
        path: 'templateVersion',
        label: obstacle,
        standing: from,
        standingBy: null,
        other: version,
        otherBy: actor.memberId,
        restore: null,
      });
    }
    put(itpType, {
      ...itp,
      ...(applied && {
        ...to,
        details: fillDetails(to.details, itp.details),
        withdrawn: false,
        status: 'open',
      }),
      otherVersions,
    });
    return {
      ...asked,
      projectId: itp.projectId,
      fromVersion: from,
      templateVersion: version,
      stages: [],
      applied,
    };
  },
  diary: notInDiary,
});
