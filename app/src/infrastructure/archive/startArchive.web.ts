import { MEGABYTE, newId } from '@site-records/domain';
import { archiveFolder, clearOldArchives } from './archiveFolder.web';
import { NotEnoughSpace, type StartArchive } from './archiveWriter';
import { streamedZip, type DiskFile } from './streamedZip.web';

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
  const close = () =>
    (closing ??= ask(['close']).finally(() => worker.terminate()));
  // Each trip to the worker has a fixed cost, so one buffer fills, goes there and comes back.
  let [buffer, filled] = [new ArrayBuffer(MEGABYTE), 0];
  async function flush() {
    buffer = await ask(['append', buffer, filled], buffer);
    filled = 0;
  }
  return {
    writable: new WritableStream({
      async write(bytes) {
        for (let taken = 0; taken < bytes.length;) {
          const part = bytes.subarray(taken, taken + MEGABYTE - filled);
          new Uint8Array(buffer).set(part, filled);
          taken += part.length;
          if ((filled += part.length) === MEGABYTE) {
            await flush();
          }
        }
      },
      close: async () => void (await flush().then(close)),
    }),
    uri: async () => URL.createObjectURL(await file.getFile()),
    discard: async () =>
      void (await close().finally(() => folder.removeEntry(name))),
  };
}

/** Streams the ZIP into a file of the site's private storage, from which the browser then downloads it. */
export const startArchive: StartArchive = async (_size, signal) => {
  await clearOldArchives().catch(explained);
  return streamedZip(await openFile(), uri =>
    fetch(uri, { signal, cache: 'no-store' }),
  );
};
