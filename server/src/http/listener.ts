import { readFile } from 'node:fs/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import { usingSetting, type Settings } from '../settings';
import { replyWithRefusal } from './errors';

/** A request is dropped when its body has stopped arriving for this long. */
export const STALL_MS = 2 * 60_000;

/** No honest request lasts so long: 100 MB in a day is 10 kbit/s. */
const REQUEST_TIMEOUT_MS = 24 * 60 * 60_000;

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

const droppingStalls = (http: FastifyInstance): FastifyInstance =>
  http.addHook('onRequest', async ({ raw }, reply) => {
    reply.raw.setTimeout(STALL_MS, () => raw.complete || raw.destroy());
  });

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
    return droppingStalls(stoppingPromptly(Fastify(options)));
  }
  return usingSetting('TLS_CERT and TLS_KEY', async () => {
    const https = {
      cert: await readFile(tls.cert),
      key: await readFile(tls.key),
    };
    const secure = Fastify({ ...options, https });
    return droppingStalls(
      stoppingPromptly(secure as unknown as FastifyInstance),
    );
  });
}
