import { v5 } from 'uuid';
import { photoBytes, signatureBytes } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';

const AT = '2026-03-02T09:05:00.000Z';
const DATE = '2026-03-02';

let server;
beforeAll(async () => {
  server = await testServer();
});
afterAll(() => server.stop());

test('a program that knows only the basic fields of each record gets back what it sent', async () => {
  const admin = await server.newCompany();
  const { id: memberId, companyId } = admin.member;
  async function roundTrip(table, payload, id) {
    const recordId = await admin.create(table, payload, id);
    expect({ [table]: await admin.one(table, recordId) }).toMatchObject({
      [table]: payload,
    });
    return recordId;
  }

  const projectId = await roundTrip('project', {
    companyId,
    name: 'Hall',
    siteAddress: '4 Sample Rd',
    startDate: DATE,
    status: 'active',
    inductionCode: 'abcDEF123456',
  });
  const upload = async (kind, bytes) =>
    (await admin.upload(projectId, kind, await bytes)).id;
  const photoIds = [await upload('photo', photoBytes())];
  const signatureImageId = await upload('signature', signatureBytes());
  const fileId = await upload('pdf', Buffer.from('%PDF-1.7\n%%EOF\n'));
  const inProject = (table, payload, id) =>
    roundTrip(table, { projectId, ...payload }, id);

  await roundTrip('member', {
    displayName: 'Sample Tiler',
    email: 'tiler@example.com',
    role: 'subcontractor',
    status: 'invited',
  });
  const items = [{ id: 'i1', text: 'Level', photoRequired: true }];
  const templateId = await roundTrip('itpTemplate', {
    name: 'Slab',
    version: 1,
    stages: [{ id: 's1', title: 'Set-out', holdPoint: false, items }],
  });
  const itpId = await inProject('itp', {
    templateId,
    templateVersion: 1,
    location: 'Lot 1',
    status: 'open',
    createdBy: memberId,
    createdAt: AT,
  });
  const results = [{ itemId: 'i1', outcome: 'fail', note: 'Low', photoIds }];
  await roundTrip(
    'itpStageResult',
    {
      itpId,
      stageId: 's1',
      results,
      signedBy: null,
      signerName: null,
      signedAt: null,
      signatureImageId: null,
      pdfId: null,
      locked: false,
    },
    v5('s1', itpId),
  );
  const defectId = await inProject('defect', {
    title: 'Low',
    location: 'Lot 1',
    photoIds,
    assigneeMemberId: memberId,
    dueDate: DATE,
    status: 'open',
    sourceItpId: itpId,
    closedBy: null,
    closedAt: null,
    history: [{ status: 'open', by: memberId, at: AT, note: '' }],
  });
  await inProject('observation', {
    type: 'quality',
    note: 'Seen',
    photoIds,
    defectId,
  });
  await inProject('swms', {
    activity: 'Digging',
    version: 1,
    fileId,
    status: 'current',
    acknowledgements: [{ name: 'Sample Admin', memberId, at: AT }],
  });
  const inductionId = await inProject('induction', {
    contentText: 'Wear boots.',
    questions: [{ text: 'Boots?', answerYes: true }],
    version: 1,
  });
  await inProject('siteAttendance', {
    personName: 'Sample Worker',
    company: 'Sample Steel',
    phone: null,
    inductionId,
    inductedAt: AT,
    signInAt: AT,
    signOutAt: null,
    signatureImageId,
  });
  await inProject('incident', {
    occurredAt: AT,
    type: 'injury',
    description: 'Cut',
    people: 'Sample Worker',
    actions: 'First aid',
    photoIds,
    status: 'reported',
    reportedBy: memberId,
  });
  await inProject('safetyWalk', {
    templateId: await roundTrip('walkTemplate', { name: 'Weekly', items }),
    results,
  });
  await inProject('drawing', {
    number: 'A-101',
    title: 'Plan',
    revisions: [{ rev: 'B', fileId, uploadedAt: AT, uploadedBy: memberId }],
    currentRev: 'B',
  });
  await inProject('permit', {
    kind: 'Hot work',
    validFrom: AT,
    validTo: '2026-03-03T09:05:00.000Z',
    status: 'requested',
    fileIds: [fileId],
  });
  await inProject('rfi', {
    number: 1,
    question: 'Which?',
    requiredBy: DATE,
    response: null,
    status: 'open',
  });
  const fields = [{ label: 'Slump', kind: 'number' }];
  await inProject('formEntry', {
    templateId: await roundTrip('formTemplate', { fields }),
    values: { Slump: 80 },
    createdAt: AT,
  });
  await inProject('delivery', {
    supplier: 'Sample Concrete',
    items: '6 m³',
    docketPhotoId: photoIds[0],
    receivedAt: AT,
  });

  const dayId = await inProject(
    'diaryDay',
    { date: DATE, weather: 'Drizzle, clearing', workforce: 0 },
    v5(DATE, projectId),
  );
  await admin.update('diaryDay', dayId, { notes: 'Poured the slab' });
  expect((await admin.one('diaryDay', dayId)).notes).toMatchObject([
    { text: 'Poured the slab', by: memberId },
  ]);
});
