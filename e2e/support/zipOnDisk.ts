import { randomUUID } from 'node:crypto';
import { open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { streamedZip } from '../../app/src/infrastructure/archive/streamedZip.web';

/** The browser's ZIP writer over a folder, which has `room` for so many more bytes. */
export async function zipOnDisk(disk, download) {
  const path = join(disk.folder, `${randomUUID()}.zip`);
  const file = await open(path, 'w');
  const writable = new WritableStream({
    async write(bytes) {
      if ((disk.room -= bytes.length) < 0) {
        throw new Error('The disk is full');
      }
      await file.write(bytes);
    },
    close: () => file.close(),
  });
  return streamedZip(
    {
      writable,
      uri: async () => pathToFileURL(path).href,
      discard: () => file.close().then(() => rm(path)),
    },
    async uri =>
      uri.startsWith('file:')
        ? new Response(await readFile(new URL(uri)))
        : download(uri),
  );
}
