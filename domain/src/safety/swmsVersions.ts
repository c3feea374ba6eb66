import { looseName } from './looseName';

/** What decides a version's place among the others. */
interface Version {
  id: string;
  createdAt: string;
  version: number;
  supersedes: string[] | null;
  status: 'current' | 'clashing' | 'superseded';
  acknowledgements: unknown[];
}

/** One that does not say what it supersedes follows each version, unless that is both newer and numbered no lower. */
const follows = (swms: Version, other: Version) =>
  swms.supersedes?.includes(other.id) ??
  (swms.version > other.version || swms.createdAt >= other.createdAt);

const isOvertaken = (swms: Version, other: Version) =>
  !!other.supersedes?.includes(swms.id) ||
  (!swms.supersedes && !follows(swms, other) && swms.version < other.version);

/** Settles a version that is new, or has been chosen, and gives the others whose status that changes. */
export function placeVersion<V extends Version>(
  swms: V,
  others: readonly V[],
  isNew: boolean,
): { placed: V; changed: V[] } {
  const live = others.filter(({ status }) => status !== 'superseded');
  const overtaken = isNew && others.some(other => isOvertaken(swms, other));
  const rivals = live.filter(other => !follows(swms, other));
  const inForce =
    rivals.length + Number(!overtaken) > 1 ? 'clashing' : 'current';
  const changed = live.flatMap(other => {
    const status = rivals.includes(other) ? inForce : 'superseded';
    return status === other.status ? [] : [{ ...other, status }];
  });
  const placed: V = { ...swms, status: overtaken ? 'superseded' : inForce };
  if (!isNew || placed.status !== 'current' || others.length === 0) {
    return { placed, changed };
  }
  const version = Math.max(swms.version, ...others.map(one => one.version + 1));
  return { placed: { ...placed, version, acknowledgements: [] }, changed };
}

/** Settles a series when one version is withdrawn or put back, so that one that is left is always in force. */
export function afterWithdrawal<V extends Version & { withdrawn?: boolean }>(
  swms: V,
  others: readonly V[],
): { placed: V; changed: V[] } {
  const live = others.filter(({ status }) => status !== 'superseded');
  if (!swms.withdrawn) {
    return swms.status === 'superseded' && live.length > 0
      ? { placed: swms, changed: [] }
      : placeVersion(swms, others, false);
  }
  const [heir] = live.length > 0 ? live : others;
  const alone = heir && live.length < 2 && heir.status !== 'current';
  return {
    placed: swms,
    changed: alone ? [{ ...heir, status: 'current' }] : [],
  };
}

/** One for each person: a member by their account, and anyone else by their name. */
export function distinctAcknowledgements<
  Entry extends { name: string; memberId: string | null },
>(entries: readonly Entry[]): Entry[] {
  const seen = new Set(
    entries.filter(one => one.memberId).map(one => looseName(one.name)),
  );
  return entries.filter(({ name, memberId }) => {
    const person = memberId ?? looseName(name);
    return !seen.has(person) && seen.add(person);
  });
}
