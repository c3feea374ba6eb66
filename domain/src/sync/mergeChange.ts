import { refuse } from '../errors';
import {
  Merge,
  sameValue,
  type Bag,
  type Fields,
  type MergeOrigin,
  type Stamps,
} from '../records';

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
