import { LIMITS, refuse } from '@site-records/domain';

interface Size {
  width: number;
  height: number;
}

export const PHOTO_QUALITY = 0.82;

export const unreadablePhoto = () =>
  refuse.badFile(
    'That picture is damaged or cut short. Take it again, or choose another.',
  );

/** The pickers give a missing or empty file for a photo that they could not fetch. */
export const absentPhoto = () =>
  refuse.badFile(
    'That photo is not on this device. It may be only in iCloud or another online library: try again with a signal.',
  );

/** The size to store a picture at. Small pictures are never enlarged. */
export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
