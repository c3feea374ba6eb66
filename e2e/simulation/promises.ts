import {
  canonicalJson,
  sameValue,
  type PulledRecord,
} from '@site-records/domain';
import {
  outboxItems,
  ownFiles,
  recordRows,
} from '../../app/src/infrastructure/database/schema';

const SUBCONTRACTOR_TABLES = ['company', 'defect', 'file', 'member', 'project'];

const dataOf = (records, table) =>
  records.filter(record => record.table === table).map(({ data }) => data);

const asSeen = results =>
  results
    .map(({ itemId, outcome, reading, note, photoIds }) =>
      canonicalJson([itemId, outcome, reading, note, photoIds]),
    )
    .sort();

/** What a device shows, or a pull gives, as comparable lines. */
export const linesOf = records =>
  records
    .map(({ table, data }) => `${table} ${canonicalJson(data)}`)
    .sort()
    .join('\n');

export async function shownBy({ db }) {
  const rows = await db.sql.select().from(recordRows);
  return rows.map(({ table, local, server }) => ({
    table,
    data: JSON.parse(local ?? server),
  }));
}

export async function unsentOn({ db }) {
  const rows = [
    ...(await db.sql.select().from(outboxItems)),
    ...(await db.sql.select().from(ownFiles)),
  ];
  return rows.filter(({ state }) => state === 'pending' || state === 'failed');
}

/** Promises 2 and 5, checked on every record that the server ever sends. */
export function checkPulled(world, account, records: PulledRecord[]) {
  for (const { table, id, data } of records) {
    if (table === 'itpStageResult' && data.locked) {
      const signed = canonicalJson({ ...data, pdfId: null });
      if ((world.firstSigned.get(id) ?? signed) !== signed) {
        world.violate(2, `the signed stage ${id} changed`);
      }
      world.firstSigned.set(id, signed);
    }
    const hidden =
      !SUBCONTRACTOR_TABLES.includes(table) ||
      (table === 'defect' && data.assigneeMemberId !== account.memberId) ||
      (table === 'member' && id !== account.memberId && 'email' in data) ||
      (table === 'project' && 'inductionCode' in data);
    if (account.role === 'subcontractor' && hidden) {
      world.violate(5, `the subcontractor was sent ${table} ${id}`);
    }
    if ((data.companyId ?? account.companyId) !== account.companyId) {
      world.violate(5, `${table} ${id} is another company's`);
    }
  }
}

function nothingLost(world, records, unsent) {
  const onServer = JSON.stringify(records.filter(r => r.table !== 'file'));
  const refused = JSON.stringify(unsent.filter(r => r.state === 'failed'));
  const replaced = new Set(world.saved.map(({ saw }) => saw));
  const files = new Map(dataOf(records, 'file').map(file => [file.id, file]));
  for (const { value, isFile, refusable } of world.saved) {
    const kept = onServer.includes(value) || replaced.has(value);
    if (!kept && !(refusable && refused.includes(value))) {
      world.violate(1, `${value} is nowhere`);
    }
    const arrived = files.get(value)?.uploaded;
    if (isFile && !arrived && !(refusable && refused.includes(value))) {
      world.violate(1, `the photo ${value} never arrived`);
    }
  }
}

/** A Fail goes only when somebody who saw it changes it. Otherwise it stands or, once signed over, is kept as a conflict. */
function failsStand(world, records) {
  for (const { id, itemId, outcome } of world.outcomes) {
    const changed = world.outcomes.some(
      one => one.id === id && one.itemId === itemId && one.saw === 'fail',
    );
    const stage = dataOf(records, 'itpStageResult').find(one => one.id === id);
    const isFail = result =>
      result.itemId === itemId && result.outcome === 'fail';
    const flagged = dataOf(records, 'conflict').some(
      ({ recordId, path, other }) =>
        recordId === id &&
        (other?.results?.some(isFail) ||
          (path === `results/${itemId}/outcome` && other === 'fail')),
    );
    const kept = stage?.results.some(isFail) || (stage?.locked && flagged);
    if (outcome === 'fail' && !changed && !kept) {
      world.violate(1, `a Fail on ${itemId} of ${id} vanished`);
    }
  }
}

function signedAsSeen(world, records) {
  const stages = dataOf(records, 'itpStageResult');
  for (const { id, locked, signerName, results } of stages) {
    const seen = world.signed.get(signerName) ?? [];
    if (locked && !sameValue(asSeen(results), asSeen(seen))) {
      world.violate(2, `${id} is not as its signer saw it`);
    }
    if (!locked && world.firstSigned.has(id)) {
      world.violate(2, `${id} came unsigned`);
    }
  }
}

/** Only the bad items are left, and what a subcontractor lost access to. */
function onlyBadItemsLeft(world, unsent) {
  for (const { id, state, lastError, role } of unsent) {
    const lostAccess =
      role === 'subcontractor' &&
      state === 'failed' &&
      lastError.startsWith('You do not have access');
    if (world.bad.get(id) !== state && !lostAccess) {
      world.violate(4, `${id} is still ${state}: ${lastError}`);
    }
  }
  for (const id of world.bad.keys()) {
    if (!unsent.some(row => row.id === id)) {
      world.violate(5, `the bad item ${id} was accepted`);
    }
  }
}

/** Promises 1, 2, 4 and 5, once the storm has passed and every device has synced. */
export function checkOutcome(world, records, unsent) {
  nothingLost(world, records, unsent);
  failsStand(world, records);
  signedAsSeen(world, records);
  onlyBadItemsLeft(world, unsent);
}
