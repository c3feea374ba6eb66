import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { setScene } from '../support/scene';
import { drawSheet } from '../support/sheets';

const scene = setScene();

async function startJob() {
  const api = await scene.server.api(scene.admin);
  const job = await sampleJob(api);
  const phone = await scene.phone(scene.admin);
  await phone.sees(/Harbour Townhouses/);
  return {
    ...job,
    api,
    phone,
    create: (table, payload) =>
      api.create(table, { projectId: job.projectId, ...payload }),
    upload: async (kind, bytes) =>
      (await api.upload(job.projectId, kind, await bytes)).id,
    async withdraw(button, reason) {
      await phone.tap(button);
      await phone.fill('Reason', reason);
      await phone.tap('Withdraw');
    },
  };
}

test('a closed incident refuses the form that was open, and takes it once reopened', async () => {
  const { api, phone, create } = await startJob();
  const id = await create('incident', {
    occurredAt: '2026-03-02T09:05:00+11:00',
    type: 'injury',
    description: 'Cut hand',
  });
  await phone.visit(`/incidents/${id}`);
  await phone.tap('Edit');
  await phone.fill('Description', 'Cut hand on a tie wire');
  await phone.setOffline(true);
  await api.update('incident', id, { status: 'investigating' });
  await api.update('incident', id, { status: 'closed' });
  await phone.tap('Save changes');
  await phone.sees('Was: Cut hand');
  await phone.setOffline(false);
  await phone.sees(/arrived after the record was closed/);

  await phone.visit('/queue');
  await phone.sees('1 of your changes did not apply');
  await phone.tap(/^Incident · Injury/);
  await phone.sees('Description: Cut hand on a tie wire');
  await phone.tap('Open the incident');
  await phone.tap('Reopen');
  await phone.tap('Apply this change');
  await phone.sees('Now: Cut hand on a tie wire');

  await phone.tap('Edit');
  await phone.fill('Description', 'Nothing happened');
  await eventually(async () =>
    expect((await api.one('incident', id)).status).toBe('investigating'),
  );
  await api.update('incident', id, { status: 'closed' });
  await phone.sees(/^This incident is closed/);
  await phone.tap('Save changes');
  await phone.sees(/cannot change until it is reopened/);
  expect(await phone.field('Description').inputValue()).toBe(
    'Nothing happened',
  );
});

test('a wrong photo and then the whole defect are withdrawn, found again and put back', async () => {
  const { api, phone, projectId, create, upload, withdraw } = await startJob();
  const photoIds = [
    await upload('photo', photoBytes('teal')),
    await upload('photo', photoBytes('tomato')),
  ];
  const id = await create('defect', { title: 'Cracked tile', photoIds });
  const contested = await create('defect', { title: 'Leaking tap' });
  await api.update('defect', contested, { location: 'Unit 3' });
  await api.post('/sync/push', {
    device: { id: 'another', label: 'Another phone' },
    items: [
      {
        id: crypto.randomUUID(),
        op: 'update',
        table: 'defect',
        recordId: contested,
        payload: { location: 'Unit 4' },
        baseSeq: 1,
      },
    ],
  });
  await phone.visit(`/projects/${projectId}/defects`);
  await phone.sees('Conflict');
  await phone.tap(/Cracked tile/);
  await phone.tap('Photo 2');
  await phone.sees('Withdraw this photo');
  await withdraw('Withdraw this photo', 'It shows another unit');
  await phone.tap('Withdrawn (1)');
  await phone.sees('Withdrawn: Photo');
  await phone.tap('Put back Photo');
  await phone.sees('Put back: Photo');

  await withdraw('Withdraw this defect', 'Raised twice');
  await phone.sees(/^Withdrawn · Raised twice/);
  await phone.tap('Back');
  await phone.stopsSeeing('Cracked tile');
  await phone.choose('Show', 'Withdrawn 1');
  await phone.sees('Defect · Raised twice');
  await phone.tap(/Cracked tile/);
  await phone.tap('Put back');
  await eventually(async () =>
    expect(await api.one('defect', id)).toMatchObject({
      withdrawn: false,
      photoIds,
      edits: { length: 5 },
    }),
  );
});

test('a wrong revision, a walk begun by mistake, a note and the weather on the wrong day are undone', async () => {
  const { phone, projectId, create, upload, withdraw } = await startJob();
  const revisions = [];
  for (const rev of ['A', 'B']) {
    revisions.push({
      rev,
      fileId: await upload('drawing', drawSheet(`Rev ${rev}`)),
    });
  }
  const drawingId = await create('drawing', { number: 'A-101', revisions });
  await phone.visit(`/drawings/${drawingId}`);
  await phone.tap('Revisions');
  await withdraw('Withdraw rev B', 'That is A-102');
  await phone.tap('Withdrawn (1)');
  await phone.sees('Revision · B');
  await phone.tap('Close');
  await phone.sees('Rev A is current');

  await phone.visit(`/walks/${await create('safetyWalk', {})}`);
  await phone.sees('Sign walk');
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(0, 20_000);
  await withdraw('Withdraw this safety walk', 'Wrong project');
  await phone.stopsSeeing('Sign walk');

  const receivedAt = new Date().toISOString();
  await create('delivery', {
    supplier: 'Old Steel',
    receivedAt,
    withdrawn: true,
  });
  await phone.visit(`/projects/${projectId}/diary`);
  await phone.tap(/weather/i);
  await phone.tap('Rain', 'radio');
  await phone.tap(/^Weather: Rain/);
  await phone.tap('Remove from this day');
  await phone.tap('Add');
  await phone.tap(/^Add note/);
  await phone.fill('Note', 'Meant for yesterday');
  await phone.tap('Save');
  await phone.sees('Withdrawn (1)');
  await withdraw('Withdraw: Note', 'Wrong day');
  await phone.tap('Withdrawn (2)');
  await phone.sees('Old Steel');
  await phone.tap('Show history');
  await phone.sees('Was: Rain');
});
