import { randomUUID } from 'node:crypto';
import { linksOf, recordTypeOf } from '@site-records/domain';
import { everyRole } from '../../testing/everyRole';
import {
  CREATED_TABLES,
  creationOf,
  furnishedJob,
} from '../../testing/furnishedJob';
import { photoBytes, signatureBytes } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';

let server,
  company,
  admin,
  member,
  subcontractor,
  outsider,
  job,
  otherJob,
  foreignJob,
  photo;
beforeAll(async () => {
  server = await testServer();
  company = await everyRole(server);
  ({ job, otherJob } = company);
  ({ admin, member, subcontractor, outsider } = company.callers);
  foreignJob = await furnishedJob(outsider);
  photo = await photoBytes('teal');
});
afterAll(() => server.stop());

async function creating(caller, table, more, within = job) {
  const item = creationOf(table, within);
  const [result] = await caller.push({
    ...item,
    payload: { ...item.payload, ...more },
  });
  return { ...result, recordId: item.recordId };
}

const addPhoto = async (caller, id, defectId = job.ids.defect) =>
  (await caller.update('defect', defectId, { photoIds: [id] })).status;

test.each(CREATED_TABLES)(
  'a new %s cannot claim its company, its author, or anything that the server sets',
  async table => {
    const claimed = randomUUID();
    const serverSet = Object.entries(recordTypeOf(table).fields)
      .filter(([name, { is }]) => is.setBy === 'server' && name !== 'status')
      .map(([name]) => name);
    const names = ['id', 'companyId', 'createdBy', ...serverSet];
    const { status, recordId } = await creating(
      admin,
      table,
      Object.fromEntries(names.map(name => [name, claimed])),
    );
    expect(status).toBe(200);
    const stored = await admin.one(table, recordId);
    expect(stored).toMatchObject({
      companyId: admin.member.companyId,
      createdBy: admin.member.id,
    });
    expect(JSON.stringify(stored)).not.toContain(claimed);
  },
);

test("no record takes a file of another project, or anything of another company's", async () => {
  const { photoId, pdfId, signatureId } = otherJob;
  for (const table of CREATED_TABLES) {
    const { files, records } = linksOf(
      recordTypeOf(table).fields,
      creationOf(table, job).payload,
    );
    const borrowed = await creating(
      admin,
      table,
      {},
      { ...job, photoId, pdfId, signatureId },
    );
    const foreign = await creating(admin, table, {}, foreignJob);
    expect([table, borrowed.status, foreign.status]).toEqual([
      table,
      files.length > 0 ? 403 : 200,
      records.length > 0 ? 424 : 200,
    ]);
  }
});

test('a record neither moves to another project nor links to one', async () => {
  const { projectId, itpId } = otherJob;
  expect(
    await admin.update('defect', job.ids.defect, { projectId }),
  ).toMatchObject({ status: 422 });
  expect(await creating(admin, 'defect', { sourceItpId: itpId })).toMatchObject(
    { status: 422 },
  );
  expect(await creating(admin, 'itpAttachment', { itpId })).toMatchObject({
    status: 422,
  });
});

test('nobody but an admin gives themselves a role or a project', async () => {
  for (const caller of [member, subcontractor]) {
    for (const payload of [
      { role: 'admin' },
      { projectIds: [otherJob.projectId] },
    ]) {
      expect(
        await caller.update('member', caller.member.id, payload),
      ).toMatchObject({ status: 403 });
    }
  }
});

test("an admin cannot take over a member's account, or join for them", async () => {
  const email = 'someone@example.com';
  expect(
    await admin.update('member', member.member.id, { email }),
  ).toMatchObject({ status: 422 });
  const { recordId } = await creating(admin, 'member', { status: 'active' });
  expect((await admin.one('member', recordId)).status).toBe('invited');
});

test("a subcontractor cannot pull with a member's cursor", async () => {
  const { cursor } = await member.pull();
  await creating(member, 'incident');
  const tables = (await subcontractor.pull(cursor)).records.map(
    record => record.table,
  );
  expect(tables).toContain('defect');
  expect(tables).not.toContain('incident');
});

test('the token says who signed, and who wrote an entry', async () => {
  const other = admin.member.id;
  const signing = otherJob.signItem('set-out', { signedBy: other });
  await member.push(signing);
  expect((await admin.one('itpStageResult', signing.recordId)).signedBy).toBe(
    member.member.id,
  );

  await subcontractor.update('defect', job.ids.defect, {
    history: [{ status: 'in_progress', by: other }],
  });
  expect(
    (await admin.one('defect', job.ids.defect)).history.at(-1),
  ).toMatchObject({
    status: 'in_progress',
    by: subcontractor.member.id,
  });

  for (const caller of [member, subcontractor]) {
    expect(
      await caller.update('swms', job.ids.swms, {
        acknowledgements: [{ name: 'Sample Admin', memberId: other }],
      }),
    ).toMatchObject({ status: 403 });
  }
});

test('a subcontractor writes nothing in a project that they are not in', async () => {
  const { id: memberId } = subcontractor.member;
  const { ids, projectId } = otherJob;
  expect([
    await subcontractor.update('defect', ids.defect, { status: 'in_progress' }),
    await subcontractor.update('defect', ids.defect, {
      assigneeMemberId: memberId,
    }),
    await subcontractor.update('swms', ids.swms, {
      acknowledgements: [{ name: 'Me', memberId }],
    }),
    await subcontractor.announce(projectId, 'photo', photo),
    await subcontractor.announce(job.projectId, 'drawing', photo),
  ]).toMatchObject(Array(5).fill({ status: 403 }));
});

test("a subcontractor cannot read someone else's file by naming it", async () => {
  const { id } = await member.upload(job.projectId, 'photo', photo);
  expect(await addPhoto(subcontractor, id)).toBe(403);
  expect(
    (await subcontractor.announce(job.projectId, 'photo', photo, id)).status,
  ).toBe(409);
  expect((await subcontractor.get(`/files/${id}`)).status).toBe(404);

  await addPhoto(subcontractor, foreignJob.photoId);
  expect((await subcontractor.get(`/files/${foreignJob.photoId}`)).status).toBe(
    404,
  );
});

describe('a file that a record names before it arrives', () => {
  test('comes only from whoever named it first', async () => {
    const id = randomUUID();
    await addPhoto(member, id);
    await creating(admin, 'sitePhoto', { photoIds: [id] });
    const other = await photoBytes('red');
    for (const caller of [subcontractor, admin]) {
      expect(
        (await caller.announce(job.projectId, 'photo', other, id)).status,
      ).toBe(403);
    }
    expect(
      (await member.upload(job.projectId, 'photo', photo, id)).status,
    ).toBe(200);
    expect(
      (await admin.announce(job.projectId, 'photo', other, id)).status,
    ).toBe(409);
    expect((await subcontractor.download(id)).equals(photo)).toBe(true);
  });

  test('must be of the kind and project that the record expects', async () => {
    const id = randomUUID();
    await addPhoto(member, id);
    expect([
      await member.announce(otherJob.projectId, 'photo', photo, id),
      await member.announce(
        job.projectId,
        'signature',
        await signatureBytes(),
        id,
      ),
      await member.announce(job.projectId, 'photo', photo, id),
    ]).toMatchObject([{ status: 403 }, { status: 403 }, { status: 200 }]);
  });

  test('is neither blocked nor read by a subcontractor who names it too', async () => {
    const id = randomUUID();
    await creating(member, 'incident', { photoIds: [id] });
    expect(await addPhoto(subcontractor, id)).toBe(403);
    expect(
      (await member.upload(job.projectId, 'photo', photo, id)).status,
    ).toBe(200);
    expect((await subcontractor.get(`/files/${id}`)).status).toBe(404);
  });

  test('comes only from whoever named it first on a restored server too', async () => {
    await company.markRestored();
    const id = randomUUID();
    await creating(admin, 'sitePhoto', { photoIds: [id] });
    expect(await addPhoto(subcontractor, id)).toBe(403);
    expect(await addPhoto(member, id)).toBe(200);
    expect(
      (await member.announce(job.projectId, 'photo', photo, id)).status,
    ).toBe(403);
    expect((await admin.upload(job.projectId, 'photo', photo, id)).status).toBe(
      200,
    );
  });
});
