import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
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

/** No upload takes this long, even in another process. */
const ABANDONED_MS = 24 * 60 * 60_000;

/** Removes what a killed process left half written. Each name begins with its time. */
async function sweepPartials(root: string): Promise<void> {
  for (const name of await readdir(root)) {
    if (
      name.endsWith('.partial') &&
      parseInt(name, 10) < Date.now() - ABANDONED_MS
    ) {
      await rm(join(root, name), { force: true });
    }
  }
}

/** Files in a folder on this machine, as `COMPANY/ID`. */
export function folderStore(root: string): BlobStore {
  const pathOf = ({ companyId, id }: BlobKey) => join(root, companyId, id);
  let swept = false;
  return {
    async put(spec, bytes) {
      const path = pathOf(spec);
      const partial = join(root, `${Date.now()}-${newId()}.partial`);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) {
        await syncFolder(root);
      }
      if (!swept) {
        swept = true;
        await sweepPartials(root);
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
    sizeOf: async key => (await stat(pathOf(key))).size,
    read: async (key, start, end) =>
      (await open(pathOf(key))).createReadStream({ start, end }),
    remove: key => rm(pathOf(key), { force: true }),
  };
}
