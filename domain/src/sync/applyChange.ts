import { refuse, type Refusal } from '../errors';
import {
  indexKeys,
  linksOf,
  sameValue,
  type RecordWrite,
  type Stamps,
} from '../records';
import { recordTypeOf } from '../registry';
import type { ChangeContext, Edit } from './changeContext';
import type { Change } from './protocol';
import { checkAccess, checkProject, checkWriter } from './steps/checkAccess';
import {
  checkSameProject,
  claimFiles,
  linkedProjects,
  type FileClaim,
} from './steps/checkLinks';
import { conflictWrites } from './steps/keepConflicts';
import {
  followsOwnLateChange,
  keepLateChange,
  meetsSignature,
} from './steps/keepLateChange';
import { mergeEdit } from './steps/mergeChange';
import { moveParts } from './steps/moveParts';
import { readPatch } from './steps/readPatch';
import { checkDerivedId } from './steps/runRules';
import { leftAsItWas, settleRecord } from './steps/settleRecord';

export interface AppliedChange {
  /** The record, what its rules wrote with it, and any conflicts. Empty if nothing changed. */
  writes: RecordWrite[];
  stamps: Stamps;
  fileClaims: FileClaim[];
  /** Set where the change, or part of it, lost and was kept as a conflict. */
  lost?: Refusal;
}

/**
 * Applies one change: access, validation, merging and the record's own rules.
 * The device and the server both run it. Throws a Refusal where nothing is kept.
 */
export async function applyChange(
  change: Change,
  context: ChangeContext,
): Promise<AppliedChange> {
  const { actor, reader, server } = context;
  const type = recordTypeOf(change.table);
  checkWriter(type, actor);
  const before = await reader.get(type, change.recordId);
  const patch = readPatch(type, change, before);
  const edit: Edit = { ...context, change, type, before, patch };
  checkAccess(edit);

  const stamps = server?.stamps ?? {};
  const unchanged = { writes: [], stamps, fileClaims: [] };
  if (before && change.op === 'create' && !type.derivedId) {
    return unchanged;
  }
  const late = meetsSignature(edit);
  const parts = moveParts(edit);
  const {
    merged,
    clashes,
    lost,
    stamps: restamped,
  } = mergeEdit(edit, parts.record);
  const same = sameValue(before, merged);
  if (same && !lost && !(late && (await followsOwnLateChange(edit)))) {
    // Giving the value that is already there can still move its stamp.
    return !server || late || sameValue(stamps, restamped)
      ? unchanged
      : { ...unchanged, writes: [{ type, record: merged }], stamps: restamped };
  }
  checkDerivedId(edit, merged);

  const links = linksOf(type.fields, patch);
  const linked = await linkedProjects(links.records, reader);
  const deleted = await checkProject(edit, linked);
  const settled =
    same && !late
      ? leftAsItWas(merged)
      : await settleRecord(edit, merged, parts);
  const { record } = settled;
  const { projectId } = indexKeys(type, record);
  checkSameProject(edit, projectId, linked);
  const fileClaims = await claimFiles(edit, links.files, record, projectId);

  if (settled.late) {
    const kept = await keepLateChange(edit, projectId, settled.late);
    return { ...kept, stamps, fileClaims };
  }
  return {
    writes: [
      ...settled.writes,
      ...conflictWrites(edit, projectId, [...clashes, ...settled.clashes]),
    ],
    // Only a record with a derived id can be written by a device that never saw it made.
    stamps: before || type.derivedId ? restamped : {},
    fileClaims,
    lost:
      lost || settled.lost
        ? refuse.conflict(
            "Someone else's change stands. Yours is kept with it.",
          )
        : deleted,
  };
}
