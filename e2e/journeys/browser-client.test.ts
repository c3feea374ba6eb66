import jsQR from 'jsqr';
import sharp from 'sharp';
import { setScene } from '../support/scene';

const scene = setScene();

test('a wrong code is not recognised', async () => {
  const phone = await scene.phone();
  await phone.fill('Email', scene.admin);
  await phone.tap('Send code');
  await phone.fill('Code', 'abcdef');
  await phone.tap('Sign in');
  expect(await phone.role('alert').textContent()).toBe('Code not recognised');
});

test('a half-filled form survives a reload', async () => {
  await scene.server.api(scene.admin);
  const phone = await scene.phone(scene.admin, { ownBrowser: true });
  await phone.tap('Create project');
  await phone.fill('Site address', '4 Sample Rd');
  await phone.tap('Create project');
  await phone.sees('Project name is required');

  await phone.restart('/new-project');
  await phone.sees(/draft that you left/);
  expect(await phone.field('Site address').inputValue()).toBe('4 Sample Rd');
});

test('a second tab waits for the first to close', async () => {
  await scene.server.api(scene.admin);
  const phone = await scene.phone(scene.admin);
  const first = phone.page;
  phone.page = await first.context().newPage();
  await phone.visit('/');
  await phone.sees('Open in another tab');
  await first.close();
  expect(await phone.role('button', 'Create project').isEnabled()).toBe(true);
});

/** Whether any of the browser's database files holds this text. */
const holds = ({ page }, text) =>
  page.evaluate(async sought => {
    const root = await navigator.storage.getDirectory();
    for await (const file of (
      await root.getDirectoryHandle('expo-sqlite')
    ).values()) {
      if ((await (await file.getFile()).text()).includes(sought)) {
        return true;
      }
    }
    return false;
  }, text);

test('signing out with no signal warns first, and takes the records out of the browser', async () => {
  const api = await scene.server.api(scene.admin);
  await api.create('project', { name: 'Private Job' });
  const phone = await scene.phone(scene.admin);
  await phone.sees('Private Job');
  expect(await holds(phone, 'Private Job')).toBe(true);

  await phone.tap('Account', 'tab');
  await phone.setOffline(true);
  await phone.sees(/^Offline/);
  await phone.tap('Sign out');
  await phone.sees(/cannot sign in again.*leave this browser/);
  await phone.tap('Sign out anyway');
  await phone.sees('Send code');
  expect(await holds(phone, 'Private Job')).toBe(false);

  const revoked = phone.page.waitForResponse('**/auth/sign-out');
  await phone.setOffline(false);
  expect((await revoked).status()).toBe(200);
  await phone.signIn(scene.admin);
  await phone.sees('Private Job');
});

test('one browser serves more people than SQLite has files for by default', async () => {
  const phone = await scene.phone();
  for (let n = 1; n <= 7; n++) {
    const email = `person-${n}@example.com`;
    await (
      await scene.server.api(email)
    ).create('project', { name: `Job ${n}` });
    await phone.signIn(email);
    await phone.tap('Projects', 'tab');
    await phone.sees(`Job ${n}`);
    expect(await phone.testId('Open ITPs').count()).toBe(1);
    await phone.tap('Account', 'tab');
    await phone.tap('Sign out');
  }
});

test("Connect a phone shows the server's address as a QR code", async () => {
  await scene.server.api(scene.admin);
  const phone = await scene.phone(scene.admin, { colorScheme: 'dark' });
  await phone.tap('Account', 'tab');
  await phone.tap('Connect a phone');
  await phone.sees(/^This address works only on this computer/);
  const picture = await phone.role('img', /^QR code/).screenshot();
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(data, info.width, info.height).data).toBe(scene.server.url);
});
