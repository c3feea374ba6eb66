import { useState } from 'react';
import { View } from 'react-native';
import { useFileFacts } from '../../hooks/useFile';
import { Tappable } from '../Tappable';
import { FIXED_TEXT_SCALE } from '../textScale';
import { Words } from '../Words';
import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';

function Thumbnail({
  id,
  label,
  onPress,
}: {
  id: string;
  label: string;
  onPress(): void;
}) {
  const facts = useFileFacts(id);
  const waiting = facts !== undefined && !facts?.uploaded;
  return (
    <Tappable
      role="button"
      aria-label={waiting ? `${label}, not uploaded` : label}
      onPress={onPress}
      className="active:opacity-70"
    >
      <StoredImage
        id={id}
        label={label}
        className="h-[88px] w-[88px] rounded-xl bg-muted"
      />
      {waiting && (
        <View className="absolute bottom-0 w-full rounded-b-xl bg-hold py-0.5">
          <Words
            kind="tag"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            ink="on-solid"
            className="text-center"
          >
            Not uploaded
          </Words>
        </View>
      )}
    </Tappable>
  );
}

interface Props {
  ids: readonly string[];
  onRemove?(id: string): void;
  /** Puts a marked-up copy in a photo's place. */
  onReplace?(id: string, copyId: string): unknown;
}

/** Thumbnails, each with its "not uploaded" badge. A tap shows the photo large. */
export function PhotoStrip({ ids, onRemove, onReplace }: Props) {
  const [open, setOpen] = useState<number | null>(null);
  return ids.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id, place) => (
        <Thumbnail
          key={id}
          id={id}
          label={`Photo ${place + 1}`}
          onPress={() => setOpen(place)}
        />
      ))}
      {open !== null && (
        <PhotoViewer
          ids={ids}
          first={open}
          onRemove={onRemove}
          onReplace={onReplace}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}
