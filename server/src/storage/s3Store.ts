import { createWriteStream, openAsBlob } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { AwsClient } from 'aws4fetch';
import type { BlobKey, BlobStore } from './blobStore';
import { verifiedBytes } from './verifiedBytes';
import type { S3Settings } from '../settings';

/** Files in a bucket, as `COMPANY/ID`. Devices never reach the bucket: the server passes the bytes on. */
export async function s3Store({
  endpoint,
  bucket,
  ...keys
}: S3Settings): Promise<BlobStore & { remove(key: BlobKey): Promise<void> }> {
  const client = new AwsClient({ ...keys, service: 's3', retries: 3 });

  async function call(
    method: string,
    path: string,
    body?: Blob,
    mayLack = false,
  ) {
    const reply = await client.fetch(`${endpoint}/${bucket}${path}`, {
      method,
      body,
    });
    if (!reply.ok && !(mayLack && reply.status === 404)) {
      await reply.body?.cancel();
      throw new Error(`The file store answered ${reply.status} to ${method}.`);
    }
    return reply;
  }
  const pathOf = ({ companyId, id }: BlobKey) => `/${companyId}/${id}`;

  await call('HEAD', '');
  return {
    // Some stores accept bytes that do not match their stated hash, so they are checked here first.
    async put(spec, bytes) {
      const folder = await mkdtemp(join(tmpdir(), 'site-records-upload-'));
      const spool = join(folder, spec.id);
      try {
        await pipeline(verifiedBytes(bytes, spec), createWriteStream(spool));
        await (await call('PUT', pathOf(spec), await openAsBlob(spool))).text();
      } finally {
        await rm(folder, { recursive: true });
      }
    },
    has: async key => (await call('HEAD', pathOf(key), undefined, true)).ok,
    read: async key =>
      Readable.fromWeb(
        (await call('GET', pathOf(key))).body as Parameters<
          typeof Readable.fromWeb
        >[0],
      ),
    async remove(key) {
      await (await call('DELETE', pathOf(key), undefined, true)).text();
    },
  };
}
