import { refuse } from '../errors/refusal';
import type { Field, Fields } from './field';
import { isBag, type Bag } from './json';
import { LIMITS } from './limits';

/** No site's clocks are further ahead of UTC. */
const FURTHEST_ZONE_MS = 14 * 3_600_000;

/** The latest that it can now be, on a device whose clock was last found `clockSkewMs` ahead. */
export const latestNow = (now: string, clockSkewMs?: number | null): number =>
  Date.parse(now) + Math.max(0, -(clockSkewMs ?? 0)) + LIMITS.clockSkewMs;

/** What to say where a field for something that has happened holds a time after `latest`. */
export function datedAhead(
  { is: { shape, label } }: Field,
  value: unknown,
  latest: number,
): string | undefined {
  const slack = shape.kind === 'date' ? FURTHEST_ZONE_MS : 0;
  return 'happened' in shape &&
    shape.happened &&
    typeof value === 'string' &&
    Date.parse(value) > latest + slack
    ? `${label} cannot be in the future`
    : undefined;
}

/**
 * Refuses a change that is being made now, if it dates ahead something that has happened.
 * Work that a device has already saved is never put to this: its clock may have been wrong.
 * Nor is a time that the record `before` already holds.
 */
export function refuseDatesAhead(
  fields: Fields,
  payload: Bag,
  latest: number,
  before?: object,
): void {
  for (const [name, value] of Object.entries(payload)) {
    const declared = fields[name];
    if (!declared?.is) {
      continue;
    }
    const { shape } = declared.is;
    for (const one of Array.isArray(value) ? value : [value]) {
      if (shape.kind === 'group' && isBag(one)) {
        refuseDatesAhead(shape.fields, one, latest, before);
      }
      const problem = datedAhead(declared, one, latest);
      if (problem && !JSON.stringify(before ?? {}).includes(`"${one}"`)) {
        throw refuse.invalid(`${problem}.`);
      }
    }
  }
}
