import { dotted, fileType, inLanes } from '@site-records/domain';
import { intactBytes, printedPicture, thumbnail } from '../files/pictures';
import {
  pictureIds,
  type MaybeBlock,
  type PdfDocument,
  type Pictures,
} from '../pdf/document';
import type { Part } from '../pdf/volumeParts';
import { letterheadOf } from '../sealing/documents/letterhead';
import { withPhotoTimes } from '../sealing/documents/photoTimes';
import type { DocumentSource } from '../sealing/sealable';
import type { BlobStore } from '../storage/blobStore';
import { embeddedAs, isEmbedded, wayLines, missingText } from './enclosures';
import type { PlannedEnclosure, PlannedPages } from './planVolumes';

/** A photo of a docket or certificate has a page to itself, and every pixel that the app keeps. */
const WHOLE_PAGE_EDGE = 2048;

export interface Loading {
  blobs: BlobStore;
  source: DocumentSource;
  /** Those in this volume. */
  places: ReadonlySet<string | undefined>;
  warn(text: string): void;
}

/** With the letterhead, and no link that leads out of its volume. */
export const onLetterhead = (
  document: PdfDocument,
  { source, places }: Loading,
): PdfDocument => ({
  ...document,
  letterhead: letterheadOf(source),
  blocks: document.blocks.map(block =>
    block && block.kind === 'table' && block.links
      ? {
          ...block,
          links: block.links.map(link => (places.has(link) ? link : undefined)),
        }
      : block,
  ),
});

export async function loadPages(
  { section, document, continues, place }: PlannedPages,
  loading: Loading,
): Promise<Part> {
  const pictures: Pictures = new Map();
  await inLanes(pictureIds(document), 2, async id => {
    const file = await loading.source.reader.get(fileType, id);
    const picture =
      file?.uploaded && (await printedPicture(loading.blobs, file));
    if (picture) {
      pictures.set(id, picture);
    }
  });
  const blocks = await withPhotoTimes(document.blocks, loading.source);
  return {
    document: onLetterhead({ ...document, blocks }, loading),
    pictures,
    place,
    bookmark: (!continues && section.bookmark) || [],
    markHeadings: !section.bookmark,
  };
}

export async function loadEnclosure(
  { section, enclosure, place }: PlannedEnclosure,
  loading: Loading,
): Promise<Part> {
  const { file, title, way, warning } = enclosure;
  if (!file) {
    throw new Error('An enclosure with no file has no pages.');
  }
  const { eyebrow, footer, pageMark } = section.document;
  const placed = { place, bookmark: [...(section.bookmark ?? []), title] };
  const onOwnPage = (block: MaybeBlock, pictures: Pictures = new Map()) => ({
    ...placed,
    pictures,
    document: {
      eyebrow,
      title,
      subtitle: warning,
      footer,
      pageMark,
      blocks: [block],
    },
  });
  const embedded = embeddedAs(enclosure, file);
  const bytes = await intactBytes(loading.blobs, file);
  if (!bytes) {
    loading.warn(missingText(section, title, 'lost'));
    const lines = wayLines({ ...enclosure, way: 'lost' });
    return {
      ...onOwnPage({ kind: 'notice', tone: 'fail', lines }),
      embed: isEmbedded(way) ? { file: embedded, bytes } : undefined,
    };
  }
  if (way === 'photo') {
    const picture = await thumbnail(file, bytes, WHOLE_PAGE_EDGE).catch(
      () => null,
    );
    return onOwnPage(
      {
        kind: 'photos',
        wide: true,
        photos: [{ fileId: file.id, caption: '' }],
      },
      new Map(picture ? [[file.id, picture]] : []),
    );
  }
  if (way === 'embedded') {
    const lines = [
      ...wayLines(enclosure),
      'Open it from your PDF reader’s attachments.',
    ];
    return {
      ...onOwnPage({ kind: 'notice', tone: 'hold', lines }),
      embed: { file: embedded, bytes },
    };
  }
  return {
    ...placed,
    file: embedded,
    bytes,
    embed: isEmbedded(way),
    withoutPhotos: way === 'boundBare',
    footer: dotted(pageMark, `Copy of ${title}`, section.document.title),
    warning,
  };
}
