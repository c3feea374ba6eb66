import { findRecordType, linksOf, memberType } from '@site-records/domain';
import { inArray } from 'drizzle-orm';
import { readSetting, writeSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, recordRows } from '../database/schema';
import { LocalRecords } from '../records/localRecords';
import { saveServerRows } from '../records/saveRows';
import { forgetRemoved } from './forgetRemoved';
import { UNSENT } from './outbox';
import { CAUGHT_UP_SETTING, CURSOR_SETTING } from './pullChanges';
import type { SyncParts } from './syncParts';

/** The records that unsent work changes or refers to, without which it could not be put into words. */
async function idsBehindUnsentWork({ sql }: Transaction): Promise<string[]> {
  const unsent = await sql
    .select()
    .from(outboxItems)
    .where(inArray(outboxItems.state, UNSENT));
  return unsent.flatMap(({ table, recordId, payload }) => {
    const fields = findRecordType(table)?.fields ?? {};
    const links = linksOf(fields, JSON.parse(payload)).records;
    return [recordId, ...links.map(link => link.id)];
  });
}

/** Takes the company's records off a removed member's device. Their unsent work stays, and if they are brought back all is fetched afresh. */
export const forgetCompany = ({
  db,
  storage,
  actor,
}: SyncParts): Promise<void> =>
  db.write(async tx => {
    const { memberId, companyId } = actor;
    if ((await readSetting(tx.sql, CURSOR_SETTING)) === null) {
      return;
    }
    const kept = new Set([
      memberId,
      companyId,
      ...(await idsBehindUnsentWork(tx)),
    ]);
    const held = await tx.sql
      .select({ table: recordRows.table, id: recordRows.id })
      .from(recordRows);
    const removed = held.filter(({ id }) => !kept.has(id));
    await forgetRemoved(tx, { removed, removeAll: false }, storage);
    await writeSetting(tx, CURSOR_SETTING, null);
    await writeSetting(tx, CAUGHT_UP_SETTING, null);

    const member = await new LocalRecords(tx.sql).get(memberType, memberId);
    if (member) {
      const { seq, ...data } = { ...member, status: 'removed' };
      await saveServerRows(tx, [
        { table: memberType.table, id: memberId, seq, data },
      ]);
    }
  });
