import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import type { FieldProps } from './Labelled';

export function CheckField({
  label,
  value,
  onChange,
  hint,
  spoken,
}: FieldProps<boolean> & { spoken?: string }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={spoken ?? label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 shrink flex-row items-center gap-2 active:opacity-70"
    >
      <Icon
        of={value ? SquareCheck : Square}
        ink={value ? 'primary' : 'quiet'}
        size={24}
      />
      <View className="shrink py-1">
        <Words kind="label">{label}</Words>
        {!!hint && (
          <Words kind="caption" ink="quiet" numberOfLines={2}>
            {hint}
          </Words>
        )}
      </View>
    </Tappable>
  );
}
