import { readFile } from 'node:fs/promises';
import { sampleInduction } from '../../server/src/testing/sampleInduction';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import { setScene } from '../support/scene';

const scene = setScene();

const DATE = '2026-03-04';

test("what is worth a look is mended offline before signing, and the day's hours reach a spreadsheet", async () => {
  const api = await scene.server.api(scene.admin);
  const { projectId, inductionId } = await sampleInduction(api);
  const signature = await api.upload(
    projectId,
    'signature',
    await signatureBytes(),
  );
  const at = time => time && `${DATE}T${time}:00+11:00`;
  for (const [n, [company, from, to]] of [
    ['Sample Concrete', '07:00', '15:00'],
    ['Sample Steel', '07:00', null],
    ['Sampel Steel', '07:30', null],
  ].entries()) {
    await api.create('siteAttendance', {
      projectId,
      inductionId,
      company,
      personName: `Sample Worker ${n + 1}`,
      inductedAt: at('05:00'),
      signInAt: at(from),
      signOutAt: at(to),
      signatureImageId: signature.id,
    });
  }
  const phone = await scene.phone(scene.admin);
  await phone.sees('Harbour Townhouses');
  await phone.visit(`/projects/${projectId}/diary?date=${DATE}`);
  await phone.role('button', /^Workforce: 3/).waitFor();
  await phone.setOffline(true);

  await phone.tap(/^Workforce: 3/);
  await phone.tap('Labour and plant');
  await phone.tap('Merge spellings');
  await phone.tap('Sampel Steel');
  await phone.tap('Sample Steel', 'radio');
  await phone.tap('Merge');
  await phone.sees('Also Sampel Steel');
  await phone.tap('Back');
  await phone.tap('Add plant');
  await phone.fill('Plant', 'Boom pump');
  await phone.fill('Working hours', '5');
  await phone.fill('Standby hours', '1');
  await phone.tap('Sample Concrete', 'radio');
  await phone.tap('Save');
  await phone.tap('Add work done by Sample Concrete');
  await phone.fill('Work done', 'Poured the slab');
  await phone.tap(/^Where/);
  await phone.fill('Search', 'Lot 3');
  await phone.tap(/^Add .*Lot 3/);
  await phone
    .role('checkbox', 'Lot 3')
    .and(phone.page.locator('[aria-checked=true]'))
    .waitFor();
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.sees('Poured the slab · Lot 3');
  await phone.tap('Back');

  await phone.tap('Enter weather');
  await phone.tap('Rain', 'radio');
  await phone.tap('Sign off day');
  await phone.tap(/^2 not signed out/);
  await phone.tap('3:30 pm', 'radio');
  await phone.tap('Sign out 2');
  await phone.tap(/^Rain, and no delay/);
  await phone.fill('From', '11:30');
  await phone.fill('To', '13:00');
  await phone.tap('Save');
  await phone.sees(/1\.5 h delay/);
  await phone.sees('Worth a look (1)');
  await phone.drawSignature();
  await phone.tap(/^Sign and/);
  await phone.sees(/^Signed off by/);

  await phone.setOffline(false);
  await phone.tap(/^Workforce: 3/);
  await phone.tap('Labour and plant');
  await phone.tap('Labour and plant report');
  await phone.tap(/^CSV/, 'radio');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share CSV');
  const csv = String(await readFile(await (await download).path()));
  expect(csv.split('\r\n').slice(1)).toEqual([
    `${DATE},Labour,Sample Concrete,1,8,0,0,0,0,8,,,,,Poured the slab · Lot 3`,
    `${DATE},Labour,Sample Steel,2,16.5,0,0,0,0,16.5,,,,,`,
    `${DATE},Plant,Sample Concrete,,,,,,,,Boom pump,Working,5,1,`,
    '',
  ]);
});
