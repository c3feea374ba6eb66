import { findRecordType, type PulledRecord } from '@site-records/domain';
import type { Transaction } from '../database/localDatabase';
import { LocalRecords } from '../records/localRecords';

const TITLE_LENGTH = 80;

/** A message about the records that newly name this member as their assignee. Call it before they are saved. */
export async function newAssignments(
  tx: Transaction,
  pulled: readonly PulledRecord[],
  memberId: string,
): Promise<string | null> {
  const held = new LocalRecords(tx.sql);
  const news: string[] = [];
  for (const { table, id, data } of pulled) {
    const type = findRecordType(table);
    if (type?.assignee?.(data) === memberId) {
      const before = await held.get(type, id);
      if (!before || type.assignee(before) !== memberId) {
        const title = [...type.title(data)].slice(0, TITLE_LENGTH).join('');
        news.push(`New ${type.noun} assigned to you: ${title}`);
      }
    }
  }
  const [first = null, ...more] = news;
  return more.length > 0 ? `${first}, and ${more.length} more` : first;
}
