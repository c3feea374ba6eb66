import { defectType } from '@site-records/domain';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';
import { sampleProject, tryCreating } from '../support/recordSteps';

const site = setDevices();

async function assignedDefect() {
  const admin = await site.server.newCompany();
  const projectId = await sampleProject(admin);
  const tiler = await site.server.newMember(admin, 'subcontractor');
  const id = await admin.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId: tiler.member.id,
  });
  const move = async (api, status, note) =>
    (await api.update('defect', id, { history: [{ status, note }] })).status;
  return { admin, tiler, projectId, id, move };
}

test('a defect closes only from ready for check, and reopens only with a note', async () => {
  const { admin, id, move } = await assignedDefect();
  expect(await move(admin, 'closed')).toBe(422);
  expect(await move(admin, 'in_progress')).toBe(200);
  expect(await move(admin, 'closed')).toBe(422);
  expect(await move(admin, 'ready_for_check')).toBe(200);
  expect(await move(admin, 'closed')).toBe(200);
  expect(await admin.one('defect', id)).toMatchObject({
    closedBy: admin.member.id,
    closedAt: expect.any(String),
  });
  expect(await move(admin, 'open', ' ')).toBe(422);
  expect(await move(admin, 'open', 'Cracked again')).toBe(200);
  expect(await admin.one('defect', id)).toMatchObject({
    status: 'open',
    closedBy: null,
    closedAt: null,
  });
});

test('the server lets a subcontractor see and advance only their own, and never close it', async () => {
  const { admin, tiler, projectId, id, move } = await assignedDefect();
  const otherId = await admin.create('defect', {
    projectId,
    title: 'Leaking tap',
  });
  expect((await tiler.all('defect')).map(defect => defect.id)).toEqual([id]);

  const refused = [
    await tiler.update('defect', otherId, { status: 'in_progress' }),
    await tiler.update('defect', id, { dueDate: '2090-01-01' }),
    await tryCreating(tiler, 'defect', { projectId, title: 'Mine' }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403]);
  expect(await move(tiler, 'ready_for_check')).toBe(200);
  expect(await move(tiler, 'closed')).toBe(403);
  expect((await tiler.update('defect', id, { status: 'closed' })).status).toBe(
    403,
  );
  expect(await move(tiler, 'open', 'Not done after all')).toBe(403);
  expect((await admin.one('defect', id)).status).toBe('ready_for_check');
});

test('a step taken offline on a defect since closed keeps its note and photo, and moves nothing', async () => {
  const { admin, tiler, projectId, id, move } = await assignedDefect();
  const phone = await site.deviceOf(tiler);
  const photoId = await phone.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
  );
  await updateDefect(phone, await phone.records.get(defectType, id), {
    status: 'ready_for_check',
    note: 'Replaced',
    photoIds: [photoId],
  });
  await move(admin, 'ready_for_check');
  await move(admin, 'closed');
  await phone.sync.syncNow();

  const { status, history } = await phone.records.get(defectType, id);
  expect(status).toBe('closed');
  expect(history.at(-1)).toMatchObject({
    status: 'closed',
    note: 'Replaced',
    photoIds: [photoId],
    by: tiler.member.id,
  });
  expect((await admin.one('file', photoId)).uploaded).toBe(true);
});

test('a whole history sent twice, with no ids, is kept once', async () => {
  const { admin, id } = await assignedDefect();
  const history = [
    { status: 'in_progress', at: '2027-01-06T08:00:00+11:00', note: '' },
  ];
  await admin.update('defect', id, { history });
  history.push({
    status: 'ready_for_check',
    at: '2027-01-06T09:00:00+11:00',
    note: 'Done',
  });
  await admin.update('defect', id, { history });
  expect(await admin.one('defect', id)).toMatchObject({
    status: 'ready_for_check',
    history: [{ status: 'in_progress' }, { note: 'Done' }],
  });
});

test('the assignee is told of a defect', async () => {
  const { admin, tiler, projectId } = await assignedDefect();
  const phone = await site.deviceOf(tiler);
  const heard = [];
  phone.notifier.register(message => heard.push(message));
  const id = await admin.create('defect', { projectId, title: 'Loose grate' });
  await admin.update('defect', id, { assigneeMemberId: tiler.member.id });
  await phone.sync.syncNow();
  expect(JSON.stringify(heard)).toContain('Loose grate');
});

test('an observation cannot link to a defect of another project', async () => {
  const { admin, projectId, id: defectId } = await assignedDefect();
  const observation = { type: 'quality', note: 'Drummy tiles', defectId };
  await admin.create('observation', { ...observation, projectId });
  const elsewhere = { ...observation, projectId: await sampleProject(admin) };
  expect((await tryCreating(admin, 'observation', elsewhere)).status).toBe(422);
});
