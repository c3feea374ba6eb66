import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { useFileUri } from '../../hooks/useFile';
import { Icon } from '../Icon';

interface Props {
  id: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Its size, corners and background. */
  className: string;
}

/** A photo or signature by file id, fetched if this device does not hold it. */
export function StoredImage({ id, label, fit = 'cover', className }: Props) {
  const uri = useFileUri(id).data;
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
