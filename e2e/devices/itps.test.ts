import {
  conflictType,
  defectType,
  itpType,
  safetyWalkType,
} from '@site-records/domain';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import {
  recordWalkResults,
  signWalk,
  startWalk,
} from '../../app/src/features/walks/application/walks';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices, signatureOf } from '../support/devices';
import { syncInTurn, workOn } from '../support/inspector';

const site = setDevices();

const stageId = 'pre-pour';

const stagesWith = more => [
  {
    id: stageId,
    title: 'Pre-pour',
    items: [
      { id: 'cover', text: 'Cover' },
      { id: 'laps', text: 'Laps' },
    ],
    ...more,
  },
];

async function twoPeople(more) {
  const admin = await site.server.newCompany();
  const job = await sampleJob(admin, stagesWith(more));
  const a = workOn(await site.deviceOf(admin), job.itpId, stageId);
  const b = workOn(
    await site.deviceOf(await site.server.newMember(admin, 'member')),
    job.itpId,
    stageId,
  );
  return { admin, job, a, b };
}

const PASSED = { cover: 'pass', laps: 'pass' };

test.each([
  ['before', (a, b) => [b, a, b]],
  ['after', (a, b) => [a, b, a]],
])(
  'a Fail that arrives %s a signature that never saw it is outstanding until its defect is closed',
  async (_, order) => {
    const { job, a, b } = await twoPeople();
    await b.mark({ cover: 'fail' });
    await a.mark(PASSED);
    await a.sign();
    await syncInTurn(...order(a, b));

    expect((await b.stage()).results.map(result => result.outcome)).toEqual([
      'pass',
      'pass',
    ]);
    expect(
      (await readStanding(a.device.records, job.itpId)).conflictedStageIds,
    ).toEqual([stageId]);
    const { records, writer } = a.device;
    for (const conflict of await records.list(conflictType)) {
      await writer.update(conflictType, conflict, { status: 'settled' });
    }
    expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
    expect(await b.standing()).toBe('Complete, 1 failed item outstanding');

    const id = await writer.create(defectType, {
      projectId: job.projectId,
      title: 'Low cover',
      sourceItpId: job.itpId,
      sourceStageId: stageId,
      sourceItemId: 'cover',
    });
    await writer.update(
      defectType,
      { id, seq: 0 },
      { status: 'ready_for_check' },
    );
    expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
    await writer.update(defectType, { id, seq: 0 }, { status: 'closed' });
    expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
    await writer.update(
      defectType,
      { id, seq: 0 },
      { history: [{ status: 'closed', note: 'Chairs added' }] },
    );
    expect(await a.standing()).toBe('Complete');
  },
);

test('a failed item is cleared only by a re-inspection that passes it and is signed', async () => {
  const { a, b } = await twoPeople();
  await a.mark({ cover: 'fail', laps: 'pass' });
  await a.sign();
  const second = await a.reinspect();
  await second.mark({ cover: 'fail' });
  await second.sign();
  const third = await second.reinspect();
  await third.mark({ cover: 'pass' });
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');

  await third.sign();
  await syncInTurn(a, b);
  expect(await b.standing()).toBe('Complete');
  expect(await second.standing()).toBe('Complete');
  expect(
    (await b.device.records.list(itpType)).map(itp => [
      itp.templateVersion,
      itp.stages[0].items.length,
    ]),
  ).toEqual([
    [1, 2],
    [1, 1],
    [1, 1],
  ]);
});

test('a re-inspection does not clear a Fail that was recorded after it', async () => {
  const { a } = await twoPeople();
  const again = await a.reinspect('all');
  await again.mark(PASSED);
  await again.sign();
  await a.mark({ cover: 'fail', laps: 'pass' });
  await a.sign();

  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
});

test('a signature made offline reopens an ITP that someone withdrew meanwhile', async () => {
  const { admin, job, a, b } = await twoPeople();
  await b.device.writer.update(
    itpType,
    { id: job.itpId, seq: 0 },
    { withdrawn: true },
  );
  await a.mark(PASSED);
  await a.sign();
  await syncInTurn(b, a, b);

  expect(await b.standing()).toBe('Complete');
  expect(await admin.all('itp')).toMatchObject([
    { status: 'complete', withdrawn: false },
  ]);
});

test('a withdrawal made offline hides nothing that someone recorded meanwhile', async () => {
  const { job, a, b } = await twoPeople();
  await a.device.writer.update(
    itpType,
    { id: job.itpId, seq: 0 },
    { withdrawn: true },
  );
  await b.mark(PASSED);
  await syncInTurn(b, a, b);

  expect(await a.standing()).toBe('Stage 1 of 1: Pre-pour');
  expect(await b.standing()).toBe('Stage 1 of 1: Pre-pour');
});

test('a note still being typed on a walk when another device signs it is kept', async () => {
  const { admin, job, a, b } = await twoPeople();
  const [{ items }] = stagesWith({});
  const id = await startWalk(a.device, job.projectId, {
    id: null,
    name: 'Weekly',
    items,
  });
  await syncInTurn(a, b);
  const seen = await b.device.records.get(safetyWalkType, id);
  const results = items.map(item => ({ itemId: item.id, outcome: 'pass' }));
  await signWalk(
    a.device,
    seen,
    { results, seq: seen.seq },
    await signatureOf('Sample Admin'),
  );
  await syncInTurn(a, b);
  await recordWalkResults(b.device, seen, [{ itemId: 'laps', note: 'Torn' }]);
  await syncInTurn(b);

  expect(await admin.all('conflict')).toMatchObject([
    { reason: 'after_signing', other: { results: [{ note: 'Torn' }] } },
  ]);
});

test('the server refuses a re-inspection whose wording was altered', async () => {
  const { admin, job } = await twoPeople();
  const { projectId, templateId, itpId } = job;
  const payload = {
    projectId,
    templateId,
    location: 'Lot 4',
    previousItpId: itpId,
    reinspectionScope: 'failed',
    stages: stagesWith({ title: 'Easier' }),
  };
  const [result] = await admin.push({
    op: 'create',
    table: 'itp',
    recordId: crypto.randomUUID(),
    payload,
  });
  expect(result.status).toBe(422);
});

test('a change on another device clears a countersignature, and the stage cannot be signed without one', async () => {
  const { admin, job, a, b } = await twoPeople({
    countersigners: ['Engineer'],
  });
  await a.mark(PASSED);
  await syncInTurn(a, b);
  await a.countersign();
  await b.mark({ laps: 'na' });
  await syncInTurn(b, a);

  expect(await a.stage()).toMatchObject({
    countersignatures: [],
    clearedCountersignatures: [{ name: 'Sample Engineer' }],
  });
  await expect(a.sign()).rejects.toThrow(
    'must be countersigned first: Engineer',
  );
  expect(await admin.push(job.signItem(stageId))).toMatchObject([
    { status: 422 },
  ]);
});

test('a stage countersigned and signed offline stands as both saw it', async () => {
  const { admin, a, b } = await twoPeople({ countersigners: ['Engineer'] });
  await a.mark(PASSED);
  await syncInTurn(a, b);
  await a.countersign();
  await a.sign();
  await b.mark({ laps: 'na' });
  await syncInTurn(b, a);

  expect(await admin.all('itpStageResult')).toMatchObject([
    {
      locked: true,
      results: [{ outcome: 'pass' }, { outcome: 'pass' }],
      countersignatures: [{ name: 'Sample Engineer' }],
      clearedCountersignatures: [],
    },
  ]);
  expect(await admin.all('conflict')).toMatchObject([
    { reason: 'results_changed', status: 'settled', seenByAuthor: true },
    { reason: 'unseen_by_signer', other: 'na' },
  ]);
});
