import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { diaryDayId, stageResultId } from '@site-records/domain';
import { sampleJob } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';

let server, admin, supervisor, job;
beforeAll(async () => {
  server = await testServer();
});
beforeEach(async () => {
  admin = await server.newCompany();
  supervisor = await server.newMember(admin, 'member');
  job = await sampleJob(admin);
});
afterAll(() => server.stop());

const statuses = results => results.map(result => result.status);
const setOut = () =>
  admin.one('itpStageResult', stageResultId(job.itpId, 'set-out'));
const delivery = (more = {}) => ({
  op: 'create',
  table: 'delivery',
  recordId: randomUUID(),
  payload: {
    projectId: job.projectId,
    supplier: 'Sample Concrete',
    receivedAt: '2027-01-06T09:05:00+11:00',
    ...more,
  },
});

test('a create takes its defaults, and the server says who made it', async () => {
  const id = await admin.create('project', {
    name: 'Hall',
    createdBy: randomUUID(),
  });
  expect(await admin.one('project', id)).toMatchObject({
    status: 'active',
    inductionCode: expect.stringMatching(/^[A-Z2-9]{12}$/),
    createdBy: admin.member.id,
    companyId: admin.member.companyId,
  });
});

test('an update changes only what it names', async () => {
  const before = await admin.one('project', job.projectId);
  await admin.update('project', job.projectId, { name: 'Renamed' });
  expect(await admin.one('project', job.projectId)).toEqual({
    ...before,
    name: 'Renamed',
    edits: [expect.objectContaining({ path: 'name', now: 'Renamed' })],
    seq: expect.any(Number),
  });
});

test('five copies of an item at once make one record', async () => {
  const item = { id: randomUUID(), ...delivery() };
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => admin.push(item)),
  );
  expect(statuses(replies.flat())).toEqual([200, 200, 200, 200, 200]);
  expect(await admin.all('delivery')).toHaveLength(1);
});

test.each([
  [{ op: 'delete' }, 'op'],
  [{ op: undefined }, 'op'],
  [{ table: 'deli\0very' }, 'table'],
  [{ recordId: randomUUID().toUpperCase() }, 'recordId'],
  [{ payload: [] }, 'payload'],
  [{ payload: { createdAt: 'today' } }, 'createdAt'],
  [{ baseSeq: -1 }, 'baseSeq'],
  [{ at: '2027-02-30T00:00:00.000Z' }, '/at'],
  [{ clockSkewMs: 1e300 }, 'clockSkewMs'],
  [{ resent: { epoch: 'a', receipt: {} } }, 'resent/receipt'],
  [{ colour: 'red' }, 'colour'],
])('an item with %j is refused alone, by that name', async (wrong, name) => {
  expect(
    await admin.push({ ...delivery(), ...wrong }, delivery()),
  ).toMatchObject([
    { status: 422, message: expect.stringContaining(name) },
    { status: 200 },
  ]);
});

test('an item without an id refuses the push, since it could not be answered', async () => {
  const items = [{ id: randomUUID(), ...delivery() }, null];
  expect(await admin.post('/sync/push', { items })).toMatchObject({
    status: 422,
    body: { message: 'items.1.id must be a lower-case UUID' },
  });
  expect(await admin.all('delivery')).toEqual([]);
});

test('a long push keeps each item’s own values, with its times in UTC', async () => {
  const items = Array.from({ length: 123 }, (_, i) => ({
    ...delivery({ supplier: `Supplier ${i}` }),
    at: '2027-01-06T24:00:00.000Z',
  }));
  await admin.push(...items);
  expect(await admin.all('delivery')).toMatchObject(
    items.map(({ recordId, payload }) => ({
      id: recordId,
      supplier: payload.supplier,
      receivedAt: '2027-01-05T22:05:00.000Z',
      createdAt: '2027-01-07T00:00:00.000Z',
    })),
  );
});

test('a bad item fails alone, and names its field', async () => {
  const results = await supervisor.push(
    delivery({ supplier: 7 }),
    { ...delivery(), table: 'nothing' },
    {
      op: 'create',
      table: 'project',
      recordId: randomUUID(),
      payload: { name: 'Mine' },
    },
    delivery({ projectId: randomUUID() }),
    delivery(),
  );
  expect(statuses(results)).toEqual([422, 422, 403, 424, 200]);
  expect(results[0].message).toBe('Supplier must be a string (supplier)');
});

test('a pull gives only what changed since the cursor, and only in this company', async () => {
  const { cursor } = await admin.pull();
  const item = delivery();
  await supervisor.push(item);
  await server.newCompany();
  expect((await admin.pull(cursor)).records).toEqual([
    expect.objectContaining({ table: 'delivery', id: item.recordId }),
  ]);
});

test('a push may be gzipped', async () => {
  const response = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(
      JSON.stringify({ items: [{ id: randomUUID(), ...delivery() }] }),
    ),
  });
  expect(statuses((await response.json()).results)).toEqual([200]);
});

test('two people who write one diary day lose nothing', async () => {
  const date = '2027-01-06';
  const id = diaryDayId(job.projectId, date);
  const day = more => ({ projectId: job.projectId, date, ...more });
  await admin.create(
    'diaryDay',
    day({ weather: 'Rain', workforce: 9, notes: 'First' }),
    id,
  );
  await supervisor.create(
    'diaryDay',
    day({ weather: 'Fine', notes: 'Second' }),
    id,
  );

  expect(await admin.one('diaryDay', id)).toMatchObject({
    weather: 'Fine',
    workforce: 9,
    notes: [
      { text: 'First', by: admin.member.id },
      { text: 'Second', by: supervisor.member.id },
    ],
  });
  expect(await admin.all('conflict')).toMatchObject([
    {
      recordId: id,
      standing: 'Fine',
      other: 'Rain',
      restore: { weather: 'Rain' },
    },
  ]);
});

describe('ITP stages', () => {
  const mark = (itemId, outcome) =>
    job.stageItem('set-out', { results: [{ itemId, outcome }] });

  test('Fail stands where outcomes clash', async () => {
    await admin.push(mark('grid', 'fail'));
    expect(
      statuses(
        await supervisor.push(mark('grid', 'pass'), mark('levels', 'pass')),
      ),
    ).toEqual([409, 200]);
    expect((await setOut()).results).toMatchObject([
      { outcome: 'fail' },
      { outcome: 'pass' },
    ]);
    expect(await admin.all('conflict')).toMatchObject([
      { standing: 'fail', other: 'pass' },
    ]);
  });

  test('a stage with a blank item cannot be signed', async () => {
    const results = [{ itemId: 'grid', outcome: 'pass' }];
    expect(
      await admin.push(job.signItem('set-out', { results })),
    ).toMatchObject([{ status: 422, message: 'Item 2 needs an outcome.' }]);
  });

  test('a hold point waits for the stage before it, and the last signature completes the ITP', async () => {
    const hold = { id: randomUUID(), ...job.signItem('pre-pour') };
    expect(
      statuses(await admin.push(hold, job.signItem('set-out'), hold)),
    ).toEqual([424, 200, 424]);
    expect(statuses(await admin.push(hold))).toEqual([200]);
    expect((await admin.one('itp', job.itpId)).status).toBe('complete');
  });

  test('a signed stage never changes, and later work is kept as a conflict', async () => {
    await supervisor.push(
      job.signItem('set-out', { signedBy: admin.member.id }),
    );
    const signed = await setOut();
    expect(signed).toMatchObject({
      signedBy: supervisor.member.id,
      signedAt: '2027-01-05T20:42:00.000Z',
      receivedAt: expect.any(String),
    });

    const later = [
      mark('grid', 'fail'),
      job.stageItem('set-out', { locked: false }),
      job.signItem('set-out', { signerName: 'Second' }),
    ];
    expect(statuses(await admin.push(...later))).toEqual([409, 409, 409]);
    expect(await setOut()).toEqual(signed);
    expect(await admin.all('conflict')).toMatchObject([
      { reason: 'after_signing', other: { results: [{ outcome: 'fail' }] } },
      { other: { locked: false } },
      { other: { signerName: 'Second' } },
    ]);
  });

  test('a Fail that the signer never saw is kept beside the signature', async () => {
    await admin.push(mark('grid', 'fail'));
    expect(statuses(await supervisor.push(job.signItem('set-out')))).toEqual([
      200,
    ]);
    expect((await setOut()).results[0].outcome).toBe('pass');
    expect(await admin.all('conflict')).toMatchObject([
      { reason: 'unseen_by_signer', other: 'fail', otherBy: admin.member.id },
    ]);
  });

  test('a running ITP keeps its wording when the template changes', async () => {
    const stages = [
      { id: 'only', title: 'Only', items: [{ id: 'a', text: 'New' }] },
    ];
    await admin.update('itpTemplate', job.templateId, { stages });
    const { projectId, templateId } = job;
    const second = await admin.create('itp', {
      projectId,
      templateId,
      templateVersion: 1,
      stages,
      location: 'Lot 5',
    });
    expect((await admin.one('itp', second)).templateVersion).toBe(2);
    expect(await admin.one('itp', job.itpId)).toMatchObject({
      templateVersion: 1,
      stages: [{ title: 'Set-out' }, { title: 'Pre-pour' }],
    });
  });
});
