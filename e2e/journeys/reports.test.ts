import { join } from 'node:path';
import { stageResultId } from '@site-records/domain';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import {
  plainStages,
  sealingJob,
  sealOf,
} from '../../server/src/testing/sealing';
import { scratchFolders, siteRecords } from '../support/cli';
import { pageTexts } from '../support/pdfTools';
import { setScene } from '../support/scene';

const scene = setScene();
const folder = scratchFolders();

/** Units 1 to 24, each signed but Unit 24. Unit 7 has a failed item. */
async function jobOf24Units(api) {
  const job = await sealingJob(api, plainStages(1));
  const { projectId, templateId } = job;
  await api.update('itp', job.itpId, { withdrawn: true });
  const signatureImageId = await job.upload('signature', signatureBytes());
  let seal;
  for (let unit = 1; unit <= 24; unit++) {
    const location = `Unit ${unit}`;
    const itpId = await api.create('itp', { projectId, templateId, location });
    const results = [{ itemId: '1', outcome: unit === 7 ? 'fail' : 'pass' }];
    const recordId = stageResultId(itpId, 'a');
    if (unit < 24) {
      const signedAt = new Date().toISOString();
      await api.push({
        ...job.signItem('a', { itpId, results, signatureImageId, signedAt }),
        recordId,
      });
      ({ seal } = await sealOf(api, recordId));
    }
  }
  return { projectId, fingerprint: seal.fingerprint };
}

test('a 24-unit job’s report is three taps from the project’s home, under the company’s letterhead, and verifies', async () => {
  const api = await scene.server.api(scene.admin);
  const { projectId, fingerprint } = await jobOf24Units(api);
  const phone = await scene.phone(scene.admin);
  await phone.visit('/company-logo');
  const logo = {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await signatureBytes(),
  };
  await phone.pickFiles('Choose a picture', [logo]);
  await phone.sees(/^It heads every PDF/);
  await phone.visit(`/projects/${projectId}`);
  await phone.tap('Project settings');
  await phone.tap(/^Edit details/);
  await phone.fill('Client', 'Sample Housing');
  await phone.fill('Contract number', 'C-204');
  await phone.tap('Save project');
  await phone.stopsSeeing('Save project');

  await phone.visit(`/projects/${projectId}`);
  await phone.tap(/^Reports/);
  await phone.tap(/^Conformance report/);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 60_000 }),
    phone.tap('Make report'),
  ]);
  const path = join(folder(), download.suggestedFilename());
  await download.saveAs(path);

  const [first] = await pageTexts(path);
  for (const words of [
    'Client: Sample Housing Contract: C-204',
    '22 of 24 lots conform',
    'Unit 6; Unit 8; Unit 9; Unit 10;',
    '7 Unit 7 · Slab on ground Does not conform Item 1.1 failed: Formwork is clean',
    '24 Unit 24 · Slab on ground Not complete Not signed: Pour 1',
  ]) {
    expect(first).toContain(words);
  }
  expect(
    await siteRecords(['verify', path, '--fingerprint', fingerprint]),
  ).toMatchObject({
    code: 0,
    printed: expect.stringContaining('Sealed originals that are intact: 23'),
  });

  await phone.visit(`/projects/${projectId}/reports`);
  await phone.tap(/^Conformance report · Harbour Townhouses/);
  await phone.sees('Report ready');
  await phone.tap('Remove from list');
  await phone.sees('Every lot’s record, for handover');
  expect(
    (await api.get(`/projects/${projectId}/reports`)).body.reports,
  ).toEqual([]);
});
