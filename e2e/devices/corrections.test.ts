import {
  awaitedResults,
  itpType,
  mayWithdraw,
  sealPagePath,
  stageResultId,
} from '@site-records/domain';
import fc from 'fast-check';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import { watchSeals } from '../../server/src/testing/printedWords';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { sealOf } from '../../server/src/testing/sealing';
import { setDevices } from '../support/devices';
import { closeDefect, syncInTurn, workOn } from '../support/inspector';

const site = setDevices();
const printed = watchSeals();

const OUTSTANDING = 'Complete, 1 failed item outstanding';

/** A lot of one stage, with the items "cover" and "laps". */
async function lot(more = {}, item = {}) {
  const admin = await site.server.newCompany();
  const items = [
    { id: 'cover', text: 'Cover' },
    { id: 'laps', text: 'Laps', ...item },
  ];
  const job = await sampleJob(admin, [
    { id: 'steel', title: 'Steel', items, ...more },
  ]);
  const work = workOn(await site.deviceOf(admin), job.itpId, 'steel');
  return { admin, job, work };
}

async function signed(work, outcomes) {
  await work.mark(outcomes);
  await work.sign();
  return work;
}

const idOf = work => stageResultId(work.itpId, 'steel');

test('a correction prints old beside new, and the original keeps its bytes and is marked as superseded', async () => {
  const { admin, work } = await lot();
  await work.record({ itemId: 'laps', outcome: 'pass', note: '600 mm' });
  await syncInTurn(await signed(work, { cover: 'fail' }));
  const before = await sealOf(admin, idOf(work));
  const stored = await admin.one('itpStageResult', idOf(work));
  const page = async () =>
    (await fetch(site.server.url + sealPagePath(before.seal.id))).text();

  const correction = await work.correct('Tapped the wrong button');
  await correction.mark({ cover: 'pass' });
  await syncInTurn(work);
  expect(await page()).not.toContain('superseded');
  expect(await work.standing()).toBe(OUTSTANDING);

  await correction.sign();
  await syncInTurn(work);
  expect(await work.standing()).toBe('Complete');
  expect(await correction.standing()).toBe('Complete');
  const { reference } = await correction.itp();
  expect(await page()).toContain(`superseded by correction ${reference}`);
  expect(await admin.download(before.seal.pdfId)).toEqual(before.pdf);
  expect(await admin.one('itpStageResult', idOf(work))).toEqual(stored);

  const { words, context, notices } = await printed(admin, idOf(correction));
  expect(words).toContain(
    `This corrects and supersedes stage 1 of ${(await work.itp()).reference}.`,
  );
  expect(words).toContain('Reason: Tapped the wrong button');
  expect(words).toContain('1.1\nCover\nOutcome\nFail\nPass');
  expect(words).toContain('600 mm');
  expect(words).not.toContain('Re-inspection');
  expect(context.corrects.changes).toHaveLength(1);
  expect(notices).toEqual([]);
});

test('each party that countersigned must sign again, whether or not the template names them', async () => {
  const { admin, job, work } = await lot();
  await work.mark({ cover: 'pass', laps: 'pass' });
  await work.countersign();
  await work.sign();
  const correction = await work.correct();
  await correction.mark({ laps: 'na' });
  await expect(correction.sign()).rejects.toThrow('Engineer');
  await correction.countersign();
  await correction.sign();
  await syncInTurn(work);

  const itpId = await admin.create('itp', {
    ...(await admin.one('itp', job.itpId)),
    seq: undefined,
    previousItpId: job.itpId,
    correction: true,
    reinspectionReason: 'Without the engineer',
  });
  const signing = job.signItem('steel', { itpId });
  expect(
    await admin.push({ ...signing, recordId: stageResultId(itpId, 'steel') }),
  ).toMatchObject([{ message: expect.stringContaining('Engineer') }]);
});

test('a correction is of one whole signed stage, and has a reason', async () => {
  const { admin, job, work } = await lot();
  const { stages } = await work.itp();
  const { projectId, templateId, itpId: previousItpId } = job;
  const statusOf = async more => {
    const payload = {
      ...{ projectId, templateId, previousItpId, stages, location: 'Lot 4' },
      ...{ correction: true, reinspectionReason: 'Wrong', ...more },
    };
    const recordId = crypto.randomUUID();
    const item = { op: 'create', table: 'itp', recordId, payload };
    return (await admin.push(item))[0].status;
  };
  expect(await statusOf({})).toBe(424);
  await syncInTurn(await signed(work, { cover: 'pass', laps: 'pass' }));
  const part = [{ ...stages[0], items: stages[0].items.slice(1) }];
  expect(await statusOf({ stages: part })).toBe(422);
  expect(await statusOf({ previousItpId: null })).toBe(422);
  expect(await statusOf({ reinspectionReason: ' ' })).toBe(422);
  expect(await statusOf({})).toBe(200);
});

test('an outcome that a correction only repeats is no new finding', async () => {
  const { work } = await lot();
  await signed(work, { cover: 'fail', laps: 'pass' });
  await closeDefect(work.device, await work.raiseDefect('cover'));
  await signed(await work.reinspect('all'), { cover: 'na', laps: 'fail' });

  const correction = await work.correct();
  await correction.record({ itemId: 'cover', note: 'North edge' });
  await correction.sign();
  for (const one of [work, correction]) {
    expect((await one.outstanding()).map(({ itemId }) => itemId)).toEqual([
      'laps',
    ]);
  }
});

test('correcting a re-inspection changes what it cleared', async () => {
  const { work } = await lot();
  await signed(work, { cover: 'fail', laps: 'pass' });
  const again = await signed(await work.reinspect(), { cover: 'pass' });
  const first = await signed(await again.correct(), { cover: 'na' });
  expect(await work.standing()).toBe(OUTSTANDING);
  await signed(await first.correct(), { cover: 'pass' });
  expect(await work.standing()).toBe('Complete');
});

test('of two corrections made apart both stand, and the lot shows the worse', async () => {
  const { admin, work } = await lot();
  await syncInTurn(await signed(work, { cover: 'fail', laps: 'pass' }));
  const member = await site.server.newMember(admin, 'member');
  const other = work.on(await site.deviceOf(member));
  await signed(await work.correct(), { cover: 'pass' });
  await signed(await other.correct(), { laps: 'na' });
  await syncInTurn(work, other, work);
  expect(await work.standing()).toBe(OUTSTANDING);
});

test('an awaited result is awaited once, from the original’s signing, and a correction that is given up can be withdrawn', async () => {
  const { work } = await lot({}, { laterDays: 28 });
  const { records, writer } = work.device;
  await signed(work, { cover: 'pass' });
  const awaited = async () =>
    awaitedResults((await readStanding(records, work.itpId)).outstanding);
  const before = await awaited();
  expect(before).toHaveLength(1);

  const dropped = await work.correct();
  expect(await awaited()).toEqual(before);
  expect(await mayWithdraw(records, dropped.itpId)).toBe(true);
  await writer.update(itpType, await dropped.itp(), { withdrawn: true });

  const first = await signed(await work.correct(), { cover: 'na' });
  expect(await awaited()).toEqual(before);
  await signed(await first.correct(), { laps: 'na' });
  expect(await awaited()).toEqual([]);
});

const outcome = fc.constantFrom('pass', 'pass', 'fail', 'na');
const step = fc.record({
  corrects: fc.boolean(),
  die: fc.nat(),
  outcomes: fc.record({ cover: outcome, laps: outcome }),
});

/** A model: each inspection has, for each item, its last word and the step at which that was first said. */
function stillFailed(inspections, item) {
  const follows = (one, other) =>
    !!one.from && (one.from === other || follows(one.from, other));
  const saying = said => inspections.filter(one => one[item].said === said);
  return saying('fail').some(
    failed =>
      !saying('pass').some(
        passed =>
          passed[item].at > failed[item].at &&
          (!passed[item].corrected || follows(passed, failed)),
      ),
  );
}

test.each([1, 2, 3])(
  'any run of corrections and re-inspections leaves outstanding what a model does (seed %i)',
  async seed => {
    const { work } = await lot();
    const inspections = [];
    const steps = fc.sample(step, { seed, numRuns: 12, unbiased: true });
    for (const [at, { corrects, die, outcomes }] of steps.entries()) {
      const from = inspections[die % inspections.length];
      const corrected = corrects && !!from;
      const one = corrected ? from : { from };
      const next = corrected
        ? from.work.correct()
        : from?.work.reinspect('all');
      one.work = await signed((await next) ?? work, outcomes);
      for (const [item, said] of Object.entries(outcomes)) {
        if (one[item]?.said !== said) {
          one[item] = { said, at, corrected };
        }
      }
      inspections.push(...(corrected ? [] : [one]));
      expect(
        (await work.outstanding()).map(left => left.itemId).sort(),
      ).toEqual(
        ['cover', 'laps'].filter(item => stillFailed(inspections, item)),
      );
    }
  },
);
