import {
  asBag,
  isBlank,
  memberType,
  sameValue,
  type Bag,
  type Member,
} from '@site-records/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';
import { LocalRecords } from '../records/localRecords';
import { UNSENT } from './outbox';

const unsent = inArray(outboxItems.state, UNSENT);

const addsNothing = ({ email: _, ...invitation }: Bag, member: Member) =>
  member.status !== 'removed' &&
  Object.entries(invitation).every(
    ([name, value]) => isBlank(value) || sameValue(value, asBag(member)[name]),
  );

/**
 * Where another admin invited the same email first, points this device's unsent work at their member.
 * The invitation itself is dropped if it said the same, and otherwise needs attention.
 */
export async function followEarlierInvitations(tx: Transaction): Promise<void> {
  const ofMembers = and(unsent, eq(outboxItems.table, memberType.table));
  const invitations = await tx.sql
    .select()
    .from(outboxItems)
    .where(and(ofMembers, eq(outboxItems.op, 'create')));
  for (const { id, recordId, payload } of invitations) {
    const invitation: Bag = JSON.parse(payload);
    const email = String(invitation.email).trim().toLowerCase();
    const same = await new LocalRecords(tx.sql).list(memberType, {
      by: { email },
    });
    const member = same.find(one => one.id !== recordId && one.seq > 0);
    if (!member) {
      continue;
    }
    await tx.sql
      .update(outboxItems)
      .set({
        payload: sql`replace(${outboxItems.payload}, ${recordId}, ${member.id})`,
      })
      .where(and(unsent, sql`instr(${outboxItems.payload}, ${recordId})`));
    await tx.sql
      .update(outboxItems)
      .set({
        state: 'failed',
        lastError: `Another admin had already invited ${email}, and their details stand. Check them in Team. Work that you gave this person still goes to them.`,
      })
      .where(and(ofMembers, eq(outboxItems.recordId, recordId)));
    if (addsNothing(invitation, member)) {
      await tx.sql.delete(outboxItems).where(eq(outboxItems.id, id));
    }
    tx.changed.add('outbox');
  }
}
