import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  defectType,
  deliveryType,
  incidentType,
  itpTemplateType,
  MEGABYTE,
} from '@site-records/domain';
import { addDrawing } from '../../app/src/features/drawings/application/drawings';
import { keepDrawingsAtHand } from '../../app/src/features/drawings/application/keepDrawingsAtHand';
import { noteProjectOpened } from '../../app/src/infrastructure/projects/openedProjects';
import { creating } from '../../app/src/infrastructure/records/recordWriter';
import { countUnsent } from '../../app/src/infrastructure/sync/outbox';
import { startRelay } from '../../bench/relay';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';
import { eventually } from '../support/eventually';
import { workOn } from '../support/inspector';

const site = setDevices();

const KILOBYTE = 1024;

let admin, job, projectId, device, relay, shape, requests, instead;
beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin);
  ({ projectId } = job);
  [shape, requests, instead] = [{}, [], () => {}];
  relay = await startRelay(site.server.url, shape);
  device = await site.deviceOf(admin, {
    fetch(url, init) {
      requests.push(`${init.method ?? 'GET'} ${new URL(url).pathname}`);
      return (
        instead(url, init) ||
        fetch(url.replace(site.server.url, relay.url), init)
      );
    },
  });
});
afterEach(() => relay.stop());

const pdfOf = size =>
  Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(size),
    Buffer.from('%%EOF'),
  ]);

const keep = (kind, bytes) =>
  device.files.keep(projectId, kind, dataUri(bytes));

async function saveDrawing(bytes) {
  const fileId = await keep('drawing', bytes);
  await addDrawing(device, {
    projectId,
    number: 'A-101',
    title: 'Plan',
    rev: 'A',
    fileId,
  });
  return fileId;
}

async function serverDrawing(inProject, number, bytes) {
  const { id: fileId } = await admin.upload(inProject, 'drawing', bytes);
  await admin.create('drawing', {
    projectId: inProject,
    number,
    revisions: [{ rev: 'A', fileId }],
  });
  return fileId;
}

const logIncident = (more = {}) =>
  device.writer.create(incidentType, {
    projectId,
    type: 'injury',
    description: 'Cut hand',
    occurredAt: new Date().toISOString(),
    ...more,
  });

/** Text that gzip cannot shrink much. */
const noise = length => randomBytes(length / 2).toString('hex');

const delivery = () => ({
  projectId,
  supplier: 'Sample Steel',
  items: noise(2000),
  receivedAt: new Date().toISOString(),
});

/** Syncs, as the app would unaided, until nothing is left. */
async function syncAll() {
  for (let tries = 0; tries < 40; tries++) {
    await device.sync.syncNow();
    const { pending } = await countUnsent(device.records);
    if (pending === 0 && device.sync.contact === 'online') {
      return;
    }
  }
  throw new Error('It never finished.');
}

const isHeld = async id => !!(await device.storage.uriOf(`${id}.pdf`));

const noSignal = () => Promise.reject(new Error('No signal'));

test('an upload gets through cuts, and a restart, for little more than its own bytes', async () => {
  const drawing = pdfOf(2 * MEGABYTE);
  const id = await saveDrawing(drawing);
  shape.cutEveryBytes = 300 * KILOBYTE;
  instead = () => relay.carried.cuts >= 3 && noSignal();
  await device.sync.syncNow();
  expect((await admin.one('file', id)).uploaded).toBe(false);

  instead = () => {};
  device = await site.restart(device);
  await syncAll();
  expect((await admin.download(id)).equals(drawing)).toBe(true);
  expect(relay.carried.bytes).toBeLessThan(1.4 * drawing.length);
});

test('so does a download', async () => {
  const drawing = pdfOf(2 * MEGABYTE);
  const id = await serverDrawing(projectId, 'A-101', drawing);
  await device.sync.syncNow();
  shape.cutEveryBytes = 300 * KILOBYTE;
  instead = () => relay.carried.cuts >= 3 && noSignal();
  device.files.open(id).catch(() => {});
  await eventually(() => expect(relay.carried.cuts).toBe(3));

  device = await site.restart(device);
  instead = () => {};
  const uri = await device.files.open(id);
  expect(readFileSync(new URL(uri)).equals(drawing)).toBe(true);
  expect(relay.carried.bytes).toBeLessThan(1.4 * drawing.length);
});

test('photos arrive over a link that never lasts for a whole one', async () => {
  const photo = Buffer.concat([
    await photoBytes(),
    randomBytes(100 * KILOBYTE),
  ]);
  const photoIds = await Promise.all([1, 2, 3].map(() => keep('photo', photo)));
  await device.writer.create(defectType, {
    projectId,
    title: 'Crack',
    photoIds,
  });
  shape.cutEveryBytes = 40 * KILOBYTE;
  await syncAll();
  for (const id of photoIds) {
    expect((await admin.download(id)).equals(photo)).toBe(true);
  }
});

test('a long queue shrinks to the link both ways, and the incident behind it arrives', async () => {
  await device.writer.commit(
    Array.from({ length: 200 }, () => creating(deliveryType, delivery())),
  );
  await logIncident();
  shape.cutEveryBytes = 60 * KILOBYTE;
  await syncAll();
  expect(await admin.all('incident')).toHaveLength(1);
  const deliveries = await device.records.list(deliveryType);
  expect(deliveries.filter(one => one.seq > 0)).toHaveLength(200);
});

test('one change that the link cannot carry holds up no other', async () => {
  const items = Array.from({ length: 100 }, (_, i) => ({
    id: `i${i}`,
    text: noise(3000),
  }));
  await device.writer.create(itpTemplateType, {
    name: 'Huge',
    stages: [{ id: 'one', title: 'One', items }],
  });
  await logIncident();
  shape.cutEveryBytes = 60 * KILOBYTE;
  await device.sync.syncNow();
  expect(await admin.all('incident')).toHaveLength(1);
  expect(await countUnsent(device.records)).toEqual({ pending: 1, failed: 0 });
});

test('a stage is sealed, and its PDF fetched, while a drawing that was being sent waits its turn', async () => {
  const drawing = pdfOf(2 * MEGABYTE);
  const id = await saveDrawing(drawing);
  // The drawing's first piece never ends unless it is stopped.
  instead = (url, { signal }) =>
    url.includes(`/${id}?`) &&
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  device.sync.start();
  await eventually(() => expect(device.transfers.percentOf(id)).toBe(0));

  const work = workOn(device, job.itpId, 'set-out');
  await work.mark({ grid: 'pass', levels: 'pass' });
  await work.sign();
  await eventually(async () => {
    await device.sync.syncRecordsNow();
    await device.files.open((await work.stage()).pdfId);
  });
  expect((await admin.one('file', id)).uploaded).toBe(false);

  instead = () => {};
  await logIncident();
  await eventually(async () =>
    expect((await admin.one('file', id)).uploaded).toBe(true),
  );
});

test("an incident's photo and a signature go before other photos, and drawings go last", async () => {
  const photo = await photoBytes();
  const larger = Buffer.concat([photo, randomBytes(9000)]);
  const drawingId = await saveDrawing(pdfOf(10));
  const [plainId, incidentId] = [
    await keep('photo', photo),
    await keep('photo', larger),
  ];
  await device.writer.create(defectType, {
    projectId,
    title: 'Crack',
    photoIds: [plainId],
  });
  await logIncident({ photoIds: [incidentId] });
  const work = workOn(device, job.itpId, 'set-out');
  await work.mark({ grid: 'pass', levels: 'pass' });
  await work.sign();
  await device.sync.syncNow();
  const sent = requests
    .filter(one => one.startsWith('PATCH'))
    .map(one => one.split('/').at(-1));
  expect(sent.slice(0, 2).sort()).toEqual(
    [incidentId, (await work.stage()).signatureImageId].sort(),
  );
  expect(sent.slice(2)).toEqual([plainId, drawingId]);
});

test("opening another project stops the last one's download, and brings its own drawings first", async () => {
  const other = await admin.create('project', { name: 'Depot' });
  const slow = await serverDrawing(projectId, 'A-101', pdfOf(100));
  const wanted = await serverDrawing(other, 'B-101', pdfOf(100));
  await device.sync.syncNow();
  instead = url => url.includes(`/${slow}?`) && new Promise(() => {});
  await noteProjectOpened(device.db, projectId, new Date());
  const stop = keepDrawingsAtHand(device);
  await eventually(() => expect(device.transfers.percentOf(slow)).toBe(0));
  await noteProjectOpened(device.db, other, new Date());
  await eventually(async () => expect(await isHeld(wanted)).toBe(true));
  stop();
});

test('a full device asks for nothing, and says that it is full', async () => {
  const id = await serverDrawing(projectId, 'A-101', pdfOf(3 * MEGABYTE));
  await device.sync.syncNow();
  const freeSpace = jest.spyOn(device.storage, 'freeSpace');
  requests.length = 0;
  freeSpace.mockResolvedValue(2 * MEGABYTE);
  await expect(device.files.open(id)).rejects.toThrow(
    'This device is too full to download the file. Free 2 MB',
  );
  // The last of the room is for the user's own work, and what they ask for.
  freeSpace.mockResolvedValue(50 * MEGABYTE);
  await expect(device.files.fetchAhead(id)).rejects.toThrow('too full');
  expect(requests).toEqual([]);
  await device.files.open(id);
  expect(await isHeld(id)).toBe(true);
});

test('the outbox is applied again once in a sync, however many batches and pages it takes', async () => {
  await device.writer.commit(
    Array.from({ length: 60 }, () => creating(deliveryType, delivery())),
  );
  for (const pace of [device.link.pushes, device.link.pulls]) {
    jest.spyOn(pace, 'took').mockImplementation(() => {});
    pace.size = 16 * KILOBYTE;
  }
  const query = jest.spyOn(device.db.driver, 'query');
  await device.sync.syncNow();
  expect(requests.filter(one => one.includes('/sync/')).length).toBeGreaterThan(
    16,
  );
  const replays = query.mock.calls.filter(([sql]) =>
    sql.includes('"local" is not null'),
  );
  expect(replays).toHaveLength(1);
});
