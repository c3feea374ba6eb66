import { randomBytes } from 'node:crypto';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('an admin edits, archives, deletes and restores a project; a full disk spoils only the export', async () => {
  const api = await scene.server.api(ADMIN);
  const { projectId } = await sampleJob(api);
  const photo = Buffer.concat([await photoBytes(), randomBytes(15_000_000)]);
  await api.upload(projectId, 'photo', photo);
  await api.announce(projectId, 'photo', await photoBytes());
  const serverHas = project =>
    eventually(async () =>
      expect(await api.one('project', projectId)).toMatchObject(project),
    );
  const phone = await scene.phone(ADMIN);
  await phone.tap(/^Harbour/);
  await phone.tap('Project settings');

  await phone.tap(/^Edit details/);
  await phone.fill('Project name', "O'Brien Villas");
  await phone.tap('Save project');
  await phone.tap(/^Archive project/);
  await serverHas({ name: "O'Brien Villas", status: 'archived' });
  await phone.tap(/^Unarchive project/);
  await serverHas({ status: 'active' });

  await phone.tap(/^Delete project/);
  await phone.tap('Export first');
  await phone.sees('1 file not yet uploaded');
  const tools = await phone.page.context().newCDPSession(phone.page);
  const origin = scene.server.url;
  const { usage } = await tools.send('Storage.getUsageAndQuota', { origin });
  const quotaSize = usage + 8_000_000;
  await tools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await phone.tap('Export archive');
  await phone.sees(/not enough free space.*Nothing was saved/);
  const leftBehind = await phone.page.evaluate(`
    navigator.storage.getDirectory()
      .then(root => root.getDirectoryHandle('archives'))
      .then(folder => Array.fromAsync(folder.keys()))`);
  expect(leftBehind).toEqual([]);
  await phone.tap('Back');

  await phone.tap(/^Delete project/);
  await phone.fill('Project name', 'Villas');
  await phone.tap('Delete project');
  await phone.sees(/^To delete it, type its name/);
  await phone.fill('Project name', 'O’Brien Villas');
  await phone.tap('Delete project');
  await serverHas({ status: 'deleted' });

  await phone.tap(/It will be erased on/);
  await phone.tap('Restore project');
  await serverHas({ status: 'active', deletedAt: null });
});
