import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { useFileUri } from '../../hooks/useFile';
import { Icon } from '../Icon';

interface Props {
  id: string;
  label: string;
  /** `cover` is for a photo in a small square, and fetches only its thumbnail. */
  fit?: 'cover' | 'contain';
  /** Its size, corners and background. */
  className: string;
}

/** A photo or signature by file id, fetched if this device does not hold it. */
export function StoredImage({ id, label, fit = 'cover', className }: Props) {
  const small = useFileUri(id, 'small').data;
  // With no signal, the thumbnail stands in for a photo that was never opened here.
  const uri = useFileUri(id, fit === 'cover' ? 'small' : 'full').data ?? small;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode={fit}
          resizeMethod="resize"
          className="h-full w-full"
        />
      ) : (
        <Icon of={ImageIcon} ink="quiet" />
      )}
    </View>
  );
}
