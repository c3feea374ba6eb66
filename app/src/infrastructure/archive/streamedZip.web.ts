import { ZIP_OPTIONS } from '@site-records/domain';
import { Mutex } from 'async-mutex';
import { sha256Of } from '../files/sha256.web';
import type { ArchiveWriter } from './archiveWriter';

/** A new file on disk. */
export interface DiskFile {
  writable: WritableStream<Uint8Array>;
  /** Once the stream has closed. */
  uri(): Promise<string>;
  discard(): Promise<void>;
}

/** Writes a ZIP as its entries come, holding only the files that are on their way. */
export async function streamedZip(
  file: DiskFile,
  read: (uri: string) => Promise<Response>,
): Promise<ArchiveWriter> {
  const { Uint8ArrayReader, ZipWriter } = await import('@zip.js/zip.js');
  const zip = new ZipWriter(file.writable, ZIP_OPTIONS);
  const turn = new Mutex();
  const add = (path: string, bytes: ArrayBuffer) =>
    turn.runExclusive(() =>
      zip.add(path, new Uint8ArrayReader(new Uint8Array(bytes))),
    );

  return {
    async addFile(path, { uri }, sha256) {
      const bytes = await read(uri)
        .then(reply => (reply.ok ? reply.arrayBuffer() : null))
        .catch(() => null);
      if (!bytes || (await sha256Of(bytes)) !== sha256) {
        return bytes ? 'damaged' : 'unreachable';
      }
      await add(path, bytes);
      return 'added';
    },

    async addText(path, pieces) {
      let text = '';
      for await (const piece of pieces) {
        text += piece;
      }
      const { buffer } = new TextEncoder().encode(text);
      const sha256 = await sha256Of(buffer);
      await add(path, buffer);
      return sha256;
    },

    async finish() {
      await zip.close();
      return file.uri();
    },

    discard: () => turn.runExclusive(() => file.discard()),
  };
}
