import {
  formatDay,
  itemDueDate,
  type ChecklistItem,
} from '@site-records/domain';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { useNow } from '../../../hooks/useNow';
import { useSiteZone } from '../../../hooks/useRecords';
import { CELL_LOOKS } from './cellLooks';

interface Props {
  projectId: string;
  item: ChecklistItem;
  /** Absent until the stage is signed. */
  signedAt?: string | null;
}

export function AwaitedResult({ projectId, item, signedAt }: Props) {
  const timeZone = useSiteZone(projectId);
  const now = useNow();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Pill {...CELL_LOOKS.awaited} />
      {!!timeZone && (
        <Words kind="small" ink="quiet">
          {`Due ${formatDay(itemDueDate(item, signedAt ?? now, timeZone), 'ddd D MMM YYYY')}`}
        </Words>
      )}
      {!signedAt && (
        <Words kind="small" ink="quiet" className="w-full">
          The stage can be signed without it.
        </Words>
      )}
    </View>
  );
}
