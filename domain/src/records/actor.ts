import type { Withdrawals } from './withdrawal';
export type Role = 'admin' | 'member' | 'subcontractor';

export const ADMINS: readonly Role[] = ['admin'];
export const STAFF: readonly Role[] = ['admin', 'member'];

/** Those who have only what a record type grants them. */
export type Outsider = 'subcontractor' | 'visitor' | 'linkHolder';

/** Whoever reads or writes: a member, a visitor with one site's code, or the holder of one request's link. */
export interface Actor {
  role: Role | Outsider;
  /** What their work is recorded under. */
  memberId: string;
  companyId: string;
  /** The only projects that they reach. Absent where they reach all. */
  projectIds?: readonly string[];
  /** The only records that they reach, where a link names some. */
  recordIds?: readonly string[];
}

export interface MemberActor extends Actor {
  role: Role;
}

/** Staff read whole every record of their projects, and those of no project. Everyone else needs a grant. */
export const isStaff = ({ role }: Pick<Actor, 'role'>) =>
  STAFF.some(one => one === role);

/** What one kind of outsider may do with a record type. */
export interface Grant<R, Patch> {
  /** The one member whom a record is for. Without this, it is for all of that kind who reach its project. */
  onlyFor?(record: R): string | null;
  /** The part that they read. Without this they read none. */
  reads?(record: R, actor: Actor): Partial<R>;
  creates?: boolean;
  /** For files, which are never pushed. */
  uploads?(record: R): boolean;
  /** Whether they may make this change to a record that exists. */
  changes?(patch: Patch, actor: Actor): boolean;
}

/** For a grant's `reads`. */
export const whole = <R>(record: R): R => record;

/** For a grant's `changes`. */
export const onlyFields =
  <Patch extends object>(...names: (keyof Patch | keyof Withdrawals)[]) =>
  (patch: Patch): boolean =>
    Object.keys(patch).every(name => names.includes(name as keyof Patch));
