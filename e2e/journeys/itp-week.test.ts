import { readFileSync } from 'node:fs';
import { eventually } from '../support/eventually';
import {
  choosePin,
  passItems,
  signOpenStage,
  takePhoneBack,
} from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const SUPERVISOR = 'supervisor@example.com';

const SLAB = [
  {
    id: 'set-out',
    title: 'Set-out',
    items: Array.from({ length: 20 }, (_, i) => ({
      id: `peg-${i}`,
      text: `Peg ${i + 1} matches the survey`,
    })),
  },
  {
    id: 'pre-pour',
    title: 'Pre-pour',
    holdPoint: true,
    countersigners: ['Engineer'],
    items: [
      {
        id: 'barrier',
        text: 'Vapour barrier lapped and taped',
        criteria: 'No tears; laps as drawn',
        reference: 'S-101',
      },
      {
        id: 'cover',
        text: 'Cover to top steel',
        measurement: { unit: 'mm', min: 30, max: 40 },
      },
    ],
  },
  {
    id: 'pour',
    title: 'Pour',
    witnessPoint: true,
    items: [{ id: 'cylinders', text: 'Test cylinders taken' }],
  },
];

const WET_AREA = [
  'Substrate',
  'Membrane',
  'Flood test',
  'Screed',
  'Tiling',
].map((title, i) => ({
  id: `stage-${i}`,
  title,
  holdPoint: title === 'Flood test',
  items: [{ id: 'done', text: `${title} as specified` }],
}));

async function countersignAsEngineer(phone, { again = false } = {}) {
  await phone.tap('Engineer: sign here');
  if (!again) {
    await choosePin(phone);
  }
  await phone.sees('Check these results, then countersign as Engineer.');
  expect(await phone.role('tab', /^Stage/).count()).toBe(0);
  expect(await phone.role('button', 'Back').count()).toBe(0);
  await phone.tap('Countersign');
  if (again) {
    await phone.tap('Same as last time: Sample Engineer, Sample Structures');
  } else {
    await phone.fill('Name', 'Sample Engineer');
    await phone.fill('Company', 'Sample Structures');
    await phone.fill('Registration number', 'PRE0001');
  }
  await phone.drawSignature();
  await phone.tap('Save my signature');
  await phone.sees('Your signature is saved');
  await takePhoneBack(phone);
  await phone.sees('Engineer: Sample Engineer');
}

test('a week on site with no signal: a slab, its engineer, a failed item, 24 bathrooms and late results', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await api.create('project', {
    name: 'Harbour Townhouses',
    timeZone: 'Australia/Sydney',
  });
  await api.create('itpTemplate', { name: 'Slab on ground', stages: SLAB });
  await api.create('itpTemplate', { name: 'Waterproofing', stages: WET_AREA });
  await api.create('member', {
    email: SUPERVISOR,
    displayName: 'Sample Supervisor',
    role: 'member',
  });
  const site = await scene.phone(SUPERVISOR, {
    viewport: { width: 360, height: 740 },
  });
  await site.tap(/Harbour Townhouses/);
  await site.sees('Synced');
  await site.setOffline(true);

  // Twenty items are locked by three taps and a signature.
  await site.tap('Quick add');
  await site.tap('Start ITP');
  await site.choose('Template', 'Slab on ground');
  await site.fill('Location or lot', 'Lot 4');
  await site.tap('Start ITP');
  await site.tap('Pass the rest');
  await signOpenStage(site);

  // The pour waits for the hold point.
  await site.tap('Stage 3: Pour', 'tab');
  await site.tap('“Pre-pour” must be signed before this stage can be.');
  await site.fill('Reading for 2.2 · mm', '22');
  await site.sees('Outside 30–40 mm');
  await passItems(site, '2.1');
  await site.tap('Fail 2.2', 'radio');
  await site.tap('Raise defect on 2.2');
  await site.tap('Save defect');
  await site.sees('Raised');
  await site.tap('Back');
  await site.sees('Defect: Cover to top steel · 22 mm');
  await site.tap('Sign stage');
  await site.sees('Needs their signature or certificate');
  await countersignAsEngineer(site);
  await site.tap('Sign stage');
  await site.sees('2.2 failed, and its defect is open. The PDF will say so.');
  await site.drawSignature();
  await site.tap('Sign and lock');
  await site.sees('Locked');

  await site.tap('Next stage');
  await site.sees('1 failed item outstanding in Pre-pour');
  await site.tap(/^Witness point/);
  await site.fill('Who was notified', 'Sample Certifier');
  await site.tap('Did not attend', 'radio');
  await site.tap('Save');
  await site.sees(/^Notified Sample Certifier/);
  await site.tap('Back');
  await site.sees('Continue: Lot 4');
  await site.tap(/^Continue: /);
  await site.tap('Pass the rest');
  await signOpenStage(site);
  await site.sees('Complete, 1 failed item outstanding');

  // The steel is lifted, and checked again.
  await site.tap('Re-inspect');
  await site.fill('Reason', 'Chairs replaced');
  await site.role('radio', 'Failed items (1)').waitFor();
  await site.tap('Start re-inspection');
  await site.fill('Reading for 1.1 · mm', '35');
  await passItems(site, '1.1');
  await countersignAsEngineer(site, { again: true });
  await signOpenStage(site);
  await site.tap('Done');
  await site.sees(/^Re-inspected in ITP-\w{9} · Complete$/);
  await site.sees('Complete: every stage is signed.');

  await site.tap('Back');
  await site.tap('Quick add');
  await site.tap('Start ITP');
  await site.choose('Template', 'Waterproofing');
  await site.fill('Location or lot', 'Unit 101-124');
  await site.tap('Is that 24 lots? Start an ITP on each.');
  await site.sees(/^24 lots: Unit 101, /);
  await site.tap('Start 24 ITPs');
  await site.sees('Register · 0 of 24 lots complete');
  await site.tap('Unit 102, Membrane: Not started');
  await site.tap('Fail 2.1', 'radio');
  await site.tap('Back');
  await site.role('button', 'Unit 102, Membrane: Failed item').waitFor();
  await site.tap('Later stages');
  await site.sees('2 Membrane · 3 Flood test · 4 Screed · 5 Tiling');
  const download = site.page.waitForEvent('download');
  await site.tap('Share register');
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /Unit 102,ITP-\w{9},,Stage 1 of 5: Substrate,1,Not started,Failed item,/,
  );
  await site.setOffline(false);
  await eventually(async () => {
    expect(await api.all('itp')).toHaveLength(26);
    expect(
      (await api.all('itpStageResult')).filter(stage => stage.pdfId),
    ).toHaveLength(4);
  }, 60_000);
  const signedBefore = await api.all('itpStageResult');

  // Four weeks on, the office files the cylinder results.
  const office = await scene.phone(ADMIN);
  await office.visit(`/projects/${projectId}/itps`);
  await office.tap('Failed 1', 'radio');
  await office.stopsSeeing('Unit 101');
  await office.sees('Unit 102');
  await office.tap('All 26', 'radio');
  const slab = (await api.all('itp')).find(
    itp => itp.location === 'Lot 4' && !itp.previousItpId,
  );
  await office.fill('Search ITPs', slab.reference.toLowerCase());
  await office.sees('All 1');
  await office.tap(new RegExp(`^Lot 4 ${slab.reference}`));
  await office.tap(/^Stage 2: Pre-pour/, 'tab');
  await office.sees('Cleared by re-inspection');
  await office.tap('Attachments and details');
  await office.tap('Attach');
  await office.fill('Title', '28-day cylinder results');
  await office.pickFiles('Choose PDF', {
    name: 'results.pdf',
    mimeType: 'application/pdf',
    buffer: await office.page.pdf(),
  });
  await office.sees('Choose another PDF');
  await office.tap('Attach');
  await office.sees('Attachments (1)');

  await site.visit(`/itps/${slab.id}/details`);
  await site.sees('28-day cylinder results');
  await site.sees(/^results\.pdf · Sample Admin · \d/);
  expect(await api.all('itpStageResult')).toEqual(signedBefore);
  expect(
    signedBefore.filter(
      stage => stage.itpId === slab.id && stage.stageId !== 'set-out',
    ),
  ).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        countersignatures: [
          expect.objectContaining({
            name: 'Sample Engineer',
            registration: 'PRE0001',
          }),
        ],
      }),
      expect.objectContaining({
        witness: expect.objectContaining({
          notified: 'Sample Certifier',
          attendance: 'absent',
        }),
      }),
    ]),
  );
}, 240_000);
