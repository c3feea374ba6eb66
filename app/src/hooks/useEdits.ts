import { describeEdits, recordTypeOf } from '@site-records/domain';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { useRead } from './useRead';

async function readEdits(
  records: LocalRecords,
  table: string,
  id: string,
  except: readonly string[],
) {
  const type = recordTypeOf(table);
  const record = await records.get(type, id);
  return record ? describeEdits(records, type, record, except) : [];
}

/** A record's history in words, oldest first, without the fields that `except` names. */
export const useEdits = (
  table: string,
  id: string,
  except: readonly string[],
) => useRead(readEdits, table, id, except).data ?? [];
