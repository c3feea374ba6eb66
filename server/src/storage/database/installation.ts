import { createHmac, randomBytes } from 'node:crypto';
import { newId } from '@site-records/domain';
import type { Database } from './schema';

export interface Installation {
  id: string;
  /** Part of every pull cursor. When it changes, devices fetch afresh. */
  epoch: string;
  /** A keyed hash, for sign-in codes and file links. */
  mac(...parts: string[]): string;
}

/** Reads a setting of the installation, storing `initial` if this is the first to ask. */
export async function installationSetting(
  db: Database,
  name: string,
  initial: string,
): Promise<string> {
  await db
    .insertInto('installation')
    .values({ name, value: initial })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}

export async function loadInstallation(db: Database): Promise<Installation> {
  const random = (bytes: number) => randomBytes(bytes).toString('hex');
  const secret = await installationSetting(db, 'secret', random(32));
  return {
    id: await installationSetting(db, 'id', newId()),
    epoch: await installationSetting(db, 'epoch', random(8)),
    mac: (...parts) =>
      createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex'),
  };
}
