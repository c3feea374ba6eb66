/**
 * What a PDF says, as plain data. Whoever describes a document needs nothing
 * else: wrapping, page breaks, fonts and pictures are the printer's business.
 */
export interface PdfDocument {
  /** Over the title. */
  letterhead?: Letterhead;
  /** Small capitals over the title: whose document it is, and of what kind. */
  eyebrow: string;
  title: string;
  subtitle?: string;
  badge?: Pill;
  /** One line at the foot of every page. */
  footer: string;
  /** Goes before the page number. */
  pageMark?: string;
  /** A block with no rows is left out, with its heading. */
  blocks: MaybeBlock[];
}

export interface Letterhead {
  /** A PNG, as a data URL. */
  logo: string | undefined;
  lines: string[];
}

export type Tone = 'pass' | 'fail' | 'hold' | 'quiet';

export interface Pill {
  pill: string;
  tone: Tone;
}

export interface StyledText {
  text: string;
  style: 'strong' | 'quiet' | 'mono' | 'warning';
}

export type Span = string | StyledText;

export const strong = (text: string): Span => ({ text, style: 'strong' });
export const quiet = (text: string): Span => ({ text, style: 'quiet' });
export const mono = (text: string): Span => ({ text, style: 'mono' });
export const warning = (text: string): Span => ({ text, style: 'warning' });

type Nothing = false | null | undefined;

/** Spans that run on together. An empty paragraph takes no room. */
export type Paragraph = Span | Span[] | Pill | Nothing;

export interface Fact {
  label: string;
  lines: Paragraph[];
}

export interface Photo {
  fileId: string;
  caption: string;
}

export interface SignatureBox extends Fact {
  /** Null where there is no drawn signature. */
  fileId: string | null;
}

export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'text'; lines: Paragraph[] }
  | { kind: 'notice'; tone: Tone; lines: Paragraph[] }
  /** Four to a row. */
  | { kind: 'facts'; facts: (Fact | Nothing)[] }
  /** `width` is a column's share of the page. A row holds one list of paragraphs for each column. */
  | {
      kind: 'table';
      columns: { label: string; width: number }[];
      rows: Paragraph[][][];
      /** By row: what runs under it, from its second column to the margin. */
      notes?: Paragraph[][];
      /** By row: the place in a report that it leads to. */
      links?: (string | undefined)[];
    }
  /** Two across, or each at the page's width. */
  | { kind: 'photos'; photos: Photo[]; wide?: boolean }
  | { kind: 'signatures'; signatures: SignatureBox[] }
  /** A tinted panel, with a QR code if it has a link. `small` is for hashes and the like. */
  | { kind: 'panel'; link?: string; small?: boolean; lines: Paragraph[] }
  /** A QR code that fills most of the page's width. */
  | { kind: 'poster'; link: string }
  | { kind: 'newPage' };

export type MaybeBlock = Block | Nothing;

const SHORT_NOTE = 140;

/** Whether a note would make a table's row tall, and so belongs under it. */
export const isLongNote = (note = '') =>
  note.length > SHORT_NOTE || note.split('\n').length > 3;

/** Pictures ready to place, by file id. One that is absent is printed as missing. */
export type Pictures = Map<string, Uint8Array>;

/** The files that a document shows. */
export const pictureIds = ({
  blocks,
}: Pick<PdfDocument, 'blocks'>): string[] => [
  ...new Set(
    blocks.flatMap(block => {
      if (block && block.kind === 'photos') {
        return block.photos.map(photo => photo.fileId);
      }
      return block && block.kind === 'signatures'
        ? block.signatures.flatMap(box => box.fileId ?? [])
        : [];
    }),
  ),
];
