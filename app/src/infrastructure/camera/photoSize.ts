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

/** The size to store a picture at. Small pictures are never enlarged. */
export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
