import { permitType, projectType } from '@site-records/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, type } from '../../../testing/gestures';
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

test('a permit given only dates runs to the end of its last day, and is not Active before it starts', async () => {
  const device = await offlineDevice({
    now: () => new Date('2027-01-06T08:00:00Z'),
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  renderApp(device, `projects/${projectId}/new-permit`);
  async function pick(label, date) {
    await press(new RegExp(`^${label}, date`));
    await screen.findByText('Done');
    const picker = screen.UNSAFE_getByType('DateTimePicker');
    fireEvent(picker, 'valueChange', {}, new Date(`${date}T12:00`));
    await press('Done');
  }

  await type('Kind', 'Crane lift');
  await pick('Valid from', '2027-02-10');
  await pick('Valid to', '2027-02-12');
  await press('Save permit');
  await screen.findByText('12 Feb 2027, 11:59 pm');
  await press('Activate permit');
  expect(await screen.findByText('Starts 10 Feb')).toBeOnTheScreen();
});
