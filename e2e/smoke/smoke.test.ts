import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { photoBytes } from '../../server/src/testing/sampleJob';
import {
  plainStages,
  sealingJob,
  sealOf,
} from '../../server/src/testing/sealing';
import { testServer } from '../../server/src/testing/testServer';
import { expectPdfA3b, whollySigned } from '../support/pdfTools';

let server;
beforeAll(async () => (server = await testServer()));
afterAll(() => server.stop());

test('on PostgreSQL and S3, a stage with a photo is sealed as a signed PDF/A', async () => {
  expect(server.context.settings.databaseUrl).toMatch(/^postgres:/);
  const admin = await server.newCompany();
  const job = await sealingJob(admin, plainStages(1));
  const photoIds = [await job.upload('photo', photoBytes())];
  const results = [{ itemId: '1', outcome: 'pass', photoIds }];
  const { pdf } = await sealOf(admin, await job.sign('a', { results }));

  const path = join(server.dataDir, 'stage.pdf');
  writeFileSync(path, pdf);
  expect(await whollySigned(path)).toBe(true);
  await expectPdfA3b(path);
});
