import { randomUUID } from 'node:crypto';
import { stageResultId } from '@site-records/domain';
import { STRENGTH } from '../../../../../domain/src/testing/samplePlans';
import { scratchFolders, siteRecords } from '../../../../../e2e/support/cli';
import { pageTexts } from '../../../../../e2e/support/pdfTools';
import { madeReport, otherPdf } from '../../../testing/reports';
import { photoBytes, signatureBytes } from '../../../testing/sampleJob';
import { sealingJob, sealOf } from '../../../testing/sealing';
import { testServer } from '../../../testing/testServer';

const folder = scratchFolders();

const STAGES = [
  {
    id: 'steel',
    title: 'Pre-pour',
    holdPoint: true,
    countersigners: ['Engineer'],
    items: [{ id: 'cover', text: 'Cover to steel' }],
  },
  { id: 'cores', title: 'Cores', items: [STRENGTH] },
];

let server;

beforeAll(async () => (server = await testServer()));
afterAll(() => server.stop());

/** As the engineer does, on the page behind a shared link. */
async function releaseWithCondition(admin, { itpId }, note) {
  const id = await admin.create('releaseRequest', {
    itpId,
    stageId: 'steel',
    party: 'Engineer',
    name: 'Sample Engineer',
    inspectAt: new Date().toISOString(),
  });
  const { url } = (await admin.post(`/release-requests/${id}/link`, {})).body;
  const page = await (await fetch(`${url}/${id}`)).text();
  const body = new URLSearchParams({
    seen: /name="seen" value="([^"]*)"/.exec(page)[1],
    after: '0',
    decision: 'conditions',
    note,
    name: 'Sample Engineer',
    company: 'Sample Consulting',
    signature: `data:image/png;base64,${(await signatureBytes()).toString('base64')}`,
  });
  await fetch(`${url}/${id}`, { method: 'POST', body });
}

test('a lot conforms only once its condition, result and NCR are closed, and its record holds the seal of each', async () => {
  const admin = await server.newCompany();
  const job = await sealingJob(admin, STAGES);
  const { projectId, itpId, upload } = job;
  const signed = async () => ({
    locked: true,
    signerName: 'Sample Admin',
    signedAt: new Date().toISOString(),
    signatureImageId: await upload('signature', signatureBytes()),
  });
  const record = async (id = itpId) => {
    const made = await madeReport(admin, folder(), projectId, 'lot-record', {
      itpId: id,
    });
    expect(made.warnings).toEqual([]);
    return { ...made, pages: await pageTexts(made.path) };
  };

  await admin.push(
    job.stageItem('steel', { results: [{ itemId: 'cover', outcome: 'pass' }] }),
  );
  await releaseWithCondition(admin, job, 'Add two chairs at grid B');
  await sealOf(admin, await job.sign('steel'));
  await sealOf(admin, await job.sign('cores', { results: [] }));
  expect((await record()).pages[0]).toMatch(
    /Not yet closed Outstanding on this lot • Condition set by Engineer: Add two chairs at grid B • Result awaited, due [^•]*: Core strength.*Released with conditions/,
  );

  const item = { itpId, stageId: 'cores', itemId: 'strength' };
  const reportId = await upload('pdf', otherPdf('Cores tested at 28 MPa'));
  const testId = await admin.create('testResult', {
    ...item,
    reading: 28,
    reportId,
    reportNumber: 'R-17',
    ...(await signed()),
  });
  await sealOf(admin, testId);
  const ncrId = await admin.create('ncr', {
    ...item,
    description: 'Low strength',
    cause: 'INTERNAL: who added water?',
  });
  const failing = (await record()).pages;
  expect(failing[0]).toMatch(
    /Does not conform.*Item 2\.1 failed: Core strength • NCR 1 is open: Low strength/,
  );
  expect(failing.join()).not.toContain('INTERNAL');

  await admin.update('ncr', ncrId, {
    cause: 'Water was added',
    disposition: 'rework',
  });
  const { signatureImageId } = await signed();
  await admin.update('ncr', ncrId, {
    decisions: [
      {
        id: randomUUID(),
        name: 'Sample Admin',
        approved: true,
        signatureImageId,
      },
    ],
  });
  const evidencePdfIds = [await upload('pdf', otherPdf('Retest at 38 MPa'))];
  await admin.update('ncr', ncrId, {
    action: 'Recast',
    evidencePdfIds,
    ...(await signed()),
  });
  const { seal } = await sealOf(admin, ncrId);
  const [condition] = await admin.all('releaseCondition');
  const photoIds = [await upload('photo', photoBytes())];
  await admin.update('releaseCondition', condition.id, {
    status: 'closed',
    evidence: 'Chairs added',
    photoIds,
  });

  const { stages, templateId } = await admin.one('itp', itpId);
  const correctionId = await admin.create('itp', {
    ...{ projectId, templateId, location: 'Lot 4', stages: [stages[0]] },
    ...{
      previousItpId: itpId,
      correction: true,
      reinspectionReason: 'Wrong note',
    },
  });
  const countersignature = {
    ...{ id: randomUUID(), party: 'Engineer', role: 'Engineer' },
    ...{
      name: 'Sample Engineer',
      company: 'Sample Consulting',
      signedAt: new Date().toISOString(),
    },
    certificateId: await upload('pdf', otherPdf('Steel was inspected')),
  };
  const recordId = stageResultId(correctionId, 'steel');
  const correcting = job.signItem('steel', {
    itpId: correctionId,
    countersignatures: [countersignature],
    ...(await signed()),
  });
  expect(await admin.push({ ...correcting, recordId })).toMatchObject([
    { status: 200 },
  ]);
  await sealOf(admin, recordId);

  const { pages, path } = await record(correctionId);
  expect(pages[0]).toMatch(
    /This lot conforms.*Pre-pour \(hold point\) [^|]*?Superseded by correction ITP-/,
  );
  expect(pages[0]).toContain('Certificate from Sample Engineer');
  const copies = pages.flatMap(
    page => /Copy of (.*) · Slab on ground · Lot 4/.exec(page)?.[1] ?? [],
  );
  expect([...new Set(copies)]).toEqual([
    'Stage 1: Pre-pour',
    'Stage 2: Cores',
    expect.stringMatching(/^Correction ITP-\w+ · Stage 1: Pre-pour$/),
    'Certificate from Sample Engineer',
    'Test result: Core strength',
    'Laboratory report R-17',
    'NCR 1',
    'Evidence for NCR 1',
  ]);
  const original = pages.filter(page => page.includes('Copy of Stage 1'));
  expect(original.filter(page => !page.includes('Superseded by'))).toEqual([]);
  expect(
    await siteRecords(['verify', path, '--fingerprint', seal.fingerprint]),
  ).toMatchObject({
    code: 0,
    printed: expect.stringContaining('Sealed originals that are intact: 5'),
  });
}, 100_000);
