import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { MenuSheet, type MenuOption } from '../../../components/MenuSheet';
import type { PhotoSource } from '../../../infrastructure/platform';

interface Props {
  title: string;
  onPick(source: PhotoSource): void;
  onClose(): void;
  /** Other ways, offered first. */
  others?: readonly MenuOption[];
}

export function PhotoSourceSheet({
  title,
  onPick,
  onClose,
  others = [],
}: Props) {
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      options={[
        ...others,
        { title: 'Take photo', icon: Camera, onPress: () => onPick('camera') },
        {
          title: 'Choose from library',
          icon: Images,
          onPress: () => onPick('library'),
        },
      ]}
    />
  );
}
