import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { STRENGTH, TRUCKS } from '../../domain/src/testing/samplePlans';
import { scratchFolders } from '../support/cli';
import { eventually } from '../support/eventually';
import {
  choosePin,
  passItems,
  signOpenStage,
  takePhoneBack,
} from '../support/itpSteps';
import { pageTexts, whollySigned } from '../support/pdfTools';
import { samplePhoto } from '../support/phone';
import { setScene } from '../support/scene';

const scene = setScene();
const newFolder = scratchFolders();

const PROJECT = { name: 'Harbour Townhouses', timeZone: 'Australia/Sydney' };

/** The text of each stage's PDF, in the ITP's order, once all are sealed. */
async function sealedTexts(api) {
  const [{ stages }] = await api.all('itp');
  const results = await eventually(async () => {
    const sealed = (await api.all('itpStageResult')).filter(one => one.pdfId);
    expect(sealed).toHaveLength(stages.length);
    return sealed;
  }, 60_000);
  const texts = [];
  for (const { id } of stages) {
    const path = join(newFolder(), 'stage.pdf');
    const { pdfId } = results.find(one => one.stageId === id);
    writeFileSync(path, await api.download(pdfId));
    expect(await whollySigned(path)).toBe(true);
    texts.push((await pageTexts(path)).join(' '));
  }
  return texts;
}

async function startOnLot(phone, projectId) {
  await phone.visit(`/projects/${projectId}/start-itp`);
  await phone.fill('Location or lot', 'Lot 4');
  await phone.tap('Start ITP');
}

test('a builder’s own plan is imported and run to sealed PDFs, and only the engineer releases the engineer’s holds', async () => {
  const api = await scene.server.api(scene.admin);
  const projectId = await api.create('project', PROJECT);
  const phone = await scene.phone(scene.admin);
  await phone.tap('Templates', 'tab');
  await phone.tap('Import');
  await phone.pickFiles(
    'Choose file',
    join(
      __dirname,
      '../../domain/src/templates/tests/samples/continued-table.docx',
    ),
  );
  await phone.tap('Sample Builders', 'radio');
  await phone.tap('Save template');
  await phone.sees(/6 stages · .*version 1/);

  await startOnLot(phone, projectId);
  await phone.sees('Lot 4 · SD-ITP-007 rev C');
  await phone.sees('Sample Consulting: Hold');
  const [{ stages }] = await eventually(async () => {
    const templates = await api.all('itpTemplate');
    expect(templates).toHaveLength(1);
    return templates;
  });
  for (const number of [1, 2, 3, 4, 5, 6]) {
    for (const [place, item] of stages[number - 1].items.entries()) {
      const itemNumber = `${number}.${place + 1}`;
      await passItems(phone, itemNumber);
      if (item.photoRequired) {
        await phone.tap(`Add photo to ${itemNumber}`);
        await phone.pickFiles('Choose from library', samplePhoto());
        await phone
          .testId(`item ${itemNumber}`)
          .locator('img')
          .first()
          .waitFor();
      }
    }
    if ([1, 4].includes(number)) {
      await phone.tap('Sign stage');
      await phone.sees('Needs their signature or certificate');
      expect(await phone.role('button', 'Sign and lock').count()).toBe(0);
      await phone.tap('Sample Consulting: sign here');
      if (number === 1) {
        await choosePin(phone);
      }
      await phone.tap('Countersign');
      await phone.fill('Name', 'Sample Engineer');
      await phone.fill('Company', 'Sample Consulting');
      await phone.drawSignature();
      await phone.tap('Save my signature');
      await takePhoneBack(phone);
    }
    await signOpenStage(phone);
    if (number < 6) {
      await phone.tap('Next stage');
    }
  }
  await phone.sees('Complete: every stage is signed.');

  const texts = await sealedTexts(api);
  expect(texts.map(text => text.includes('Sample Engineer'))).toEqual([
    true,
    false,
    false,
    true,
    false,
    false,
  ]);
  for (const words of [
    'SD-ITP-007 rev C',
    'Sample Walls (does the work)',
    'Founding ground checked',
    'Sample Consulting: Hold',
    'Signed with no failed items',
  ]) {
    expect(texts[0]).toContain(words);
  }
});

test('a pour of four trucks, one outside its limit, prints as a table and is not called free of failures', async () => {
  const api = await scene.server.api(scene.admin);
  const projectId = await api.create('project', PROJECT);
  const finish = { id: 'finish', text: 'Finish', criteria: 'Broom finish' };
  const stagesWith = (...items) => [{ id: 'pour', title: 'Pour', items }];
  const templateId = await api.create('itpTemplate', {
    name: 'Slab on ground',
    details: [
      { id: 'mix', label: 'Mix' },
      { id: 'volume', label: 'Volume ordered', unit: 'm³' },
    ],
    stages: stagesWith(TRUCKS, STRENGTH, finish),
  });
  const phone = await scene.phone(scene.admin);
  await startOnLot(phone, projectId);
  await phone.tap(/^Lot details/);
  await phone.fill('Mix', 'N32/20/80');
  await phone.fill('Volume ordered (m³)', '28');
  await phone.tap('Save details');
  await phone.sees('Volume ordered: 28 m³');

  for (const [docket, batched, placed, slump, volume] of [
    ['44101', '07:10', '07:58', '80', '7.2'],
    ['44102', '07:35', '08:30', '85', '7.2'],
    ['44105', '08:05', '09:06', '110', '6'],
    ['44107', '08:40', '09:31', '75', '7'],
  ]) {
    await phone.tap('Add truck to 1.1');
    await phone.fill('Docket', docket);
    await phone.fill('Batched', batched);
    await phone.fill('Placed', placed);
    await phone.fill('Slump (mm)', slump);
    await phone.fill('Volume (m³)', volume);
    if (docket === '44105') {
      await phone.pickFiles(/library/i, samplePhoto());
      await phone.sees('Not uploaded');
    } else {
      await phone.tap('28 day: not tested', 'checkbox');
    }
    await phone.tap('Save truck');
    await phone.stopsSeeing('Save truck');
  }
  await phone.sees('27.4');
  await phone.sees('Slump: 110 mm, outside the limit');
  await passItems(phone, '1.1', '1.3');

  // The plan is revised mid-pour, and the trucks go with it.
  await api.update('itpTemplate', templateId, {
    stages: stagesWith(TRUCKS, STRENGTH, {
      ...finish,
      criteria:
        'Steel trowel finish, with no ponding over 3 mm under a 3 m straight edge. '.repeat(
          3,
        ),
      method: 'Straight edge',
    }),
  });
  await phone.tap('This template now has a version 2.');
  await phone.sees('1 result stays in place.');
  await phone.sees('Finish · Pass');
  await phone.tap('Move to version 2');
  await phone.sees('1 result set aside from another version');
  await phone.tap(/Show all$/);
  await phone.sees('Show less');
  await passItems(phone, '1.3');

  await phone.tap('Sign stage');
  await phone.sees('Needs a note on why it passes');
  await phone.fill('Note on 1.1', 'Truck 3 accepted by the engineer');
  await phone.tap('Sign stage');
  await phone.sees('1 reading outside limits');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees('Complete, 2 results awaited');

  const [text] = await sealedTexts(api);
  expect(text).toContain('Signed with 1 reading outside limits');
  expect(text).not.toContain('no failed items');
  expect(text).toContain('1 44101 7:10 am 7:58 am 48 80 7.2 – Not tested');
  expect(text).toMatch(
    /3 44105 8:05 am 9:06 am 61 110 Outside 6 Photo 1 Awaited Due \d+ \w+ \d{4}/,
  );
  expect(text).toMatch(/Total 27\.4 .*Photo 1 · item 1\.1/);
  expect(text).toMatch(/Core strength .*Result due \d+ \w+ \d{4}/);
  expect(text).toMatch(/Mix N32\/20\/80 .*Volume ordered 28 m³/);
});
