import { itpTemplateType, newId } from '@site-records/domain';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { writeSetting } from '../../../infrastructure/database/settings';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { offlineDevice } from '../../../testing/offlineDevice';
import { press, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';

const savedWithVersion = (device, version) =>
  waitFor(async () => {
    const [template] = await device.records.list(itpTemplateType);
    expect(template?.version).toBe(version);
    return template;
  });

test('a starter is marked as a starting point, and its stages and items can be copied and moved', async () => {
  const device = await offlineDevice();
  renderApp(device, 'template/starters');
  await press(/^Roof/);
  await screen.findByLabelText('Template name');
  expect(screen.getByText(/^A starting point only/)).toBeOnTheScreen();

  await press('Options for stage 1');
  await press('Duplicate');
  await type('Stage 2 title', ' Garage ');
  await press('Options for item 2.1');
  await press('Move to position');
  await type('New position, 1 to 4', '3');
  await press('Move');
  await press('Options for item 2.1');
  await press('Move to another stage');
  fireEvent.press(
    await within(
      await screen.findByLabelText('Move to which stage?'),
    ).findByText('3. Covering'),
  );
  await screen.findByText('Moved to the end of “Covering”.');
  await press('Save template');

  const { stages } = await savedWithVersion(device, 1);
  const texts = stages.map(stage => stage.items.map(item => item.text));
  expect(stages[1].title).toBe('Garage');
  expect(texts[1]).toEqual([texts[0][2], texts[0][0], texts[0][3]]);
  expect(texts[2].at(-1)).toBe(texts[0][1]);
});

test('a save says what is missing, and drops rows that were never filled in', async () => {
  const device = await offlineDevice();
  renderApp(device, 'template');
  await press('Save template');
  for (const label of ['Template name', 'Stage title', 'Item']) {
    expect(await screen.findByText(`${label} is required`)).toBeOnTheScreen();
  }
  await type('Template name', 'Slab');
  await type('Stage 1 title', 'Pour');
  await type('Item 1.1', 'Docket checked');
  await press('Add item to stage 1');
  await press('Add stage');
  await press('Save template');
  expect((await savedWithVersion(device, 1)).stages).toMatchObject([
    { title: 'Pour', items: [{ text: 'Docket checked' }] },
  ]);
});

test('the largest template draws only what is in view, and its draft takes in other saves or warns of a clash', async () => {
  const device = await offlineDevice();
  const stages = Array.from({ length: 100 }, (_, s) => ({
    id: `s${s}`,
    title: `Level ${s}`,
    items: Array.from({ length: s ? 1 : 500 }, (__, i) => ({
      id: `s${s}i${i}`,
      text: `Bay ${i}`,
    })),
  }));
  const id = await device.writer.create(itpTemplateType, {
    name: 'Tower',
    stages,
  });
  renderApp(device, `template?templateId=${id}`);
  await press(/^1\. Level 0/);
  await type('Item 1.1', 'First bay');
  expect(screen.getAllByLabelText(/^Item 1\./).length).toBeLessThan(30);
  expect(screen.getByText('The limit is 100 stages.')).toBeOnTheScreen();

  await waitFor(async () =>
    expect(await device.records.setting(`draft template ${id}`)).not.toBeNull(),
  );
  await device.writer.update(
    itpTemplateType,
    { id, seq: 0 },
    { name: 'Tower B' },
  );
  // That write was on a connection of the test's own, so the app sees it only when it next starts.
  screen.unmount();
  renderApp(device, `template?templateId=${id}`);
  await screen.findByText('This is the draft that you left unsaved.');
  expect(await screen.findByDisplayValue('Tower B')).toBeOnTheScreen();
  await press(/^1\. Level 0/);
  expect(await screen.findByDisplayValue('First bay')).toBeOnTheScreen();

  stages[0].items[0].text = 'Their bay';
  await device.writer.update(itpTemplateType, { id, seq: 0 }, { stages });
  screen.unmount();
  renderApp(device, `template?templateId=${id}`);
  expect(
    await screen.findByText(/^Version 3 was saved after you began/),
  ).toBeOnTheScreen();
  await press('Discard mine');
  expect(await screen.findByDisplayValue('Tower B')).toBeOnTheScreen();
  await press(/^1\. Level 0/);
  expect(await screen.findByDisplayValue('Their bay')).toBeOnTheScreen();
});

const PLAIN = {
  name: 'Slab',
  stages: [
    { id: 's', title: 'Pour', items: [{ id: 'i', text: 'Each truck' }] },
  ],
};

test('a plain checklist gains a party, a hold, a lot detail and a table, and its version says so', async () => {
  const device = await offlineDevice();
  const id = await device.writer.create(itpTemplateType, PLAIN);
  renderApp(device, `template?templateId=${id}`);
  await press('Details of item 1.1');
  expect(screen.queryByText(/^(Points|Parties|Method)$/)).toBeNull();

  await press('Parties, lot details and revision');
  await type('Revision', 'B');
  await press('Add a party');
  await type('Party', 'Sample Consulting');
  await press('Add party');
  await press('Add a lot detail');
  await type('Lot detail 1', 'Mix');
  await press('Sample Consulting: Hold', 'checkbox');
  await screen.findByText('Sample Consulting, for holding an item below');

  await press('Table, later result, method and more');
  await type('Frequency', 'Each load');
  await press('Takes a table of rows, such as trucks', 'checkbox');
  await press('Save template');
  await screen.findByText('Column name is required');
  await press(/^Name this column/);
  await type('Column name', 'Level');
  await press('Number', 'radio');
  await type('Lowest', '−5 mm');
  await type('Unit', 'mm');
  await type('Highest', '+5mm');
  await press('Done');
  await press('Save template');

  expect(await savedWithVersion(device, 2)).toMatchObject({
    revision: 'B',
    parties: [{ name: 'Sample Consulting' }],
    details: [{ label: 'Mix' }],
    stages: [
      {
        holdPoint: true,
        countersigners: ['Sample Consulting'],
        items: [
          {
            frequency: 'Each load',
            table: {
              columns: [{ kind: 'number', unit: 'mm', min: -5, max: 5 }],
            },
          },
        ],
      },
    ],
  });
  screen.unmount();
  renderApp(device, `template/${id}/versions/2`);
  await screen.findByText('Added the party “Sample Consulting”: outside');
  await press(/^1\. Pour/);
  await screen.findByText('Level: Number · -5 to 5 mm');
});

test('a copy has the edits that were not saved, and the original is as it was', async () => {
  const device = await offlineDevice();
  const id = await device.writer.create(itpTemplateType, PLAIN);
  renderApp(device, `template?templateId=${id}`);
  await type('Item 1.1', 'Each pump');
  await press('Copy as a new template');
  await screen.findByDisplayValue('Slab (copy)');
  await press('Save template');
  await waitFor(async () =>
    expect(await device.records.list(itpTemplateType)).toMatchObject([
      {
        name: 'Slab',
        version: 1,
        stages: [{ items: [{ text: 'Each truck' }] }],
      },
      { name: 'Slab (copy)', stages: [{ items: [{ text: 'Each pump' }] }] },
    ]),
  );
});

test('a template and a draft from before plans had parties open as they were', async () => {
  const device = await offlineDevice();
  const item = {
    id: 'i',
    text: 'Swept',
    photoRequired: false,
    criteria: '',
    reference: '',
    measurement: null,
  };
  const stage = {
    id: 's',
    title: 'Pour',
    holdPoint: true,
    witnessPoint: false,
    countersigners: ['Engineer'],
    items: [item],
  };
  const data = {
    id: newId(),
    name: 'Slab',
    stages: [stage],
    version: 1,
    status: 'active',
  };
  await device.db.write(async tx => {
    await saveServerRows(tx, [
      { table: 'itpTemplate', id: data.id, seq: 2, data },
    ]);
    await writeSetting(tx, `draft template ${data.id} s`, stage);
    await writeSetting(tx, `draft template ${data.id}`, {
      name: 'Slab ',
      base: { seq: 2, version: 1 },
      stageIds: ['s'],
    });
  });
  renderApp(device, `template?templateId=${data.id}`);
  await screen.findByText('This is the draft that you left unsaved.');
  await press('Save template');
  expect(
    await screen.findByText('Nothing changed, so there is no new version.'),
  ).toBeOnTheScreen();
});

test('a template that is written with only its points gets its hold and its countersigner', async () => {
  const device = await offlineDevice();
  const points = [{ party: 'Engineer', codes: ['H'] }];
  await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: [
      { id: 's', title: 'Steel', items: [{ id: 'i', text: 'Tied', points }] },
    ],
  });
  expect((await savedWithVersion(device, 1)).stages).toMatchObject([
    { holdPoint: true, countersigners: ['Engineer'] },
  ]);
});
