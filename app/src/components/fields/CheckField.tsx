import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import type { FieldProps } from './Labelled';

export function CheckField({
  label,
  value,
  onChange,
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
      <Words kind="label" className="shrink">
        {label}
      </Words>
    </Tappable>
  );
}
