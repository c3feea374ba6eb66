import { refuse } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';

/** An app of protocol 1 would show withdrawn records as standing, and sign a stage without its tables. */
const OLDEST_PROTOCOL = 2;

/** Tells an app that is too old to sync. A program that names no protocol is taken to speak the current one. */
export function refuseOldApps(guarded: FastifyInstance) {
  guarded.addHook('onRequest', async ({ headers }) => {
    if (Number(headers['x-protocol'] ?? OLDEST_PROTOCOL) < OLDEST_PROTOCOL) {
      throw refuse.appTooOld();
    }
  });
}
