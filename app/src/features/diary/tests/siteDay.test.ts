import {
  addDays,
  addendaSignedBy,
  addendumDate,
  defectType,
  delayType,
  deliveryType,
  diarySignoffType,
  frozenEntries,
  inductionType,
  memberType,
  newId,
  provenance,
  siteAttendanceType,
  wasText,
} from '@site-records/domain';
import siteDays from '../../../../../domain/src/time/tests/samples/site-days.json';
import { readDayStates } from '../application/readCalendar';
import { DATE, diaryDevice, sydney } from './diaryDevice';

const titles = lines => lines.map(line => line.title);

test.each(siteDays)(
  'a delivery at $instant is on $siteDate in $timeZone, and on no other day',
  async ({ instant, timeZone, siteDate }) => {
    const site = await diaryDevice(timeZone);
    site.setClock(instant);
    await site.deliver('Sample Steel', instant);
    const around = [-1, 0, 1].map(days => addDays(siteDate, days));
    const days = await Promise.all(around.map(date => site.read(date)));
    expect(days.map(day => day.entries.length)).toEqual([0, 1, 0]);
    expect(
      await readDayStates(
        site.device.records,
        site.projectId,
        timeZone,
        around[0],
        around[2],
      ),
    ).toEqual({ [siteDate]: 'entries' });
  },
);

test('what is entered later for an earlier time says so', async () => {
  const site = await diaryDevice();
  await site.deliver('Prompt', sydney('15:50'));
  await site.deliver('Same day', sydney('08:00'));
  site.setClock(sydney('09:14', '07'));
  await site.deliver('Next day', sydney('07:00'));
  await site.write({ note: 'Forgot the gate.' });

  const { entries } = await site.read();
  expect(
    entries.map(one => [
      one.title,
      one.byName,
      provenance(one, DATE, site.timeZone),
    ]),
  ).toEqual([
    ['Delivery: Next day', 'Sample Admin', 'Entered 7 Jan 2027, 9:14 am'],
    ['Delivery: Same day', 'Sample Admin', 'Entered 4:00 pm'],
    ['Delivery: Prompt', 'Sample Admin', ''],
    ['Note', 'Sample Admin', 'Entered 7 Jan 2027, 9:14 am'],
  ]);
});

test('the workforce is the distinct people signed in, plus crews, unless it is counted; blank is not zero', async () => {
  const site = await diaryDevice();
  expect((await site.read()).workforce.total).toBeNull();

  const inductionId = await site.create(inductionType, {
    contentText: 'Rules',
  });
  const visit = (personName, company, from, to) =>
    site.create(siteAttendanceType, {
      personName,
      company,
      inductionId,
      inductedAt: sydney('06:00', '04'),
      signInAt: sydney(from),
      signOutAt: to && sydney(to),
      signatureImageId: newId(),
    });
  await visit('Worker A', 'Steel', '07:00', '11:00');
  await visit('Worker A', 'Steel', '12:00', '15:30');
  await visit('Worker B', 'Steel', '07:00');
  await visit('Worker C', 'Plumbing', '08:00', '10:00');
  await site.write({ crews: [{ id: 'a', company: 'Formwork', people: 4 }] });

  const day = await site.read();
  expect(day.workforce).toEqual({
    total: 7,
    signedIn: 3,
    inCrews: 4,
    counted: null,
  });
  expect(day.facts[0].detail.split('\n')).toEqual([
    '3 people · 9.5 h · 1 not signed out',
    'Plumbing: 1 person · 2 h',
    'Steel: 2 people · 7.5 h · 1 not signed out',
  ]);

  await site.write({ workforce: 0 });
  expect((await site.read()).workforce).toMatchObject({
    total: 0,
    signedIn: 3,
  });
  await site.write({ workforce: null });
  expect((await site.read()).workforce.total).toBe(7);
  for (const workforce of [1000, -1, 2.5]) {
    await expect(site.write({ workforce })).rejects.toThrow('Workforce');
  }
});

test('a delay that runs past midnight is on both days, each with its own hours', async () => {
  const site = await diaryDevice();
  const log = (from, to) => site.create(delayType, { cause: 'rain', from, to });
  await log(sydney('22:30', '05'), sydney('02:00'));

  const [first, second] = [await site.read('2027-01-05'), await site.read()];
  expect([first.delayMinutes, second.delayMinutes]).toEqual([90, 120]);
  expect(titles(second.entries)).toEqual(['Delay continues: rain, 3.5 h']);
  await expect(log(sydney('09:00'), sydney('09:00'))).rejects.toThrow(
    'must end after',
  );
  await expect(log(sydney('07:00', '04'), sydney('15:00'))).rejects.toThrow(
    '24 hours',
  );
});

describe('signing off', () => {
  test('keeps the day as it was shown, and dates whatever is added, changed or removed afterwards', async () => {
    const site = await diaryDevice();
    const docketPhotoId = await site.device.files.keep(
      site.projectId,
      'photo',
      'data:image/jpeg;base64,cGhvdG8=',
    );
    const kept = await site.deliver('Steel', sydney('08:00'), {
      items: '20 sheets',
      docketPhotoId,
    });
    const mistaken = await site.deliver('Wrong site', sydney('09:00'));
    await site.write({ weather: 'Fine', plant: [{ id: 'p', name: 'Crane' }] });
    await site.sign();
    const signed = await site.read();
    expect(signed.addenda).toEqual([]);
    expect(signed.signoffs[0].photos).toEqual([
      { id: docketPhotoId, sha256: expect.stringMatching(/^55c64d0f/) },
    ]);

    site.setClock(sydney('09:14', '07'));
    await site.change(deliveryType, kept, { items: '24 sheets' });
    await site.change(deliveryType, mistaken, { withdrawn: true });
    await site.deliver('Sand', sydney('15:00'));
    await site.write({
      weather: 'Rain',
      plant: [{ id: 'p', name: 'Crane', removed: true }],
    });

    const day = await site.read();
    const stamp = '7 Jan 2027, 9:14 am by Sample Admin';
    expect(frozenEntries(day)).toEqual(signed.entries);
    expect(day.signoffs).toEqual(signed.signoffs);
    expect(
      day.addenda.map(one => [
        one.line.title,
        addendumDate(one, site.timeZone),
        wasText(one, site.timeZone),
      ]),
    ).toEqual([
      ['Weather', `Changed ${stamp}`, 'Was: Fine'],
      ['Delivery: Steel', `Changed ${stamp}`, 'Was: 20 sheets'],
      ['Delivery: Sand', `Added ${stamp}`, ''],
      ['Plant: Crane', `Removed ${stamp}`, ''],
      ['Delivery: Wrong site', `Removed ${stamp}`, ''],
    ]);

    await site.sign();
    const { addenda, signoffs } = await site.read();
    expect(addenda).toEqual([]);
    expect(addendaSignedBy(signoffs[1], signoffs)).toEqual(day.addenda);
  });

  test("an addendum of any record is dated by the edit that made it, and not by the record's later ones", async () => {
    const site = await diaryDevice();
    const photo = () =>
      site.device.files.keep(
        site.projectId,
        'photo',
        'data:image/jpeg;base64,cGhvdG8=',
      );
    const photoIds = [await photo(), await photo()];
    const retitled = await site.create(defectType, { title: 'Low cover' });
    const pictured = await site.create(defectType, {
      title: 'Crack',
      photoIds,
    });
    const mistaken = await site.create(defectType, { title: 'Wrong site' });
    await site.write({ note: 'Meant for tomorrow' });
    await site.sign();

    site.setClock(sydney('09:14', '07'));
    const reason = 'A mistake';
    const [note] = (await site.read()).written.notes;
    await site.change(defectType, retitled, { title: 'Low cover at B2' });
    await site.change(defectType, pictured, {
      withdrawPart: { id: photoIds[0], reason },
    });
    await site.change(defectType, mistaken, { withdrawn: true });
    await site.write({ withdrawPart: { id: note.id, reason } });
    site.setClock(sydney('11:00', '08'));
    for (const id of [retitled, pictured]) {
      await site.change(defectType, id, { dueDate: '2027-02-01' });
    }

    const stamp = '7 Jan 2027, 9:14 am by Sample Admin';
    const dated = (await site.read()).addenda.map(one => [
      one.line.detail,
      addendumDate(one, site.timeZone),
    ]);
    expect(Object.fromEntries(dated)).toEqual({
      'Low cover at B2': `Changed ${stamp}`,
      Crack: `Changed ${stamp}`,
      'Wrong site': `Removed ${stamp}`,
      'Meant for tomorrow': `Removed ${stamp}`,
    });
  });

  test('what arrives while the signer is drawing is an addendum', async () => {
    const site = await diaryDevice();
    const shown = await site.read();
    await site.deliver('Sand', sydney('15:00'));
    await site.sign(DATE, shown);
    const day = await site.read();
    expect(frozenEntries(day)).toEqual([]);
    expect(titles(day.addenda.map(one => one.line))).toEqual([
      'Delivery: Sand',
    ]);
  });

  test("a later day's work on a record, or a member's new name, adds nothing to a signed day", async () => {
    const site = await diaryDevice();
    const defectId = await site.create(defectType, { title: 'Low cover' });
    await site.sign();
    site.setClock(sydney('09:00', '08'));
    await site.change(defectType, defectId, { status: 'in_progress' });
    await site.change(memberType, site.device.account.memberId, {
      displayName: 'Renamed Admin',
    });
    expect((await site.read()).addenda).toEqual([]);
  });

  test('takes an entry whose text is at the limit, and never changes afterwards', async () => {
    const site = await diaryDevice();
    await site.create(delayType, {
      cause: 'rain',
      from: sydney('08:00'),
      to: sydney('09:00'),
      workAffected: 'x'.repeat(4000),
    });
    const id = await site.sign();
    await expect(
      site.change(diarySignoffType, id, { entries: [] }),
    ).rejects.toThrow('already signed');
    expect(frozenEntries(await site.read())[0].detail.length).toBeGreaterThan(
      4000,
    );
  });

  test("a future day cannot be signed, by the site's calendar", async () => {
    const site = await diaryDevice();
    site.setClock(sydney('23:59'));
    await expect(site.sign('2027-01-07')).rejects.toThrow('future day');
    site.setClock(sydney('00:00', '07'));
    await site.sign('2027-01-07');
    expect((await site.read('2027-01-07')).signoffs).toHaveLength(1);
  });
});
