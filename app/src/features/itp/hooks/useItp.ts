import { itpStageResultType, stageResultId } from '@site-records/domain';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { readItp, readStanding } from '../application/readItps';

/** An ITP and how it stands. `read` is whichever is still awaited. */
export function useItp(itpId: string) {
  const wording = useRead(readItp, itpId);
  const standing = useRead(readStanding, itpId);
  return {
    read: wording.data ? standing : wording,
    run:
      wording.data && standing.data
        ? { ...wording.data, ...standing.data }
        : null,
  };
}

export type ItpInHand = NonNullable<ReturnType<typeof useItp>['run']>;

/** Its data is null until something is recorded on the stage. */
export const useStageResult = (itpId: string, stageId: string) =>
  useRecord(itpStageResultType, stageResultId(itpId, stageId));
