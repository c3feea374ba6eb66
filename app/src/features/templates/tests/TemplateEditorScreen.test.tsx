import { itpTemplateType } from '@site-records/domain';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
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
