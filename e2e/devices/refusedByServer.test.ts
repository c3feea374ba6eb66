import { projectType } from '@site-records/domain';
import { sql } from 'kysely';
import { countUnsent } from '../../app/src/infrastructure/sync/outbox';
import { setDevices } from '../support/devices';

const site = setDevices();

afterEach(() => jest.restoreAllMocks());

/** Saves a project that the server refuses until `mend` has run, and gives what the device said meanwhile. */
async function keptUntil(admin, device, mend) {
  const project = { name: 'Hall', siteAddress: 'é'.repeat(4000) };
  await device.writer.create(projectType, project);
  await device.sync.syncNow();
  const { contact, problem } = device.sync;
  expect(await countUnsent(device.records)).toEqual({ pending: 1, failed: 0 });
  await mend();
  await device.sync.syncNow();
  expect(await admin.all('project')).toMatchObject([project]);
  return { contact, problem };
}

test('an app that is too old is told so, and keeps its outbox until it is updated', async () => {
  const admin = await site.server.newCompany();
  let old = {};
  const device = await site.deviceOf(admin, {
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, ...old } }),
  });
  old = { 'x-protocol': '0' };
  const { contact } = await keptUntil(admin, device, () => (old = {}));
  expect(contact).toBe('outdated');
});

test('a device keeps its item while the server’s disk is full', async () => {
  const admin = await site.server.newCompany();
  const device = await site.deviceOf(admin);
  const limitTo = pages =>
    sql.raw(`pragma max_page_count = ${pages}`).execute(site.server.context.db);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await limitTo(1);
  const { problem } = await keptUntil(admin, device, () => limitTo(1_000_000));
  expect(problem).toMatch(/full|room|space/);
});
