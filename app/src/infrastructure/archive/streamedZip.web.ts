import { sha256 as sha256Hash } from '@noble/hashes/sha256';
import { bytesToHex } from '@noble/hashes/utils';
import { MEGABYTE } from '@site-records/domain';
import { makeZip } from 'client-zip';
import { sha256Of } from '../files/sha256.web';
import type { ArchiveWriter } from './archiveWriter';
import {
  bodyOf,
  drain,
  encoded,
  hashing,
  pour,
  type Chunks,
  type DiskFile,
} from './chunks.web';
import { zip64Ending } from './zip64Ending';

/** The largest file that is held in memory while it is checked. */
const HELD_WHOLE = 4 * MEGABYTE;

interface Entry {
  name: string;
  input: Uint8Array | ReadableStream<Uint8Array>;
}

/** The ZIP's bytes. Its last chunk is held back, to put what ZIP64 needs before it. */
async function* zipChunks(entries: ReadableStream<Entry>, count: () => number) {
  let last: Uint8Array | undefined;
  for await (const chunk of drain(makeZip(drain(entries)))) {
    if (last) {
      yield last;
    }
    last = chunk;
  }
  yield* last ? [zip64Ending(last, count()), last] : [];
}

/** Writes a ZIP as its entries come, holding only the files that are on their way. */
export async function streamedZip(
  openFile: () => Promise<DiskFile>,
  read: (uri: string) => Promise<Response>,
): Promise<ArchiveWriter> {
  const sink = await openFile();
  const { readable, writable } = new TransformStream<Entry, Entry>();
  const entries = writable.getWriter();
  const waiting = new Set<(error: unknown) => void>();
  let count = 0;
  let failure: unknown;
  const poured = pour(
    zipChunks(readable, () => count),
    sink,
  ).catch(error => {
    failure = error;
    waiting.forEach(reject => reject(error));
  });

  /** Once the disk has failed nothing more is read, so a step must not wait for ever. */
  const unlessFailed = (step: Promise<unknown>) =>
    new Promise((resolve, reject) => {
      waiting.add(reject);
      step.then(resolve, reject).finally(() => waiting.delete(reject));
      if (failure) {
        reject(failure);
      }
    });

  function add(entry: Entry) {
    count++;
    return unlessFailed(entries.write(entry));
  }

  /** Resolves once the last chunk has been taken. */
  async function addStream(name: string, chunks: Chunks) {
    const body = new TransformStream<Uint8Array, Uint8Array>();
    const writer = body.writable.getWriter();
    await add({ name, input: body.readable });
    for await (const chunk of chunks) {
      await unlessFailed(writer.write(chunk));
    }
    await unlessFailed(writer.close());
  }

  /** An entry cannot be taken back, so a large file is checked on disk before it goes in. */
  async function addLarge(name: string, reply: Response, sha256: string) {
    const scratch = await openFile();
    try {
      const hash = sha256Hash.create();
      let cutShort = false;
      const arriving = async function* () {
        try {
          yield* bodyOf(reply);
        } catch {
          cutShort = true;
        }
      };
      await pour(hashing(arriving(), hash), scratch);
      if (bytesToHex(hash.digest()) !== sha256) {
        return cutShort ? 'unreachable' : 'damaged';
      }
      await addStream(name, bodyOf(await read(await scratch.close())));
      return 'added';
    } finally {
      await scratch.discard();
    }
  }

  return {
    async addFile(name, { uri }, sha256) {
      const reply = await read(uri).catch(() => null);
      if (!reply?.ok) {
        return 'unreachable';
      }
      if (Number(reply.headers.get('content-length')) > HELD_WHOLE) {
        return addLarge(name, reply, sha256);
      }
      const bytes = await reply.arrayBuffer().catch(() => null);
      if (!bytes || (await sha256Of(bytes)) !== sha256) {
        return bytes ? 'damaged' : 'unreachable';
      }
      await add({ name, input: new Uint8Array(bytes) });
      return 'added';
    },

    async addText(name, pieces) {
      const hash = sha256Hash.create();
      await addStream(name, hashing(encoded(pieces), hash));
      return bytesToHex(hash.digest());
    },

    async finish() {
      await unlessFailed(entries.close());
      await unlessFailed(poured);
      return sink.close();
    },

    discard: () => sink.discard(),
  };
}
