import {
  blankResult,
  isAwaited,
  itemNeeds,
  LIMITS,
  listsDeliveries,
  needsText,
  outsideCount,
  rowNameOf,
  type ChecklistItem,
  type ItemResult,
} from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DropTarget } from '../../../components/DropTarget';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { MenuSheet } from '../../../components/MenuSheet';
import { Words } from '../../../components/Words';
import { useAddPhotos } from '../../../hooks/useAddPhotos';
import type { Checklist } from '../hooks/useChecklist';
import { AwaitedResult } from './AwaitedResult';
import { ItemGuidance } from './ItemGuidance';
import { OutcomeButtons } from './OutcomeButtons';
import { ReadingField } from './ReadingField';
import { RecordedBy } from './RecordedBy';
import { TableRows } from './TableRows';

interface ItemProps {
  projectId: string;
  /** Such as "2.3". */
  number: string;
  item: ChecklistItem;
  /** Opens a row of a table item, or with no `rowId` a new one. */
  onOpenRow?(itemId: string, rowId?: string): void;
  /** Under the photos, such as the item's defects. */
  children?: ReactNode;
}

type Props = ItemProps &
  Pick<Checklist, 'showMissing' | 'record' | 'type' | 'flush'> & {
    result: ItemResult | undefined;
  };

const OpenItem = memo((props: Props) => {
  const { projectId, number, item, showMissing, record, type, flush } = props;
  const result = props.result ?? blankResult(item.id);
  const { itemId, outcome, reading, note, photoIds } = result;
  const [noting, setNoting] = useState(false);
  const [choosingSource, setChoosingSource] = useState(false);
  const photos = useAddPhotos(
    projectId,
    LIMITS.itemPhotos - photoIds.length,
    ids => record({ itemId, photoIds: ids }),
  );
  const needs = showMissing ? itemNeeds(item, result) : [];
  const outside = outsideCount(item, result) > 0;
  const excusing = outside && outcome === 'pass';

  return (
    <DropTarget onDrop={() => photos.run('library')}>
      <Card
        testID={`item ${number}`}
        flagged={needs.length > 0}
        className="gap-2 px-3 pb-2 pt-3"
      >
        <View className="gap-0.5">
          <Words kind="strong">{`${number} ${item.text}`}</Words>
          <ItemGuidance
            item={item}
            kind="small"
            needs={item.photoRequired && 'Photo required'}
          />
          {needs.length > 0 && (
            <View role="alert" className="flex-row items-center gap-1">
              <Icon of={CircleAlert} ink="hold" size={14} />
              <Words kind="label" ink="hold" className="shrink">
                {`Needs ${needsText(needs)}`}
              </Words>
            </View>
          )}
        </View>
        {isAwaited(item, result) && <AwaitedResult {...{ projectId, item }} />}
        {item.table && result.rows && (
          <TableRows
            projectId={projectId}
            table={item.table}
            rows={result.rows}
            onOpen={rowId => props.onOpenRow?.(itemId, rowId)}
          />
        )}
        {item.table && (
          <Button
            kind="plain"
            icon={Plus}
            label={`Add ${rowNameOf(item.table)}`}
            spoken={`Add ${rowNameOf(item.table)} to ${number}`}
            onPress={() => props.onOpenRow?.(itemId)}
          />
        )}
        {item.table && listsDeliveries(item.table) && (
          <Words kind="small" ink="quiet">
            {`Each ${rowNameOf(item.table)} goes in the diary as a delivery.`}
          </Words>
        )}
        {item.measurement && (
          <ReadingField
            itemNumber={number}
            measurement={item.measurement}
            reading={reading}
            onChange={next => type({ itemId, reading: next })}
            onBlur={flush}
          />
        )}
        <View className="flex-row flex-wrap gap-1">
          <OutcomeButtons
            itemNumber={number}
            outcome={outcome}
            suggestFail={outside && !outcome}
            onChange={next => record({ itemId, outcome: next })}
          />
          <IconButton
            outlined
            icon={Camera}
            label={`Add photo to ${number}`}
            busy={photos.busy}
            disabled={photoIds.length >= LIMITS.itemPhotos}
            onPress={() => setChoosingSource(true)}
          />
          <IconButton
            outlined
            icon={MessageSquareText}
            label={`Add note to ${number}`}
            onPress={() => setNoting(true)}
          />
        </View>
        {outside && !outcome && (
          <Words kind="small" ink="fail-ink">
            {`${item.table ? 'A reading outside its limit' : 'This reading'} suggests Fail. Passing it needs a note.`}
          </Words>
        )}
        {(noting || excusing || !!note) && (
          <TextField
            unlabelled
            multiline
            autoFocus={noting}
            onFocus={() => setNoting(true)}
            label={`Note on ${number}`}
            placeholder={excusing ? 'Why does this reading pass?' : 'Note'}
            maxLength={LIMITS.textCharacters}
            value={note}
            onChange={text => type({ itemId, note: text })}
            onBlur={flush}
          />
        )}
        <PhotoStrip
          ids={photoIds}
          onRemove={id => record({ itemId, removedPhotoIds: [id] })}
          onReplace={(id, copyId) =>
            record({ itemId, photoIds: [copyId], removedPhotoIds: [id] })
          }
        />
        {props.children}
        <RecordedBy projectId={projectId} result={result} />
        {choosingSource && (
          <MenuSheet
            title={`Add photo to ${number}`}
            options={[
              {
                title: 'Take photo',
                icon: Camera,
                onPress: () => photos.run('camera'),
              },
              {
                title: 'Choose from library',
                icon: Images,
                onPress: () => photos.run('library'),
              },
            ]}
            onClose={() => setChoosingSource(false)}
          />
        )}
      </Card>
    </DropTarget>
  );
});

/** One item of a checklist that is still open. It draws again only when its own result changes. */
export function ItemCard({
  checklist,
  ...row
}: ItemProps & { checklist: Checklist }) {
  const { byItem, showMissing, record, type, flush } = checklist;
  return (
    <OpenItem
      {...row}
      {...{ showMissing, record, type, flush }}
      result={byItem.get(row.item.id)}
    />
  );
}
