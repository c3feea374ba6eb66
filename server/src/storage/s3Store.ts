import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { request, type Dispatcher } from 'undici';
import type { S3Settings } from '../settings';
import type { BlobKey, BlobStore } from './blobStore';
import { verifiedBytes } from './verifiedBytes';

/** How long the store may be silent. Three tries end well before the app gives up, at 60 s. */
const STALL_MS = 12_000;
const PAUSES_MS = [200, 1000];

type Call = [
  method: Dispatcher.HttpMethod,
  path: string,
  sending?: { headers: Record<string, string>; file?: string },
];

const isBusy = ({ statusCode }: Dispatcher.ResponseData) =>
  statusCode >= 500 || statusCode === 429;

/** Files in a bucket, as `COMPANY/ID`. Devices never reach the bucket: the server passes the bytes on. */
export async function s3Store(
  { endpoint, bucket, ...keys }: S3Settings,
  stallMs = STALL_MS,
): Promise<BlobStore> {
  async function tryOnce(...[method, path, sending]: Call) {
    const { url, headers } = await new AwsV4Signer({
      ...keys,
      service: 's3',
      method,
      url: `${endpoint}/${bucket}${path}`,
      headers: sending?.headers,
    }).sign();
    const reply = await request(url, {
      method,
      headers: Object.fromEntries(headers),
      body: sending?.file && createReadStream(sending.file),
      headersTimeout: stallMs,
      bodyTimeout: stallMs,
    });
    if (method !== 'GET' || reply.statusCode >= 300) {
      await reply.body.dump();
    }
    return reply;
  }

  /** Tries again after a stall, a broken connection or a busy store. */
  async function persist(...call: Call) {
    for (const pause of PAUSES_MS) {
      const reply = await tryOnce(...call).catch(() => null);
      if (reply && !isBusy(reply)) {
        return reply;
      }
      await sleep(pause);
    }
    return tryOnce(...call);
  }

  async function ask(statuses: number[], ...call: Call) {
    const reply = await persist(...call);
    if (!statuses.includes(reply.statusCode)) {
      throw new Error(
        `The file store answered ${reply.statusCode} to ${call[0]}.`,
      );
    }
    return reply;
  }
  const pathOf = ({ companyId, id }: BlobKey) => `/${companyId}/${id}`;

  await ask([200], 'HEAD', '');
  return {
    // Some stores accept bytes that do not match their stated hash, so they are checked here first.
    async put(spec, bytes) {
      const folder = await mkdtemp(join(tmpdir(), 'site-records-upload-'));
      const file = join(folder, spec.id);
      try {
        await pipeline(verifiedBytes(bytes, spec), createWriteStream(file));
        const headers = { 'content-length': String(spec.size) };
        await ask([200], 'PUT', pathOf(spec), { file, headers });
      } finally {
        await rm(folder, { recursive: true });
      }
    },
    has: async key =>
      (await ask([200, 404], 'HEAD', pathOf(key))).statusCode === 200,
    sizeOf: async key =>
      Number((await ask([200], 'HEAD', pathOf(key))).headers['content-length']),
    async read(key, first = 0, last) {
      const headers = { range: `bytes=${first}-${last ?? ''}` };
      const reply = await (first > 0 || last !== undefined
        ? ask([206], 'GET', pathOf(key), { headers })
        : ask([200], 'GET', pathOf(key)));
      return reply.body;
    },
    async remove(key) {
      await ask([200, 204, 404], 'DELETE', pathOf(key));
    },
  };
}
