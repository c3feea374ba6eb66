import { itpTemplateType } from '@site-records/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

async function importing(...lines) {
  const bytes = new TextEncoder().encode(lines.join('\n'));
  const device = await offlineDevice({
    documents: {
      pick: async () => ({
        uri: 'plan',
        name: 'Walls.csv',
        size: bytes.length,
      }),
      read: async () => bytes,
    },
  });
  renderApp(device, 'template/import');
  await press('Choose file');
  await screen.findByLabelText('Template name');
  return device;
}

const saved = device =>
  waitFor(async () => {
    const [template] = await device.records.list(itpTemplateType);
    expect(template).toBeDefined();
    return template;
  });

test('a builder says which party they are, where stages end and which limits to take', async () => {
  const device = await importing(
    'Mix:,,Weather:',
    'Activity,Criteria,Sample Walls,Sample Builders,Engineer,Initials',
    'Trench dug,600 mm ± 50,W,H,',
    'Steel tied,Min 50 mm,H,H,H',
    'Poured,As ordered,W,W,',
    'Cured,Kept wet,S,,',
  );
  expect(screen.getByText('Columns not imported: Initials')).toBeOnTheScreen();
  await screen.findByText(
    '1 item · countersigned by Sample Builders, Engineer',
  );
  await press('Sample Builders', 'radio');
  await press('Weather', 'checkbox');
  await press('Options for stage 2');
  await press('Join with the stage above');
  await screen.findByText('2 items · countersigned by Engineer');
  await press(/^2\. Poured/);
  await press('Options for item 2.2');
  await press('Start a new stage here');
  await press(/^2 limits found/);
  await press('Steel tied: at least 50 mm', 'checkbox');
  await press('Done');
  await press('Save template');

  expect(await saved(device)).toMatchObject({
    name: 'Walls',
    details: [{ label: 'Mix' }],
    parties: [{ doesWork: true }, { us: true }, { us: false, doesWork: false }],
    stages: [
      {
        holdPoint: true,
        countersigners: ['Engineer'],
        items: [
          { measurement: null },
          { measurement: { unit: 'mm', min: 50, max: null } },
        ],
      },
      { witnessPoint: true, items: [{ text: 'Poured' }] },
      { witnessPoint: false, items: [{ text: 'Cured' }] },
    ],
  });
});

test('what may be a hold point must be looked at before saving', async () => {
  const device = await importing('Item,Point', 'Steel tied,AP', 'Poured,S');
  await press('Save template');
  await screen.findByText(/^To save, first tap the warning/);
  await press(/^1 row may have a hold point/);
  await screen.findByText('Row 2 · may be a hold point');
  expect(await device.records.list(itpTemplateType)).toEqual([]);
  await press('Save template');
  expect((await saved(device)).stages).toHaveLength(1);
});

test('a plain checklist is asked nothing', async () => {
  const device = await importing('Item,Photo', 'Swept,Yes', 'Locked,');
  expect(
    screen.queryByText(/Which of these|limit|not imported|each lot/),
  ).toBeNull();
  await press('Save template');
  expect(await saved(device)).toMatchObject({ parties: [], details: [] });
});
