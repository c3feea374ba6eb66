import { itpStageResultType, itpType, projectType } from '@site-records/domain';
import { recordResults } from '../../app/src/features/itp/application/runItp';
import { outboxItems } from '../../app/src/infrastructure/database/schema';
import { countUnsent } from '../../app/src/infrastructure/sync/outbox';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices } from '../support/devices';

const site = setDevices();

test('two devices that work on one stage offline end up showing the same', async () => {
  const admin = await site.server.newCompany();
  const { itpId } = await sampleJob(admin);
  const devices = [
    await site.deviceOf(admin),
    await site.deviceOf(await site.server.newMember(admin, 'member')),
  ];
  const stage = {
    itp: await devices[0].records.get(itpType, itpId),
    stageId: 'set-out',
  };

  await recordResults(devices[0], stage, [{ itemId: 'grid', outcome: 'fail' }]);
  await recordResults(devices[1], stage, [
    { itemId: 'grid', outcome: 'pass' },
    { itemId: 'levels', outcome: 'na' },
  ]);
  for (const device of [...devices, devices[0]]) {
    await device.sync.syncNow();
  }

  const [first, second] = await Promise.all(
    devices.map(device => device.records.list(itpStageResultType)),
  );
  expect(first).toEqual(second);
  expect(first[0].results.map(result => result.outcome)).toEqual([
    'fail',
    'na',
  ]);
});

test('a login page that answers 200 acknowledges nothing', async () => {
  let captive = false;
  const admin = await site.server.newCompany();
  const device = await site.deviceOf(admin, {
    fetch: async (url, init) =>
      captive ? new Response('<html>Wi-Fi login</html>') : fetch(url, init),
  });
  captive = true;
  await device.writer.create(projectType, { name: 'Hall' });
  await device.sync.syncNow();
  expect(device.sync.contact).toBe('offline');
  expect(await device.db.sql.select().from(outboxItems)).toMatchObject([
    {
      state: 'pending',
      attempts: 1,
      lastError: expect.stringContaining('could not be reached'),
    },
  ]);

  captive = false;
  await device.sync.syncNow();
  expect(await countUnsent(device.records)).toEqual({ pending: 0, failed: 0 });
  expect(await admin.all('project')).toMatchObject([{ name: 'Hall' }]);
});
