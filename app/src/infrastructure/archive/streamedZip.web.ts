import { concatBytes } from '@noble/hashes/utils';
import { Mutex } from 'async-mutex';
import { sha256Of } from '../files/sha256.web';
import { inLargePieces, LARGE_FILE, type ArchiveWriter } from './archiveWriter';
import { BufferedFile, type DiskFile } from './bufferedFile';
import { directoryHeader, ending, localHeader } from './zipHeaders';

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const utf8 = (text: string) => new TextEncoder().encode(text);

async function* bodyOf({ body }: Response) {
  const reader = body?.getReader();
  for (let next; (next = await reader?.read()) && !next.done;) {
    yield next.value;
  }
}

/** With `arrayBuffer()`, Chromium's memory grows by each reply's size until a full garbage collection. */
async function wholeBody(reply: Response) {
  const chunks: Uint8Array[] = [];
  for await (const chunk of bodyOf(reply)) {
    chunks.push(chunk);
  }
  return concatBytes(...chunks).buffer as ArrayBuffer;
}

/**
 * Writes a ZIP as its entries come, holding only the files that are on their way.
 * ZIP libraries keep every entry's directory record in memory; here they wait in a second file.
 */
export async function streamedZip(
  openFile: () => Promise<DiskFile>,
  read: (uri: string) => Promise<Response>,
): Promise<ArchiveWriter> {
  const { createCRC32, createSHA256 } = await import('hash-wasm');
  const [crc, sha] = [await createCRC32(), await createSHA256()];
  const zip = new BufferedFile(await openFile());
  const directory = new BufferedFile(await openFile());
  const [turn, modified] = [new Mutex(), new Date()];
  let unfinished = [zip, directory];
  let count = 0;

  /** Adds the entry, and takes it back unless `isSound` once all of it is there. */
  async function write(path: string, chunks: Chunks, isSound = () => true) {
    const offset = zip.length;
    const entry = { name: utf8(path), offset, modified, crc32: 0, size: 0 };
    await zip.append(localHeader(entry));
    crc.init();
    for await (const chunk of chunks) {
      crc.update(chunk);
      entry.size += chunk.length;
      await zip.append(chunk);
    }
    if (isSound()) {
      entry.crc32 = parseInt(crc.digest(), 16);
      await zip.overwrite(localHeader(entry), offset);
      await directory.append(directoryHeader(entry));
      count++;
    } else {
      zip.rewind(offset);
    }
  }

  /** Returns the SHA-256 of what came. It is kept only if that is the one `wanted`, if any. */
  const writeHashed = (path: string, chunks: Chunks, wanted?: string) =>
    turn.runExclusive(async () => {
      let found = '';
      async function* hashed() {
        sha.init();
        for await (const chunk of chunks) {
          sha.update(chunk);
          yield chunk;
        }
        found = sha.digest();
      }
      await write(path, hashed(), () => found === (wanted ?? found));
      return found;
    });

  async function addLarge(path: string, reply: Response, sha256: string) {
    let fault: 'damaged' | 'unreachable' = 'damaged';
    async function* arriving() {
      try {
        yield* bodyOf(reply);
      } catch {
        fault = 'unreachable';
      }
    }
    return (await writeHashed(path, arriving(), sha256)) === sha256
      ? 'added'
      : fault;
  }

  return {
    async addFile(path, { uri }, sha256) {
      const reply = await read(uri).catch(() => null);
      if (!reply?.ok) {
        return 'unreachable';
      }
      if (Number(reply.headers.get('content-length')) > LARGE_FILE) {
        return addLarge(path, reply, sha256);
      }
      // The browser's own hash is several times faster, but takes only a whole file.
      const bytes = await wholeBody(reply).catch(() => null);
      if (!bytes || (await sha256Of(bytes)) !== sha256) {
        return bytes ? 'damaged' : 'unreachable';
      }
      await turn.runExclusive(() => write(path, [new Uint8Array(bytes)]));
      return 'added';
    },

    addText(path, pieces) {
      async function* encoded() {
        for await (const piece of inLargePieces(pieces)) {
          yield utf8(piece);
        }
      }
      return writeHashed(path, encoded());
    },

    async finish() {
      const offset = zip.length;
      for await (const chunk of bodyOf(await read(await directory.close()))) {
        await zip.append(chunk);
      }
      unfinished = [zip];
      await directory.discard();
      await zip.append(ending(count, zip.length - offset, offset));
      return zip.close();
    },

    async discard() {
      await Promise.all(unfinished.map(file => file.discard()));
    },
  };
}
