import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import { Icon } from './Icon';

export function RoundAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-16 w-16 items-center justify-center rounded-full bg-primary shadow-lg active:opacity-80"
    >
      <Icon of={Plus} ink="on-solid" size={28} />
    </Pressable>
  );
}
