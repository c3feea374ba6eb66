import {
  addRevision,
  readDrawing,
  readDrawings,
} from '../../app/src/features/drawings/application/drawings';
import { keepDrawingsAtHand } from '../../app/src/features/drawings/application/keepDrawingsAtHand';
import { drawSheet } from '../support/sheets';
import { dataUri, setDevices } from '../support/devices';
import { eventually } from '../support/eventually';
import {
  sampleProject,
  tryCreating,
  uploadedRevision,
} from '../support/recordSteps';

const site = setDevices();

let admin, projectId, id;
beforeEach(async () => {
  admin = await site.server.newCompany();
  projectId = await sampleProject(admin);
  const revisions = [await uploadedRevision(admin, projectId, 'P10')];
  id = await admin.create('drawing', { projectId, number: 'A-101', revisions });
});

async function labelsOn(device) {
  const { current, arriving, superseded, rivals } = await readDrawing(
    device.records,
    id,
  );
  const labels = revisions => revisions.map(({ rev }) => rev);
  return {
    current: current.rev,
    arriving: arriving?.rev,
    superseded: labels(superseded),
    rivals: labels(rivals),
  };
}

async function revise(device, rev) {
  const fileId = await device.files.keep(
    projectId,
    'drawing',
    dataUri(await drawSheet(rev), 'application/pdf'),
  );
  await addRevision(device, await readDrawing(device.records, id), {
    rev,
    fileId,
  });
}

test('a revision is current for its uploader at once, and for others once its file has arrived', async () => {
  const [office, phone] = [
    await site.deviceOf(admin),
    await site.deviceOf(admin),
  ];
  await revise(office, 'C1');
  expect(await labelsOn(office)).toEqual({
    current: 'C1',
    superseded: ['P10'],
    rivals: [],
  });

  await office.sync.syncRecordsNow();
  await phone.sync.syncNow();
  expect(await labelsOn(phone)).toMatchObject({
    current: 'P10',
    arriving: 'C1',
  });

  await office.sync.syncNow();
  await phone.sync.syncNow();
  expect(await labelsOn(phone)).toEqual({
    current: 'C1',
    superseded: ['P10'],
    rivals: [],
  });
  expect((await admin.one('drawing', id)).currentRev).toBe('C1');
});

test('two uploads over one revision are both kept, and flagged until an admin chooses', async () => {
  const [first, second] = [
    await site.deviceOf(admin),
    await site.deviceOf(admin),
  ];
  await revise(first, 'B');
  await revise(second, 'C');
  for (const { sync } of [first, second, first]) {
    await sync.syncNow();
  }
  expect(await labelsOn(first)).toEqual({
    current: 'C',
    superseded: ['P10'],
    rivals: ['B', 'C'],
  });

  const drawing = await readDrawing(first.records, id);
  await addRevision(first, drawing, drawing.rivals[0]);
  await first.sync.syncNow();
  await second.sync.syncNow();
  expect(await labelsOn(second)).toEqual({
    current: 'B',
    superseded: ['C', 'P10'],
    rivals: [],
  });
});

test('current revisions download unasked, for a subcontractor too', async () => {
  const tiler = await site.server.newMember(admin, 'subcontractor', {
    projectIds: [projectId],
  });
  const phone = await site.deviceOf(tiler);
  const stop = keepDrawingsAtHand(phone);
  const revision = await uploadedRevision(admin, projectId, 'B');
  await admin.update('drawing', id, { revisions: [revision] });
  await phone.sync.syncNow();
  await eventually(async () =>
    expect(await phone.storage.uriOf(`${revision.fileId}.pdf`)).not.toBeNull(),
  );
  stop();
});

test('only admins upload, a number is listed once, and the list is in number order', async () => {
  const revisions = [await uploadedRevision(admin, projectId, 'A')];
  const member = await site.server.newMember(admin, 'member');
  expect((await member.update('drawing', id, { revisions })).status).toBe(403);
  const twin = await tryCreating(admin, 'drawing', {
    projectId,
    number: 'a 101',
    revisions,
  });
  expect(twin.message).toMatch(/A-101 is already listed/);

  for (const number of ['S-1', 'A-20', 'A-1-01']) {
    await admin.create('drawing', { projectId, number, revisions });
  }
  const listed = await readDrawings(
    (await site.deviceOf(member)).records,
    projectId,
  );
  expect(listed.map(({ number }) => number)).toEqual([
    'A-1-01',
    'A-20',
    'A-101',
    'S-1',
  ]);
});
