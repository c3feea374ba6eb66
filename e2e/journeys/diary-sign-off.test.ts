import { readFile } from 'node:fs/promises';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { shownPdfText } from '../support/itpSteps';
import { samplePhoto } from '../support/phone';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const DATE = '2026-03-04';

test('a day is written and signed offline, gains an addendum from a late sync, and is found and shared', async () => {
  const api = await scene.server.api(ADMIN);
  const { projectId } = await sampleJob(api);
  const deliver = (supplier, time) =>
    api.create('delivery', {
      projectId,
      supplier,
      receivedAt: `${DATE}T${time}:00+11:00`,
    });
  await deliver('Sample Steel', '08:00');
  const phone = await scene.phone(ADMIN, { timezoneId: 'America/Los_Angeles' });
  await phone.tap('Diary', 'tab');
  await phone.tap('Choose a date');
  await phone.tap('Unsigned days');
  await phone.tap('Wed 4 March 2026');
  await phone.sees('Delivery: Sample Steel');
  await phone.setOffline(true);
  await deliver('Sample Sand', '10:00');

  await phone.tap('Add');
  await phone.tap('Log delay');
  await phone.tap('Rain', 'radio');
  await phone.fill('From, time', '11:30');
  await phone.fill('To, date', DATE);
  await phone.fill('To, time', '14:00');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.tap('Save delay');
  await phone.sees('Delay: rain, 2.5 h');
  await phone.tap('Add');
  await phone.tap('Add crew');
  await phone.fill('Company or trade', 'Sample Formwork');
  await phone.fill('People', '4');
  await phone.tap('Save');
  await phone.sees('Crew: Sample Formwork');

  // Four taps and a signature.
  await phone.tap('Enter weather');
  await phone.tap('Storm', 'radio');
  await phone.tap('Sign off day');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees(/^Signed off by Sample Admin/);

  await phone.setOffline(false);
  await phone
    .testId('addendum')
    .getByText(/^Delivery: Sample Sand/)
    .waitFor();
  expect(await phone.testId('addendum').count()).toBe(1);
  await phone.tap('Open PDF');
  const sealed = [
    await shownPdfText(phone),
    await phone.role('img', /^Page 2 of \d+\. \S/).getAttribute('aria-label'),
  ].join(' ');
  expect(sealed).toMatch(
    /Wednesday 4 March 2026.*Storm.*4 people.*Sample Steel.*Delay: rain, 2\.5 h/s,
  );
  const [signed, held] = sealed.split('Held by the server, and not seen');
  expect(signed).not.toContain('Sample Sand');
  expect(held).toContain('Sample Sand');
  await phone.tap('Back');

  await phone.tap('Sign addendum');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.stopsSeeing('Sign addendum');
  await eventually(async () =>
    expect(await api.all('diarySignoff')).toMatchObject([
      { pdfId: expect.any(String) },
      { pdfId: expect.any(String) },
    ]),
  );

  await phone.tap('Share diary');
  await phone.tap('Delay report', 'radio');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share PDF');
  expect((await download).suggestedFilename()).toMatch(
    /^Delay report 4 Mar 2026.*\.pdf$/,
  );
  expect(String(await readFile(await (await download).path()))).toMatch(
    /^%PDF-/,
  );

  await phone.tap('Back');
  await phone.sees('Nothing left to sign');
  await phone.tap('Back');
  await phone.tap('Search diary');
  await phone.fill('Search', 'formwork');
  await phone.tap(/^Crew: Sample Formwork/);
  await phone.sees(/^Signed off by Sample Admin/);
});
