import { drawSheet } from '../support/sheets';
import { eventually } from '../support/eventually';
import {
  pdfFile,
  sampleProject,
  uploadedRevision,
} from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('after rev C is uploaded, A-101 opens at C and B is under Superseded', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await sampleProject(api);
  const revisions = [await uploadedRevision(api, projectId, 'A')];
  const drawingId = await api.create('drawing', {
    projectId,
    number: 'A-101',
    revisions,
  });
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/projects/${projectId}/drawings`);
  await phone.tap(/A-101.*Rev A/);
  await phone.sees('Rev A is current');

  for (const rev of ['B', 'C']) {
    await phone.tap('Upload new revision');
    await phone.fill('Revision', rev);
    await phone.pickFiles(
      'Choose PDF',
      pdfFile(await drawSheet(`Plan rev ${rev}`)),
    );
    await phone.sees('Choose another PDF');
    await phone.tap('Save revision');
    await phone.sees(`Rev ${rev} is current`);
  }
  await phone.tap('Back');

  await phone.tap(/A-101.*Rev C/);
  await phone.role('img', /Plan rev C/).waitFor();
  await phone.tap('Revisions');
  const listed = await phone.page.getByRole('dialog').last().innerText();
  expect(listed).toMatch(/Current\s+Rev C.*Superseded \(2\)\s+Rev B/is);
  await phone.tap(/^Rev B/);
  await phone.role('img', /Plan rev B/).waitFor();
  expect(await phone.page.getByRole('alert').last().innerText()).toMatch(
    /^Superseded/,
  );

  await eventually(async () =>
    expect(await api.one('drawing', drawingId)).toMatchObject({
      currentRev: 'C',
    }),
  );
});
