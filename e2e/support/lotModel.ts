/**
 * What is outstanding on a lot, worked out from the acts themselves with none of the product's code.
 * An act is one thing that a person did. Its `knew` holds the acts that had reached their device by then.
 */

export const PLAN = [
  { id: 'base', holdPoint: false, items: ['base1'] },
  { id: 'steel', holdPoint: true, items: ['steel1', 'steel2'] },
  { id: 'pour', holdPoint: false, items: ['pour1'] },
];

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

const APPLY = {
  start(lot, { itp, from, items }) {
    const cell = () => ({ fails: [], lateFails: [], lastWords: {} });
    lot.itps.set(itp, {
      id: itp,
      from,
      signed: new Set(),
      cells: new Map(items.map(item => [item, cell()])),
    });
  },
  mark(lot, act) {
    const { cells, signed } = lot.itps.get(act.itp);
    const late = signed.has(stageOf(act.item));
    (late ? takeLate : take)(cells.get(act.item), act.outcome, act);
  },
  sign(lot, act) {
    const { cells, signed } = lot.itps.get(act.itp);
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
    signed.add(act.stage);
  },
  raise: (lot, { defect, item }) =>
    lot.defects.set(defect, { id: defect, item }),
  close: (lot, act) =>
    Object.assign(lot.defects.get(act.defect), { act, shown: act.shown }),
  show: (lot, { defect }) => (lot.defects.get(defect).shown = true),
  reopen: (lot, { defect }) => (lot.defects.get(defect).act = null),
};

/** The lot after these acts, in the order that they arrived. */
export function replay(acts) {
  const lot = { itps: new Map(), defects: new Map() };
  acts.forEach(act => APPLY[act.kind](lot, act));
  return lot;
}

/** The Fails that something must have known of to clear this item here; none if no Fail stands. */
function standingFails({ cells }, item) {
  const { outcome, fails, lateFails, lastWords = {} } = cells.get(item) ?? {};
  if (outcome === 'fail') {
    return fails;
  }
  return Object.values(lastWords).includes('fail')
    ? [...fails, ...lateFails]
    : [];
}

function isCleared(lot, failedIn, item) {
  const knewAll = act =>
    standingFails(failedIn, item).every(fail => act.knew.has(fail.id));
  const defects = [...lot.defects.values()].filter(one => one.item === item);
  return (
    [...lot.itps.values()].some(
      itp =>
        itp !== failedIn &&
        itp.signed.has(stageOf(item)) &&
        itp.cells.get(item)?.outcome === 'pass' &&
        knewAll(itp.cells.get(item).act),
    ) ||
    (defects.every(one => one.act) &&
      defects.some(one => one.shown && knewAll(one.act)))
  );
}

const follows = (lot, itp, id) =>
  !!itp && (itp.id === id || follows(lot, lot.itps.get(itp.from), id));

/** The items that failed in this ITP or one that follows from it, and still have a Fail somewhere on the lot. */
export function outstandingItems(lot, id) {
  return PLAN.flatMap(stage => stage.items).filter(item => {
    const failedIn = [...lot.itps.values()].filter(
      itp => standingFails(itp, item).length > 0,
    );
    return (
      failedIn.some(itp => follows(lot, itp, id)) &&
      failedIn.some(itp => !isCleared(lot, itp, item))
    );
  });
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
