import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '@site-records/domain';
import fc from 'fast-check';
import { STALL_MS } from '../../http/listener';
import { testServer } from '../../testing/testServer';
import { dropAbandonedParts, receiveFrom, UNFINISHED } from '../uploadParts';

let server, admin, projectId;
beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  projectId = await admin.create('project', { name: 'Hall' });
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

/** A PDF that has been announced, and the calls that send it. */
async function upload(size) {
  const id = randomUUID();
  const bytes = Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(size),
    Buffer.from('%%EOF'),
  ]);
  const announce = async () =>
    (await admin.announce(projectId, 'drawing', bytes, id)).body;
  const { uploadUrl: url } = await announce();
  return {
    id,
    url,
    bytes,
    offset: async () => (await announce()).offset,
    async patch(start, end, body = bytes.subarray(start, end)) {
      const headers = { 'upload-offset': start };
      const reply = await fetch(url, { method: 'PATCH', headers, body });
      await reply.text();
      return reply.status;
    },
    /** Promises the whole file, sends up to `end`, and then falls silent. */
    async stallAt(end) {
      const headers = { 'upload-offset': 0, 'content-length': bytes.length };
      const stalled = request(url, { method: 'PATCH', headers });
      stalled.on('error', () => {});
      await new Promise(sent => stalled.write(bytes.subarray(0, end), sent));
      await sleep(end > MEGABYTE ? 2000 : 400);
      return stalled;
    },
    parts: () =>
      server.context.db
        .selectFrom('uploadParts')
        .selectAll()
        .where('fileId', '=', id)
        .execute(),
    async arrived() {
      await admin.post(`/files/${id}/complete`);
      return (await admin.download(id)).equals(bytes);
    },
  };
}

test('an upload carries on from where it was cut, after a restart too, and leaves no parts', async () => {
  const file = await upload(5 * MEGABYTE);
  (await file.stallAt(4.5 * MEGABYTE)).destroy();
  const offset = await file.offset();
  expect(offset).toBeGreaterThanOrEqual(4 * MEGABYTE);
  const parts = await file.parts();
  await server.restart();
  const { headers } = await fetch(file.url, { method: 'HEAD' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'tus-resumable': '1.0.0',
    'upload-offset': String(offset),
    'upload-length': String(file.bytes.length),
  });
  expect(await file.patch(offset)).toBe(204);
  expect(await file.offset()).toBe(file.bytes.length);
  expect(await file.arrived()).toBe(true);
  expect(await file.parts()).toEqual([]);
  expect(await server.context.blobs.has(parts[0])).toBe(false);
});

test('the bytes of a connection that died unnoticed are kept when the sender comes back', async () => {
  const file = await upload(9000);
  await file.stallAt(5000);
  expect(await file.offset()).toBe(5000);
});

test('a request is dropped when its body stalls', async () => {
  const { setTimeout } = ServerResponse.prototype;
  jest
    .spyOn(ServerResponse.prototype, 'setTimeout')
    .mockImplementation(function (ms, then) {
      return setTimeout.call(this, ms === STALL_MS ? 900 : ms, then);
    });
  const file = await upload(9000);
  const slow = await file.stallAt(1000);
  const dropped = once(slow, 'error');
  for (const end of [2000, 3000, 4000]) {
    slow.write(file.bytes.subarray(end - 1000, end));
    await sleep(400);
  }
  await dropped;
  expect(await file.offset()).toBe(4000);
});

test('pieces that overlap, as from two processes, make the same file', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(99), fc.integer({ min: 1, max: 200 })), {
        maxLength: 4,
      }),
      async pieces => {
        const file = await upload(1000);
        const record = await admin.one('file', file.id);
        for (const [back, length] of [...pieces, [7, Infinity]]) {
          const start = Math.max(0, (await file.offset()) - back);
          await receiveFrom(server.context, record, start, [
            file.bytes.subarray(start, start + length),
          ]);
        }
        expect(await file.arrived()).toBe(true);
      },
    ),
    { numRuns: 6, seed: 25 },
  ));

test('a wrong offset loses nothing, and wrong bytes are never stored', async () => {
  const file = await upload(1000);
  await file.patch(0, 400);
  expect(await file.patch(500)).toBe(409);
  expect(await file.patch('soon', 0, 'bytes')).toBe(422);
  expect(await file.offset()).toBe(400);
  const rest = Buffer.alloc(file.bytes.length - 400);
  expect(await file.patch(400, 0, rest)).toBe(422);
  expect(await file.offset()).toBe(0);
  expect(await file.patch(0, 0, Buffer.alloc(2000))).toBe(422);
  expect((await admin.post(`/files/${file.id}/complete`)).status).toBe(422);
});

test('an upload whose part was lost starts again, and a PUT finishes one that was begun', async () => {
  const file = await upload(1000);
  await file.patch(0, 400);
  await server.context.blobs.remove((await file.parts())[0]);
  expect(await file.patch(400)).toBe(409);
  expect(await file.patch(0, 400)).toBe(204);
  await (await fetch(file.url, { method: 'PUT', body: file.bytes })).text();
  expect(await file.arrived()).toBe(true);
  expect(await file.parts()).toEqual([]);
});

test('parts are swept after a week without movement', async () => {
  const file = await upload(1000);
  await file.patch(0, 400);
  const [part] = await file.parts();
  const inDays = days => Date.now() + days * 24 * 60 * 60_000;
  await dropAbandonedParts(server.context, inDays(6));
  expect(await file.offset()).toBe(400);
  await dropAbandonedParts(server.context, inDays(8));
  expect(await file.offset()).toBe(0);
  expect(await server.context.blobs.has(part)).toBe(false);
});

test("past a member's limit their stalest upload goes, and one that alone is past it is refused", async () => {
  jest.replaceProperty(UNFINISHED, 'bytes', 2 * UNFINISHED.leastPart);
  const [stale, other, fresh] = await Promise.all(
    [1, 2, 3].map(() => upload(1000)),
  );
  for (const file of [stale, other, fresh]) {
    await file.patch(0, 100);
  }
  expect(await stale.offset()).toBe(0);
  expect(await other.offset()).toBe(100);
  expect(await fresh.patch(100, 200)).toBe(204);
  expect(await fresh.patch(200, 300)).toBe(413);
});

test('a download gives the range that is asked for, and its link sends nothing', async () => {
  const file = await upload(1000);
  await file.patch(0);
  await file.arrived();
  const { downloadUrl } = (await admin.get(`/files/${file.id}`)).body;
  async function get(range) {
    const reply = await fetch(downloadUrl, { headers: { range } });
    const body = Buffer.from(await reply.arrayBuffer());
    return [reply.status, reply.headers.get('content-range'), body];
  }
  const part = (...ends) => file.bytes.subarray(...ends);
  expect(await get('bytes=900-')).toEqual([
    206,
    'bytes 900-1013/1014',
    part(900),
  ]);
  expect(await get('bytes=0-9')).toEqual([206, 'bytes 0-9/1014', part(0, 10)]);
  expect(await get('bytes=-5')).toEqual([
    206,
    'bytes 1009-1013/1014',
    part(-5),
  ]);
  expect(await get('bytes=0-1,5-6')).toEqual([200, null, file.bytes]);
  expect((await get('bytes=1014-')).slice(0, 2)).toEqual([416, 'bytes */1014']);
  expect((await fetch(downloadUrl, { method: 'HEAD' })).status).toBe(200);
  expect((await fetch(downloadUrl, { method: 'PATCH' })).status).toBe(403);
});
