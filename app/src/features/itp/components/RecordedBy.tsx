import { dotted, siteDateTime, type ItemResult } from '@site-records/domain';
import { Words } from '../../../components/Words';
import { useMemberNames, useSiteZone } from '../../../hooks/useRecords';

/** Who last changed an item, and when. */
export function RecordedBy({
  projectId,
  result,
}: {
  projectId: string;
  result: ItemResult;
}) {
  const nameOf = useMemberNames();
  const timeZone = useSiteZone(projectId);
  const { recordedBy, recordedAt } = result;
  return (
    <Words kind="caption" ink="quiet" numberOfLines={1}>
      {dotted(
        nameOf(recordedBy),
        recordedAt && timeZone && siteDateTime(recordedAt, timeZone),
      ) || 'Saving'}
    </Words>
  );
}
