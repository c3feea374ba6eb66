import { grantOf, may, reachesProject } from '../../access/policy';
import { refuse, type Refusal } from '../../errors';
import { projectType } from '../../projects';
import { projectOf, type Actor, type RecordType } from '../../records';
import type { Edit } from '../changeContext';

const forbidden = (type: RecordType) =>
  refuse.notAllowed(`Your role cannot make this change to the ${type.noun}.`);

const outOfReach = (type: RecordType) =>
  refuse.notAllowed(`You do not have access to this ${type.noun}.`);

/** Before anything is read: may this actor write the table at all? */
export function checkWriter(type: RecordType, actor: Actor): void {
  if (!may(actor, 'create', type) && !may(actor, 'change', type)) {
    throw forbidden(type);
  }
}

/** Whether the change was the actor's to make, on a record that has since gone to someone else. */
export const meetsReassignment = ({
  type,
  actor,
  before,
  patch,
  server,
}: Edit) =>
  !!before &&
  !!server?.takenSinceSeen &&
  !!type.assignee &&
  !may(actor, 'change', type, before) &&
  !!grantOf(actor, type)?.changes?.(patch, actor);

/** May this actor make this change to this record? */
export function checkAccess(edit: Edit): void {
  const { type, actor, before, patch } = edit;
  const action = before ? 'change' : 'create';
  if (
    may(actor, action, type, before ?? patch, patch) ||
    meetsReassignment(edit)
  ) {
    return;
  }
  if (may(actor, action, type) && !may(actor, action, type, before ?? patch)) {
    throw outOfReach(before ? type : projectType);
  }
  throw forbidden(type);
}

/**
 * A new record can take its project from one that it refers to, so `linked` are checked too.
 * A deleted project takes only what a device did before it knew, and this returns what to tell its author.
 */
export async function checkProject(
  { type, actor, before, change, reader, server }: Edit,
  linked: ReadonlySet<string>,
): Promise<Refusal | undefined> {
  const projectIds = before ? [projectOf(type, before)] : [...linked];
  for (const projectId of 'projectId' in type.fields ? projectIds : []) {
    // What is only for its author needs no project, which they may have lost while offline.
    const own = grantOf(actor, type)?.onlyFor;
    if (!before && !own && !reachesProject(actor, projectId)) {
      throw outOfReach(projectType);
    }
    const project = projectId && (await reader.get(projectType, projectId));
    if (project && project.status === 'deleted') {
      if (server && change.at) {
        return refuse.keptInDeletedProject();
      }
      throw refuse.projectDeleted();
    }
  }
  return undefined;
}
