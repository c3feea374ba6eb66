import {
  actorOnDevice,
  addDays,
  conflictType,
  defectType,
  diaryDayId,
  memberType,
  siteDate,
  TODAY_SOURCES,
  todayDetail,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import { signOffDay } from '../../app/src/features/diary/application/writeDiary';
import { readLines } from '../../app/src/features/today/application/readLines';
import { setDevices, signatureOf } from '../support/devices';

const site = setDevices();

const today = siteDate(new Date().toISOString(), 'UTC');

async function linesOn(device) {
  const { records, account } = device;
  const actor = actorOnDevice(await records.get(memberType, account.memberId));
  const lines = [];
  for (const source of TODAY_SOURCES) {
    lines.push(...(await readLines(records, source, actor, new Date())));
  }
  return lines;
}

async function kindsOn(device) {
  await device.sync.syncNow();
  return (await linesOn(device)).map(line => line.kind);
}

async function job() {
  const admin = await site.server.newCompany();
  const projectId = await admin.create('project', { name: 'Harbour' });
  return { admin, projectId, office: await site.deviceOf(admin) };
}

test('a defect is on its assignee’s Today, then its checker’s, and goes when it is closed', async () => {
  const { admin, projectId, office } = await job();
  const tiler = await site.server.newMember(admin, 'subcontractor');
  const id = await admin.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId: tiler.member.id,
    dueDate: addDays(today, -2),
  });
  const phone = await site.deviceOf(tiler);
  expect(await kindsOn(phone)).toEqual(['defectToFix']);
  expect(await kindsOn(office)).toEqual(['defectWithOthers']);
  const [line] = await linesOn(office);
  expect(line).toMatchObject({ late: true, when: '2 days late' });
  expect(todayDetail(line)).toBe(`${line.waitingOn} · Harbour`);

  const move = (api, status) =>
    api.update('defect', id, { history: [{ status }] });
  await move(tiler, 'in_progress');
  await move(tiler, 'ready_for_check');
  expect(await kindsOn(phone)).toEqual([]);
  expect(await kindsOn(office)).toEqual(['defectToCheck']);
  await move(admin, 'closed');
  expect(await kindsOn(office)).toEqual([]);
});

test('a past day shows until it is signed on any device, and again with an addendum', async () => {
  const { admin, projectId, office } = await job();
  const date = addDays(today, -1);
  const deliver = (day, supplier) =>
    admin.create('delivery', {
      projectId,
      supplier,
      receivedAt: `${day}T00:00:01Z`,
    });
  const titles = async () =>
    (await kindsOn(office)) && (await linesOn(office)).map(one => one.title);
  await deliver(today, 'Today is not over');
  await deliver(addDays(today, -15), 'Left to the diary’s own list');
  await admin.create(
    'diaryDay',
    {
      projectId,
      date: addDays(today, -2),
      status: 'no_work',
    },
    diaryDayId(projectId, addDays(today, -2)),
  );
  expect(await titles()).toEqual([]);
  await deliver(date, 'Sample Concrete');
  expect(await titles()).toEqual([expect.stringMatching(/ is not signed$/)]);

  const phone = await site.deviceOf(admin);
  async function sign() {
    await phone.sync.syncNow();
    const day = await readSiteDay(phone.records, projectId, 'UTC', date);
    await signOffDay(phone, day, await signatureOf('Sample Admin'));
    await phone.sync.syncNow();
  }
  await sign();
  expect(await titles()).toEqual([]);
  await deliver(date, 'Sample Steel');
  expect(await titles()).toEqual([expect.stringMatching(/ has an addendum$/)]);
  await sign();
  expect(await titles()).toEqual([]);
});

test('a lost change shows to its author alone, until they have seen it', async () => {
  const { admin, projectId, office } = await job();
  const member = await site.server.newMember(admin, 'member');
  const id = await admin.create('defect', { projectId, title: 'Crack' });
  const phone = await site.deviceOf(member);
  await office.sync.syncNow();
  for (const [device, title] of [
    [phone, 'Long crack'],
    [office, 'Wide crack'],
  ]) {
    const seen = await device.records.get(defectType, id);
    await device.writer.update(defectType, seen, { title });
  }
  await phone.sync.syncNow();
  await office.sync.syncNow();
  const [conflict] = await office.records.list(conflictType);
  const [loser, winner] =
    conflict.otherBy === member.member.id ? [phone, office] : [office, phone];
  expect(await kindsOn(winner)).toEqual([]);
  expect(await kindsOn(loser)).toEqual(['lostChange']);
  await loser.writer.update(conflictType, conflict, { seenByAuthor: true });
  expect(await kindsOn(loser)).toEqual([]);
});

test('an RFI shows until it is answered, and never for a project that is archived or out of reach', async () => {
  const { admin, projectId, office } = await job();
  const member = await site.server.newMember(admin, 'member');
  const phone = await site.deviceOf(member);
  const ask = { projectId, question: 'Which grout?', requiredBy: today };
  const id = await admin.create('rfi', ask);
  expect(await kindsOn(phone)).toEqual(['rfiUnanswered']);
  expect(await linesOn(phone)).toMatchObject([{ when: 'Due today' }]);
  await admin.update('rfi', id, { response: 'Epoxy' });
  expect(await kindsOn(phone)).toEqual([]);

  await admin.create('rfi', ask);
  expect(await kindsOn(phone)).toEqual(['rfiUnanswered']);
  await admin.update('member', member.member.id, { allProjects: false });
  expect(await kindsOn(phone)).toEqual([]);
  expect(await kindsOn(office)).toEqual(['rfiUnanswered']);
  await admin.update('project', projectId, { status: 'archived' });
  expect(await kindsOn(office)).toEqual([]);
});
