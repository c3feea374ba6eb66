import {
  counted,
  FILE_FORMATS,
  formatAtSite,
  inLanes,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { describeFile } from '../../../infrastructure/files/fileService';
import type { SharedFile } from '../../../infrastructure/platform';

const { mediaType, extension } = FILE_FORMATS.photo;

/** Shares all of them or none, each named for when it was taken. */
export async function sharePhotos(
  { files, records, platform }: Device,
  ids: readonly string[],
  timeZone: string,
) {
  const found: SharedFile[] = [];
  await inLanes(ids, 4, async id => {
    const photo = await describeFile(records, id);
    const uri = await files.open(id).catch(() => null);
    if (photo && uri) {
      const at = photo.takenAt ?? photo.createdAt;
      const time = formatAtSite(at, timeZone, 'YYYY-MM-DD HH.mm');
      const fileName = `Photo ${time} ${id.slice(-6)}.${extension}`;
      found.push({ uri, fileName, mediaType });
    }
  });
  const [first, ...more] = found.sort((a, b) =>
    a.fileName < b.fileName ? -1 : 1,
  );
  if (!first || found.length < ids.length) {
    throw new Error(
      `${counted(ids.length - found.length, 'photo')} could not be fetched. Each must have uploaded, and this device needs a signal.`,
    );
  }
  await platform.share(first, ...more);
}
