import {
  conflictType,
  describeConflict,
  findRecordType,
  isUnseenByAuthor,
  maySettle,
  type Conflict,
} from '@site-records/domain';
import type {
  LocalRecords,
  Seen,
} from '../infrastructure/records/localRecords';
import { settleConflict } from '../infrastructure/records/settleConflict';
import { readKeptTitle } from '../infrastructure/sync/unsentWork';
import { useAction } from './useAction';
import { useDevice } from './useDevice';
import { useRead } from './useRead';
import { useActor } from './useRecords';

async function inWords(records: LocalRecords, conflict: Seen<Conflict>) {
  const type = findRecordType(conflict.table);
  const record = type && (await records.get(type, conflict.recordId));
  return {
    conflict,
    record,
    recordTitle: record
      ? type.title(record)
      : ((await readKeptTitle(records, conflict.recordId)) ?? conflict.label),
    ...(await describeConflict(records, conflict)),
  };
}

export type ShownConflict = Awaited<ReturnType<typeof inWords>>;

async function readOfRecord(
  records: LocalRecords,
  recordId: string,
  memberId: string,
) {
  const all = await records.list(conflictType, { by: { recordId } });
  const shown = all.filter(
    one =>
      one.status === 'open' ||
      (one.otherBy === memberId && isUnseenByAuthor(one)),
  );
  return Promise.all(shown.map(one => inWords(records, one)));
}

/** A record's conflicts, in words: those that are unsettled, and any that this member lost and has not seen. */
export const useConflicts = (recordId: string) =>
  useRead(readOfRecord, recordId, useDevice().account.memberId).data ?? [];

async function readLost(records: LocalRecords, unseenBy: string) {
  const lost = await records.list(conflictType, { by: { unseenBy } });
  return Promise.all(lost.map(one => inWords(records, one)));
}

/** This member's changes that do not stand, until they have seen each. */
export const useLostChanges = () =>
  useRead(readLost, useDevice().account.memberId).data ?? [];

const countLost = (records: LocalRecords, unseenBy: string) =>
  records.count(conflictType, { by: { unseenBy } });

export const useLostCount = () =>
  useRead(countLost, useDevice().account.memberId).data ?? 0;

const readConflicted = (records: LocalRecords) =>
  records.keys(conflictType, { statuses: ['open'] }, 'recordId');

/** Whether a record has an unsettled conflict. One read serves every row of a list. */
export const useIsConflicted = (recordId: string) =>
  useRead(readConflicted).data?.includes(recordId) === true;

/** What this member can do about a conflict. */
export function useSettling({ conflict, record }: ShownConflict) {
  const { writer, account } = useDevice();
  const settles = maySettle(useActor(), conflict);
  const settle = useAction((restoring: boolean) =>
    settleConflict(writer, conflict, restoring ? record : undefined),
  );
  const markSeen = useAction(() =>
    writer.update(conflictType, conflict, { seenByAuthor: true }),
  );
  const unseen =
    conflict.otherBy === account.memberId && isUnseenByAuthor(conflict);
  return {
    maySettle: settles && conflict.status === 'open',
    keep: () => settle.run(false),
    restore: () => settle.run(true),
    markSeen: unseen ? markSeen.run : undefined,
  };
}
