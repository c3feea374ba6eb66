import {
  appendFileSync,
  chmodSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';
import { scratchFolders, siteRecords } from '../support/cli';

const scratch = scratchFolders();
let server, admin, projectId, photoId, folder;

const backUp = (DATA_DIR = server.dataDir) =>
  siteRecords(['backup', folder], { DATA_DIR });
const restoreInto = DATA_DIR => siteRecords(['restore', folder], { DATA_DIR });
const failing = message => ({
  code: 1,
  printed: expect.stringContaining(message),
});

beforeEach(async () => {
  server = await testServer();
  admin = await server.newCompany('admin@example.com');
  ({ projectId } = await sampleJob(admin));
  photoId = (await admin.upload(projectId, 'photo', await photoBytes())).id;
  folder = scratch();
  expect(await backUp()).toEqual({
    code: 0,
    printed: expect.stringContaining('1 file, 1 new'),
  });
});
afterEach(() => server.stop());

test('a restore brings everything back, revokes tokens, and holds the team until an admin confirms it', async () => {
  const supervisor = await server.newMember(admin, 'member');
  await admin.upload(projectId, 'photo', await photoBytes('red'));
  expect((await backUp()).printed).toContain('2 files, 1 new');
  expect(
    readdirSync(folder).filter(name => name.startsWith('records-')),
  ).toHaveLength(1);
  const before = await admin.pull();

  const DATA_DIR = scratch();
  expect((await restoreInto(DATA_DIR)).printed).toMatch(
    /^Restored the backup of 20\S+Z, with 2 files/,
  );
  const restored = await testServer({ DATA_DIR });
  try {
    const oldToken = { headers: { authorization: `Bearer ${admin.token}` } };
    expect((await fetch(`${restored.url}/sync/pull`, oldToken)).status).toBe(
      401,
    );

    const adminAgain = await restored.signIn(admin.member.email);
    const { records } = await adminAgain.pull(before.cursor);
    expect(records.filter(record => record.table !== 'restoration')).toEqual(
      before.records,
    );
    expect(
      (await adminAgain.download(photoId)).equals(await photoBytes()),
    ).toBe(true);

    const supervisorAgain = await restored.signIn(supervisor.member.email);
    expect((await supervisorAgain.get('/sync/pull')).body.code).toBe(
      'team_unconfirmed',
    );
    const [restoration] = await adminAgain.all('restoration');
    await adminAgain.update('restoration', restoration.id, {
      status: 'confirmed',
    });
    expect((await supervisorAgain.get('/sync/pull')).status).toBe(200);
  } finally {
    await restored.stop();
  }
});

test('neither command overwrites what it should not', async () => {
  expect(await restoreInto(server.dataDir)).toEqual(
    failing('already holds records'),
  );
  expect(await backUp(scratch())).toEqual(failing('there are no records'));
  const other = await testServer();
  const refused = await backUp(other.dataDir).finally(() => other.stop());
  expect(refused).toEqual(failing('the backup of another installation'));
});

async function expectRestoredWithoutPhoto(...flags) {
  const DATA_DIR = scratch();
  expect(
    await siteRecords(['restore', folder, ...flags], { DATA_DIR }),
  ).toMatchObject({ code: 0 });
  const restored = await testServer({ DATA_DIR });
  try {
    const again = await restored.signIn(admin.member.email);
    expect((await again.one('file', photoId)).uploaded).toBe(false);
    await again.upload(projectId, 'photo', await photoBytes(), photoId);
    expect(await again.download(photoId)).toEqual(await photoBytes());
  } finally {
    await restored.stop();
  }
}

test('a file that the server has lost is reported, and the rest is still backed up', async () => {
  rmSync(join(server.dataDir, 'files', admin.member.companyId, photoId));
  folder = scratch();
  expect(await backUp()).toEqual(failing(photoId));
  await expectRestoredWithoutPhoto();
});

test('a damaged backup is refused and says which part, but one bad file need not cost the rest', async () => {
  writeFileSync(
    join(folder, 'files', admin.member.companyId, photoId),
    'damaged',
  );
  expect(await restoreInto(scratch())).toEqual(
    failing(`${photoId}\nMend them`),
  );
  await expectRestoredWithoutPhoto('--skip-damaged');

  const database = join(
    folder,
    readdirSync(folder).find(name => name.startsWith('records-')),
  );
  chmodSync(database, 0o600);
  appendFileSync(database, '!');
  expect(await restoreInto(scratch())).toEqual(failing('is damaged'));
});
