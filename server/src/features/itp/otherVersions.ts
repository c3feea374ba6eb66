import {
  missingCountersigners,
  readVersion,
  sameItem,
  type Itp,
  type ItpStageResult,
  type RecordReader,
  type Stage,
} from '@site-records/domain';
import type { Inspection } from './itpLot';

/** Where a stage was signed in another version than its ITP's: what the ITP's version asks of it, and it lacks. */
export async function readVersionHeld(
  reader: RecordReader,
  { templateId, templateVersion: version }: Itp,
  signedStage: Stage,
  signed: ItpStageResult,
) {
  if (!signed.templateVersion) {
    return null;
  }
  const kept = await readVersion(reader, templateId, version);
  const stage = kept?.stages.find(({ id }) => id === signed.stageId);
  return {
    version,
    hasStage: !!stage,
    addsHold: !!stage?.holdPoint && !signedStage.holdPoint,
    parties: stage
      ? missingCountersigners(stage, signed.countersignatures)
      : [],
    items: (stage?.items ?? [])
      .filter(item => !signedStage.items.some(one => sameItem(item, one)))
      .map(item => item.text),
  };
}

/** The Fails that a change of version left with no item to stand on. */
export const failsSetAside = ({ itp, setAside }: Inspection) =>
  setAside
    .filter(({ outcome }) => outcome === 'fail')
    .filter(
      ({ stageId, itemId }) =>
        !itp.stages
          .find(({ id }) => id === stageId)
          ?.items.some(({ id }) => id === itemId),
    )
    .map(({ templateVersion, stageTitle, item }) => ({
      version: templateVersion,
      stage: stageTitle,
      item: item.text,
    }));
