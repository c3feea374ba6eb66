import { readSetting } from '../../../infrastructure/database/settings';
import { offlineDevice } from '../../../testing/offlineDevice';
import {
  GUEST_SETTING,
  lockForGuests,
  unlockFromGuests,
} from '../application/guestLock';

test('five wrong PINs stop even the right one for two minutes', async () => {
  let ms = Date.parse('2027-01-06T07:00:00Z');
  const device = await offlineDevice({ now: () => new Date(ms) });
  await lockForGuests(device, { projectId: 'p', passId: null, pin: '2468' });
  for (const pin of ['0000', '1111', '2222', '3333', '4444']) {
    await expect(unlockFromGuests(device, pin)).rejects.toThrow('not the PIN');
  }
  await expect(unlockFromGuests(device, '2468')).rejects.toThrow(
    'Too many tries',
  );

  ms += 2 * 60_000;
  await unlockFromGuests(device, '2468');
  expect(await readSetting(device.db.sql, GUEST_SETTING)).toBeNull();
});
