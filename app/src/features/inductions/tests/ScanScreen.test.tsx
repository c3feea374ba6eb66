import {
  inductionPassType,
  inductionType,
  projectType,
  siteAttendanceType,
} from '@site-records/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings, request } from 'react-native-permissions';
import { offlineDevice } from '../../../testing/offlineDevice';
import { press, sees, type } from '../../../testing/gestures';
import { runApp } from '../../../testing/renderApp';

async function openScanScreen() {
  const device = await offlineDevice();
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  await device.writer.create(inductionType, {
    projectId,
    contentText: 'Wear a hard hat.',
    questions: [{ text: 'Must you wear a hard hat?', answerYes: true }],
  });
  return (await runApp(device, `projects/${projectId}/scan`)).device;
}

test('a denied camera leaves manual entry and a link to settings', async () => {
  request.mockResolvedValueOnce('blocked');
  await openScanScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await type('Pass code', 'nonsense');
  await press('Use pass');
  await sees('Code not recognised');
});

test('a guest is inducted with no way into the app, and the camera then reads their pass', async () => {
  const { records } = await openScanScreen();
  await press('No pass? Induct on this device');
  await type('PIN', '2468');
  await type('PIN again', '2486');
  await press('Start guest screen');
  await sees('The two PINs differ');
  await type('PIN again', '2468');
  await press('Start guest screen');

  await press('No', 'radio');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  await type('Full name', 'Sample Worker');
  await press('Finish and sign in');
  await sees(/^That is not right/);
  await sees('Signature is required');
  expect(await records.list(siteAttendanceType)).toEqual([]);

  await press('Yes', 'radio');
  fireEvent.press(screen.getByLabelText('Signature pad'));
  await press('Finish and sign in');
  await sees(/^Signed in at/);
  await press('Done');
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');

  await press('Staff only');
  await press('Forgot the PIN?');
  await press('Email me a code');
  await sees(/could not be reached/);
  await type('PIN', '1111');
  await press('Unlock');
  await sees('That is not the PIN.');
  await type('PIN', '2468');
  await press('Unlock');

  const [{ code }] = await records.list(inductionPassType);
  const camera = await waitFor(() => screen.UNSAFE_getByType('Camera'));
  await act(async () =>
    camera.props.outputs[0].onBarcodeScanned([{ rawValue: code }]),
  );
  await press('Sign out');
  await sees('Signed out');
  expect(await records.list(siteAttendanceType)).toMatchObject([
    { signOutAt: expect.any(String) },
  ]);
});

async function handOver() {
  const device = await openScanScreen();
  await press('No pass? Induct on this device');
  await type('PIN', '2468');
  await type('PIN again', '2468');
  await press('Start guest screen');
  await type('Full name', 'Sample Worker');
  return device;
}

test("a guest's form survives an edit of the induction, and asks them to read and sign again", async () => {
  const { records, writer } = await handOver();
  await press('Yes', 'radio');
  fireEvent.press(screen.getByLabelText('Signature pad'));

  const [induction] = await records.list(inductionType);
  await writer.update(inductionType, induction, {
    contentText: 'Wear a hard hat and boots.',
    questions: [{ text: 'Boots?', answerYes: true }, ...induction.questions],
  });
  await sees('The induction has changed. Read it, and sign again.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Sample Worker',
  );
  const yeses = screen.getAllByRole('radio', { name: 'Yes' });
  expect(yeses[0]).not.toBeChecked();
  expect(yeses[1]).toBeChecked();

  fireEvent.press(yeses[0]);
  await press('Finish and sign in');
  await sees('Signature is required');
  fireEvent.press(screen.getByLabelText('Signature pad'));
  await press('Finish and sign in');
  await sees(/^Signed in at/);
});

test("the member's news waits while a guest holds the phone", async () => {
  const { notifier, account } = await handOver();
  act(() => notifier.notify(account.memberId, 'Assigned to you: Leak'));
  act(() => notifier.notify(account.memberId, 'Assigned to you: Crack'));
  await press('Staff only');
  await type('PIN', '2468');
  expect(screen.queryByText(/Assigned to you/)).toBeNull();
  await press('Unlock');
  await sees(/Leak.*Crack/s);
});
