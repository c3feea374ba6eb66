import {
  defectType,
  projectType,
  itpStageResultType,
  itpTemplateType,
  itpType,
  newId,
  stageResultId,
} from '@site-records/domain';
import { SLAB_STAGES } from '../../../../../domain/src/testing/sampleRecords';
import {
  EARLIEST_DAY,
  readDayStates,
  readLastResources,
  readUnsignedDays,
} from '../application/readCalendar';
import { readSuppliers } from '../application/readSuppliers';
import { readDiarySearch, readLikelyLines } from '../application/searchDiary';
import { copyResources } from '../application/writeDiary';
import { DATE, diaryDevice, sydney } from './diaryDevice';

test('days are empty, worked, idle or signed, and past ones with work and no sign-off are listed', async () => {
  const site = await diaryDevice();
  const { device, projectId, timeZone } = site;
  await site.deliver('Long ago', '2024-03-01T09:00:00+11:00');
  await site.write({ status: 'no_work' }, '2027-01-01');
  await site.write({ status: 'no_work' }, '2027-01-02');
  await site.write({ status: 'working' }, '2027-01-02');
  await site.write({ note: 'Only a note.' }, '2027-01-03');
  await site.deliver('Signed', sydney('09:00', '04'));
  await site.sign('2027-01-04');
  await site.deliver('Open', sydney('23:59', '05'));
  await site.deliver('Today', sydney('00:00'));
  await site.deliver('Elsewhere', sydney('09:00', '02'), {
    projectId: await device.writer.create(projectType, { name: 'Other' }),
  });

  expect(
    await readDayStates(
      device.records,
      projectId,
      timeZone,
      '2027-01-01',
      '2027-01-10',
    ),
  ).toEqual({
    '2027-01-01': 'no_work',
    '2027-01-03': 'entries',
    '2027-01-04': 'signed',
    '2027-01-05': 'entries',
    '2027-01-06': 'entries',
  });
  expect(
    await readUnsignedDays(
      device.records,
      projectId,
      timeZone,
      DATE,
      EARLIEST_DAY,
    ),
  ).toEqual(['2027-01-05', '2027-01-03', '2024-03-01']);
});

test('search finds entries, notes, weather and plant on any day, newest first', async () => {
  const site = await diaryDevice();
  await site.deliver('Crane Hire', '2024-03-01T09:00:00+11:00');
  await site.write({ plant: [{ id: 'p', name: '20 t crane' }] }, '2026-06-01');
  await site.write(
    { weather: 'Windy', note: 'Crane stood down.' },
    '2026-07-01',
  );
  await site.create(defectType, { title: 'Crane pad cracked' });

  const search = await readDiarySearch(
    site.device.records,
    site.projectId,
    site.timeZone,
    EARLIEST_DAY,
  );
  const datesOf = query => search(query, 10).found.map(one => one.date);
  expect(datesOf('crane')).toEqual([
    DATE,
    '2026-07-01',
    '2026-06-01',
    '2024-03-01',
  ]);
  expect(datesOf('windy')).toEqual(['2026-07-01']);
  expect(search('crane', 1)).toMatchObject({
    found: [{ date: DATE }],
    total: 4,
  });
});

test('old lines are found with no day read, and only their own records parsed', async () => {
  const site = await diaryDevice();
  const { device, projectId, timeZone } = site;
  const old = day => `2024-03-${day}T00:00:00.000Z`;
  await site.deliver('100% Timber_Co', old('01'), { items: 'Docket 4412' });
  await site.write({ note: 'Theodolite was stolen.' }, '2024-03-02');
  await site.create(defectType, { title: 'Theodolite pad cracked' });
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: SLAB_STAGES,
  });
  const itpId = await site.create(itpType, { templateId, location: 'Lot 907' });
  await device.writer.create(
    itpStageResultType,
    {
      itpId,
      stageId: SLAB_STAGES[0].id,
      results: SLAB_STAGES[0].items.map(({ id }) => ({
        itemId: id,
        outcome: 'na',
      })),
      locked: true,
      signerName: 'Sample Admin',
      signedAt: old('03'),
      signatureImageId: newId(),
    },
    stageResultId(itpId, SLAB_STAGES[0].id),
  );
  for (let n = 0; n < 70; n++) {
    await site.deliver('Sample Sand', old('04'));
  }

  const since = '2026-12-01';
  const search = await readDiarySearch(
    device.records,
    projectId,
    timeZone,
    since,
  );
  const likely = query =>
    readLikelyLines(device.records, projectId, timeZone, since, query);
  const datesOf = async query =>
    search(query, 10, await likely(query)).found.map(one => one.date);
  expect(await datesOf('THEODOLITE')).toEqual([DATE, '2024-03-02']);
  expect(await datesOf('delivery 4412')).toEqual(['2024-03-01']);
  expect(await datesOf('100% timber_co')).toEqual(['2024-03-01']);
  expect(await datesOf('lot 907 signed')).toEqual(['2024-03-03']);
  expect(await likely('4412')).toHaveLength(1);
  expect(await likely("%'\\")).toEqual([]);
  expect(await likely('sand')).toHaveLength(60);
});

test("crews and plant are copied from the last working day, without that day's work", async () => {
  const site = await diaryDevice();
  const { device, projectId } = site;
  const crew = { id: 'c', company: 'Formwork', people: 4, work: 'Boards' };
  const gone = { id: 'g', name: 'Roller', removed: true };
  await site.write({ crews: [{ ...crew, people: 9 }] }, '2026-12-30');
  await site.write({ crews: [crew], plant: [gone] }, '2026-12-31');
  await site.write(
    { status: 'no_work', plant: [{ id: 'i', name: 'Idle crane' }] },
    '2027-01-01',
  );
  await site.write({ weather: 'Fine' }, '2027-01-05');

  const last = await readLastResources(device.records, projectId, DATE);
  await copyResources(device, { projectId, date: DATE, seq: 0 }, last);
  expect((await site.read()).facts).toMatchObject([
    { title: 'Crew: Formwork', detail: '4 people' },
  ]);
});

test('each earlier supplier is suggested once, the most recent first', async () => {
  const site = await diaryDevice();
  for (const [time, supplier] of [
    ['07:00', 'sample  steel'],
    ['08:00', 'Sample Sand'],
    ['09:00', 'Sample Steel'],
  ]) {
    site.setClock(sydney(time));
    await site.deliver(supplier, sydney(time));
  }
  expect(await readSuppliers(site.device.records, site.projectId)).toEqual([
    'Sample Steel',
    'Sample Sand',
  ]);
});

test("opening a day reads only by id, by date or by time, so a project's age costs nothing", async () => {
  const site = await diaryDevice();
  const { device, projectId, timeZone } = site;
  await site.create(defectType, { title: 'Low cover' });
  await site.write({ note: 'Fine.' });
  await site.sign();

  const { driver } = device.db;
  const asked = jest.spyOn(driver, 'query');
  await site.read();
  await readDayStates(
    device.records,
    projectId,
    timeZone,
    '2027-01-04',
    '2027-01-10',
  );
  await readLastResources(device.records, projectId, DATE);

  const steps = [];
  for (const [text, params] of [...asked.mock.calls]) {
    const plan = await driver.query(`EXPLAIN QUERY PLAN ${text}`, params);
    steps.push(...plan.map(row => row[3]));
  }
  const reads = steps.filter(step => /^(SCAN|SEARCH) (?!json_each)/.test(step));
  const narrow =
    /^SEARCH .*( id=\?|\(rowid=\?|\(name=\?| key1=\?| key1>\? AND key1<\?| at>\? AND at<\?)/;
  expect(reads.length).toBeGreaterThan(8);
  expect(reads.filter(step => !narrow.test(step))).toEqual([]);
});
