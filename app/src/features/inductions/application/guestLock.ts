import { derivedId, field, refuse, stringThat } from '@site-records/domain';
import Joi from 'joi';
import {
  readSetting,
  writeSetting,
} from '../../../infrastructure/database/settings';
import type { Device, SignedIn } from '../../../infrastructure/di/device';

export const GUEST_SETTING = 'guestLock';

/** While a device holds this, it shows the guest screen and nothing else, even after a restart. */
export interface GuestLock {
  projectId: string;
  /** The pass of a worker who is taking the induction again. */
  passId: string | null;
  pin: string;
  /** Signing in afresh ends the lock. */
  session: string;
  wrongTries: number;
  waitUntil: number;
}

export const pinFields = {
  pin: field.data<string>(
    'PIN',
    stringThat(pin => /^\d{4,8}$/.test(pin), 'must be 4 to 8 digits'),
  ),
};

/** Typed twice, since a slip that nobody sees would lock the member out. */
export const newPinFields = {
  ...pinFields,
  again: field.data<string>(
    'PIN again',
    Joi.valid(Joi.ref('pin')).messages({ 'any.only': 'The two PINs differ' }),
  ),
};

const TRIES = 5;
const WAIT_MS = 2 * 60_000;

export const sessionOf = ({ memberId, token }: SignedIn) =>
  derivedId(memberId, token);

export const lockForGuests = (
  { db, account }: Device,
  asked: Pick<GuestLock, 'projectId' | 'passId' | 'pin'>,
) =>
  db.write(tx =>
    writeSetting(tx, GUEST_SETTING, {
      ...asked,
      session: sessionOf(account),
      wrongTries: 0,
      waitUntil: 0,
    } satisfies GuestLock),
  );

/** For a member who has proved who they are in another way. */
export const endGuestLock = ({ db }: Device) =>
  db.write(tx => writeSetting(tx, GUEST_SETTING, null));

/** Gives the app back for the right PIN. Every fifth wrong one starts a wait. */
export async function unlockFromGuests({ db, platform }: Device, pin: string) {
  const now = platform.now().getTime();
  const opened = await db.write(async tx => {
    const lock = await readSetting<GuestLock>(tx.sql, GUEST_SETTING);
    if (lock && now < lock.waitUntil) {
      throw refuse.tooManyRequests();
    }
    if (!lock || lock.pin === pin) {
      await writeSetting(tx, GUEST_SETTING, null);
      return true;
    }
    const wrongTries = lock.wrongTries + 1;
    const waitUntil = wrongTries % TRIES === 0 ? now + WAIT_MS : 0;
    await writeSetting(tx, GUEST_SETTING, { ...lock, wrongTries, waitUntil });
    return false;
  });
  if (!opened) {
    throw refuse.notAllowed('That is not the PIN.');
  }
}
