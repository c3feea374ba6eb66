import { createHash } from 'node:crypto';
import { refuse } from '@site-records/domain';
import type { BlobSpec } from './blobStore';

/** Passes bytes through, and throws as soon as they cannot be those of `spec`. */
export async function* verifiedBytes(
  bytes: AsyncIterable<Uint8Array>,
  spec: BlobSpec,
): AsyncGenerator<Uint8Array> {
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of bytes) {
    size += chunk.length;
    if (size > spec.size) {
      throw refuse.badFile(`The upload is over its stated size, ${spec.size}.`);
    }
    hash.update(chunk);
    yield chunk;
  }
  if (size !== spec.size || hash.digest('hex') !== spec.sha256) {
    throw refuse.badFile('The upload does not match its size and sha256.');
  }
}
