import { internalMarkId } from '@site-records/domain';
import { scratchFolders } from '../../../../../e2e/support/cli';
import { output, pageTexts } from '../../../../../e2e/support/pdfTools';
import { madeReport, otherPdf } from '../../../testing/reports';
import { plainStages, sealingJob } from '../../../testing/sealing';
import { testServer } from '../../../testing/testServer';

const folder = scratchFolders();

let server;

beforeAll(async () => (server = await testServer()));
afterAll(() => server.stop());

test('what is marked internal stays out of a client’s reports, and still keeps the lot from conforming', async () => {
  const admin = await server.newCompany();
  const stages = plainStages(1);
  const job = await sealingJob(admin, stages);
  const { projectId, itpId, upload } = job;
  const [stageId, itemId] = [stages[0].id, stages[0].items[0].id];
  await admin.push(
    job.stageItem(stageId, { results: [{ itemId, outcome: 'fail' }] }),
  );
  const attachment = async title => ({
    ...{ projectId, itpId, title, kind: 'pdf' },
    fileId: await upload('pdf', otherPdf(`${title}, in full`)),
  });
  await admin.create('itpAttachment', await attachment('Survey'));
  const internal = {
    itpAttachment: await attachment('Backcharge'),
    ncr: { itpId, description: 'Backcharge the concreter' },
    defect: {
      ...{ projectId, title: 'Backcharge for this', sourceItpId: itpId },
      ...{ sourceStageId: stageId, sourceItemId: itemId },
    },
  };
  for (const [table, values] of Object.entries(internal)) {
    const marked = { table, recordId: await admin.create(table, values) };
    const mark = {
      op: 'update',
      table: 'internalMark',
      recordId: internalMarkId(projectId, marked),
      baseSeq: 0,
      payload: { projectId, ...marked, internal: true },
    };
    expect(await admin.push(mark)).toMatchObject([{ status: 200 }]);
  }

  for (const [name, choices] of [['lot-record', { itpId }], ['conformance']]) {
    const { path } = await madeReport(
      admin,
      folder(),
      projectId,
      name,
      choices,
    );
    const words = (await pageTexts(path)).join();
    expect(words).toMatch(/Does not conform.*NCR 1 is open.*Survey, in full/);
    expect(words + (await output('pdfdetach', ['-list', path]))).not.toContain(
      'Backcharge',
    );
  }
}, 60_000);
