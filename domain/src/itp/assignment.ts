import { refuse } from '../errors';
import {
  field,
  isStaff,
  type RuleContext,
  type SiteRecord,
  type ValuesOf,
} from '../records';
import { memberType } from '../team';
import { itpSummaryId, itpSummaryType } from './summary';

export const assignmentFields = {
  /** The subcontractor who checks the work before the site team does. */
  assigneeMemberId: field.member('Subcontractor').optional().addedLater(),
  /** Who is told of each submission. */
  assignedBy: field.member('Assigned by').optional().serverSet().addedLater(),
};

type Assigned = SiteRecord & ValuesOf<typeof assignmentFields>;

/** One that was started by mistake is nobody's. */
export const assigneeOf = ({ withdrawn, assigneeMemberId }: Assigned) =>
  withdrawn ? null : assigneeMemberId;

/** What a subcontractor reads of their ITP. A field that is not named here stays ours. */
const SHOWN = new Set([
  ...['id', 'createdAt', 'projectId', 'templateId', 'templateVersion'],
  ...['reference', 'name', 'documentNumber', 'revision', 'parties', 'stages'],
  ...['details', 'location', 'status', 'assigneeMemberId'],
]);

export const itpForAssignee = <R extends Assigned>(itp: R) =>
  Object.fromEntries(
    Object.entries(itp).filter(([name]) => SHOWN.has(name)),
  ) as Partial<R>;

export const wasEverAssignedTo = (itp: Assigned, memberId: string) =>
  itp.assigneeMemberId === memberId ||
  !!itp.edits?.some(
    ({ path, was }) => path === 'assigneeMemberId' && was === memberId,
  );

/** Checks a new assignee, notes who chose them, and names them on the ITP's register line. */
export async function withAssignment<R extends Assigned>(
  itp: R,
  { before, reader, actor, put }: RuleContext<R>,
): Promise<R> {
  const id = itp.assigneeMemberId;
  if (id === (before?.assigneeMemberId ?? null)) {
    return itp;
  }
  const member = id && (await reader.get(memberType, id));
  if (member && isStaff(member)) {
    throw refuse.invalid('An ITP can be assigned only to a subcontractor.');
  }
  const line = await reader.get(itpSummaryType, itpSummaryId(itp.id));
  if (line) {
    put(itpSummaryType, { ...line, assigneeMemberId: id });
  }
  return { ...itp, assignedBy: id && actor.memberId };
}
