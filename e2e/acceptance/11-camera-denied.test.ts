import { sampleInduction } from '../../server/src/testing/sampleInduction';
import { eventually } from '../support/eventually';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('with the camera denied, the scan screen takes a typed code, here of a pass from the offline guest screen', async () => {
  const api = await scene.server.api(ADMIN);
  const { projectId } = await sampleInduction(api);
  const phone = await scene.phone(ADMIN, {
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  });
  await phone.tap(/Harbour Townhouses/);
  await phone.tap(/^Safety/);
  await phone.tap(/^Sign-in register/);
  await phone.tap('Scan pass');

  await phone.sees(/^The camera is off for this site/);
  await phone.fill('Pass code', 'ABCD-EFGH');
  await phone.tap('Use pass');
  await phone.sees('Code not recognised');

  await phone.tap('No pass? Induct on this device');
  await phone.fill('PIN', '2468');
  await phone.fill('PIN again', '2468');
  await phone.tap('Start guest screen');
  await phone.sees('Site induction');
  await phone.restart(`/projects/${projectId}/incidents`, { offline: true });
  await phone.sees('Site induction');
  await phone.page.getByRole('radio', { name: 'Yes' }).first().click();
  await phone.tap('No', 'radio');
  await phone.fill('Full name', 'Sample Worker');
  await phone.drawSignature();
  await phone.tap('Finish and sign in');
  const code = await phone.text(/^\w{4}-\w{4}$/).textContent();
  await phone.tap('Done');
  await phone.tap('Staff only');
  await phone.fill('PIN', '2468');
  await phone.tap('Unlock');
  await phone.sees('No incidents');

  await phone.visit(`/projects/${projectId}/scan`);
  await phone.fill('Pass code', code.toLowerCase());
  await phone.tap('Use pass');
  await phone.tap('Sign out');
  await phone.sees('Signed out');
  await phone.setOffline(false);
  await eventually(async () =>
    expect(await api.all('siteAttendance')).toMatchObject([
      { personName: 'Sample Worker', signOutAt: expect.any(String) },
    ]),
  );
});
