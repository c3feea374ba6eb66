import {
  itpStageResultType,
  itpType,
  locationOf,
  locationType,
  nameOfMember,
  type NamedLocation,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** A stage, in the words of a line of work done. */
export interface StageWorked {
  id: string;
  label: string;
  text: string;
  location: NamedLocation | null;
  /** The firms and people that its records name as doing it. */
  doneBy: string[];
}

export async function readStagesWorked(
  records: LocalRecords,
  stageIds: readonly string[],
) {
  const found: StageWorked[] = [];
  for (const stage of await records.getMany(itpStageResultType, stageIds)) {
    const itp = await records.get(itpType, stage.itpId);
    if (itp) {
      const placeId = locationOf(itp);
      const place = placeId && (await records.get(locationType, placeId));
      const text = `${itp.name}: ${stage.stageTitle}`;
      const label = `${text}, ${itp.location}`;
      const submission = stage.submissions?.at(-1);
      found.push({
        id: stage.id,
        label,
        text: place ? text : label,
        location: place ? { id: place.id, name: itp.location } : null,
        doneBy: [
          await nameOfMember(records, submission?.by ?? itp.assigneeMemberId),
          submission?.signerName ?? '',
          ...stage.countersignatures.map(one => one.company),
        ].filter(Boolean),
      });
    }
  }
  return found.sort((a, b) => (a.label < b.label ? -1 : 1));
}
