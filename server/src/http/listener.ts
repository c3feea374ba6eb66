import { readFile } from 'node:fs/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import { usingSetting, type Settings } from '../settings';
import { replyWithRefusal } from './errors';

/** Long enough for a 100 MB drawing over a weak signal. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** HTTP, or HTTPS if there is a certificate. Forwarding headers count only from a proxy that is named. */
export async function createListener({
  tls,
  trustProxy,
}: Settings): Promise<FastifyInstance> {
  const options = {
    trustProxy: trustProxy ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithRefusal,
  };
  if (!tls) {
    return Fastify(options);
  }
  return usingSetting('TLS_CERT and TLS_KEY', async () => {
    const https = {
      cert: await readFile(tls.cert),
      key: await readFile(tls.key),
    };
    return Fastify({ ...options, https }) as unknown as FastifyInstance;
  });
}
