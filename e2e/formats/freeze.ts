// Saves what this release stores, for later ones to be tested on: node scripts/run-ts.mjs e2e/formats/freeze.ts v2
import { cpSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  defectType,
  itpStageResultType,
  stageResultId,
} from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../../app/headless';
import {
  recordResults,
  signStage,
} from '../../app/src/features/itp/application/runItp';
import {
  CREATED_TABLES,
  creationOf,
  furnishedJob,
} from '../../server/src/testing/furnishedJob';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { exportAll } from '../support/exportAll';
import { signAndSeal } from '../support/archives';
import { dataUri, signatureOf } from '../support/devices';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';
import { zipOnDisk } from '../support/zipOnDisk';
import { KEEPER, sentTo, shownBy } from './holdings';

/** A defect with a photo, and a signed stage, that have not been sent. */
async function workOffline(device, { projectId, itpId }) {
  const photo = dataUri(await photoBytes('sienna'));
  await device.writer.create(defectType, {
    projectId,
    title: 'Raised with no signal',
    photoIds: [await device.files.keep(projectId, 'photo', photo)],
  });
  const stage = { itp: { id: itpId, projectId }, stageId: 'pre-pour' };
  await recordResults(device, stage, [{ itemId: 'cover', outcome: 'pass' }]);
  const seen = await device.records.get(
    itpStageResultType,
    stageResultId(itpId, stage.stageId),
  );
  await signStage(
    device,
    { ...stage, seen },
    await signatureOf('Sample Admin'),
  );
}

async function freeze(version) {
  const folder = join(__dirname, 'samples', version);
  // It fails if the version has been frozen already.
  mkdirSync(folder);
  mkdirSync(join(folder, 'device'));

  const server = await serve();
  const api = await server.api(KEEPER);
  const job = await furnishedJob(api);
  for (const table of CREATED_TABLES) {
    const { payload, recordId } = creationOf(table, job);
    await api.create(table, payload, recordId);
  }
  const pdfId = await signAndSeal(api, job, 'set-out');
  // Work that meets the signature is kept as a conflict.
  await api.push(
    job.stageItem('set-out', { results: [{ itemId: 'grid', note: 'Late' }] }),
  );
  await eventually(async () => expect(await api.all('seal')).toHaveLength(2));
  writeFileSync(join(folder, 'stage.pdf'), await api.download(pdfId));

  const startArchive = () => zipOnDisk({ folder, room: Infinity }, fetch);
  const device = await signInHeadless(
    nodePlatform(join(folder, 'device'), { startArchive }),
    {
      serverUrl: server.url,
      email: KEEPER,
      readCode: () => server.codeFor(KEEPER),
    },
  );
  const { uri } = await exportAll(device);
  renameSync(fileURLToPath(uri), join(folder, 'archive.zip'));
  await workOffline(device, job);

  const { token, serverUrl, ...account } = device.account;
  const held = {
    account,
    server: await sentTo(api),
    device: await shownBy(device),
  };
  writeFileSync(join(folder, 'held.json'), JSON.stringify(held));
  await device.close();
  await server.halt();
  cpSync(server.dataDir, join(folder, 'server'), { recursive: true });
  await server.stop();
}

void freeze(process.argv[2]);
