import type { ItemResult } from '@site-records/domain';
import { Words } from '../../../components/Words';
import { useByline } from '../../../hooks/useByline';

interface Props {
  projectId: string;
  result: ItemResult;
}

/** Who last changed an item, and when. It always takes its line, so that a tap never moves the next item from under a thumb. */
export function RecordedBy({ projectId, result }: Props) {
  const byline = useByline(projectId);
  const { outcome, recordedBy, recordedAt } = result;
  const recorded =
    recordedBy && recordedAt ? byline(recordedBy, recordedAt) : 'Saving';
  return (
    <Words kind="caption" ink="quiet" numberOfLines={1}>
      {outcome ? recorded : 'Not checked'}
    </Words>
  );
}
