import {
  fileType,
  inLanes,
  MEGABYTE,
  VOLUME_MEGABYTES,
} from '@site-records/domain';
import { printedPicture } from '../files/pictures';
import { pictureIds, type PdfDocument } from '../pdf/document';
import type { Printer } from '../pdf/printer';
import type { BlobStore } from '../storage/blobStore';
import {
  Examiner,
  enclosureBlocks,
  isMissing,
  missingText,
  type Examined,
} from './enclosures';
import { inVolumes, piecesOf, withoutPhotos } from './pieces';
import type { ReportSource, Section } from './reportKind';

/** In decimal megabytes, as mail and file services count, and with room for the fonts and the index. */
export const VOLUME_BYTES = VOLUME_MEGABYTES * 1e6 - 6 * MEGABYTE;

/** What a page of words adds, at most, for each character that describes it. */
const BYTES_A_CHARACTER = 2;

const PART_BYTES = 4000;

/** Of pictures, that the printer holds at once. */
const PIECE_BYTES = 16 * MEGABYTE;

interface Planned {
  section: Section;
  /** What links call it. */
  place: string | undefined;
  size: number;
}

export interface PlannedPages extends Planned {
  document: PdfDocument;
  /** Whether an earlier piece began the section. */
  continues: boolean;
}

export interface PlannedEnclosure extends Planned {
  enclosure: Examined;
}

export type PlannedPart = PlannedPages | PlannedEnclosure;

export const placeOf = (section: number) => `s${section}`;

interface Planning {
  blobs: BlobStore;
  printer: Printer;
  source: ReportSource;
  withoutPhotos: boolean;
  volumeBytes: number;
}

/** Weighs every picture and enclosure, and shares the sections out among volumes. It holds none of their bytes. */
export async function planVolumes(
  sections: readonly Section[],
  planning: Planning,
): Promise<PlannedPart[][]> {
  const { blobs, source, volumeBytes } = planning;
  const examiner = new Examiner(
    blobs,
    planning.printer,
    planning.withoutPhotos,
  );
  const groups: PlannedPart[][] = [];
  for (const [index, section] of sections.entries()) {
    const { reader } = source.afresh();
    const told = planning.withoutPhotos
      ? withoutPhotos(section.document)
      : section.document;
    const ids = pictureIds(told);
    const sizes = new Map<string, number>();
    await inLanes(ids, 2, async id => {
      const file = await reader.get(fileType, id);
      const picture = file?.uploaded && (await printedPicture(blobs, file));
      sizes.set(id, picture ? picture.length : 0);
      await source.progress(index + sizes.size / ids.length, sections.length);
    });
    const enclosed: Examined[] = [];
    for (const one of section.enclosures ?? []) {
      enclosed.push(
        await examiner.examine(one, section.reference ?? '', reader),
      );
      await source.progress(index, sections.length);
    }

    for (const { title, way } of enclosed.filter(one => isMissing(one.way))) {
      source.warn(missingText(section, title, way));
    }

    const place = placeOf(index);
    const parts = enclosed.flatMap((enclosure, at): PlannedEnclosure[] =>
      enclosure.size > 0
        ? [
            {
              section,
              enclosure,
              place: `${place}-${at}`,
              size: enclosure.size + PART_BYTES,
            },
          ]
        : [],
    );
    const listed = enclosureBlocks(enclosed, at => `${place}-${at}`);
    const sizeOf = (id: string) => sizes.get(id) ?? 0;
    const pages = piecesOf(
      { ...told, blocks: [...told.blocks, ...listed] },
      sizeOf,
      Math.min(volumeBytes / 2, PIECE_BYTES),
    ).map((document, at): PlannedPages => {
      // A signature that is shown twice is written twice.
      const shown = document.blocks.flatMap(block =>
        pictureIds({ blocks: [block] }),
      );
      const words = BYTES_A_CHARACTER * JSON.stringify(document).length;
      return {
        section,
        document,
        continues: at > 0,
        place: at === 0 ? place : undefined,
        size: shown.reduce((sum, id) => sum + sizeOf(id), PART_BYTES + words),
      };
    });
    groups.push([...pages, ...parts]);
    await source.progress(index + 1, sections.length);
  }
  return inVolumes(groups, volumeBytes);
}
