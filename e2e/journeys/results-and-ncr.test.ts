import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO } from '@site-records/domain';
import { drawSheet } from '../../demo/drawSheet';
import { TRUCKS } from '../../domain/src/testing/samplePlans';
import { scratchFolders, siteRecords } from '../support/cli';
import { eventually } from '../support/eventually';
import { passItems, signOpenStage } from '../support/itpSteps';
import { pageTexts, whollySigned } from '../support/pdfTools';
import { samplePhoto } from '../support/phone';
import { setScene } from '../support/scene';

const scene = setScene('demo');
const newFolder = scratchFolders();

const { columns } = TRUCKS.table;
const DAY_7 = {
  ...columns.at(-1),
  id: 'day7',
  label: '7 day',
  min: 20,
  laterDays: 7,
};
const table = {
  ...TRUCKS.table,
  columns: [...columns.slice(0, -1), DAY_7, columns.at(-1)],
};

async function signSheet(phone, button = 'Sign and lock') {
  await phone.drawSignature();
  await phone.tap(button);
  await phone.stopsSeeing(button);
}

test('a pour of four trucks conforms only once its failed result’s NCR is approved by link and closed', async () => {
  const api = await scene.server.api(DEMO.admin);
  const projectId = await api.create('project', {
    name: 'Depot Road',
    timeZone: 'Australia/Sydney',
  });
  const templateId = await api.create('itpTemplate', {
    name: 'Slab pour',
    stages: [{ id: 'pour', title: 'Pour', items: [{ ...TRUCKS, table }] }],
  });
  const itpId = await api.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  const report = join(newFolder(), 'report.pdf');
  writeFileSync(report, await drawSheet('Strength report'));
  const phone = await scene.phone(DEMO.admin);
  await phone.sees('Depot Road');

  /** In the list under its filter, in the register, and on the stage, where it ends. */
  async function lotReads(words, filter, cell) {
    await phone.visit(`/projects/${projectId}/itps`);
    await phone.tap(`${filter} 1`, 'radio');
    await phone.sees(words);
    await phone.tap('Register');
    await phone.tap(new RegExp(`^Lot 4, .*${cell}`));
    await phone.sees(
      words === 'Complete' ? 'Complete: every stage is signed.' : words,
    );
  }

  async function enter(label, value) {
    await phone.tap('Enter results');
    await phone.fill('Laboratory', 'Sample Testing');
    await phone.pickFiles('Choose PDF', report);
    await phone.sees('Choose another PDF');
    await phone.fill(`${label} · Truck 2, Docket 44102`, value);
    await phone.tap('Sign 1 result');
    await signSheet(phone);
  }

  await phone.visit(`/itps/${itpId}`);
  await phone.sees('Each truck goes in the diary as a delivery.');
  await phone.setOffline(true);
  for (const docket of ['44101', '44102', '44105', '44107']) {
    await phone.tap('Add truck to 1.1');
    await phone.fill('Docket', docket);
    await phone.fill('Slump (mm)', '80');
    await phone.fill('Volume (m³)', '7.2');
    if (docket === '44102') {
      await phone.pickFiles(/library/i, samplePhoto());
      await phone.sees('Not uploaded');
    } else {
      await phone.tap('No sample from this truck', 'checkbox');
    }
    await phone.tap('Save truck');
    await phone.stopsSeeing('Save truck');
  }
  await passItems(phone, '1.1');
  await signOpenStage(phone);
  await phone.setOffline(false);
  await lotReads(
    'Complete, 2 results awaited',
    'Results awaited',
    'Result awaited',
  );

  await enter('7 day', '24');
  await phone.sees('Pass: 24 MPa');
  await phone.sees('Complete, 1 result awaited');
  await enter('28 day', '28.5');
  await phone.sees(
    'The lot does not conform until an NCR on this result is closed.',
  );
  await lotReads(
    'Complete, 1 failed item outstanding',
    'Failed',
    'Failed item',
  );

  await phone.tap('Raise NCR on 1.1');
  await phone.fill('Cause', 'Water was added on site');
  await phone.choose('Disposition', 'Use as is');
  await phone.fill('What is proposed', 'Accept on cores');
  await phone.tap('Save NCR');
  await phone.sees('NCR 1');
  await phone.tap('Ask an outside party');
  await phone.fill('Party', 'Engineer');
  await phone.fill('Their name', 'Sample Engineer');
  await phone.fill('Their email', 'designer@example.net');
  await phone.tap('Send notice');
  await phone.sees('Remind');
  await lotReads(
    'Complete, 1 failed item outstanding, 1 NCR open',
    'NCR open',
    'Failed item',
  );
  await phone.visit('/today');
  await phone.sees('NCR on Pour · Lot 4');

  const engineer = await scene.phone();
  await engineer.visit('/demo/mail');
  await engineer.page
    .locator('article', { hasText: 'designer@example.net' })
    .getByRole('link', { name: /public\/requests/ })
    .click();
  await engineer.sees(/28\.5 MPa, outside the limit/);
  await engineer.tap('Approve', 'radio');
  await engineer.drawSignature();
  await engineer.tap('Sign and approve');

  await phone.tap(/^NCR 1: [^]*Approved: to be closed[^]*Depot Road/);
  await phone.tap('Add action and evidence');
  await phone.fill('Action taken', 'Cores reached 34 MPa');
  await phone.pickFiles(/library/i, samplePhoto());
  await phone.sees('Not uploaded');
  await phone.tap('Save changes');
  await phone.tap('Sign and close');
  await signSheet(phone);
  await phone.sees('Signed and sealed');
  await lotReads('Complete', 'Complete', 'Signed');

  await phone.visit(`/projects/${projectId}/diary`);
  await phone.sees('NCR closed');
  await phone.sees(/4 deliveries|Docket 44107/);

  const seals = await eventually(async () => {
    const all = (await api.all('seal')).filter(
      one => one.projectId === projectId,
    );
    expect(all.map(one => one.table).sort()).toEqual([
      'itpStageResult',
      'ncr',
      'testResult',
      'testResult',
    ]);
    return all;
  }, 60_000);
  const texts = [];
  for (const { pdfId, fingerprint } of seals) {
    const path = join(newFolder(), 'sealed.pdf');
    writeFileSync(path, await api.download(pdfId));
    expect(await whollySigned(path)).toBe(true);
    expect(
      await siteRecords(['verify', path, '--fingerprint', fingerprint]),
    ).toMatchObject({ code: 0 });
    texts.push((await pageTexts(path)).join(' '));
  }
  expect(texts.join()).toMatch(
    /Closed: use as is.*28\.5 MPa.*By a link that the server mailed to designer@example\.net/,
  );
}, 300_000);
