import type { PdfDocument, Pictures } from './document';
import type { Identity } from './signature/sealingKey';

/** The last attachment of a signed report, under this name and key. */
export const CONTENTS_FILE = 'contents.json';
export const CONTENTS_FORMAT = 'site-records-report/1';

/** A file that a report embeds. `id` is its key among the attachments. */
export interface EmbeddedFile {
  id: string;
  name: string;
  sha256: string;
  /** Whether it is a sealed original. */
  sealed: boolean;
}

export interface ReportContents {
  format: typeof CONTENTS_FORMAT;
  title: string;
  madeAt: string;
  /** With any that the server had lost, and so could not embed. */
  files: EmbeddedFile[];
}

export interface VolumeStart {
  /** An empty file, open to read and write. */
  fd: number;
  title: string;
  /** Goes before each page's number. */
  mark: string;
  /** Whether it has one part, and so knows its number of pages in time to print it. */
  onePart: boolean;
  /** Given where it will bind in or embed other files. It is then signed, and is not PDF/A. */
  identity: Identity | null;
}

interface Placed {
  /** Its bookmark's title, after those of the bookmarks above it. */
  bookmark: string[];
  /** What a table's `links` call it. */
  place?: string;
}

export interface DrawnPart extends Placed {
  document: PdfDocument;
  pictures: Pictures;
  /** Whether each heading gets a bookmark. */
  markHeadings?: boolean;
  /** `bytes` is null where the server has lost them. */
  embed?: { file: EmbeddedFile; bytes: Uint8Array | null };
}

/** Another PDF's pages. */
export interface BoundPart extends Placed {
  file: EmbeddedFile;
  bytes: Uint8Array;
  embed: boolean;
  withoutPhotos: boolean;
  footer: string;
  /** In red, over each page. */
  warning?: string;
}

export type Part = DrawnPart | BoundPart;

/** What binding a PDF would add to a volume. `partial` means that its pages do not show all that it holds. */
export interface Binding {
  size: number;
  partial: boolean;
}
