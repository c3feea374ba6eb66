import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { FileVault } from '../platform';
import { pathOfUri, uriOfPath } from './paths';

/** Files under the app's documents folder, which the system never purges. */
export async function openVault(vaultName: string): Promise<FileVault> {
  const folder = `${fs.DocumentDirectoryPath}/files/${vaultName}`;
  await fs.mkdir(folder);
  const pathOf = (name: string) => `${folder}/${name}`;

  return {
    async keep(name, sourceUri) {
      const path = pathOf(name);
      await (sourceUri.startsWith('data:')
        ? fs.writeFile(
            path,
            sourceUri.slice(sourceUri.indexOf(',') + 1),
            'base64',
          )
        : fs.copyFile(pathOfUri(sourceUri), path));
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
      await task.progress(onBytes);
      const intact = (await fs.hash(partial, 'sha256')) === sha256;
      await (intact ? fs.moveFile(partial, pathOf(name)) : fs.unlink(partial));
      return intact;
    },

    persist: async () => true,

    async remove(name) {
      if (await fs.exists(pathOf(name))) {
        await fs.unlink(pathOf(name));
      }
    },
  };
}
