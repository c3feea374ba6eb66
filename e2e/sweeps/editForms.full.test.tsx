import { starterWalk, walkTemplateType } from '@site-records/domain';
import { fireEvent } from '@testing-library/react-native';
import { setDemoSite } from './demoSite';
import { nameOf, startApp } from './sweptApp';
import { MARK, markedTexts, rewordEverything } from './writes';

const site = setDemoSite();

const TYPED = 'Typed ';

const roundOf = text => Number(MARK.exec(text)?.[2]);
const isSave = control => /^Save/.test(nameOf(control));
const filled = app => app.inputs().filter(one => MARK.test(one.props.value));

/** Why a control may lead to a form: it says so, or shows some field's text. */
const wayOn = control =>
  (/^(Edit|Correct|Change)\b/.exec(nameOf(control)) ??
    MARK.exec(nameOf(control)))?.[1];

async function openForm(app, { url, via }) {
  await app.open(url);
  if (via) {
    fireEvent.press(app.controls().find(control => wayOn(control) === via));
    await app.settled();
  }
}

/** Every screen and sheet that puts a record's text in a box to edit, by the field that it starts with. */
async function findForms(app) {
  const forms = new Map();
  function note(form) {
    const field = MARK.exec(filled(app)[0]?.props.value)?.[1];
    if (field && !forms.has(field)) {
      forms.set(field, form);
    }
  }
  for (const { url } of site.screens) {
    await app.open(url);
    note({ url });
    const isForm = app.mainActions().some(isSave);
    for (const via of new Set(isForm ? [] : app.controls().map(wayOn))) {
      if (via) {
        await openForm(app, { url, via });
        note({ url, via });
      }
    }
  }
  return forms;
}

test('every edit form opens on the record as it is, and saving it loses nothing', async () => {
  const app = await startApp(await site.platform());
  const faults = [];
  let round = 1;
  const outdated = texts =>
    texts.filter(text => roundOf(text) < round && !text.startsWith(TYPED));
  const check = (name, when, texts = filled(app).map(one => one.props.value)) =>
    faults.push(...outdated(texts).map(text => `${name}, ${when}: ${text}`));

  await app.device.writer.create(walkTemplateType, starterWalk());
  await rewordEverything(app.device, round);
  const forms = await findForms(app);
  expect(forms.size).toBeGreaterThanOrEqual(18);

  await app.open('/account');
  await rewordEverything(app.device, ++round);
  for (const [name, form] of forms) {
    await openForm(app, form);
    check(name, 'after a change here');
    const last = filled(app).at(-1);
    fireEvent.changeText(last, TYPED + last.props.value);
    await app.settled();
  }

  await app.open('/account');
  await app.device.sync.syncNow();
  await site.other.sync.syncNow();
  await rewordEverything(site.other, ++round);
  await site.other.sync.syncNow();
  await app.device.sync.syncNow();
  for (const [name, form] of forms) {
    const before = await markedTexts(app.device);
    await openForm(app, form);
    check(name, 'in a draft, after a change elsewhere');
    fireEvent.press(app.mainActions().find(isSave) ?? app.mainActions().at(-1));
    await app.settled();
    const saved = (await markedTexts(app.device)).filter(
      text => !before.includes(text),
    );
    check(name, 'saved', saved);
    if (!saved.some(text => text.startsWith(TYPED))) {
      faults.push(`${name} did not save its draft: ${app.text().join(' | ')}`);
    }
  }

  await app.stop();
  expect(faults).toEqual([]);
}, 900_000);
