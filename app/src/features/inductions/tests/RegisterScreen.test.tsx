import {
  inductionType,
  newId,
  projectType,
  siteAttendanceType,
} from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

test('a sign-in made by mistake leaves the register, and can be put back', async () => {
  const device = await offlineDevice();
  const { writer } = device;
  const projectId = await writer.create(projectType, { name: 'Hall' });
  const at = '2026-03-02T09:05:00.000Z';
  await writer.create(siteAttendanceType, {
    projectId,
    personName: 'Sample Worker',
    inductionId: await writer.create(inductionType, {
      projectId,
      contentText: 'Wear a hard hat.',
    }),
    inductedAt: at,
    signInAt: at,
    signatureImageId: newId(),
  });
  renderApp(device, `projects/${projectId}/sign-in-register?date=2026-03-02`);

  await press('Signed in by mistake?');
  await press(/^Withdraw Sample Worker/);
  await type('Reason', 'Wrong pass');
  await press('Withdraw');
  expect(await screen.findByText('Nobody signed in')).toBeOnTheScreen();
  await press('Withdrawn (1)');
  await press('Put back');
  expect(await screen.findByText('Not signed out')).toBeOnTheScreen();
});
