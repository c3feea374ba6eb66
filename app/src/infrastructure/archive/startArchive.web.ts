import { newId } from '@site-records/domain';
import { NotEnoughSpace, type StartArchive } from './archiveWriter';
import { archiveFolder, clearOldArchives } from './archiveFolder.web';
import type { DiskFile } from './bufferedFile';
import { streamedZip } from './streamedZip.web';

function explained(error: unknown): never {
  throw error instanceof DOMException && error.name === 'QuotaExceededError'
    ? new NotEnoughSpace()
    : error;
}

async function openFile(): Promise<DiskFile> {
  const [folder, name] = [await archiveFolder(), `${newId()}.zip`];
  const file = await folder.getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  return {
    write: (data, position) =>
      stream.write({ type: 'write', data, position }).catch(explained),
    async close(length) {
      await stream.truncate(length).catch(explained);
      await stream.close().catch(explained);
      return URL.createObjectURL(await file.getFile());
    },
    async discard() {
      await stream.abort();
      await folder.removeEntry(name);
    },
  };
}

/** Streams the ZIP into a file of the site's private storage, from which the browser then downloads it. */
export const startArchive: StartArchive = async (_size, signal) => {
  await clearOldArchives().catch(explained);
  return streamedZip(
    () => openFile().catch(explained),
    uri => fetch(uri, { signal, cache: 'no-store' }),
  );
};
