import {
  conflictType,
  defectType,
  describeConflict,
  diaryDayId,
  itpStageResultType,
  itpTemplateType,
  itpType,
  stageResultId,
} from '@site-records/domain';
import { v5 } from 'uuid';
import {
  recordResults,
  startItp,
} from '../../app/src/features/itp/application/runItp';
import { settleConflict } from '../../app/src/infrastructure/records/settleConflict';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';

const site = setDevices();

let admin, job, defectId, first, second;
beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin);
  defectId = await admin.create('defect', {
    projectId: job.projectId,
    title: 'Cracked tile',
  });
  first = await site.deviceOf(admin);
  second = await site.deviceOf(
    await site.server.newMember(admin, 'admin', {
      displayName: 'Second Admin',
    }),
  );
});

/** Both walk back into signal, and must then show the same. Returns a table's records. */
async function meet(type) {
  for (const device of [first, second, first]) {
    await device.sync.syncNow();
  }
  const [shown, alsoShown] = await Promise.all(
    [first, second].map(async ({ records }) =>
      (await records.list(type)).sort((a, b) => a.id.localeCompare(b.id)),
    ),
  );
  expect(shown).toEqual(alsoShown);
  return shown;
}

const editDefect = async ({ writer, records }, patch) =>
  writer.update(defectType, await records.get(defectType, defectId), patch);

test('derived ids are the UUID v5 that any program can work out', () => {
  expect(stageResultId(job.itpId, 'set-out')).toBe(v5('set-out', job.itpId));
  expect(diaryDayId(job.projectId, '2027-01-06')).toBe(
    v5('2027-01-06', job.projectId),
  );
});

test('changes to different fields both apply, and a change that was seen is no conflict', async () => {
  await editDefect(first, { title: 'Two cracked tiles' });
  await editDefect(second, { location: 'Unit 3' });
  expect(await meet(defectType)).toMatchObject([
    { title: 'Two cracked tiles', location: 'Unit 3' },
  ]);
  await editDefect(second, { title: 'Three cracked tiles' });
  expect(await meet(conflictType)).toEqual([]);
});

test.each([
  ['keeping what stands', false, 'Unit 4'],
  ['taking the other value', true, 'Unit 3'],
])(
  'on one field the later arrival wins, and the conflict is settled by %s',
  async (_how, restoring, location) => {
    await editDefect(second, { location: 'Unit 4' });
    await editDefect(first, { location: 'Unit 3' });
    const [conflict] = await meet(conflictType);
    expect(await describeConflict(first.records, conflict)).toMatchObject({
      title: 'Location',
      standing: { caption: 'On the record · Second Admin', lines: ['Unit 4'] },
      other: { caption: 'Not applied · Sample Admin', lines: ['Unit 3'] },
    });

    const defect = await first.records.get(defectType, defectId);
    await settleConflict(
      first.writer,
      conflict,
      restoring ? defect : undefined,
    );
    expect(await meet(defectType)).toMatchObject([{ location }]);
    expect(await meet(conflictType)).toMatchObject([
      {
        status: 'settled',
        settledBy: admin.member.id,
        standing: 'Unit 4',
        other: 'Unit 3',
      },
    ]);
  },
);

test('results merge by item and by field: photos add up, and Fail stands', async () => {
  const stage = {
    itp: await first.records.get(itpType, job.itpId),
    stageId: 'set-out',
  };
  const photo = dataUri(await photoBytes());
  const photoIds = await Promise.all(
    [first, second].map(({ files }) =>
      files.keep(job.projectId, 'photo', photo),
    ),
  );
  await recordResults(first, stage, [
    { itemId: 'grid', outcome: 'fail', photoIds: [photoIds[0]] },
  ]);
  await recordResults(second, stage, [
    {
      itemId: 'grid',
      outcome: 'pass',
      note: 'Out by 8 mm',
      photoIds: [photoIds[1]],
    },
    { itemId: 'levels', outcome: 'na' },
  ]);
  expect(await meet(itpStageResultType)).toMatchObject([
    {
      results: [
        { outcome: 'fail', note: 'Out by 8 mm', photoIds },
        { outcome: 'na' },
      ],
    },
  ]);
});

test('two offline saves of a template are both kept, and each ITP gets the version that it followed', async () => {
  const { projectId, templateId } = job;
  const itpIds = [];
  for (const [device, text] of [
    [first, 'Check laps'],
    [second, 'Check chairs'],
  ]) {
    const template = await device.records.get(itpTemplateType, templateId);
    const stages = [{ id: 'a', title: 'Steel', items: [{ id: '1', text }] }];
    await device.writer.update(itpTemplateType, template, { stages });
    itpIds.push(
      await startItp(device, { projectId, templateId, location: text }),
    );
  }
  const itps = await meet(itpType);
  expect(itpIds.map(id => itps.find(itp => itp.id === id))).toMatchObject([
    { templateVersion: 2, stages: [{ items: [{ text: 'Check laps' }] }] },
    { templateVersion: 3, stages: [{ items: [{ text: 'Check chairs' }] }] },
  ]);
  expect(await admin.all('itpTemplateVersion')).toHaveLength(3);
});

describe.each([
  ['a stage that is new to them', false],
  ['a stage that they have pulled', true],
])('two people each fail an item of %s', (_stage, begun) => {
  test.each([0, 1])(
    'and when person %i passes it, the other’s Fail stands',
    async passer => {
      const people = [admin, await site.server.newMember(admin, 'member')];
      const id = stageResultId(job.itpId, 'set-out');
      const record = (person, itemId, outcome, baseSeq) =>
        person.update(
          'itpStageResult',
          id,
          {
            itpId: job.itpId,
            stageId: 'set-out',
            results: [{ itemId, outcome }],
          },
          baseSeq,
        );
      await (begun && record(admin, 'levels', 'pass', 0));
      await first.sync.syncNow();
      const { seq = 0 } =
        (await first.records.get(itpStageResultType, id)) ?? {};
      await record(people[0], 'grid', 'fail', seq);
      await record(people[1], 'grid', 'fail', seq);
      await record(people[passer], 'grid', 'pass', seq);

      expect((await admin.one('itpStageResult', id)).results).toContainEqual(
        expect.objectContaining({ itemId: 'grid', outcome: 'fail' }),
      );
      expect(await admin.all('conflict')).toMatchObject([
        { other: 'pass', standingBy: people[1 - passer].member.id },
      ]);
    },
  );
});

describe('after a restore', () => {
  const crew = people => ({ crews: [{ id: 'a', company: 'Tilers', people }] });
  const reading = value => ({ results: [{ itemId: 'grid', reading: value }] });
  const edits = {
    'a field': () => ({
      table: 'defect',
      id: defectId,
      setting: n => ({ title: `${n} cracked tiles` }),
    }),
    'an item result': () => ({
      table: 'itpStageResult',
      id: stageResultId(job.itpId, 'set-out'),
      setting: n => ({ itpId: job.itpId, stageId: 'set-out', ...reading(n) }),
    }),
    'a crew': () => ({
      table: 'diaryDay',
      id: diaryDayId(job.projectId, '2027-01-06'),
      setting: n => ({
        projectId: job.projectId,
        date: '2027-01-06',
        ...crew(n),
      }),
    }),
  };

  test.each(Object.keys(edits))(
    'a resent edit to %s does not silently replace the one that undid it',
    async name => {
      const { table, id, setting } = edits[name]();
      const other = await site.server.newMember(admin, 'member');
      await admin.update(table, id, setting(3));
      await other.update(table, id, setting(3), 0);
      await admin.update(table, id, setting(4), 0);
      const conflicts = await admin.all('conflict');
      expect(conflicts).toMatchObject([{ otherBy: other.member.id }]);
      expect(conflicts[0].restore).toMatchObject(
        Object.fromEntries(Object.entries(setting(3)).slice(-1)),
      );
    },
  );
});
