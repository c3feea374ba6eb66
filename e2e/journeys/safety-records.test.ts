import { sampleInduction } from '../../server/src/testing/sampleInduction';
import { eventually } from '../support/eventually';
import { shownPdfText } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';
import { drawSheet } from '../support/sheets';

const scene = setScene();

const pdfFile = async caption => ({
  name: 'swms.pdf',
  mimeType: 'application/pdf',
  buffer: await drawSheet(caption),
});

test('a SWMS is acknowledged and superseded, an incident is closed, and a walk is sealed', async () => {
  const { path } = await sampleInduction(await scene.server.api(ADMIN));
  const phone = await scene.phone(ADMIN);
  await phone.tap(/Harbour Townhouses/);
  await phone.tap(/^Safety/);

  await phone.tap(/^Induction/);
  const poster = phone.page.waitForEvent('download');
  await phone.tap('Poster');
  expect((await poster).suggestedFilename()).toBe(
    'Harbour Townhouses sign-in poster.pdf',
  );
  await phone.tap('Replace code');
  await phone.sees("Replace the site's code?");
  await phone.tap('Replace code');
  await eventually(async () =>
    expect((await fetch(scene.server.url + path)).status).toBe(401),
  );
  await phone.tap('Back');

  await phone.tap(/^SWMS register/);
  await phone.tap('Add SWMS');
  await phone.fill('Activity', 'Working at heights');
  await phone.pickFiles('Choose PDF', await pdfFile('Version one'));
  await phone.sees('Choose another PDF');
  await phone.tap('Save SWMS');
  await phone.tap('Acknowledge');
  await phone.sees('Acknowledged by you');
  await phone.tap("Add a worker's acknowledgement");
  await phone.fill('Name', 'Sample Worker');
  await phone.tap('Acknowledge');
  await phone.sees('Acknowledgements (2)');
  await phone.tap('New version');
  await phone.pickFiles('Choose PDF', await pdfFile('Version two'));
  await phone.sees('Choose another PDF');
  await phone.tap('Save SWMS');
  await phone.sees('Acknowledgements (0)');
  await phone.tap(/^Version 1/);
  await phone.sees('Do not work from this. Open version 2.');
  await phone.sees('Sample Worker');
  for (const _screen of ['old version', 'new version', 'register']) {
    await phone.tap('Back');
  }

  await phone.tap(/^Incidents/);
  await phone.tap('Report incident');
  await phone.choose('Type', 'Near miss');
  await phone.fill('Description', 'A plank fell from the scaffold.');
  await phone.tap('Save incident');
  await phone.tap('Start investigating');
  await phone.tap('Close incident');
  await phone.sees('Close this incident?');
  await phone.tap('Close incident');
  await phone.stopsSeeing('Close this incident?');
  await phone.tap('Back');
  await phone.sees('Closed');
  await phone.tap('Back');

  await phone.tap(/^Safety walks/);
  await phone.tap('Start walk');
  await phone.tap('New template');
  await phone.fill('Template name', 'Weekly walk');
  await phone.tap('Save template');
  await phone.tap(/^Weekly walk/);
  await phone.tap('Fail 1', 'radio');
  await phone.tap('Sign walk');
  await phone.sees('Needs an outcome');
  await phone.tap('Pass the rest');
  await phone.tap('Sign walk');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.tap('Open PDF');
  expect(await shownPdfText(phone)).toMatch(/Weekly walk.*Site fencing/s);
});
