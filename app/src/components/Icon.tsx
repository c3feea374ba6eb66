import type Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useLook } from '../hooks/useLook';
import type { Colour, Tone } from '../pages/theme';
import { TINT } from './tones';

/** A lucide icon. */
export type Glyph = typeof Check;

interface Props {
  of: Glyph;
  ink?: Colour;
  size?: number;
}

export function Icon({ of: Drawn, ink = 'foreground', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Drawn color={useLook().colours[ink]} size={size} />
    </View>
  );
}

export function IconTile({ of, tone = 'primary' }: { of: Glyph; tone?: Tone }) {
  return (
    <View
      className={`h-12 w-12 items-center justify-center rounded-xl ${TINT[tone]}`}
    >
      <Icon of={of} ink={tone} size={22} />
    </View>
  );
}
