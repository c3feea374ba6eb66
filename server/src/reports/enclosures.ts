import {
  dotted,
  FILE_FORMATS,
  fileType,
  legalFileName,
  MEGABYTE,
  type RecordReader,
  type SiteFile,
} from '@site-records/domain';
import { intactBytes } from '../files/pictures';
import {
  mono,
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../pdf/document';
import type { Printer, TaskLimits } from '../pdf/printer';
import type { EmbeddedFile } from '../pdf/volumeParts';
import type { BlobStore } from '../storage/blobStore';
import type { Enclosure, Section } from './reportKind';

/** Others' PDFs can hold anything, such as a few bytes that unpack into gigabytes. */
const READING_LIMITS: TaskLimits = { ms: 30_000, megabytes: 400 };

/** So that a file and its pages fit in one volume. */
const LARGEST_BOUND = 80 * MEGABYTE;

/** Twice what a usual sealed PDF's pages come to, with no photos. */
const WORDS_BYTES = 100_000;

/** How an enclosure goes into a report, and what the report says of it. */
const WAYS = {
  both: 'Bound in, and embedded',
  bound: 'Bound in',
  boundBare: 'Bound in without its photos. The original is not embedded',
  partlyBound:
    'Bound in, and embedded, since it holds more than its pages show',
  embedded: 'Could not be bound in, so it is embedded',
  photo: 'Shown',
  leftOut: 'A photo, left out of this copy',
  awaited: 'Not included: it has not reached the server',
  lost: 'Not included: the server’s copy is lost or damaged',
};

export type Way = keyof typeof WAYS;

export const isEmbedded = (way: Way) =>
  ['both', 'partlyBound', 'embedded'].includes(way);

export const isMissing = (way: Way) => way === 'awaited' || way === 'lost';

export const missingText = (section: Section, title: string, way: Way) =>
  `${dotted(section.document.title, title)}. ${WAYS[way]}.`;

export interface Examined extends Enclosure {
  way: Way;
  /** That it adds to a volume. */
  size: number;
  file: SiteFile | undefined;
  /** Of its embedded file. */
  name: string;
}

/** Finds how each of one report's enclosures can go in, before the pages that list them are drawn. */
export class Examiner {
  private readonly found = new Map<string, Pick<Examined, 'way' | 'size'>>();
  private readonly names = new Map<string, string>();
  private readonly uses = new Map<string, number>();

  constructor(
    private readonly blobs: BlobStore,
    private readonly printer: Printer,
    private readonly withoutPhotos: boolean,
  ) {}

  async examine(
    enclosure: Enclosure,
    reference: string,
    reader: RecordReader,
  ): Promise<Examined> {
    const { fileId, title, sealed = false } = enclosure;
    const file = await reader.get(fileType, fileId);
    const found = this.found.get(fileId) ?? (await this.wayIn(file, sealed));
    this.found.set(fileId, found);
    const name =
      this.names.get(fileId) ?? this.newName(`${reference} ${title}`);
    this.names.set(fileId, name);
    return { ...enclosure, ...found, file, name };
  }

  private newName(title: string): string {
    const name = legalFileName(title, 90);
    const use = (this.uses.get(name.toLowerCase()) ?? 0) + 1;
    this.uses.set(name.toLowerCase(), use);
    return `${name}${use > 1 ? ` (${use})` : ''}.${FILE_FORMATS.pdf.extension}`;
  }

  private async wayIn(
    file: SiteFile | undefined,
    sealed: boolean,
  ): Promise<Pick<Examined, 'way' | 'size'>> {
    const { blobs, withoutPhotos } = this;
    if (!file?.uploaded) {
      return { way: 'awaited', size: 0 };
    }
    const { size } = file;
    if (file.kind === 'photo' && withoutPhotos) {
      return { way: 'leftOut', size: 0 };
    }
    if (sealed) {
      // Whether it is still there is found when it is bound, so that it is read once.
      const bare = {
        way: 'boundBare',
        size: Math.min(size, WORDS_BYTES),
      } as const;
      const whole =
        size > LARGEST_BOUND
          ? ({ way: 'embedded', size } as const)
          : ({ way: 'both', size: 2 * size } as const);
      return withoutPhotos ? bare : whole;
    }
    const bytes = await intactBytes(blobs, file);
    if (!bytes) {
      return { way: 'lost', size: 0 };
    }
    if (file.kind === 'photo') {
      return { way: 'photo', size: Math.ceil(size * 1.2) };
    }
    const binding = await this.printer
      .run('tryBinding', bytes, { limits: READING_LIMITS, given: bytes })
      .catch(() => null);
    if (!binding || binding.size > LARGEST_BOUND) {
      return { way: 'embedded', size };
    }
    return binding.partial
      ? { way: 'partlyBound', size: binding.size + size }
      : { way: 'bound', size: binding.size };
  }
}

export const embeddedAs = (
  { name, sealed = false }: Examined,
  { id, sha256 }: SiteFile,
): EmbeddedFile => ({ id, name, sha256, sealed });

export function wayLines({ way, name }: Examined): Paragraph[] {
  const plain = !isMissing(way) && way !== 'embedded';
  return [
    plain ? WAYS[way] : warning(WAYS[way]),
    isEmbedded(way) && quiet(name),
  ];
}

/** Lists a section's enclosures, with their hashes in a small closing block. */
export const enclosureBlocks = (
  all: readonly Examined[],
  linkTo: (index: number) => string | undefined,
): MaybeBlock[] => [
  { kind: 'heading', text: 'Documents that follow' },
  {
    kind: 'table',
    columns: [
      { label: 'No.', width: 32 },
      { label: 'Document', width: 231 },
      { label: 'In this PDF', width: 260 },
    ],
    rows: all.map((one, index) => [
      [String(index + 1)],
      [strong(one.title), !!one.warning && warning(one.warning)],
      wayLines(one),
    ]),
    links: all.map((_, index) => linkTo(index)),
  },
  all.some(one => one.file) && {
    kind: 'panel',
    small: true,
    lines: [
      quiet(
        'Bound pages are copies. Embedded files are the originals, byte for byte: open them from your PDF reader’s attachments. The SHA-256 of each document:',
      ),
      ...all.map(
        ({ file }, index) => file && mono(`${index + 1}. ${file.sha256}`),
      ),
    ],
  },
];
