import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEGABYTE } from '@site-records/domain';
import { drawSheet } from '../support/sheets';
import { eventually } from '../support/eventually';
import {
  pdfFile,
  sampleProject,
  uploadedRevision,
} from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();
const folder = mkdtempSync(join(tmpdir(), 'site-records-drawings-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a drawing is uploaded, revised elsewhere, and opened with and without signal', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await sampleProject(api);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/projects/${projectId}/drawings`);

  await phone.tap('New drawing');
  await phone.fill('Number', 'A-101');
  await phone.fill('Revision', 'A');
  await phone.pickFiles(
    'Choose PDF',
    pdfFile(Buffer.from('A word processor file')),
  );
  await phone.sees('The file is not a PDF.');
  const sheet = await drawSheet('Plan rev A', 2);
  await phone.pickFiles('Choose PDF', pdfFile(sheet.subarray(0, -200)));
  await phone.sees(/^The PDF is cut short/);
  await phone.pickFiles(
    'Choose PDF',
    join(
      __dirname,
      '../../domain/src/files/tests/samples/password-aes-256-r5.pdf',
    ),
  );
  await phone.sees(/^The PDF needs a password/);
  const huge = join(folder, 'huge.pdf');
  writeFileSync(huge, '%PDF-1.7');
  truncateSync(huge, 100 * MEGABYTE + 1);
  await phone.pickFiles('Choose PDF', huge);
  await phone.sees('A drawing is limited to 100 MB.');
  await phone.tap('Save drawing');
  await phone.sees('PDF is required');
  await phone.pickFiles('Choose PDF', pdfFile(sheet));
  await phone.sees('Choose another PDF');
  await phone.tap('Save drawing');
  await phone.testId('thumbnail').waitFor();

  await phone.tap(/A-101/);
  await phone.role('img', /^Page 2 of 2.*sheet 2/).waitFor();
  const width = async () =>
    (await phone.role('img', /^Page 1/).boundingBox()).width;
  const fitted = await width();
  await phone.tap('Zoom in');
  await eventually(async () => expect(await width()).toBe(fitted * 2));
  await phone.tap('Back');
  await eventually(async () =>
    expect(await api.all('file')).toMatchObject([{ uploaded: true }]),
  );

  // With its polling paused, only the viewer's own check can bring rev B.
  await phone.page.evaluate(
    `Object.defineProperty(document, 'visibilityState', { value: 'hidden' })`,
  );
  const [{ id }] = await api.all('drawing');
  await api.update('drawing', id, {
    revisions: [await uploadedRevision(api, projectId, 'B')],
  });
  await phone.tap(/A-101/);
  expect(await phone.text(/is current$/).innerText()).toBe('Rev B is current');
  await phone.role('img', /Plan rev B/).waitFor();
  await phone.tap('Back');

  await phone.setOffline(true);
  await phone.tap(/A-101/);
  await phone.sees(/^Rev B · last checked: \d+ \w+ \d{4}, \d+:\d\d [ap]m$/);
  await phone.role('img', /Plan rev B/).waitFor();
});
