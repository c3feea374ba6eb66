import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import { useQuickActions } from '../hooks/useQuickActions';
import { Icon } from './Icon';
import { MenuSheet } from './MenuSheet';

interface Props {
  projectId: string;
  date?: string;
  onClose(): void;
}

export function QuickActionsSheet({ projectId, date, onClose }: Props) {
  const options = useQuickActions(projectId, date);
  return <MenuSheet title="Add" options={options} onClose={onClose} />;
}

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
