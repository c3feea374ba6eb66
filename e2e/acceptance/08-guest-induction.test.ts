import { readQr } from '../../server/src/testing/readQr';
import { cameraShowing } from '../support/fakeCamera';
import { ADMIN, setScene } from '../support/scene';
import { zoneAtMidday } from '../support/zoneAtMidday';

const scene = setScene();

test("a guest is inducted from the site's QR code, appears in today's register, and is signed out by their pass", async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await api.create('project', {
    name: 'Harbour Townhouses',
    timeZone: zoneAtMidday(),
  });
  const admin = await scene.phone(ADMIN);
  await admin.tap(/Harbour Townhouses/);
  await admin.tap(/^Safety/);
  await admin.tap(/^Induction/);
  await admin.tap('Write induction');
  await admin.fill('Induction text', 'Leave guardrails in place.');
  await admin.tap('Add question');
  await admin.fill('Question 1', 'May you move a guardrail?');
  await admin.tap('No', 'radio');
  await admin.tap('Save induction');
  const link = await readQr(
    await admin.role('img', 'Site QR code').screenshot(),
  );
  const { inductionCode } = await api.one('project', projectId);
  expect(link).toMatch(
    new RegExp(`^${scene.server.url}/.*/${projectId}/${inductionCode}$`),
  );
  await admin.tap('Back');
  await admin.tap(/^Sign-in register/);
  await admin.sees('Synced');

  const guest = await scene.phone(null, { serviceWorkers: 'block' });
  await guest.page.goto(link);
  await guest.sees('Leave guardrails in place.');
  expect(
    await guest.page.evaluate(
      '[...document.scripts].map(script => script.src)',
    ),
  ).toEqual([`${scene.server.url}/public/induction.js`]);
  await guest.tap('Yes', 'radio');
  await guest.fill('Full name', 'Sample Worker');
  await guest.fill('Company', 'Sample Steel');
  await guest.drawSignature();
  await guest.tap('Finish and sign in');
  await guest.sees(/^That is not right/);
  await guest.tap('No', 'radio');
  await guest.tap('Finish and sign in');
  await guest.sees(/Signed in at/);

  await admin.sees('Sample Worker');
  await admin.sees('Signed in');

  const pass = await guest.role('img', 'Pass QR code').screenshot();
  const gate = await scene.phone(ADMIN, await cameraShowing(pass));
  await gate.sees('Harbour Townhouses');
  await gate.visit(`/projects/${projectId}/scan`);
  await gate.sees('Sample Worker');
  await gate.tap('Sign out');
  await admin.sees('Signed out');

  await guest.page.goto(link);
  await guest.tapTwice('Sign in', { gapMs: 400 });
  await guest.page.goto(link);
  await guest.sees(/Signed in at/);
});
