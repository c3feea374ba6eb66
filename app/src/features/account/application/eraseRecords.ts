import { derivedId } from '@site-records/domain';
import {
  storageNameOf,
  type SignedIn,
} from '../../../infrastructure/di/device';
import type { Platform } from '../../../infrastructure/platform';
import { countUnsent } from '../../../infrastructure/sync/outbox';
import { withLeftAccount } from './leftWork';

const secretOf = ({ installationId, email }: SignedIn) =>
  `held-${derivedId(installationId, email)}`;

/** This person's accounts that have records here, one for each company that they switched from. */
async function heldAccounts({ secrets }: Platform, account: SignedIn) {
  const held: SignedIn[] = JSON.parse(
    (await secrets.read(secretOf(account))) ?? '[]',
  );
  return [
    { ...account, token: '' },
    ...held.filter(({ memberId }) => memberId !== account.memberId),
  ];
}

/** Notes an account that is being switched from, so that signing out of another erases it too. */
export async function noteHeldRecords(platform: Platform, account: SignedIn) {
  if (platform.eraseStorage) {
    const held = await heldAccounts(platform, account);
    await platform.secrets.write(secretOf(account), JSON.stringify(held));
  }
}

/** Takes a person's records off a computer that others may use. An account with unsent work stays whole. Close the device first. */
export async function eraseRecords(platform: Platform, account: SignedIn) {
  const { eraseStorage, secrets } = platform;
  if (!eraseStorage) {
    return;
  }
  const kept: SignedIn[] = [];
  for (const one of await heldAccounts(platform, account)) {
    await withLeftAccount(platform, one, async ({ records }) => {
      const { pending, failed } = await countUnsent(records);
      if (pending + failed > 0) {
        kept.push(one);
      }
    });
    if (!kept.includes(one)) {
      await eraseStorage(storageNameOf(one));
    }
  }
  await secrets.write(secretOf(account), JSON.stringify(kept));
}
