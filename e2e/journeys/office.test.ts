/* eslint-env browser */
import { readFileSync } from 'node:fs';
import { DEMO } from '@site-records/domain';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { setScene } from '../support/scene';

const scene = setScene('demo');

const DESK = { width: 1440, height: 900 };

async function atDesk() {
  const desk = await scene.phone(DEMO.admin, { viewport: DESK });
  await desk.tap(/Harbour Townhouses/);
  await desk.sees('Synced');
  const sidebar = desk.page.getByRole('navigation');
  desk.goTo = name =>
    sidebar.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  desk.pane = desk.page.getByTestId('record-pane');
  desk.isAt = path =>
    eventually(() => expect(new URL(desk.page.url()).pathname).toMatch(path));
  return desk;
}

test('a list stays beside its record, and Back, Escape and a fresh link do as a browser’s should', async () => {
  const desk = await atDesk();
  const { page, pane } = desk;
  expect(await page.getByRole('tab').count()).toBe(0);
  await desk.goTo('Defects');
  await desk.tap(/Membrane torn/);
  await pane.getByRole('heading', { name: /Membrane torn/ }).waitFor();
  await desk.tap(/Honeycombing/);
  await pane.getByRole('heading', { name: /Honeycombing/ }).waitFor();
  await desk.isAt(/^\/defects\//);
  const link = page.url();

  // The second took the first one's place.
  await page.goBack();
  await pane.waitFor({ state: 'detached' });
  await desk.isAt(/\/defects$/);
  await page.goForward();
  await pane.getByRole('heading', { name: /Honeycombing/ }).waitFor();
  await page.keyboard.press('Escape');
  await pane.waitFor({ state: 'detached' });

  await desk.goTo('ITPs');
  await desk.isAt(/\/itps$/);
  await page.goBack();
  await desk.role('heading', 'Defects').waitFor();
  await desk.goTo('Today');
  await desk.isAt(/^\/today$/);
  await desk.goTo('Templates');
  await desk.isAt(/^\/templates$/);
  await page.goBack();
  await desk.role('heading', 'Today').waitFor();

  await page.goto(link);
  await desk.role('heading', /Honeycombing/).waitFor();
  await desk.tap('Back');
  await desk.role('heading', 'Projects').waitFor();
});

test('a form takes a dropped photo and Enter, and resizing loses nothing of it', async () => {
  const desk = await atDesk();
  const { page } = desk;
  await desk.goTo('Defects');
  await desk.tap('New defect');
  await desk.fill('Title', 'Loose balustrade');
  await desk.field('Title').evaluate(
    (field, bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'a.jpg'));
      const init = { dataTransfer, bubbles: true, cancelable: true };
      field.closest('[role=main]').dispatchEvent(new DragEvent('drop', init));
    },
    [...readFileSync(samplePhoto())],
  );
  await desk.role('button', /^Photo 1/).waitFor();

  await desk.field('Title').evaluate(field => (field.dataset.kept = 'yes'));
  for (const size of [
    { width: 390, height: 844 },
    { width: 950, height: 700 },
    DESK,
  ]) {
    await page.setViewportSize(size);
    await page
      .getByRole('navigation')
      .waitFor({ state: size.width < 900 ? 'detached' : 'visible' });
    expect(await desk.field('Title').getAttribute('data-kept')).toBe('yes');
  }
  await desk.field('Title').press('Enter');
  const api = await scene.server.api(DEMO.admin);
  await eventually(async () =>
    expect(await api.all('defect')).toContainEqual(
      expect.objectContaining({
        title: 'Loose balustrade',
        photoIds: [expect.any(String)],
      }),
    ),
  );
});
