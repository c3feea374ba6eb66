export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  textCharacters: 4000,
  workforce: 999,
  photoLongEdge: 2048,
  photoPixels: 50_000_000,
  pushItems: 1000,
  pushBytes: 16 * MEGABYTE,
  stages: 100,
  stageItems: 500,
  itemPhotos: 50,
  stagePhotos: 500,
  clockSkewMs: 5 * 60_000,
} as const;
