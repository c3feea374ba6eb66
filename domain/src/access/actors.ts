import { NIL } from 'uuid';
import type { Project } from '../projects';
import { isStaff, type Actor, type MemberActor } from '../records';
import type { Member } from '../team';

/** Whether they reach only the projects that they were given. */
export const hasProjectList = ({
  role,
  allProjects,
}: Pick<Member, 'role' | 'allProjects'>) =>
  !isStaff({ role }) || (role === 'member' && !allProjects);

/** With the projects on their own record. The server adds those that an assignment opens. */
export const actorOf = (member: Member): MemberActor => ({
  memberId: member.id,
  companyId: member.companyId,
  role: member.role,
  ...(hasProjectList(member) && { projectIds: member.projectIds }),
});

/** A subcontractor's device holds only what was shared with them, so every project on it is theirs. */
export const actorOnDevice = (member: Member): MemberActor =>
  isStaff(member)
    ? actorOf(member)
    : { ...actorOf(member), projectIds: undefined };

/** Visitors have no account, so what they write is by the nil UUID. */
export const visitorActor = ({ id, companyId }: Project): Actor => ({
  role: 'visitor',
  memberId: NIL,
  companyId,
  projectIds: [id],
});

/** What a link is for: some records of one project. */
interface LinkedRequest {
  id: string;
  companyId: string;
  projectId: string;
  recordIds: readonly string[];
}

export const linkHolderActor = (request: LinkedRequest): Actor => ({
  role: 'linkHolder',
  memberId: request.id,
  companyId: request.companyId,
  projectIds: [request.projectId],
  recordIds: request.recordIds,
});
