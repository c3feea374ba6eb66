import {
  conflictType,
  defectType,
  describeConflict,
  diaryDayType,
  itpStageResultType,
  itpTemplateType,
  itpType,
  projectType,
  resultsFingerprint,
  rfiType,
  siteDate,
  stageResultId,
} from '@site-records/domain';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { writeOnDay } from '../../app/src/features/diary/application/writeDiary';
import { readRegister } from '../../app/src/features/inductions/application/readInductions';
import {
  moveWorker,
  recognisePass,
} from '../../app/src/features/inductions/application/workGate';
import {
  countersign,
  recordResults,
  recordWitness,
  signStage,
} from '../../app/src/features/itp/application/runItp';
import { settleConflict } from '../../app/src/infrastructure/records/settleConflict';
import {
  sampleInduction,
  webVisitor,
} from '../../server/src/testing/sampleInduction';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices, signatureOf } from '../support/devices';

const site = setDevices();

let admin, job, ann, bob;
beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin);
  ann = await site.deviceOf(admin);
  bob = await site.deviceOf(await site.server.newMember(admin, 'member'));
});

/** They find signal in this order, and then each hears of the rest. */
async function syncing(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync.syncNow();
  }
}

/** The conflicts that a device has still to show its member as their own loss. */
const toldTo = ({ records, account }) =>
  records.list(conflictType, { by: { unseenBy: account.memberId } });

describe('a signature', () => {
  const read = ({ records }) =>
    records.get(itpStageResultType, stageResultId(job.itpId, 'set-out'));
  const stage = async device => ({
    itp: await device.records.get(itpType, job.itpId),
    stageId: 'set-out',
    seen: await read(device),
  });
  const record = async (device, result) =>
    recordResults(device, await stage(device), [{ itemId: 'grid', ...result }]);
  const sign = async (device, shown) =>
    signStage(device, shown ?? (await stage(device)), await signatureOf('Ann'));
  async function takeEngineers(device) {
    const inHand = await stage(device);
    const who = {
      party: 'Engineer',
      name: 'Eve',
      company: 'Co',
      role: 'CPEng',
    };
    const covers = resultsFingerprint(inHand.seen.results);
    await countersign(device, inHand, { ...who, covers }, await signatureOf());
  }
  const witness = attendance => ({
    notified: 'The certifier',
    notifiedAt: '2026-03-02T00:00:00.000Z',
    attendance,
  });

  beforeEach(async () => {
    const results = ['grid', 'levels'].map(itemId => ({
      itemId,
      outcome: 'pass',
    }));
    await recordResults(ann, await stage(ann), results);
    await syncing(ann, bob);
  });

  test('keeps a countersignature that it had not seen, for the same results', async () => {
    await takeEngineers(bob);
    await sign(ann);
    await syncing(bob, ann);
    expect(await read(ann)).toMatchObject({
      locked: true,
      countersignatures: [{ name: 'Eve' }],
    });
    expect(await admin.all('conflict')).toEqual([]);
  });

  test.each([
    ['before it', () => [bob, ann], 'unseen_by_signer'],
    ['after it', () => [ann, bob], 'after_signing'],
  ])(
    'of other results makes a conflict of a countersignature that arrives %s',
    async (_when, order, reason) => {
      await takeEngineers(bob);
      const shown = await stage(ann);
      shown.seen.results[0].note = 'Reset';
      await sign(ann, shown);
      await syncing(...order());
      expect((await read(bob)).countersignatures).toEqual([]);
      expect(await toldTo(bob)).toMatchObject([
        { reason, other: { countersignatures: [{ name: 'Eve' }] } },
      ]);
      expect(await toldTo(ann)).toEqual([]);
    },
  );

  test('need not come for a countersignature of results that had changed to be a conflict', async () => {
    await takeEngineers(bob);
    await record(ann, { outcome: 'na' });
    await syncing(ann, bob);
    expect(await toldTo(bob)).toMatchObject([{ reason: 'results_changed' }]);
  });

  test.each([[null], ['awaited']])(
    'keeps a witness record that arrives while the sign sheet is open on %s',
    async attendance => {
      if (attendance) {
        await recordWitness(ann, await stage(ann), witness(attendance));
        await syncing(ann, bob);
      }
      const shown = await stage(ann);
      await recordWitness(bob, await stage(bob), witness('attended'));
      await syncing(bob, ann);
      await sign(ann, shown);
      await syncing(ann);
      expect(await read(ann)).toMatchObject({
        locked: true,
        witness: { attendance: 'attended' },
      });
      expect(await admin.all('conflict')).toEqual([]);
    },
  );

  test('leaves out a wrong countersigner who was withdrawn, and overrules a withdrawal that it had not seen', async () => {
    await takeEngineers(bob);
    await syncing(bob, ann);
    const seen = await read(bob);
    const [{ id }] = seen.countersignatures;
    await bob.writer.update(itpStageResultType, seen, {
      withdrawPart: { id, reason: 'Wrong engineer' },
    });
    expect(await read(bob)).toMatchObject({
      countersignatures: [],
      clearedCountersignatures: [],
      withdrawnParts: [{ id }],
    });
    await sign(ann);
    await syncing(bob, ann);
    expect(await read(bob)).toMatchObject({
      countersignatures: [{ id }],
      withdrawnParts: [],
    });
    const [conflict] = await toldTo(bob);
    expect((await describeConflict(bob.records, conflict)).other.lines).toEqual(
      [expect.stringMatching(/^Withdraw: .*Engineer · Wrong engineer$/)],
    );
  });

  test('tells someone who had cleared a result, or removed a photo, that it stands', async () => {
    const photo = dataUri(await photoBytes());
    const id = await ann.files.keep(job.projectId, 'photo', photo);
    await record(ann, { photoIds: [id] });
    await syncing(ann, bob);
    await record(bob, { outcome: null, removedPhotoIds: [id] });
    await sign(ann);
    await syncing(bob, ann);
    expect((await read(bob)).results[0]).toMatchObject({
      outcome: 'pass',
      photoIds: [id],
    });
    expect((await toldTo(bob)).map(({ label }) => label).sort()).toEqual([
      'Outcome',
      'Photos',
    ]);
  });
});

describe('a defect', () => {
  let tiler, id;
  const read = ({ records }) => records.get(defectType, id);
  const step = async (device, status, note) =>
    updateDefect(device, await read(device), { status, note });

  beforeEach(async () => {
    const api = await site.server.newMember(admin, 'subcontractor');
    id = await admin.create('defect', {
      projectId: job.projectId,
      title: 'Cracked tile',
      location: 'Unit 3',
      assigneeMemberId: api.member.id,
    });
    tiler = await site.deviceOf(api);
    await syncing(ann, bob);
  });

  test('marked ready offline is ready, though someone has started work on it', async () => {
    await step(tiler, 'ready_for_check');
    await step(ann, 'in_progress');
    await syncing(ann, tiler);
    expect(await read(ann)).toMatchObject({
      status: 'ready_for_check',
      history: [{ from: 'open' }, { from: 'in_progress' }],
    });
    expect(await admin.all('conflict')).toEqual([]);
  });

  test.each([
    ['Close', () => [ann, bob], []],
    ['Reopen', () => [bob, ann], [{ reason: 'moved_on', other: 'closed' }]],
  ])(
    'that one closes and another reopens is open, when %s arrives first',
    async (_first, order, told) => {
      await step(ann, 'ready_for_check');
      await syncing(ann, bob);
      await step(ann, 'closed');
      await step(bob, 'open', 'Still cracked');
      await syncing(...order());
      expect(await read(ann)).toMatchObject({ status: 'open', closedAt: null });
      expect(await toldTo(ann)).toMatchObject(told);
    },
  );

  test('tells its subcontractor of a step that came too late, and keeps their note', async () => {
    await step(tiler, 'in_progress', 'Tiles ordered');
    await step(ann, 'ready_for_check');
    await step(ann, 'closed');
    await syncing(ann, tiler);
    expect((await read(tiler)).history.at(-1).note).toBe('Tiles ordered');
    const [conflict] = await toldTo(tiler);
    expect(await describeConflict(tiler.records, conflict)).toMatchObject({
      standing: { lines: ['Closed'] },
      other: { lines: ['In progress'] },
    });
    await expect(settleConflict(tiler.writer, conflict)).rejects.toThrow();

    await tiler.writer.update(conflictType, conflict, { seenByAuthor: true });
    await syncing(tiler);
    expect(await toldTo(tiler)).toEqual([]);
    expect(await admin.all('conflict')).toMatchObject([{ status: 'open' }]);
  });

  test("lets its subcontractor withdraw their own photo, and nobody else's", async () => {
    const added = [];
    for (const device of [ann, tiler]) {
      const photo = dataUri(await photoBytes());
      const photoIds = [await device.files.keep(job.projectId, 'photo', photo)];
      await updateDefect(device, await read(device), { photoIds });
      added.push(...photoIds);
    }
    await syncing(ann, tiler);
    const withdraw = async photoId =>
      tiler.writer.update(defectType, await read(tiler), {
        withdrawPart: { id: photoId, reason: 'Wrong unit' },
      });
    await expect(withdraw(added[0])).rejects.toThrow('only your own');
    await withdraw(added[1]);
    await syncing(tiler, ann);
    expect((await read(ann)).history.map(entry => entry.photoIds)).toEqual([
      [added[0]],
      [],
    ]);
  });

  test.each([
    ['clearing', () => [ann, bob], 'Unit 4'],
    ['change', () => [bob, ann], ''],
  ])(
    'has a conflict over a field that one clears and another changes, when the %s arrives first',
    async (_first, order, location) => {
      await ann.writer.update(defectType, await read(ann), { location: '' });
      await bob.writer.update(defectType, await read(bob), {
        location: 'Unit 4',
      });
      const [loser, winner] = order();
      await syncing(loser, winner);
      expect(await read(loser)).toMatchObject({ location });
      expect(await toldTo(winner)).toEqual([]);

      // The loser is told even if it is settled before they look.
      const [conflict] = await toldTo(loser);
      await settleConflict(winner.writer, conflict);
      await syncing(winner, loser);
      expect(await toldTo(loser)).toMatchObject([{ status: 'settled' }]);
      await loser.writer.update(conflictType, conflict, { seenByAuthor: true });
      await syncing(loser);
      expect(await admin.all('conflict')).toMatchObject([
        { settledBy: winner.account.memberId, seenByAuthor: true },
      ]);
    },
  );
});

test('someone who blanks the answer of an RFI that has been closed is told once, and shown what they did', async () => {
  const id = await admin.create('rfi', {
    projectId: job.projectId,
    question: 'Which lintel?',
    requiredBy: '2026-03-09',
    response: 'The 150 PFC',
  });
  await syncing(bob);
  const told = jest.fn();
  bob.notifier.register(told);
  await bob.writer.update(rfiType, await bob.records.get(rfiType, id), {
    response: '',
  });
  await admin.update('rfi', id, { status: 'closed' });
  await syncing(bob);
  const [conflict] = await toldTo(bob);
  await admin.update('conflict', conflict.id, { status: 'settled' });
  await syncing(bob);

  expect(told.mock.calls).toEqual([[expect.stringMatching(/did not apply/)]]);
  expect((await bob.records.get(rfiType, id)).response).toBe('The 150 PFC');
  expect(await describeConflict(bob.records, conflict)).toMatchObject({
    other: { lines: ['Response: Empty'] },
    restorable: false,
  });
});

test('two people who each write something else on a new diary day have no conflict', async () => {
  const day = { projectId: job.projectId, date: '2026-03-02', seq: 0 };
  await writeOnDay(ann, day, { weather: 'Rain' });
  await writeOnDay(bob, day, { workforce: 9 });
  await syncing(ann, bob);
  expect(await ann.records.list(diaryDayType)).toMatchObject([
    { weather: 'Rain', workforce: 9 },
  ]);
  expect(await admin.all('conflict')).toEqual([]);
});

test('a worker who went out and in on the web is signed out by a phone that had no signal', async () => {
  const { projectId, path } = await sampleInduction(admin);
  const worker = webVisitor(site.server.url + path);
  await worker.induct('Worker One');
  await syncing(bob);
  await worker.open({ do: 'signOut' });
  await worker.open({ do: 'signIn' });
  expect(await admin.all('siteAttendance')).toHaveLength(2);

  const project = await bob.records.get(projectType, projectId);
  const passId = await recognisePass(bob, project, worker.passCode());
  await moveWorker(bob, project, passId, 'out');
  await syncing(bob);
  const now = new Date().toISOString();
  const today = siteDate(now, project.timeZone);
  const { people } = await readRegister(bob.records, projectId, today, now);
  expect(people).toMatchObject([{ presence: 'signed_out' }]);
});

test("a template's conflict is a short list of differences, which only an admin settles", async () => {
  const other = await site.deviceOf(
    await site.server.newMember(admin, 'admin'),
  );
  const save = async (device, change) => {
    const template = await device.records.get(itpTemplateType, job.templateId);
    change(template.stages);
    await device.writer.update(itpTemplateType, template, {
      stages: template.stages,
    });
  };
  await save(ann, stages => (stages[0].items[1].text = 'Levels within 5 mm'));
  await save(other, stages => stages.pop());
  await syncing(ann, other, bob);

  const [conflict] = await toldTo(ann);
  const { standing, other: lost } = await describeConflict(
    ann.records,
    conflict,
  );
  expect([standing.lines, lost.lines]).toEqual([
    [expect.stringMatching(/: Levels checked$/), 'Lacks Pre-pour'],
    [expect.stringMatching(/: Levels within 5 mm$/), 'Has Pre-pour'],
  ]);
  await expect(settleConflict(bob.writer, conflict)).rejects.toThrow(
    'Only an admin',
  );
  const member = await site.server.newMember(admin, 'member');
  for (const payload of [{ status: 'settled' }, { seenByAuthor: true }]) {
    expect((await member.update('conflict', conflict.id, payload)).status).toBe(
      403,
    );
  }
  await settleConflict(ann.writer, conflict);
  expect(await toldTo(ann)).toEqual([]);
});
