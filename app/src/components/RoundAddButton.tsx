import Plus from 'lucide-react-native/icons/plus';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function RoundAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-16 w-16 items-center justify-center rounded-full bg-primary shadow-lg active:opacity-80"
    >
      <Icon of={Plus} ink="on-solid" size={28} />
    </Tappable>
  );
}
