import { ensureString } from 'ensure-string';
import { unzipSync } from 'fflate';
import { refuse } from '../../errors';
import type { Steps } from '../../records';
import { IMPORT_LIMITS } from './grid';
import { attribute, below, parseXml, type XmlNode } from './xml';

export const damagedFile = () =>
  refuse.badFile(
    'This file is damaged or incomplete. Open it in Excel or Word, save a new copy, and import that.',
  );

function orDamaged<T>(read: () => T): T {
  try {
    return read();
  } catch {
    throw damagedFile();
  }
}

export interface RelatedPart {
  id: string;
  /** Such as "worksheet". */
  type: string;
  path: string;
}

/** The XML parts of an .xlsx or .docx file. */
export class OfficeZip {
  private readonly parts: Map<string, Uint8Array>;

  /** Checks the sizes in the ZIP's directory before it unzips anything. fflate never writes past them. */
  constructor(bytes: Uint8Array) {
    let unzipped = 0;
    orDamaged(() =>
      unzipSync(bytes, {
        filter({ size, originalSize }) {
          if (size > originalSize * 1.5 + 1024) {
            throw new RangeError('The directory understates a size.');
          }
          unzipped += originalSize;
          return false;
        },
      }),
    );
    if (unzipped > IMPORT_LIMITS.unzippedBytes) {
      throw refuse.tooLarge(
        'An import file is limited to 100 MB once unzipped. Copy the checklist into a new file, and import that.',
      );
    }
    const files = orDamaged(() =>
      unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) }),
    );
    this.parts = new Map(
      Object.entries(files).map(([name, part]) => [
        name.replace(/\\/g, '/').toLowerCase(),
        part,
      ]),
    );
  }

  *xml(path: string | undefined): Steps<XmlNode | undefined> {
    const part = this.parts.get(path?.toLowerCase() ?? '');
    if (!part) {
      return undefined;
    }
    const text = ensureString(part);
    // Office writes no DOCTYPE, and one could declare entities that expand past the limit.
    if (text.includes('<!DOCTYPE') || !text.trimEnd().endsWith('>')) {
      throw damagedFile();
    }
    const document = yield* parseXml(text);
    if (!document) {
      throw damagedFile();
    }
    return document;
  }

  /** The parts that a part refers to. The empty path is the package itself. */
  *related(path: string): Steps<RelatedPart[]> {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const list = yield* this.xml(
      `${folder}_rels/${path.slice(folder.length)}.rels`,
    );
    return below(list, 'Relationships', 'Relationship').map(link => {
      const target = attribute(link, 'Target') ?? '';
      return {
        id: attribute(link, 'Id') ?? '',
        type: attribute(link, 'Type')?.split('/').at(-1) ?? '',
        path: target.startsWith('/') ? target.slice(1) : folder + target,
      };
    });
  }
}
