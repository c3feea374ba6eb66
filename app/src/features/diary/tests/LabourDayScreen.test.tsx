import {
  delayType,
  itpStageResultType,
  itpTemplateType,
  itpType,
  newId,
  releaseRequestType,
  stageResultId,
} from '@site-records/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SLAB_STAGES } from '../../../../../domain/src/testing/sampleRecords';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { press, sees, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';
import { DATE, sydney } from './diaryDevice';
import { gateDevice } from './gateDevice';

const labourOf = ({ projectId }) =>
  `projects/${projectId}/diary/labour?date=${DATE}`;

test("a firm's people are signed out, and a signed stage becomes its work, with its location", async () => {
  const site = await gateDevice();
  await site.visit('One', 'Sample Steel', sydney('07:00'));
  await site.visit('Two', 'Sample Steel', sydney('07:00'));
  const [{ id: stageId, items, title }] = SLAB_STAGES;
  const { writer } = site.device;
  const templateId = await writer.create(itpTemplateType, {
    name: 'Slab',
    stages: SLAB_STAGES,
  });
  const itpId = await site.create(itpType, { templateId, location: 'Lot 4' });
  await writer.create(
    itpStageResultType,
    {
      itpId,
      stageId,
      results: items.map(({ id }) => ({ itemId: id, outcome: 'na' })),
      locked: true,
      signerName: 'Sample Admin',
      signedAt: sydney('11:00'),
      signatureImageId: newId(),
    },
    stageResultId(itpId, stageId),
  );
  site.setClock(sydney('08:00', '07'));
  renderApp(site.device, labourOf(site));

  await press('Set time for Sample Steel');
  await press('Sign out 2');
  await sees('The time that they left is required');
  await press('3:30 pm', 'radio');
  await press(/^Two/, 'checkbox');
  await press('Sign out 1');
  await sees('2 signed in · 8.5 h · 1 not signed out');

  await press('Add work done by Sample Steel');
  await press(`Slab: ${title}, Lot 4`);
  await press('Save');
  await sees(`Slab: ${title} · Lot 4`);
  expect((await site.read()).workforce.total).toBe(2);
});

test('plant takes a firm and hours, and two spellings are merged', async () => {
  const site = await gateDevice();
  await site.visit('One', 'Sample Civil', sydney('07:00'), sydney('15:00'));
  await site.visit('Two', 'Sampel Civil', sydney('07:00'), sydney('15:00'));
  renderApp(site.device, labourOf(site));

  await press('Add plant');
  await type('Plant', 'Excavator');
  await type('Working hours', '5');
  await type('Standby hours', '1,5');
  await press('Sampel Civil', 'radio');
  await press('Save');
  await sees('Sampel Civil · 5 h working · 1.5 h standby');

  await press('Merge spellings');
  await press('Sampel Civil');
  await press('Sample Civil', 'radio');
  await press('Merge');
  await sees('Also Sampel Civil');
  await press('Back');
  await sees('2 signed in · 16 h');
  expect(
    await screen.findByText(/^Sample Civil · 5 h working/),
  ).toBeOnTheScreen();
});

test('what is worth a look is mended from the sign sheet, is signed with the day, and never stops a signature', async () => {
  const site = await gateDevice();
  await site.visit('One', 'Sample Steel', sydney('07:00'));
  await site.write({ weather: 'Rain' });
  renderApp(site.device, `projects/${site.projectId}/diary?date=${DATE}`);

  await press('Sign off day');
  await sees('Worth a look (3)');
  await press(/^1 not signed out/);
  await press('Sign out');
  await sees('Worth a look (2)');
  await press(/^Rain, and no delay/);
  await press('Close');
  await sees('Worth a look (2)');
  fireEvent.press(await screen.findByLabelText('Signature pad'));
  await press(/^Sign and/);
  await waitFor(async () =>
    expect((await site.read()).signoffs).toHaveLength(1),
  );
  expect(await site.read()).toMatchObject({
    addenda: [],
    register: { hours: 9 },
  });
  expect(await site.device.records.list(delayType)).toEqual([]);
});

test("a firm is offered the stage that its worker submitted, and not another firm's", async () => {
  const site = await gateDevice();
  const { writer, records, db } = site.device;
  const templateId = await writer.create(itpTemplateType, {
    name: 'Slab',
    stages: SLAB_STAGES,
  });
  const [{ id: stageId, title }] = SLAB_STAGES;
  for (const [name, location] of [
    ['Steel', 'Lot 1'],
    ['Formwork', 'Lot 2'],
  ]) {
    await site.visit(`${name} Hand`, `Sample ${name}`, sydney('07:00'));
    const itpId = await site.create(itpType, { templateId, location });
    const id = stageResultId(itpId, stageId);
    await writer.create(itpStageResultType, { itpId, stageId }, id);
    const submissions = [
      {
        id: 'a',
        at: sydney('11:00'),
        by: newId(),
        signerName: `${name} Hand`,
        results: [],
      },
    ];
    const data = {
      ...(await records.get(itpStageResultType, id)),
      submissions,
    };
    await db.write(tx =>
      saveServerRows(tx, [{ table: 'itpStageResult', id, seq: 1, data }]),
    );
  }
  renderApp(site.device, labourOf(site));

  await press('Add work done by Sample Steel');
  await sees(`Slab: ${title}, Lot 1`);
  expect(screen.queryByText(/Lot 2/)).toBeNull();
});

test('a late release becomes a delay in two taps', async () => {
  const site = await gateDevice();
  const { writer, records } = site.device;
  const templateId = await writer.create(itpTemplateType, {
    name: 'Slab',
    stages: SLAB_STAGES,
  });
  await writer.create(releaseRequestType, {
    itpId: await site.create(itpType, { templateId, location: 'Lot 4' }),
    stageId: 'pre-pour',
    party: 'Engineer',
    name: 'Sample Engineer',
    inspectAt: sydney('13:00'),
  });
  renderApp(site.device, `projects/${site.projectId}/diary?date=${DATE}`);

  await press('Sign off day');
  await press(/^Engineer’s release is 3 hours late/);
  await press('Save');
  await sees(/3 h delay/);
  expect(screen.queryByText(/^Worth a look/)).toBeNull();
  expect(await records.list(delayType)).toMatchObject([
    {
      cause: 'inspection',
      from: sydney('13:00'),
      to: sydney('16:00'),
      workAffected: expect.stringContaining('Lot 4'),
    },
  ]);
});
