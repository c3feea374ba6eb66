import { readFileSync } from 'node:fs';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { sampleProject } from '../support/recordSteps';
import { UPRIGHT_SAMPLES } from '../support/samplePhotos';
import { setScene } from '../support/scene';

const scene = setScene();

let api, projectId;
beforeEach(async () => {
  api = await scene.server.api(scene.admin);
  projectId = await sampleProject(api);
});

async function phoneAt(...taps) {
  const phone = await scene.phone(scene.admin);
  for (const name of [/^Harbour/, ...taps]) {
    await phone.tap(name);
  }
  return phone;
}

test('a project takes a time zone that is not listed, but not an unknown one', async () => {
  const phone = await phoneAt('Project settings', /^Edit details/);
  await phone.choose('Time zone', 'Somewhere else');
  await phone.fill('Time zone', 'Europe/Nowhere');
  await phone.tap('Save project');
  await phone.sees(/must be a zone such as/);

  await phone.fill('Time zone', 'Europe/London');
  await phone.tap('Save project');
  await eventually(async () =>
    expect(await api.one('project', projectId)).toMatchObject({
      timeZone: 'Europe/London',
    }),
  );
});

test('an assignee is found by searching a large team', async () => {
  const ids = [];
  for (let n = 1; n <= 20; n++) {
    ids.push(
      await api.create('member', {
        email: `trade${n}@example.com`,
        displayName: `Trade ${n}`,
        role: 'member',
      }),
    );
  }
  const phone = await phoneAt(/^Quality/, /^Defects/, 'New defect');
  await phone.fill('Title', 'Cracked tile');
  await phone.tap(/^Assignee: /);
  await phone.fill('Search', 'nobody');
  await phone.sees(/^Nothing matches/);
  await phone.fill('Search', ' TRADE 17');
  await phone.tap(/^Trade /);
  await phone.tap('Save defect');
  await eventually(async () =>
    expect(await api.all('defect')).toMatchObject([
      { assigneeMemberId: ids[16] },
    ]),
  );
});

test('the viewer pages through a record’s photos, and shares the one shown', async () => {
  const photos = UPRIGHT_SAMPLES.slice(0, 2).map(name =>
    readFileSync(samplePhoto(name)),
  );
  const photoIds = [];
  for (const photo of photos) {
    photoIds.push((await api.upload(projectId, 'photo', photo)).id);
  }
  await api.create('defect', { projectId, title: 'Cracked tile', photoIds });
  const phone = await phoneAt(
    /^Quality/,
    /^Defects/,
    /Cracked tile/,
    /^Photo 1/,
  );
  await phone.tap('Next photo');
  await phone.sees('Photo 2 of 2');
  expect(await phone.role('button', 'Next photo').isDisabled()).toBe(true);

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share photo');
  const shared = readFileSync(await (await download).path());
  expect(shared.equals(photos[1])).toBe(true);
});
