import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { s3Store } from '../s3Store';
import { sha256Of } from '../sha256';

const TROUBLES = {
  stalls: () => {},
  'resets the connection': request => request.socket.resetAndDestroy(),
  'is busy': (_request, reply) => reply.writeHead(503).end(),
};

const objects = new Map([['/bucket', Buffer.alloc(0)]]);
let troubles = [];
const http = createServer(async (request, reply) => {
  if (troubles.length > 0) {
    return troubles.shift()(request, reply);
  }
  if (request.method === 'PUT') {
    objects.set(request.url, await buffer(request));
    return reply.end();
  }
  const held = objects.get(request.url);
  reply.writeHead(held ? 200 : 404).end(held);
});

let store;
beforeAll(async () => {
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const settings = {
    endpoint: `http://127.0.0.1:${http.address().port}`,
    bucket: 'bucket',
    region: 'us-east-1',
    accessKeyId: 'key',
    secretAccessKey: 'secret',
  };
  store = await s3Store(settings, 1000);
});
afterAll(() => http.close().closeAllConnections());

test.each(Object.keys(TROUBLES))(
  'a store that %s is tried again',
  async trouble => {
    const bytes = Buffer.from(trouble.repeat(20_000));
    const key = { companyId: 'company', id: crypto.randomUUID() };
    const spec = { ...key, size: bytes.length, sha256: sha256Of(bytes) };
    troubles = [TROUBLES[trouble]];
    await store.put(spec, Readable.from([bytes]));
    troubles = [TROUBLES[trouble]];
    expect(await text(await store.read(key))).toBe(bytes.toString());
  },
);

test('a store that stays silent is given up after three tries', async () => {
  troubles = Array(4).fill(TROUBLES.stalls);
  await expect(store.has({ companyId: 'a', id: 'b' })).rejects.toThrow(
    'Headers Timeout',
  );
  expect(troubles).toHaveLength(1);
});
