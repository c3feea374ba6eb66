import { incidentType, projectType } from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

test('an investigation records its findings', async () => {
  const device = await offlineDevice();
  const id = await device.writer.create(incidentType, {
    projectId: await device.writer.create(projectType, { name: 'Hall' }),
    occurredAt: '2026-01-06T08:00:00Z',
    type: 'near_miss',
    description: 'A plank fell.',
  });
  renderApp(device, `incidents/${id}`);

  await press('Start investigating');
  await press('Record findings');
  await type('Findings', 'The toe board was missing.');
  await press('Save changes');
  await screen.findByText('Change findings');
  expect(screen.getByText('The toe board was missing.')).toBeOnTheScreen();
});
