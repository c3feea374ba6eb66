import { readFileSync } from 'node:fs';
import {
  awaitedResults,
  failedItems,
  openNcrs,
  Refusal,
  readLocationTree,
} from '@site-records/domain';
import fc from 'fast-check';
import {
  countItps,
  EVERY_ITP,
  findItps,
} from '../../app/src/features/itp/application/findItps';
import {
  cellState,
  readRegister,
} from '../../app/src/features/itp/application/register';
import { shareRegister } from '../../app/src/features/itp/application/shareRegister';
import { startItps } from '../../app/src/features/itp/application/startItps';
import { countLots } from '../../app/src/features/locations/application/lotGrid';
import { readLots } from '../../app/src/features/locations/application/readLots';
import { readLot } from '../../server/src/features/itp/itpLot';
import { lotBadge } from '../../server/src/features/itp/summaryDocument';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices } from '../support/devices';
import { closeDefect, stepDefect, workOn } from '../support/inspector';
import { LATER_STEPS } from '../support/lotActs';
import {
  holdsBefore,
  LATER,
  ncrsBefore,
  outstandingItems,
  PLAN,
  replay,
  stageOf,
  stagesIn,
  stillToCome,
} from '../support/lotModel';

const site = setDevices();

/** `LOT_SEEDS=50 npm test -- lotHistories` plays more. */
const SEEDS = Array.from(
  { length: Number(process.env.LOT_SEEDS ?? 1) },
  (_, i) => i + 1,
);
const [LOTS, STEPS] = [6, 340];
const HOUR = 3_600_000;

const weighted = weights =>
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([one, n]) => Array(n).fill(one)),
  );

const step = fc.record({
  kind: weighted({
    fail: 5,
    pass: 3,
    note: 1,
    sign: 10,
    result: 4,
    raiseNcr: 2,
    moveNcr: 5,
    raise: 2,
    moveDefect: 4,
    reinspect: 2,
    correct: 5,
    sync: 2,
  }),
  who: fc.nat(1),
  lot: fc.nat(LOTS - 1),
  /** Often none, so that a clock also stands still. */
  hoursOut: fc.constantFrom(0, 0, -1, -30, 2),
  dice: fc.array(fc.nat(999), { minLength: 3, maxLength: 3 }),
});

const pick = ([...list], die) => list[die % list.length];

async function crew() {
  const admin = await site.server.newCompany();
  const { projectId, templateId, itpId } = await sampleJob(
    admin,
    PLAN.map(({ id, holdPoint, items }) => ({
      id,
      title: id,
      holdPoint,
      items: items.map(item => ({
        id: item,
        text: item,
        laterDays: item === LATER ? 28 : undefined,
      })),
    })),
  );
  await admin.update('itp', itpId, { withdrawn: true });
  const start = Date.now();
  const people = [];
  for (const api of [admin, await site.server.newMember(admin, 'member')]) {
    const person = { name: people.length, hoursOut: 0, held: [], unsent: [] };
    person.device = await site.deviceOf(api, {
      now: () => new Date(start + person.hoursOut * HOUR),
      share: async ({ uri }) => {
        person.csv = readFileSync(uri.replace('file://', ''), 'utf8');
      },
    });
    people.push(person);
  }
  return { admin, people, scope: { projectId, templateId } };
}

test.each(SEEDS)(
  'the list, register, CSV and summary agree with a model of what is outstanding (seed %i)',
  async seed => {
    const { admin, people, scope } = await crew();
    const [arrived, all] = [[], []];
    const lotIn = (acts, lot) => replay(acts.filter(act => act.lot === lot));
    const shownTo = ({ held, unsent }) => [...held, ...unsent];

    function did(person, act) {
      const knew = new Set([
        ...shownTo(person).map(({ id }) => id),
        ...person.held.map(({ id }) => `arrival of ${id}`),
      ]);
      const whole = { ...act, id: all.length, by: person.name, knew };
      all.push(whole);
      person.unsent.push(whole);
    }

    /** Two people changing one value unseen is a conflict, which has tests of its own. */
    const contested = (person, same) =>
      all.some(act => same(act) && !shownTo(person).includes(act));

    async function sync(person) {
      await person.device.sync.syncNow();
      arrived.push(...person.unsent.splice(0));
      person.held = [...arrived];
    }

    async function mark(person, lot, itp, item, outcome) {
      const same = act =>
        act.kind === 'mark' && act.itp === itp && act.item === item;
      if (!contested(person, same)) {
        await workOn(person.device, itp, stageOf(item)).mark({
          [item]: outcome,
        });
        did(person, { kind: 'mark', lot, itp, item, outcome });
      }
    }

    async function sign(person, lot, itp, { id: stage, items }) {
      const cells = () => lotIn(shownTo(person), lot).itps.get(itp).cells;
      const own = items.filter(item => cells().has(item));
      for (const item of own.filter(
        one => one !== LATER && !cells().get(one).outcome,
      )) {
        await mark(person, lot, itp, item, 'pass');
      }
      try {
        await workOn(person.device, itp, stage).sign();
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        return;
      }
      expect(holdsBefore(lotIn(shownTo(person), lot), stage)).toEqual([]);
      expect(ncrsBefore(lotIn(shownTo(person), lot), stage)).toEqual([]);
      const seen = own.map(item => [item, cells().get(item).outcome]);
      did(person, {
        kind: 'sign',
        lot,
        itp,
        stage,
        seen: Object.fromEntries(seen),
      });
    }

    async function moveDefect(person, lot, { id: defect, act, shown }, die) {
      if (contested(person, one => one.defect === defect)) {
        return;
      }
      const { device } = person;
      if (!act) {
        await closeDefect(device, defect, die % 4 ? 'Repaired' : '');
        did(person, { kind: 'close', lot, defect, shown: die % 4 > 0 });
      } else if (shown) {
        await stepDefect(device, defect, { status: 'open', note: 'Again' });
        did(person, { kind: 'reopen', lot, defect });
      } else {
        await stepDefect(device, defect, { note: 'Repaired' });
        did(person, { kind: 'show', lot, defect });
      }
    }

    /** Once everyone has seen the stage signed: two corrections made apart have tests of their own. */
    async function correct(person, lot, itp, item, outcome) {
      const stage = stageOf(item);
      const settled = people.every(one =>
        lotIn(shownTo(one), lot).itps.get(itp.id)?.signed.has(stage),
      );
      const same = act => act.itp === itp.id && act.kind !== 'result';
      if (
        !settled ||
        contested(person, same) ||
        Object.keys(itp.cells.get(item).lastWords)[0] ||
        ncrsBefore(lotIn(shownTo(person), lot), stage)[0]
      ) {
        return;
      }
      const latest = itp.corrections.findLast(act => act.stage === stage);
      const from = workOn(person.device, latest?.correction ?? itp.id, stage);
      const work = await from.correct();
      await work.mark({ [item]: outcome });
      await work.sign();
      const act = { kind: 'correct', lot, itp: itp.id, stage, item, outcome };
      did(person, { ...act, correction: work.itpId });
    }

    async function play({ kind, who, lot, hoursOut, dice: [a, b, c] }) {
      const person = Object.assign(people[who], { hoursOut });
      const { itps, defects } = lotIn(shownTo(person), lot);
      const itp = pick(itps.values(), a);
      const items = [...itp.cells.keys()];
      const item = pick(items, b);
      const work = workOn(person.device, itp.id, stageOf(item));
      const open = !itp.signed.has(stageOf(item));
      const unsigned = stagesIn(itp).filter(({ id }) => !itp.signed.has(id));
      const failed = items.filter(one => itp.cells.get(one).outcome === 'fail');
      if (kind === 'sync') {
        await sync(person);
        await expectAgreement(person);
      } else if (['fail', 'pass'].includes(kind) && open) {
        await mark(person, lot, itp.id, item, kind);
      } else if (kind === 'note' && open) {
        await work.record({ itemId: item, note: `Note ${c}` });
      } else if (kind === 'sign' && unsigned[0]) {
        await sign(person, lot, itp.id, pick(unsigned, c % 2 ? 0 : b));
      } else if (kind === 'correct') {
        await correct(person, lot, itp, item, pick(['pass', 'fail', 'na'], c));
      } else if (kind === 'raise' && failed[0]) {
        const one = pick(failed, b);
        const defect = await work.in(stageOf(one)).raiseDefect(one);
        did(person, { kind, lot, defect, item: one });
      } else if (kind === 'moveDefect' && defects.size > 0) {
        await moveDefect(person, lot, pick(defects.values(), b), c);
      } else if (LATER_STEPS[kind]) {
        const act = await LATER_STEPS[kind](
          person,
          lotIn(shownTo(person), lot),
          [a, b, c],
        );
        act && did(person, { ...act, lot });
      } else if (kind === 'reinspect') {
        const some = c % 3 && failed[0] ? failed : items;
        const again = await work.reinspect(
          some.map(itemId => ({ stageId: stageOf(itemId), itemId })),
        );
        const from = itp.id;
        did(person, {
          kind: 'start',
          lot,
          itp: again.itpId,
          from,
          items: some,
        });
      }
    }

    /** By ITP, as the model has it after these acts. */
    const expected = acts =>
      new Map(
        Array.from({ length: LOTS }, (_, lot) => lotIn(acts, lot)).flatMap(
          lot =>
            [...lot.itps.values()].flatMap(itp =>
              [{}, ...itp.corrections].map(({ correction, stage }) => [
                correction ?? itp.id,
                {
                  items: outstandingItems(lot, itp.id).filter(
                    item => !stage || stageOf(item) === stage,
                  ),
                  toCome: stillToCome(lot, itp.id, stage),
                  complete: !!stage || itp.signed.size === stagesIn(itp).length,
                },
              ]),
            ),
        ),
      );

    const itemsOf = outstanding =>
      failedItems(outstanding)
        .map(one => one.itemId)
        .sort();

    const toComeIn = outstanding => ({
      awaited: awaitedResults(outstanding).length,
      ncrs: openNcrs(outstanding).length,
    });

    async function expectAgreement(person) {
      const model = expected(shownTo(person));
      const list = await findItps(
        person.device.records,
        EVERY_ITP,
        { projectId: scope.projectId },
        'all',
      );
      expect(
        new Map(
          list.map(itp => [
            itp.line.itpId,
            [itemsOf(itp.outstanding), toComeIn(itp.outstanding)],
          ]),
        ),
      ).toEqual(
        new Map(
          [...model].map(([id, { items, toCome }]) => [
            id,
            [[...items].sort(), toCome],
          ]),
        ),
      );
    }

    const lots = Array.from({ length: LOTS }, (_, lot) => `Lot ${lot}`);
    const ids = await startItps(people[0].device, scope, lots);
    const items = PLAN.flatMap(stage => stage.items);
    ids.forEach((itp, lot) =>
      did(people[0], { kind: 'start', lot, itp, items }),
    );
    for (const person of people) {
      await sync(person);
    }
    for (const one of fc.sample(step, {
      seed,
      numRuns: STEPS,
      unbiased: true,
    })) {
      await play(one);
    }
    for (const person of people) {
      await expectAgreement(person);
    }
    for (const person of [...people, people[0]]) {
      await sync(person);
    }

    const model = expected(arrived);
    const failedIds = [...model.keys()].filter(id => model.get(id).items[0]);
    expect(failedIds.length).toBeGreaterThan(0);
    expect(failedIds.length).toBeLessThan(model.size);
    expect(arrived.map(act => act.kind)).toEqual(
      expect.arrayContaining(['result', 'closeNcr', 'correct']),
    );
    const ledger = site.server.context.ledger.read(admin.member.companyId);
    for (const person of people) {
      const { device } = person;
      await expectAgreement(person);
      const failed = await findItps(device.records, EVERY_ITP, scope, 'failed');
      expect(failed.map(one => one.line.itpId).sort()).toEqual(
        failedIds.sort(),
      );
      expect((await countItps(device.records, scope)).failed).toBe(
        failedIds.length,
      );
      for (const [filter, name] of [
        ['awaited', 'awaited'],
        ['ncr', 'ncrs'],
      ]) {
        expect((await countItps(device.records, scope))[filter]).toBe(
          [...model.values()].filter(one => one.toCome[name] > 0).length,
        );
      }
      const { projectId } = scope;
      const tree = await readLocationTree(device.records, projectId);
      const every = await readLots(
        device.records,
        projectId,
        tree.all.map(one => one.id),
      );
      const having = state =>
        every.filter(one => one.states.includes(state)).length;
      expect(await countLots(device.records, { projectId })).toMatchObject({
        total: every.length,
        complete: having('complete'),
        passing: expect.arrayContaining([['results', having('result')]]),
      });
      await shareRegister(device, scope, 'all');
      const register = await readRegister(
        device.records,
        EVERY_ITP,
        scope,
        'all',
      );
      for (const itp of register.itps) {
        const { itpId, reference } = itp.line;
        const { items: left, toCome, complete } = model.get(itpId);
        const conforms =
          complete && !left[0] && toCome.awaited + toCome.ncrs === 0;
        expect(
          PLAN.filter(({ id }) => cellState(itp, id) === 'failed'),
        ).toEqual(
          PLAN.filter(({ id }) => left.some(one => stageOf(one) === id)),
        );
        const row = person.csv.split('\n').find(one => one.includes(reference));
        expect(row).toMatch(new RegExp(`,${left.length},[A-Z,]`));
        expect(row.includes(',Complete,')).toBe(conforms);
        expect(row.trim()).toMatch(
          new RegExp(`,${toCome.awaited},${toCome.ncrs}$`),
        );
        const lot = await readLot(ledger, itpId);
        expect(itemsOf(lot.outstanding)).toEqual([...left].sort());
        expect(lotBadge(lot).tone === 'pass').toBe(conforms);
      }
    }
    const signed = (await admin.all('itpStageResult')).filter(
      one => one.locked,
    );
    for (const { itpId, stageId } of signed) {
      const { lot } = arrived.find(act =>
        [act.itp, act.correction].includes(itpId),
      );
      expect(holdsBefore(lotIn(arrived, lot), stageId)).toEqual([]);
    }
  },
  120_000,
);
