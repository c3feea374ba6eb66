import { delayType, deliveryType, projectType } from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { describeRange } from '../../server/src/features/diary/describeRange';
import { documentSourceOf } from '../../server/src/sealing/documentSource';
import { watchSeals, wordsOf } from '../../server/src/testing/printedWords';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices, signatureOf } from '../support/devices';

const DATE = '2026-03-04';
const at = time => `${DATE}T${time}:00+11:00`;

const site = setDevices();
const sealedOf = watchSeals();
let admin, projectId, device;

beforeEach(async () => {
  admin = await site.server.newCompany();
  ({ projectId } = await sampleJob(admin));
  device = await site.deviceOf(admin);
  await device.writer.create(delayType, {
    projectId,
    cause: 'rain',
    from: at('08:00'),
    to: at('10:00'),
  });
  await writeOnDay(
    device,
    { projectId, date: DATE, seq: 0 },
    { weather: 'Rain', workforce: 12 },
  );
});

const shownDay = () =>
  readSiteDay(device.records, projectId, 'Australia/Sydney', DATE);

const sign = async day =>
  signOffDay(device, day, await signatureOf('Sample Admin'));

async function sealed(id) {
  await device.sync.syncNow();
  return sealedOf(admin, id);
}

const reportIncident = () =>
  admin.create('incident', {
    projectId,
    occurredAt: at('11:00'),
    type: 'injury',
    description: 'Cut hand on reo',
  });

test('an honest day and its addendum carry no notice, though the project changes before they sync', async () => {
  await reportIncident();
  await device.sync.syncNow();
  const id = await sign(await shownDay());
  await admin.update(projectType.table, projectId, {
    name: 'Renamed',
    timeZone: 'Australia/Perth',
  });
  const first = await sealed(id);
  expect(first.notices).toEqual([]);
  expect(first.words).toMatch(/Workforce\n12 people\nDelay\n2 h\n/);
  expect(first.words).toContain('8:00 am to 10:00 am');
  expect(first.words).not.toMatch(/Renamed|UTC\+08|server holds|not seen/);

  await device.writer.create(deliveryType, {
    projectId,
    supplier: 'Sample Steel',
    receivedAt: at('13:00'),
  });
  expect((await sealed(await sign(await shownDay()))).notices).toEqual([]);
});

test('a line that is withdrawn between signing and sealing is marked as removed', async () => {
  await device.sync.syncNow();
  const day = await shownDay();
  const id = await sign(day);
  await admin.update('delay', day.entries[0].recordId, { withdrawn: true });
  const { words } = await sealed(id);
  expect(words).toMatch(/8:00 am to 10:00 am\nRemoved .* by Sample Admin/);
  expect(words).toContain('It holds the removal of 1 signed line');
  expect(words).not.toContain('no record');
});

test('a day with invented lines and totals, and without a real incident, is sealed as the server knows it', async () => {
  await reportIncident();
  const day = await shownDay();
  const [delay] = day.entries;
  const { words, context } = await sealed(
    await sign({
      ...day,
      delayMinutes: 6000,
      workforce: { total: 90 },
      facts: day.facts.map(fact =>
        fact.kind === 'weather' ? { ...fact, detail: 'Cyclone' } : fact,
      ),
      entries: [
        delay,
        { ...delay, title: 'Delay: rain, again' },
        { ...delay, key: 'delay/made-up/day-1', title: 'Delay: client, 98 h' },
      ],
    }),
  );
  expect(words).toContain('Signed off, with differences');
  expect(words).toContain('Delay\n2 h\nSigned as 100 h');
  expect(words).toContain('12 people\nSigned as 90 people');
  expect(words).toContain('Cyclone\nThe server’s record differs');
  for (const title of ['Delay: rain, again', 'Delay: client, 98 h']) {
    expect(words).toContain(
      `${title}\n8:00 am to 10:00 am\nThe server holds no record for this line.`,
    );
  }
  expect(words).toMatch(
    /not seen by the signer\n.*Weather\nRain\n.*Cut hand on reo/s,
  );
  expect(context).toMatchObject({
    workforce: 12,
    delayMinutes: 120,
    unrecorded: [delay.key, 'delay/made-up/day-1'],
    differing: ['weather'],
  });

  const { companyId } = admin.member;
  const report = await describeRange(
    { report: 'diary', first: DATE, last: DATE },
    await documentSourceOf(site.server.context.ledger.read(companyId), {
      companyId,
      projectId,
    }),
  );
  expect(wordsOf(report)).toContain('Delay\n2 h\nSigned as 100 h');
});

test.each([
  ['another author', { byName: 'The client' }],
  ['its lateness hidden', { enteredAt: at('08:00') }],
])('a real line signed with %s is marked', async (_, forged) => {
  const day = await shownDay();
  const entries = day.entries.map(line => ({ ...line, ...forged }));
  const { context } = await sealed(await sign({ ...day, entries }));
  expect(context.differing).toEqual([day.entries[0].key]);
});

test('an addendum cannot strike out an incident that the server still holds', async () => {
  await reportIncident();
  await device.sync.syncNow();
  await sealed(await sign(await shownDay()));
  const day = await shownDay();
  const entries = day.entries.filter(line => line.table !== 'incident');
  const { words } = await sealed(await sign({ ...day, entries }));
  expect(words).toMatch(
    /Addendum, with differences.*Removed: .*not seen by the signer\n.*Cut hand on reo/s,
  );
});

test('a sign-off tells of another that its signer had not seen, and of weather that two people gave differently', async () => {
  const member = await site.server.newMember(admin, 'member');
  const other = await site.deviceOf(member);
  await writeOnDay(
    other,
    { projectId, date: DATE, seq: 0 },
    { weather: 'Fine' },
  );
  await signOffDay(
    other,
    await readSiteDay(other.records, projectId, 'Australia/Sydney', DATE),
    await signatureOf('Sample member'),
  );
  await other.sync.syncNow();
  const { words } = await sealed(await sign(await shownDay()));
  expect(words).toContain('It holds another sign-off: Sample member, ');
  expect(words).toContain('Weather: Fine (from Sample member)');
});

test('a day signed before its own entries were made says that the time cannot be right', async () => {
  const day = await shownDay();
  jest.spyOn(device.platform, 'now').mockReturnValueOnce(new Date(at('17:00')));
  expect((await sealed(await sign(day))).words).toMatch(
    /time cannot be right.\n.*before one of its entries was made/,
  );
});
