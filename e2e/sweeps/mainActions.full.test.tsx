import { fireEvent } from '@testing-library/react-native';
import { outboxItems } from '../../app/src/infrastructure/database/schema';
import { tapAt } from '../../app/src/testing/gestures';
import { setDemoSite } from './demoSite';
import { nameOf, startApp } from './sweptApp';

const site = setDemoSite();

const GAPS_MS = [100, 250, 450, 600];

const noSignal = { fetch: () => Promise.reject(new Error('No signal')) };

const saves = async ({ device }) =>
  (await device.db.sql.select().from(outboxItems)).length;

/** Enough, for most forms, to be saved. */
async function fillIn(app) {
  for (const input of app.inputs()) {
    const { value, inputMode, keyboardType } = input.props;
    const sample = inputMode === 'email' ? 'new@example.com' : 'Sample';
    fireEvent.changeText(
      input,
      keyboardType ? value || '2' : value ? `${value} 2` : sample,
    );
  }
  for (const choices of app.groups()) {
    if (!choices.some(one => one.props.accessibilityState?.checked)) {
      fireEvent.press(choices[0]);
    }
  }
  const files = ['Choose from library', 'Choose PDF', 'Signature pad'];
  for (const name of files.filter(app.control)) {
    fireEvent.press(app.control(name));
    await app.settled();
  }
  await app.settled();
}

/** The app on a device of its own, with the buttons in `steps` pressed, and what they lead to filled in. */
async function readyAt(url, steps) {
  const app = await startApp(await site.platform(noSignal), url);
  for (const step of steps) {
    await fillIn(app);
    fireEvent.press(app.mainActions().find(one => nameOf(one) === step));
    await app.settled();
  }
  await (app.mainActions().length > 0 && fillIn(app));
  return app;
}

const faults = [];
let [clock, tapped, left] = [0, 0, 0];

/** The second tap is tried on every control that is there by then, as any might lie under the finger. */
async function tapTwice(app, action) {
  const gap = GAPS_MS[tapped++ % GAPS_MS.length];
  tapAt(action, (clock += 10_000));
  await app.settled();
  const state = async () => JSON.stringify([app.text(), await saves(app)]);
  const once = await state();
  app.controls().forEach(control => tapAt(control, clock + gap));
  await app.settled();
  return (await state()) === once;
}

async function goBackDuring(app, action) {
  const under = app.stack().slice(0, -1);
  fireEvent.press(action);
  app.goBack();
  await app.settled();
  left++;
  return app.stack().join() === under.join() && app.controls().length > 0;
}

/** Tries each button in the bottom bar, and in that of each sheet that one opens. */
async function sweep(path, url, steps = []) {
  let app = await readyAt(url, steps);
  const names = app.mainActions().map(nameOf);
  for (const name of names) {
    const what = [path, ...steps, name].join(' > ');
    const action = () => app.mainActions().find(one => nameOf(one) === name);
    app ??= await readyAt(url, steps);
    const [before, depth] = [await saves(app), app.stack().length];
    if (!(await tapTwice(app, action()))) {
      faults.push(`${what}: the second tap acted`);
    }
    const [saved, opened] = [(await saves(app)) > before, !!app.sheet()];
    await app.stop();
    if (saved && depth > 1) {
      app = await readyAt(url, steps);
      if (!(await goBackDuring(app, action()))) {
        faults.push(`${what}: Back left ${app.stack()}`);
      }
      await app.stop();
    }
    app = null;
    if (opened && steps.length === 0) {
      await sweep(path, url, [name]);
    }
  }
  await app?.stop();
}

test('two taps on a main action act once, and Back during its save leaves a working screen', async () => {
  for (const { path, url } of site.screens) {
    await sweep(path, url);
  }
  expect(faults).toEqual([]);
  expect(tapped).toBeGreaterThan(70);
  expect(left).toBeGreaterThan(25);
}, 600_000);
