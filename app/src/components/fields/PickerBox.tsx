import { Icon, type Glyph } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { boxOf } from './Labelled';

interface Props {
  label: string;
  shown: string | undefined;
  icon: Glyph;
  error?: string;
  onPress(): void;
}

/** A field's box that opens a picker. */
export function PickerBox({ label, shown, icon, error, onPress }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={`${label}: ${shown ?? 'Choose'}`}
      onPress={onPress}
      className={`${boxOf(error)} flex-row items-center gap-2 py-2 active:opacity-70`}
    >
      <Words
        ink={shown ? 'foreground' : 'quiet'}
        numberOfLines={2}
        className="flex-1"
      >
        {shown ?? 'Choose'}
      </Words>
      <Icon of={icon} ink="quiet" />
    </Tappable>
  );
}
