import { RECORD_TYPES, recordTypeOf } from '@site-records/domain';
import { EVERY_TABLE } from '../../testing/everyTable';
import { creationOf, furnishedJob } from '../../testing/furnishedJob';
import { photoBytes } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';

let server, admin, member, tiler, job;
beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  member = await server.newMember(admin, 'member');
  tiler = await server.newMember(admin, 'subcontractor');
  job = await furnishedJob(admin, tiler.member.id);
});
afterAll(() => server.stop());

/** A new record of a table, with ways to change and read it. */
async function made(table, more = {}) {
  const { recordId: id, payload } = creationOf(table, job);
  await admin.create(table, { ...payload, ...more }, id);
  const read = () => admin.one(table, id);
  return {
    id,
    read,
    /** `seen` is the record as its sender last had it. */
    change: async (patch, { by = admin, seen } = {}) =>
      by.update(table, id, patch, (seen ?? (await read())).seq),
    conflicts: async () =>
      (await admin.all('conflict')).filter(one => one.recordId === id),
  };
}

const isPlain = value => typeof value !== 'object';

const PLAINLY_CHANGED = Object.entries(EVERY_TABLE).filter(
  ([, { create, change }]) =>
    create && change && Object.values(change).every(isPlain),
);

test.each(PLAINLY_CHANGED)(
  'a change to a %s keeps who, when, the field and both values',
  async (table, { change }) => {
    const record = await made(table);
    const before = await record.read();
    expect(before.edits).toBeUndefined();
    const at = '2026-03-02T03:00:00.000Z';
    await admin.push({
      op: 'update',
      table,
      recordId: record.id,
      payload: { ...change, edits: [] },
      at,
    });
    const after = await record.read();
    expect(after.edits.filter(({ path }) => path in change)).toEqual(
      Object.keys(change).map(path => ({
        at,
        by: admin.member.id,
        path,
        was: before[path],
        now: after[path],
      })),
    );
  },
);

const WITHDRAWABLE = RECORD_TYPES.filter(
  type => type.withdrawable && EVERY_TABLE[type.table].create,
).map(type => type.table);

test.each(WITHDRAWABLE)(
  'a %s is withdrawn with its reason, leaves lists and the diary, and is put back',
  async table => {
    const type = recordTypeOf(table);
    const record = await made(table);
    const listed = async () =>
      (
        await server.context.ledger.read(admin.member.companyId).list(type)
      ).some(one => one.id === record.id);
    const entries = type.diary(await record.read()).length;

    const reason = { withdrawn: true, withdrawnReason: 'Wrong project' };
    expect(await record.change(reason)).toMatchObject({ status: 200 });
    expect(await record.read()).toMatchObject(reason);
    expect(await listed()).toBe(false);
    expect(type.diary(await record.read())).toEqual([]);

    await record.change({ withdrawn: false });
    const back = await record.read();
    expect(await listed()).toBe(true);
    expect(type.diary(back)).toHaveLength(entries);
    expect(back.withdrawnReason).toBeUndefined();
    expect(back.edits.map(edit => edit.now)).toEqual([
      true,
      'Wrong project',
      false,
    ]);
  },
);

test("an RFI's answer, replaced and then blanked, is all in its history", async () => {
  const rfi = await made('rfi');
  await rfi.change({ response: 'The 150 PFC' });
  await rfi.change({ response: 'The 200 PFC' }, { by: member });
  await rfi.change({ response: '' });
  const { edits } = await rfi.read();
  expect(edits.filter(({ path }) => path === 'response')).toMatchObject([
    { by: admin.member.id, was: null, now: 'The 150 PFC' },
    { by: member.member.id, was: 'The 150 PFC', now: 'The 200 PFC' },
    { by: admin.member.id, was: 'The 200 PFC', now: '' },
  ]);
});

test('a withdrawn RFI keeps its number', async () => {
  const first = await made('rfi');
  await first.change({ withdrawn: true });
  const second = await made('rfi');
  expect((await second.read()).number).toBe((await first.read()).number + 1);
});

test('withdrawing a SWMS version brings back the one before, until it is put back', async () => {
  const first = await made('swms', { activity: 'Roofing' });
  const wrong = await made('swms', { activity: 'Roofing' });
  await wrong.change({ withdrawn: true });
  expect((await first.read()).status).toBe('current');
  await wrong.change({ withdrawn: false });
  expect([await first.read(), await wrong.read()]).toMatchObject([
    { status: 'superseded' },
    { status: 'current' },
  ]);
});

test('a backdated permit keeps the time that it had', async () => {
  const permit = await made('permit');
  await permit.change({ validFrom: '2026-02-01' });
  expect((await permit.read()).edits).toMatchObject([
    {
      path: 'validFrom',
      was: '2026-03-01T22:05:00.000Z',
      now: '2026-01-31T13:00:00.000Z',
    },
  ]);
});

describe.each([
  ['incident', ['investigating', 'closed'], { status: 'investigating' }, 403],
  ['permit', ['active', 'closed'], { status: 'active' }, 403],
  ['rfi', ['closed'], { status: 'open' }, 200],
  [
    'defect',
    ['ready_for_check', 'closed'],
    { history: [{ status: 'open', note: 'Cracked again' }] },
    200,
  ],
])('a closed %s', (table, steps, reopening, forMember) => {
  const edit = table === 'permit' ? { kind: 'Dig' } : EVERY_TABLE[table].change;

  async function closed() {
    const record = await made(table);
    const seen = await record.read();
    for (const status of steps) {
      await record.change({ status });
    }
    return { ...record, seen };
  }

  test('keeps a late edit as a conflict, which applies once an admin has reopened it', async () => {
    const record = await closed();
    const before = await record.read();
    expect(
      await record.change(edit, { by: member, seen: record.seen }),
    ).toMatchObject({ status: 409, message: expect.stringMatching(/closed/) });
    expect((await record.change({ withdrawn: true })).status).toBe(409);
    expect(await record.read()).toEqual(before);
    const conflict = (await record.conflicts()).find(
      one => one.otherBy === member.member.id,
    );
    expect(conflict).toMatchObject({ reason: 'after_closing', other: edit });

    expect((await record.change(reopening)).status).toBe(200);
    expect((await record.change(conflict.restore)).status).toBe(200);
    expect(await record.read()).toMatchObject(edit);
  });

  test(`answers ${forMember} to a member who reopens it`, async () => {
    const record = await closed();
    const { status } = await record.change(reopening, { by: member });
    expect(status).toBe(forMember);
  });
});

test('a reopened incident keeps each closing in the diary, and a stale reopening is a conflict', async () => {
  const incident = await made('incident');
  await incident.change({ status: 'investigating' });
  await incident.change({ status: 'closed' });
  const seen = await incident.read();
  await incident.change({ status: 'investigating' });
  await incident.change({ status: 'closed' }, { by: member });
  const events = recordTypeOf('incident').diary(await incident.read());
  expect(events.map(event => event.kind)).toEqual([
    'incident',
    'incidentClosed',
    'incidentReopened',
    'incidentClosed',
  ]);
  await incident.change({ status: 'investigating' }, { seen });
  expect(await incident.conflicts()).toMatchObject([
    { standing: 'closed', other: 'investigating' },
  ]);
});

test('an edit that meets a withdrawal is kept as a conflict', async () => {
  const delivery = await made('delivery');
  const seen = await delivery.read();
  await delivery.change({ withdrawn: true });
  await delivery.change({ items: '8 m³' }, { by: member, seen });
  expect(await delivery.read()).toMatchObject({ items: '', withdrawn: true });
  expect(await delivery.conflicts()).toMatchObject([
    { reason: 'after_withdrawal', otherBy: member.member.id },
  ]);
});

describe('a walk', () => {
  const signature = () => ({
    locked: true,
    signerName: 'Sample Supervisor',
    signedAt: '2026-03-02T11:05:00+11:00',
    signatureImageId: job.signatureId,
    results: [{ itemId: 'a', outcome: 'pass' }],
  });

  test('cannot be withdrawn once it is signed', async () => {
    const walk = await made('safetyWalk');
    await walk.change(signature());
    expect((await walk.change({ withdrawn: true })).code).toBe(
      'already_signed',
    );
    expect(await walk.read()).toMatchObject({ withdrawn: false });
    expect((await walk.read()).edits).toBeUndefined();
  });

  test('is put back by a signature that had not seen its withdrawal, which becomes a conflict', async () => {
    const walk = await made('safetyWalk');
    const seen = await walk.read();
    await walk.change({ withdrawn: true }, { by: member });
    expect((await walk.change(signature(), { seen })).status).toBe(200);
    expect(await walk.read()).toMatchObject({ locked: true, withdrawn: false });
    expect(await walk.conflicts()).toMatchObject([
      { reason: 'unseen_by_signer', otherBy: member.member.id },
    ]);
  });
});

describe('a wrong photo', () => {
  const photo = async () =>
    (await admin.upload(job.projectId, 'photo', await photoBytes())).id;
  const withdrawing = id => ({ withdrawPart: { id, reason: 'Another unit' } });

  test('leaves a defect, stays out if it is sent again, and goes back in its place', async () => {
    const photoIds = [await photo(), await photo(), await photo()];
    const [first, wrong, last] = photoIds;
    const defect = await made('defect', { photoIds });
    await defect.change(withdrawing(wrong), { by: member });
    await defect.change(withdrawing(wrong));
    await defect.change({ photoIds });
    expect(await defect.read()).toMatchObject({
      photoIds: [first, last],
      withdrawnParts: [
        { id: wrong, by: member.member.id, reason: 'Another unit' },
      ],
    });
    await defect.change({ putBackPart: wrong });
    const back = await defect.read();
    expect(back).toMatchObject({ photoIds, withdrawnParts: [] });
    expect(back.edits.map(edit => edit.by)).toEqual([
      member.member.id,
      admin.member.id,
    ]);
  });

  test("leaves a step in a defect's history, whose note stays", async () => {
    const wrong = await photo();
    const defect = await made('defect', {
      history: [{ status: 'in_progress', note: 'Begun', photoIds: [wrong] }],
    });
    await defect.change(withdrawing(wrong));
    expect(await defect.read()).toMatchObject({
      status: 'in_progress',
      history: [{ note: 'Begun', photoIds: [] }],
    });
  });

  test("leaves the diary's photos, unless it is the only one or is not there", async () => {
    const [kept, wrong] = [await photo(), await photo()];
    const photos = await made('sitePhoto', { photoIds: [kept, wrong] });
    await photos.change(withdrawing(wrong));
    const [event] = recordTypeOf('sitePhoto').diary(await photos.read());
    expect(event.photoIds).toEqual([kept]);
    expect(await photos.change(withdrawing(kept))).toMatchObject({
      status: 422,
      message: expect.stringMatching(/Withdraw the whole site photo/),
    });
    expect((await photos.change(withdrawing(job.pdfId))).status).toBe(422);
    const noReason = { withdrawPart: { id: kept, reason: ' ' } };
    expect((await photos.change(noReason)).message).toMatch(/Reason/);
  });
});

test('history is read only with the part of the record that it is about', async () => {
  const defect = await made('defect');
  await defect.change({ title: 'Two cracked tiles' });
  await admin.update('project', job.projectId, { siteAddress: '9 Secret Rd' });
  await admin.update('member', member.member.id, { displayName: 'Renamed' });
  expect((await tiler.one('defect', defect.id)).edits).toMatchObject([
    { was: 'Cracked tile' },
  ]);
  expect(JSON.stringify(await tiler.pull())).not.toMatch(
    /Secret Rd|Example St/,
  );
});
