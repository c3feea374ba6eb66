import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { MEGABYTE, ROOT_FILES } from '@site-records/domain';
import { Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

const LARGEST_MB = 500;

/** A ZIP's files. Nothing is unpacked to disk. */
export interface ZipContents {
  /** Each file's SHA-256, by path. */
  hashes: Map<string, string>;
  read(path: string): Promise<Buffer>;
}

/** Node's own file Blob is wrong about sizes past 4 GB. */
class FileReader extends Reader<FileHandle> {
  constructor(private readonly file: FileHandle) {
    super(file);
  }

  override async init() {
    this.size = (await this.file.stat()).size;
  }

  override async readUint8Array(position: number, length: number) {
    const bytes = new Uint8Array(Math.min(length, this.size - position));
    await this.file.read(bytes, { position });
    return bytes;
  }
}

async function contentsOf(file: FileHandle): Promise<ZipContents> {
  const zip = new ZipReader(new FileReader(file), { useWebWorkers: false });
  const files = (await zip.getEntries()).filter(entry => !entry.directory);
  const byPath = new Map(files.map(entry => [entry.filename, entry]));
  if (byPath.size !== files.length) {
    throw new Error('It holds two files of one name.');
  }
  const hashes = new Map<string, string>();
  for (const entry of files) {
    const hash = createHash('sha256');
    await entry.getData(
      new WritableStream({ write: chunk => void hash.update(chunk) }),
    );
    hashes.set(entry.filename, hash.digest('hex'));
  }
  return {
    hashes,
    async read(path) {
      const entry = byPath.get(path);
      if (!entry) {
        throw new Error(`${path} is missing.`);
      }
      // zip.js refuses an entry that is larger than it says.
      if (entry.uncompressedSize > LARGEST_MB * MEGABYTE) {
        throw new Error(`${path} is over the limit of ${LARGEST_MB} MB.`);
      }
      return Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    },
  };
}

export async function withZip<T>(
  path: string,
  work: (contents: ZipContents) => Promise<T>,
): Promise<T> {
  const file = await open(path);
  try {
    return await work(await contentsOf(file));
  } finally {
    await file.close();
  }
}

/** Every way in which the files differ from SHA256SUMS. */
export async function checkSums({ hashes, read }: ZipContents) {
  const lines = (await read(ROOT_FILES.sums)).toString().split('\n');
  const listed = new Map(
    lines.filter(Boolean).map(line => [line.slice(66), line.slice(0, 64)]),
  );
  return [
    ...[...listed]
      .filter(([path, sha256]) => hashes.get(path) !== sha256)
      .map(
        ([path]) =>
          `${path} ${hashes.has(path) ? 'was altered' : 'is missing'}.`,
      ),
    ...[...hashes.keys()]
      .filter(path => !listed.has(path) && path !== ROOT_FILES.sums)
      .map(path => `${path} was added: ${ROOT_FILES.sums} does not list it.`),
  ];
}
