import {
  isStaff,
  projectOf,
  type Actor,
  type Outsider,
  type RecordType,
  type SiteRecord,
} from '../records';

export const grantOf = (actor: Actor, type: RecordType) =>
  isStaff(actor) ? undefined : type.grants?.[actor.role as Outsider];

export const reachesProject = (actor: Actor, projectId: string | null) =>
  projectId === null || (actor.projectIds?.includes(projectId) ?? true);

function reaches(actor: Actor, type: RecordType, record: SiteRecord) {
  const onlyFor = grantOf(actor, type)?.onlyFor;
  return onlyFor
    ? onlyFor(record) === actor.memberId
    : reachesProject(actor, projectOf(type, record)) &&
        (actor.recordIds?.includes(record.id) ?? true);
}

/** To `change` a record is to make some change to it, and to `edit` it is to make any. Only a file is uploaded. */
export type Action = 'read' | 'create' | 'change' | 'edit' | 'upload';

function roleMay(actor: Actor, action: Action, type: RecordType): boolean {
  if (isStaff(actor)) {
    const writes = type.writers.some(role => role === actor.role);
    return writes || action === 'read' || action === 'upload';
  }
  const { reads, creates, changes, uploads } = grantOf(actor, type) ?? {};
  const granted = {
    read: reads,
    create: creates,
    change: changes,
    upload: uploads,
  };
  return action !== 'edit' && !!granted[action];
}

/**
 * The access policy: may this actor do this to records of this type? Given a record, it answers for that record,
 * and given a patch too, for that change to it. For `create`, the record is what there is of the new one.
 */
export function may<R extends SiteRecord>(
  actor: Actor,
  action: Action,
  type: RecordType<R>,
  record?: Partial<R>,
  patch?: object,
): boolean {
  if (!roleMay(actor, action, type)) {
    return false;
  }
  if (record && !reaches(actor, type, record as R)) {
    return false;
  }
  const grant = grantOf(actor, type);
  if (action === 'upload' && record) {
    return grant?.uploads?.(record as R) ?? true;
  }
  if (!patch) {
    return true;
  }
  const before = action === 'create' ? undefined : (record as R);
  return (
    type.allows?.(actor, before, patch) !== false &&
    (!before || grant?.changes?.(patch, actor) !== false)
  );
}
