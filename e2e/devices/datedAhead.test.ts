import { randomUUID } from 'node:crypto';
import { deliveryType } from '@site-records/domain';
import { setDevices } from '../support/devices';

const site = setDevices();
const AHEAD = '2072-01-06T09:00:00.000Z';

test('a delivery cannot be dated ahead, but one that a wrong clock has saved is kept', async () => {
  const admin = await site.server.newCompany();
  const projectId = await admin.create('project', { name: 'Hall' });
  const payload = { projectId, supplier: 'Sample Steel', receivedAt: AHEAD };
  const message = 'Time received cannot be in the future.';

  const recordId = randomUUID();
  expect(
    await admin.push({ op: 'create', table: 'delivery', recordId, payload }),
  ).toMatchObject([{ status: 422, message }]);

  let clock = new Date();
  const phone = await site.deviceOf(admin, { now: () => clock });
  await phone.sync.syncNow();
  await expect(phone.writer.create(deliveryType, payload)).rejects.toThrow(
    message,
  );

  clock = new Date(AHEAD);
  const id = await phone.writer.create(deliveryType, payload);
  clock = new Date();
  await phone.writer.update(
    deliveryType,
    { id, seq: 0 },
    { ...payload, items: 'Mesh' },
  );
  await phone.sync.syncNow();
  expect(await admin.all('delivery')).toMatchObject([
    { id, receivedAt: AHEAD, items: 'Mesh' },
  ]);
});
