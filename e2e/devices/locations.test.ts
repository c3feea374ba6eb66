import {
  addendaOf,
  defectType,
  diarySignoffType,
  itpType,
  locationType,
  readLocations,
  readLocationTree,
  siteDate,
  sitePhotoType,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { startItps } from '../../app/src/features/itp/application/startItps';
import {
  countLots,
  readGrid,
} from '../../app/src/features/locations/application/lotGrid';
import { readLocation } from '../../app/src/features/locations/application/readLocation';
import { planLocations } from '../../app/src/infrastructure/records/locations';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { watchSeals } from '../../server/src/testing/printedWords';
import { dataUri, setDevices, signatureOf } from '../support/devices';
import { workOn } from '../support/inspector';
import { checkOn } from '../support/subcontractor';

const ZONE = 'Australia/Sydney';
const STAGES = ['Set-out', 'Pour'].map((title, n) => ({
  id: `s${n}`,
  title,
  holdPoint: n === 1,
  items: [{ id: `i${n}`, text: `${title} is right` }],
}));

const site = setDevices();
const sealedOf = watchSeals();
let admin, job, projectId, device;

beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin, STAGES);
  ({ projectId } = job);
  device = await site.deviceOf(admin);
});

async function add(text, on = device) {
  const { edits } = await planLocations(on.records, projectId, plan =>
    readLocations(text).map(path => plan.path(path)),
  );
  await on.writer.commit(edits);
}

const tree = (on = device) => readLocationTree(on.records, projectId);
const names = async on => (await tree(on)).all.map(one => one.fullName);
const idOf = async (name, on) => (await tree(on)).find(name).id;

async function change(name, patch, on = device) {
  const seen = await on.records.get(locationType, await idOf(name, on));
  await on.writer.update(locationType, seen, patch);
}

const start = (lots, on = device) =>
  startItps(on, { projectId, templateId: job.templateId }, lots);

async function syncAll(...devices) {
  for (const one of [...devices, ...devices]) {
    await one.sync.syncNow();
  }
}

test('an ITP that gives only a name finds its location, by its old name too, or adds one', async () => {
  await add('Block A / Unit 1-2');
  await change('Lot 4', { name: 'House 4' });
  await device.sync.syncNow();
  const locationOf = async location => {
    const { templateId } = job;
    const id = await admin.create('itp', { projectId, templateId, location });
    const itp = await admin.one('itp', id);
    expect(itp.location).toBe(location);
    return itp.locationId;
  };

  expect(await locationOf('unit  2')).toBe(await idOf('Unit 2'));
  expect(await locationOf('Block A / Unit 1')).toBe(await idOf('Unit 1'));
  expect(await locationOf('House 4')).toBe(await idOf('House 4'));
  expect(await locationOf('Lot 4')).toBe(await idOf('House 4'));
  await locationOf('Carport');
  await device.sync.syncNow();
  expect(await names()).toEqual([
    'Block A',
    'Block A · Unit 1',
    'Block A · Unit 2',
    'Carport',
    'House 4',
  ]);
});

test('two devices that add the same locations offline add each once, and work follows a rename that it never saw', async () => {
  const other = await site.deviceOf(admin);
  await add('Block A / Unit 1-2');
  await add('block a / Unit 2-3', other);
  const [itpId] = await start(['Unit 2'], other);
  await change('Unit 2', { name: 'Penthouse' });
  await syncAll(device, other);

  for (const one of [device, other]) {
    expect(await names(one)).toEqual([
      'Block A',
      'Block A · Penthouse',
      'Block A · Unit 1',
      'Block A · Unit 3',
      'Lot 4',
    ]);
  }
  expect((await admin.one('itp', itpId)).locationId).toBe(
    await idOf('Penthouse'),
  );
  expect(await admin.all('conflict')).toEqual([]);
});

test('no move makes a loop, even from two devices, and a name that could be two places is refused', async () => {
  await add('Block A-B / Unit 1');
  await device.sync.syncNow();
  const other = await site.deviceOf(admin);
  const [a, b] = [await idOf('Block A'), await idOf('Block B')];
  await expect(start(['Unit 1'])).rejects.toThrow(
    /Block A · Unit 1 or Block B/,
  );
  await expect(change('Block A', { name: 'block b' })).rejects.toThrow(
    /already/,
  );
  await expect(
    change('Block A', { parentId: await idOf('Block A / Unit 1') }),
  ).rejects.toThrow('inside itself');

  await change('Block A', { parentId: b });
  await change('Block B', { parentId: a }, other);
  await syncAll(device, other);
  expect(await names(other)).toEqual(await names());
  expect(await names()).toContain('Block B · Block A · Unit 1');
  expect(await admin.all('conflict')).toMatchObject([{ path: 'parentId' }]);
});

test('a location that holds work cannot be withdrawn, and work puts one back', async () => {
  await add('Shed');
  await expect(change('Lot 4', { withdrawn: true })).rejects.toThrow(
    'holds ITPs',
  );
  await device.sync.syncNow();
  const other = await site.deviceOf(admin);
  await start(['Shed'], other);
  await change('Shed', { withdrawn: true });
  expect(await names()).toEqual(['Lot 4']);
  await syncAll(device, other);
  expect(await names()).toEqual(['Lot 4', 'Shed']);
});

test('renaming and moving a location keeps all that is there, and changes nothing that was signed', async () => {
  await add('Block A');
  const id = await idOf('Lot 4');
  const date = siteDate(new Date().toISOString(), ZONE);
  const work = workOn(device, job.itpId, 's0');
  const photoId = await device.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
  );
  await work.mark({ i0: 'pass' });
  await work.sign();
  for (const location of ['lot 4, by the door', 'Lot 44']) {
    await device.writer.create(defectType, {
      projectId,
      title: location,
      location,
    });
  }
  await device.writer.create(sitePhotoType, {
    projectId,
    photoIds: [photoId],
    takenAt: new Date().toISOString(),
    location: 'Lot 4',
    locationId: id,
  });
  await writeOnDay(
    device,
    { projectId, date, seq: 0 },
    {
      work: [
        {
          id: 'a',
          company: 'Sample Steel',
          text: 'Tied mesh',
          locations: [{ id, name: 'Lot 4' }],
        },
      ],
    },
  );
  const day = () => readSiteDay(device.records, projectId, ZONE, date);
  const signoffId = await signOffDay(
    device,
    await day(),
    await signatureOf('Sample Admin'),
  );
  await device.sync.syncNow();
  await sealedOf(admin, signoffId);
  await sealedOf(admin, (await work.stage()).id);
  const signed = () =>
    Promise.all(
      ['itp', 'itpStageResult', 'diarySignoff', 'seal'].map(table =>
        admin.all(table),
      ),
    );
  const before = await signed();

  await change('Lot 4', { name: 'Unit 9', parentId: await idOf('Block A') });
  await syncAll(device);

  expect(await signed()).toEqual(before);
  expect(
    addendaOf(await day(), await device.records.list(diarySignoffType)),
  ).toEqual([]);
  for (const place of [id, await idOf('Block A')]) {
    expect(await readLocation(device.records, projectId, place)).toMatchObject({
      itps: [{ line: { location: 'Lot 4' } }],
      defects: [{ title: 'lot 4, by the door' }],
      work: [{ text: 'Tied mesh', date }],
      photoIds: [photoId],
    });
  }
});

test('the grid shows how each lot stands, and its filters and counts agree', async () => {
  await add('Block A / Unit 1-7');
  const ids = await start([1, 2, 3, 4, 5, 6].map(n => `Unit ${n}`));
  const [done, failed, repaired, withNcr, asked, checked] = ids.map(id =>
    workOn(device, id, 's0'),
  );
  for (const [work, outcome] of [
    [done, 'pass'],
    [failed, 'fail'],
    [repaired, 'fail'],
    [asked, 'pass'],
  ]) {
    await work.record({ itemId: 'i0', outcome, note: 'Seen' });
    await work.sign();
  }
  await done.in('s1').mark({ i1: 'pass' });
  await done.in('s1').sign();
  const again = await repaired.reinspect();
  await again.mark({ i0: 'pass' });
  await again.sign();
  await device.sync.syncNow();
  await admin.create('ncr', { itpId: withNcr.itpId, description: 'Low cover' });
  await admin.create('releaseRequest', {
    itpId: asked.itpId,
    stageId: 's1',
    party: 'Engineer',
    name: 'Sample Engineer',
    inspectAt: new Date().toISOString(),
  });
  const foreman = await site.server.newMember(admin, 'subcontractor');
  await admin.update(itpType.table, checked.itpId, {
    assigneeMemberId: foreman.member.id,
  });
  const check = checkOn(await site.deviceOf(foreman), checked.itpId, 's0');
  await check.mark({ i0: 'pass' });
  await check.submit();
  await syncAll(check.device, device);

  const scope = { projectId, locationId: await idOf('Block A') };
  const shown = async (filter, limit = 16, where = scope) =>
    (await readGrid(device.records, limit, where, filter)).rows.map(
      ({ name, lots }) =>
        [name, ...lots.map(lot => lot.party || lot.states[0])].join(': '),
    );
  const all = [
    'Block A',
    'Unit 1: complete',
    'Unit 2: failure',
    'Unit 3: open',
    'Unit 4: ncr',
    'Unit 5: Engineer',
    'Unit 6: toVerify',
    'Unit 7',
  ];
  expect(await shown('all')).toEqual(all);
  for (const limit of [1, 3, 8, 16]) {
    expect(await shown('all', limit, { projectId })).toEqual(
      [...all, 'Lot 4: open'].slice(0, limit),
    );
  }
  expect(await shown('failed')).toEqual([
    'Block A · Unit 2: failure',
    'Block A · Unit 4: ncr',
  ]);
  const { passing, ...totals } = await countLots(device.records, scope);
  expect(totals).toEqual({ total: 6, complete: 1 });
  expect(Object.fromEntries(passing)).toMatchObject({
    toVerify: 1,
    withOthers: 1,
    failed: 2,
    results: 0,
  });
});
