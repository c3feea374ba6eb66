import {
  dispatchType,
  internalMarkId,
  internalMarkType,
  internalSubjects,
  type Address,
  type Marked,
} from '@site-records/domain';
import type { LocalRecords } from './localRecords';
import { creating, updating } from './recordWriter';

/** Which of these records, and of the lines of these diary days, are internal. */
export const readInternal = async (
  records: LocalRecords,
  recordIds: readonly string[],
) =>
  internalSubjects(
    await records.list(internalMarkType, {
      by: { recordId: [...new Set(recordIds)] },
    }),
  );

/** Commit it with what it marks, so that no other device sees that unmarked. */
export const marking = (
  projectId: string,
  marked: Marked,
  internal = true,
  seq = 0,
) =>
  updating(
    internalMarkType,
    { id: internalMarkId(projectId, marked), seq },
    { projectId, ...marked, internal },
  );

export type Sendable = { projectId: string } & (
  { signoffId: string } | { letterId: string }
);

/** One for each address. Commit them with the signature, so that neither is saved without the other. */
export const dispatching = (what: Sendable, to: readonly Address[]) =>
  [...new Map(to.map(one => [one.email, one])).values()].map(
    ({ name, email }) => creating(dispatchType, { ...what, name, email }),
  );
