import { companyType } from '@site-records/domain';
import {
  openDevice,
  type Device,
  type SignedIn,
} from '../../../infrastructure/di/device';
import type { Platform } from '../../../infrastructure/platform';
import {
  leftAccountsOf,
  noteLeftAccount,
} from '../../../infrastructure/sync/leftAccounts';
import { countUnsent } from '../../../infrastructure/sync/outbox';

type Person = Pick<SignedIn, 'installationId' | 'email'>;

/** The accounts that this person left with work unsent. A removed member can reach it in no other way. */
export const accountsWithWork = ({ secrets }: Platform, person: Person) =>
  leftAccountsOf<SignedIn>(secrets, person);

/** Notes, on leaving an account, whether it holds unsent work. */
export async function noteLeftWork({ platform, account, records }: Device) {
  const { pending, failed } = await countUnsent(records);
  const company = (await records.get(companyType, account.companyId))?.name;
  const left = { ...account, token: '', company };
  await noteLeftAccount(platform.secrets, left, pending + failed > 0);
}

/** Opens a left account's records, without syncing, for as long as `work` takes. */
export async function withLeftAccount(
  platform: Platform,
  account: SignedIn,
  work: (device: Device) => Promise<void>,
): Promise<void> {
  const device = await openDevice(platform, account);
  await work(device).finally(() => device.close());
}
