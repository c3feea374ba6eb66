import { refuse } from '../errors';
import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  whole,
  type RecordOf,
  type Role,
} from '../records';

export const ROLES: Record<Role, string> = {
  admin: 'Admin',
  member: 'Member',
  subcontractor: 'Subcontractor',
};

export const MEMBER_STATUSES = {
  invited: 'Invited',
  active: 'Active',
  removed: 'Removed',
};

const fields = {
  email: field.email('Email'),
  displayName: field.note('Name', { long: false }),
  role: field.choice('Role', ROLES).orElse(() => 'member'),
  status: field.choice('Status', MEMBER_STATUSES).orElse(() => 'invited'),
  /** Only a member's counts: an admin has every project, and a subcontractor only theirs. */
  allProjects: field
    .flag('All projects')
    .orElse(() => true)
    .addedLater(),
  projectIds: field.list(field.ref('Projects', 'project'), { max: 1000 }),
  /** A new value mails the invitation again. */
  invitedAt: field
    .instant('Invited again')
    .optional()
    .mergedBy<string | null>((_earlier, at) => at)
    .addedLater(),
  userId: field.key('User').optional().serverSet(),
};

export type Member = RecordOf<typeof fields>;

export const memberName = (member: Member): string =>
  member.displayName || member.email;

const isActiveAdmin = (member: Member) =>
  member.role === 'admin' && member.status === 'active';

export const memberType = defineRecord(fields, {
  table: 'member',
  noun: 'member',
  title: memberName,
  writers: ADMINS,
  indexes: { email: member => member.email },
  grants: { subcontractor: { onlyFor: member => member.id, reads: whole } },
  // Never an email in the name's place.
  whenNamed: ({ id, displayName, role }) => ({
    id,
    displayName: displayName || ROLES[role],
  }),
  async rules(member, { before, reader }): Promise<Member> {
    const others = async (email?: string) =>
      (await reader.list(memberType, { by: { email } })).filter(
        other => other.id !== member.id,
      );
    const newEmail = member.email !== before?.email;
    if (newEmail && member.userId) {
      throw refuse.invalid(
        `${before?.email} has signed in, so their email cannot change.`,
      );
    }
    if (newEmail && (await others(member.email)).length > 0) {
      throw refuse.invalid(
        `${member.email} is in the team already, or was removed and can be brought back.`,
      );
    }
    // Only signing in makes an invited person active.
    const present = member.userId ? 'active' : 'invited';
    const next: Member = {
      ...member,
      status: member.status === 'removed' ? 'removed' : present,
    };
    const stepsDown = before && isActiveAdmin(before) && !isActiveAdmin(next);
    if (stepsDown && !(await others()).some(isActiveAdmin)) {
      throw refuse.notAllowed(
        'The last admin cannot be removed or demoted. Make someone else an admin first.',
      );
    }
    return next;
  },
  diary: notInDiary,
});
