import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pen from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentType } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useFileFacts } from '../../hooks/useFile';
import { Button, IconButton } from '../Button';
import { MarkUp } from '../markUp/MarkUp';
import { useAddBeside } from '../markUp/savedPhotos';
import { usePartWithdrawal } from '../records/partWithdrawal';
import { Sheet } from '../Sheet';
import { PhotoFacts } from './PhotoFacts';
import { StoredImage } from './StoredImage';

interface Props {
  ids: readonly string[];
  first: number;
  onRemove?(id: string): void;
  /** Puts a marked-up copy in a photo's place. */
  onReplace?(id: string, copyId: string): unknown;
  /** In place of "Photo 2 of 5", where `ids` are only the start of a long list. */
  title?: string;
  onLast?(): void;
  /** Under the photo. */
  About?: ComponentType<{ id: string; onLeave(): void }>;
  onClose(): void;
}

/** A record's photos, one at a time and as large as the screen allows. */
export function PhotoViewer(props: Props) {
  const { ids, first, onRemove, onReplace, title, About, onClose } = props;
  const { files } = useDevice();
  const [place, setPlace] = useState(first);
  const [marking, setMarking] = useState(false);
  const [unmarked, setUnmarked] = useState(false);
  const frame = { height: useWindowDimensions().height * 0.5 };
  const id = ids[place] ?? '';
  const label = `Photo ${place + 1}`;
  const originalId = useFileFacts(id)?.originalId;
  const shownId = (unmarked && originalId) || id;
  const share = useAction(() => files.share(shownId, label));
  const addBeside = useAddBeside()(id);
  const keepCopy = onReplace
    ? (copyId: string) => onReplace(id, copyId)
    : addBeside;
  const withdraw = usePartWithdrawal()(id, 'this photo');
  if (marking && keepCopy) {
    return (
      <MarkUp
        photoId={shownId}
        onSaved={async copyId => {
          await keepCopy(copyId);
          onClose();
        }}
        onClose={() => setMarking(false)}
      />
    );
  }
  return (
    <Sheet
      title={title ?? `${label} of ${ids.length}`}
      onClose={onClose}
      bar={
        <View className="flex-row items-center gap-2">
          <IconButton
            outlined
            icon={ChevronLeft}
            label="Previous photo"
            repeats
            disabled={place === 0}
            onPress={() => setPlace(place - 1)}
          />
          {onRemove ? (
            <Button
              kind="danger"
              icon={Trash}
              label="Remove photo"
              onPress={() => {
                onClose();
                onRemove(id);
              }}
              className="flex-1"
            />
          ) : (
            <Button
              kind="plain"
              icon={Share}
              label="Share photo"
              busy={share.busy}
              onPress={share.run}
              className="flex-1"
            />
          )}
          <IconButton
            outlined
            icon={ChevronRight}
            label="Next photo"
            repeats
            disabled={place >= ids.length - 1}
            onPress={() => {
              setPlace(place + 1);
              if (place + 2 >= ids.length) {
                props.onLast?.();
              }
            }}
          />
        </View>
      }
    >
      <View style={frame}>
        <StoredImage
          id={shownId}
          label={label}
          fit="contain"
          className="flex-1 rounded-xl bg-muted"
        />
      </View>
      <PhotoFacts id={shownId} />
      {!!(keepCopy ?? originalId) && (
        <View className="flex-row gap-2">
          {keepCopy && (
            <Button
              kind="plain"
              icon={Pen}
              label="Mark up"
              onPress={() => setMarking(true)}
              className="flex-1"
            />
          )}
          {!!originalId && (
            <Button
              kind="plain"
              label={unmarked ? 'Show marks' : 'Show original'}
              onPress={() => setUnmarked(!unmarked)}
              className="flex-1"
            />
          )}
        </View>
      )}
      {About && <About id={id} onLeave={onClose} />}
      {withdraw && (
        <Button
          kind="link"
          label="Withdraw this photo"
          onPress={() => {
            onClose();
            withdraw();
          }}
        />
      )}
    </Sheet>
  );
}
