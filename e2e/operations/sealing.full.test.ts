import { randomUUID } from 'node:crypto';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import {
  plainStages,
  sealingJob,
  sealOf,
  expectOneChain,
} from '../../server/src/testing/sealing';
import { scratchFolders, siteRecords } from '../support/cli';
import { eventually } from '../support/eventually';
import { setScene } from '../support/scene';
import { serve } from '../support/serve';

const scene = setScene();
const scratch = scratchFolders();

function jobsIn(dataDir) {
  const db = new Sqlite(join(dataDir, 'records.sqlite'), { readonly: true });
  const jobs = db.prepare('select * from sealJobs').all();
  db.close();
  return jobs;
}

/** Checks that the store holds the issued PDFs and no other, and that their seals form one chain. */
async function expectSealedOnce(api, stageIds) {
  await expectOneChain(api, stageIds);
  const files = await api.all('file');
  const { dataDir } = scene.server;
  await eventually(() =>
    expect(
      readdirSync(join(dataDir, 'files', api.member.companyId)).sort(),
    ).toEqual(files.map(file => file.id).sort()),
  );
  expect(jobsIn(dataDir)).toEqual([]);
}

test('a kill during sealing ends in exactly one PDF', async () => {
  const { server } = scene;
  const api = await server.api(scene.admin);
  const job = await sealingJob(api, plainStages(1));
  const id = await job.sign('a');
  await eventually(() =>
    expect(jobsIn(server.dataDir)[0].draftId).not.toBeNull(),
  );
  await server.halt('SIGKILL');

  // As if it had got as far as storing the PDF.
  const [{ companyId, draftId }] = jobsIn(server.dataDir);
  writeFileSync(join(server.dataDir, 'files', companyId, draftId), '%PDF-');
  await server.resume();
  await expectSealedOnce(api, [id]);
});

test('two processes share one key, and seal each stage once', async () => {
  const { dataDir } = scene.server;
  const second = await serve('serve', { DATA_DIR: dataDir });
  try {
    const apis = [
      await scene.server.api(scene.admin),
      await second.api(scene.admin),
    ];
    const stages = plainStages(12);
    const job = await sealingJob(apis[0], stages);
    const signatureImageId = randomUUID();
    await job.upload('signature', signatureBytes(), signatureImageId);
    const items = stages.map(({ id }) =>
      job.signItem(id, { signatureImageId }),
    );
    await Promise.all(items.map((item, i) => apis[i % 2].push(item)));
    await expectSealedOnce(
      apis[1],
      items.map(item => item.recordId),
    );
  } finally {
    await second.stop();
  }
});

test('verify tells ours from intact, and both from altered, with the server stopped', async () => {
  const { server } = scene;
  const api = await server.api(scene.admin);
  const job = await sealingJob(api, plainStages(1));
  const id = await job.sign('a', {
    signerName: 'Zoë\u001b[2J\nNguyễn',
    signedAt: '2027-01-05T20:42:00Z',
  });
  const { seal, pdf } = await sealOf(api, id);
  await server.halt();
  expect(statSync(join(server.dataDir, 'records.sqlite')).mode % 64).toBe(0);

  const elsewhere = scratch();
  const path = join(scratch(), 'stage.pdf');
  const verify = (DATA_DIR, ...more) =>
    siteRecords(['verify', path, ...more], { DATA_DIR });
  writeFileSync(path, pdf);
  const ours = await verify(server.dataDir);
  expect(ours.code).toBe(0);
  expect(ours.printed).toContain('Stage 1 of 1: Pour 1');
  expect(ours.printed).toContain(
    'Signed by: Zoë [2J Nguyễn, 6 Jan 2027, 7:42 am (UTC+11:00)',
  );
  expect(ours.printed).toContain(seal.fingerprint);

  const withColons = seal.fingerprint.toUpperCase().match(/../g).join(':');
  const results = await Promise.all([
    verify(elsewhere),
    verify(elsewhere, '--fingerprint', withColons),
    verify(server.dataDir, '--fingerprint', '0'.repeat(64)),
    verify(server.dataDir, '--fingerprint', 'abc'),
  ]);
  expect(results.map(result => result.code)).toEqual([2, 0, 2, 1]);
  expect(readdirSync(elsewhere)).toEqual([]);

  writeFileSync(path, Buffer.concat([pdf, Buffer.from('\n')]));
  expect(await verify(server.dataDir)).toEqual({
    code: 1,
    printed: expect.stringContaining('does not cover the whole file'),
  });
});
