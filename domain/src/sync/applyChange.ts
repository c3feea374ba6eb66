import { refuse, type Refusal } from '../errors';
import {
  asBag,
  checked,
  derivedId,
  indexKeys,
  linksOf,
  nestsDeeper,
  sameValue,
  type Actor,
  type Bag,
  type Clash,
  type Receipt,
  type RecordReader,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type Stamps,
} from '../records';
import { recordTypeOf } from '../registry';
import { ledToSignature } from '../restores';
import {
  checkClaims,
  claimsOf,
  linkedProjects,
  type FileClaim,
} from './checkLinks';
import { conflictType, type Conflict } from './conflict';
import { mergeChange } from './mergeChange';
import type { Change } from './protocol';

export interface ChangeContext {
  actor: Actor;
  reader: RecordReader;
  /** The device's time of the change. */
  at: string;
  /** Absent on the device, which therefore finds no conflicts. */
  server?: { receipt: Receipt; stamps: Stamps; seq: number; deviceId: string };
}

export interface AppliedChange {
  /** The record, what its rules wrote with it, and any conflicts. Empty if nothing changed. */
  writes: RecordWrite[];
  stamps: Stamps;
  fileClaims: FileClaim[];
  /** Set where the change, or part of it, lost and was kept as a conflict. */
  lost?: Refusal;
}

const DEEPEST_FIELD = 10;
const LONGEST_LIST = 10_000;

/** Shorthand is rewritten before the payload is validated, so its size is checked here. */
function spelledOut(type: RecordType, change: Change, before?: SiteRecord) {
  const { id, payload } = change;
  if (!type.expand) {
    return payload;
  }
  for (const name of Object.keys(type.fields)) {
    const value = payload[name];
    if (Array.isArray(value) && value.length > LONGEST_LIST) {
      throw refuse.invalid(`${name} has more than ${LONGEST_LIST} entries.`);
    }
    if (nestsDeeper(value, DEEPEST_FIELD)) {
      throw refuse.invalid(`${name} is nested too deeply.`);
    }
  }
  return type.expand(payload, id, before);
}

/** Validates the payload, and returns only what it said, so that a default never overwrites a value. */
function readPatch(type: RecordType, change: Change, before?: SiteRecord): Bag {
  const payload = spelledOut(type, change, before);
  const valid = checked(type.schemas[before ? 'update' : 'create'], payload);
  const patch: Bag = {};
  for (const name in valid) {
    if (payload[name] !== undefined && valid[name] !== undefined) {
      patch[name] = valid[name];
    }
  }
  return patch;
}

/** A new record before its patch is merged in. */
function blankRecord(type: RecordType, patch: Bag, head: SiteRecord): Bag {
  const record: Bag = Object.assign({}, asBag(head));
  for (const name in type.fields) {
    if (patch[name] === undefined) {
      record[name] = type.fields[name]?.is.initial?.();
    }
  }
  return record;
}

/** An update may create a record with a derived id, if it says which one that is. */
const namesItself = (type: RecordType, { payload }: Change) =>
  type.derivedId !== undefined &&
  Object.entries(type.fields).every(
    ([name, { is }]) => !is.required || payload[name] !== undefined,
  );

/**
 * Applies one change: access, validation, merging and the record's own rules.
 * The device and the server both run it. Throws a Refusal where nothing is kept.
 */
export async function applyChange(
  change: Change,
  { actor, reader, at, server }: ChangeContext,
): Promise<AppliedChange> {
  const type = recordTypeOf(change.table);
  const forbidden = () =>
    refuse.notAllowed(`Your role cannot make this change to the ${type.noun}.`);
  if (!type.writers.includes(actor.role)) {
    throw forbidden();
  }
  const before = await reader.get(type, change.recordId);
  if (!before && change.op === 'update' && !namesItself(type, change)) {
    throw refuse.waitingFor(`the ${type.noun} that this changes`);
  }
  const patch = readPatch(type, change, before);
  if (type.allows?.(actor, before, patch) === false) {
    throw forbidden();
  }
  const locked = before !== undefined && type.isLocked?.(before) === true;
  if (change.afterSigning && !locked) {
    throw refuse.waitingFor('the signature that came before this');
  }
  const stamps = server?.stamps ?? {};
  const unchanged = { writes: [], stamps, fileClaims: [] };
  if (before && change.op === 'create' && !type.derivedId) {
    return unchanged;
  }
  if (locked && ledToSignature(before, patch)) {
    return unchanged;
  }

  const head = {
    id: change.recordId,
    companyId: actor.companyId,
    createdBy: actor.memberId,
    createdAt: at,
  };
  const result = mergeChange(
    type.fields,
    before ? asBag(before) : blankRecord(type, patch, head),
    patch,
    {
      stamp: {
        seq: server?.seq ?? 0,
        by: actor.memberId,
        device: server?.deviceId ?? '',
      },
      baseSeq: change.baseSeq ?? null,
      at,
      creating: change.op === 'create',
    },
    stamps,
  );
  const merged = Object.assign({}, head, result.merged);
  const same = sameValue(before, merged);
  if (same && !result.lost) {
    return !server || locked || sameValue(stamps, result.stamps)
      ? unchanged
      : {
          ...unchanged,
          writes: [{ type, record: merged }],
          stamps: result.stamps,
        };
  }
  if (type.derivedId && type.derivedId(merged) !== change.recordId) {
    throw refuse.invalid(
      `The recordId of this ${type.noun} must be ${type.derivedId(merged)}.`,
    );
  }

  const links = linksOf(type.fields, patch);
  const projectIds = await linkedProjects(links.records, reader);
  const writes: RecordWrite[] = [];
  let record = before ?? merged;
  if (!locked && !same) {
    record =
      (await type.rules?.(merged, {
        before,
        actor,
        at,
        receipt: server?.receipt ?? null,
        reader,
        put: (other, written) => writes.push({ type: other, record: written }),
      })) ?? merged;
    writes.push({ type, record });
  }

  const { projectId } = indexKeys(type, record);
  if (projectId && [...projectIds].some(other => other !== projectId)) {
    throw refuse.invalid(`This ${type.noun} refers to another project.`);
  }
  const had = new Set(
    before && links.files.length > 0
      ? linksOf(type.fields, before).files.map(file => file.id)
      : [],
  );
  const added = links.files.filter(file => !had.has(file.id));
  const fileClaims = claimsOf(added, projectId, actor);
  await checkClaims(fileClaims, reader);

  const clashes = locked ? [afterSigning(type, patch, actor)] : result.clashes;
  clashes.forEach((clash, index) => {
    const conflict: Conflict = {
      ...head,
      ...clash,
      id: derivedId(change.id, `conflict ${index}`),
      projectId,
      table: type.table,
      recordId: change.recordId,
      status: 'open',
      settledBy: null,
      settledAt: null,
    };
    writes.push({ type: conflictType, record: conflict });
  });

  if (locked) {
    const lost = refuse.alreadySigned(
      `This ${type.noun} was already signed, so it cannot change.`,
    );
    return { writes, stamps, fileClaims, lost };
  }
  return {
    writes,
    // Only a record with a derived id can be written by a device that never saw it made.
    stamps: before || type.derivedId ? result.stamps : {},
    fileClaims,
    lost: result.lost
      ? refuse.conflict("Someone else's change stands. Yours is kept with it.")
      : undefined,
  };
}

const afterSigning = (type: RecordType, patch: Bag, actor: Actor): Clash => ({
  reason: 'after_signing',
  path: '',
  label: `Signed ${type.noun}`,
  standing: null,
  standingBy: null,
  other: patch,
  otherBy: actor.memberId,
  restore: null,
});
