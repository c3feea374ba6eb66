/**
 * What is outstanding on a lot, worked out from the acts themselves with none of the product's code.
 * An act is one thing that a person did. Its `knew` holds the acts that had reached their device by then.
 */

export const PLAN = [
  { id: 'base', holdPoint: false, items: ['base1'] },
  { id: 'steel', holdPoint: true, items: ['steel1', 'steel2'] },
  { id: 'pour', holdPoint: false, items: ['pour1'] },
  { id: 'cure', holdPoint: false, items: ['cure1'] },
];

/** Its result comes later, so its stage is signed without it, unless it has been marked. */
export const LATER = 'cure1';

export const stageOf = item => item.slice(0, -1);

function take(cell, outcome, act) {
  if (cell.outcome !== outcome) {
    Object.assign(cell, { outcome, act });
    if (outcome === 'fail') {
      cell.fails.push(act);
    }
  }
}

/** Someone's word on an item whose stage is signed. */
function takeLate(cell, outcome, act) {
  if (outcome === 'fail' && cell.lastWords[act.by] !== 'fail') {
    cell.lateFails.push(act);
  }
  cell.lastWords[act.by] = outcome;
}

const outcomeOf = cell => (cell?.corrected ?? cell)?.outcome;

const APPLY = {
  start(lot, { itp, from, items }) {
    const cell = () => ({ fails: [], lateFails: [], lastWords: {} });
    lot.itps.set(itp, {
      id: itp,
      from,
      signed: new Set(),
      signings: new Map(),
      tests: new Map(),
      corrections: [],
      cells: new Map(items.map(item => [item, cell()])),
    });
  },
  mark(lot, act) {
    const { cells, signed } = lot.itps.get(act.itp);
    const late = signed.has(stageOf(act.item));
    (late ? takeLate : take)(cells.get(act.item), act.outcome, act);
  },
  sign(lot, act) {
    const { cells, signed, signings } = lot.itps.get(act.itp);
    // A Fail that only a signature brings back is news to everyone, its signer too.
    const arrival = { ...act, id: `arrival of ${act.id}` };
    for (const [item, outcome] of Object.entries(act.seen)) {
      const cell = cells.get(item);
      if (signed.has(act.stage)) {
        takeLate(cell, outcome, arrival);
        continue;
      }
      if (cell.outcome === 'fail' && outcome !== 'fail') {
        cell.lastWords[cell.act.by] = 'fail';
      }
      take(cell, outcome, arrival);
    }
    if (!signed.has(act.stage)) {
      signings.set(act.stage, act);
    }
    signed.add(act.stage);
  },
  correct(lot, act) {
    const { cells, corrections } = lot.itps.get(act.itp);
    corrections.push(act);
    const cell = cells.get(act.item);
    if (outcomeOf(cell) !== act.outcome) {
      cell.corrected = act;
    }
  },
  result(lot, act) {
    const { tests } = lot.itps.get(act.itp);
    act.corrects.forEach(id => tests.delete(id));
    tests.set(act.test, act);
  },
  raiseNcr: (lot, act) => lot.ncrs.set(act.ncr, { id: act.ncr, raised: act }),
  approveNcr: (lot, act) => (lot.ncrs.get(act.ncr).approved = act),
  closeNcr: (lot, { ncr }) => (lot.ncrs.get(ncr).closed = true),
  raise: (lot, { defect, item }) =>
    lot.defects.set(defect, { id: defect, item }),
  close: (lot, act) =>
    Object.assign(lot.defects.get(act.defect), { act, shown: act.shown }),
  show: (lot, { defect }) => (lot.defects.get(defect).shown = true),
  reopen: (lot, { defect }) => (lot.defects.get(defect).act = null),
};

/** The lot after these acts, in the order that they arrived. */
export function replay(acts) {
  const lot = { itps: new Map(), defects: new Map(), ncrs: new Map() };
  acts.forEach(act => APPLY[act.kind](lot, act));
  return lot;
}

/** The Fails that something must have known of to clear this item here; none if no Fail stands. */
function standingFails({ cells }, item) {
  const cell = cells.get(item);
  if (cell?.corrected) {
    return outcomeOf(cell) === 'fail' ? [cell.corrected] : [];
  }
  const { outcome, fails, lateFails, lastWords = {} } = cell ?? {};
  if (outcome === 'fail') {
    return fails;
  }
  return Object.values(lastWords).includes('fail')
    ? [...fails, ...lateFails]
    : [];
}

const testsOn = ({ tests }, item) =>
  item === LATER ? [...tests.values()] : [];

/** What must each be cleared on an item: the checklist's Fails together, and each failed result. */
const findingsOn = (itp, item) =>
  [
    { fails: standingFails(itp, item) },
    ...testsOn(itp, item)
      .filter(test => test.failed)
      .map(test => ({ fails: [test], tested: true })),
  ].filter(({ fails }) => fails.length > 0);

/** The signed acts that pass an item in one ITP. */
function passesOn(itp, item) {
  const [cell, tests] = [itp.cells.get(item), testsOn(itp, item)];
  return [
    ...(itp.signed.has(stageOf(item)) && outcomeOf(cell) === 'pass'
      ? [cell.corrected ?? cell.act]
      : []),
    ...(tests.some(test => test.failed) ? [] : tests),
  ];
}

function isCleared(lot, failedIn, item, { fails, tested }) {
  const knewAll = act => fails.every(fail => act.knew.has(fail.id));
  const defects = [...lot.defects.values()].filter(one => one.item === item);
  // A correction's pass answers only the checklists that came before its own.
  const answers = (itp, pass) =>
    pass.kind === 'correct'
      ? !tested && follows(lot, lot.itps.get(itp.from), failedIn.id)
      : itp !== failedIn || fails[0].kind === 'correct';
  return (
    [...lot.itps.values()].some(itp =>
      passesOn(itp, item).some(pass => knewAll(pass) && answers(itp, pass)),
    ) ||
    [...lot.ncrs.values()].some(
      ({ raised, closed }) => closed && raised.item === item && knewAll(raised),
    ) ||
    (!tested &&
      defects.every(one => one.act) &&
      defects.some(one => one.shown && knewAll(one.act)))
  );
}

const follows = (lot, itp, id) =>
  !!itp && (itp.id === id || follows(lot, lot.itps.get(itp.from), id));

/** The items that failed in this ITP or one that follows from it, and still have a Fail somewhere on the lot. */
export function outstandingItems(lot, id) {
  return PLAN.flatMap(stage => stage.items).filter(item => {
    const failedIn = [...lot.itps.values()].filter(
      itp => findingsOn(itp, item).length > 0,
    );
    return (
      failedIn.some(itp => follows(lot, itp, id)) &&
      failedIn.some(itp =>
        findingsOn(itp, item).some(one => !isCleared(lot, itp, item, one)),
      )
    );
  });
}

/** Whether an ITP's later result has yet to be entered. */
export const awaits = ({ signed, cells, tests }) =>
  signed.has(stageOf(LATER)) &&
  !cells.get(LATER).outcome &&
  outcomeOf(cells.get(LATER)) !== 'na' &&
  tests.size === 0;

/** How many results are awaited, and NCRs open, in this ITP and those that follow from it: on one stage, or on any. */
export const stillToCome = (lot, id, stage) => ({
  awaited: [...lot.itps.values()].filter(
    itp =>
      follows(lot, itp, id) &&
      awaits(itp) &&
      (!stage || stage === stageOf(LATER)),
  ).length,
  ncrs: [...lot.ncrs.values()].filter(
    ({ raised, closed }) =>
      !closed &&
      follows(lot, lot.itps.get(raised.itp), id) &&
      (!stage || stage === stageOf(raised.item ?? '')),
  ).length,
});

/** The NCRs that keep a stage from being signed: those not approved, on an earlier stage, whose author had not seen it signed. */
export function ncrsBefore(lot, stageId) {
  const placeOf = id => PLAN.findIndex(stage => stage.id === id);
  const signings = [...lot.itps.values()].flatMap(
    itp => itp.signings.get(stageId) ?? [],
  );
  return [...lot.ncrs.values()].filter(
    ({ raised, approved }) =>
      !approved &&
      stagesIn(lot.itps.get(raised.itp)).some(({ id }) => id === stageId) &&
      placeOf(stageId) > placeOf(raised.item && stageOf(raised.item)) &&
      !signings.some(act => raised.knew.has(act.id)),
  );
}

export const stagesIn = ({ cells }) =>
  PLAN.filter(stage => stage.items.some(item => cells.has(item)));

/** The hold points before this stage that no ITP of the lot has signed with all their items. */
export const holdsBefore = (lot, stageId) =>
  PLAN.slice(
    0,
    PLAN.findIndex(stage => stage.id === stageId),
  ).filter(
    stage =>
      stage.holdPoint &&
      ![...lot.itps.values()].some(
        ({ signed, cells }) =>
          signed.has(stage.id) && stage.items.every(item => cells.has(item)),
      ),
  );
