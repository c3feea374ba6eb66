import { isSignature } from '@site-records/domain';
import { decode } from 'fast-png';
import { strToU8 } from 'fflate';

/** Refuses a pad's PNG, given as a data URI, unless it is a signature. It comes before anything is locked. */
export function checkSignature(png: string): void {
  const bytes = strToU8(atob(png.slice(png.indexOf(',') + 1)), true);
  if (!isSignature(decode(bytes))) {
    throw new Error(
      'Draw your signature in the box first. That mark is not one.',
    );
  }
}
