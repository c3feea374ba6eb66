import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { sha256Of } from '../../storage/sha256';
import { photoBytes, sampleJob, signatureBytes } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';
import { folderStore } from '../../storage/folderStore';

let server, admin, projectId, photo;
beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  ({ projectId } = await sampleJob(admin));
  photo = await photoBytes();
});
afterAll(() => server.stop());

test('an uploaded file comes back byte for byte, after a restart too', async () => {
  const { id, status } = await admin.upload(projectId, 'photo', photo);
  expect(status).toBe(200);
  await server.restart();
  expect(await admin.one('file', id)).toMatchObject({
    uploaded: true,
    size: photo.length,
  });
  expect((await admin.download(id)).equals(photo)).toBe(true);
});

test('bytes that do not match the announcement are never stored', async () => {
  const id = randomUUID();
  const { body } = await admin.announce(projectId, 'photo', photo, id);
  for (const wrong of [
    Buffer.alloc(photo.length),
    Buffer.alloc(photo.length + 1),
  ]) {
    expect(
      (await fetch(body.uploadUrl, { method: 'PUT', body: wrong })).status,
    ).toBe(422);
  }
  expect((await admin.post(`/files/${id}/complete`)).status).toBe(422);
});

test.each([
  [
    'photo',
    async () => photo.subarray(0, photo.length / 2),
    'The picture is damaged or cut short.',
  ],
  ['signature', () => signatureBytes(''), 'The signature is blank or solid.'],
  [
    'signature',
    async () =>
      sharp(await photoBytes('black'))
        .png()
        .toBuffer(),
    'The signature is blank or solid.',
  ],
  [
    'photo',
    () => sharp(photo).webp().toBuffer(),
    'The picture must be jpeg or png.',
  ],
  [
    'drawing',
    async () => Buffer.from('<html></html>'),
    'The file is not a PDF.',
  ],
])('a %s that is not one is refused', async (kind, bytes, message) => {
  expect(await admin.upload(projectId, kind, await bytes())).toMatchObject({
    status: 422,
    body: { message },
  });
});

test('a drawing over 100 MB is refused before it uploads', async () => {
  const size = 100 * 2 ** 20 + 1;
  const file = {
    id: randomUUID(),
    projectId,
    kind: 'drawing',
    size,
    sha256: '0'.repeat(64),
  };
  expect(await admin.post('/files', file)).toMatchObject({
    status: 413,
    body: { message: 'A drawing is limited to 100 MB.' },
  });
});

test('another company cannot get a file, and an upload link does not download it', async () => {
  const { id } = await admin.upload(projectId, 'photo', photo);
  expect((await (await server.newCompany()).get(`/files/${id}`)).status).toBe(
    404,
  );
  const { body } = await admin.announce(projectId, 'photo', photo, id);
  expect((await fetch(body.uploadUrl)).status).toBe(403);
});

test('a file that holds a page is served so that it cannot run, and only for ten minutes', async () => {
  const page = Buffer.from(
    '%PDF-1.7\n<html><script>alert(1)</script></html>%%EOF',
  );
  const { id } = await admin.upload(projectId, 'pdf', page);
  const { downloadUrl } = (await admin.get(`/files/${id}`)).body;
  const reply = await fetch(downloadUrl, { headers: { accept: 'text/html' } });
  expect(await reply.text()).toBe(String(page));
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="${id}.pdf"`,
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 601_000);
  const { status } = await fetch(downloadUrl);
  later.mockRestore();
  expect(status).toBe(403);
});

test('a half-written file that a killed server left is removed once it is a day old', async () => {
  const root = join(server.dataDir, 'swept');
  mkdirSync(root);
  const left = [25, 1].map(hours =>
    join(root, `${Date.now() - hours * 3_600_000}-a.partial`),
  );
  left.forEach(path => writeFileSync(path, 'half'));
  const spec = {
    companyId: 'a',
    id: 'b',
    size: photo.length,
    sha256: sha256Of(photo),
  };
  await folderStore(root).put(spec, [photo]);
  expect(left.map(existsSync)).toEqual([false, true]);
});
