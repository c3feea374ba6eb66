import {
  dotted,
  limitsText,
  outsideLimits,
  readingText,
  type ChecklistItem,
  type ItemResult,
} from '@site-records/domain';
import type { ReactNode } from 'react';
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
  /** Under the photos, such as the item's defects. */
  children?: ReactNode;
}

/** One item, to be read and not changed. */
export function LockedItem({ number, item, result, children }: Props) {
  const { measurement } = item;
  const { outcome, reading = null, note, photoIds = [] } = result ?? {};
  const guidance = dotted(item.criteria, item.reference);
  const outside = outsideLimits(measurement, reading);
  const limits = measurement && limitsText(measurement);
  return (
    <Card testID={`item ${number}`} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Words kind="small">{`${number} ${item.text}`}</Words>
          {!!guidance && (
            <Words kind="caption" ink="quiet">
              {guidance}
            </Words>
          )}
        </View>
        {outcome && <Pill {...OUTCOME_LOOKS[outcome]} />}
      </View>
      {reading !== null && (
        <Words kind="label" ink={outside ? 'fail-ink' : 'foreground'}>
          {dotted(
            readingText(reading, measurement?.unit ?? ''),
            limits && `${outside ? 'outside the limit' : 'limit'}: ${limits}`,
          )}
        </Words>
      )}
      {!!note && (
        <Words kind="small" ink="quiet" selectable>
          {note}
        </Words>
      )}
      <PhotoStrip ids={photoIds} />
      {children}
    </Card>
  );
}
