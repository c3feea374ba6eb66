import { refuse } from '../errors';

/** Eight-bit samples, pixel after pixel: grey or RGB, with or without alpha. */
export interface Pixels {
  data: ArrayLike<number>;
  channels: number;
}

/** About a finger's width of stroke on a phone's pad. */
const LEAST_DRAWN = 0.0015;

/** Far less, so that no difference between decoders can make the server refuse what a pad took. */
const LEAST_KEPT = LEAST_DRAWN / 5;

/**
 * How much of a picture is ink or, where it is nearly all ink, how much is not.
 * It is a mean, so scaling the picture does not change it.
 */
function inkShare({ data, channels }: Pixels): number {
  const alphaAt = channels % 2 === 0 ? channels - 1 : 0;
  let [sum, lightest, darkest] = [0, 255, 0];
  for (let at = 0; at < data.length; at += channels) {
    const alpha = alphaAt ? (data[at + alphaAt] ?? 0) : 255;
    const ink = ((255 - (data[at] ?? 0)) * alpha) / 255;
    sum += ink;
    lightest = ink < lightest ? ink : lightest;
    darkest = ink > darkest ? ink : darkest;
  }
  const mean = (sum * channels) / data.length;
  return Math.min(mean - lightest, darkest - mean) / 255;
}

/** Whether what is on a pad is a signature, and no dot or slip of the finger. */
export const isSignature = (pixels: Pixels) => inkShare(pixels) >= LEAST_DRAWN;

/** The server's test of an uploaded signature. Whatever `isSignature` passes it. */
export function checkInk(pixels: Pixels): void {
  if (inkShare(pixels) < LEAST_KEPT) {
    throw refuse.badFile('The signature is blank or solid.');
  }
}
