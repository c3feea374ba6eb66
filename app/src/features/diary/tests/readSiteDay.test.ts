import { projectType } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';
import { readSiteDay } from '../application/readSiteDay';
import { logDelivery } from '../application/writeDiary';

test("an entry belongs to the day on which it happened in the site's zone", async () => {
  const device = await offlineDevice();
  const timeZone = 'Australia/Sydney';
  const projectId = await device.writer.create(projectType, {
    name: 'Hall',
    timeZone,
  });
  await logDelivery(device, {
    projectId,
    supplier: 'Late',
    receivedAt: '2027-01-05T12:59:59Z',
  });
  await logDelivery(device, {
    projectId,
    supplier: 'Early',
    receivedAt: '2027-01-05T13:00:00Z',
  });

  const entriesOn = async date =>
    (await readSiteDay(device.records, projectId, timeZone, date)).entries;
  expect(await entriesOn('2027-01-05')).toMatchObject([
    { title: 'Delivery: Late', byName: 'Sample Admin' },
  ]);
  expect(await entriesOn('2027-01-06')).toMatchObject([
    { title: 'Delivery: Early' },
  ]);
});
