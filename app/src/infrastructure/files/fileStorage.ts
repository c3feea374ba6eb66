import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../platform';
import { forceToDisk } from './forceToDisk';
import { pathOfUri, uriOfPath } from './paths';
import { removeIfThere } from './removeIfThere';

/** Files under the app's documents folder, which the system never purges. */
export async function openFileStorage(
  storageName: string,
): Promise<FileStorage> {
  const parent = `${fs.DocumentDirectoryPath}/files`;
  const folder = `${parent}/${storageName}`;
  await fs.mkdir(folder);
  await forceToDisk(parent, fs.DocumentDirectoryPath);
  const pathOf = (name: string) => `${folder}/${name}`;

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

    async upload(name, url, { signal, onBytes }) {
      const headers = { 'Content-Type': 'application/octet-stream' };
      const task = BlobUtil.fetch(
        'PUT',
        url,
        headers,
        BlobUtil.wrap(pathOf(name)),
      );
      signal.addEventListener('abort', () => task.cancel());
      return (await task.uploadProgress(onBytes)).info().status;
    },

    async download(name, url, sha256, { signal, onBytes }) {
      const partial = pathOf(`${name}.partial`);
      const task = BlobUtil.config({ path: partial }).fetch('GET', url);
      signal.addEventListener('abort', () => task.cancel());
      try {
        await task.progress(onBytes);
        const intact = (await fs.hash(partial, 'sha256')) === sha256;
        if (intact) {
          await moveIn(partial, name);
        }
        return intact;
      } finally {
        await removeIfThere(partial);
      }
    },

    persist: async () => true,

    remove: name => removeIfThere(pathOf(name)),
  };
}
