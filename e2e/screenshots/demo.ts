import { DEMO } from '@site-records/domain';
import { everyScreen, showScreen } from '../support/everyScreen';
import { openPhone } from '../support/phone';
import { serve } from '../support/serve';
import { GUEST, PHONE, saveRow, saveShot, shoot } from './pictures';

const DESK = { viewport: { width: 1440, height: 760 } };

async function drawAll(demo, browser) {
  const screens = await everyScreen(demo);
  async function signedIn(options) {
    const device = await openPhone(demo, { ...options, browser });
    await device.signIn(DEMO.admin);
    await device.tap(/Harbour Townhouses/);
    await device.sees('Synced');
    return device;
  }
  async function show(device, wanted) {
    await showScreen(device, screens.find(({ path }) => path === wanted).url);
    return shoot(device);
  }

  const desk = await signedIn(DESK);
  await saveShot('lots', await show(desk, 'projects/:projectId/lots'));
  await desk.close();

  const engineer = await openPhone(demo, { ...GUEST, browser });
  await engineer.visit('/demo/mail');
  await engineer.page.locator('a[href*="/public/requests/"]').first().click();
  await engineer.role('button', 'Sign and release').waitFor();
  const release = await shoot(engineer);

  const phone = await signedIn(PHONE);
  const today = await show(phone, 'today');
  const diary = await show(phone, 'diary');
  await phone.tap('Add');
  const adding = await shoot(phone);
  await phone.tap('Close');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await saveRow('diary', [diary, adding, await shoot(phone)]);
  await phone.page.emulateMedia({ colorScheme: 'light' });

  const register = await show(phone, 'projects/:projectId/itp-register');
  await show(phone, 'projects/:projectId/itps');
  await phone.tap(/Lot 4/);
  await phone.page.getByRole('radio', { name: /Pass/ }).first().click();
  await phone.page
    .getByLabel(/^Reading/)
    .first()
    .fill('22');
  await phone.page.getByRole('radio', { name: /Fail/ }).nth(1).click();
  const stage = await shoot(phone);
  await saveRow('overview', [today, stage, release, diary]);
  await phone.tap(/Set-out/, 'tab');
  const sealed = await shoot(phone);
  await phone.tap('Open PDF');
  await phone.role('img', /^Page 1 of \d+\. ./).waitFor();
  await saveRow('itps', [register, stage, sealed, await shoot(phone)]);
}

export async function drawDemo(browser) {
  const demo = await serve('demo');
  await drawAll(demo, browser).finally(() => demo.stop());
}
