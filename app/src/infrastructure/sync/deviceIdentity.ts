import { derivedId, newId } from '@site-records/domain';
import type { Transaction } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';

const IDENTITY_SETTING = 'identity';

interface Identity {
  key: string;
  /** The server's count of its final answers under this identity. */
  answered: number;
}

/** Makes this a device that the server has never met, so that its edits conflict with any that it does not remember. */
export async function renewIdentity(tx: Transaction): Promise<Identity> {
  const identity = { key: newId(), answered: 0 };
  await writeSetting(tx, IDENTITY_SETTING, identity);
  return identity;
}

export const identityIn = async (tx: Transaction) =>
  (await readSetting<Identity>(tx.sql, IDENTITY_SETTING)) ?? renewIdentity(tx);

export const noteAnswered = async (tx: Transaction, answered: number) =>
  writeSetting(tx, IDENTITY_SETTING, { ...(await identityIn(tx)), answered });

/** A phone's backup holds the database, and so the key, but never the install's id. */
export const deviceIdOf = ({ key }: Identity, installId: string) =>
  derivedId(key, installId);
