import { join } from 'node:path';
import { eventually } from '../support/eventually';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const sample = name =>
  join(__dirname, '../../domain/src/templates/tests/samples', name);

test('an admin imports their spreadsheets, corrects the preview, edits, and restores a version', async () => {
  const api = await scene.server.api(ADMIN);
  const phone = await scene.phone(ADMIN);
  const saved = check =>
    eventually(async () => {
      const { records } = (await api.get('/sync/pull')).body;
      check(records.find(record => record.table === 'itpTemplate').data);
    });

  await phone.tap('Templates', 'tab');
  await phone.tap('Import');
  await phone.pickFiles('Choose file', sample('not-a-checklist.csv'));
  await phone.sees(/^No checklist was found/);
  for (const [file, summary] of [
    ['merged-stages.xlsx', '3 stages · 14 items'],
    ['party-columns.docx', '3 stages · 5 items'],
    ['section-rows.csv', '3 stages · 6 items'],
    ['excel-windows.csv', '4 stages · 8 items'],
  ]) {
    await phone.pickFiles('Choose another file', sample(file));
    await phone.sees(summary);
  }

  await phone.tap('Left out (1)', 'radio');
  await phone.sees('Above the headings');
  await phone.tap('Columns', 'radio');
  await phone.choose('REFERENCE', 'Not imported');
  await phone.tap('Stages', 'radio');
  await phone
    .testId('template stage 1')
    .getByRole('radio', { name: 'Hold' })
    .click();
  await phone.tap('Save template');
  await phone.sees('4 stages · version 1');
  await saved(({ name, stages }) => {
    expect(name).toBe('Slab on ground ITP');
    expect(stages.map(stage => stage.holdPoint)).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(stages[1].items[1]).toMatchObject({
      criteria: '30–40 mm',
      reference: '',
      photoRequired: true,
    });
  });

  await phone.tap(/^Slab on ground ITP/);
  await phone.tap('Options for stage 4');
  await phone.tap('Delete');
  await phone.sees(/^“Curing” and its 1 item/);
  await phone.tap('Delete');
  await phone.tap(/^2\. Pre-pour/);
  await phone.tap('Engineer', 'checkbox');
  await phone.tap('Options for item 2.2');
  await phone.tap('Move up');
  await phone.tap('Details of item 2.1');
  await phone.tap('Takes a measurement', 'checkbox');
  await phone.fill('Lowest', '30');
  await phone.fill('Highest', '4');
  await phone.fill('Unit', 'mm');
  await phone.tap('Save template');
  await phone.sees(/must not be below/);
  await phone.fill('Highest', '40');

  await phone.tap('Back');
  await phone.tap(/^Slab on ground ITP/);
  await phone.sees('This is the draft that you left unsaved.');
  await phone.tap('Save template');
  await phone.sees('3 stages · version 2');
  await saved(({ stages }) => {
    expect(stages[1].countersigners).toEqual(['Engineer']);
    expect(stages[1].items[0]).toMatchObject({
      text: 'Cover to top steel',
      measurement: { unit: 'mm', min: 30, max: 40 },
    });
  });

  await phone.tap(/^Slab on ground ITP/);
  await phone.tap('Versions');
  await phone.tap(/^Version 2/);
  await phone.sees('Removed the stage “Curing”');
  await phone.tap('Back');
  await phone.tap(/^Version 1/);
  await phone.tap('Restore this version');
  await phone.tap('Restore');
  await phone.sees('4 stages · version 3');

  await phone.tap(/^Slab on ground ITP/);
  await phone.tap('Retire this template');
  await phone.sees('Use this template again');
  await phone.tap('Back');
  await phone.sees('Retired · 4 stages · version 3');
});
