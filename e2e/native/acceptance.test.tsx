import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { sampleInduction } from '../../server/src/testing/sampleInduction';
import {
  photoBytes,
  sampleJob,
  signatureBytes,
} from '../../server/src/testing/sampleJob';
import { zoneAtMidday } from '../support/zoneAtMidday';
import { hardware, newCachePath } from './fakes/hardware';
import { setNativePhone } from './nativePhone';

const phone = setNativePhone();
let email, api;

beforeEach(() => {
  email = `admin-${randomUUID()}@example.com`;
});

async function newJob() {
  api = await phone.server.api(email);
  return sampleJob(api);
}

async function signSetOut() {
  await phone.tap('Pass 1.1', 'radio');
  await phone.tap('Pass 1.2', 'radio');
  await phone.sees(/^2 of 2 done/);
  await phone.tap('Sign stage');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees('Locked');
}

/** The bytes of the file that the native PDF view was last given. */
const shownPdf = () =>
  waitFor(() =>
    readFileSync(
      fileURLToPath(screen.UNSAFE_getAllByType('Pdf').at(-1).props.source.uri),
    ),
  );

test('the tree is built for the platform under test', () => {
  expect(Platform.OS).toBe(globalThis.PHONE_OS);
});

test('1: a new user creates a company and a project, and sees zero counts', async () => {
  await phone.signIn(email);
  await phone.fill('Company name', 'Sample Builders');
  await phone.fill('Your name', 'Sample Admin');
  await phone.tap('Create company');
  await phone.tap('Create project');
  await phone.fill('Project name', 'Harbour Townhouses');
  await phone.tap('Create project');
  expect(await screen.findByTestId('Open defects')).toHaveTextContent(
    '0Open defects',
  );
  expect(screen.getByTestId('Open ITPs')).toHaveTextContent('0Open ITPs');
  expect([...hardware.keychain.values()].join()).toContain('"token"');
});

test('2: a blank item blocks signing, and is highlighted', async () => {
  await phone.signIn(email, `itps/${(await newJob()).itpId}`);
  await phone.tap('Pass 1.1', 'radio');
  await phone.sees(/^1 of 2 done/);
  await phone.tap('Sign stage');
  await phone.sees('Needs an outcome');
  expect(screen.getByTestId('item 1.2')).toHaveTextContent(/Needs an outcome/);
  expect(screen.queryByText('Sign and lock')).toBeNull();
});

test('3: a signed stage is locked, and the viewer is given its sealed PDF', async () => {
  await phone.signIn(email, `itps/${(await newJob()).itpId}`);
  await signSetOut();
  expect(screen.queryByRole('radio')).toBeNull();
  await phone.tap('Open PDF');
  const [{ pdfId, device }] = await api.all('itpStageResult');
  expect((await shownPdf()).equals(await api.download(pdfId))).toBe(true);
  expect(device).toBe('Sample phone, Sample OS 1, app 0.1.0');
});

test('4: a failed item raises a defect with its location and photo', async () => {
  const { itpId } = await newJob();
  await phone.signIn(email, `itps/${itpId}`);
  await phone.tap('Fail 1.1', 'radio');
  await phone.tap('Add photo to 1.1');
  await phone.tap('Choose from library');
  await phone.role('button', /^Photo 1/);
  await phone.tap('Raise defect on 1.1');
  expect(await phone.field('Location')).toHaveDisplayValue('Lot 4');
  await phone.tap('Save defect');
  await waitFor(async () =>
    expect(await api.all('defect')).toMatchObject([
      { sourceItpId: itpId, photoIds: [expect.any(String)] },
    ]),
  );
});

test('5: a subcontractor is offered only "ready for check"', async () => {
  const { projectId } = await newJob();
  const tiler = `tiler-${email}`;
  const assigneeMemberId = await api.create('member', {
    email: tiler,
    role: 'subcontractor',
  });
  await api.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId,
    status: 'in_progress',
  });
  await phone.signIn(tiler);
  await phone.tap(/Cracked tile/);
  await phone.role('button', 'Mark ready for check');
  expect(
    screen.queryByRole('button', { name: /^(Close defect|Reopen|Edit)$/ }),
  ).toBeNull();
});

test('6: a defect made with no signal is sent, with its photo, on reconnecting', async () => {
  const { projectId } = await newJob();
  await phone.signIn(email, `projects/${projectId}`);
  await phone.sees('Synced');
  await phone.server.halt();
  await phone.tap('Quick add');
  await phone.tap('New defect');
  await phone.tap('Take photo');
  await phone.tap('Capture');
  await phone.role('button', 'Photo 1, not uploaded');
  await phone.fill('Title', 'Cracked tile');
  await phone.tap('Save defect');
  await phone.role('heading', 'Cracked tile');

  await phone.server.resume();
  hardware.connectionListeners.forEach(tell => tell());
  const uploaded = await waitFor(async () =>
    api.download((await api.all('defect'))[0].photoIds[0]),
  );
  expect(await sharp(uploaded).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});

test('7: after rev C is uploaded, the drawing opens at C and B is superseded', async () => {
  const { projectId } = await newJob();
  const revB = await api.upload(
    projectId,
    'drawing',
    Buffer.from('%PDF-1.7 rev B %%EOF'),
  );
  await api.create('drawing', {
    projectId,
    number: 'A-101',
    revisions: [{ rev: 'B', fileId: revB.id }],
  });
  hardware.document = newCachePath('plan.pdf');
  writeFileSync(hardware.document, '%PDF-1.7 rev C %%EOF');

  await phone.signIn(email, `projects/${projectId}/drawings`);
  await phone.tap(/A-101/);
  await phone.tap('Upload new revision');
  await phone.fill('Revision', 'C');
  await phone.tap('Choose PDF');
  await phone.sees('Choose another PDF');
  await phone.tap('Save revision');
  await phone.sees('Rev C is current');
  await waitFor(async () =>
    expect(String(await shownPdf())).toBe('%PDF-1.7 rev C %%EOF'),
  );
  await phone.tap('Revisions');
  await phone.sees('Superseded (1)');
});

test('8: a guest is inducted on the phone, and is signed in', async () => {
  api = await phone.server.api(email);
  const { projectId } = await sampleInduction(api);
  await phone.signIn(email, `projects/${projectId}/scan`);
  await phone.tap('No pass? Induct on this device');
  await phone.fill('PIN', '2468');
  await phone.fill('PIN again', '2468');
  await phone.tap('Start guest screen');
  await phone.sees('Site induction');
  await phone.tap('No', 'radio');
  await phone.press((await screen.findAllByRole('radio', { name: 'Yes' }))[0]);
  await phone.fill('Full name', 'Sample Worker');
  await phone.drawSignature();
  await phone.tap('Finish and sign in');
  await phone.tap('Done');
  await phone.tap('Staff only');
  await phone.fill('PIN', '2468');
  await phone.tap('Unlock');
  await waitFor(async () =>
    expect(await api.all('siteAttendance')).toMatchObject([
      { personName: 'Sample Worker', signOutAt: null },
    ]),
  );
});

test("9: today's diary lists a delivery and a signed stage", async () => {
  const { itpId, projectId } = await newJob();
  await api.update('project', projectId, { timeZone: zoneAtMidday() });
  await phone.signIn(email, `itps/${itpId}`);
  await signSetOut();
  await phone.tap('Back');
  await phone.press(await phone.field('Diary'));
  await phone.tap('Add');
  await phone.tap('Log delivery');
  await phone.fill('Supplier', 'Sample Concrete');
  await phone.tap('Save delivery');
  await phone.sees('Delivery: Sample Concrete');
  const [signed, delivered] = screen.getAllByTestId('diary entry');
  expect(signed).toHaveTextContent(/^\d+:\d\d [ap]mSet-out signed/);
  expect(delivered).toHaveTextContent(/^\d+:\d\d [ap]mDelivery/);
});

test('10: the export holds PDFs, CSVs and photos, and goes to the share sheet', async () => {
  const { projectId, signItem } = await newJob();
  const photo = await api.upload(projectId, 'photo', await photoBytes());
  await api.create('defect', {
    projectId,
    title: 'Cracked tile',
    photoIds: [photo.id],
  });
  const signature = await api.upload(
    projectId,
    'signature',
    await signatureBytes(),
  );
  await api.push(signItem('set-out', { signatureImageId: signature.id }));
  await waitFor(async () =>
    expect((await api.all('itpStageResult'))[0].pdfId).not.toBeNull(),
  );

  await phone.signIn(email, 'export');
  await phone.tap('Export archive');
  await phone.sees('Archive ready');
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  const endings = Object.keys(
    unzipSync(new Uint8Array(readFileSync(hardware.shared[0]))),
  ).map(name => name.slice(-4));
  expect(endings).toEqual(expect.arrayContaining(['.pdf', '.csv', '.jpg']));
});

test('11: with the camera denied, the scan screen takes a typed code and links to settings', async () => {
  hardware.cameraAllowed = false;
  api = await phone.server.api(email);
  await phone.signIn(
    email,
    `projects/${(await sampleInduction(api)).projectId}/scan`,
  );
  expect(await phone.field('Pass code')).toBeOnTheScreen();
  await phone.tap('Open settings');
  expect(require('react-native-permissions').openSettings).toHaveBeenCalled();
});
