import type { CameraTime } from '@site-records/domain';
import type ExifReader from 'exifreader';

/** Cameras write their facts ahead of the picture. */
export const HEAD_BYTES = 256 * 1024;

/** When the picture that starts with these bytes says that it was taken. Nothing else is read from it, its position least of all. */
export function cameraTimeIn(
  load: typeof ExifReader.load,
  head: ArrayBuffer,
): CameraTime {
  try {
    const { exif } = load(head, { expanded: true });
    return {
      clock: exif?.DateTimeOriginal?.description,
      offset: exif?.OffsetTimeOriginal?.description,
    };
  } catch {
    // A picture with no such facts, or with damaged ones, is still a picture.
    return {};
  }
}
