import { PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import type { Drawing } from './marks';

/** The photo with its marks, as one picture's URI. The view that shows them draws it again, at the photo's size. */
export function flatten({ width, height }: Drawing, view: Svg) {
  // iOS takes the size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return new Promise<string>((resolve, reject) =>
    view.toDataURL(
      base64 =>
        base64
          ? resolve(`data:image/png;base64,${base64}`)
          : reject(new Error('The marks could not be saved. Try again.')),
      { width: Math.round(width / scale), height: Math.round(height / scale) },
    ),
  );
}
