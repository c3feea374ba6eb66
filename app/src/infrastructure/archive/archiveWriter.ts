import { MEGABYTE } from '@site-records/domain';

/** Only one file larger than this is held in memory at a time. */
export const LARGE_FILE = 4 * MEGABYTE;

type Pieces = Iterable<string> | AsyncIterable<string>;

/** Where a file's bytes are: at a URI that the storage gave, or at the server's link. */
export interface FileSource {
  uri: string;
  held: boolean;
}

/** A ZIP that is being built on disk. */
export interface ArchiveWriter {
  /** Adds the file only if it has this hash. Several calls may be under way at once. */
  addFile(
    path: string,
    source: FileSource,
    sha256: string,
  ): Promise<'added' | 'damaged' | 'unreachable'>;
  /** Returns the text's SHA-256. */
  addText(path: string, pieces: Pieces): Promise<string>;
  /** Closes the ZIP, and returns a URI that the platform can share. */
  finish(): Promise<string>;
  /** Removes everything that was written. */
  discard(): Promise<void>;
}

/** `size` is about how many bytes it will hold. The signal stops any download or zipping under way. */
export type StartArchive = (
  size: number,
  signal: AbortSignal,
) => Promise<ArchiveWriter>;

export class NotEnoughSpace extends Error {
  constructor(figures = '') {
    super(
      `There is not enough free space for this archive${figures}. Nothing was saved. Free some space, or export one project or fewer dates.`,
    );
  }
}

const PIECE_LENGTH = 32 * 1024;

/** Joins lines into pieces that are worth a write each. */
export async function* inLargePieces(pieces: Pieces) {
  let joined = '';
  for await (const piece of pieces) {
    joined += piece;
    if (joined.length >= PIECE_LENGTH) {
      yield joined;
      joined = '';
    }
  }
  if (joined) {
    yield joined;
  }
}
