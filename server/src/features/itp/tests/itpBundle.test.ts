import { stageResultId } from '@site-records/domain';
import { unzipSync } from 'fflate';
import { eventually } from '../../../../../e2e/support/eventually';
import { photoBytes } from '../../../testing/sampleJob';
import { plainStages, sealingJob, sealOf } from '../../../testing/sealing';
import { testServer } from '../../../testing/testServer';
import { lotBadge } from '../summaryDocument';
import { readLot } from '../itpLot';
import { sha256Of } from '../../../storage/sha256';

let server, admin, job;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  job = await sealingJob(admin, plainStages(2));
});
afterAll(() => server.stop());

const share = api => api.post(`/itps/${job.itpId}/bundle`, {});

test('a shared ITP holds a summary, the sealed PDFs byte for byte, and attachments under safe names', async () => {
  const { pdf } = await sealOf(admin, await job.sign('a'));
  const docket = await photoBytes();
  await admin.create('itpAttachment', {
    projectId: job.projectId,
    itpId: job.itpId,
    title: '../Docket: 12/3',
    kind: 'photo',
    fileId: await job.upload('photo', docket),
  });

  const { body } = await share(admin);
  const zip = Buffer.from(await (await fetch(body.downloadUrl)).arrayBuffer());
  expect(sha256Of(zip)).toBe(body.sha256);
  expect(body.fileName).toMatch(/^ITP-\w+ · Slab on ground · Lot 4\.zip$/);
  const hashes = Object.entries(unzipSync(zip)).map(([name, bytes]) => [
    name,
    sha256Of(bytes),
  ]);
  expect(hashes).toEqual([
    ['Summary.pdf', expect.any(String)],
    ['Stage 1 Pour 1.pdf', sha256Of(pdf)],
    ['Attachments/1 .. Docket 12 3.jpg', sha256Of(docket)],
  ]);
});

test('the summary is not green while a re-inspection has a failed item', async () => {
  const { projectId, templateId, itpId, sign, signItem } = await sealingJob(
    admin,
    plainStages(1),
  );
  const badge = async () =>
    lotBadge(
      await readLot(server.context.ledger.read(admin.member.companyId), itpId),
    );
  await sign('a');
  expect(await badge()).toEqual({ pill: 'Complete', tone: 'pass' });
  const again = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
    previousItpId: itpId,
    reinspectionReason: 'Rain',
  });
  await admin.push({
    ...signItem('a', {
      itpId: again,
      results: [{ itemId: '1', outcome: 'fail' }],
    }),
    recordId: stageResultId(again, 'a'),
  });
  expect(await badge()).toEqual({
    pill: 'Complete, 1 failed item outstanding',
    tone: 'fail',
  });
});

test('neither a subcontractor nor another company can have it', async () => {
  const subcontractor = await server.newMember(admin, 'subcontractor', {
    projectIds: [job.projectId],
  });
  expect((await share(subcontractor)).status).toBe(403);
  expect((await share(await server.newCompany())).status).toBe(404);
});

test('its link stops working, and its bytes are dropped, when it expires', async () => {
  const { downloadUrl } = (await share(admin)).body;
  const { db, blobs } = server.context;
  await db.updateTable('handouts').set({ expiresAt: '2000' }).execute();
  expect((await fetch(downloadUrl)).status).toBe(403);
  const id = downloadUrl.split('/').at(-1);
  await eventually(async () =>
    expect(await blobs.has({ companyId: admin.member.companyId, id })).toBe(
      false,
    ),
  );
});
