import { concatBytes } from '@noble/hashes/utils';
import { ZIP_OPTIONS } from '@site-records/domain';
import { Mutex } from 'async-mutex';
import type { IHasher } from 'hash-wasm';
import { sha256Of } from '../files/sha256.web';
import { inLargePieces, LARGE_FILE, type ArchiveWriter } from './archiveWriter';

/** A new file on disk. */
export interface DiskFile {
  writable: WritableStream<Uint8Array>;
  /** Once the stream has closed. */
  uri(): Promise<string>;
  discard(): Promise<void>;
}

/** With `arrayBuffer()`, Chromium's memory grows by each reply's size until a full garbage collection. */
async function chunksOf({ ok, body }: Response) {
  const [reader, chunks] = [body?.getReader(), [] as Uint8Array[]];
  for (let next; (next = await reader?.read()) && !next.done;) {
    chunks.push(next.value);
  }
  return ok ? chunks : null;
}

const sizeOf = (chunks: Uint8Array[]) =>
  chunks.reduce((sum, chunk) => sum + chunk.length, 0);

function digestOf(hasher: IHasher, chunks: Uint8Array[]): string {
  hasher.init();
  chunks.forEach(chunk => hasher.update(chunk));
  return hasher.digest();
}

/** Writes a ZIP as its entries come, holding only the files that are on their way. */
export async function streamedZip(
  file: DiskFile,
  read: (uri: string) => Promise<Response>,
): Promise<ArchiveWriter> {
  const { ZipWriter } = await import('@zip.js/zip.js');
  const { createCRC32, createSHA256 } = await import('hash-wasm');
  const [crc, sha] = [await createCRC32(), await createSHA256()];
  const zip = new ZipWriter(file.writable, ZIP_OPTIONS);
  const turn = new Mutex();

  // The browser's own hash is several times faster, but copies the whole file.
  const hashOf = async (chunks: Uint8Array[]) =>
    sizeOf(chunks) > LARGE_FILE
      ? digestOf(sha, chunks)
      : sha256Of(concatBytes(...chunks).buffer as ArrayBuffer);

  // Told the checksum and size, zip.js passes the bytes on without a copy of its own.
  function add(path: string, chunks: Uint8Array[]) {
    const size = sizeOf(chunks);
    const readable = new ReadableStream({
      start(stream) {
        chunks.forEach(chunk => stream.enqueue(chunk));
        stream.close();
      },
    });
    const stored = {
      passThrough: true,
      compressionMethod: 0,
      uncompressedSize: size,
      crc32: parseInt(digestOf(crc, chunks), 16),
    };
    const source = { readable, size };
    return turn.runExclusive(() => zip.add(path, source, stored));
  }

  return {
    async addFile(path, { uri }, sha256) {
      const chunks = await read(uri)
        .then(chunksOf)
        .catch(() => null);
      if (!chunks || (await hashOf(chunks)) !== sha256) {
        return chunks ? 'damaged' : 'unreachable';
      }
      await add(path, chunks);
      return 'added';
    },

    async addText(path, pieces) {
      const chunks: Uint8Array[] = [];
      for await (const piece of inLargePieces(pieces)) {
        chunks.push(new TextEncoder().encode(piece));
      }
      await add(path, chunks);
      return hashOf(chunks);
    },

    async finish() {
      await zip.close();
      return file.uri();
    },

    discard: () => turn.runExclusive(() => file.discard()),
  };
}
