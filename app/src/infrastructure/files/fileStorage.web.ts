import { del, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { FileStorage, TransferWatch } from '../platform';
import { sha256Of } from './sha256.web';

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
const transfer = (
  method: 'GET' | 'PUT',
  url: string,
  { signal, onBytes }: TransferWatch,
  body?: Blob,
) =>
  new Promise<XMLHttpRequest>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    (body ? request.upload : request).onprogress = (event: ProgressEvent) =>
      onBytes(event.loaded);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });

/** Files as blobs in IndexedDB. */
export async function openFileStorage(
  storageName: string,
): Promise<FileStorage> {
  const store = await durableStore(storageName);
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

    async upload(name, url, watch) {
      const body = await get<Blob>(name, store);
      return (await transfer('PUT', url, watch, body)).status;
    },

    async download(name, url, sha256, watch) {
      const blob = (await transfer('GET', url, watch)).response as Blob;
      const intact = (await sha256Of(await blob.arrayBuffer())) === sha256;
      if (intact) {
        await set(name, blob, store);
      }
      return intact;
    },

    persist: () => navigator.storage.persist(),

    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      await del(name, store);
    },
  };
}
