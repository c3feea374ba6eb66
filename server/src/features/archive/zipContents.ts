import { createHash } from 'node:crypto';
import { MEGABYTE, ROOT_FILES } from '@site-records/domain';
import StreamZip from 'node-stream-zip';

const LARGEST_MB = 500;

/** A ZIP's files. Nothing is unpacked to disk. */
export interface ZipContents {
  /** Each file's SHA-256, by path. */
  hashes: Map<string, string>;
  read(path: string): Promise<Buffer>;
}

async function contentsOf(zip: StreamZip.StreamZipAsync): Promise<ZipContents> {
  const entries = Object.values(await zip.entries());
  if (entries.length !== (await zip.entriesCount)) {
    throw new Error('It holds two files of one name.');
  }
  const files = entries.filter(entry => !entry.isDirectory);
  const [hashes, sizes] = [
    new Map<string, string>(),
    new Map<string, number>(),
  ];
  for (const entry of files) {
    const hash = createHash('sha256');
    let size = 0;
    // An empty entry has no range of bytes to stream.
    for await (const chunk of entry.compressedSize
      ? await zip.stream(entry)
      : []) {
      hash.update(chunk);
      size += chunk.length;
    }
    hashes.set(entry.name, hash.digest('hex'));
    sizes.set(entry.name, size);
  }
  return {
    hashes,
    async read(path) {
      const size = sizes.get(path);
      if (size === undefined) {
        throw new Error(`${path} is missing.`);
      }
      if (size > LARGEST_MB * MEGABYTE) {
        throw new Error(`${path} is over the limit of ${LARGEST_MB} MB.`);
      }
      return zip.entryData(path);
    },
  };
}

export async function withZip<T>(
  file: string,
  work: (contents: ZipContents) => Promise<T>,
): Promise<T> {
  const zip = new StreamZip.async({ file });
  try {
    return await work(await contentsOf(zip));
  } finally {
    // One that never opened has nothing to close, and its own error is the one to show.
    await zip.close().catch(() => {});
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
