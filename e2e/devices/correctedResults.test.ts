import { awaitedResults, stageResultId } from '@site-records/domain';
import { readNcrSources } from '../../app/src/features/itp/application/ncrs';
import { readLots } from '../../app/src/features/locations/application/readLots';
import { rowOf, STRENGTH, TRUCKS } from '../../domain/src/testing/samplePlans';
import { watchSeals } from '../../server/src/testing/printedWords';
import { setDevices } from '../support/devices';
import { syncInTurn } from '../support/inspector';
import { enterResults, raiseNcrOn } from '../support/laboratory';
import { lotOf } from '../support/pouredLot';

const site = setDevices();
const printed = watchSeals();

const FAILED = 'Complete, 1 failed item outstanding';
const AWAITED = 'Complete, 1 result awaited';

const COVER = {
  id: 'cover',
  text: 'Cover',
  measurement: { unit: 'mm', min: 40 },
};

const stage = (id, ...items) => ({ id, title: id, items });

async function signed(work, ...results) {
  await (results[0] && work.record(...results));
  await work.sign();
  return work;
}

const corrected = async (work, ...results) =>
  signed(await work.correct(), ...results);

const truck = values => ({
  itemId: 'trucks',
  outcome: 'pass',
  note: 'Poured in the rain',
  rows: [rowOf('1', values)],
});

test('a value typed into a correction does not stand in for its sealed result', async () => {
  const { a, b } = await lotOf(site, [stage('pour', TRUCKS, STRENGTH)]);
  await signed(a, truck({ docket: '44101' }));
  const first = await corrected(a, truck({ day28: 20 }), {
    itemId: 'strength',
    outcome: 'pass',
    reading: 40,
  });
  const second = await corrected(first);
  await syncInTurn(a, b);
  expect(await b.standing()).toBe('Complete, 2 results awaited');

  await corrected(second, truck({ day28: 'n/a' }));
  expect(await a.standing()).toBe(AWAITED);
  await enterResults(a, { strength: 40 });
  expect(await a.standing()).toBe('Complete');
});

test('a sample that one correction drops and the next brings back is the same sample', async () => {
  const { a } = await lotOf(site, [stage('cores', STRENGTH)]);
  await signed(a);
  const first = await corrected(a, { itemId: 'strength', outcome: 'na' });
  await corrected(first, { itemId: 'strength', outcome: null });
  expect(awaitedResults(await a.outstanding())).toMatchObject([
    { itpId: a.itpId },
  ]);
  await enterResults(a, { strength: 20 });
  expect(await a.standing()).toBe(FAILED);
});

test('what cleared one reading outside its limits does not clear another that a correction puts in', async () => {
  const { a } = await lotOf(site, [stage('steel', COVER)]);
  await signed(a, { itemId: 'cover', outcome: 'fail', reading: 38 });
  const clear = async work => {
    const ncr = await raiseNcrOn(work, 'cover');
    await ncr.approve();
    await ncr.close();
    expect(await a.standing()).toBe('Complete');
  };
  await clear(a);
  const first = await corrected(a, { itemId: 'cover', note: 'North edge' });
  expect(await a.standing()).toBe('Complete');

  const second = await corrected(first, { itemId: 'cover', reading: 8 });
  expect(await a.standing()).toBe(FAILED);
  await clear(second);
});

test('an NCR that is raised on a correction shows there, and holds the original’s later stages', async () => {
  const { a } = await lotOf(site, [
    stage('steel', COVER),
    stage('pour', { id: 'finish', text: 'Finish' }),
  ]);
  await signed(a, { itemId: 'cover', outcome: 'pass', reading: 45 });
  const correction = await corrected(a, { itemId: 'cover', outcome: 'fail' });
  const ncr = await raiseNcrOn(correction, 'cover');
  await a.in('pour').mark({ finish: 'pass' });
  await expect(a.in('pour').sign()).rejects.toThrow('must be approved');
  await ncr.approve();
  await a.in('pour').sign();
  await ncr.close();

  await raiseNcrOn(correction);
  expect(await correction.standing()).toBe('Complete, 1 NCR open');
});

test('a correction’s items keep their numbers', async () => {
  const { admin, a } = await lotOf(site, [
    stage('base', { id: 'level', text: 'Level' }),
    stage('steel', COVER),
  ]);
  await signed(a, { itemId: 'level', outcome: 'pass' });
  const steel = a.in('steel');
  await signed(steel, { itemId: 'cover', outcome: 'pass', reading: 45 });
  const first = await corrected(steel, { itemId: 'cover', reading: 44 });
  const second = await corrected(first, { itemId: 'cover', outcome: 'fail' });
  expect(
    (await readNcrSources(a.device.records, second.itpId)).failed,
  ).toMatchObject([{ label: '2.1 Cover' }]);
  await syncInTurn(a);
  const { words } = await printed(admin, stageResultId(second.itpId, 'steel'));
  expect(words).toContain('Correction of stage 2');
  expect(words).toContain('2.1\nCover');
  expect(words).not.toContain('1.1\nCover');
});

test('the grid shows a lot as open while its correction is unsigned, as its lot record does', async () => {
  const { projectId, a } = await lotOf(site, [stage('steel', COVER)]);
  const { locationId } = await a.itp();
  const lots = () => readLots(a.device.records, projectId, [locationId]);
  await signed(a, { itemId: 'cover', outcome: 'pass', reading: 45 });
  const correction = await a.correct();
  expect(await lots()).toMatchObject([
    {
      states: ['open'],
      stage: 'Correction',
      opens: { itpId: correction.itpId },
    },
  ]);
  await correction.sign();
  expect(await lots()).toMatchObject([{ states: ['complete'] }]);
});
