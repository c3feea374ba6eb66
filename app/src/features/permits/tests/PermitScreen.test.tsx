import { permitType, projectType } from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

test('with no signal, a permit shows as expired once its time has passed, and can only be closed', async () => {
  let now = '2027-01-06T08:00:00Z';
  const device = await offlineDevice({ now: () => new Date(now) });
  const id = await device.writer.create(permitType, {
    projectId: await device.writer.create(projectType, { name: 'School hall' }),
    kind: 'Hot work',
    validFrom: now,
    validTo: '2027-01-06T12:00:00Z',
  });
  now = '2027-01-06T12:00:01Z';
  renderApp(device, `permits/${id}`);

  await screen.findByText('Expired');
  expect(screen.queryByText('Activate permit')).toBeNull();
  expect(screen.getByText('Close permit')).toBeOnTheScreen();
});
