import { writeFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { readArchive, signAndSeal, verifyByCommand } from '../support/archives';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('exporting everything downloads an archive of PDFs, CSVs and photos', async () => {
  const api = await scene.server.api(ADMIN);
  const job = await sampleJob(api);
  const { projectId } = job;
  const pdfId = await signAndSeal(api, job, 'set-out');
  const photo = await photoBytes();
  const { id } = await api.upload(projectId, 'photo', photo);
  const title = 'Fissure à côté #2, 100%';
  await api.create('defect', { projectId, title, photoIds: [id] });
  const phone = await scene.phone(ADMIN);
  await phone.sees('Harbour Townhouses');

  await phone.tap('Account', 'tab');
  await phone.tap('Export');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Export archive');
  const download = await downloading;
  await phone.sees('Archive ready');

  expect(download.suggestedFilename()).toMatch(/^Sample Builders, .*\.zip$/);
  const archive = readArchive(await download.path());
  expect(archive.bytes('Set-out.pdf').equals(await api.download(pdfId))).toBe(
    true,
  );
  expect(archive.bytes('Photo.jpg')).toEqual(photo);
  expect(archive.sheet('Defects')).toMatchObject([{ Title: title }]);
  expect(archive.sheet('ITP stages - Results')).toHaveLength(2);
  expect(archive.names).not.toContain('Not included.csv');

  const [{ fingerprint }] = await api.all('seal');
  expect(verifyByCommand(archive.path, '--fingerprint', fingerprint)).toMatch(
    /^exit 0: Intact/,
  );

  // An auditor unzips it and browses it with no connection.
  const unzipped = join(scene.server.dataDir, 'unzipped');
  for (const [name, bytes] of Object.entries(archive.entries)) {
    mkdirSync(dirname(join(unzipped, name)), { recursive: true });
    writeFileSync(join(unzipped, name), bytes);
  }
  await phone.setOffline(true);
  await phone.page.goto(pathToFileURL(join(unzipped, 'index.html')).href);
  await phone.role('heading', /Slab on ground · Lot 4/).waitFor();
  expect(await phone.role('link', 'Set-out').getAttribute('href')).toMatch(
    /Lot%204\/.*Set-out\.pdf$/,
  );
  await phone.text(/^Defects \d/).click();
  await phone.tap(`${title} · Photo`, 'link');
  await phone.page.waitForFunction('document.images[0]?.naturalWidth === 800');
});
