import { createHash } from 'node:crypto';
import {
  appendFileSync,
  createReadStream,
  existsSync,
  statSync,
} from 'node:fs';
import {
  mkdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { readBody } from '../src/infrastructure/api/bodies';
import {
  rangeHeaders,
  tusHeaders,
} from '../src/infrastructure/files/transferHeaders';
import type { FileStorage, Platform } from '../src/infrastructure/platform';

const sha256Of = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

const sizeAt = (path: string) =>
  statSync(path, { throwIfNoEntry: false })?.size;

export async function fileStorageAt(
  folder: string,
  send: Platform['fetch'],
): Promise<FileStorage> {
  await mkdir(folder, { recursive: true });
  const pathOf = (name: string) => join(folder, name);
  const partialOf = (name: string) => pathOf(`${name}.partial`);
  return {
    async keep(name, uri) {
      const bytes = uri.startsWith('data:')
        ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
        : await readFile(new URL(uri));
      await writeFile(pathOf(name), bytes);
      return { size: bytes.length, sha256: sha256Of(bytes) };
    },
    uriOf: async name =>
      existsSync(pathOf(name)) ? pathToFileURL(pathOf(name)).href : null,
    sizeOf: async name => sizeAt(pathOf(name)) ?? null,
    async upload(name, url, { start, end }, { signal, onBytes }) {
      const read = await buffer(
        createReadStream(pathOf(name), {
          start,
          end,
          highWaterMark: end - start + 1,
        }),
      );
      const body = read.subarray(0, end - start);
      const headers = tusHeaders(start);
      const reply = await send(url, { method: 'PATCH', headers, body, signal });
      onBytes(body.length);
      await reply.text();
      return reply.status;
    },
    downloadedSize: async name => sizeAt(partialOf(name)) ?? 0,
    async download(name, url, start, { signal, onBytes }) {
      const reply = await send(url, { headers: rangeHeaders(start), signal });
      let arrived = 0;
      await readBody(reply, bytes => {
        if (reply.ok && !signal.aborted) {
          appendFileSync(partialOf(name), bytes);
          onBytes((arrived += bytes.length));
        }
      });
      return reply.status;
    },
    async finishDownload(name, sha256) {
      const partial = partialOf(name);
      const intact =
        existsSync(partial) && sha256Of(await readFile(partial)) === sha256;
      await (intact
        ? rename(partial, pathOf(name))
        : rm(partial, { force: true }));
      return intact;
    },
    async freeSpace() {
      const { bavail, bsize } = await statfs(folder);
      return bavail * bsize;
    },
    persist: async () => true,
    async remove(name) {
      await rm(pathOf(name), { force: true });
      await rm(partialOf(name), { force: true });
    },
  };
}
