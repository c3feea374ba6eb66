import type { Database, Tables } from '../storage/database/schema';

export type MailRow = Tables['mailQueue'];

export const DAY_MS = 24 * 60 * 60_000;

export const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/** Takes the mail that has been due longest. No other process takes it for `leaseMs`. */
export async function claimMail(
  db: Database,
  leaseMs: number,
): Promise<MailRow | undefined> {
  const due = await db
    .selectFrom('mailQueue')
    .selectAll()
    .where('dueAt', '<=', fromNow(0))
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) {
    return undefined;
  }
  const lease = { tries: due.tries + 1, dueAt: fromNow(leaseMs) };
  return (await amendMail(db, due, lease))
    ? { ...due, ...lease }
    : claimMail(db, leaseMs);
}

/** Says whether the row was still as it had been read. */
export async function amendMail(
  db: Database,
  { id, tries, dueAt }: MailRow,
  change: Partial<MailRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('mailQueue')
    .set(change)
    .where(eb => eb.and({ id, tries, dueAt }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function sentOutsideToday(db: Database, companyId: string) {
  const { total } = await db
    .selectFrom('mailQueue')
    .select(eb => eb.fn.countAll<number>().as('total'))
    .where(eb => eb.and({ companyId, toOutsider: 1 }))
    .where('queuedAt', '>', fromNow(-DAY_MS))
    .executeTakeFirstOrThrow();
  return total;
}

/** A settled row stays for a day, without its text, to count against the daily limit. */
export async function dropOldMail(db: Database, companyId: string) {
  await db
    .deleteFrom('mailQueue')
    .where(eb => eb.and({ companyId, dueAt: null }))
    .where('queuedAt', '<=', fromNow(-DAY_MS))
    .execute();
}
