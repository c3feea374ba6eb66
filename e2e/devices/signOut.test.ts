import { projectType } from '@site-records/domain';
import {
  checkOwnerCode,
  sendOwnerCode,
} from '../../app/src/features/account/application/confirmOwner';
import {
  endSession,
  revokeEndedSessions,
} from '../../app/src/features/account/application/endSession';
import {
  eraseRecords,
  noteHeldRecords,
} from '../../app/src/features/account/application/eraseRecords';
import { storageNameOf } from '../../app/src/infrastructure/di/device';
import { apiClient } from '../../server/src/testing/apiClient';
import { setDevices } from '../support/devices';

const site = setDevices();

const statusFor = async ({ account }) =>
  (await apiClient(site.server.url, account).get('/companies')).status;

test('a session that ends with no signal is revoked at the next contact', async () => {
  let online = true;
  const device = await site.deviceOf(await site.server.newCompany(), {
    fetch: (...args) =>
      online ? fetch(...args) : Promise.reject(new Error('No signal')),
  });
  online = false;
  await endSession(device.platform, device.account);
  await revokeEndedSessions(device.platform);
  expect(await statusFor(device)).toBe(200);

  online = true;
  await revokeEndedSessions(device.platform);
  expect(await statusFor(device)).toBe(401);
  expect(await device.platform.secrets.read('endedSessions')).toBeNull();
});

test("signing out of a browser erases each of the person's companies, but for one with unsent work", async () => {
  const eraseStorage = jest.fn(async () => {});
  const device = await site.deviceOf(await site.server.newCompany(), {
    eraseStorage,
  });
  const { platform, account } = device;
  const other = { ...account, memberId: account.companyId };
  await noteHeldRecords(platform, other);
  await device.writer.create(projectType, { name: 'Hall' });

  await eraseRecords(platform, account);
  expect(eraseStorage.mock.calls).toEqual([[storageNameOf(other)]]);
  await device.sync.syncNow();
  await eraseRecords(platform, account);
  expect(eraseStorage.mock.calls.slice(1)).toEqual([[storageNameOf(account)]]);
});

test('an emailed code proves who holds the device, whose session goes on', async () => {
  const device = await site.deviceOf(await site.server.newCompany());
  await sendOwnerCode(device);
  await expect(checkOwnerCode(device, 'wrong')).rejects.toThrow(
    'not recognised',
  );
  await checkOwnerCode(device, site.server.codes.get(device.account.email));
  await revokeEndedSessions(device.platform);
  expect(await statusFor(device)).toBe(200);
});
