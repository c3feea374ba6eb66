import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { defectType, MEGABYTE } from '@site-records/domain';
import { readQueue } from '../../app/src/features/sync/application/readQueue';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { scratchFolders } from '../support/cli';
import { dataUri, setDevices } from '../support/devices';
import { eventually } from '../support/eventually';
import { signalSwitch } from '../support/signal';

const site = setDevices();
const scratch = scratchFolders();

let admin, projectId, device, signal, photo;
beforeEach(async () => {
  admin = await site.server.newCompany();
  projectId = await admin.create('project', { name: 'Hall' });
  signal = signalSwitch();
  device = await site.deviceOf(admin, { fetch: signal.fetch });
  photo = await photoBytes();
});

/** Saves a defect with this photo, and returns the photo's id. */
async function raiseWith(uri) {
  const id = await device.files.keep(projectId, 'photo', uri);
  await device.writer.create(defectType, {
    projectId,
    title: 'Cracked tile',
    photoIds: [id],
  });
  return id;
}

const cutOff = url =>
  url.includes('/blobs/') && Promise.reject(new Error('Cut off'));

const bytesAt = uri => readFileSync(new URL(uri));

test('records go before files, and one bad photo holds up nothing', async () => {
  const bad = await raiseWith(dataUri(photo.subarray(0, 900)));
  const good = await raiseWith(dataUri(photo));
  const told = jest.fn();
  device.notifier.register(told);
  signal.requests.length = 0;
  await device.sync.syncNow();
  expect(told.mock.calls).toEqual([[expect.stringContaining('damaged')]]);
  expect(signal.requests[0]).toBe('POST /sync/push');
  expect(await admin.all('defect')).toHaveLength(2);
  expect((await admin.download(good)).equals(photo)).toBe(true);
  expect(await readQueue(device.records)).toMatchObject([
    {
      id: bad,
      needsAttention: true,
      lastError: 'The picture is damaged or cut short.',
    },
  ]);
});

test('an upload that hangs holds up no record', async () => {
  signal.instead = url => url.includes('/blobs/') && new Promise(() => {});
  device.sync.start();
  await raiseWith(dataUri(photo));
  await eventually(() => expect(signal.requests).toContain('PATCH /blobs'));
  await raiseWith(dataUri(photo));
  await eventually(async () =>
    expect(await admin.all('defect')).toHaveLength(2),
  );
});

test('an upload that a login page answers is tried again unaided', async () => {
  const once = jest
    .fn()
    .mockReturnValueOnce(new Response('<html>Wi-Fi login</html>'));
  signal.instead = url => url.includes('/blobs/') && once();
  const id = await raiseWith(dataUri(photo));
  device.sync.start();
  await eventually(async () =>
    expect((await admin.one('file', id)).uploaded).toBe(true),
  );
  expect(once).toHaveBeenCalledTimes(2);
});

test("an upload carries on after a restart, though the camera's cache was purged and the app's folder moved", async () => {
  const cached = join(scratch(), 'IMG_0001.jpg');
  writeFileSync(cached, photo);
  const id = await raiseWith(pathToFileURL(cached).href);
  rmSync(cached);
  signal.instead = cutOff;
  await device.sync.syncNow();
  expect((await admin.one('file', id)).uploaded).toBe(false);

  signal.instead = () => {};
  device = await site.restart(device);
  const percents = [];
  device.transfers.onProgress(() =>
    percents.push(device.transfers.percentOf(id)),
  );
  device.sync.start();
  await eventually(async () =>
    expect(await readQueue(device.records)).toEqual([]),
  );
  expect([...new Set(percents)]).toEqual([0, 100, undefined]);
  expect((await admin.download(id)).equals(photo)).toBe(true);
});

test('a photo that was damaged on the device says so, and is not sent for ever', async () => {
  const id = await raiseWith(dataUri(photo));
  writeFileSync(new URL(await device.files.open(id)), photo.subarray(1));
  await device.sync.syncNow();
  expect(await readQueue(device.records)).toMatchObject([
    { id, needsAttention: true, lastError: expect.stringContaining('damaged') },
  ]);
});

test('a large download carries on after a restart', async () => {
  const drawing = Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(MEGABYTE),
    Buffer.from('%%EOF'),
  ]);
  const { id } = await admin.upload(projectId, 'drawing', drawing);
  await device.sync.syncNow();
  signal.instead = cutOff;
  await expect(device.files.open(id)).rejects.toThrow('could not be reached');

  signal.instead = () => {};
  device = await site.restart(device);
  device.sync.start();
  await eventually(async () =>
    expect(
      bytesAt(await device.storage.uriOf(`${id}.pdf`)).equals(drawing),
    ).toBe(true),
  );
});

test('a download is kept only if it has its hash, and then opens with no signal', async () => {
  const { id } = await admin.upload(
    projectId,
    'pdf',
    Buffer.from('%PDF-1.7 rev C %%EOF'),
  );
  await device.sync.syncNow();
  signal.instead = url =>
    url.includes('/blobs/') && new Response('%PDF-1.7 rev B %%EOF');
  await expect(device.files.open(id)).rejects.toThrow('did not arrive intact');

  signal.instead = () => {};
  await device.files.open(id);
  signal.on = false;
  expect(String(bytesAt(await device.files.open(id)))).toBe(
    '%PDF-1.7 rev C %%EOF',
  );
});
