import { cpSync } from 'node:fs';
import { defectType } from '@site-records/domain';
import { nodePlatform } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { scratchFolders } from '../support/cli';
import { setDevices } from '../support/devices';

const scratch = scratchFolders();
const site = setDevices();

let admin, defectId, phone, folder, loseReply, pushedAs, opened;

async function open(where, account, replaced) {
  const platform = nodePlatform(where, {
    async fetch(url, init) {
      const reply = await fetch(url, init);
      if (url.endsWith('/sync/push')) {
        pushedAs.add(JSON.parse(init.body).device.id);
      }
      return loseReply ? Promise.reject(new Error('No signal')) : reply;
    },
    ...replaced,
  });
  opened.push(await openDevice(platform, account));
  return opened.at(-1);
}

beforeEach(async () => {
  admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  defectId = await admin.create('defect', { projectId, title: 'Cracked tile' });
  [folder, loseReply, pushedAs, opened] = [scratch(), false, new Set(), []];
  phone = await open(folder, (await site.deviceOf(admin)).account);
  await phone.sync.syncNow();
  await edit(phone, { title: 'Broken tile' });
  await phone.sync.syncNow();
});
afterEach(() => Promise.all(opened.map(device => device.close())));

const edit = async ({ records, writer }, change) =>
  writer.update(defectType, await records.get(defectType, defectId), change);

/** All that a phone's backup holds. Gives a function that launches the app on it. */
function backUpPhone() {
  const copy = scratch();
  cpSync(folder, copy, { recursive: true });
  return replaced => open(copy, phone.account, replaced);
}

const clashes = async () =>
  (await admin.all('conflict')).map(one => [one.standing, one.other].sort());

test.each([
  ['a new install', { installId: async () => 'another' }],
  ['an install that seems the same', {}],
])(
  "a restored phone's old unsent edit meets later work as a conflict, on %s",
  async (_, install) => {
    await edit(phone, { location: 'Unit 1' });
    const restore = backUpPhone();
    await edit(phone, { location: 'Unit 12' });
    await phone.sync.syncNow();

    const restored = await restore(install);
    await restored.sync.syncNow();
    expect(restored.sync.contact).toBe('online');
    expect(await clashes()).toEqual([['Unit 1', 'Unit 12']]);
  },
);

test('two copies in use at once conflict with each other, and neither with itself', async () => {
  const copy = await backUpPhone()();
  await edit(phone, { location: 'Unit 1' });
  await edit(copy, { title: 'Loose tile' });
  await edit(copy, { location: 'Unit 2' });
  await edit(copy, { title: 'Missing tile' });
  await phone.sync.syncNow();
  await copy.sync.syncNow();
  expect(await clashes()).toEqual([['Unit 1', 'Unit 2']]);
  expect(pushedAs.size).toBe(2);
});

test('lost replies do not make a phone a stranger to its own edits', async () => {
  loseReply = true;
  for (const location of ['Unit 1', 'Unit 2', 'Unit 3']) {
    await edit(phone, { location });
    await phone.sync.syncNow();
  }
  loseReply = false;
  await edit(phone, { location: 'Unit 4' });
  await phone.sync.syncNow();
  expect((await admin.one('defect', defectId)).location).toBe('Unit 4');
  expect(await clashes()).toEqual([]);
  expect(pushedAs.size).toBe(1);
});

test('a copy of the database alone does not carry the identity', async () => {
  const copy = await backUpPhone()({ installId: async () => 'another' });
  await edit(copy, { location: 'Unit 2' });
  await copy.sync.syncNow();
  expect(pushedAs.size).toBeGreaterThan(1);
});
