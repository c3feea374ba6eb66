import {
  addDays,
  addendumDate,
  conflictType,
  deliveryType,
  frozenEntries,
  siteDate,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  copyResources,
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices, signatureOf } from '../support/devices';

const site = setDevices();

const ZONE = 'Australia/Sydney';
const DATE = '2026-03-04';
const at = time => `${DATE}T${time}:00+11:00`;

/** An admin's and a member's device on one project. Neither syncs until told to. */
async function twoDevices() {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  async function diaryOf(member) {
    let time = at('07:00');
    const device = await site.deviceOf(member, { now: () => new Date(time) });
    const inHand = { projectId, date: DATE, seq: 0 };
    const read = () => readSiteDay(device.records, projectId, ZONE, DATE);
    return {
      device,
      read,
      write: changed => writeOnDay(device, inHand, changed),
      copy: resources => copyResources(device, inHand, resources),
      deliver(supplier, clock) {
        time = at(clock);
        return device.writer.create(deliveryType, {
          projectId,
          supplier,
          receivedAt: time,
        });
      },
      async sign(name, clock) {
        time = at(clock);
        return signOffDay(device, await read(), await signatureOf(name));
      },
    };
  }
  const both = [
    await diaryOf(admin),
    await diaryOf(await site.server.newMember(admin, 'member')),
  ];
  async function syncAll() {
    for (const { device } of [...both, both[0]]) {
      await device.sync.syncNow();
    }
  }
  return { admin, projectId, both, syncAll };
}

test('two offline devices that write the same day lose nothing', async () => {
  const { both, syncAll } = await twoDevices();
  const [a, b] = both;
  const yesterday = {
    crews: [{ id: 'copied', company: 'Formwork', people: 4 }],
    plant: [],
  };
  await a.write({
    weather: 'Fine',
    note: 'Gate lock broken.',
    plant: [{ id: 'a', name: 'Crane' }],
  });
  await b.write({
    weather: 'Rain',
    rainMm: 18,
    note: 'Pump blocked.',
    plant: [{ id: 'b', name: 'Pump', state: 'idle' }],
  });
  await a.write({ workforce: 12 });
  await a.copy(yesterday);
  await b.copy(yesterday);
  await syncAll();

  const [first, second] = [await a.read(), await b.read()];
  expect(first).toEqual(second);
  expect(first.entries.map(one => [one.byName, one.detail]).sort()).toEqual([
    ['Sample Admin', 'Gate lock broken.'],
    ['Sample member', 'Pump blocked.'],
  ]);
  expect(first.facts.map(one => `${one.title}: ${one.detail}`)).toEqual([
    'Weather: Rain · 18 mm',
    "Supervisor's count: 12 people",
    'Crew: Formwork: 4 people',
    'Plant: Crane: Working',
    'Plant: Pump: Idle',
  ]);
  expect(await a.device.records.list(conflictType)).toMatchObject([
    { path: 'weather', standing: 'Rain', other: 'Fine' },
  ]);
});

test('an entry that syncs after the sign-off is an addendum on the day that it happened', async () => {
  const { both, syncAll } = await twoDevices();
  const [signer, late] = both;
  await signer.deliver('Sample Steel', '08:00');
  await late.deliver('Sample Sand', '10:02');
  await signer.sign('Sample Admin', '16:10');
  await signer.device.sync.syncNow();
  expect((await signer.read()).addenda).toEqual([]);
  await syncAll();

  for (const diary of both) {
    const day = await diary.read();
    expect(frozenEntries(day)).toMatchObject([
      { title: 'Delivery: Sample Steel' },
    ]);
    expect(
      day.addenda.map(one => [one.line.title, addendumDate(one, ZONE)]),
    ).toEqual([
      [
        'Delivery: Sample Sand',
        'Added 4 Mar 2026, 10:02 am by Sample member · not yet synced at the sign-off of 4 Mar 2026, 4:10 pm',
      ],
    ]);
  }
});

test('two offline sign-offs both stand, and between them leave nothing to sign', async () => {
  const { both, syncAll } = await twoDevices();
  await both[0].deliver('Sample Steel', '08:00');
  await both[1].deliver('Sample Sand', '10:00');
  await both[0].sign('First Signer', '16:00');
  await both[1].sign('Second Signer', '16:30');
  await syncAll();

  const day = await both[0].read();
  expect(day.signoffs).toMatchObject([
    {
      signerName: 'First Signer',
      entries: [{ title: 'Delivery: Sample Steel' }],
    },
    {
      signerName: 'Second Signer',
      entries: [{ title: 'Delivery: Sample Sand' }],
    },
  ]);
  expect(frozenEntries(day)).toHaveLength(2);
  expect(day.addenda).toEqual([]);
});

test('the server refuses a day that has not come, whatever the device’s clock says', async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  const date = addDays(siteDate(new Date().toISOString(), ZONE), 2);
  const [result] = await admin.push({
    op: 'create',
    table: 'diarySignoff',
    recordId: crypto.randomUUID(),
    payload: {
      projectId,
      date,
      locked: true,
      signerName: 'Sample Admin',
      signedAt: `${date}T06:00:00Z`,
      signatureImageId: crypto.randomUUID(),
    },
  });
  expect(result).toMatchObject({
    status: 422,
    message: 'A future day cannot be signed.',
  });
});
