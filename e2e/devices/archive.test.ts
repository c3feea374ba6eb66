import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deliveryType, diaryDayId } from '@site-records/domain';
import { countNotUploaded } from '../../app/src/features/export/application/readForArchive';
import { offlineDevice } from '../../app/src/testing/offlineDevice';
import { startRelay } from '../../bench/relay';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { setArchives } from '../support/archives';
import { dataUri, setDevices } from '../support/devices';

const site = setDevices();
const disk = setArchives();

let admin, job, photo;

beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin);
  photo = await photoBytes();
});

async function deliver(supplier, receivedAt, projectId = job.projectId) {
  const { id } = await admin.upload(projectId, 'photo', photo);
  const payload = { projectId, supplier, receivedAt, docketPhotoId: id };
  await admin.create('delivery', { ...payload, createdAt: receivedAt });
  return id;
}

const photosIn = ({ names }) => names.filter(name => name.endsWith('.jpg'));

test('results, history, conflicts and diary entries are rows, with names and site times', async () => {
  const { projectId, stageItem } = job;
  const { id: photoId } = await admin.upload(projectId, 'photo', photo);
  const results = [{ itemId: 'levels', outcome: 'fail', photoIds: [photoId] }];
  await admin.push(stageItem('set-out', { results }));
  const other = await site.server.newMember(admin, 'member');
  await other.push(
    stageItem('set-out', { results: [{ itemId: 'levels', outcome: 'pass' }] }),
  );
  const defectId = await admin.create('defect', {
    projectId,
    title: '=Fissure à côté',
    assigneeMemberId: other.member.id,
    createdAt: '2027-01-05T20:42:00Z',
  });
  await admin.update('defect', defectId, { status: 'in_progress' });
  const day = { projectId, date: '2020-03-02', weather: 'Rain', notes: 'Wet.' };
  await admin.update('diaryDay', diaryDayId(projectId, day.date), day);

  const archive = await disk.exportFrom(await site.deviceOf(admin));

  const [path] = photosIn(archive);
  expect(path).toMatch(
    /^Harbour Townhouses\/ITPs\/[\d-]{10} Slab on ground - Lot 4\/[\d-]{10} Set-out - Levels checked - Photo\.jpg$/,
  );
  expect(archive.bytes(path)).toEqual(photo);
  expect(archive.sheet('ITP stages - Results')).toMatchObject([
    {
      'ITP stage': 'Slab on ground · Lot 4 · Set-out',
      Item: 'Levels checked',
      Outcome: 'Fail',
      Photos: path,
      'Recorded by': 'Sample Admin',
    },
  ]);
  expect(archive.sheet('Defects')).toMatchObject([
    {
      Title: "'=Fissure à côté",
      Assignee: 'Sample member',
      'Assignee id': other.member.id,
      Created: '2027-01-06 07:42:00',
      'Time zone': 'Australia/Sydney',
    },
  ]);
  expect(archive.sheet('Defects - History')).toMatchObject([
    { 'Defect id': defectId, From: 'Open', Status: 'In progress' },
  ]);
  expect(archive.sheet('Conflicts')).toMatchObject([
    { Record: 'Set-out', 'Other value': 'pass' },
  ]);
  expect(archive.sheet('Diary entries').slice(0, 2)).toMatchObject([
    { Date: '2020-03-02', Entry: 'Note', Detail: 'Wet.', By: 'Sample Admin' },
    { Date: '2020-03-02', Entry: 'Weather', Detail: 'Rain' },
  ]);
  expect(archive.sheet('Diary entries')).toContainEqual(
    expect.objectContaining({
      Time: '2027-01-06 07:42:00',
      Entry: 'Defect raised',
    }),
  );
});

test('edits are rows in words, and whatever was withdrawn is kept and marked', async () => {
  const { projectId, stageItem } = job;
  const docketId = await deliver('Wrong Concrete', '2027-01-06T00:00:00Z');
  const [delivery] = await admin.all('delivery');
  await admin.update('delivery', delivery.id, {
    withdrawn: true,
    withdrawnReason: 'Other site',
  });
  const { id: photoId } = await admin.upload(projectId, 'photo', photo);
  const defectId = await admin.create('defect', {
    projectId,
    title: 'Crack',
    photoIds: [photoId],
  });
  await admin.update('defect', defectId, { assigneeMemberId: admin.member.id });
  await admin.update('defect', defectId, {
    withdrawPart: { id: photoId, reason: 'Unit 4' },
  });
  for (const outcome of ['na', 'pass']) {
    await admin.push(
      stageItem('set-out', { results: [{ itemId: 'levels', outcome }] }),
    );
  }

  const archive = await disk.exportFrom(await site.deviceOf(admin));

  const [ofDefect, ofDelivery] = photosIn(archive).sort();
  expect(ofDefect).toMatch(/Defects\/[^/]*Crack\/[\d-]{10} Withdrawn - /);
  expect(ofDelivery).toMatch(
    /Deliveries\/[\d-]{10} Withdrawn - Wrong Concrete\//,
  );
  expect(archive.text('index.html')).toContain('Withdrawn · Wrong Concrete');
  expect(archive.sheet('Deliveries')).toMatchObject([
    {
      Delivery: 'Withdrawn · Wrong Concrete',
      'Docket photo id': docketId,
      Withdrawn: 'Yes',
      'Reason for withdrawal': 'Other site',
    },
  ]);
  expect(archive.text('Diary entries.csv')).not.toContain('Wrong Concrete');
  expect(archive.sheet('Defects - Edits')).toMatchObject([
    {
      By: 'Sample Admin',
      Field: 'Assignee',
      'Old value': '',
      'New value': 'Sample Admin',
    },
    { Field: 'Photos · withdrawn: Unit 4', 'Old value': ofDefect },
  ]);
  expect(archive.sheet('ITP stages - Edits').at(-1)).toMatchObject({
    Field: 'Levels checked · Outcome',
    'Old value': 'N/A',
    'New value': 'Pass',
  });
});

test("one project's archive holds nothing of another, nor people who had no part in it", async () => {
  const otherId = await admin.create('project', { name: 'Rival Tower' });
  await deliver('Rival Steel', '2027-01-06T00:00:00Z', otherId);
  await site.server.newMember(admin, 'member', { displayName: 'Rival Lead' });
  const { member } = await site.server.newMember(admin, 'subcontractor', {
    projectIds: [otherId, job.projectId],
  });
  await admin.create('defect', {
    projectId: job.projectId,
    title: 'Crack',
    assigneeMemberId: member.id,
  });
  await deliver('<script>Concrete', '2027-01-06T00:00:00Z');
  const device = await site.deviceOf(admin);

  const one = await disk.exportFrom(device, { projectId: job.projectId });
  expect(one.fileName).toMatch(
    /^Harbour Townhouses, all dates, exported [\d-]{10} \d{4}\.zip$/,
  );
  expect([one.names, one.names.map(one.text)].join()).not.toContain('Rival');
  expect(one.text('index.html')).not.toContain('<script');
  expect(photosIn(one)).toHaveLength(1);
  expect(photosIn(await disk.exportFrom(device))).toHaveLength(2);
});

test("a date range follows the site's days, and brings what its records refer to", async () => {
  await deliver('Before', '2020-03-01T12:59:00Z');
  await deliver('First minute', '2020-03-01T13:00:00Z');
  await deliver('Last minute', '2020-03-03T12:59:00Z');
  await deliver('After', '2020-03-03T13:00:00Z');

  const archive = await disk.exportFrom(await site.deviceOf(admin), {
    from: '2020-03-02',
    to: '2020-03-03',
  });

  const suppliers = archive.sheet('Deliveries').map(row => row.Supplier);
  expect(suppliers).toEqual(['First minute', 'Last minute']);
  expect(photosIn(archive)).toHaveLength(2);
  expect(archive.sheet('Diary entries')).toHaveLength(2);
  expect(archive.sheet('ITPs')).toEqual([]);
  expect(archive.fileName).toContain(', 2020-03-02 to 2020-03-03, ');
});

test('files not yet uploaded are counted, and go in only as local copies', async () => {
  const { projectId } = job;
  const receivedAt = '2027-01-06T00:00:00Z';
  const docket = { projectId, supplier: 'Elsewhere', receivedAt };
  const announcedId = randomUUID();
  await admin.announce(projectId, 'photo', photo, announcedId);
  await admin.create('delivery', { ...docket, docketPhotoId: announcedId });
  const device = await site.deviceOf(admin);
  const ownId = await device.files.keep(projectId, 'photo', dataUri(photo));
  await device.writer.create(deliveryType, {
    ...docket,
    supplier: 'Here',
    docketPhotoId: ownId,
  });
  expect(await countNotUploaded(device.records, projectId)).toEqual({
    here: 1,
    elsewhere: 1,
  });

  const withCopies = await disk.exportFrom(device);
  expect(withCopies.bytes('Here - Docket photo.jpg')).toEqual(photo);
  expect(withCopies.omissions).toMatchObject([
    { id: announcedId, reason: 'elsewhere' },
  ]);

  const without = await disk.exportFrom(device, { localCopies: false });
  expect(photosIn(without)).toEqual([]);
  expect(without.text('Not included.csv')).toContain('local copies');
  expect(without.text('index.html')).toContain('Here - Docket photo.jpg');
  expect(without.sheet('Deliveries').map(row => row['Docket photo'])).toEqual([
    'Not included',
    'Not included',
  ]);
});

test('with no signal it takes what the device holds, and lists the rest', async () => {
  const heldId = await deliver('Held', '2027-01-06T00:00:00Z');
  const farId = await deliver('Far', '2027-01-06T00:00:00Z');
  let offline = false;
  const device = await site.deviceOf(admin, {
    fetch: (url, init) => (offline ? Promise.reject() : fetch(url, init)),
  });
  await device.files.open(heldId);
  offline = true;

  const archive = await disk.exportFrom(device);

  expect(archive.text('index.html')).toContain('could not sync');
  expect(archive.bytes('Held - Docket photo.jpg')).toEqual(photo);
  expect(archive.omissions).toMatchObject([
    { id: farId, reason: 'unreachable' },
  ]);
});

test('a file whose download is always cut still gets in, and is not left on the device', async () => {
  const id = await deliver('Far', '2027-01-06T00:00:00Z');
  const shape = {};
  const relay = await startRelay(site.server.url, shape);
  const cutShort = (url, init) =>
    fetch(
      url.includes('/blobs/') ? url.replace(site.server.url, relay.url) : url,
      init,
    );
  const device = await site.deviceOf(admin, { fetch: cutShort });
  shape.cutEveryBytes = 3000;
  disk.fetch = cutShort;
  const archive = await disk.exportFrom(device).finally(relay.stop);

  expect(relay.carried.cuts).toBeGreaterThan(0);
  expect(archive.bytes('Far - Docket photo.jpg')).toEqual(photo);
  expect(await device.storage.uriOf(`${id}.jpg`)).toBeNull();
});

test('it syncs first, and refuses on a device that has never had every record', async () => {
  const device = await site.deviceOf(admin);
  await deliver('Just now', '2027-01-06T00:00:00Z');
  const archive = await disk.exportFrom(device);
  expect(archive.sheet('Deliveries')).toHaveLength(1);
  expect(archive.text('index.html')).not.toContain('could not sync');

  await expect(disk.exportFrom(await offlineDevice())).rejects.toThrow(
    'has not fetched all your records',
  );
});

test('records sync while the files are fetched, and the archive shows the moment that it began', async () => {
  await deliver('Before', '2027-01-06T00:00:00Z');
  const device = await site.deviceOf(admin);
  const { startArchive } = disk;
  jest.spyOn(disk, 'startArchive').mockImplementationOnce(async (...args) => {
    await deliver('Meanwhile', '2027-01-06T01:00:00Z');
    await device.sync.syncRecordsNow();
    expect(await device.records.count(deliveryType)).toBe(2);
    return startArchive(...args);
  });
  const archive = await disk.exportFrom(device);
  expect(archive.sheet('Deliveries')).toMatchObject([{ Supplier: 'Before' }]);
});

test('files that the server has lost do not cost the ones after them', async () => {
  const folder = join(site.server.dataDir, 'files', admin.member.companyId);
  for (let minute = 10; minute < 30; minute++) {
    const id = await deliver('Steel', `2027-01-06T00:${minute}:00Z`);
    if (minute < 26) {
      rmSync(join(folder, id));
    }
  }
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const archive = await disk.exportFrom(await site.deviceOf(admin));
  logged.mockRestore();
  expect(archive.omissions).toHaveLength(16);
  expect(photosIn(archive)).toHaveLength(4);
});

test('a damaged copy on the device is fetched afresh', async () => {
  const id = await deliver('Rotten', '2027-01-06T00:00:00Z');
  const device = await site.deviceOf(admin);
  writeFileSync(new URL(await device.files.open(id)), 'not the photo');
  expect((await disk.exportFrom(device)).bytes('.jpg')).toEqual(photo);
});

test('a large file goes in whole, unless the server has damaged it', async () => {
  photo = Buffer.concat([photo, randomBytes(5_000_000)]);
  await deliver('Sound', '2027-01-06T00:00:00Z');
  const id = await deliver('Rotten', '2027-01-06T00:00:00Z');
  const { dataDir } = site.server;
  const stored = join(dataDir, 'files', admin.member.companyId, id);
  writeFileSync(stored, randomBytes(photo.length));

  const archive = await disk.exportFrom(await site.deviceOf(admin));

  expect(archive.bytes('Sound - Docket photo.jpg').equals(photo)).toBe(true);
  expect(archive.omissions).toMatchObject([{ id, reason: 'damaged' }]);
  expect(readdirSync(disk.folder)).toHaveLength(1);
});

test("links to files go only to the company's own staff", async () => {
  const ids = [await deliver('Concrete', '2027-01-06T00:00:00Z')];
  const ask = who => who.post('/archive/links', { ids });
  const sub = await site.server.newMember(admin, 'subcontractor');
  expect(Object.keys((await ask(admin)).body.downloadUrls)).toEqual(ids);
  expect((await ask(sub)).status).toBe(403);
  const stranger = await ask(await site.server.newCompany());
  expect(stranger.body).toEqual({ downloadUrls: {} });
});

test('cancelling, or a full disk, leaves nothing behind', async () => {
  photo = Buffer.concat([photo, randomBytes(3_000_000)]);
  for (const supplier of ['A', 'B', 'C', 'D']) {
    await deliver(supplier, '2027-01-06T00:00:00Z');
  }
  const device = await site.deviceOf(admin);

  const user = new AbortController();
  const onProgress = ({ done }) => done === 1 && user.abort();
  const watch = { signal: user.signal, onProgress };
  expect(await disk.exportFrom(device, {}, watch)).toBeNull();

  for (const room of [1000, 9_000_000]) {
    disk.room = room;
    await expect(disk.exportFrom(device)).rejects.toThrow('The disk is full');
  }
  expect(readdirSync(disk.folder)).toEqual([]);
});
