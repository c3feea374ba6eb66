import { DEMO, inductionPath } from '@site-records/domain';
import { faultsOn } from '../support/accessibility';
import { everyScreen, settled, showScreen } from '../support/everyScreen';
import { setScene } from '../support/scene';

const scene = setScene('demo');

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

test('every screen and public page passes axe in light and dark, with large controls and no raw values', async () => {
  const faults = [];
  async function check({ page }, name) {
    await settled(page);
    faults.push(...(await faultsOn(page)).map(fault => `${name}: ${fault}`));
  }

  const phone = await scene.phone(null, SMALL_PHONE);
  await phone.field('Email').waitFor();
  await check(phone, 'sign in');
  await phone.signIn(DEMO.subcontractor);
  await phone.sees(/Membrane torn/);
  await check(phone, 'my defects');

  const screens = await everyScreen(scene.server);
  expect(screens.length).toBeGreaterThan(70);
  const admin = await scene.phone(DEMO.admin, SMALL_PHONE);
  await admin.tap(/Harbour Townhouses/);
  await admin.sees('Synced');
  await admin.tap('Quick add');
  await check(admin, 'a sheet');
  await admin.tap('Close');
  for (const { path, url } of screens.filter(
    one => one.path !== 'my-defects',
  )) {
    await showScreen(admin, url);
    expect(url).toContain(`${new URL(admin.page.url()).pathname}?`);
    await check(admin, path);
  }

  const api = await scene.server.api(DEMO.supervisor);
  const [{ id, projectId }] = await api.all('seal');
  await phone.visit(`/public/seals/${id}`);
  await check(phone, 'the seal page');
  await phone.visit(inductionPath(await api.one('project', projectId)));
  await check(phone, 'the induction form');

  expect(faults).toEqual([]);
}, 600_000);

test.each([
  ['a desk', { width: 1440, height: 900 }],
  ['a tablet on its side', { width: 1180, height: 820 }],
  ['an upright tablet', { width: 820, height: 1180 }],
])(
  'every screen passes, and fits, on %s',
  async (_name, viewport) => {
    const admin = await scene.phone(DEMO.admin, { viewport });
    await admin.tap(/Harbour Townhouses/);
    await admin.sees('Synced');
    const faults = [];
    for (const { path, url } of await everyScreen(scene.server)) {
      if (path !== 'my-defects') {
        await showScreen(admin, url);
        const found = await faultsOn(admin.page, { alsoDark: false });
        faults.push(...found.map(fault => `${path}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  },
  600_000,
);

test('a record can be made by keyboard alone', async () => {
  const phone = await scene.phone(DEMO.supervisor);
  const { keyboard } = phone.page;
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate(element => element.matches(':focus'))) {
        return;
      }
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${control}.`);
  }
  async function press(key, role, name) {
    await tabTo(phone.role(role, name));
    await keyboard.press(key);
  }

  await press('Enter', 'button', /Harbour Townhouses/);
  await press('Space', 'button', 'Quick add');
  await press('Escape', 'button', 'New observation');
  await phone.stopsSeeing('New observation');
  await press('Enter', 'button', 'Quick add');
  await press('Enter', 'button', 'New observation');
  await press('Space', 'radio', 'Safety');
  await tabTo(phone.field('Note'));
  await keyboard.type('Ladder is not tied off.');
  await press('Enter', 'button', 'Save observation');
  await phone.role('heading', 'Safety observation').waitFor();
  await phone.sees('Ladder is not tied off.');
});
