import { sameValue, type Membership } from '@site-records/domain';
import { writeSetting } from '../../../infrastructure/database/settings';
import type { Device } from '../../../infrastructure/di/device';
import { listCompanies } from './companies';

/** The other companies that have invited this person, as last heard. */
export const INVITATIONS_SETTING = 'invitations';

const CHECK_MS = 60_000;

export async function checkInvitations(device: Device): Promise<void> {
  const { db, records, notifier, account } = device;
  const companies = await listCompanies(device);
  const invitations = companies.filter(({ status }) => status === 'invited');
  const known =
    (await records.setting<Membership[]>(INVITATIONS_SETTING)) ?? [];
  if (!sameValue(invitations, known)) {
    await db.write(tx => writeSetting(tx, INVITATIONS_SETTING, invitations));
  }
  for (const { companyId, name } of invitations) {
    if (!known.some(one => one.companyId === companyId)) {
      notifier.notify(
        account.memberId,
        `${name} has invited you. Take it up from Account.`,
      );
    }
  }
}

/** Checks whenever the server is in reach, once a minute at most. Returns a function that stops it. */
export function watchInvitations(device: Device): () => void {
  const { sync, platform } = device;
  let checkedAt = -Infinity;
  return sync.onContact(() => {
    const now = platform.now().getTime();
    if (sync.contact === 'online' && Math.abs(now - checkedAt) >= CHECK_MS) {
      checkedAt = now;
      // The next contact tries again.
      checkInvitations(device).catch(() => (checkedAt = -Infinity));
    }
  });
}
