import { refuse } from '../../errors';
import {
  checked,
  nestsDeeper,
  type Bag,
  type RecordType,
  type SiteRecord,
} from '../../records';
import type { Change } from '../protocol';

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

/** An update may create a record with a derived id, if it says which one that is. */
const namesItself = (type: RecordType, { payload }: Change) =>
  type.derivedId !== undefined &&
  Object.entries(type.fields).every(
    ([name, { is }]) => !is.required || payload[name] !== undefined,
  );

/** Validates the payload, and returns only what it said, so that a default never overwrites a value. */
export function readPatch(
  type: RecordType,
  change: Change,
  before?: SiteRecord,
): Bag {
  if (!before && change.op === 'update' && !namesItself(type, change)) {
    throw refuse.waitingFor(`the ${type.noun} that this changes`);
  }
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
