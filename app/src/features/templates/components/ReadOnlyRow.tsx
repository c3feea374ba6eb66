import { dotted, type StagePoint } from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Words } from '../../../components/Words';
import type { OutlineRow } from '../application/outlineRows';
import { itemSummary } from './itemSummary';
import { PointChips, StageHeading } from './StageHeading';

interface Props {
  row: OutlineRow;
  onToggle(stageId: string): void;
  /** Lets a stage's point be changed. */
  onPoint?(point: StagePoint): void;
}

/** A stage or an item whose wording can't be edited here. */
export function ReadOnlyRow({ row, onToggle, onPoint }: Props) {
  const { stage } = row;
  const number = row.stageAt + 1;
  if (row.kind === 'stage') {
    return (
      <Card testID={`template stage ${number}`} className="px-3 py-1">
        <View className="flex-row">
          <StageHeading
            stage={stage}
            number={number}
            open={row.open}
            withoutPoint={!!onPoint}
            onToggle={() => onToggle(stage.id)}
          />
        </View>
        {onPoint && (
          <View className="pb-1 pl-7">
            <PointChips stage={stage} number={number} onChange={onPoint} />
          </View>
        )}
      </Card>
    );
  }
  const summary = dotted(
    itemSummary(row.item),
    row.item.photoRequired && 'Photo required',
  );
  return (
    <View className="flex-row gap-3 px-3">
      <Words
        kind="label"
        ink="quiet"
        className="min-w-7 pt-0.5"
      >{`${number}.${row.itemAt + 1}`}</Words>
      <View className="flex-1">
        <Words>{row.item.text}</Words>
        {!!summary && (
          <Words kind="small" ink="quiet">
            {summary}
          </Words>
        )}
      </View>
    </View>
  );
}
