import { derivedId, field, refuse, stringThat } from '@site-records/domain';
import Joi from 'joi';
import {
  readSetting,
  writeSetting,
} from '../../../infrastructure/database/settings';
import type { Device, SignedIn } from '../../../infrastructure/di/device';

export const GUEST_SETTING = 'guestLock';

const LAST_PIN_SETTING = 'lastGuestPin';

/** The stage of an ITP that a guest is to countersign. */
export interface GuestStage {
  itpId: string;
  stageId: string;
  party?: string;
}

/** While a device holds this, it shows the guest screen and nothing else, even after a restart. */
export interface GuestLock {
  projectId: string;
  /** The pass of a worker who is taking the induction again. */
  passId: string | null;
  /** Shown in place of the induction. */
  stage?: GuestStage;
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

export type HandOver = Pick<GuestLock, 'projectId' | 'passId' | 'stage'>;

export const lockForGuests = (
  { db, account, platform }: Device,
  asked: HandOver & { pin: string },
) =>
  db.write(async tx => {
    const session = sessionOf(account);
    await writeSetting(tx, GUEST_SETTING, {
      ...asked,
      session,
      wrongTries: 0,
      waitUntil: 0,
    } satisfies GuestLock);
    const at = platform.now().getTime();
    await writeSetting(tx, LAST_PIN_SETTING, { pin: asked.pin, session, at });
  });

/** For how long a member is taken to remember the PIN that they last used. */
const REMEMBERED_MS = 12 * 3_600_000;

/** Locks the device with the PIN used earlier in the day, since one engineer signs lot after lot. False if there is none. */
export async function lockAgain(device: Device, asked: HandOver) {
  const { records, account, platform } = device;
  const last = await records.setting<
    Pick<GuestLock, 'pin' | 'session'> & { at: number }
  >(LAST_PIN_SETTING);
  const remembered =
    last?.session === sessionOf(account) &&
    Math.abs(platform.now().getTime() - last.at) < REMEMBERED_MS;
  if (remembered) {
    await lockForGuests(device, { ...asked, pin: last.pin });
  }
  return remembered;
}

/** For a member who has proved who they are in another way. */
export const endGuestLock = ({ db }: Device) =>
  db.write(async tx => {
    await writeSetting(tx, GUEST_SETTING, null);
    await writeSetting(tx, LAST_PIN_SETTING, null);
  });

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
