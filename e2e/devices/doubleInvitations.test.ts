import { defectType, memberType } from '@site-records/domain';
import { readQueue } from '../../app/src/features/sync/application/readQueue';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices } from '../support/devices';

const site = setDevices();

const EMAIL = 'tiler@example.com';

/** Offline, an admin invites a subcontractor and gives them a defect. Another admin invites them first. */
async function inviteTwice(theirs, replaced) {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  const other = await site.server.newMember(admin, 'admin');
  const device = await site.deviceOf(other, replaced);
  const assigneeMemberId = await device.writer.create(memberType, {
    email: 'Tiler@example.com',
    role: 'subcontractor',
  });
  const defect = { projectId, title: 'Cracked tile', assigneeMemberId };
  const defectId = await device.writer.create(defectType, defect);
  const memberId = await admin.create('member', { email: EMAIL, ...theirs });
  await device.sync.syncNow();
  expect(await device.records.get(defectType, defectId)).toMatchObject({
    assigneeMemberId: memberId,
  });
  return { device, memberId };
}

test('the defect reaches the person, and nothing is left to attend to', async () => {
  const { device, memberId } = await inviteTwice({ role: 'subcontractor' });
  await device.sync.syncNow();
  expect(await readQueue(device.records)).toEqual([]);
  const tiler = await site.server.signIn(EMAIL);
  expect(await tiler.all('defect')).toMatchObject([
    { title: 'Cracked tile', assigneeMemberId: memberId },
  ]);
});

test('an invitation that differed is shown to its author', async () => {
  const { device } = await inviteTwice({ role: 'member' });
  await device.sync.syncNow();
  expect(await readQueue(device.records)).toMatchObject([
    {
      needsAttention: true,
      lastError: expect.stringContaining(`had already invited ${EMAIL}`),
    },
  ]);
});

test('the defect stays on the device if the pull comes before the push', async () => {
  const fetchAllButPushes = (url, init) =>
    url.endsWith('/sync/push')
      ? Promise.reject(new Error('No signal'))
      : fetch(url, init);
  await inviteTwice({ role: 'subcontractor' }, { fetch: fetchAllButPushes });
});
