/* eslint-disable no-new-wrappers -- pdfkit writes a String object as a PDF string, and a plain one as a name. */
import { createHash, type Hash } from 'node:crypto';
import { readSync, writeFileSync, writeSync } from 'node:fs';
import { dotted, MEGABYTE } from '@site-records/domain';
import { coverWhole, fillSlot, makeRoomToSign } from '../signature/sealPdf';
import {
  CONTENTS_FILE,
  CONTENTS_FORMAT,
  type BoundPart,
  type DrawnPart,
  type EmbeddedFile,
  type Part,
  type ReportContents,
  type VolumeStart,
} from '../volumeParts';
import type { BoundPage } from './boundPages';
import { drawDocument, fontsFor, newPdf } from './drawDocument';
import { placePage } from './placePage';
import { Typesetter } from './typesetter';

const BOOKMARK_CHARACTERS = 120;

/** One PDF of a report, written to its file a part at a time. Its first part must be a drawn one. */
export class Volume {
  private readonly madeAt = new Date();
  private readonly pdf: PDFKit.PDFDocument;
  private readonly embedded = new Map<string, EmbeddedFile>();
  /** By file, since one laboratory report can serve many lots. */
  private readonly bound = new Map<string, BoundPage[]>();
  /** The last bookmark at each depth. */
  private trail: { title: string; item: PDFKit.PDFOutline }[] = [];
  private pages = 0;
  private size = 0;

  constructor(
    private readonly start: VolumeStart,
    private readonly fontFolder: string,
  ) {
    const { title, identity } = start;
    this.pdf = newPdf({ title }, this.madeAt, { archival: !identity });
    if (identity) {
      makeRoomToSign(this.pdf, identity, this.madeAt);
    }
  }

  async add(part: Part): Promise<void> {
    await ('document' in part ? this.draw(part) : this.bind(part));
    const { start, count } = this.pdf.bufferedPageRange();
    this.pages = start + count;
    this.pdf.flushPages();
    this.write();
  }

  async end() {
    const { fd, title, identity } = this.start;
    if (identity) {
      const contents: ReportContents = {
        format: CONTENTS_FORMAT,
        title,
        madeAt: this.madeAt.toISOString(),
        files: [...this.embedded.values()],
      };
      // Last, so that nothing which another file holds is taken for the report's own.
      const json = Buffer.from(JSON.stringify(contents));
      this.attach(CONTENTS_FILE, CONTENTS_FILE, json, true);
    }
    this.pdf.end();
    this.write();
    if (identity) {
      const head = Buffer.alloc(Math.min(this.size, MEGABYTE));
      readSync(fd, head, 0, head.length, 0);
      const slot = coverWhole(head, this.size);
      const signed = createHash('sha256').update(head.subarray(0, slot.start));
      fillSlot(head, slot, this.hashFrom(slot.end, signed), identity);
      writeSync(fd, head, 0, slot.end, 0);
    }
    const sha256 = this.hashFrom(0, createHash('sha256')).toString('hex');
    return { size: this.size, sha256 };
  }

  private numbered = (page: number, count = 0) =>
    dotted(
      this.start.mark,
      this.start.onePart ? `Page ${page} of ${count}` : `Page ${page}`,
    );

  private async draw(part: DrawnPart) {
    const { document, pictures, bookmark, embed } = part;
    const fonts = await fontsFor(document, this.fontFolder);
    if (this.pages > 0) {
      this.pdf.addPage();
    }
    this.mark(bookmark, part.place);
    drawDocument(this.pdf, document, pictures, fonts, {
      numberPage: this.numbered,
      onHeading: text => part.markHeadings && this.mark([...bookmark, text]),
    });
    if (embed) {
      this.embed(embed.file, embed.bytes);
    }
  }

  private async bind(part: BoundPart) {
    const { pdf } = this;
    const { file, bytes, footer, warning } = part;
    const { copyPages } = await import('./boundPages');
    const pages =
      this.bound.get(file.id) ??
      (await copyPages(pdf, bytes, part.withoutPhotos)).pages;
    if (!file.sealed) {
      this.bound.set(file.id, pages);
    }
    const fonts = await fontsFor([footer, warning], this.fontFolder);
    const type = new Typesetter(pdf, fonts);
    pages.forEach((page, index) => {
      const pageNumber = this.numbered(this.pages + index + 1);
      placePage(pdf, type, page, { footer, pageNumber, warning });
      if (index === 0) {
        this.mark(part.bookmark, part.place);
      }
    });
    if (part.embed) {
      this.embed(file, bytes);
    }
  }

  /** Bookmarks this page. Those above it are shared with the last bookmark, where their titles are the same. */
  private mark(path: string[], place?: string) {
    const differs = path.findIndex(
      (title, depth) => title !== this.trail[depth]?.title,
    );
    if (path.length > 0) {
      this.trail.length = differs < 0 ? path.length - 1 : differs;
    }
    for (const title of path.slice(this.trail.length)) {
      const above = this.trail.at(-1)?.item ?? this.pdf.outline;
      const short = [...title.replace(/[\p{C}\s]+/gu, ' ')].slice(
        0,
        BOOKMARK_CHARACTERS,
      );
      this.trail.push({ title, item: above.addItem(short.join('')) });
    }
    if (place) {
      this.pdf.addNamedDestination(place, 'Fit');
    }
  }

  private embed(file: EmbeddedFile, bytes: Uint8Array | null) {
    if (!this.embedded.has(file.id)) {
      this.embedded.set(file.id, file);
      if (bytes) {
        this.attach(file.id, file.name, bytes, !file.sealed);
      }
    }
  }

  /** pdfkit's own `file` compresses what is already compressed, and takes its MD5 in JavaScript. */
  private attach(
    key: string,
    name: string,
    bytes: Uint8Array,
    compress: boolean,
  ) {
    const { pdf } = this;
    const stream = pdf.ref({
      Type: 'EmbeddedFile',
      Params: { Size: bytes.length },
    });
    stream.compress = compress;
    stream.end(bytes);
    const named = pdf.ref({
      Type: 'Filespec',
      F: new String(name),
      UF: new String(name),
      EF: { F: stream },
    });
    named.end(undefined);
    pdf.addNamedEmbeddedFile(key, named);
  }

  private write() {
    const bytes = this.pdf.read(this.pdf.readableLength) as Buffer | null;
    if (bytes) {
      writeFileSync(this.start.fd, bytes);
      this.size += bytes.length;
    }
  }

  private hashFrom(offset: number, hash: Hash): Buffer {
    const chunk = Buffer.allocUnsafe(MEGABYTE);
    for (let at = offset; at < this.size; at += chunk.length) {
      const read = readSync(this.start.fd, chunk, 0, chunk.length, at);
      hash.update(chunk.subarray(0, read));
    }
    return hash.digest();
  }
}
