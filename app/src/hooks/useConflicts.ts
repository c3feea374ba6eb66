import {
  conflictType,
  describeConflict,
  findRecordType,
} from '@site-records/domain';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { settleConflict } from '../infrastructure/records/settleConflict';
import { useAction } from './useAction';
import { useDevice } from './useDevice';
import { useRead } from './useRead';

async function readOpen(records: LocalRecords, recordId: string) {
  const open = await records.list(conflictType, {
    by: { recordId },
    statuses: ['open'],
  });
  return Promise.all(
    open.map(async conflict => {
      const type = findRecordType(conflict.table);
      const record = type && (await records.get(type, recordId));
      return {
        conflict,
        record,
        ...(await describeConflict(records, conflict)),
      };
    }),
  );
}

export type ShownConflict = Awaited<ReturnType<typeof readOpen>>[number];

/** A record's unsettled conflicts, in words, and the two ways to settle one. */
export function useConflicts(recordId: string) {
  const { writer } = useDevice();
  const settle = useAction((shown: ShownConflict, restoring: boolean) =>
    settleConflict(
      writer,
      shown.conflict,
      restoring ? shown.record : undefined,
    ),
  );
  return {
    conflicts: useRead(readOpen, recordId).data ?? [],
    keep: (shown: ShownConflict) => settle.run(shown, false),
    restore: (shown: ShownConflict) => settle.run(shown, true),
  };
}
