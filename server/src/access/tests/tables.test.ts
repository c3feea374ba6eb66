import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@site-records/domain';
import { everyRole } from '../../testing/everyRole';
import { EVERY_TABLE } from '../../testing/everyTable';
import { creationOf } from '../../testing/furnishedJob';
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

test.each(ROWS)('who reads %s', async (table, { shared = false }) => {
  const { admin, member, subcontractor, outsider } = callers;
  const all = await admin.all(table);
  expect(all).not.toEqual([]);
  expect(await member.all(table)).toEqual(all);
  expect((await subcontractor.all(table)).length > 0).toBe(shared);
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

test('each role downloads only the files of what it reads', async () => {
  const files = (await callers.admin.all('file')).map(file => file.id);
  const fetched = {};
  for (const [role, caller] of Object.entries(callers)) {
    const replies = await Promise.all(
      files.map(id => caller.get(`/files/${id}`)),
    );
    fetched[role] = files.filter((_, i) => replies[i].status === 200);
  }
  expect(fetched).toEqual({
    admin: files,
    member: files,
    subcontractor: files.filter(id => [job.photoId, job.pdfId].includes(id)),
    removed: [],
    outsider: [],
    newcomer: [],
    nobody: [],
  });
});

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
      member: writers === 'staff' ? 200 : 403,
      admin: writers === 'server' ? 403 : 200,
    };

    // Sealing writes in its own time.
    for (const { id, pdfId } of await admin.all('diarySignoff')) {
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
      const created = await statusOf(callers[role], creationOf(table, job));
      const updated = await statusOf(callers[role], update);
      expect({ role, updated }).toEqual({ role, updated: status });
      expect(create ? [status] : [401, 403, 422]).toContain(created);
      if (status !== 200) {
        expect((await admin.pull(cursor)).records).toEqual([]);
      }
    }
  },
);
