import { derivedId } from '@site-records/domain';
import type { SecretStore } from '../platform';

/** The names of the secrets below, since a store cannot be listed. */
const INDEX_SECRET = 'left';

interface Person {
  installationId: string;
  email: string;
}

/** An account that was left with work unsent. Release 0.1.0 did not note its company's name. */
export interface LeftAccount extends Person {
  memberId: string;
  company?: string;
}

const secretOf = ({ installationId, email }: Person) =>
  `left-${derivedId(installationId, email)}`;

const listIn = async <T>(secrets: SecretStore, name: string): Promise<T[]> =>
  JSON.parse((await secrets.read(name)) ?? '[]');

/** One person's, as `noteLeftAccount` was given them. */
export const leftAccountsOf = <Account extends LeftAccount>(
  secrets: SecretStore,
  person: Person,
) => listIn<Account>(secrets, secretOf(person));

export async function noteLeftAccount(
  secrets: SecretStore,
  account: LeftAccount,
  hasWork: boolean,
): Promise<void> {
  const name = secretOf(account);
  const others = (await leftAccountsOf(secrets, account)).filter(
    ({ memberId }) => memberId !== account.memberId,
  );
  const left = hasWork ? [...others, account] : others;
  await secrets.write(name, JSON.stringify(left));
  const index = new Set(await listIn<string>(secrets, INDEX_SECRET));
  index[left.length > 0 ? 'add' : 'delete'](name);
  await secrets.write(INDEX_SECRET, JSON.stringify([...index]));
}

/** Whose unsent work this device holds besides that of the account in use: each a company's name, or "another sign-in". */
export async function workLeftElsewhere(
  secrets: SecretStore,
  account: LeftAccount,
): Promise<string[]> {
  const own = (await leftAccountsOf(secrets, account))
    .filter(({ memberId }) => memberId !== account.memberId)
    .map(({ company }) => company ?? 'another company');
  const index = await listIn<string>(secrets, INDEX_SECRET);
  return index.some(name => name !== secretOf(account))
    ? [...own, 'another sign-in']
    : own;
}
