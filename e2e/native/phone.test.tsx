import {
  appendFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
} from 'react-native';
import { renderApp } from '../../app/src/testing/renderApp';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import { turnPicker } from './fakes/datePicker';
import { hardware, newCachePath } from './fakes/hardware';
import { setNativePhone } from './nativePhone';

const phone = setNativePhone();
const { openJob } = phone;

const system = (event, detail) =>
  act(() => DeviceEventEmitter.emit(event, detail));

const cached = () =>
  readdirSync(join(hardware.home, 'Caches')).filter(
    name => name !== 'install-id',
  );

describe('signing in', () => {
  test('a server that does not answer is named', async () => {
    renderApp({});
    await phone.fill('Server address', `${phone.server.url}/projects`);
    await phone.fill('Email', 'admin@example.com');
    await phone.server.halt();
    await phone.tap('Send code');
    const problem = await phone
      .sees(/^No Site Records server/)
      .finally(phone.server.resume);
    expect(problem).toHaveTextContent(
      `at ${phone.server.url}. Check the address`,
      { exact: false },
    );
  });

  test('the address is read from a QR code, and offered again next time', async () => {
    renderApp({});
    await phone.tap('Scan QR code');
    await waitFor(() => screen.UNSAFE_getByType('Camera'));
    act(() => hardware.showQrCode('7KQ2M4XP'));
    await phone.sees('That QR code holds no server address.');
    act(() => hardware.showQrCode(phone.server.url));
    await phone.fill('Email', 'scanner@example.com');
    await phone.tap('Send code');
    await phone.sees('Enter your code');

    screen.unmount();
    renderApp({});
    expect(await screen.findByDisplayValue(phone.server.url)).toBeOnTheScreen();
  });

  test('a new install is signed out, though the keychain outlives the old one', async () => {
    await openJob(() => '');
    await screen.findByTestId('Open ITPs');
    screen.unmount();
    rmSync(join(hardware.home, 'Documents/install-id'));
    renderApp({});
    expect(await phone.role('button', 'Send code')).toBeOnTheScreen();
  });

  test("class names give the theme's colours and font", async () => {
    renderApp({});
    expect(await phone.role('button', 'Send code')).toHaveStyle({
      backgroundColor: 'rgba(37, 99, 235, 1)',
      minHeight: 52,
    });
    expect(await phone.sees('Send code')).toHaveStyle({
      fontFamily: 'Inter',
      fontWeight: '600',
    });
  });

  if (Platform.OS === 'android') {
    test('the back button goes from the code to the email', async () => {
      renderApp({});
      await phone.fill('Server address', phone.server.url);
      await phone.fill('Email', 'typo@example.com');
      await phone.tap('Send code');
      await phone.sees('Enter your code');
      await waitFor(() => {
        system('hardwareBackPress');
        expect(screen.getByDisplayValue('typo@example.com')).toBeOnTheScreen();
      });
    });
  }
});

test('coming back to the app syncs, with no wait for the next poll', async () => {
  const { api } = await openJob(() => '');
  await screen.findByTestId('Open ITPs');
  const before = AppState.currentState;
  // It stays so, which stops the polls.
  AppState.currentState = 'background';
  await api.create('project', { name: 'Made meanwhile' });
  AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active'));
  const project = phone
    .sees('Made meanwhile')
    .finally(() => (AppState.currentState = before));
  expect(await project).toBeOnTheScreen();
});

test('a photo is still in its form after the system ends the app, and leaves no copy in the cache', async () => {
  const { projectId } = await openJob(job => `projects/${job.projectId}`);
  const openForm = async () => {
    await phone.tap('Quick add');
    await phone.tap('New defect');
  };
  await openForm();
  await phone.tap('Take photo');
  await phone.tap('Capture');
  await phone.role('button', 'Photo 1, not uploaded');
  expect(cached()).toEqual([]);

  screen.unmount();
  renderApp({}, `projects/${projectId}`);
  await openForm();
  const photo = await waitFor(() =>
    screen.UNSAFE_getByProps({ resizeMethod: 'resize' }),
  );
  expect(statSync(fileURLToPath(photo.props.source.uri)).size).toBeGreaterThan(
    1000,
  );
});

describe("the system's picker", () => {
  async function pick(name, digits) {
    hardware.picks = digits;
    await phone.tap(name);
    if (Platform.OS === 'ios') {
      const picker = await waitFor(() =>
        screen.UNSAFE_getByType('DateTimePicker'),
      );
      fireEvent(picker, 'valueChange', {}, turnPicker(picker.props));
      await phone.tap('Done');
    }
  }

  test('gives the date that was chosen, and opens at it', async () => {
    await openJob(() => 'new-project');
    await pick(/^Start date/, '2027-03-09');
    await phone.sees('9 Mar 2027');
    await pick(/^Start date/, '2027-03-10');
    expect(hardware.pickerShowed).toBe('2027-03-09');
  });

  test("gives the time that was chosen, though the zone's offset has changed", async () => {
    await openJob(job => `projects/${job.projectId}/log/delivery`);
    await pick(/^Time received, time/, '00:05');
    await phone.sees('12:05 am');
    await pick(/^Time received, time/, '00:10');
    expect(hardware.pickerShowed).toBe('00:05');
  });
});

test('a 100 MB drawing is hashed, uploaded and opened with only its ends read by JavaScript', async () => {
  const size = 100 * 2 ** 20;
  const { api } = await openJob(job => `projects/${job.projectId}/drawings`);
  hardware.document = newCachePath('plan.pdf');
  writeFileSync(hardware.document, '%PDF-1.7');
  truncateSync(hardware.document, size - 5);
  appendFileSync(hardware.document, '%%EOF');

  await phone.tap('New drawing');
  await phone.fill('Number', 'A-101');
  await phone.fill('Revision', 'A');
  hardware.cancels = true;
  await phone.tap('Choose PDF');
  hardware.cancels = false;
  await phone.tap('Choose PDF');
  await phone.sees('Choose another PDF');
  expect(screen.queryByText(/cancel/i)).toBeNull();
  await phone.tap('Save drawing');
  await phone.tap(/A-101/);

  const viewer = await waitFor(() => screen.UNSAFE_getByType('Pdf'));
  expect(statSync(fileURLToPath(viewer.props.source.uri)).size).toBe(size);
  await waitFor(async () =>
    expect(await api.all('file')).toMatchObject([{ size, uploaded: true }]),
  );
  expect(hardware.largestRead).toBe(64 * 1024);
});

test.each([
  ['password-aes-256-r5.pdf', 0, /^The PDF needs a password/],
  ['for-the-web.pdf', 200, /^The PDF is cut short/],
  ['restricted-aes-256-for-the-web.pdf', 0, 'Choose another PDF'],
])('choosing %s, less %i bytes, shows %s', async (name, less, shown) => {
  await openJob(job => `projects/${job.projectId}/drawings`);
  const bytes = readFileSync(
    `${__dirname}/../../domain/src/files/tests/samples/${name}`,
  );
  hardware.document = newCachePath(name);
  writeFileSync(hardware.document, bytes.subarray(0, bytes.length - less));
  await phone.tap('New drawing');
  await phone.tap('Choose PDF');
  expect(await phone.sees(shown)).toBeOnTheScreen();
});

test('a dot on the pad locks nothing', async () => {
  const { api } = await openJob(job => `itps/${job.itpId}`);
  const dot = await signatureBytes('M50 50h3');
  hardware.signature = `data:image/png;base64,${dot.toString('base64')}`;
  await phone.tap('Pass 1.1', 'radio');
  await phone.tap('Pass 1.2', 'radio');
  await phone.sees(/^2 of 2 done/);
  await phone.tap('Sign stage');
  fireEvent.press(await phone.field('Signature pad'));
  await phone.tap('Sign and lock');
  await phone.sees(/^Draw your signature.* That mark/);
  expect(await api.all('file')).toEqual([]);
});

test('the sheet holds still while a finger is on the signature pad', async () => {
  await openJob(job => `itps/${job.itpId}`);
  await phone.tap('Pass 1.1', 'radio');
  await phone.tap('Pass 1.2', 'radio');
  await phone.sees(/^2 of 2 done/);
  await phone.tap('Sign stage');
  const pad = await phone.field('Signature pad');
  const scrolls = () =>
    screen.UNSAFE_getByType(Modal).findByType(ScrollView).props.scrollEnabled;
  fireEvent(pad, 'pressIn');
  expect(scrolls()).toBe(false);
  fireEvent.press(pad);
  expect(scrolls()).toBe(true);

  // A call, or a swipe from the edge, takes the touch.
  fireEvent(pad, 'pressIn');
  expect(scrolls()).toBe(false);
  fireEvent(pad, 'pointerCancel');
  expect(scrolls()).toBe(true);

  fireEvent(pad, 'pressIn');
  await phone.tap('Clear');
  expect(scrolls()).toBe(true);
});

test('on a phone held sideways the header makes way for the keyboard, and the field and button stay', async () => {
  renderApp({});
  await phone.role('heading', 'Sign in');
  system('keyboardDidShow', { endCoordinates: { screenY: 180, height: 210 } });
  expect(screen.queryByRole('heading')).toBeNull();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.getByText('Send code')).toBeOnTheScreen();
  system('keyboardDidHide');
  expect(screen.getByRole('heading')).toBeOnTheScreen();
});
