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
}

/** On an item of an open stage, whose result would be due so long after signing now. */
export function AwaitedResult({ projectId, item }: Props) {
  const timeZone = useSiteZone(projectId);
  const now = useNow();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Pill {...CELL_LOOKS.awaited} />
      {!!timeZone && (
        <Words kind="small" ink="quiet">
          {`Due ${formatDay(itemDueDate(item, now, timeZone), 'ddd D MMM YYYY')}`}
        </Words>
      )}
      <Words kind="small" ink="quiet" className="w-full">
        You can sign now. The lot stays open until the result is in.
      </Words>
    </View>
  );
}
