import { qrShape } from '@site-records/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PAPER } from '../../pages/theme';

/** Dark on white in both looks, since not every reader takes an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => qrShape(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="aspect-square w-full max-w-xs self-center overflow-hidden rounded-xl"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={PAPER.paper} />
        <Path d={path} fill={PAPER.ink} />
      </Svg>
    </View>
  );
}
