import { projectType } from '@site-records/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { offlineDevice } from '../../testing/offlineDevice';
import { renderApp } from '../../testing/renderApp';

jest.mock('../../features/projects/screens/NewProjectScreen', () => ({
  NewProjectScreen() {
    throw new Error('A fault in this screen.');
  },
}));

test('a screen that fails to draw says so, and leads back to the rest of the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await offlineDevice();
  await device.writer.create(projectType, { name: 'School hall' });
  renderApp(device, 'new-project');

  await screen.findByText('A fault in this screen.');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('School hall')).toBeOnTheScreen();
});
