import { eventually } from '../support/eventually';
import { sampleProject, standsAt } from '../support/recordSteps';
import { setScene } from '../support/scene';

const scene = setScene();

async function openJob() {
  const api = await scene.server.api(scene.admin);
  const projectId = await sampleProject(api);
  const phone = await scene.phone(scene.admin);
  await phone.sees('Harbour Townhouses');
  return { api, projectId, phone };
}

const overlap = (a, b) => a.y < b.y + b.height && b.y < a.y + a.height;

test('a second tap misses whatever has come under the finger', async () => {
  const { api, projectId, phone } = await openJob();
  for (const gapMs of [100, 300, 500]) {
    await phone.visit(`/projects/${projectId}/new-rfi`);
    await phone.fill('Question', `Tapped ${gapMs} ms apart?`);
    await phone.fill('Required by', '2099-01-30');
    await phone.tapTwice('Save RFI', { gapMs });
    await standsAt(phone, 'Open');
  }
  await phone.tapTwice('Close RFI');
  await standsAt(phone, 'Closed');
  await eventually(async () =>
    expect((await api.all('rfi')).map(one => one.status).sort()).toEqual([
      'closed',
      'open',
      'open',
    ]),
  );

  await phone.visit('/new-project');
  await phone.fill('Project name', 'School hall');
  await phone.tapTwice('Create project');
  await phone.sees('School hall');
  expect(await phone.role('tab', 'Projects').ariaSnapshot()).toContain(
    '[selected]',
  );
});

test('a checklist takes quick taps, and no double tap undoes one', async () => {
  const { api, projectId, phone } = await openJob();
  const items = Array.from({ length: 6 }, (_, n) => ({
    id: `item${n}`,
    text: `Check ${n}`,
  }));
  const templateId = await api.create('itpTemplate', {
    name: 'Slab',
    stages: [
      { id: 'a', title: 'Pre-pour', items, holdPoint: true },
      { id: 'b', title: 'Pour', items: [{ id: 'last', text: 'Docket' }] },
    ],
  });
  const itpId = await api.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  await phone.visit(`/itps/${itpId}`);
  await phone.tapTwice('Pass 1.1', { role: 'radio', gapMs: 150 });
  await phone.atOwnPace(async () => {
    for (const number of ['1.2', '1.3', '1.4']) {
      await phone.tap(`Pass ${number}`, 'radio');
    }
  });
  await phone.sees('4 of 6 done · saved');
  await phone.tapTwice('Pass the rest');
  await phone.sees('6 of 6 done · saved');

  await phone.tap(/^Stage 2/, 'tab');
  await phone.tap('Pass 2.1', 'radio');
  await phone.tap('Sign stage');
  const error = phone.text('Sign “Pre-pour” first.');
  const box = await error.boundingBox();
  expect(overlap(box, await phone.role('button', 'Back').boundingBox())).toBe(
    false,
  );
  await phone.tap('Back');
  await phone.sees('Harbour Townhouses');
  expect(await error.count()).toBe(0);
});
