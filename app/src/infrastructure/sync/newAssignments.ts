import {
  findRecordType,
  newsOf,
  type PulledRecord,
} from '@site-records/domain';
import type { Transaction } from '../database/localDatabase';
import { LocalRecords } from '../records/localRecords';

/** A message about the records that are news to this member. Call it before they are saved. */
export async function newAssignments(
  tx: Transaction,
  pulled: readonly PulledRecord[],
  memberId: string,
): Promise<string | null> {
  const held = new LocalRecords(tx.sql);
  const news: string[] = [];
  for (const { table, id, data } of pulled) {
    const type = findRecordType(table);
    if (type && (type.news || type.assignee?.(data) === memberId)) {
      const one = newsOf(type, data, await held.get(type, id));
      news.push(...(one?.memberId === memberId ? [one.text] : []));
    }
  }
  const [first = null, ...more] = news;
  return more.length > 0 ? `${first}, and ${more.length} more` : first;
}
