import type {
  FastifyRateLimitStore,
  FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import type { ServerContext } from '../context';

/** Counts requests in the database, so that every server process sees the same totals. Addresses are stored hashed. */
export function rateLimitStore({
  db,
  installation,
}: ServerContext): FastifyRateLimitStoreCtor {
  function hit(key: string, windowMs: number) {
    const now = Date.now();
    return db.transaction().execute(async trx => {
      await trx
        .deleteFrom('rateLimits')
        .where('until', '<=', new Date(now).toISOString())
        .execute();
      const { hits, until } = await trx
        .insertInto('rateLimits')
        .values({ key, hits: 1, until: new Date(now + windowMs).toISOString() })
        .onConflict(row =>
          row
            .column('key')
            .doUpdateSet(eb => ({ hits: eb('rateLimits.hits', '+', 1) })),
        )
        .returning(['hits', 'until'])
        .executeTakeFirstOrThrow();
      return { current: hits, ttl: Date.parse(until) - now };
    });
  }

  return class Store implements FastifyRateLimitStore {
    private route = '';

    incr: FastifyRateLimitStore['incr'] = (client, done, windowMs) => {
      hit(installation.mac('rate', this.route, client), windowMs).then(
        counted => done(null, counted),
        done,
      );
    };

    // The plugin passes the route as `routeInfo`, which its types leave out.
    child(options: object) {
      const { routeInfo } = options as {
        routeInfo?: { method?: string; url?: string };
      };
      const child = new Store();
      child.route = `${routeInfo?.method} ${routeInfo?.url}`;
      return child;
    }
  };
}
