import { readFileSync } from 'node:fs';
import {
  conflictType,
  defectType,
  memberType,
  projectType,
  RECORD_TYPES,
} from '@site-records/domain';
import { strFromU8, unzipSync } from 'fflate';
import {
  accountsWithWork,
  noteLeftWork,
  withLeftAccount,
} from '../../app/src/features/account/application/leftWork';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { readQueue } from '../../app/src/features/sync/application/readQueue';
import { shareUnsentWork } from '../../app/src/features/sync/application/shareUnsentWork';
import { removeMember } from '../../app/src/features/team/application/changeTeam';
import {
  creationOf,
  furnishedJob,
} from '../../server/src/testing/furnishedJob';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { setArchives } from '../support/archives';
import { dataUri, setDevices } from '../support/devices';

const site = setDevices();
const disk = setArchives();

let admin, job;
beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await furnishedJob(admin);
  await admin.push(
    ...['swms', 'drawing', 'incident'].map(table => creationOf(table, job)),
  );
});

const deviceAs = async (role, replaced) =>
  site.deviceOf(await site.server.newMember(admin, role), replaced);

const changeMember = ({ account }, payload) =>
  admin.update('member', account.memberId, payload);

/** The tables of which a device holds anything, once it has synced. */
async function tablesOn({ sync, records }) {
  await sync.syncNow();
  const counts = await Promise.all(
    RECORD_TYPES.map(type => records.count(type)),
  );
  return RECORD_TYPES.filter((_, i) => counts[i] > 0)
    .map(type => type.table)
    .sort();
}

const NO_PROJECT = ['company', 'member'];
const ON_PROJECT = ['company', 'drawing', 'file', 'member', 'project', 'swms'];

test('a subcontractor who is added to a project gets its older records, and loses them and their files with it', async () => {
  const device = await deviceAs('subcontractor');
  expect(await tablesOn(device)).toEqual(NO_PROJECT);
  await changeMember(device, { projectIds: [job.projectId] });
  expect(await tablesOn(device)).toEqual(ON_PROJECT);
  await device.files.open(job.pdfId);

  await changeMember(device, { projectIds: [] });
  expect(await tablesOn(device)).toEqual(NO_PROJECT);
  expect(await device.storage.uriOf(`${job.pdfId}.pdf`)).toBeNull();
});

test('a defect opens its project to its assignee, and their unsent note outlasts a reassignment', async () => {
  const device = await deviceAs('subcontractor');
  const item = creationOf('defect', {
    ...job,
    assigneeId: device.account.memberId,
  });
  await admin.push(item);
  expect(await tablesOn(device)).toEqual([...ON_PROJECT, 'defect'].sort());

  await updateDefect(
    device,
    await device.records.get(defectType, item.recordId),
    { note: 'Tile replaced' },
  );
  await admin.update('defect', item.recordId, { assigneeMemberId: null });
  expect(await tablesOn(device)).toEqual([...NO_PROJECT, 'conflict'].sort());
  expect(await device.records.list(conflictType)).toMatchObject([
    { other: { history: [{ note: 'Tile replaced' }] } },
  ]);
});

test("a member's device loses what a subcontractor may not read, and gets it back with the role", async () => {
  const device = await deviceAs('member');
  const all = await tablesOn(device);
  const project = () => device.records.get(projectType, job.projectId);
  await device.files.open(job.photoId);

  await changeMember(device, {
    role: 'subcontractor',
    projectIds: [job.projectId],
  });
  expect(await tablesOn(device)).toEqual(ON_PROJECT);
  expect(await project()).not.toHaveProperty('inductionCode');
  expect(await device.storage.uriOf(`${job.photoId}.jpg`)).toBeNull();

  await changeMember(device, { role: 'member' });
  expect(await tablesOn(device)).toEqual(all);
  expect(await project()).toHaveProperty('inductionCode');
});

test('the last admin is stopped on the device, before anything is queued', async () => {
  const device = await site.deviceOf(admin);
  const self = await device.records.get(memberType, admin.member.id);
  await expect(removeMember(device, self)).rejects.toThrow('last admin');
  expect(await readQueue(device.records)).toEqual([]);
});

test("a removed member's device keeps only their unsent work, which is sent if they are brought back", async () => {
  const device = await deviceAs('member');
  const all = await tablesOn(device);
  await device.files.open(job.pdfId);
  await device.writer.create(defectType, {
    projectId: job.projectId,
    title: 'Loose rail',
  });
  await changeMember(device, { status: 'removed' });
  expect(await tablesOn(device)).toEqual([
    'company',
    'defect',
    'member',
    'project',
  ]);
  expect(await device.storage.uriOf(`${job.pdfId}.pdf`)).toBeNull();

  await changeMember(device, { status: 'invited' });
  await device.sync.syncNow();
  expect(device.sync.contact).toBe('broughtBack');
  expect(await tablesOn(await site.signInAgain(device))).toEqual(
    [...all, 'defect'].sort(),
  );
  expect(await admin.all('defect')).toMatchObject([{ title: 'Loose rail' }]);
});

test('a removed member shares their unsent work as a file, even after signing out, and an admin can send it on', async () => {
  const share = jest.fn();
  const device = await deviceAs('member', {
    share,
    startArchive: disk.startArchive,
  });
  const { projectId } = job;
  const photo = await photoBytes('teal');
  const photoId = await device.files.keep(projectId, 'photo', dataUri(photo));
  await device.writer.create(defectType, {
    projectId,
    title: 'Loose rail',
    photoIds: [photoId],
  });
  await changeMember(device, { status: 'removed' });
  await device.sync.syncNow();
  expect(device.sync.contact).toBe('removed');

  await noteLeftWork(device);
  const [left] = await accountsWithWork(device.platform, device.account);
  await withLeftAccount(device.platform, left, shareUnsentWork);
  const zip = unzipSync(readFileSync(new URL(share.mock.calls[0][0].uri)));
  expect(strFromU8(zip['unsent.txt'])).toContain('New defect: Loose rail');
  expect(photo.equals(zip[`files/${photoId}.jpg`])).toBe(true);

  await admin.post('/sync/push', JSON.parse(strFromU8(zip['unsent.json'])));
  expect(await admin.all('defect')).toMatchObject([{ title: 'Loose rail' }]);
  expect((await admin.upload(projectId, 'photo', photo, photoId)).status).toBe(
    200,
  );
});
