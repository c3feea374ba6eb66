import type { Database } from '../../storage/database/schema';

/** By time zone, the last date on which a member's Today was looked at for mailing. */
export async function lastMornings(db: Database, memberId: string) {
  const rows = await db
    .selectFrom('mornings')
    .select(['timeZone', 'date'])
    .where('memberId', '=', memberId)
    .execute();
  return new Map(rows.map(row => [row.timeZone, row.date]));
}

/** False if this process or another has had this morning already. */
export async function claimMorning(
  db: Database,
  memberId: string,
  timeZone: string,
  date: string,
): Promise<boolean> {
  const claimed = await db
    .insertInto('mornings')
    .values({ memberId, timeZone, date })
    .onConflict(row =>
      row
        .columns(['memberId', 'timeZone'])
        .doUpdateSet({ date })
        .where('mornings.date', '<>', date),
    )
    .returning('date')
    .executeTakeFirst();
  return !!claimed;
}

export const wantsMorningMail = async (db: Database, memberId: string) =>
  !(await db
    .selectFrom('noMorningMail')
    .select('memberId')
    .where('memberId', '=', memberId)
    .executeTakeFirst());

export async function chooseMorningMail(
  db: Database,
  memberId: string,
  wanted: boolean,
): Promise<void> {
  await db
    .deleteFrom('noMorningMail')
    .where('memberId', '=', memberId)
    .execute();
  if (!wanted) {
    await db.insertInto('noMorningMail').values({ memberId }).execute();
  }
}
