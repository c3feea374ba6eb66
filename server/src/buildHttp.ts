import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { checked, Refusal } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type Joi from 'joi';
import { accountRoutes, signInRoutes } from './access/routes';
import { requireSession } from './access/sessions';
import type { ServerContext } from './context';
import type { Routes } from './feature';
import { FEATURES } from './features';
import { blobRoutes } from './files/blobRoutes';
import { fileRoutes } from './files/routes';
import { thumbnailRoutes } from './files/thumbnailRoutes';
import { handoutRoutes } from './files/handouts';
import { resentFileRoutes } from './restores/resentFiles';
import {
  holdUntilTeamConfirmed,
  restoreCodeRoutes,
} from './restores/teamCheck';
import { sealPageRoutes, sealRoutes } from './sealing/routes';
import { syncRoutes } from './sync/routes';
import { serveBrowserApp } from './http/browserApp';
import { replyWithRefusal } from './http/errors';
import { limitJsonValues } from './http/jsonBodies';
import { createListener } from './http/listener';
import { refuseOldApps } from './http/protocolCheck';
import { rateLimitStore } from './http/rateLimitStore';

/** Routes that anyone may call. */
const OPEN_ROUTES: Routes[] = [
  handoutRoutes,
  sealPageRoutes,
  signInRoutes,
  blobRoutes,
  ...FEATURES.flatMap(feature => feature.openRoutes ?? []),
];

/** Routes that need a token. */
const GUARDED_ROUTES: Routes[] = [
  sealRoutes,
  accountRoutes,
  restoreCodeRoutes,
  syncRoutes,
  fileRoutes,
  resentFileRoutes,
  thumbnailRoutes,
  ...FEATURES.flatMap(feature => feature.routes ?? []),
];

const PAGE_POLICY = {
  'default-src': ["'self'"],
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:'],
  'font-src': ["'self'", 'data:'],
  'object-src': ["'none'"],
  'frame-ancestors': ["'none'"],
};

export async function buildHttp(
  context: ServerContext,
  extend?: Routes,
): Promise<FastifyInstance> {
  const http = await createListener(context.settings);
  http.setErrorHandler(replyWithRefusal);
  limitJsonValues(http);
  http.setValidatorCompiler<Joi.Schema>(({ schema, httpPart }) => {
    const whole = schema.required().label(httpPart ?? 'request');
    return (data: unknown) => {
      try {
        return { value: checked(whole, data) };
      } catch (error) {
        return { error: error as Refusal };
      }
    };
  });
  await http.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
  });
  await http.register(compress, {
    encodings: ['br', 'gzip'],
    // As quick as gzip's fastest, and a third smaller on records.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    requestEncodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await http.register(rateLimit, {
    global: false,
    store: rateLimitStore(context),
  });
  extend?.(http, context);

  http.get('/health', async () => {
    await context.db
      .selectFrom('installation')
      .select('name')
      .limit(1)
      .execute();
    return { ready: true };
  });
  for (const routes of OPEN_ROUTES) {
    await http.register(async scope => routes(scope, context));
  }
  await http.register(async scope => {
    refuseOldApps(scope);
    requireSession(scope, context);
    holdUntilTeamConfirmed(scope, context);
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    GUARDED_ROUTES.forEach(routes => routes(scope, context));
  });
  await serveBrowserApp(http, context.assetsDir);
  return http;
}
