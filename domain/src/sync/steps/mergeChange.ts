import { refuse } from '../../errors';
import {
  asBag,
  Merge,
  sameValue,
  type Bag,
  type Fields,
  type MergeOrigin,
  type SiteRecord,
  type Stamps,
} from '../../records';
import { headOf, type Edit } from '../changeContext';

/** Merges a validated patch into a record. Pure: the device and the server both run it. */
export function mergeChange(
  fields: Fields,
  record: Bag,
  patch: Bag,
  origin: MergeOrigin,
  stamps: Stamps,
) {
  const merge = new Merge(record, patch, origin, stamps);
  const merged = Object.assign({}, record);
  for (const [name, { is: declared }] of Object.entries(fields)) {
    const [current, incoming] = [record[name], patch[name]];
    if (incoming === undefined) {
      continue;
    }
    const { label, setBy } = declared;
    if (setBy === 'creator' && current !== undefined) {
      if (!sameValue(current, incoming)) {
        throw refuse.invalid(`${label} cannot be changed (${name}).`);
      }
      continue;
    }
    merged[name] = declared.merge
      ? declared.merge(current, incoming, merge)
      : merge.value(
          { path: name, label, asUpdate: value => ({ [name]: value }) },
          current,
          incoming,
        );
  }
  const { clashes, lost } = merge;
  return { merged, stamps: merge.stamps, clashes, lost };
}

/** A new record before its patch is merged in. */
function blankRecord(edit: Edit): Bag {
  const { type, patch } = edit;
  const record = asBag(headOf(edit));
  for (const name in type.fields) {
    const { initial } = type.fields[name]?.is ?? {};
    if (initial && patch[name] === undefined) {
      record[name] = initial();
    }
  }
  return record;
}

/** The record with the patch merged in, its new stamps, and the values that clashed. */
export function mergeEdit(edit: Edit, onto: SiteRecord | undefined) {
  const { type, change, patch, actor, at, server } = edit;
  const result = mergeChange(
    type.fields,
    onto ? asBag(onto) : blankRecord(edit),
    patch,
    {
      stamp: {
        seq: server?.seq ?? 0,
        by: actor.memberId,
        device: server?.deviceId ?? '',
        ...(server?.resent?.first !== undefined && {
          first: server.resent.first,
          firstDevice: server.resent.firstDevice,
        }),
      },
      baseSeq: change.baseSeq ?? null,
      at,
      creating: change.op === 'create',
      resent: server?.resent,
      onSeen: server?.onSeen,
    },
    server?.stamps ?? {},
  );
  return { ...result, merged: Object.assign(headOf(edit), result.merged) };
}
