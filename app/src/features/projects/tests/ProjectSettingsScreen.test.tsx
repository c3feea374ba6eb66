import { projectType } from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { press } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

test('an archived project that is deleted and restored is archived still', async () => {
  const device = await offlineDevice();
  const id = await device.writer.create(projectType, {
    name: 'Hall',
    status: 'archived',
  });
  await device.writer.update(
    projectType,
    { id, seq: 0 },
    { status: 'deleted' },
  );
  renderApp(device, `projects/${id}/settings`);

  await press(/^Restore/);
  await screen.findByText('Project restored');
  expect(await device.records.get(projectType, id)).toMatchObject({
    status: 'archived',
  });
});
