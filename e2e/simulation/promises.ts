import {
  canonicalJson,
  isUnseenByAuthor,
  sameValue,
  type PulledRecord,
} from '@site-records/domain';
import {
  outboxItems,
  ownFiles,
  recordRows,
} from '../../app/src/infrastructure/database/schema';

const SUBCONTRACTOR_TABLES = [
  'company',
  'conflict',
  'defect',
  'file',
  'itp',
  'itpSummary',
  'member',
  'project',
  'stageCheck',
];

/** What the server makes for itself. After a restore it makes them anew, and devices keep the old ones too. */
const SERVER_MADE = [
  'conflict',
  'file',
  'itpSummary',
  'mail',
  'restoration',
  'seal',
];

const dataOf = (records, table) =>
  records.filter(record => record.table === table).map(({ data }) => data);

const asSeen = results =>
  results
    .map(({ itemId, outcome, reading, note, photoIds }) =>
      canonicalJson([itemId, outcome, reading, note, photoIds]),
    )
    .sort();

/** The first line that one list of records has and the other lacks; null if they are the same. */
function firstDifference(these, those) {
  const [left, right] = [these, those].map(
    records =>
      new Set(
        records.map(({ table, data }) => `${table} ${canonicalJson(data)}`),
      ),
  );
  const extra = [...left].find(line => !right.has(line));
  const missing = [...right].find(line => !left.has(line));
  return extra || missing ? `has ${extra}, and lacks ${missing}` : null;
}

async function shownBy({ db }) {
  const rows = await db.sql.select().from(recordRows);
  return rows.map(({ table, id, seq, local, server }) => ({
    table,
    id,
    lost: seq === 0 && server !== null,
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

/** Whether resent work can have been refused, so that what it made is on devices alone. */
const mayLackRecords = ({ counts }) => counts.restore && counts.accessChange;

export async function differenceOn(world, { api, device }) {
  const shown = (await shownBy(device)).filter(
    ({ lost, table }) =>
      !(lost && (SERVER_MADE.includes(table) || mayLackRecords(world))),
  );
  return firstDifference(shown, (await api().pull()).records);
}

/** What a signature stands for. How the server came to have it may differ after a restore. */
const asSigned = ({ counts }, stage) =>
  canonicalJson(
    counts.restore
      ? [stage.signerName, stage.signedAt, asSeen(stage.results)]
      : { ...stage, pdfId: null },
  );

export function isHiddenFrom(
  { id: memberId, role, allProjects, projectIds },
  { table, id, data },
) {
  if (role === 'subcontractor') {
    return (
      !SUBCONTRACTOR_TABLES.includes(table) ||
      (/^(defect|itp)/.test(table) && data.assigneeMemberId !== memberId) ||
      (table === 'itp' && 'edits' in data) ||
      (table === 'itpSummary' && data.stages.some(one => one.failed[0])) ||
      (table === 'stageCheck' && data.memberId !== memberId) ||
      (table === 'conflict' && data.otherBy !== memberId) ||
      (table === 'member' && id !== memberId && 'email' in data) ||
      (table === 'project' && 'inductionCode' in data)
    );
  }
  const projectId = table === 'project' ? id : data.projectId;
  return (
    allProjects === false && !!projectId && !projectIds.includes(projectId)
  );
}

/** Promises 2 and 5, checked on every record that the server ever sends. */
export function checkPulled(world, member, records: PulledRecord[]) {
  for (const record of records) {
    const { table, id, data } = record;
    if (table === 'itpStageResult' && data.locked) {
      const first = world.firstSigned.get(id) ?? data;
      if (asSigned(world, first) !== asSigned(world, data)) {
        world.violate(2, `the signed stage ${id} changed`);
      }
      world.firstSigned.set(id, data);
    }
    if (member.status === 'removed' || isHiddenFrom(member, record)) {
      world.violate(5, `a ${member.role} was sent ${table} ${id}`);
    }
    if ((data.companyId ?? world.companyId) !== world.companyId) {
      world.violate(5, `${table} ${id} is another company's`);
    }
  }
}

/** For each member, what their devices show of work that did not apply: conflicts in which it lost, and the queue. */
async function toldOf(world, records) {
  const told = new Map();
  for (const { person, device } of world.phones) {
    // Someone who can no longer read a record cannot be shown its conflicts.
    const moved = world.counts.accessChange && person.id === world.moverId;
    const held = moved ? records : await shownBy(device);
    const its = told.get(person.id) ?? { conflicts: [], unsent: [] };
    its.conflicts.push(
      ...dataOf(
        held.filter(one => !one.lost),
        'conflict',
      ).filter(
        one =>
          one.otherBy === person.id &&
          (isUnseenByAuthor(one) || one.seenByAuthor),
      ),
    );
    its.unsent.push(...(await unsentOn(device)));
    told.set(person.id, its);
  }
  return told;
}

/**
 * Ann gives X, Bob replaces it with Y, and Ann replaces that with Z. After a restore, her Z may arrive before his Y.
 * It then replaces her own X, which the record's history must show.
 */
const replacedByAuthor = (world, record, by, value, path) =>
  world.counts.restore &&
  record?.edits?.some(
    edit =>
      edit.by === by && edit.was === value && (!path || edit.path === path),
  );

/** Every change that a device saved stands, was replaced by someone who saw it, or is shown to its author. */
function nothingLost(world, records, told) {
  // A record's history keeps what was overwritten, but tells nobody.
  const standing = JSON.stringify(
    records.filter(({ table }) => table !== 'file' && table !== 'conflict'),
    (name, value) => (name === 'edits' ? undefined : value),
  );
  const replaced = new Set(world.saved.map(({ saw }) => saw));
  const files = new Map(dataOf(records, 'file').map(file => [file.id, file]));
  const shownAsLost = ({ value, by }) => {
    const { conflicts, unsent } = told.get(by);
    return JSON.stringify([conflicts.map(one => one.other), unsent]).includes(
      value,
    );
  };
  for (const { value, isFile, step, by } of world.saved) {
    const { conflicts, unsent } = told.get(by);
    const queued = JSON.stringify(unsent).includes(value);
    const shown = world.saved.some(
      one => one.value === value && shownAsLost(one),
    );
    const superseded =
      replaced.has(value) ||
      records.some(({ data }) => replacedByAuthor(world, data, by, value));
    if (!standing.includes(value) && !superseded && !shown) {
      const traces = records.filter(one => JSON.stringify(one).includes(value));
      world.violate(
        1,
        `${value} is gone, and ${by} was not told: ${JSON.stringify(traces)}`,
      );
    }
    if (isFile && !files.get(value)?.uploaded && !queued) {
      world.violate(1, `the photo ${value} never arrived`);
    }
    if (step && !queued && !conflicts.some(one => one.recordId === step.id)) {
      const defect = dataOf(records, 'defect').find(one => one.id === step.id);
      const entry = defect?.history.find(one => one.note === value);
      if (entry?.status !== step.status) {
        world.violate(
          1,
          `the step ${value} to ${step.status} did nothing, and its author was not told`,
        );
      }
    }
  }
}

/** An outcome goes only when somebody who saw it changes it, or into a conflict. A Fail goes into one only by being signed over. */
function outcomesKept(world, records, told) {
  for (const { id, itemId, outcome, by } of world.outcomes) {
    const others = world.outcomes.filter(
      one => one.id === id && one.itemId === itemId,
    );
    const stage = dataOf(records, 'itpStageResult').find(one => one.id === id);
    const isIt = result =>
      result.itemId === itemId && result.outcome === outcome;
    const flagged = dataOf(records, 'conflict').some(
      ({ recordId, path, other }) =>
        recordId === id &&
        (other?.results?.some(isIt) ||
          (path === `results/${itemId}/outcome` && other === outcome)),
    );
    const kept =
      stage?.results.some(isIt) ||
      others.some(one => one.saw === outcome) ||
      replacedByAuthor(
        world,
        stage,
        by,
        outcome,
        `results/${itemId}/outcome`,
      ) ||
      told.get(by).unsent.some(row => row.recordId === id) ||
      (flagged && (outcome !== 'fail' || stage?.locked));
    if (!kept) {
      world.violate(1, `a ${outcome} on ${itemId} of ${id} vanished`);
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

/** Only the bad items are left, and the work of someone who lost access to its record. */
function onlyBadItemsLeft(world, told) {
  const left = new Set();
  for (const [memberId, { unsent }] of told) {
    const moved = world.counts.accessChange && memberId === world.moverId;
    for (const { id, state, lastError } of unsent) {
      left.add(id);
      const excused =
        (memberId === world.subcontractorId &&
          state === 'failed' &&
          /^(You do not have access|Your role cannot)/.test(lastError)) ||
        // The photo to withdraw came with a step that was kept as a conflict.
        lastError?.startsWith('That is no longer on') ||
        ((moved || mayLackRecords(world)) && !!lastError);
      if (world.bad.get(id) !== state && !excused) {
        world.violate(4, `${id} is still ${state}: ${lastError}`);
      }
    }
  }
  for (const id of world.bad.keys()) {
    if (!left.has(id)) {
      world.violate(5, `the bad item ${id} was accepted`);
    }
  }
}

/** Promises 1, 2, 4 and 5, once the storm has passed and every device has synced. */
export async function checkOutcome(world, records) {
  const told = await toldOf(world, records);
  nothingLost(world, records, told);
  outcomesKept(world, records, told);
  signedAsSeen(world, records);
  onlyBadItemsLeft(world, told);
}

/** Work that was resent to a restored server makes the very records, history and conflicts that it first did. */
export function checkReplay(world, before, after) {
  const work = records =>
    records
      .filter(
        ({ table }) => table === 'conflict' || !SERVER_MADE.includes(table),
      )
      .map(({ table, data }) => {
        const { pdfId, clockSkewMs, firstReceivedAt, receivedAt, ...rest } =
          data;
        return {
          table,
          data: { ...rest, receivedAt: firstReceivedAt ?? receivedAt },
        };
      });
  const difference = firstDifference(work(after), work(before));
  if (difference) {
    world.violate(1, `the restored server ${difference}`);
  }
}
