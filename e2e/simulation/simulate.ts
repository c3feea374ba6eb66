import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newId, Refusal } from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { SLAB_STAGES } from '../../domain/src/testing/sampleRecords';
import { apiClient } from '../../server/src/testing/apiClient';
import {
  photoBytes,
  sampleJob,
  signatureBytes,
} from '../../server/src/testing/sampleJob';
import { dataUri } from '../support/devices';
import { diceOf } from './dice';
import { faultyNetwork } from './network';
import {
  checkOutcome,
  checkPulled,
  linesOf,
  shownBy,
  unsentOn,
} from './promises';
import { HABITS, WORK } from './work';

const STEPS = 80;
const SETTLING_ROUNDS = 12;
const HOUR_MS = 60 * 60_000;
const CLOCKS = [0, -7 * 24 * HOUR_MS, 3 * 24 * HOUR_MS, HOUR_MS / 4, -HOUR_MS];

const EVENTS = {
  work: 22,
  sync: 13,
  lateRequest: 2,
  restart: 1,
  expireToken: 1,
  wrongClock: 1,
};

let pictures;

async function foundCompany({ url, codeFor }) {
  const email = `admin-${newId()}@example.com`;
  await apiClient(url).post('/auth/code', { email });
  const code = await codeFor(email);
  const { body } = await apiClient(url).post('/auth/verify', { email, code });
  const company = { name: 'Sample Builders', displayName: 'Sample Admin' };
  return apiClient(
    url,
    (await apiClient(url, body).post('/companies', company)).body,
  );
}

async function setUpJob(admin) {
  const invite = async role => {
    const email = `${role}-${newId()}@example.com`;
    const id = await admin.create('member', { email, role, displayName: role });
    return { id, email, role };
  };
  const [first, second] = [await invite('member'), await invite('member')];
  const subcontractor = await invite('subcontractor');
  const { projectId, templateId, itpId } = await sampleJob(admin);
  const itp = { projectId, templateId, location: 'Lot 5' };
  const itpIds = [itpId, await admin.create('itp', itp)];
  const defectId = await admin.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId: subcontractor.id,
  });
  return {
    // One supervisor has two devices.
    people: [admin.member, first, first, second, subcontractor],
    job: { projectId, itpIds, stages: SLAB_STAGES },
    subcontractorId: subcontractor.id,
    defectIds: [defectId],
  };
}

/** One person's phone: the real stack on its own folder, network and clock. */
async function phoneOf(world, server, { id, email, role, ...member }, folder) {
  const companyId = member.companyId ?? world.companyId;
  const phone = { skewMs: 0, syncing: false, expiries: 0 };
  const platform = nodePlatform(folder, {
    now: () => new Date(Date.now() + phone.skewMs),
    fetch: faultyNetwork(world, {
      async meanwhile() {
        await phone.work();
        await world.dice.pick(world.phones).sync();
      },
      heard(url, body) {
        if (url.includes('/sync/pull')) {
          const { records = [] } = JSON.parse(body);
          checkPulled(world, { memberId: id, role, companyId }, records);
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

  return Object.assign(phone, {
    device: await signIn(),
    api: () => apiClient(server.url, phone.device.account),
    async work() {
      const kind = world.dice.weighted(HABITS[role]);
      // The app refuses some work, such as a change to a signed stage, and the user is told.
      await WORK[kind](world, phone.device).then(
        () => (world.counts[kind] = (world.counts[kind] ?? 0) + 1),
        error => error instanceof Refusal || Promise.reject(error),
      );
    },
    async sync() {
      if (phone.syncing) {
        return;
      }
      phone.syncing = true;
      if (phone.device.sync.contact === 'signedOut') {
        const { stormy } = world;
        world.stormy = false;
        await phone.device.close();
        phone.device = await signIn();
        world.stormy = stormy;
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
      if (phone.expiries++ < 2) {
        await phone.api().post('/auth/sign-out');
      }
    },
    wrongClock: () => (phone.skewMs = world.dice.pick(CLOCKS)),
    lateRequest: () => world.late.shift()?.(),
  });
}

/** Syncs until each device shows what the server would give it afresh. Returns those that never do. */
async function settle(world) {
  let astray = world.phones;
  for (let round = 0; round < SETTLING_ROUNDS && astray.length > 0; round++) {
    astray = [];
    // Twice: the first pass may only find that a token has expired, or release an item that waits.
    for (const phone of [...world.phones, ...world.phones]) {
      await phone.sync();
    }
    for (const phone of world.phones) {
      // The server seals in its own time, so each device syncs just before it is compared.
      await phone.sync();
      const { records } = await phone.api().pull();
      if (linesOf(await shownBy(phone.device)) !== linesOf(records)) {
        astray.push(phone);
      }
    }
  }
  return astray;
}

/**
 * Runs five devices through a storm against `server`, which is `{url, codeFor(email)}` and must let companies be created.
 * Returns each broken promise, how often each event happened, and the admin's API client. `tamper` may rewrite the server's replies.
 */
export async function simulate(server, seed, tamper = (_url, body) => body) {
  pictures ??= {
    photo: dataUri(await photoBytes()),
    signature: dataUri(await signatureBytes(), 'image/png'),
  };
  const admin = await foundCompany(server);
  const { people, ...site } = await setUpJob(admin);
  const violations = [];
  let words = 0;
  const world = {
    ...site,
    ...pictures,
    tamper,
    companyId: admin.member.companyId,
    dice: diceOf(seed),
    stormy: false,
    phones: [],
    late: [],
    counts: {},
    saved: [],
    outcomes: [],
    signed: new Map(),
    firstSigned: new Map(),
    bad: new Map(),
    word: () => `<word ${++words}>`,
    violate: (promise, what) => violations.push({ seed, promise, what }),
  };
  const home = mkdtempSync(join(tmpdir(), 'site-records-simulation-'));
  try {
    for (const person of people) {
      const folder = mkdtempSync(join(home, 'device-'));
      world.phones.push(await phoneOf(world, server, person, folder));
    }
    world.stormy = true;
    for (let step = 0; step < STEPS; step++) {
      const event = world.dice.weighted(EVENTS);
      world.counts[event] = (world.counts[event] ?? 0) + 1;
      await world.dice.pick(world.phones)[event]();
    }
    world.stormy = false;
    for (const phone of world.phones) {
      await phone.sync();
    }
    for (const deliver of world.late) {
      await deliver();
    }
    for (const { device } of await settle(world)) {
      world.violate(3, `a ${device.account.role}'s device shows other records`);
    }
    const unsent = [];
    for (const { device } of world.phones) {
      const { role } = device.account;
      unsent.push(...(await unsentOn(device)).map(row => ({ ...row, role })));
    }
    const { records } = await admin.pull();
    checkPulled(world, { ...admin.member, memberId: admin.member.id }, records);
    checkOutcome(world, records, unsent);
    for (const { data } of records.filter(
      ({ table }) => table === 'conflict',
    )) {
      world.counts[data.reason] = (world.counts[data.reason] ?? 0) + 1;
    }
  } finally {
    await Promise.all(world.phones.map(phone => phone.device.close()));
    rmSync(home, { recursive: true });
  }
  return { violations, counts: world.counts, admin };
}
