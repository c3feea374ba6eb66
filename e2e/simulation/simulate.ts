import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { memberType } from '@site-records/domain';
import { photoBytes, signatureBytes } from '../../server/src/testing/sampleJob';
import { dataUri } from '../support/devices';
import { setUpCompany } from './company';
import { diceOf } from './dice';
import { checkAnswers, LINK_HABITS } from './links';
import { phoneOf } from './phone';
import {
  checkOutcome,
  checkPulled,
  checkReplay,
  differenceOn,
  unsentOn,
} from './promises';
import { backUp, changeAccess, letAWeekPass, UPHEAVALS } from './upheavals';

const STEPS = 80;
const SETTLING_ROUNDS = 12;

const EVENTS = {
  work: 22,
  sync: 13,
  lateRequest: 2,
  restart: 1,
  expireToken: 1,
  wrongClock: 1,
};

let pictures;

async function storm(world, upheavals) {
  const { dice, counts } = world;
  const due = upheavals.map(name => [name, 2]);
  const events = { ...EVENTS, ...Object.fromEntries(due) };
  world.stormy = true;
  for (let step = 0; step < STEPS; step++) {
    const event = dice.weighted(events);
    const [most, happen] = UPHEAVALS[event] ?? [];
    const turn = counts[event] ?? 0;
    if (!happen) {
      await dice.pick(world.phones)[event]();
    } else if (turn < most) {
      await happen(world, turn);
    } else {
      continue;
    }
    world.count(event);
  }
  world.stormy = false;
}

/** Syncs every device, until nothing more is sent. */
async function drain(world) {
  for (let round = 0, last; round < 5 * SETTLING_ROUNDS; round++) {
    const state = [];
    for (const phone of world.phones) {
      await phone.sync();
      const unsent = await unsentOn(phone.device);
      state.push(
        phone.device.sync.contact,
        ...unsent.map(row => row.id + row.state),
      );
    }
    const held = state.some(
      one => one === 'teamUnconfirmed' || one === 'signedOut',
    );
    if (String(state) === last && !held) {
      return;
    }
    last = String(state);
  }
}

/** Promise 3: each device comes to show what the server would give it afresh. */
async function settle(world) {
  await drain(world);
  for (const phone of world.phones) {
    let difference;
    for (
      let round = 0;
      round < SETTLING_ROUNDS && difference !== null;
      round++
    ) {
      // The server seals in its own time, so each device syncs just before it is compared.
      await phone.sync();
      difference = await differenceOn(world, phone);
    }
    if (difference) {
      world.violate(3, `a ${phone.person.role}'s device ${difference}`);
    }
  }
}

async function calmDown(world) {
  await drain(world);
  for (const deliver of world.late) {
    await deliver();
  }
  if (world.counts.accessChange) {
    await changeAccess(world, { status: 'invited' });
    await drain(world);
  }
  if (world.counts.restore) {
    await letAWeekPass(world);
  }
  await settle(world);
}

async function recordsOf(world) {
  const [{ api, person }] = world.phones;
  const { records } = await api().pull();
  checkPulled(world, await world.standingOf(person), records);
  return records;
}

/** Loses a server that every device has caught up with. However they come back, it must end as it was. */
async function replay(world, before) {
  await world.loseServer();
  world.count('replay');
  for (let step = 0; step < STEPS / 4; step++) {
    await world.dice.pick(world.phones).sync();
  }
  await drain(world);
  checkReplay(world, before, await recordsOf(world));
}

/**
 * Runs five devices through a storm against `server`, which is `{url, codeFor(email)}` and must let companies be created.
 * A new test server also meets upheavals: those that the seed picks, unless `upheavals` names them.
 * Returns each broken promise, how often each event happened, and the admin's API client. `tamper` may rewrite the server's replies.
 * With `assigned`, the work is on ITPs that the subcontractor checks. With `links`, an engineer answers by link.
 */
export async function simulate(
  server,
  seed,
  {
    tamper = (_url, body) => body,
    upheavals,
    assigned = false,
    links = false,
  } = {},
) {
  pictures ??= {
    photo: dataUri(await photoBytes()),
    signature: dataUri(await signatureBytes(), 'image/png'),
  };
  const { admin, people, ...company } = await setUpCompany(server);
  for (const itpId of assigned ? company.job.itpIds : []) {
    await admin.update('itp', itpId, {
      assigneeMemberId: company.subcontractorId,
    });
  }
  const [violations, counts] = [[], {}];
  let words = 0;
  const world = {
    ...company,
    ...pictures,
    server,
    tamper,
    assigned,
    habits: links ? LINK_HABITS : undefined,
    answers: [],
    counts,
    home: mkdtempSync(join(tmpdir(), 'site-records-simulation-')),
    dice: diceOf(seed),
    stormy: false,
    phones: [],
    late: [],
    saved: [],
    outcomes: [],
    signed: new Map(),
    firstSigned: new Map(),
    bad: new Map(),
    word: () => `<word ${++words}>`,
    count: name => (counts[name] = (counts[name] ?? 0) + 1),
    violate: (promise, what) => violations.push({ seed, promise, what }),
    onServer: () => server.context.ledger.read(company.companyId),
    /** A person's role and projects at this moment. */
    standingOf: async person =>
      server.context ? world.onServer().get(memberType, person.id) : person,
  };
  const picked = Object.keys(UPHEAVALS).filter(() => world.dice.chance(0.45));
  upheavals ??= server.backUp ? picked : [];
  // With a change of access, resent work may rightly be refused.
  world.replays =
    server.backUp && upheavals.every(name => name === 'copiedPhone');
  try {
    for (const person of people) {
      world.phones.push(await phoneOf(world, person));
    }
    if (world.replays) {
      await backUp(world);
    }
    await storm(world, upheavals);
    await calmDown(world);
    const records = await recordsOf(world);
    await checkOutcome(world, records);
    checkAnswers(world, records);
    for (const { table, data } of records) {
      void (table === 'conflict' && world.count(data.reason));
    }
    if (world.replays && violations.length === 0) {
      await replay(world, records);
    }
  } finally {
    await Promise.all(world.phones.map(phone => phone.device.close()));
    rmSync(world.home, { recursive: true });
  }
  return { violations, counts, admin };
}
