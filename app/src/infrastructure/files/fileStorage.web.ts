import { del, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { FileStorage, TransferWatch } from '../platform';
import { sha256Of } from './sha256.web';
import { tusHeaders } from './transferHeaders';
import { unfinishedDownloads } from './unfinishedDownloads.web';

/** Like idb-keyval's own store, but a write is on disk before it resolves. */
async function durableStore(name: string): Promise<UseStore> {
  const opening = indexedDB.open(`files ${name}`);
  opening.onupgradeneeded = () => opening.result.createObjectStore('files');
  const db = await promisifyRequest(opening);
  return async (mode, use) =>
    use(
      db
        .transaction('files', mode, { durability: 'strict' })
        .objectStore('files'),
    );
}

/** `fetch` reports no progress of an upload. */
const patch = (
  url: string,
  start: number,
  body: Blob | undefined,
  { signal, onBytes }: TransferWatch,
) =>
  new Promise<number>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PATCH', url);
    for (const [name, value] of Object.entries(tusHeaders(start))) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = (event: ProgressEvent) => onBytes(event.loaded);
    request.onload = () => resolve(request.status);
    request.onerror = request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });

/** Files as blobs in IndexedDB. */
export async function openFileStorage(
  storageName: string,
): Promise<FileStorage> {
  const store = await durableStore(storageName);
  const unfinished = await unfinishedDownloads(store);
  const uris = new Map<string, string>();

  return {
    async keep(name, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(name, blob, store);
      URL.revokeObjectURL(sourceUri);
      return {
        size: blob.size,
        sha256: await sha256Of(await blob.arrayBuffer()),
      };
    },

    async uriOf(name) {
      const blob = uris.has(name) ? undefined : await get<Blob>(name, store);
      if (blob) {
        uris.set(name, URL.createObjectURL(blob));
      }
      return uris.get(name) ?? null;
    },

    sizeOf: async name => (await get<Blob>(name, store))?.size ?? null,

    async upload(name, url, { start, end }, watch) {
      const blob = await get<Blob>(name, store);
      return patch(url, start, blob?.slice(start, end), watch);
    },

    downloadedSize: async name => (await unfinished.soFar(name)).size,

    download: unfinished.add,

    async finishDownload(name, sha256) {
      const pieces = await unfinished.soFar(name);
      const bytes = await pieces.arrayBuffer();
      const intact = (await sha256Of(bytes)) === sha256;
      // First, so that there need not be room for both.
      await unfinished.drop(name);
      if (intact) {
        await set(name, new Blob([bytes], { type: pieces.type }), store);
      }
      return intact;
    },

    async freeSpace() {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      return quota - usage;
    },

    persist: () => navigator.storage.persist(),

    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      await del(name, store);
      await unfinished.drop(name);
    },
  };
}
