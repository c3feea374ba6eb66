import { useWindowDimensions } from 'react-native';
import { IconTile, type Glyph } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';

export const TILE_GRID = '-mx-3 flex-row flex-wrap';

interface Props {
  title: string;
  icon: Glyph;
  onPress(): void;
  /** Makes it one of a set of choices, which have short names and so sit closer. */
  checked?: boolean;
}

/** An icon over its name, for a grid. */
export function Tile({ title, icon, onPress, checked }: Props) {
  const isChoice = checked !== undefined;
  const usual = isChoice ? 'w-1/5' : 'w-1/4';
  const width = useWindowDimensions().fontScale > 1.15 ? 'w-1/2' : usual;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      className={`items-center gap-1 rounded-xl border-2 py-1.5 active:bg-muted ${width} ${checked ? 'border-primary' : 'border-card'}`}
    >
      <IconTile of={icon} tone={checked === false ? 'quiet' : 'primary'} />
      <Words kind="tag" className="text-center">
        {title}
      </Words>
    </Tappable>
  );
}
