import {
  RECORD_TYPES,
  type RecordWrite,
  type Span,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** The withdrawn records that would otherwise have an entry within `span`. */
export async function readWithdrawnIn(
  records: LocalRecords,
  projectId: string,
  { from, until }: Span,
) {
  const found: RecordWrite[] = [];
  for (const type of RECORD_TYPES.filter(one => one.withdrawable)) {
    const all = await records.list(type, { projectId, withdrawn: 'only' });
    for (const record of all) {
      const events = type.diary({ ...record, withdrawn: false });
      if (events.some(({ at }) => at >= from && at < until)) {
        found.push({ type, record });
      }
    }
  }
  return found;
}
