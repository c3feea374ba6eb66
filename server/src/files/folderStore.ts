import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { newId } from '@site-records/domain';
import type { BlobKey, BlobStore } from './blobStore';
import { verifiedBytes } from './verifiedBytes';

/** A rename is durable only once its folder is synced. Windows cannot sync a folder. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform !== 'win32') {
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
  }
}

/** Files in a folder on this machine, as `COMPANY/ID`. */
export function folderStore(root: string): BlobStore {
  const pathOf = ({ companyId, id }: BlobKey) => join(root, companyId, id);
  return {
    async put(spec, bytes) {
      const path = pathOf(spec);
      const partial = `${path}.${newId()}.partial`;
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) {
        await syncFolder(root);
      }
      try {
        await pipeline(
          verifiedBytes(bytes, spec),
          createWriteStream(partial, { flush: true }),
        );
        await rename(partial, path);
        await syncFolder(dirname(path));
      } finally {
        await rm(partial, { force: true });
      }
    },
    has: async key => existsSync(pathOf(key)),
    read: async key => (await open(pathOf(key))).createReadStream(),
    remove: key => rm(pathOf(key), { force: true }),
  };
}
