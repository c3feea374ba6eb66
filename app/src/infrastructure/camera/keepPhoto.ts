import {
  cameraInstant,
  projectType,
  type PhotoSource,
} from '@site-records/domain';
import type { Device } from '../di/device';
import { describeFile } from '../files/fileService';

/** Stores a picked picture upright and resized, with where and when it came from. Returns its id. */
export async function keepPhoto(
  { platform, files, records }: Device,
  projectId: string,
  uri: string,
  asked: PhotoSource,
): Promise<string> {
  // Resizing drops all that the camera wrote, so this comes first.
  const { source, ...time } = await platform.photos.originOf(uri, asked);
  const project = await records.get(projectType, projectId);
  const takenAt =
    source === 'camera' && !time.clock
      ? platform.now().toISOString()
      : project && cameraInstant(time, project.timeZone);
  const prepared = await platform.photos.prepare(uri);
  return files.keep(projectId, 'photo', prepared, undefined, {
    source,
    takenAt,
  });
}

/** Stores a marked-up copy of a photo, which names the original. Returns its id. */
export async function keepMarkedUp(
  { platform, files, records }: Device,
  photoId: string,
  uri: string,
): Promise<string> {
  const photo = await describeFile(records, photoId);
  if (!photo) {
    throw new Error('This photo is still on the device that made it.');
  }
  const { projectId, source, takenAt, originalId = photoId } = photo;
  const prepared = await platform.photos.prepare(uri);
  return files.keep(projectId, 'photo', prepared, undefined, {
    source,
    takenAt,
    originalId,
  });
}
