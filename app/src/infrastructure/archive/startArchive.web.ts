import { newId } from '@site-records/domain';
import { archiveFolder, clearOldArchives } from './archiveFolder.web';
import { NotEnoughSpace, type StartArchive } from './archiveWriter';
import type { DiskFile } from './bufferedFile';
import { streamedZip } from './streamedZip.web';

function explained({ name, message }: Error): never {
  throw name === 'QuotaExceededError'
    ? new NotEnoughSpace()
    : new Error(message);
}

async function openFile(): Promise<DiskFile> {
  const [folder, name] = [await archiveFolder(), `${newId()}.zip`];
  const file = await folder
    .getFileHandle(name, { create: true })
    .catch(explained);
  const worker = new Worker('/archive-worker.js');
  const ask = (step: unknown[], ...lent: ArrayBuffer[]) =>
    new Promise<ArrayBuffer>((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: { fault, buffer } }) => {
        port1.close();
        return fault ? reject(fault) : resolve(buffer);
      };
      worker.onerror = () =>
        reject(new Error('Reload the page, and export again.'));
      worker.postMessage(step, [port2, ...lent]);
    }).catch(explained);
  await ask(['open', folder.name, name]);

  let closing: Promise<unknown> | undefined;
  // One buffer goes to the worker and back, since a copy for each write piles up as garbage.
  let ferry = new ArrayBuffer(0);
  const close = (length: number) =>
    (closing ??= ask(['close', length]).finally(() => worker.terminate()));
  return {
    async write(bytes, position) {
      if (ferry.byteLength < bytes.length) {
        ferry = new ArrayBuffer(bytes.length);
      }
      new Uint8Array(ferry).set(bytes);
      ferry = await ask(['write', ferry, bytes.length, position], ferry);
    },
    async close(length) {
      await close(length);
      return URL.createObjectURL(await file.getFile());
    },
    async discard() {
      await close(0).finally(() => folder.removeEntry(name));
    },
  };
}

/** Streams the ZIP into a file of the site's private storage, from which the browser then downloads it. */
export const startArchive: StartArchive = async (_size, signal) => {
  await clearOldArchives().catch(explained);
  return streamedZip(openFile, uri =>
    fetch(uri, { signal, cache: 'no-store' }),
  );
};
