import { derivedId } from '@site-records/domain';
import {
  openDevice,
  type Device,
  type SignedIn,
} from '../../../infrastructure/di/device';
import type { Platform } from '../../../infrastructure/platform';
import { countUnsent } from '../../../infrastructure/sync/outbox';

type Person = Pick<SignedIn, 'installationId' | 'email'>;

const secretOf = ({ installationId, email }: Person) =>
  `left-${derivedId(installationId, email)}`;

/** The accounts that this person left with work unsent. A removed member can reach it in no other way. */
export const accountsWithWork = async (
  { secrets }: Platform,
  person: Person,
): Promise<SignedIn[]> =>
  JSON.parse((await secrets.read(secretOf(person))) ?? '[]');

/** Notes, on leaving an account, whether it holds unsent work. */
export async function noteLeftWork({ platform, account, records }: Device) {
  const { pending, failed } = await countUnsent(records);
  const others = (await accountsWithWork(platform, account)).filter(
    ({ memberId }) => memberId !== account.memberId,
  );
  const own = pending + failed > 0 ? [{ ...account, token: '' }] : [];
  const left = JSON.stringify([...others, ...own]);
  await platform.secrets.write(secretOf(account), left);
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
