import { randomUUID } from 'node:crypto';
import { stageCheckId, stageResultId } from '@site-records/domain';
import { everyRole } from '../../testing/everyRole';
import { EVERY_TABLE } from '../../testing/everyTable';
import { CREATED_TABLES, creationOf } from '../../testing/furnishedJob';
import { signatureBytes } from '../../testing/sampleJob';
import { sealOf } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

let server, callers, assigned, assignment, job, stageId;
beforeAll(async () => {
  server = await testServer();
  ({ callers, assigned, assignment, job } = await everyRole(server));
  stageId = stageResultId(assignment.itpId, 'set-out');
});
afterAll(() => server.stop());

const statusOf = async (caller, item) => {
  const items = [{ id: randomUUID(), ...item }];
  const { status, body } = await caller.post('/sync/push', { items });
  return body.results?.[0].status ?? status;
};

const checkBy = (caller, itpId, payload = {}, memberId = caller.member.id) => ({
  op: 'update',
  table: 'stageCheck',
  recordId: stageCheckId(itpId, 'set-out', memberId),
  payload: { itpId, stageId: 'set-out', memberId, ...payload },
});

const RETURN = { returns: [{ id: 'a', submissionId: 'a', reason: 'Again' }] };
const NOTE = { results: [{ itemId: 'grid', note: 'Mine' }] };

test('an assigned subcontractor writes nothing but their own check', async () => {
  const { itpId } = assignment;
  const { cursor } = await callers.admin.pull();
  const change = (table, recordId, payload) => ({
    op: 'update',
    table,
    recordId,
    payload,
  });
  const signing = { ...job.signItem('set-out').payload, itpId };
  for (const item of [
    ...CREATED_TABLES.map(table => creationOf(table, job)),
    change('itp', itpId, { assigneeMemberId: null }),
    change('itp', job.itpId, { assigneeMemberId: assigned.member.id }),
    change('itpStageResult', stageId, NOTE),
    change('itpStageResult', stageId, signing),
    checkBy(assigned, job.itpId, NOTE),
    checkBy(assigned, itpId, NOTE, callers.subcontractor.member.id),
    checkBy(assigned, itpId, RETURN),
  ]) {
    expect([item.table, await statusOf(assigned, item)]).toEqual([
      item.table,
      403,
    ]);
  }
  const locking = checkBy(assigned, itpId, { locked: true });
  expect(await statusOf(assigned, locking)).toBe(422);
  const { records } = await callers.admin.pull(cursor);
  expect(records.filter(one => /^(itp|stage)/.test(one.table))).toEqual([]);
});

test('nobody else writes their check or signs in their name, and only staff of the project return it', async () => {
  const { itpId, signatureImageId } = assignment;
  const { admin, subcontractor, elsewhere, limited } = callers;
  const theirs = payload => checkBy(assigned, itpId, payload);
  const submissions = [{ id: 'b', signerName: 'Forged', signatureImageId }];
  for (const [caller, item] of [
    [admin, theirs(NOTE)],
    [admin, theirs({ submissions })],
    [admin, checkBy(admin, itpId, NOTE)],
    [subcontractor, theirs(NOTE)],
    [subcontractor, checkBy(subcontractor, itpId, NOTE)],
  ]) {
    expect(await statusOf(caller, item)).toBe(403);
  }
  await admin.update('itpStageResult', stageId, { submissions });
  expect(JSON.stringify(await admin.pull())).not.toContain('Forged');
  const staff = { assigneeMemberId: limited.member.id };
  expect((await admin.update('itp', itpId, staff)).status).toBe(422);

  const returnedBy = async caller =>
    (await caller.update('stageCheck', assignment.checkId, RETURN)).status;
  expect(await returnedBy(subcontractor)).toBe(403);
  expect(await returnedBy(elsewhere)).toBe(403);
  expect(await returnedBy(limited)).toBe(200);
});

test('they read their ITP, its progress and their own check, and none of the site team’s notes, history or files', async () => {
  const { itpId, checkId, photoId, signatureImageId } = assignment;
  const { admin } = callers;
  await admin.update('itp', itpId, {
    assigneeMemberId: callers.subcontractor.member.id,
  });
  await admin.update('itp', itpId, { assigneeMemberId: assigned.member.id });
  const ours = await admin.upload(
    job.projectId,
    'signature',
    await signatureBytes(),
  );
  const results = [
    {
      itemId: 'grid',
      outcome: 'fail',
      note: 'Hidden',
      photoIds: [job.photoId],
    },
    { itemId: 'levels', outcome: 'pass' },
  ];
  const signing = job.signItem('set-out', {
    itpId,
    results,
    signatureImageId: ours.id,
  });
  expect(await statusOf(admin, { ...signing, recordId: stageId })).toBe(200);
  const { seal } = await sealOf(admin, stageId);
  await admin.create('ncr', { itpId, description: 'Hidden' });
  await admin.create('itpAttachment', {
    ...EVERY_TABLE.itpAttachment.create(job),
    itpId,
    title: 'Hidden',
  });

  const { records } = await assigned.pull();
  const idsIn = table =>
    records
      .filter(one => one.table === table)
      .map(one => one.id)
      .sort();
  expect([...new Set(records.map(one => one.table))].sort()).toEqual([
    ...['company', 'drawing', 'file', 'itp', 'itpSummary', 'member'],
    ...['project', 'stageCheck', 'swms'],
  ]);
  expect([idsIn('itp'), idsIn('stageCheck')]).toEqual([[itpId], [checkId]]);
  expect(await assigned.all('itpSummary')).toMatchObject([
    { status: 'open', stages: [{ progress: 'signed', failed: [] }, {}] },
  ]);
  const text = JSON.stringify(records);
  expect(text).not.toMatch(/Hidden|ncrs|timesFailed|Sample Supervisor/);
  expect(text).not.toContain(callers.subcontractor.member.id);
  expect(text).not.toContain(admin.member.email);

  // The PDF is the project's drawing and SWMS.
  const own = [photoId, signatureImageId, job.pdfId].sort();
  expect(idsIn('file')).toEqual(own);
  const fetched = async (path, ids) => {
    const replies = await Promise.all(
      ids.map(id => assigned.get(`/files/${id}${path}`)),
    );
    return ids.filter((_, i) => replies[i].status === 200).sort();
  };
  const every = (await admin.all('file')).map(file => file.id);
  expect(every).toContain(seal.pdfId);
  expect(await fetched('', every)).toEqual(own);
  expect(await fetched('/thumbnail', [photoId, job.photoId])).toEqual([
    photoId,
  ]);
});
