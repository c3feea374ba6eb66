import {
  addDays,
  delayTotals,
  delayType,
  projectType,
} from '@site-records/domain';
import { readDayStates } from '../application/readCalendar';
import { readSiteDay } from '../application/readSiteDay';
import { readDiarySearch } from '../application/searchDiary';
import { DATE, diaryDevice } from './diaryDevice';

const perth = time => new Date(`${DATE}T${time}:00+08:00`).toISOString();

async function eveningInPerth() {
  const site = await diaryDevice('Australia/Perth');
  site.setClock(perth('23:45'));
  await site.create(delayType, {
    cause: 'rain',
    from: perth('18:00'),
    to: perth('23:30'),
  });
  await site.deliver('Dawn', perth('00:30'));
  await site.deliver('Night', perth('23:00'));
  const moveTo = timeZone =>
    site.change(projectType, site.projectId, { timeZone });
  async function around() {
    const { records } = site.device;
    const { id, timeZone } = await records.get(projectType, site.projectId);
    return Promise.all(
      [-1, 0, 1].map(by =>
        readSiteDay(records, id, timeZone, addDays(DATE, by)),
      ),
    );
  }
  return { ...site, moveTo, around };
}

test('after a change of zone, a delay keeps its hours across the new midnight', async () => {
  const site = await eveningInPerth();
  await site.moveTo('Australia/Sydney');
  const days = await site.around();
  expect(days.map(day => day.delayMinutes / 60)).toEqual([0, 3, 2.5]);
  expect(delayTotals(days).all.minutes / 60).toBe(5.5);
  expect(days[2].entries[0].title).toBe('Delay continues: rain, 5.5 h');
});

test.each([
  ['Australia/Sydney', 'says its zone'],
  ['Europe/London', 'says its zone'],
  ['Australia/Sydney', 'does not say its zone'],
])(
  'after a change to %s, a signed day that %s is as it was, and its neighbours repeat none of it',
  async (zone, says) => {
    const site = await eveningInPerth();
    const shown = await site.read();
    await site.sign(
      DATE,
      says === 'says its zone' ? shown : { ...shown, timeZone: undefined },
    );
    await site.moveTo(zone);

    const [before, day, after] = await site.around();
    expect(day).toMatchObject({
      addenda: [],
      entries: shown.entries,
      delayMinutes: 330,
    });
    expect([...before.entries, ...after.entries]).toEqual([]);

    site.setClock(addDays(DATE, 3));
    await site.sign(after.date, after);
    await site.moveTo('Pacific/Auckland');
    expect((await site.around()).flatMap(one => one.addenda)).toEqual([]);
  },
);

test('after a change of zone, the calendar and search put each entry on the day that shows it', async () => {
  const site = await eveningInPerth();
  await site.sign();
  await site.moveTo('Australia/Sydney');
  const asked = [
    site.device.records,
    site.projectId,
    'Australia/Sydney',
    '2027-01-01',
  ];
  expect(await readDayStates(...asked, '2027-01-31')).toEqual({
    [DATE]: 'signed',
  });
  expect((await readDiarySearch(...asked))('night', 9).found).toMatchObject([
    { date: DATE },
  ]);
});
