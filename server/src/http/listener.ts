import { readFile } from 'node:fs/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import { usingSetting, type Settings } from '../settings';
import { replyWithRefusal } from './errors';

/** Long enough for a 100 MB drawing over a weak signal. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** How long requests under way get to finish once the server is stopping. */
const GRACE_MS = 8000;

/** Node closes only the connections that are idle at that instant. One that was busy would hold the stop for its whole keep-alive. */
function stoppingPromptly(http: FastifyInstance): FastifyInstance {
  const { server } = http;
  return http.addHook('preClose', async () => {
    const sweep = setInterval(() => server.closeIdleConnections(), 50).unref();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => clearInterval(sweep));
  });
}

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
    return stoppingPromptly(Fastify(options));
  }
  return usingSetting('TLS_CERT and TLS_KEY', async () => {
    const https = {
      cert: await readFile(tls.cert),
      key: await readFile(tls.key),
    };
    const secure = Fastify({ ...options, https });
    return stoppingPromptly(secure as unknown as FastifyInstance);
  });
}
