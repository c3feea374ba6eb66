import { newId } from '@site-records/domain';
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
  const ask = (...step: unknown[]) =>
    new Promise<void>((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: fault }) => {
        port1.close();
        return fault ? reject(fault) : resolve();
      };
      worker.onerror = () =>
        reject(new Error('Reload the page, and export again.'));
      worker.postMessage(step, [port2]);
    }).catch(explained);
  await ask('open', folder.name, name);

  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= ask('close').finally(() => worker.terminate()));
  return {
    writable: new WritableStream({
      // A view would take the whole of its buffer along.
      write: bytes => ask('append', bytes.slice()),
      close,
    }),
    uri: async () => URL.createObjectURL(await file.getFile()),
    discard: () => close().finally(() => folder.removeEntry(name)),
  };
}

/** Streams the ZIP into a file of the site's private storage, from which the browser then downloads it. */
export const startArchive: StartArchive = async (_size, signal) => {
  await clearOldArchives().catch(explained);
  return streamedZip(await openFile(), uri =>
    fetch(uri, { signal, cache: 'no-store' }),
  );
};
