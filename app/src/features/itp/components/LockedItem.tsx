import type { ChecklistItem, ItemResult } from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { OUTCOME_LOOKS } from './outcomeLooks';

interface Props {
  number: string;
  item: ChecklistItem;
  result: ItemResult | undefined;
}

export function LockedItem({ number, item, result }: Props) {
  return (
    <Card testID={`item ${number}`} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Words
          kind="small"
          className="flex-1"
        >{`${number} ${item.text}`}</Words>
        {result?.outcome && <Pill {...OUTCOME_LOOKS[result.outcome]} />}
      </View>
      {!!result?.note && (
        <Words kind="small" ink="quiet" selectable>
          {result.note}
        </Words>
      )}
      <PhotoStrip ids={result?.photoIds ?? []} />
    </Card>
  );
}
