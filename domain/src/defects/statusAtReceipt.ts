import { itpStageResultType, stageResultId } from '../itp';
import { field, type RecordReader } from '../records';
import { safetyWalkType } from '../safety';
import { DEFECT_STATUSES } from './steps';

/**
 * A defect's status when the server received the signature of the stage or walk that it was raised on,
 * so that no clock says which came first. It is set at the next change, and is `status` until then.
 */
export const statusAtReceiptField = field
  .choice('Status when its checklist was signed', {
    ...DEFECT_STATUSES,
    unraised: 'Not yet raised',
  })
  .serverSet()
  .sparse();

type Source = Record<
  'sourceItpId' | 'sourceStageId' | 'sourceWalkId',
  string | null
>;

export async function isSourceSigned(
  reader: RecordReader,
  { sourceItpId, sourceStageId, sourceWalkId }: Source,
): Promise<boolean> {
  const source =
    sourceItpId && sourceStageId
      ? await reader.get(
          itpStageResultType,
          stageResultId(sourceItpId, sourceStageId),
        )
      : sourceWalkId && (await reader.get(safetyWalkType, sourceWalkId));
  return !!source && source.locked;
}
