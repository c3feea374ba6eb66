import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { ReportKind } from './reports/reportKind';
import type { Sealable } from './sealing/sealable';
import type { LedgerWatcher } from './storage/ledger';

export type Routes = (scope: FastifyInstance, context: ServerContext) => void;

/** What one folder of `features/` adds to the server. */
export interface ServerFeature {
  /** Routes that need a token. */
  routes?: Routes[];
  /** Routes that anyone may call. */
  openRoutes?: Routes[];
  /** What members can ask for, to be made in the background. */
  reports?: ReportKind[];
  sealables?: Sealable[];
  watchers?: ((context: ServerContext) => LedgerWatcher)[];
  /** Brings what an earlier release stored up to date, before any request is served. */
  upgrade?(context: ServerContext): Promise<void>;
  /** Starts its background work, and returns a function that stops it. */
  start?(context: ServerContext): () => Promise<void>;
}
