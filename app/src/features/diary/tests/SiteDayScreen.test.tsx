import {
  delayType,
  deliveryType,
  diaryDayType,
  projectType,
} from '@site-records/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { outboxItems } from '../../../infrastructure/database/schema';
import { press, sees, pressFound, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';
import { diaryDevice, sydney } from './diaryDevice';

test('a sheet refuses bad numbers, and sends only what was changed', async () => {
  const site = await diaryDevice();
  await site.write({ weather: 'Fine', temperature: 22 });
  renderApp(site.device, 'diary');

  await press(/^Weather: Fine/);
  await type('Rain (mm)', 'lots');
  await press('Rain', 'radio');
  await sees('Rain (mm) must be a number');
  await type('Rain (mm)', '18,5');
  await press('Save');
  await sees('18.5 mm · 22 °C');

  await press('Count workforce');
  await type('Your count', '1000');
  await press('Save');
  await sees(/^Check the marked field: .*999/);
  await type('Your count', '0');
  await press('Save');
  await screen.findByRole('button', { name: 'Workforce: 0 counted' });

  const sent = (await site.device.db.sql.select().from(outboxItems))
    .filter(item => item.table === diaryDayType.table)
    .map(item => JSON.parse(item.payload))
    .map(({ projectId, date, ...changed }) => changed);
  expect(sent.slice(1)).toEqual([
    { weather: 'Rain', rainMm: 18.5 },
    { workforce: 0 },
  ]);
});

test('a run unfolds, and an entry opens its record to be corrected or withdrawn', async () => {
  const site = await diaryDevice();
  for (const hour of ['07', '08', '09']) {
    await site.deliver(`Supplier ${hour}`, sydney(`${hour}:00`));
  }
  renderApp(site.device, 'diary');

  await press(/^3 deliveries/);
  await press(/^Delivery: Supplier 08/);
  await press('Edit');
  await type('Supplier', 'supplier 0');
  await press('Supplier 07', 'radio');
  await press('Save changes');
  await sees('Was: Supplier 08');
  await press('Withdraw this delivery');
  await type('Reason', 'Logged twice');
  await press('Withdraw');
  await sees(/^Withdrawn · Logged twice · /);

  await waitFor(async () =>
    expect(
      await site.device.records.list(deliveryType, { withdrawn: 'only' }),
    ).toContainEqual(
      expect.objectContaining({
        supplier: 'Supplier 07',
        receivedAt: sydney('08:00'),
        withdrawn: true,
      }),
    ),
  );
  expect((await site.read()).entries).toHaveLength(2);
});

test('a day is marked as no work and signed, and tomorrow cannot be', async () => {
  const site = await diaryDevice();
  renderApp(site.device, 'diary');

  await press('Thu 7 January', 'tab');
  await sees('Thu 7 Jan');
  await press('Sign off day');
  await sees('A future day cannot be signed.');

  await press('Tue 5 January', 'tab');
  await sees('Tue 5 Jan');
  await screen.findByText('Nothing recorded');
  await press('Add');
  await press('No work on site');
  await screen.findByRole('tab', {
    name: 'Tue 5 January, no work on site',
  });
  await screen.findByRole('button', { name: 'Undo' });
  await press('Sign off day');
  fireEvent.press(await screen.findByLabelText('Signature pad'));
  await press('Sign and lock');
  await sees('Signed off by Sample Admin, 6 Jan 2027, 4:00 pm');
  expect((await site.read('2027-01-05')).signoffs).toMatchObject([
    { facts: [{ title: 'No work on site' }] },
  ]);
});

test('while the first sync runs, a day shows no addenda and cannot be signed', async () => {
  const site = await diaryDevice();
  await site.sign('2027-01-05');
  await site.deliver('Late', sydney('09:00', '05'));
  await site.setCaughtUp(null);
  expect((await site.read('2027-01-05')).addenda).toEqual([]);
  renderApp(site.device, 'diary');

  await sees(/still fetching records/);
  // The message is brief, and a busy machine can miss it, so each look presses again.
  await waitFor(() => {
    const said = screen.getAllByText(/still fetching records/);
    fireEvent.press(screen.getByText('Sign off day'));
    expect(said).toHaveLength(2);
  });
  expect(screen.queryByLabelText('Signature pad')).toBeNull();
});

test('today leads to recent days that were not signed off', async () => {
  const site = await diaryDevice();
  await site.deliver('Unsigned', sydney('09:00', '04'));
  renderApp(site.device, 'diary');
  await press('1 recent day not signed off');
  await sees('Mon 4 January 2027');
});

test('a note that is begun before midnight stays on its day', async () => {
  const site = await diaryDevice();
  site.setClock(sydney('23:59'));
  const timers = jest.spyOn(globalThis, 'setInterval');
  renderApp(site.device, 'diary');
  await sees('Nothing recorded');
  await press('Add');
  await press('Add note');
  await type('Note', 'Pour finished late.');

  site.setClock(sydney('00:01', '07'));
  const clockTicks = timers.mock.calls.filter(([, ms]) => ms === 20_000);
  timers.mockRestore();
  await act(async () => clockTicks.forEach(([tick]) => tick()));
  await press('Save');

  await sees('Thu 7 Jan');
  expect((await site.read()).entries).toMatchObject([
    { detail: 'Pour finished late.' },
  ]);
});

const inTimeline = () => screen.getAllByTestId('diary entry');

test('a signed day that changes is marked, and shows each change in its place', async () => {
  const site = await diaryDevice();
  const wrong = await site.deliver('Sample Steal', sydney('13:00'));
  const never = await site.deliver('Never came', sydney('14:00'));
  await site.sign();
  site.setClock(sydney('17:00'));
  await site.change(deliveryType, wrong, { supplier: 'Sample Steel' });
  await site.change(deliveryType, never, { withdrawn: true });
  renderApp(site.device, 'diary');

  await screen.findByRole('tab', { name: 'Wed 6 January, addendum to sign' });
  const [corrected, removed] = inTimeline();
  expect(corrected).toHaveTextContent(
    /^1:00 pmDelivery: Sample Steel.*Changed 6 Jan 2027, 5:00 pm.*Was: Delivery: Sample Steal/,
  );
  expect(removed).toHaveTextContent(/^2:00 pmRemoved: Delivery: Never came/);
});

test('a day with work asks before it is marked as having none, and tomorrow takes no weather', async () => {
  const site = await diaryDevice();
  await site.deliver('Sample Steel', sydney('09:00'));
  renderApp(site.device, 'diary');

  await sees('Delivery: Sample Steel');
  await press('Add');
  await press('No work on site');
  await sees(/^This day already shows 1 entry/);
  expect((await site.read()).written).toBeUndefined();
  await press('Mark as no work');
  await screen.findByRole('button', { name: 'Undo' });

  await press('Thu 7 January', 'tab');
  await sees('Nothing recorded');
  await press('Enter weather');
  await sees(/^This day has not come yet/);
});

test("the delay tile opens the day's delays, and a new one's To follows its From", async () => {
  const site = await diaryDevice();
  await site.create(delayType, {
    cause: 'wind',
    from: sydney('07:00'),
    to: sydney('09:00'),
  });
  renderApp(site.device, 'diary');

  await press(/^Delay: 2 h/);
  await sees('2 h of delay');
  await press('Log another delay');
  await press(/^From, time/);
  await screen.findByText('Done');
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date('2027-01-06T11:30'),
  );
  await press('Done');
  await screen.findByRole('button', { name: /^To, time.*12:30 pm/ });
});

test('a search result is unfolded on its day', async () => {
  const site = await diaryDevice();
  for (const hour of ['07', '08', '09']) {
    await site.deliver(`Supplier ${hour}`, sydney(`${hour}:00`));
  }
  renderApp(site.device, `projects/${site.projectId}/diary/search`);
  await type('Search', 'supplier 08');
  await press(/^Delivery: Supplier 08/);
  await sees('Delivery: Supplier 09');
});

test("the Diary tab opens another project's diary at today", async () => {
  const site = await diaryDevice();
  await site.device.writer.create(projectType, {
    name: 'Clinic',
    timeZone: site.timeZone,
  });
  renderApp(site.device, `diary?projectId=${site.projectId}&date=2027-01-04`);
  await sees('Mon 4 Jan');
  await press(/^Projects/);
  await press(/^Clinic/);
  await screen.findByText('Quality');
  await pressFound(() => screen.getAllByLabelText('Diary').at(-1));
  await sees('Wed 6 Jan');
});

test('sharing a day whose signature is unsent warns first', async () => {
  const site = await diaryDevice();
  await site.sign();
  renderApp(site.device, 'diary');
  await sees(/^Signed off by/);
  await press('Share diary');
  await press('Share PDF');
  await sees(/^1 picture not yet uploaded/);
  await press('Share anyway');
  await sees(/could not be reached/);
});
