import { fileType, photoTimes } from '@site-records/domain';
import type { MaybeBlock } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource } from '../sealable';

/** The blocks, with when each photo was taken and added under its caption. */
export async function withPhotoTimes(
  blocks: readonly MaybeBlock[],
  { reader, project }: Pick<DocumentSource, 'reader' | 'project'>,
): Promise<MaybeBlock[]> {
  const timed: MaybeBlock[] = [];
  for (const block of blocks) {
    if (!block || block.kind !== 'photos') {
      timed.push(block);
      continue;
    }
    const photos = [];
    for (const { fileId, caption } of block.photos) {
      const file = await reader.get(fileType, fileId);
      const times = file
        ? photoTimes(file, project.timeZone, timeWithOffset)
        : [];
      photos.push({ fileId, caption: [caption, ...times].join('\n') });
    }
    timed.push({ ...block, photos });
  }
  return timed;
}
