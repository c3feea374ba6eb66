import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { Button, IconButton } from '../Button';
import { usePartWithdrawal } from '../records/partWithdrawal';
import { Sheet } from '../Sheet';
import { StoredImage } from './StoredImage';

interface Props {
  ids: readonly string[];
  first: number;
  onRemove?(id: string): void;
  onClose(): void;
}

/** A record's photos, one at a time and as large as the screen allows. */
export function PhotoViewer({ ids, first, onRemove, onClose }: Props) {
  const { files } = useDevice();
  const [place, setPlace] = useState(first);
  const frame = { height: useWindowDimensions().height * 0.62 };
  const id = ids[place] ?? '';
  const label = `Photo ${place + 1}`;
  const share = useAction(() => files.share(id, label));
  const withdraw = usePartWithdrawal()(id, 'this photo');
  return (
    <Sheet
      title={`${label} of ${ids.length}`}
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
            onPress={() => setPlace(place + 1)}
          />
        </View>
      }
    >
      <View style={frame}>
        <StoredImage
          id={id}
          label={label}
          fit="contain"
          className="flex-1 rounded-xl bg-muted"
        />
      </View>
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
