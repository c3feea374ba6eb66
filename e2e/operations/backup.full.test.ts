import {
  appendFileSync,
  chmodSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { eraseDueProjects } from '../../server/src/storage/eraseProjects';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';
import { restoreCodeIn } from '../support/backups';
import { scratchFolders, siteRecords } from '../support/cli';
import { serve } from '../support/serve';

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
  const { printed } = await restoreInto(DATA_DIR);
  expect(printed).toMatch(/^Restored the backup of 20\S+Z, with 2 files/);
  const restored = await testServer({ DATA_DIR });
  try {
    const oldToken = { headers: { authorization: `Bearer ${admin.token}` } };
    expect((await fetch(`${restored.url}/sync/pull`, oldToken)).status).toBe(
      401,
    );

    const adminAgain = await restored.signIn(admin.member.email);
    await adminAgain.post('/restore/code', { code: restoreCodeIn(printed) });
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

test('only the admin who enters the code gets in, and a restart prints one that hands over', async () => {
  const emails = [admin.member.email];
  for (const role of ['admin', 'admin', 'member']) {
    emails.push((await server.newMember(admin, role)).member.email);
  }
  await backUp();
  const DATA_DIR = scratch();
  const code = restoreCodeIn((await restoreInto(DATA_DIR)).printed);
  const restored = await serve('serve', { DATA_DIR });
  try {
    const people = [];
    for (const email of emails) {
      people.push(await restored.api(email));
    }
    const [first, second, ousted, supervisor] = people;
    const enter = async (person, typed) =>
      (await person.post('/restore/code', { code: typed })).status;
    const pulls = () =>
      Promise.all(
        people.map(async one => (await one.get('/sync/pull')).status),
      );
    expect(await enter(ousted, '1234 5678 9012')).toBe(403);
    expect(await enter(supervisor, code)).toBe(403);
    expect(await pulls()).toEqual([503, 503, 503, 503]);

    expect(await enter(first, ` ${code.replaceAll(' ', '-')}`)).toBe(200);
    expect(await enter(first, code)).toBe(200);
    expect(await enter(ousted, code)).toBe(403);
    const [{ id }] = await first.all('restoration');
    const confirming = { id, op: 'update', table: 'restoration', recordId: id };
    const items = [{ ...confirming, payload: { status: 'confirmed' } }];
    expect((await ousted.post('/sync/push', { items })).status).toBe(503);
    expect(await pulls()).toEqual([200, 503, 503, 503]);

    await restored.halt();
    await restored.resume();
    const next = await restored.nextPrinted(/Restore code for .*: (.+)\n/);
    expect(await enter(second, next)).toBe(200);
    await second.update('member', ousted.member.id, { status: 'removed' });
    await second.post('/sync/push', { items });
    expect(await pulls()).toEqual([200, 200, 401, 200]);
    expect(
      await second.update('restoration', id, { status: 'waiting' }),
    ).toMatchObject({ status: 403 });
  } finally {
    await restored.stop();
  }
});

test('a backup drops the files of an erased project, and no others', async () => {
  const other = await admin.create('project', { name: 'Town hall' });
  const kept = await admin.upload(other, 'photo', await photoBytes('red'));
  const held = () => readdirSync(join(folder, 'files', admin.member.companyId));
  await admin.update('project', projectId, { status: 'deleted' });
  await backUp();
  expect(held()).toHaveLength(2);
  await eraseDueProjects(server.context, '2999-01-01T00:00:00.000Z');
  expect((await backUp()).printed).toContain('1 file, 0 new');
  expect(held()).toEqual([kept.id]);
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
  const { printed } = await siteRecords(['restore', folder, ...flags], {
    DATA_DIR,
  });
  const restored = await testServer({ DATA_DIR });
  try {
    const again = await restored.signIn(admin.member.email);
    await again.post('/restore/code', { code: restoreCodeIn(printed) });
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
