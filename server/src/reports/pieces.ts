import { chunked, counted } from '@site-records/domain';
import {
  pictureIds,
  quiet,
  type Block,
  type MaybeBlock,
  type PdfDocument,
} from '../pdf/document';

/** An even number, so that the rows stay full. */
const PHOTOS_AT_ONCE = 24;

export const withoutPhotos = (document: PdfDocument): PdfDocument => ({
  ...document,
  blocks: document.blocks.map(block =>
    block && block.kind === 'photos' && block.photos.length > 0
      ? {
          kind: 'text',
          lines: [
            quiet(
              `${counted(block.photos.length, 'photo')} left out of this copy.`,
            ),
          ],
        }
      : block,
  ),
});

/** The document's head over other blocks. */
export const continued = (
  document: PdfDocument,
  blocks: MaybeBlock[],
): PdfDocument => ({
  ...document,
  subtitle: [document.subtitle, '(continued)'].filter(Boolean).join(' '),
  blocks,
});

/** Cuts a document with many pictures into pieces that each start a page: at one of its own page breaks, where it can. */
export function piecesOf(
  document: PdfDocument,
  sizeOf: (fileId: string) => number,
  most: number,
): PdfDocument[] {
  const blocks = document.blocks.flatMap((block): Block[] => {
    if (!block) {
      return [];
    }
    return block.kind === 'photos' && block.photos.length > PHOTOS_AT_ONCE
      ? chunked(block.photos, PHOTOS_AT_ONCE).map(photos => ({
          ...block,
          photos,
        }))
      : [block];
  });
  let piece: Block[] = [];
  let held = 0;
  const pieces = [piece];
  for (const block of blocks) {
    const size = pictureIds({ blocks: [block] }).reduce(
      (sum, id) => sum + sizeOf(id),
      0,
    );
    const turning = block.kind === 'newPage' && held > most / 2;
    if (turning || (held > 0 && held + size > most)) {
      pieces.push((piece = []));
      held = 0;
    }
    if (!turning) {
      piece.push(block);
      held += size;
    }
  }
  return pieces.map((some, index) =>
    index === 0 ? { ...document, blocks: some } : continued(document, some),
  );
}

/** Fills volumes in order. A group is divided only if it is too large for a volume of its own. */
export function inVolumes<Part extends { size: number }>(
  groups: readonly (readonly Part[])[],
  most: number,
): Part[][] {
  let volume: Part[] = [];
  let used = 0;
  const volumes = [volume];
  const makeRoom = (size: number) => {
    if (volume.length > 0 && used + size > most) {
      volumes.push((volume = []));
      used = 0;
    }
  };
  for (const group of groups) {
    const whole = group.reduce((sum, part) => sum + part.size, 0);
    makeRoom(whole <= most ? whole : 0);
    for (const part of group) {
      makeRoom(part.size);
      volume.push(part);
      used += part.size;
    }
  }
  return volumes;
}
