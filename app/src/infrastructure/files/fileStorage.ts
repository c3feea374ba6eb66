import * as fs from '@dr.pogodin/react-native-fs';
import { newId } from '@site-records/domain';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { FileStorage } from '../platform';
import { forceToDisk } from './forceToDisk';
import { pathOfUri, uriOfPath } from './paths';
import { removeIfThere } from './removeIfThere';
import { rangeHeaders, tusHeaders } from './transferHeaders';

const sizeOf = async (path: string) =>
  (await fs.exists(path)) ? (await fs.stat(path)).size : 0;

/** On iOS the library says nothing when the disk is too full for the copy. */
async function slice(from: string, into: string, start: number, end: number) {
  await fs.mkdir(into.slice(0, into.lastIndexOf('/')));
  await BlobUtil.fs.slice(from, into, start, end);
  if ((await sizeOf(into)) < Math.min(end, await sizeOf(from)) - start) {
    throw new Error('This device is full.');
  }
}

async function statusOf(
  signal: AbortSignal,
  begin: () => StatefulPromise<FetchBlobResponse>,
): Promise<number> {
  if (signal.aborted) {
    throw new Error('Cancelled');
  }
  const task = begin();
  signal.addEventListener('abort', () => task.cancel());
  return (await task).info().status;
}

/** Files under the app's documents folder, which the system never purges. */
export async function openFileStorage(
  storageName: string,
): Promise<FileStorage> {
  const parent = `${fs.DocumentDirectoryPath}/files`;
  const folder = `${parent}/${storageName}`;
  await fs.mkdir(folder);
  await forceToDisk(parent, fs.DocumentDirectoryPath);
  const pathOf = (name: string) => `${folder}/${name}`;
  // The system clears this when it needs room, and so sweeps up what was abandoned.
  const passing = `${fs.CachesDirectoryPath}/transfers`;
  const partialOf = (name: string) => `${passing}/${storageName}-${name}`;

  // iOS refuses to move onto a file.
  async function moveIn(from: string, name: string) {
    await removeIfThere(pathOf(name));
    await fs.moveFile(from, pathOf(name));
    await forceToDisk(pathOf(name), folder);
  }

  return {
    async keep(name, sourceUri) {
      const path = pathOf(name);
      if (sourceUri.startsWith('data:')) {
        const base64 = sourceUri.slice(sourceUri.indexOf(',') + 1);
        await fs.writeFile(path, base64, 'base64');
        await forceToDisk(path, folder);
      } else {
        await moveIn(pathOfUri(sourceUri), name);
      }
      const { size } = await fs.stat(path);
      return { size, sha256: await fs.hash(path, 'sha256') };
    },

    uriOf: async name =>
      (await fs.exists(pathOf(name))) ? uriOfPath(pathOf(name)) : null,

    sizeOf: async name =>
      (await fs.exists(pathOf(name))) ? sizeOf(pathOf(name)) : null,

    async upload(name, url, { start, end }, { signal, onBytes }) {
      const whole = start === 0 && end >= (await sizeOf(pathOf(name)));
      const path = whole ? pathOf(name) : `${passing}/${newId()}`;
      try {
        if (!whole) {
          await slice(pathOf(name), path, start, end);
        }
        return await statusOf(signal, () =>
          BlobUtil.fetch(
            'PATCH',
            url,
            tusHeaders(start),
            BlobUtil.wrap(path),
          ).uploadProgress(onBytes),
        );
      } finally {
        if (!whole) {
          await removeIfThere(path);
        }
      }
    },

    downloadedSize: name => sizeOf(partialOf(name)),

    async download(name, url, start, { signal, onBytes }) {
      const path = partialOf(name);
      const status = await statusOf(signal, () =>
        BlobUtil.config({ path, overwrite: false })
          .fetch('GET', url, rangeHeaders(start))
          .progress(onBytes),
      );
      // The library has added the error's page to the file.
      if (status >= 300) {
        const spoilt = `${passing}/${newId()}`;
        await fs.moveFile(path, spoilt);
        await slice(spoilt, path, 0, start).finally(() => fs.unlink(spoilt));
      }
      return status;
    },

    async finishDownload(name, sha256) {
      const partial = partialOf(name);
      const intact =
        (await fs.exists(partial)) &&
        (await fs.hash(partial, 'sha256')) === sha256;
      await (intact ? moveIn(partial, name) : removeIfThere(partial));
      return intact;
    },

    freeSpace: async () => (await fs.getFSInfo()).freeSpace,

    persist: async () => true,

    async remove(name) {
      await removeIfThere(pathOf(name));
      await removeIfThere(partialOf(name));
    },
  };
}
