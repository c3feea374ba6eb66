import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { sharedStorage } from '../../server/src/testing/sharedStorage';
import { restoreCodeIn } from '../support/backups';
import { scratchFolders, siteRecords } from '../support/cli';
import { serve } from '../support/serve';

const scratch = scratchFolders();

test('backup and restore move an installation to PostgreSQL and S3, and back', async () => {
  let server = await serve();
  let admin = await server.api('admin@example.com');
  const { projectId } = await sampleJob(admin);
  const photo = await photoBytes();
  const { id } = await admin.upload(projectId, 'photo', photo);
  const { records } = await admin.pull();

  let settings = { DATA_DIR: server.dataDir };
  for (const storage of [await sharedStorage(), {}]) {
    const folder = scratch();
    expect(await siteRecords(['backup', folder], settings)).toMatchObject({
      code: 0,
    });
    await server.stop();
    settings = { DATA_DIR: scratch(), ...storage };
    const { printed } = await siteRecords(['restore', folder], settings);

    server = await serve('serve', settings);
    admin = await server.api('admin@example.com');
    await admin.post('/restore/code', { code: restoreCodeIn(printed) });
    expect(
      (await admin.pull()).records.filter(one => one.table !== 'restoration'),
    ).toEqual(records);
    expect((await admin.download(id)).equals(photo)).toBe(true);
  }
  await server.stop();
});
