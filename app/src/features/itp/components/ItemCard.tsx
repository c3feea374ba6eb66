import {
  dotted,
  itemNeeds,
  LIMITS,
  type ChecklistItem,
  type ItemResult,
  type ItemResultPatch,
} from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { MenuSheet } from '../../../components/MenuSheet';
import { Words } from '../../../components/Words';
import { useAddPhotos } from '../../../hooks/useAddPhotos';
import { useSavedText } from '../../../hooks/useSavedText';
import { OutcomeButtons } from './OutcomeButtons';

interface Props {
  projectId: string;
  /** Such as "2.3". */
  number: string;
  item: ChecklistItem;
  result: ItemResult | undefined;
  showMissing: boolean;
  onRecord(patch: ItemResultPatch): Promise<unknown>;
}

/** One item of a checklist that is still open. Everything saves as it is entered. */
export const ItemCard = memo(
  ({ projectId, number, item, result, showMissing, onRecord }: Props) => {
    const { outcome = null, note = '', photoIds = [] } = result ?? {};
    const record = (patch: Omit<ItemResultPatch, 'itemId'>) =>
      onRecord({ itemId: item.id, ...patch });
    const [noting, setNoting] = useState(false);
    const [choosingSource, setChoosingSource] = useState(false);
    const noteText = useSavedText(note, text => record({ note: text }));
    const photos = useAddPhotos(
      projectId,
      LIMITS.itemPhotos - photoIds.length,
      ids => record({ photoIds: ids }),
    );
    const needs = showMissing ? itemNeeds(item, result) : [];
    const guidance = dotted(
      item.criteria,
      item.reference,
      item.photoRequired && 'Photo required',
    );

    return (
      <Card
        testID={`item ${number}`}
        flagged={needs.length > 0}
        className="gap-2.5 p-3.5"
      >
        <View className="gap-0.5">
          <Words kind="strong">{`${number} ${item.text}`}</Words>
          {!!guidance && (
            <Words kind="small" ink="quiet">
              {guidance}
            </Words>
          )}
          {needs.length > 0 && (
            <View role="alert" className="flex-row items-center gap-1">
              <Icon of={CircleAlert} ink="hold" size={14} />
              <Words
                kind="label"
                ink="hold"
              >{`Needs ${needs.join(' and ')}`}</Words>
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <OutcomeButtons
            itemNumber={number}
            outcome={outcome}
            onChange={next => record({ outcome: next })}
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
        {(noting || !!note) && (
          <TextField
            unlabelled
            multiline
            autoFocus={noting}
            onFocus={() => setNoting(true)}
            label={`Note on ${number}`}
            placeholder="Note"
            maxLength={LIMITS.textCharacters}
            {...noteText}
          />
        )}
        <PhotoStrip
          ids={photoIds}
          onRemove={id => record({ removedPhotoIds: [id] })}
        />
        {choosingSource && (
          <MenuSheet
            title={`Add photo to ${number}`}
            onClose={() => setChoosingSource(false)}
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
          />
        )}
      </Card>
    );
  },
);
