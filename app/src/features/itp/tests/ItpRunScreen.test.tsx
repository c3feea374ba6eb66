import {
  itpStageResultType,
  itpTemplateType,
  projectType,
} from '@site-records/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TRUCKS } from '../../../../../domain/src/testing/samplePlans';
import { offlineDevice } from '../../../testing/offlineDevice';
import { press, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';
import { startItp } from '../application/runItp';

const chosen = () =>
  screen
    .queryAllByRole('radio', { checked: true })
    .map(radio => radio.props['aria-label'] ?? radio.props.accessibilityLabel);

/** Opens an ITP of one stage. `disk.before` runs ahead of each of the app's SQL statements. */
async function openStage(items, more = {}) {
  const device = await offlineDevice({
    photos: {
      pick: async () => ['data:image/jpeg;base64,cGhvdG8='],
      originOf: async (_, source) => ({ source }),
      prepare: async uri => uri,
    },
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: [
      {
        id: 's',
        title: 'Pre-pour',
        items: items.map((item, i) => ({ id: `${i}`, text: 'Cover', ...item })),
        ...more,
      },
    ],
  });
  const itpId = await startItp(device, {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  const disk = { before: async () => {} };
  async function openSqlite(name) {
    const driver = await device.platform.openSqlite(name);
    return {
      ...driver,
      query: (...args) =>
        disk.before(...args).then(() => driver.query(...args)),
    };
  }
  renderApp({ platform: { ...device.platform, openSqlite } }, `itps/${itpId}`);
  return {
    disk,
    saved: async () => (await device.records.list(itpStageResultType))[0],
  };
}

async function signAndLock() {
  fireEvent.press(await screen.findByLabelText('Signature pad'));
  await press('Sign and lock');
  await screen.findByText('Locked');
}

test('a stage that needs a photo is signed only once it has one, and is then locked', async () => {
  const { saved } = await openStage([{ photoRequired: true }]);

  await press('N/A 1.1', 'radio');
  await press('Sign stage');
  expect(await screen.findByText('Needs a photo')).toBeOnTheScreen();

  await press('Add photo to 1.1');
  await press('Take photo');
  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();

  await press('Sign stage');
  await press('Sign and lock');
  expect(
    await screen.findByText('Draw your signature in the box first.'),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Signature pad'));
  await waitFor(() => expect(screen.queryByText(/^Draw your/)).toBeNull());
  await signAndLock();

  expect(screen.queryByRole('radio')).toBeNull();
  expect(await saved()).toMatchObject({
    locked: true,
    signerName: 'Sample Admin',
    results: [{ outcome: 'na' }],
  });
});

test('a tap paints before it is saved, and goes back with a message if the save fails', async () => {
  const { disk, saved } = await openStage([{}]);
  await screen.findByText('0 of 1 done · saved');
  let fail;
  const stalled = new Promise((_, reject) => (fail = reject));
  disk.before = async sql => sql.startsWith('BEGIN') && stalled;

  await press('Pass 1.1', 'radio');
  expect(await screen.findByText('1 of 1 done · saving')).toBeOnTheScreen();
  expect(chosen()).toEqual(['Pass 1.1']);

  fail(new Error('The disk is full.'));
  expect(
    (await screen.findAllByText('The disk is full.'))[0],
  ).toBeOnTheScreen();
  await waitFor(() => expect(chosen()).toEqual([]));
  expect(await saved()).toBeUndefined();
});

test('passing a reading outside its limits needs a note, and a note still being typed is signed', async () => {
  const { saved } = await openStage([
    { measurement: { unit: 'mm', min: 30, max: 40 } },
  ]);
  await type('Reading for 1.1 · mm', '29,5');
  expect(
    await screen.findByText(/^This reading suggests Fail/),
  ).toBeOnTheScreen();
  await press('Pass 1.1', 'radio');
  await press('Sign stage');
  expect(
    await screen.findByText('Needs a note on why it passes'),
  ).toBeOnTheScreen();

  await type('Note on 1.1', 'Accepted by the engineer');
  await press('Sign stage');
  await signAndLock();
  expect((await saved()).results).toMatchObject([
    { outcome: 'pass', reading: 29.5, note: 'Accepted by the engineer' },
  ]);
});

test('"Pass the rest" fills only plain blank items, and Undo spares what was changed since', async () => {
  const { saved } = await openStage([
    {},
    {},
    {},
    { photoRequired: true },
    { measurement: {} },
  ]);
  await press('Fail 1.1', 'radio');
  await press('Pass the rest');
  await waitFor(() =>
    expect(chosen()).toEqual(['Fail 1.1', 'Pass 1.2', 'Pass 1.3']),
  );

  await press('N/A 1.3', 'radio');
  await press('Undo Pass the rest');
  await screen.findByText('2 of 5 done · saved');
  expect((await saved()).results.map(result => result.outcome)).toEqual([
    'fail',
    null,
    'na',
  ]);
});

test('a certificate stands in for a countersignature until a result is changed on purpose', async () => {
  const { saved } = await openStage([{}], { countersigners: ['Certifier'] });
  await press('Pass 1.1', 'radio');
  await press('Certifier: attach their certificate');
  await type('Name', 'Sample Certifier');
  await type('Company', 'Sample Approvals');
  await press('Take photo');
  await screen.findByText('Not uploaded');
  await press('Attach certificate');

  expect(
    await screen.findByText('Certifier: Sample Certifier'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect((await saved()).countersignatures).toMatchObject([
    { certificateId: expect.any(String), signatureImageId: null },
  ]);

  await press('Change results');
  await press('Fail 1.1', 'radio');
  expect(
    await screen.findByText(/^The results changed after Sample Certifier/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Certifier to countersign')).toBeOnTheScreen();
});

test('a wrong certificate and a wrong attachment are withdrawn with a reason, and put back', async () => {
  await openStage([{}], { countersigners: ['Certifier'] });
  await press('Pass 1.1', 'radio');
  await press('Certifier: attach their certificate');
  await type('Name', 'Sample Certifier');
  await type('Company', 'Sample Approvals');
  await press('Take photo');
  await screen.findByText('Not uploaded');
  await press('Attach certificate');

  await press("Withdraw Sample Certifier's certificate");
  await press('Withdraw');
  await screen.findByText('Reason is required');
  await type('Reason', 'For Lot 5');
  await press('Withdraw');
  await screen.findByText('Certifier to countersign');
  expect(screen.queryByText(/^The results changed after/)).toBeNull();
  await press('Withdrawn (1)');
  await press('Put back Countersignature · Certifier');
  await screen.findByText('Certifier: Sample Certifier');

  await press('Attachments and details');
  await press('Attach');
  await type('Title', 'Docket');
  await press('Take photo');
  await screen.findByText('Not uploaded');
  await press('Attach');
  await press('Withdraw Docket');
  await type('Reason', 'Another pour');
  await press('Withdraw');
  await screen.findByText(/^Attach test results/);
  await press('Withdrawn (1)');
  await press('Put back');
  expect(
    await screen.findByRole('button', { name: 'Withdraw Docket' }),
  ).toBeOnTheScreen();
});

test('a five-item checklist with no parties is signed in three taps and a signature', async () => {
  const { saved } = await openStage([{}, {}, {}, {}, {}]);
  await press('Pass the rest');
  await screen.findByText('5 of 5 done · saved');
  expect(screen.queryByText(/Lot details|Show all|set aside/)).toBeNull();
  await press('Sign stage');
  await signAndLock();
  expect((await saved()).locked).toBe(true);
});

test.each([
  ['+5', 5],
  ['−5', -5],
  ['5 mm', 5],
])('the reading %s is a number', async (typed, reading) => {
  const { saved } = await openStage([{ measurement: { unit: 'mm' } }]);
  await type('Reading for 1.1 · mm', typed);
  await waitFor(async () =>
    expect((await saved())?.results).toMatchObject([{ reading }]),
  );
});

test('Raise defect starts with the Fail’s note', async () => {
  await openStage([{}]);
  await press('Fail 1.1', 'radio');
  await press('Add note to 1.1');
  await type('Note on 1.1', 'Chairs crushed');
  await press('Raise defect on 1.1');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Chairs crushed',
  );
});

test('a truck is added, changed and removed, and one outside its limit suggests Fail', async () => {
  const { saved } = await openStage([TRUCKS]);
  await press('Add truck to 1.1');
  await type('Docket', '44101');
  await type('Slump (mm)', '110 mm');
  await screen.findByText('Slump is outside its limit');
  await press('Save truck');
  await screen.findByText(/^A reading outside its limit suggests Fail/);
  expect(screen.getByText(/28 day: awaited, due/)).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('truck 1'));
  await type('Slump (mm)', '80');
  await press('28 day: not tested', 'checkbox');
  await press('Save truck');
  await screen.findByText('28 day: Not tested');
  expect(screen.queryByText(/suggests Fail/)).toBeNull();

  fireEvent.press(screen.getByTestId('truck 1'));
  await press('Remove this truck');
  await press('Remove truck');
  await waitFor(() => expect(screen.queryByTestId('truck 1')).toBeNull());
  expect((await saved()).results[0].rows).toBeUndefined();
});

test('a countersigner cannot leave their stage without the PIN, and leaves no details for the next', async () => {
  await openStage([{}], { countersigners: ['Engineer'] });
  await press('Pass 1.1', 'radio');
  await press('Engineer: sign here');
  await type('PIN', '2468');
  await type('PIN again', '2468');
  await press('Start guest screen');
  await press('Countersign');
  expect(screen.queryByRole('button', { name: 'Sign stage' })).toBeNull();
  await type('Name', 'Sample Engineer');
  await press('Close');
  await press('Don’t sign');
  await press(/^Continue as/);
  await type('PIN', '1111');
  await press('Unlock');
  await screen.findByText('That is not the PIN.');
  await type('PIN', '2468');
  await press('Unlock');

  await press('Engineer: sign here');
  await press('Countersign');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText(/Sample Engineer|draft/)).toBeNull();
});

test('an ITP that was started by mistake is withdrawn from its details, and reopened by working on it', async () => {
  await openStage([{}]);
  await press('Attachments and details');
  await press('Withdraw this ITP');
  await type('Reason', 'Wrong lot');
  await press('Withdraw');
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();

  await press('Back');
  await screen.findByText(/^This ITP was withdrawn/);
  await press('Pass 1.1', 'radio');
  expect(await screen.findByText(/^Sample Admin · \d/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText(/^This ITP was withdrawn/)).toBeNull(),
  );
});

test('typing that never pauses is saved as it goes', async () => {
  const { saved } = await openStage([{}]);
  await press('Add note to 1.1');
  let note = '';
  while (!(await saved())) {
    expect(note.length).toBeLessThan(40);
    await type(/^Note/, (note += 'x'));
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  expect((await saved()).results[0].note).toMatch(/^x+$/);
});
