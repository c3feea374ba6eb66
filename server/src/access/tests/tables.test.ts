import { randomUUID } from 'node:crypto';
import {
  applyChange,
  linkHolderActor,
  may,
  RECORD_TYPES,
  recordTypeOf,
  shownTo,
  visitorActor,
} from '@site-records/domain';
import { everyRole } from '../../testing/everyRole';
import { EVERY_TABLE } from '../../testing/everyTable';
import { creationOf } from '../../testing/furnishedJob';
import { signatureBytes } from '../../testing/sampleJob';
import { sealOf } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

let server, callers, job, otherJob;
beforeAll(async () => {
  server = await testServer();
  const company = await everyRole(server);
  await company.markRestored();
  ({ callers, job, otherJob } = company);
});
afterAll(() => server.stop());

const ROWS = Object.entries(EVERY_TABLE);

/** The item's status, or the request's if it was refused whole. */
async function statusOf(caller, item) {
  const items = [{ id: randomUUID(), ...item }];
  const { status, body } = await caller.post('/sync/push', { items });
  return body.results?.[0].status ?? status;
}

test('every table has a row in testing/everyTable.ts', () => {
  expect(Object.keys(EVERY_TABLE).sort()).toEqual(
    RECORD_TYPES.map(type => type.table).sort(),
  );
});

const projectOf = (table, record) =>
  table === 'project' ? record.id : (record.projectId ?? null);

test.each(ROWS)('who reads %s', async (table, { shared = false }) => {
  const { admin, member, subcontractor, outsider } = callers;
  const all = await admin.all(table);
  expect(all).not.toEqual([]);
  expect(await member.all(table)).toEqual(all);
  expect((await subcontractor.all(table)).length > 0).toBe(shared);
  const within = ({ projectId }) =>
    all.filter(one => [null, projectId].includes(projectOf(table, one)));
  expect(await callers.limited.all(table)).toEqual(within(job));
  expect(await callers.elsewhere.all(table)).toEqual(within(otherJob));
  const theirs = within(otherJob).map(one => one.id);
  for (const { id } of await callers.otherSubcontractor.all(table)) {
    expect(shared && theirs).toContain(id);
  }
  expect(JSON.stringify(await outsider.all(table))).not.toContain(
    admin.member.companyId,
  );
});

test("a subcontractor reads their defect, and its project's name, SWMS and drawings, and no more", async () => {
  const { admin, subcontractor } = callers;
  const { records } = await subcontractor.pull();
  expect(records.map(({ id }) => id).sort()).toEqual(
    [
      ...[admin.member.companyId, admin.member.id, subcontractor.member.id],
      ...[job.projectId, job.ids.defect, job.ids.swms, job.ids.drawing],
      ...[job.photoId, job.pdfId],
    ].sort(),
  );
  const { inductionCode, siteAddress } = await admin.one(
    'project',
    job.projectId,
  );
  for (const secret of [
    inductionCode,
    siteAddress,
    admin.member.email,
    'Sample Worker',
    otherJob.projectId,
  ]) {
    expect(JSON.stringify(records)).not.toContain(secret);
  }
});

test('history gives away nothing that its record hides', async () => {
  const { admin, subcontractor, elsewhere } = callers;
  await admin.update('project', job.projectId, { siteAddress: '1 Hidden St' });
  await admin.update('project', job.projectId, { siteAddress: 'Moved' });
  await admin.update('member', admin.member.id, { displayName: 'Renamed' });
  await admin.update('defect', job.ids.defect, { location: 'Laundry' });
  await admin.update('defect', job.ids.defect, { location: 'Bathroom' });
  await admin.update('swms', job.ids.swms, {
    acknowledgements: [{ id: 'hidden', name: 'Hidden Worker' }],
  });
  await admin.update('swms', job.ids.swms, {
    withdrawPart: { id: 'hidden', reason: 'Hidden reason' },
  });

  expect(JSON.stringify(await admin.pull())).toContain('1 Hidden St');
  const { records } = await subcontractor.pull();
  expect(JSON.stringify(records)).not.toMatch(/Hidden|Sample Admin/);
  expect((await subcontractor.one('defect', job.ids.defect)).edits).toEqual(
    (await admin.one('defect', job.ids.defect)).edits,
  );
  expect(JSON.stringify(records)).toContain('Laundry');
  expect(JSON.stringify(await elsewhere.pull())).not.toMatch(/Hidden|Laundry/);
});

test.each([
  ['downloads', (caller, id) => caller.get(`/files/${id}`), () => true],
  [
    'gets thumbnails of',
    (caller, id) => caller.get(`/files/${id}/thumbnail`),
    file => file.kind === 'photo',
  ],
])('each role %s only the files of what it reads', async (_, ask, applies) => {
  const files = (await callers.admin.all('file')).filter(applies);
  const idsOf = wanted => files.filter(wanted).map(file => file.id);
  const fetched = {};
  for (const [role, caller] of Object.entries(callers)) {
    const replies = await Promise.all(files.map(({ id }) => ask(caller, id)));
    fetched[role] = idsOf((_file, i) => replies[i].status === 200);
  }
  expect(fetched).toEqual({
    admin: idsOf(() => true),
    member: idsOf(() => true),
    limited: idsOf(file => file.projectId === job.projectId),
    elsewhere: idsOf(file => file.projectId === otherJob.projectId),
    subcontractor: idsOf(({ id }) => [job.photoId, job.pdfId].includes(id)),
    otherSubcontractor: idsOf(({ id }) => id === otherJob.pdfId),
    removed: [],
    outsider: [],
    newcomer: [],
    nobody: [],
  });
});

test("an export's links are to the files of the member's own projects", async () => {
  const ids = [job.photoId, otherJob.photoId];
  const { body } = await callers.limited.post('/archive/links', { ids });
  expect(Object.keys(body.downloadUrls)).toEqual([job.photoId]);
});

test.each(ROWS)(
  'what a visitor and a link holder may do with %s',
  async (table, { change = {} }) => {
    const type = recordTypeOf(table);
    const project = await callers.admin.one('project', job.projectId);
    const { companyId } = project;
    const reader = server.context.ledger.read(companyId);
    const all = await callers.admin.all(table);
    const visitor = visitorActor(project);
    // It names every record of the project, so only the declarations stand in its way.
    const linkHolder = linkHolderActor({
      id: randomUUID(),
      companyId,
      projectId: job.projectId,
      recordIds: all
        .filter(one => projectOf(table, one) !== otherJob.projectId)
        .map(one => one.id),
    });
    const read = actor =>
      all.filter(one => shownTo(actor, type, one)).map(one => one.id);
    const isAllowed = (actor, item) =>
      applyChange(
        { id: randomUUID(), ...item },
        { actor, reader, at: new Date().toISOString() },
      ).then(
        () => true,
        refusal => refusal.status !== 403,
      );
    const updateIn = ({ ids }) => ({
      op: 'update',
      table,
      recordId: ids[table] ?? all[0].id,
      payload: change,
    });

    const atTheGate = ['inductionPass', 'siteAttendance'].includes(table);
    expect(read(visitor)).toEqual([]);
    expect(await isAllowed(visitor, creationOf(table, job))).toBe(atTheGate);
    expect(await isAllowed(visitor, updateIn(job))).toBe(atTheGate);
    expect(await isAllowed(visitor, creationOf(table, otherJob))).toBe(false);
    expect(await isAllowed(visitor, updateIn(otherJob))).toBe(false);

    const linked = table === 'itpStageResult';
    expect(read(linkHolder)).toEqual(linked ? linkHolder.recordIds : []);
    expect(read({ ...linkHolder, recordIds: [] })).toEqual([]);
    expect(await isAllowed(linkHolder, creationOf(table, job))).toBe(false);
    expect(await isAllowed(linkHolder, updateIn(job))).toBe(false);
    const releaseIn = one => ({
      ...updateIn(one),
      payload: { countersignatures: [] },
    });
    if (linked) {
      expect(await isAllowed(linkHolder, releaseIn(job))).toBe(true);
      expect(await isAllowed(linkHolder, releaseIn(otherJob))).toBe(false);
      const unnamed = { ...linkHolder, recordIds: [] };
      expect(await isAllowed(unnamed, releaseIn(job))).toBe(false);
    }
    for (const actor of [visitor, linkHolder]) {
      expect(may(actor, 'upload', type)).toBe(false);
    }
  },
);

test.each(ROWS)(
  'who writes %s',
  async (table, { writers, create, change = {} }) => {
    const { admin, outsider } = callers;
    const recordId = job.ids[table] ?? (await admin.all(table))[0].id;
    const update = { op: 'update', table, recordId, payload: change };
    const expected = {
      nobody: 401,
      newcomer: 403,
      removed: 401,
      subcontractor: 403,
      otherSubcontractor: 403,
      elsewhere: 403,
      limited: writers === 'staff' ? 200 : 403,
      member: writers === 'staff' ? 200 : 403,
      admin: writers === 'server' ? 403 : 200,
    };

    // Sealing writes in its own time.
    for (const { id, pdfId } of [
      ...(await admin.all('diarySignoff')),
      ...(await admin.all('testResult')),
    ]) {
      await (pdfId || sealOf(admin, id));
    }
    const { cursor } = await admin.pull();
    // Whatever an outsider sends stays in their own company.
    await outsider.push(creationOf(table, job), update, {
      ...creationOf(table, job),
      recordId,
    });
    expect((await admin.pull(cursor)).records).toEqual([]);

    for (const [role, status] of Object.entries(expected)) {
      const caller = callers[role];
      const { id: signatureId = job.signatureId } =
        create?.(job).locked && status === 200
          ? await caller.upload(
              job.projectId,
              'signature',
              await signatureBytes(),
            )
          : {};
      const created = await statusOf(
        caller,
        creationOf(table, { ...job, signatureId }),
      );
      const updated = await statusOf(caller, update);
      expect({ role, updated }).toEqual({ role, updated: status });
      expect(create ? [status] : [401, 403, 422]).toContain(created);
      if (status !== 200) {
        expect((await admin.pull(cursor)).records).toEqual([]);
      }
    }
  },
);
