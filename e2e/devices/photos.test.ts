import {
  defectType,
  readLocationTree,
  sitePhotoType,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import { signOffDay } from '../../app/src/features/diary/application/writeDiary';
import {
  countGallery,
  readGallery,
} from '../../app/src/features/photos/application/gallery';
import { sharePhotos } from '../../app/src/features/photos/application/sharePhotos';
import { keepMarkedUp } from '../../app/src/infrastructure/camera/keepPhoto';
import { watchSeals } from '../../server/src/testing/printedWords';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices, signatureOf } from '../support/devices';
import { workOn } from '../support/inspector';

const ZONE = 'Australia/Sydney';
const STAGES = [
  { id: 's', title: 'Pre-pour', items: [{ id: 'i', text: 'Cover to mesh' }] },
];

const site = setDevices();
const sealedOf = watchSeals();
const share = jest.fn();
let admin, projectId, itpId, device;

beforeEach(async () => {
  admin = await site.server.newCompany();
  ({ projectId, itpId } = await sampleJob(admin, STAGES));
  device = await site.deviceOf(admin, { share });
});

const keep = async (takenAt, source = 'library') =>
  device.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
    undefined,
    { takenAt, source },
  );

async function found(sought, on = device) {
  const days = await readGallery(on.records, 50, { projectId, ...sought });
  const ids = days.flatMap(day => day.ids);
  expect(await countGallery(on.records, { projectId, ...sought })).toBe(
    ids.length,
  );
  return ids;
}

test('the gallery holds each photo once, by the site’s day taken, and every filter finds the same on any device', async () => {
  const onItem = await keep('2026-03-03T13:30:00.000Z', 'camera');
  const onDefect = await keep('2026-03-03T12:30:00.000Z');
  const inDiary = await keep('2026-02-01T01:00:00.000Z');
  const mistaken = await keep('2026-02-01T01:00:00.000Z');
  await keep('2026-02-01T02:00:00.000Z');
  await workOn(device, itpId, 's').record({
    itemId: 'i',
    note: 'Chairs crushed',
    photoIds: [onItem],
  });
  const foreman = await site.server.newMember(admin, 'subcontractor');
  await device.sync.syncNow();
  await device.writer.create(defectType, {
    projectId,
    title: 'Café façade 100%',
    photoIds: [onItem, onDefect],
  });
  await device.writer.create(defectType, {
    projectId,
    title: 'Scratch',
    photoIds: [onDefect],
    assigneeMemberId: foreman.member.id,
  });
  const id = await device.writer.create(sitePhotoType, {
    projectId,
    photoIds: [inDiary, mistaken],
    caption: 'North wall',
    location: 'Lot 4',
    takenAt: '2026-02-01T01:00:00Z',
  });
  await device.writer.update(
    sitePhotoType,
    { id, seq: 0 },
    { withdrawPart: { id: mistaken, reason: 'Blurred' } },
  );
  const locationId = (await readLocationTree(device.records, projectId)).find(
    'Lot 4',
  ).id;

  async function check(on) {
    expect(await readGallery(on.records, 50, { projectId })).toEqual([
      { date: '2026-03-04', ids: [onItem] },
      { date: '2026-03-03', ids: [onDefect] },
      { date: '2026-02-01', ids: [inDiary] },
    ]);
    for (const [sought, ids] of [
      [{ first: '2026-03-03', last: '2026-03-03' }, [onDefect]],
      [{ first: '2026-03-04' }, [onItem]],
      [{ locationId }, [onItem, inDiary]],
      [{ source: 'camera' }, [onItem]],
      [{ source: 'defects' }, [onItem, onDefect]],
      [{ source: 'others' }, []],
      [{ search: 'CAFE 100%' }, [onItem, onDefect]],
      [{ search: 'mesh crushed slab' }, [onItem]],
      [{ search: 'north', locationId }, [inDiary]],
      [{ search: "* [ ' _" }, []],
    ]) {
      expect([sought, await found(sought, on)]).toEqual([sought, ids]);
    }
  }
  await check(device);
  await device.sync.syncNow();
  await check(await site.deviceOf(admin));
  expect(await found({}, await site.deviceOf(foreman))).toEqual([onDefect]);

  await sharePhotos(device, [onItem, inDiary], ZONE);
  expect(share.mock.lastCall.map(file => file.fileName)).toEqual([
    `Photo 2026-02-01 12.00 ${inDiary.slice(-6)}.jpg`,
    `Photo 2026-03-04 00.30 ${onItem.slice(-6)}.jpg`,
  ]);
});

test('a marked-up photo takes its original to the server, and PDFs say when each photo was taken and added', async () => {
  const takenAt = '2026-03-04T03:20:00.000Z';
  const original = await keep(takenAt);
  const once = await keepMarkedUp(
    device,
    original,
    dataUri(await photoBytes('red')),
  );
  const twice = await keepMarkedUp(
    device,
    once,
    dataUri(await photoBytes('blue')),
  );
  const untimed = await keep('2099-01-01T00:00:00.000Z');
  await device.writer.create(sitePhotoType, {
    projectId,
    photoIds: [twice, untimed],
    takenAt,
  });
  const day = await readSiteDay(device.records, projectId, ZONE, '2026-03-04');
  const signoffId = await signOffDay(
    device,
    day,
    await signatureOf('Sample Admin'),
  );
  await device.sync.syncNow();

  const { words } = await sealedOf(admin, signoffId);
  expect(words).toMatch(
    /Taken 4 Mar 2026, 2:20 pm \(UTC\+11:00\)\sAdded .*\sMarked up/,
  );
  expect([
    words.match(/Taken /g).length,
    words.match(/Added \d/g).length,
  ]).toEqual([1, 2]);
  expect(await admin.one('file', twice)).toMatchObject({
    takenAt,
    source: 'library',
    originalId: original,
    createdBy: admin.member.id,
  });
  expect(await admin.download(original)).toEqual(await photoBytes());
});
