import { formatDay } from '@site-records/domain';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Tappable } from '../../../components/Tappable';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import type { GalleryRow } from '../application/gallery';

const RETRY_MS = 5000;

/** Unlike `StoredImage`, it leaves nothing in memory once it has scrolled away. */
function Picture({ id }: { id: string }) {
  const { files } = useDevice();
  const uri = useQuery({
    queryKey: keyFor.fileUri(id, 'tile', false),
    queryFn: () => files.openSmall(id),
    gcTime: 0,
    refetchInterval: query => (query.state.error ? RETRY_MS : false),
  }).data;
  return uri ? (
    <Image
      source={{ uri }}
      aria-hidden
      resizeMode="cover"
      resizeMethod="resize"
      className="absolute h-full w-full"
    />
  ) : (
    <Icon of={ImageIcon} ink="quiet" />
  );
}

interface Props extends GalleryRow {
  across: number;
  /** Null unless photos are being selected. */
  chosen: readonly string[] | null;
  onPress(id: string): void;
}

export function PhotoRow({ date, ids, across, chosen, onPress }: Props) {
  const share = { width: `${100 / across}%` } as const;
  return (
    <>
      {!!date && (
        <View className="pb-1 pt-3">
          <SectionLabel text={formatDay(date, 'ddd D MMM YYYY')} />
        </View>
      )}
      <View className="-mx-0.5 flex-row">
        {ids.map(id => (
          <Tappable
            key={id}
            role={chosen ? 'checkbox' : 'button'}
            aria-checked={chosen?.includes(id)}
            aria-label="Photo"
            onPress={() => onPress(id)}
            style={share}
            className="aspect-square p-0.5 active:opacity-70"
          >
            <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-muted">
              <Picture id={id} />
              {chosen && (
                <View
                  className={`absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-white ${chosen.includes(id) ? 'bg-primary' : 'bg-black/50'}`}
                >
                  {chosen.includes(id) && (
                    <Icon of={Check} ink="on-solid" size={16} />
                  )}
                </View>
              )}
            </View>
          </Tappable>
        ))}
      </View>
    </>
  );
}
