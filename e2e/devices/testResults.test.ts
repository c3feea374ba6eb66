import { randomUUID } from 'node:crypto';
import {
  deliveryType,
  sealPagePath,
  siteDate,
  testResultType,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import { countItps } from '../../app/src/features/itp/application/findItps';
import { readTestResult } from '../../app/src/features/itp/application/testResults';
import { rowOf, STRENGTH, TRUCKS } from '../../domain/src/testing/samplePlans';
import { watchSeals } from '../../server/src/testing/printedWords';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { setArchives } from '../support/archives';
import { dataUri, setDevices } from '../support/devices';
import { closeDefect, syncInTurn } from '../support/inspector';
import { correctResult, enterResults } from '../support/laboratory';
import { lotOf, todayOf } from '../support/pouredLot';

const site = setDevices();
const disk = setArchives();
const sealed = watchSeals();

const pour = (...items) => [{ id: 'pour', title: 'Pour', items }];

const truck = (work, id, values) =>
  work.record({ itemId: 'trucks', outcome: 'pass', rows: [rowOf(id, values)] });

/** Two trucks, signed, and on both devices. */
async function poured() {
  const lot = await lotOf(site, pour(TRUCKS));
  await truck(lot.a, '1', { docket: '44101' });
  await truck(lot.a, '2', { docket: '44102' });
  await lot.a.sign();
  await syncInTurn(lot.a, lot.b);
  return lot;
}

async function diaryOf(
  { device },
  projectId,
  date = siteDate(new Date().toISOString(), 'UTC'),
) {
  const { entries } = await readSiteDay(device.records, projectId, 'UTC', date);
  return entries;
}

test('one report’s results are sealed one by one, and a value outside its limits is a Fail', async () => {
  const { admin, projectId, a } = await poured();
  expect(await todayOf(a, 'resultDue')).toEqual([]);
  expect(await todayOf(a, 'resultDue', 28)).toMatchObject([
    { title: '28 day: 2 results', when: 'Due today' },
  ]);
  expect(await countItps(a.device.records, { projectId })).toMatchObject({
    awaited: 1,
    failed: 0,
  });

  const [passed, failed] = await enterResults(a, {
    '1/day28': 32,
    '2/day28': { reading: 31.5, outcome: 'pass' },
  });
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
  expect(await todayOf(a, 'resultDue', 28)).toEqual([]);
  expect(await countItps(a.device.records, { projectId })).toMatchObject({
    awaited: 0,
    failed: 1,
  });
  expect((await diaryOf(a, projectId)).map(one => one.title)).toEqual(
    expect.arrayContaining(['Test result: Pass', 'Test result: Fail']),
  );

  await syncInTurn(a);
  expect((await sealed(admin, passed)).words).toMatch(/^Pass$/m);
  const { words } = await sealed(admin, failed);
  expect(words).toContain('28 day · Truck 2, Docket 44102');
  expect(words).toMatch(/at least 32 MPa\n31.5 MPa\nOutside\nFail/);
  expect(words).toContain('One signature was given for 2 results together.');

  await closeDefect(a.device, await a.raiseDefect('trucks'));
  const again = await a.reinspect();
  await truck(again, 'new', { docket: '1', day28: 'n/a' });
  await again.sign();
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');

  await syncInTurn(a);
  const archive = await disk.exportFrom(a.device);
  expect(archive.sheet('Test results')).toHaveLength(2);
  expect(
    archive.sheet('ITP tables').filter(row => row['Later result']),
  ).toMatchObject([
    { Row: '1', 'Later result': '32', 'Awaited, due': '' },
    { Row: '2', 'Later result': '31.5', 'Later outcome': 'Fail' },
  ]);
});

test.each([
  ['the Fail', ['b', 'a']],
  ['the pass', ['a', 'b']],
])(
  'two devices’ results for one sample both stay, and the worse shows, when %s arrives first',
  async (_, order) => {
    const lot = await poured();
    const { admin, a, b } = lot;
    const [pass] = await enterResults(a, { '1/day28': 38, '2/day28': 40 });
    const [fail] = await enterResults(b, { '1/day28': 28 });
    await syncInTurn(...[...order, ...order].map(name => lot[name]));

    for (const one of [a, b]) {
      expect(await one.standing()).toBe('Complete, 1 failed item outstanding');
      const { standing } = await readTestResult(one.device.records, pass);
      expect(standing.map(test => test.id)).toEqual([fail, pass]);
    }

    const before = await sealed(admin, fail);
    const late = await admin.update('testResult', fail, { reading: 38 });
    expect(late.status).toBe(409);
    const corrected = await correctResult(a, pass, 38);
    await syncInTurn(a, b);
    expect(await b.standing()).toBe('Complete');
    expect((await sealed(admin, corrected)).words).toMatch(
      /This supersedes\n[^]*Fail: 28 MPa[^]*Reason: Misread/,
    );
    expect(await admin.one('testResult', fail)).toMatchObject({ reading: 28 });
    expect((await sealed(admin, fail)).pdf).toEqual(before.pdf);
    const page = await fetch(site.server.url + sealPagePath(before.seal.id));
    expect(await page.text()).toContain('superseded');
  },
);

test('a correction replaces only the results that its signer saw', async () => {
  const { a, b } = await poured();
  const [first] = await enterResults(a, { '1/day28': 28, '2/day28': 40 });
  await enterResults(b, { '1/day28': 29 });
  await correctResult(a, first, 38);
  expect(await a.standing()).toBe('Complete');
  await syncInTurn(a, b, a);
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
});

test('an item’s failed result is cleared by a re-inspection’s pass, once that result is in', async () => {
  const { a } = await lotOf(site, pour(STRENGTH));
  await a.sign();
  await enterResults(a, { strength: 25 });
  const again = await a.reinspect();
  await again.sign();
  expect(await a.standing()).toBe(
    'Complete, 1 failed item outstanding, 1 result awaited',
  );
  await enterResults(again, { strength: 35 });
  await syncInTurn(a);
  expect(await a.standing()).toBe('Complete');
});

test('a result for a truck that another signature displaced still counts', async () => {
  const { a, b } = await lotOf(site, pour(TRUCKS));
  await truck(a, '1', { docket: '44101', day28: 'n/a' });
  await truck(b, '2', { docket: '44102' });
  await a.sign();
  await b.sign();
  const [id] = await enterResults(b, { '2/day28': 20 });
  await syncInTurn(a, b, a);
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
  expect(await a.device.records.get(testResultType, id)).toMatchObject({
    sample: 'Truck, Docket 44102',
  });
});

test('a result that does not fit is refused, with its reason', async () => {
  const { admin, itpId, a } = await poured();
  const [other] = await enterResults(a, { '2/day28': 40 });
  await syncInTurn(a);
  const valid = {
    ...{
      itpId,
      stageId: 'pour',
      itemId: 'trucks',
      rowId: '1',
      columnId: 'day28',
    },
    ...{
      reading: 36,
      reportId: randomUUID(),
      locked: true,
      signerName: 'Sample Supervisor',
    },
    ...{ signedAt: new Date().toISOString(), signatureImageId: randomUUID() },
  };
  for (const [change, reason] of [
    [{ locked: false }, 'signed when it is made'],
    [{ columnId: 'slump' }, 'whose value does'],
    [{ columnId: null }, 'whose value does'],
    [{ rowId: '9' }, 'no rowId 9'],
    [{ reading: null, outcome: 'pass' }, 'takes a value'],
    [{ reportId: null }, 'needs its report'],
    [{ reading: null, outcome: 'na' }, 'a note of why'],
    [{ correctsIds: [other] }, 'needs a reason'],
    [{ correctsIds: [other], correctionReason: 'Typo' }, 'the same sample'],
  ]) {
    const payload = { ...valid, ...change };
    const [answer] = await admin.push({
      op: 'create',
      table: 'testResult',
      recordId: randomUUID(),
      payload,
    });
    expect(JSON.stringify(answer)).toContain(reason);
  }
  await enterResults(a, {
    '1/day28': { outcome: 'na', note: 'Cylinder dropped' },
  });
  expect(await a.standing()).toBe('Complete');
});

test('correcting a stage changes its deliveries and what it awaits, and clears no failed result', async () => {
  const { projectId, a } = await poured();
  await enterResults(a, { '1/day28': 28 });
  const dockets = async () =>
    (await diaryOf(a, projectId))
      .filter(one => one.kind === 'delivery')
      .map(one => one.detail.split(' · ')[0])
      .sort();
  const correction = await a.correct();
  await truck(correction, '1', { docket: '44100', day28: 40 });
  await truck(correction, '3', { docket: '44103' });
  await correction.record({ itemId: 'trucks', removedRowIds: ['2'] });
  expect(await dockets()).toEqual(['Docket 44101', 'Docket 44102']);
  await correction.sign();
  await syncInTurn(a);
  expect(await dockets()).toEqual(['Docket 44100', 'Docket 44103']);
  expect(await a.standing()).toBe(
    'Complete, 1 failed item outstanding, 1 result awaited',
  );
  await enterResults(correction, { '3/day28': 35 });
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
});

describe('a docket', () => {
  const deliveries = async (...where) =>
    (await diaryOf(...where)).filter(one => one.kind === 'delivery');

  test('is entered once, and is then in the diary with its photo, and awaited', async () => {
    const { admin, projectId, a, b } = await lotOf(site, pour(TRUCKS));
    const photo = await a.device.files.keep(
      projectId,
      'photo',
      dataUri(await photoBytes()),
    );
    await truck(a, '1', { docket: '44101', slump: 80, volume: 7.2, photo });
    const offline = await deliveries(a, projectId);
    expect(offline).toMatchObject([
      {
        title: 'Delivery',
        detail: 'Docket 44101 · Volume 7.2 m³ · Slab · Lot 4',
        photoIds: [photo],
      },
    ]);
    expect(await todayOf(a, 'resultDue', 28)).toHaveLength(1);
    await syncInTurn(a, b);
    expect(await deliveries(b, projectId)).toEqual(offline);

    await truck(b, '1', { volume: 6 });
    await truck(b, '2', { docket: '44102' });
    await b.record({ itemId: 'trucks', removedRowIds: ['2'] });
    await b.sign();
    await syncInTurn(b, a);
    expect(await deliveries(a, projectId)).toMatchObject([
      {
        detail: expect.stringContaining('Volume 6 m³'),
        changedAt: expect.any(String),
      },
    ]);
    const [{ id }] = await a.device.records.list(deliveryType);
    expect((await admin.update('delivery', id, { items: 'Sand' })).status).toBe(
      403,
    );
  });

  test('takes its supplier, day and time from its row, and a plan can keep it out', async () => {
    const columns = [
      { id: 'from', label: 'Supplier' },
      { id: 'day', label: 'Date', kind: 'date' },
      { id: 'in', label: 'Arrived', kind: 'time' },
    ];
    const { projectId, a } = await lotOf(
      site,
      pour(
        {
          id: 'trucks',
          text: 'Each load',
          table: { deliveries: true, columns },
        },
        {
          ...TRUCKS,
          id: 'quiet',
          table: { ...TRUCKS.table, deliveries: false },
        },
      ),
    );
    await truck(a, '1', {
      from: 'Sample Quarry',
      day: '2026-03-02',
      in: '07:15',
    });
    await a.record({ itemId: 'quiet', rows: [rowOf('1', { docket: '7' })] });
    expect(await deliveries(a, projectId)).toEqual([]);
    expect(await deliveries(a, projectId, '2026-03-02')).toMatchObject([
      { title: 'Delivery: Sample Quarry', at: '2026-03-02T07:15:00.000Z' },
    ]);
  });
});
