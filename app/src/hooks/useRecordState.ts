import {
  may,
  type RecordType,
  type SiteRecord,
  type Withdrawals,
} from '@site-records/domain';
import type { Seen } from '../infrastructure/records/localRecords';
import { useAction } from './useAction';
import { useDevice } from './useDevice';
import { useActor, useRecordList } from './useRecords';

export interface OfRecord<R extends SiteRecord = SiteRecord> {
  type: RecordType<R>;
  record: Seen<R>;
}

/** Whether a record takes changes from this member, and the ways to withdraw it, put it back and reopen it. */
export function useRecordState({ type, record }: OfRecord) {
  const { writer } = useDevice();
  const actor = useActor();
  const update = (patch: Withdrawals | object) =>
    writer.update(type, record, patch);
  const closed = type.isClosed?.(record) === true;
  const open = !closed && !record.withdrawn && !type.isLocked?.(record);
  const mayWrite = may(actor, 'edit', type, record) && !type.isLocked?.(record);
  const reopen = useAction(() => update(type.adminReopens?.(record) ?? {}));
  return {
    closed,
    mayWrite,
    mayChange: mayWrite && open,
    /** An outsider may withdraw only a part that they added, and put back one that they withdrew. */
    mayMovePart: (ownerId: unknown) =>
      open &&
      (mayWrite ||
        (ownerId === actor.memberId &&
          may(actor, 'change', type, record, { withdrawPart: {} }))),
    reopen:
      closed && type.adminReopens && actor.role === 'admin' ? reopen : null,
    withdraw: (withdrawnReason: string) =>
      update({ withdrawn: true, withdrawnReason }),
    putBack: useAction(() => update({ withdrawn: false })),
    withdrawPart: (id: string, reason: string) =>
      update({ withdrawPart: { id, reason } }),
    putBackPart: useAction((id: string) => update({ putBackPart: id })),
  };
}

/** A type's withdrawn records, the latest first: one project's, or the whole company's. */
export function useWithdrawn(type: RecordType, projectId?: string) {
  const { data = [] } = useRecordList(type, {
    projectId: 'projectId' in type.fields ? projectId : undefined,
    withdrawn: 'only',
  });
  return [...data].reverse();
}
