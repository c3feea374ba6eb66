import type { Fields, RecordType } from '@site-records/domain';
import type { PdfDocument } from '../pdf/document';
import type { DocumentSource } from '../sealing/sealable';

/** A stored PDF or photo that follows a section's own pages. */
export interface Enclosure {
  fileId: string;
  /** Names its bookmark and, after the section's `reference`, its embedded file. */
  title: string;
  /** A sealed original is both bound in and embedded. */
  sealed?: boolean;
  /** In red, over each of its pages. */
  warning?: string;
}

export interface Section {
  /** The letterhead is added to it, and a list of its enclosures. */
  document: PdfDocument;
  /** Its bookmark's title, after those of the bookmarks above it. Without one, its headings are bookmarked. */
  bookmark?: string[];
  reference?: string;
  enclosures?: Enclosure[];
}

/** Where a report's sections fell. */
export interface Spread {
  /** The one that is being made, from 1. */
  volume: number;
  volumes: number;
  /** The volume that a section starts in, and the link to it from this one. */
  find(section: number): { volume: number; link: string | undefined };
}

export interface Report {
  sections: Section[];
  /** The pages that open each volume. */
  index?(spread: Spread): PdfDocument;
}

export interface ReportSource extends DocumentSource {
  /** The same with a new reader, since one remembers all that it has read. */
  afresh(): DocumentSource;
  /** Call it between the steps of a long report. It lets other requests in, and throws once the report is cancelled. */
  progress(done: number, of: number): Promise<void>;
  /** Tells whoever asked for the report of something that it lacks. */
  warn(text: string): void;
}

/** A report that members can ask for. Progress, volumes and `withoutPhotos` come with it. */
export interface ReportKind<Choices = unknown> {
  /** As in `POST /projects/ID/reports/NAME`. */
  name: string;
  /** Staff who may read these in the project may ask for it. */
  reads: RecordType;
  fields: Fields;
  /** Names the report and its files. It runs when the report is asked for, and can refuse the choices. */
  title(choices: Choices, source: DocumentSource): string | Promise<string>;
  describe(
    choices: Choices,
    source: ReportSource,
  ): Promise<PdfDocument | Report>;
}

export interface ReportMaker {
  kinds: readonly ReportKind[];
  /** Says that a report has been asked for. */
  nudge(): void;
}
