import { MEGABYTE } from '@site-records/domain';
import { inLargePieces } from './archiveWriter';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A new file on disk. */
export interface DiskFile {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the finished file's URI. */
  close(): Promise<string>;
  discard(): Promise<void>;
}

export async function* drain<T>(stream: ReadableStream<T>) {
  const reader = stream.getReader();
  for (let next; !(next = await reader.read()).done;) {
    yield next.value;
  }
}

export const bodyOf = ({ body }: Response): Chunks => (body ? drain(body) : []);

export function* encoded(pieces: Iterable<string>) {
  for (const piece of inLargePieces(pieces)) {
    yield new TextEncoder().encode(piece);
  }
}

export async function* hashing(
  chunks: Chunks,
  hash: { update(of: Uint8Array): void },
) {
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
}

/** Headers are tiny, and each write to disk has a fixed cost. */
export async function pour(chunks: Chunks, sink: DiskFile) {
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
