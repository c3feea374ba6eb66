import {
  conflictType,
  defectType,
  deliveryType,
  projectType,
  RECORD_TYPES,
} from '@site-records/domain';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { keepDrawingsAtHand } from '../../app/src/features/drawings/application/keepDrawingsAtHand';
import {
  readContent,
  readQueue,
} from '../../app/src/features/sync/application/readQueue';
import { noteProjectOpened } from '../../app/src/infrastructure/projects/openedProjects';
import { settleConflict } from '../../app/src/infrastructure/records/settleConflict';
import { retryEntry } from '../../app/src/infrastructure/sync/settleQueueEntry';
import { readKeptTitle } from '../../app/src/infrastructure/sync/unsentWork';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';
import { eventually } from '../support/eventually';
import { sampleProject, uploadedRevision } from '../support/recordSteps';

const site = setDevices();

const DAY_MS = 24 * 3_600_000;

let admin, projectId;
beforeEach(async () => {
  admin = await site.server.newCompany();
  projectId = await sampleProject(admin);
});

const limitedTo = (...projectIds) => ({ allProjects: false, projectIds });

const setAccess = ({ account }, access) =>
  admin.update('member', account.memberId, access);

const deviceAs = async (role, access, replaced) =>
  site.deviceOf(await site.server.newMember(admin, role, access), replaced);

const raise = assigneeMemberId =>
  admin.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId,
  });

const messagesOn = device => {
  const notify = jest.spyOn(device.notifier, 'notify');
  return () => notify.mock.calls.map(([, text]) => text).join('\n');
};

/** Adds a note and a photo, without syncing. */
async function rectify(device, id) {
  const photoId = await device.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
  );
  await updateDefect(device, await device.records.get(defectType, id), {
    status: 'ready_for_check',
    note: 'Tile replaced',
    photoIds: [photoId],
  });
  return photoId;
}

async function heldOf({ records }, id) {
  const lists = await Promise.all(
    RECORD_TYPES.map(type => records.list(type, { projectId: id })),
  );
  return lists.flat();
}

describe('a member who is limited to projects', () => {
  test('loses one with its files, keeps their unsent work, and sends it once it is theirs again', async () => {
    const id = await raise(null);
    const { id: pictureId } = await admin.upload(
      projectId,
      'photo',
      await photoBytes(),
    );
    const kept = await sampleProject(admin);
    const device = await deviceAs('member');
    await device.files.open(pictureId);
    const photoId = await rectify(device, id);

    await setAccess(device, limitedTo(kept));
    await device.sync.syncNow();
    expect(await heldOf(device, projectId)).toEqual([]);
    expect(await device.storage.uriOf(`${pictureId}.jpg`)).toBeNull();
    expect(await device.records.list(projectType)).toMatchObject([
      { id: kept },
    ]);
    const [change, photo] = await readQueue(device.records);
    expect([change, photo]).toMatchObject([
      { title: 'Change to defect: Cracked tile', needsAttention: true },
      { title: 'New photo', needsAttention: true },
    ]);
    expect(
      (await readContent(device.records, change.id)).lines.join(),
    ).toContain('Tile replaced');
    await expect(
      device.writer.create(defectType, { projectId, title: 'Another' }),
    ).rejects.toThrow('You do not have access to this project');

    await setAccess(device, limitedTo(kept, projectId));
    await device.sync.syncNow();
    await retryEntry(device, change.id);
    expect(await readQueue(device.records)).toEqual([]);
    expect(await device.records.get(defectType, id)).toMatchObject({
      status: 'ready_for_check',
    });
    expect(await admin.one('file', photoId)).toMatchObject({ uploaded: true });
  });

  describe('whose changes were refused until they got the project back', () => {
    let device, id, refused;
    const locate = async location =>
      device.writer.update(
        defectType,
        await device.records.get(defectType, id),
        { location },
      );
    beforeEach(async () => {
      id = await raise(null);
      device = await deviceAs('member');
      await locate('Unit 3');
      await locate('Unit 4');
      await setAccess(device, limitedTo());
      await device.sync.syncNow();
      await setAccess(device, limitedTo(projectId));
      await device.sync.syncNow();
      refused = await readQueue(device.records);
      expect(refused).toHaveLength(2);
    });

    test('sends them in the order that they were made, whichever is tried first', async () => {
      await retryEntry(device, refused[1].id);
      await retryEntry(device, refused[0].id);
      expect((await admin.one('defect', id)).location).toBe('Unit 4');
      expect(await admin.all('conflict')).toEqual([]);
    });

    test('gets a conflict where they meet their own later work', async () => {
      await locate('Unit 5');
      await device.sync.syncNow();
      await retryEntry(device, refused[0].id);
      expect(await admin.all('conflict')).toMatchObject([{ other: 'Unit 5' }]);
    });
  });

  test('who is brought back without a project loses what their device kept of it for unsent work', async () => {
    const id = await raise(null);
    const removed = await deviceAs('member');
    await rectify(removed, id);
    await setAccess(removed, { status: 'removed' });
    await removed.sync.syncNow();

    await setAccess(removed, { status: 'invited', ...limitedTo() });
    const device = await site.signInAgain(removed);
    await device.sync.syncNow();
    expect(await heldOf(device, projectId)).toEqual([]);
    expect((await readQueue(device.records))[0].title).toBe(
      'Change to defect: Cracked tile',
    );
  });

  test('can still send the photo of a record that arrived before the project was taken', async () => {
    const id = await raise(null);
    let uploads = false;
    const device = await deviceAs('member', limitedTo(projectId), {
      fetch: (url, init) =>
        url.endsWith('/files') && !uploads
          ? Promise.reject(new TypeError('Network request failed'))
          : fetch(url, init),
    });
    const photoId = await rectify(device, id);
    await device.sync.syncNow();
    await setAccess(device, limitedTo());

    uploads = true;
    await device.sync.syncNow();
    expect(await admin.one('file', photoId)).toMatchObject({ uploaded: true });
  });
});

test('a withdrawn defect is taken from its subcontractor with the project that it opened, and their note is kept', async () => {
  const tiler = await deviceAs('subcontractor');
  const id = await raise(tiler.account.memberId);
  await tiler.sync.syncNow();
  await rectify(tiler, id);

  await admin.update('defect', id, { withdrawn: true });
  await tiler.sync.syncNow();
  expect(await tiler.records.list(projectType)).toEqual([]);
  expect(await tiler.records.get(defectType, id)).toBeUndefined();
  expect(await readQueue(tiler.records)).toEqual([]);
  expect(await tiler.records.list(conflictType)).toMatchObject([
    {
      reason: 'after_withdrawal',
      other: { history: [{ note: 'Tile replaced' }] },
    },
  ]);

  await admin.update('defect', id, { withdrawn: false });
  await tiler.sync.syncNow();
  expect(await tiler.records.list(projectType)).toHaveLength(1);
  expect(await tiler.records.list(defectType)).toMatchObject([{ id }]);
});

describe('a defect that is reassigned while its subcontractor is offline', () => {
  let tiler, id;
  beforeEach(async () => {
    tiler = await deviceAs('subcontractor');
    id = await raise(tiler.account.memberId);
    await tiler.sync.syncNow();
  });

  test('keeps their note and photo as a conflict that they are told of, and that staff can apply', async () => {
    const photoId = await rectify(tiler, id);
    const other = await site.server.newMember(admin, 'subcontractor');
    await admin.update('defect', id, { assigneeMemberId: other.member.id });
    await tiler.sync.syncNow();

    const by = { unseenBy: tiler.account.memberId };
    expect(await tiler.records.list(conflictType, { by })).toHaveLength(1);
    expect(await readKeptTitle(tiler.records, id)).toBe('Cracked tile');
    expect(await readQueue(tiler.records)).toEqual([]);
    expect(await tiler.records.list(defectType)).toEqual([]);
    expect(await admin.one('file', photoId)).toMatchObject({ uploaded: true });
    expect(await other.one('defect', id)).toMatchObject({
      status: 'open',
      history: [],
    });
    expect(await other.all('conflict')).toEqual([]);

    const office = await site.deviceOf(admin);
    const [conflict] = await office.records.list(conflictType);
    expect(conflict).toMatchObject({
      reason: 'after_reassignment',
      otherBy: tiler.account.memberId,
    });
    await settleConflict(
      office.writer,
      conflict,
      await office.records.get(defectType, id),
    );
    await office.sync.syncNow();
    expect(await admin.one('defect', id)).toMatchObject({
      status: 'ready_for_check',
      history: [{ note: 'Tile replaced', photoIds: [photoId] }],
    });
  });

  test('takes nothing that was not theirs to change, or was written after it had gone', async () => {
    const { seq } = await tiler.records.get(defectType, id);
    await admin.update('defect', id, { assigneeMemberId: null });
    const api = await site.server.signIn(tiler.account.email);
    const history = [{ id: 'a', from: 'open', status: 'open', note: 'Late' }];
    for (const [payload, baseSeq] of [
      [{ title: 'Mine' }, seq],
      [{ history }, seq + 1000],
      [{ history }, undefined],
    ]) {
      expect(await api.update('defect', id, payload, baseSeq)).toMatchObject({
        status: 403,
      });
    }
    expect(await admin.all('conflict')).toEqual([]);
  });
});

describe('a deleted project', () => {
  const setStatus = status => admin.update('project', projectId, { status });

  test('leaves its subcontractors, keeps what they had done offline, and comes back if it is restored', async () => {
    const tiler = await deviceAs('subcontractor');
    const id = await raise(tiler.account.memberId);
    await tiler.sync.syncNow();
    const photoId = await rectify(tiler, id);
    await setStatus('deleted');
    const told = messagesOn(tiler);
    await tiler.sync.syncNow();
    expect(await heldOf(tiler, projectId)).toEqual([]);
    expect(told()).toMatch(/project has been deleted/);

    await setStatus('active');
    await tiler.sync.syncNow();
    expect(await tiler.records.get(defectType, id)).toMatchObject({
      status: 'ready_for_check',
    });
    expect(await admin.one('file', photoId)).toMatchObject({ uploaded: true });
  });

  test('takes no new work from a member who knows of it, and tells one who did not', async () => {
    const device = await deviceAs('member');
    const deliver = () =>
      device.writer.create(deliveryType, {
        projectId,
        supplier: 'Late Concrete',
        receivedAt: new Date().toISOString(),
      });
    await setStatus('deleted');
    await deliver();
    const told = messagesOn(device);
    await device.sync.syncNow();
    expect(told()).toMatch(/project has been deleted/);

    await expect(deliver()).rejects.toThrow('This project has been deleted');
    const [pushed] = await admin.push({
      op: 'create',
      table: 'defect',
      recordId: crypto.randomUUID(),
      payload: { projectId, title: 'Crack' },
    });
    expect(pushed).toMatchObject({ status: 403, code: 'project_deleted' });
    expect(await admin.all('delivery')).toHaveLength(1);
  });
});

test('drawings are fetched ahead for the projects opened in the last 30 days, the open one first', async () => {
  const ids = { old: projectId };
  const names = {};
  for (const name of ['old', 'earlier', 'never', 'open']) {
    ids[name] ??= await sampleProject(admin);
    const revision = await uploadedRevision(admin, ids[name], 'A');
    await admin.create('drawing', {
      projectId: ids[name],
      number: 'A-1',
      revisions: [revision],
    });
    names[revision.fileId] = name;
  }
  const device = await deviceAs('member');
  const open = (name, daysAgo) =>
    noteProjectOpened(
      device.db,
      ids[name],
      new Date(Date.now() - daysAgo * DAY_MS),
    );
  await open('old', 31);
  await open('earlier', 29);
  await open('open', 0);
  const fetching = jest.spyOn(device.files, 'fetchAhead');
  const expectFetched = (...order) =>
    eventually(() =>
      expect(fetching.mock.calls.map(([fileId]) => names[fileId])).toEqual(
        order,
      ),
    );

  const stop = keepDrawingsAtHand(device);
  await expectFetched('open', 'earlier');
  await open('never', 0);
  await expectFetched('open', 'earlier', 'never');
  await Promise.all(fetching.mock.results.map(result => result.value));
  stop();
});
