import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { streamedZip } from '../../app/src/infrastructure/archive/streamedZip.web';

const replyWith = url =>
  new Response(createReadStream(url), {
    headers: { 'content-length': statSync(url).size },
  });

/** The browser's ZIP writer over a folder, which has `room` for so many more bytes. */
export function zipOnDisk(disk, download) {
  async function openFile() {
    const path = join(disk.folder, `${randomUUID()}.zip`);
    const file = await open(path, 'w');
    return {
      async write(bytes, position) {
        if ((disk.room -= bytes.length) < 0) {
          throw new Error('The disk is full');
        }
        await file.write(bytes, { position });
      },
      async close(length) {
        await file.truncate(length);
        await file.close();
        return pathToFileURL(path).href;
      },
      discard: () => file.close().then(() => rm(path)),
    };
  }
  return streamedZip(openFile, async uri =>
    uri.startsWith('file:') ? replyWith(new URL(uri)) : download(uri),
  );
}
