import { newId } from '@site-records/domain';
import { NotEnoughSpace, type StartArchive } from './archiveWriter';
import { archiveFolder, clearOldArchives } from './archiveFolder.web';
import { streamedZip } from './streamedZip.web';

function explained(error: unknown): never {
  throw error instanceof DOMException && error.name === 'QuotaExceededError'
    ? new NotEnoughSpace()
    : error;
}

/** Streams the ZIP into a file of the site's private storage, from which the browser then downloads it. */
export const startArchive: StartArchive = async (_size, signal) => {
  await clearOldArchives();
  const folder = await archiveFolder().catch(explained);
  const name = `${newId()}.zip`;
  const file = await folder
    .getFileHandle(name, { create: true })
    .catch(explained);
  const stream = await file.createWritable().catch(explained);
  return streamedZip(
    {
      write: bytes => stream.write(bytes).catch(explained),
      async close() {
        await stream.close().catch(explained);
        return URL.createObjectURL(await file.getFile());
      },
      async discard() {
        await stream.abort();
        await folder.removeEntry(name);
      },
    },
    uri => fetch(uri, { signal, cache: 'no-store' }),
  );
};
