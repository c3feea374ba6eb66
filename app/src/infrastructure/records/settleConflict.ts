import {
  conflictType,
  recordTypeOf,
  type Conflict,
} from '@site-records/domain';
import type { Seen } from './localRecords';
import { updating, type RecordWriter } from './recordWriter';

/** Closes a conflict. With `restoreOver`, the record as the user saw it, the other value goes back in place first. */
export function settleConflict(
  writer: RecordWriter,
  conflict: Seen<Conflict>,
  restoreOver?: { id: string; seq: number },
): Promise<void> {
  const { table, restore } = conflict;
  return writer.commit([
    ...(restoreOver && restore
      ? [updating(recordTypeOf(table), restoreOver, restore)]
      : []),
    updating(conflictType, conflict, { status: 'settled' }),
  ]);
}
