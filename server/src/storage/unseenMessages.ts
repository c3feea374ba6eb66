import { chunked } from '@site-records/domain';
import type { Database, Tables } from './database/schema';

export type UnseenMessage = Tables['unseenMessages'];

export async function addUnseen(db: Database, rows: UnseenMessage[]) {
  for (const some of chunked(rows)) {
    await db.insertInto('unseenMessages').values(some).execute();
  }
}

export async function markSeen(db: Database, memberId: string, before: string) {
  const seen = await db
    .selectFrom('unseenMessages')
    .select('id')
    .where('memberId', '=', memberId)
    .where('raisedAt', '<', before)
    .execute();
  // Most pulls find none, and so write nothing.
  for (const some of chunked(seen.map(({ id }) => id))) {
    await db.deleteFrom('unseenMessages').where('id', 'in', some).execute();
  }
}

export const membersWithUnseen = (db: Database, before: string) =>
  db
    .selectFrom('unseenMessages')
    .select(['companyId', 'memberId'])
    .distinct()
    .where('raisedAt', '<', before)
    .execute();

/** Removes a member's messages, and gives them. */
export const takeUnseen = (db: Database, memberId: string) =>
  db
    .deleteFrom('unseenMessages')
    .where('memberId', '=', memberId)
    .returningAll()
    .execute();
