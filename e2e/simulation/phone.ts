import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import {
  memberType,
  Refusal,
  restorationType,
  unconfirmedRestore,
} from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { needsSignIn } from '../../app/src/infrastructure/sync/syncEngine';
import { apiClient } from '../../server/src/testing/apiClient';
import { CHECK_HABITS } from './checks';
import { faultyNetwork } from './network';
import { checkPulled } from './promises';
import { HABITS, WORK } from './work';

const HOUR_MS = 60 * 60_000;
const CLOCKS = [0, -7 * 24 * HOUR_MS, 3 * 24 * HOUR_MS, HOUR_MS / 4, -HOUR_MS];

/** The app refuses some work, such as a change to a signed stage, and the user is told. */
export const unlessRefused = error =>
  error instanceof Refusal || Promise.reject(error);

/** One person's phone: the real stack on its own folder, network and clock. With `original`, it starts as a copy of that phone. */
export async function phoneOf(world, person, original) {
  const { server } = world;
  const { id, email } = person;
  const folder = mkdtempSync(join(world.home, 'device-'));
  const phone = { person, folder, skewMs: 0, syncing: false };
  const platform = nodePlatform(folder, {
    now: () => new Date(Date.now() + phone.skewMs),
    fetch: faultyNetwork(world, {
      async meanwhile() {
        await phone.work();
        await world.dice.pick(world.phones).sync();
      },
      async heard(url, body) {
        if (url.includes('/sync/pull')) {
          const { records = [] } = JSON.parse(body);
          checkPulled(world, await world.standingOf(person), records);
        }
      },
    }),
  });
  const signIn = () =>
    signInHeadless(platform, {
      serverUrl: server.url,
      email,
      readCode: () => server.codeFor(email),
    });

  async function signInAgain() {
    const { stormy } = world;
    world.stormy = false;
    await phone.device.close();
    phone.device = await signIn();
    world.stormy = stormy;
  }

  /** The admin's part after a restore, one step at each sync. */
  async function checkTeam({ sync, records, writer }) {
    if (sync.contact === 'teamUnconfirmed') {
      await phone.api().post('/restore/code', { code: world.restoreCode });
    } else if (sync.contact === 'online') {
      const restore = await unconfirmedRestore(records);
      if (restore) {
        await writer.update(restorationType, restore, { status: 'confirmed' });
      }
    }
  }

  if (original) {
    cpSync(original.folder, folder, { recursive: true });
  }
  return Object.assign(phone, {
    device: await (original
      ? openDevice(platform, original.device.account)
      : signIn()),
    api: () => apiClient(server.url, phone.device.account),
    async work() {
      const { role, status } =
        (await phone.device.records.get(memberType, id)) ?? person;
      if (status !== 'removed') {
        const kind = world.dice.weighted(
          (world.habits ?? (world.assigned ? CHECK_HABITS : HABITS))[role],
        );
        await WORK[kind](world, phone.device).then(
          () => world.count(kind),
          unlessRefused,
        );
      }
    },
    async sync() {
      if (phone.syncing) {
        return;
      }
      phone.syncing = true;
      const { status } = await world.standingOf(person);
      if (needsSignIn(phone.device.sync.contact) && status !== 'removed') {
        await signInAgain();
      }
      if (person.role === 'admin') {
        await checkTeam(phone.device);
      }
      await phone.device.sync.syncNow();
      phone.syncing = false;
    },
    async restart() {
      await phone.device.close();
      phone.device = await openDevice(platform, phone.device.account);
    },
    async expireToken() {
      // One email gets only so many codes.
      person.expiries = (person.expiries ?? 0) + 1;
      if (person.expiries <= 2) {
        await phone.api().post('/auth/sign-out');
      }
    },
    wrongClock: () => (phone.skewMs = world.dice.pick(CLOCKS)),
    lateRequest: () => world.late.shift()?.(),
  });
}
