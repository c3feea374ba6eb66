import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { refuse } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}\.\w+(\.gz)?$/;

/** Serves the browser build. Any other page address gets its shell, since every screen has a URL. */
export async function serveBrowserApp(
  http: FastifyInstance,
  assetsDir: string,
): Promise<void> {
  await http.register(fastifyStatic, {
    root: join(assetsDir, 'web'),
    cacheControl: false,
    preCompressed: true,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  http.setNotFoundHandler((request, reply) => {
    if (
      request.method !== 'GET' ||
      !request.headers.accept?.includes('text/html')
    ) {
      throw refuse.notFound('That address');
    }
    return reply.sendFile('index.html');
  });
}
