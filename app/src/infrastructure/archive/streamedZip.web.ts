import { sha256 as sha256Hash } from '@noble/hashes/sha256';
import { bytesToHex } from '@noble/hashes/utils';
import { MEGABYTE } from '@site-records/domain';
import { makeZip } from 'client-zip';
import { sha256Of } from '../files/sha256.web';
import { inLargePieces, type ArchiveWriter } from './archiveWriter';
import { zip64Ending } from './zip64Ending';

interface Entry {
  name: string;
  input: Uint8Array | ReadableStream<Uint8Array>;
}

/** Where the ZIP's bytes go. */
export interface ZipSink {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the finished file's URI. */
  close(): Promise<string>;
  discard(): Promise<void>;
}

async function* drain<T>(stream: ReadableStream<T>) {
  const reader = stream.getReader();
  for (let next; !(next = await reader.read()).done;) {
    yield next.value;
  }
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

/** Headers are tiny, and each write to disk has a fixed cost. */
async function pour(chunks: AsyncIterable<Uint8Array>, sink: ZipSink) {
  const buffer = new Uint8Array(4 * MEGABYTE);
  let filled = 0;
  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      const part = chunk.subarray(0, buffer.length - filled);
      buffer.set(part, filled);
      filled += part.length;
      chunk = chunk.subarray(part.length);
      if (filled === buffer.length) {
        await sink.write(buffer);
        filled = 0;
      }
    }
  }
  await sink.write(buffer.subarray(0, filled));
}

/** Writes a ZIP as its entries come, holding only the files that are on their way. */
export function streamedZip(
  sink: ZipSink,
  read: (uri: string) => Promise<Response>,
): ArchiveWriter {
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

  return {
    async addFile(name, { uri }, sha256) {
      const bytes = await read(uri)
        .then(reply => (reply.ok ? reply.arrayBuffer() : null))
        .catch(() => null);
      if (!bytes) {
        return 'unreachable';
      }
      if ((await sha256Of(bytes)) !== sha256) {
        return 'damaged';
      }
      await add({ name, input: new Uint8Array(bytes) });
      return 'added';
    },

    async addText(name, pieces) {
      const body = new TransformStream<Uint8Array, Uint8Array>();
      const [writer, hash] = [body.writable.getWriter(), sha256Hash.create()];
      await add({ name, input: body.readable });
      for (const piece of inLargePieces(pieces)) {
        const bytes = new TextEncoder().encode(piece);
        hash.update(bytes);
        await unlessFailed(writer.write(bytes));
      }
      await unlessFailed(writer.close());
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
