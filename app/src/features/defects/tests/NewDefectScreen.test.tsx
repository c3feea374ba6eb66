import { defectType, projectType, refuse } from '@site-records/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

test('with photos denied, a defect is still saved without them', async () => {
  const pick = () =>
    Promise.reject(refuse.notAllowed('Photos are turned off.'));
  const device = await offlineDevice({ photos: { pick } });
  const projectId = await device.writer.create(projectType, {
    name: 'School hall',
  });
  renderApp(device, `projects/${projectId}/new-defect`);

  fireEvent.press(await screen.findByLabelText('Choose from library'));
  await screen.findByText('Photos are turned off.');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cracked tile');
  await screen.findByDisplayValue('Cracked tile');
  fireEvent.press(screen.getByLabelText('Save defect'));

  await screen.findByText('Raised');
  expect(await device.records.list(defectType)).toMatchObject([
    { title: 'Cracked tile', photoIds: [] },
  ]);
});
