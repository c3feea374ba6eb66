import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { MEGABYTE } from '@site-records/domain';
import { signInHeadless } from '../../app/headless';
import { addDrawing } from '../../app/src/features/drawings/application/drawings';
import { appPlatform } from '../../app/src/infrastructure/di/appPlatform';
import { hardware, newCachePath } from './fakes/hardware';
import { setNativePhone } from './nativePhone';

const phone = setNativePhone();

const drawing = Buffer.concat([
  Buffer.from('%PDF-1.7\n'),
  randomBytes(2 * MEGABYTE),
  Buffer.from('%%EOF'),
]);

let api, projectId, device;
beforeEach(async () => {
  const email = `admin-${randomUUID()}@example.com`;
  api = await phone.server.api(email);
  projectId = await api.create('project', { name: 'Hall' });
  device = await signInHeadless(appPlatform, {
    serverUrl: phone.server.url,
    email,
    readCode: () => phone.server.codeFor(email),
  });
});
afterEach(() => device.close());

async function onServer() {
  const { id } = await api.upload(projectId, 'drawing', drawing);
  await device.sync.syncNow();
  return id;
}

const opensWhole = async id =>
  readFileSync(fileURLToPath(await device.files.open(id))).equals(drawing);

test('an upload that is cut carries on, and sends each byte once', async () => {
  const chosen = newCachePath('plan.pdf');
  writeFileSync(chosen, drawing);
  const fileId = await device.files.keep(
    projectId,
    'drawing',
    pathToFileURL(chosen).href,
  );
  await addDrawing(device, {
    projectId,
    number: 'A-1',
    title: '',
    rev: 'A',
    fileId,
  });
  hardware.cutsAfter = [100_000, 700_000];
  await device.sync.syncNow();
  expect((await api.download(fileId)).equals(drawing)).toBe(true);
  expect(hardware.bytesCarried).toBe(drawing.length);
});

test('so does a download, with its progress shown', async () => {
  const id = await onServer();
  const percents = [];
  device.transfers.onProgress(() =>
    percents.push(device.transfers.percentOf(id)),
  );
  hardware.cutsAfter = [100_000, 700_000];
  expect(await opensWhole(id)).toBe(true);
  expect(hardware.bytesCarried).toBe(drawing.length);
  expect(percents.pop()).toBeUndefined();
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(percents.at(-1)).toBe(100);
});

test("a download can be cancelled, and an error's page does not spoil what had arrived", async () => {
  const id = await onServer();
  const unwanted = new AbortController();
  device.transfers.onProgress(
    () => device.transfers.percentOf(id) && unwanted.abort(),
  );
  await device.files.fetchAhead(id, unwanted.signal);
  const name = `${id}.pdf`;
  const held = await device.storage.downloadedSize(name);
  expect(held).toBeGreaterThan(0);
  expect(held).toBeLessThan(drawing.length);

  const watch = { signal: new AbortController().signal, onBytes() {} };
  const expired = `${phone.server.url}/blobs/handouts/${id}`;
  expect(await device.storage.download(name, expired, held, watch)).toBe(403);
  expect(await device.storage.downloadedSize(name)).toBe(held);
  expect(await opensWhole(id)).toBe(true);
});

test('a phone that is full, or fills up meanwhile, says so and does not blame the network', async () => {
  const id = await onServer();
  hardware.freeSpace = MEGABYTE;
  await expect(device.files.open(id)).rejects.toThrow('too full');
  expect(hardware.bytesCarried).toBe(0);

  hardware.freeSpace = 9 * MEGABYTE;
  const stop = device.transfers.onProgress(
    () => device.transfers.percentOf(id) && (hardware.freeSpace = 0),
  );
  await expect(device.files.open(id)).rejects.toThrow('too full');
  stop();
  hardware.freeSpace = 9 * MEGABYTE;
  expect(await opensWhole(id)).toBe(true);
});
