import { dotted } from '@site-records/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Words } from '../../../components/Words';
import type { OutlineRow } from '../application/outlineRows';
import { itemLines, itemSummary, pointsSummary } from './itemSummary';
import { StageHeading } from './StageHeading';

interface Props {
  row: OutlineRow;
  onToggle(stageId: string): void;
  /** Choices for a stage's point, in place of its pill. */
  points?: ReactNode;
  /** A button at the row's end. */
  action?: ReactNode;
}

/** A stage or an item whose wording can't be edited here. */
export function ReadOnlyRow({ row, onToggle, points, action }: Props) {
  const { stage } = row;
  const number = row.stageAt + 1;
  if (row.kind === 'stage') {
    return (
      <Card testID={`template stage ${number}`} className="py-1 pl-3 pr-1">
        <View className="flex-row items-center">
          <StageHeading
            stage={stage}
            number={number}
            open={row.open}
            withoutPoint={!!points}
            onToggle={() => onToggle(stage.id)}
          />
          {action}
        </View>
        {!!points && <View className="pb-1 pl-7">{points}</View>}
      </Card>
    );
  }
  const { item } = row;
  const lines = [
    dotted(itemSummary(item), item.photoRequired && 'Photo required'),
    ...itemLines(item),
  ].filter(Boolean);
  return (
    <View className="flex-row gap-3 pl-3 pr-1">
      <Words
        kind="label"
        ink="quiet"
        className="min-w-7 pt-0.5"
      >{`${number}.${row.itemAt + 1}`}</Words>
      <View className="flex-1">
        <Words>{item.text}</Words>
        {item.points && <Words kind="tag">{pointsSummary(item)}</Words>}
        {lines.map((line, at) => (
          <Words key={at} kind="small" ink="quiet">
            {line}
          </Words>
        ))}
      </View>
      {action}
    </View>
  );
}
