import { drawingType, projectType } from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { press } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';
import { addDrawing, addRevision } from '../application/drawings';

test('neither of two clashing revisions is called the latest, and "Rev 2" is rev 2', async () => {
  const device = await offlineDevice();
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const upload = async rev => ({
    rev,
    fileId: await device.files.keep(
      projectId,
      'drawing',
      `data:application/pdf;base64,${btoa(rev)}`,
    ),
  });
  const id = await addDrawing(device, {
    projectId,
    number: 'A-101',
    title: '',
    ...(await upload('Revision 1')),
  });
  const first = await device.records.get(drawingType, id);
  await addRevision(device, first, await upload('rev.3'));
  await addRevision(device, first, await upload('Rev 2'));
  renderApp(device, `drawings/${id}`);

  const choice =
    'An admin must choose between rev 3 and rev 2, under Revisions.';
  await screen.findByText(`This is rev 2. ${choice}`);
  await press('Revisions');
  await screen.findByText('Awaiting a choice');
  expect(screen.queryByText('Current')).toBeNull();
  await press(/^Rev 3/);
  await screen.findByText(`This is rev 3. ${choice}`);
  await press('Revisions');
  await press(/^Rev 1/);
  await screen.findByText(`Superseded. Do not build from rev 1. ${choice}`);
});
