import { sampleJob } from '../../server/src/testing/sampleJob';
import { backUpAgainstLoss } from '../support/backups';
import { scratchFolders } from '../support/cli';
import { eventually } from '../support/eventually';
import { passItems, shownPdfText, signOpenStage } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();
const scratch = scratchFolders();

test('after a restore an admin signs in again and confirms the team, and their browser returns its PDF', async () => {
  const { server } = scene;
  const api = await server.api(ADMIN);
  const { projectId, itpId } = await sampleJob(api);
  await api.create('member', { email: 'supervisor@example.com' });
  const loseServerAndRestore = await backUpAgainstLoss(server, scratch());

  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${itpId}`);
  await passItems(phone, '1.1', '1.2');
  await signOpenStage(phone, 'Sample Supervisor');
  await phone.tap('Open PDF');
  await shownPdfText(phone);
  const [{ id, sha256 }] = await api.all('seal');

  const code = await loseServerAndRestore();
  await phone.visit(`/projects/${projectId}`);
  await phone.tap(/^Sign in again to sync/);
  await phone.tap('Sign in again');
  await phone.signIn(ADMIN);
  await phone.tap(/^The server was restored/);
  await phone.fill('Restore code', '1111 2222 3333');
  await phone.tap('Continue');
  await phone.sees(/^Restore code not recognised/);
  await phone.fill('Restore code', code);
  await phone.tap('Continue');
  await phone.sees('supervisor@example.com');
  await phone.tap('Confirm team');
  await phone.stopsSeeing(/^The server was restored/);

  const supervisor = await server.api('supervisor@example.com');
  await eventually(async () =>
    expect(await supervisor.all('seal')).toMatchObject([{ id, sha256 }]),
  );
});
