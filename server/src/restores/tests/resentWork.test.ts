import { randomUUID } from 'node:crypto';
import { restorationsIn, restorationType } from '@site-records/domain';
import { photoBytes, sampleJob } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';

const DAY_MS = 86_400_000;

let server, admin, ann, bob, projectId, loseServer;

beforeEach(async () => {
  server = await testServer();
  admin = await server.newCompany();
  ann = await server.newMember(admin, 'member', { displayName: 'Ann' });
  bob = await server.newMember(admin, 'member', { displayName: 'Bob' });
  ({ projectId } = await sampleJob(admin));
  loseServer = await server.backUp();
});
afterEach(() => server.stop());

async function restore() {
  await server.confirmTeams(await loseServer());
  const again = ({ member }) => server.signIn(member.email);
  [admin, ann, bob] = [await again(admin), await again(ann), await again(bob)];
}

const letDaysPass = days =>
  server.context.ledger.write(admin.member.companyId, async tx =>
    tx.put(restorationType, {
      ...(await restorationsIn(tx)).at(-1),
      confirmedAt: new Date(Date.now() - days * DAY_MS).toISOString(),
    }),
  );

const epoch = () => server.context.installation.epoch;

const push = async (who, ...items) =>
  (await who.post('/sync/push', { items, epoch: epoch() })).body.results;

/** Pushes a change to the record as it now is, and returns it as a device would resend it. */
async function sent(who, table, payload, recordId) {
  const item = {
    id: randomUUID(),
    op: recordId ? 'update' : 'create',
    table,
    recordId: recordId ?? randomUUID(),
    payload: recordId ? payload : { projectId, ...payload },
    baseSeq: recordId ? (await admin.one(table, recordId)).seq : 0,
  };
  const [{ status, receipt }] = await push(who, item);
  expect(status).toBe(200);
  return { ...item, resent: { epoch: epoch(), receipt } };
}

const statusOf = async (who, ...items) =>
  (await push(who, ...items)).map(result => result.status);

/** The admin raises a defect, Ann gives it a location, and Bob corrects hers. */
async function corrected() {
  const raised = await sent(admin, 'defect', { title: 'Cracked tile' });
  const { recordId } = raised;
  const first = await sent(ann, 'defect', { location: 'Unit 3' }, recordId);
  const second = await sent(bob, 'defect', { location: 'Unit 4' }, recordId);
  await restore();
  await push(admin, raised);
  const outcome = async () => [
    (await admin.one('defect', recordId)).location,
    ...(await admin.all('conflict')).map(conflict => conflict.other),
  ];
  return { recordId, first, second, outcome };
}

test('a change waits for the one before it, says whose that is, and then applies as it first did', async () => {
  const { first, second, outcome } = await corrected();
  expect(await push(bob, second)).toMatchObject([
    { status: 424, message: expect.stringContaining('Ann to sign in') },
  ]);
  expect(await statusOf(ann, first)).toEqual([200]);
  expect(await statusOf(bob, second)).toEqual([200]);
  expect(await outcome()).toEqual(['Unit 4']);
});

test.each([
  ['a week has passed', () => letDaysPass(8)],
  [
    'the other has been removed',
    () => admin.update('member', ann.member.id, { status: 'removed' }),
  ],
])('it stops waiting once %s', async (_, happen) => {
  const { second, outcome } = await corrected();
  await happen();
  expect(await statusOf(bob, second)).toEqual([200]);
  expect(await outcome()).toEqual(['Unit 4']);
});

test('it never holds up new work, and what then comes late does not undo it', async () => {
  const { first, second, outcome } = await corrected();
  const { resent: _, ...plain } = second;
  const fresh = { ...plain, id: randomUUID(), payload: { title: 'Tile' } };
  expect(await statusOf(bob, second, fresh)).toEqual([200, 200]);
  expect(await statusOf(ann, first)).toEqual([409]);
  expect(await outcome()).toEqual(['Unit 4', 'Unit 3']);
});

test('work done since the restore stands, and the resent value is kept as a conflict', async () => {
  const { recordId, first, outcome } = await corrected();
  await sent(admin, 'defect', { location: 'Unit 9' }, recordId);
  expect(await statusOf(ann, first)).toEqual([409]);
  expect(await outcome()).toEqual(['Unit 9', 'Unit 3']);
});

test('a value that lost to an unseen change is flagged, even if that change is overtaken', async () => {
  const { recordId } = await sent(admin, 'defect', { title: 'Cracked tile' });
  await sent(admin, 'defect', { location: 'Unit 2' }, recordId);
  loseServer = await server.backUp();
  const unaware = { op: 'update', table: 'defect', recordId, baseSeq: 1 };
  await push(ann, {
    ...unaware,
    id: randomUUID(),
    payload: { location: 'Unit 3' },
  });
  const last = await sent(bob, 'defect', { location: 'Unit 4' }, recordId);
  await restore();
  await letDaysPass(8);
  await push(bob, last);
  expect(await admin.all('conflict')).toMatchObject([{ other: 'Unit 2' }]);
});

test('an offline edit of what the backup holds makes no conflict', async () => {
  const { recordId } = await sent(admin, 'defect', { title: 'Cracked tile' });
  const edit = await sent(ann, 'defect', { location: 'Unit 3' }, recordId);
  const { seq: baseSeq } = await admin.one('defect', recordId);
  const offline = {
    ...edit,
    id: randomUUID(),
    baseSeq,
    payload: { location: 'Unit 4' },
  };
  loseServer = await server.backUp();
  await restore();
  await push(bob, { ...offline, resent: { epoch: edit.resent.epoch } });
  expect((await admin.one('defect', recordId)).location).toBe('Unit 4');
  expect(await admin.all('conflict')).toEqual([]);
});

test('an incident’s closing that is resent first waits for its investigation', async () => {
  const reported = await sent(bob, 'incident', {
    occurredAt: new Date().toISOString(),
    type: 'near_miss',
    description: 'Dropped load',
  });
  const step = (who, status) =>
    sent(who, 'incident', { status }, reported.recordId);
  const investigating = await step(ann, 'investigating');
  const closing = await step(bob, 'closed');
  await restore();
  expect(await statusOf(bob, reported, closing)).toEqual([200, 424]);
  await push(ann, investigating);
  await push(bob, closing);
  expect(await admin.all('incident')).toMatchObject([{ status: 'closed' }]);
});

describe('an RFI', () => {
  const rfi = { question: 'Which mesh?', requiredBy: '2027-02-01' };
  const withReceipt = (item, change) => ({
    ...item,
    resent: { ...item.resent, receipt: { ...item.resent.receipt, ...change } },
  });

  test.each([
    ['keeps its number', 2, item => item],
    ['cannot choose one', 1, item => withReceipt(item, { number: 77 })],
    [
      'cannot by dropping the signature',
      1,
      item => withReceipt(item, { mac: undefined }),
    ],
    [
      "cannot use another change's receipt",
      1,
      item => ({ ...item, payload: { ...item.payload, question: 'Why?' } }),
    ],
    [
      'cannot choose one as new work',
      1,
      ({ resent: _, ...item }) => ({
        ...item,
        payload: { ...item.payload, number: 77 },
      }),
    ],
    ['is new work after 30 days', 1, item => letDaysPass(31).then(() => item)],
  ])('that is resent %s', async (_, number, alter) => {
    await sent(bob, 'rfi', rfi);
    const item = await sent(ann, 'rfi', rfi);
    await restore();
    expect(await statusOf(ann, await alter(item))).toEqual([200]);
    expect(await admin.all('rfi')).toMatchObject([{ number }]);
  });
});

describe('a photo', () => {
  const announce = async (who, id, path = '/files/resent') => {
    const file = {
      id,
      projectId,
      kind: 'photo',
      size: 1,
      sha256: '0'.repeat(64),
    };
    return (await who.post(path, file)).status;
  };
  const naming = id => ({ title: 'Cracked tile', photoIds: [id] });

  test('still comes only from whoever first named it, whoever resends first', async () => {
    const id = randomUUID();
    const first = await sent(ann, 'defect', naming(id));
    const second = await sent(bob, 'defect', naming(id));
    await restore();
    await push(bob, second);
    expect(await announce(ann, id)).toBe(424);
    await push(ann, first);
    expect(await announce(bob, id)).toBe(424);
    expect(await announce(bob, id, '/files')).toBe(403);
    await letDaysPass(8);
    expect(await announce(bob, id)).toBe(403);
    expect(await announce(ann, id)).toBe(200);
  });

  test('that new work names cannot be taken by calling a change resent', async () => {
    const { resent } = await sent(bob, 'defect', { title: 'Chipped tile' });
    await restore();
    const id = randomUUID();
    const honest = await sent(ann, 'defect', naming(id));
    await push(bob, {
      ...honest,
      id: randomUUID(),
      recordId: randomUUID(),
      resent,
    });
    expect(await announce(bob, id)).not.toBe(200);
    expect(
      (await ann.upload(projectId, 'photo', await photoBytes(), id)).status,
    ).toBe(200);
  });
});

test('a removal is not kept waiting for the person removed', async () => {
  const other = await server.newMember(admin, 'admin');
  loseServer = await server.backUp();
  const { id } = other.member;
  await sent(other, 'member', { displayName: 'Sam' }, id);
  const removal = await sent(admin, 'member', { status: 'removed' }, id);
  const [{ code }] = await loseServer();
  admin = await server.signIn(admin.member.email);
  await admin.post('/restore/code', { code });
  expect(await statusOf(admin, removal)).toEqual([200]);
});
