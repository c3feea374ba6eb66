import {
  dotted,
  isAwaited,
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
import { AwaitedResult } from './AwaitedResult';
import { ItemGuidance } from './ItemGuidance';
import { OUTCOME_LOOKS } from './outcomeLooks';
import { TableRows } from './TableRows';

interface Props {
  projectId: string;
  number: string;
  item: ChecklistItem;
  result: ItemResult | undefined;
  /** Once it is signed: what has become of the values that it went without. */
  later?: ReactNode;
  /** Under the photos, such as the item's defects. */
  children?: ReactNode;
}

/** One item, to be read and not changed. */
export function LockedItem(props: Props) {
  const { projectId, number, item, result, later, children } = props;
  const { measurement } = item;
  const { outcome, reading = null, note, photoIds = [] } = result ?? {};
  const outside = outsideLimits(measurement, reading);
  const limits = measurement && limitsText(measurement);
  return (
    <Card testID={`item ${number}`} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Words kind="small">{`${number} ${item.text}`}</Words>
          <ItemGuidance item={item} kind="caption" />
        </View>
        {outcome && <Pill {...OUTCOME_LOOKS[outcome]} />}
      </View>
      {!later && isAwaited(item, result) && (
        <AwaitedResult {...{ projectId, item }} />
      )}
      {item.table && result?.rows && (
        <TableRows
          projectId={projectId}
          table={item.table}
          rows={result.rows}
          tellsAwaited={!later}
        />
      )}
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
      {later}
      {children}
    </Card>
  );
}
