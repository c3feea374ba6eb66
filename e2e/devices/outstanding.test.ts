import { itpTemplateType, itpType, stageResultId } from '@site-records/domain';
import { defectFor } from '../../app/src/features/itp/application/defectFor';
import {
  countItps,
  findItps,
} from '../../app/src/features/itp/application/findItps';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import { cellState } from '../../app/src/features/itp/application/register';
import {
  attachToItp,
  recordWitness,
} from '../../app/src/features/itp/application/runItp';
import { startItps } from '../../app/src/features/itp/application/startItps';
import { readLot } from '../../server/src/features/itp/itpLot';
import { lotBadge } from '../../server/src/features/itp/summaryDocument';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';
import {
  closeDefect,
  stepDefect,
  syncInTurn,
  workOn,
} from '../support/inspector';

const site = setDevices();

const OUTSTANDING = 'Complete, 1 failed item outstanding';

const stage = (id, more) => ({
  id,
  title: id,
  items: [{ id: 'cover', text: 'Cover' }],
  ...more,
});

/** Two people on one lot, whose clocks run backwards. */
async function lot(stages = [stage('steel')]) {
  const admin = await site.server.newCompany();
  const job = await sampleJob(admin, stages);
  let clock = Date.now();
  const [a, b] = await Promise.all(
    [admin, await site.server.newMember(admin, 'member')].map(async api =>
      workOn(
        await site.deviceOf(api, { now: () => new Date((clock -= 1000)) }),
        job.itpId,
        stages[0].id,
      ),
    ),
  );
  const onServer = () =>
    readLot(site.server.context.ledger.read(admin.member.companyId), job.itpId);
  return { admin, job, a, b, onServer };
}

async function inspect(work, outcome) {
  await work.mark({ cover: outcome });
  await work.sign();
  return work;
}

test('an item that fails again after its defect was closed is outstanding', async () => {
  const { a, onServer } = await lot();
  await a.mark({ cover: 'fail' });
  await closeDefect(a.device, await a.raiseDefect('cover'));
  await a.mark({ cover: 'pass' });
  await inspect(a, 'fail');
  expect(await a.standing()).toBe(OUTSTANDING);
  await syncInTurn(a);
  expect((await onServer()).failures).toMatchObject([{ clearedBy: null }]);

  await closeDefect(a.device, await a.raiseDefect('cover'));
  expect(await a.standing()).toBe('Complete');
});

test('a pass from the original clears the Fail of its other re-inspection too, and the item is listed once', async () => {
  const { a, onServer } = await lot();
  await inspect(a, 'fail');
  const second = await inspect(await a.reinspect(), 'fail');
  await inspect(await a.reinspect(), 'pass');
  await syncInTurn(a);

  expect(await a.standing()).toBe('Complete');
  expect(await second.standing()).toBe('Complete');
  expect((await onServer()).failures).toMatchObject([
    { clearedBy: 'reinspection' },
  ]);
});

test('an item that was cleared and then fails on re-inspection is outstanding on the original', async () => {
  const { a, onServer } = await lot();
  await inspect(a, 'fail');
  const second = await inspect(await a.reinspect(), 'pass');
  await inspect(await second.reinspect('all'), 'fail');
  await syncInTurn(a);

  expect(await a.standing()).toBe(OUTSTANDING);
  expect(await second.standing()).toBe(OUTSTANDING);
  expect(lotBadge(await onServer())).toEqual({
    pill: OUTSTANDING,
    tone: 'fail',
  });
});

test('a note on a cleared item does not bring its Fail back, and reopening its defect does', async () => {
  const { a } = await lot([stage('steel'), stage('pour')]);
  const pour = a.in('pour');
  await a.mark({ cover: 'fail' });
  await pour.mark({ cover: 'fail' });
  await inspect(
    await a.reinspect([{ stageId: 'steel', itemId: 'cover' }]),
    'pass',
  );
  const defectId = await pour.raiseDefect('cover');
  await closeDefect(a.device, defectId);
  for (const work of [a, pour]) {
    await work.record({ itemId: 'cover', note: 'Chairs added' });
    await work.sign();
  }
  expect(await a.standing()).toBe('Complete');

  await stepDefect(a.device, defectId, { status: 'open', note: 'Still low' });
  expect(await a.standing()).toBe(OUTSTANDING);
  await closeDefect(a.device, defectId, '');
  expect(await a.standing()).toBe(OUTSTANDING);
});

test('a pass made offline does not clear a Fail that it never knew of, though it arrives later', async () => {
  const { a, b } = await lot();
  await inspect(await b.reinspect('all'), 'pass');
  await inspect(a, 'fail');
  await syncInTurn(a, b, a);

  expect(await a.standing()).toBe(OUTSTANDING);
  expect(await b.standing()).toBe(OUTSTANDING);
});

test('a pass clears a Fail that its author had changed, and that a signature then brought back', async () => {
  const { a, b } = await lot();
  await b.mark({ cover: 'fail' });
  await syncInTurn(b, a);
  await a.sign();
  await b.mark({ cover: 'pass' });
  await inspect(await b.reinspect('all'), 'pass');
  await syncInTurn(a, b, a);

  expect(await a.standing()).toBe('Complete');
});

test('a program that does not say what it knew clears what the server held', async () => {
  const { admin, job, a } = await lot();
  await inspect(a, 'fail');
  const again = await a.reinspect();
  await syncInTurn(a);
  await admin.push({
    ...job.signItem('steel', { itpId: again.itpId }),
    recordId: stageResultId(again.itpId, 'steel'),
  });
  await syncInTurn(a);

  expect(await a.standing()).toBe('Complete');
});

test('a re-inspection is not signed past a hold point that is unsigned, or signed only in part', async () => {
  const items = ['cover', 'laps'].map(id => ({ id, text: id }));
  const { admin, job, a } = await lot([
    stage('steel', { holdPoint: true, items }),
    stage('pour'),
  ]);
  await a.mark({ cover: 'fail' });
  await a.in('pour').mark({ cover: 'fail' });
  const again = await inspect(await a.reinspect(), 'pass');
  await again.in('pour').mark({ cover: 'pass' });
  const { reference } = await a.itp();
  await expect(again.in('pour').sign()).rejects.toThrow(
    `“steel” of ${reference} to be signed first`,
  );
  await syncInTurn(a);
  const pushed = await admin.push({
    ...job.signItem('pour', { itpId: again.itpId }),
    recordId: stageResultId(again.itpId, 'pour'),
  });
  expect(pushed).toMatchObject([{ status: 424 }]);

  await a.mark({ laps: 'pass' });
  await a.sign();
  await again.in('pour').sign();
  expect(await again.standing()).toBe('Complete');
});

test('a lot is at a hold point from when that stage is begun, whatever else is unsigned', async () => {
  const { job, a } = await lot([
    stage('base'),
    stage('steel', { holdPoint: true }),
  ]);
  const { projectId, templateId } = job;
  const { records } = a.device;
  const scope = { projectId, templateId };
  const [notBegun] = await startItps(a.device, scope, ['Lot 5']);
  await inspect(workOn(a.device, notBegun, 'base'), 'pass');
  await a.in('steel').mark({ cover: 'pass' });

  const held = await findItps(records, 30, scope, 'hold');
  expect(held.map(itp => itp.line.location)).toEqual(['Lot 4']);
  expect(await countItps(records, scope)).toMatchObject({ hold: 1, open: 2 });
  expect(cellState(held[0], 'steel')).toBe('hold');
  expect(cellState(await readStanding(records, notBegun), 'steel')).toBe(
    'blank',
  );
});

test.each([
  ['before', (a, b) => [b, a, b]],
  ['after', (a, b) => [a, b, a]],
])(
  'an unseen Fail that arrives %s the signature gives its defect its reading, note and photo',
  async (_, order) => {
    const { job, a, b } = await lot();
    const photoId = await b.device.files.keep(
      job.projectId,
      'photo',
      dataUri(await photoBytes()),
    );
    await b.record({ itemId: 'cover', photoIds: [photoId] });
    await b.mark({ cover: 'fail' });
    await b.record({ itemId: 'cover', note: 'Chairs crushed', reading: 22 });
    await inspect(a, 'pass');
    await syncInTurn(...order(a, b));

    const { failures } = await readStanding(a.device.records, job.itpId);
    expect(
      defectFor({ id: 'cover', text: 'Cover' }, failures[0].fails[0].unseen),
    ).toMatchObject({
      title: 'Cover · 22',
      note: 'Chairs crushed',
      photoIds: photoId,
    });
  },
);

test('a Fail that its author took back offline is not outstanding', async () => {
  const { a, b } = await lot();
  await b.mark({ cover: 'fail' });
  await b.mark({ cover: 'pass' });
  await inspect(a, 'pass');
  await syncInTurn(a, b, a);

  expect(await a.standing()).toBe('Complete');
});

test('an ITP with an attachment or a re-inspection is not withdrawn, and an attachment reopens one that was', async () => {
  const { admin, job, a, b } = await lot();
  const { projectId, templateId } = job;
  const withdraw = ({ device, itpId: id }) =>
    device.writer.update(itpType, { id, seq: 0 }, { withdrawn: true });
  await attachToItp(a.device, await a.itp(), {
    title: 'Docket',
    pdfId: null,
    photoIds: [
      await a.device.files.keep(
        projectId,
        'photo',
        dataUri(await photoBytes()),
      ),
    ],
  });
  await expect(withdraw(a)).rejects.toThrow('cannot be withdrawn');
  await withdraw(b);
  await syncInTurn(b, a, b);
  expect(await admin.one('itp', job.itpId)).toMatchObject({ withdrawn: false });
  expect(await b.standing()).toBe('Stage 1 of 1: steel');

  const [id] = await startItps(a.device, { projectId, templateId }, ['Lot 5']);
  const other = workOn(a.device, id, 'steel');
  await other.reinspect('all');
  await expect(withdraw(other)).rejects.toThrow('cannot be withdrawn');
});

test('a witness cannot have been notified in the future', async () => {
  const { a } = await lot();
  const notifying = async hoursAhead =>
    recordWitness(
      a.device,
      { itp: await a.itp(), stageId: 'steel' },
      {
        notified: 'Sample Engineer',
        notifiedAt: new Date(Date.now() + hoursAhead * 3_600_000).toISOString(),
      },
    );
  await expect(notifying(24)).rejects.toThrow('cannot be in the future');
  await notifying(-24);
});

test('no ITP is started on a retired template, but one started offline beforehand stands', async () => {
  const { admin, job, a, b } = await lot();
  const scope = { projectId: job.projectId, templateId: job.templateId };
  await a.device.writer.update(
    itpTemplateType,
    { id: job.templateId, seq: 0 },
    { status: 'removed' },
  );
  await expect(startItps(a.device, scope, ['Lot 5'])).rejects.toThrow(
    'is retired',
  );
  await startItps(b.device, scope, ['Lot 6']);
  await syncInTurn(a, b);
  await expect(
    admin.create('itp', { ...scope, location: 'Lot 7' }),
  ).rejects.toThrow('is retired');

  const itps = await admin.all('itp');
  expect(itps.map(itp => itp.location).sort()).toEqual(['Lot 4', 'Lot 6']);
  expect(itps[0].reference).toMatch(/^ITP-[2-9B-Z]{9}$/);
});
