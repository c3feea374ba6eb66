import { promisifyRequest, set, type UseStore } from 'idb-keyval';
import { readBody } from '../api/bodies';
import { stopwatch } from '../api/pace';
import type { TransferWatch } from '../platform';
import { rangeHeaders } from './transferHeaders';

/** Closing the tab loses at most this much of a download. */
const SAVE_EVERY_MS = 2000;

const ABANDONED_MS = 7 * 24 * 60 * 60_000;

interface Piece {
  bytes: Blob;
  savedAt: number;
}

/** A piece's key is `[name, start]`. Lists sort after all text, so these never meet a whole file's. */
const piecesOf = (name: string) => IDBKeyRange.bound([name], [name, Infinity]);

/** What has arrived of each download, as pieces in the files' own store. */
export async function unfinishedDownloads(store: UseStore) {
  /** A download that was stopped is still saving its last piece. */
  const saving = new Map<string, Promise<unknown>>();

  const drop = (name: string) =>
    store('readwrite', files => {
      files.delete(piecesOf(name));
      return promisifyRequest(files.transaction);
    });

  async function save(
    name: string,
    start: number,
    reply: Response,
    watch: TransferWatch,
  ) {
    const type = reply.headers.get('content-type') ?? '';
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    let [saved, arrived, elapsed] = [0, 0, stopwatch()];
    async function savePiece() {
      const bytes = new Blob(chunks.splice(0), { type });
      const piece: Piece = { bytes, savedAt: Date.now() };
      if (bytes.size > 0) {
        await set([name, start + saved], piece, store);
      }
      [saved, elapsed] = [arrived, stopwatch()];
    }
    await readBody(reply, chunk => {
      chunks.push(chunk);
      watch.onBytes((arrived += chunk.length));
      return elapsed() > SAVE_EVERY_MS && savePiece();
    }).finally(savePiece);
  }

  const [keys, held] = await store('readonly', files =>
    Promise.all([
      promisifyRequest(files.getAllKeys(IDBKeyRange.lowerBound([]))),
      promisifyRequest<Piece[]>(files.getAll(IDBKeyRange.lowerBound([]))),
    ]),
  );
  const lastSaved = new Map(
    (keys as [string][]).map(([name], i) => [name, held[i]?.savedAt ?? 0]),
  );
  for (const [name, savedAt] of lastSaved) {
    if (savedAt < Date.now() - ABANDONED_MS) {
      await drop(name);
    }
  }

  return {
    drop,

    async soFar(name: string): Promise<Blob> {
      await saving.get(name);
      const pieces = await store('readonly', files =>
        promisifyRequest<Piece[]>(files.getAll(piecesOf(name))),
      );
      const blobs = pieces.map(piece => piece.bytes);
      return new Blob(blobs, { type: blobs[0]?.type });
    },

    async add(name: string, url: string, start: number, watch: TransferWatch) {
      const headers = rangeHeaders(start);
      const reply = await fetch(url, { headers, signal: watch.signal });
      if (reply.ok) {
        const saved = save(name, start, reply, watch);
        saving.set(
          name,
          saved.catch(() => {}),
        );
        await saved.finally(() => saving.delete(name));
      }
      return reply.status;
    },
  };
}
