import {
  itpStageResultType,
  itpTemplateType,
  projectType,
} from '@site-records/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';
import { startItp } from '../application/runItp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a stage that needs a photo is signed only once it has one, and is then locked', async () => {
  const device = await offlineDevice({
    photos: {
      pick: async () => ['data:image/jpeg;base64,cGhvdG8='],
      prepare: async uri => uri,
    },
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: [
      {
        id: 's',
        title: 'Pre-pour',
        items: [{ id: 'a', text: 'Cover', photoRequired: true }],
      },
    ],
  });
  const itpId = await startItp(device, {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  renderApp(device, `itps/${itpId}`);

  await press('N/A 1.1', 'radio');
  await press('Sign stage');
  expect(await screen.findByText('Needs a photo')).toBeOnTheScreen();

  await press('Add photo to 1.1');
  await press('Take photo');
  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();

  await press('Sign stage');
  await press('Sign and lock');
  expect(
    await screen.findByText('Draw your signature in the box first.'),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Signature pad'));
  await press('Sign and lock');

  expect(await screen.findByText(/^PDF pending/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(await device.records.list(itpStageResultType)).toMatchObject([
    { locked: true, signerName: 'Sample Admin', results: [{ outcome: 'na' }] },
  ]);
});
