import { drawSheet } from '../support/sheets';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { pdfFile, sampleProject, standsAt } from '../support/recordSteps';
import { setScene } from '../support/scene';

const scene = setScene();

async function openSection(section) {
  const api = await scene.server.api(scene.admin);
  const projectId = await sampleProject(api);
  const phone = await scene.phone(scene.admin);
  await phone.tap(/Harbour Townhouses/);
  await phone.tap(new RegExp(`^${section}`));
  /** Waits until the server's only record of a table matches. */
  const synced = (table, expected) =>
    eventually(async () => {
      const records = await api.all(table);
      expect(records).toMatchObject([expected]);
      return records[0];
    });
  return { api, projectId, phone, synced };
}

test('a defect goes from a draft to closed, and an observation links to it', async () => {
  const { api, phone, synced } = await openSection('Quality');
  const step = async (label, status) => {
    await phone.tap(label);
    await phone.field('Note').waitFor();
    await phone.tap(label);
    await standsAt(phone, status);
    await phone.stopsSeeing('Note');
  };

  await phone.tap(/^Defects/);
  await phone.tap('New defect');
  await phone.tap('Save defect');
  await phone.sees('Title is required');
  await phone.fill('Title', 'Cracked tile');
  await phone.tap('Back');
  await phone.tap('New defect');
  await phone.sees('This is the draft that you left unsaved.');
  await phone.choose('Assignee', 'Sample Admin');
  await phone.fill('Due date', '2020-01-31');
  await phone.tap('Save defect');
  await standsAt(phone, 'Overdue');
  await phone.tap('Edit');
  await phone.fill('Location', 'Unit 2 ensuite');
  await phone.tap('Save changes');
  await phone.sees('Unit 2 ensuite');
  await phone.tap('Back');
  await phone.choose('Assignee', 'Unassigned');
  await phone.sees('No defects match');
  await phone.choose('Assignee', 'Sample Admin');
  await phone.sees('Cracked tile');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.sees('1 overdue');

  await phone.tap(/Harbour Townhouses/);
  await phone.tap(/^Quality/);
  await phone.tap(/^Observations/);
  await phone.tap('New observation');
  await phone.choose('Type', 'Quality');
  await phone.fill('Note', 'Tiles are drummy by the door');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.choose('Linked defect', /^Cracked tile · /);
  await phone.tap('Save observation');
  await phone.role('heading', 'Quality observation').waitFor();
  await phone.tap(/^Cracked tile/);

  await step('Start work', 'In progress');
  await step('Mark ready for check', 'Ready for check');
  await phone.tap('Reopen');
  await phone.field('Note').waitFor();
  await phone.tap('Reopen');
  await phone.sees('Reopening a defect needs a note.');
  await phone.fill('Note', 'Grout is missing');
  await phone.tap('Reopen');
  await standsAt(phone, 'Open');
  await phone.stopsSeeing('Note');
  await step('Mark ready for check', 'Ready for check');
  await step('Close defect', 'Closed');
  expect(await phone.testId('standing').last().innerText()).toBe('Closed');
  expect(await phone.testId('history row').count()).toBe(7);

  const { id, projectId } = await synced('defect', {
    status: 'closed',
    closedBy: api.member.id,
  });
  await synced('observation', {
    type: 'quality',
    defectId: id,
    photoIds: [expect.any(String)],
  });
  await phone.visit(`/projects/${projectId}/defects`);
  await phone.sees('No open defects');
  await phone.choose('Status', 'Closed');
  await phone.sees('Cracked tile');
});

test('a permit and an RFI go from new to closed', async () => {
  const { phone, synced } = await openSection('Documents');
  await phone.tap(/^Permits/);
  await phone.tap('New permit');
  await phone.fill('Kind', 'Hot work');
  await phone.fill('Valid to, date', '2020-01-31');
  await phone.tap('Attach a file');
  await phone.pickFiles('Choose PDF', pdfFile(await drawSheet('Permit')));
  await phone.sees('PDF 1');
  await phone.sees(/^plan\.pdf/);
  await phone.tap('Save permit');
  await phone.sees('Valid to must be later than Valid from.');
  await phone.fill('Valid to, date', '2090-01-31');
  await phone.tap('Save permit');
  await standsAt(phone, 'Requested');
  await phone.tap('Activate permit');
  await standsAt(phone, 'Active');
  await phone.tap('Close permit');
  await phone.sees('Close this permit?');
  await phone.tap('Close permit');
  await synced('permit', {
    kind: 'Hot work',
    status: 'closed',
    fileIds: [expect.any(String)],
  });
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.setOffline(true);
  await phone.tap(/^RFIs/);
  await phone.tap('New RFI');
  await phone.fill('Question', 'Which lintel goes over D4?');
  await phone.fill('Required by', '2090-01-31');
  await phone.tap('Save RFI');
  await phone.role('heading', 'Number pending').waitFor();
  await phone.setOffline(false);
  await phone.role('heading', 'RFI 1').waitFor();
  await phone.tap('Record response');
  await phone.fill('Response', '150 × 100 × 10 angle');
  await phone.tap('Save changes');
  await standsAt(phone, 'Answered');
  await phone.tap('Close RFI');
  await standsAt(phone, 'Closed');
  await synced('rfi', {
    number: 1,
    status: 'closed',
    response: '150 × 100 × 10 angle',
  });
});

test('a form of all five kinds is made and filled in, and keeps its labels', async () => {
  const { api, phone, synced } = await openSection('Documents');
  const fields = {
    Machine: 'Text',
    Hours: 'Number',
    Safe: 'Yes or no',
    Damage: 'Photo',
    Operator: 'Signature',
  };
  await phone.tap(/^Forms/);
  await phone.tap('Fill in a form');
  await phone.tap('New form template');
  await phone.fill('Form name', 'Pre-start');
  for (const [index, [label, kind]] of Object.entries(fields).entries()) {
    await phone.fill(`Field ${index + 1}`, label);
    await phone.choose(`Kind of field ${index + 1}`, kind);
    await phone.tap('Add field');
  }
  await phone.tap('Save template');
  await phone.sees('Label is required');
  await phone.tap('Remove field 6');
  await phone.tap('Save template');

  await phone.tap(/^Pre-start/);
  await phone.fill('Machine', 'Excavator');
  await phone.fill('Hours', '412.5');
  await phone.tap('Back');

  // The template changes while the form is half filled in.
  await phone.tap('Form templates');
  await phone.tap(/^Pre-start/);
  await phone.fill('Field 1', 'Plant');
  await phone.tap('Move field 2 up');
  await phone.tap('Save template');
  await phone.role('heading', 'Form templates').waitFor();
  await phone.tap('Back');

  await phone.tap('Fill in a form');
  await phone.tap(/^Pre-start/);
  await phone.sees('This is the draft that you left unsaved.');
  await phone.tap('No', 'radio');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.tap('Sign: Operator');
  await phone.drawSignature();
  await phone.tap('Use this signature');
  await phone.sees('Clear signature');
  await phone.tap('Save form');
  await phone.sees(/^By Sample/);
  await phone.sees('Machine');

  const { values, fileIds } = await synced('formEntry', {
    values: { Machine: 'Excavator', Hours: 412.5, Safe: false },
  });
  expect(fileIds).toEqual([...values.Damage, values.Operator]);
  const [template] = await api.all('formTemplate');
  expect(template.fields.slice(0, 2).map(({ label }) => label)).toEqual([
    'Hours',
    'Plant',
  ]);
  await eventually(async () =>
    expect(await api.all('file')).toMatchObject([
      { uploaded: true },
      { uploaded: true },
    ]),
  );
});
