import {
  grouped,
  LIMITS,
  MEGABYTE,
  type ChangeResult,
  type PushReply,
  type PushRequest,
} from '@site-records/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { messageOf } from '../api/serverApi';
import type { Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';
import { changeOf, type OutboxRow } from './outbox';
import { reapplyOutbox } from './reapplyOutbox';
import type { SyncParts } from './syncParts';

/** Well under the server's limit, so that a push gets through a weak signal. */
const BATCH_LENGTH = 2 * MEGABYTE;

function stateAfter({ status }: ChangeResult): OutboxRow['state'] {
  if (status === 200 || status === 409) {
    return 'sent';
  }
  return status === 424 || status >= 500 ? 'pending' : 'failed';
}

async function noteAttempt(
  tx: Transaction,
  ids: string[],
  state: OutboxRow['state'],
  lastError: string | null,
) {
  await tx.sql
    .update(outboxItems)
    .set({ state, lastError, attempts: sql`${outboxItems.attempts} + 1` })
    .where(inArray(outboxItems.id, ids));
  tx.changed.add('outbox');
}

/** Sends one batch, and returns the rows that are still waiting. */
async function pushBatch(
  parts: SyncParts,
  batch: OutboxRow[],
): Promise<OutboxRow[]> {
  const { db, api, platform, actor, deviceId } = parts;
  const request: PushRequest = {
    items: batch.map(changeOf),
    device: { id: deviceId, label: platform.deviceLabel() },
    sentAt: platform.now().toISOString(),
  };
  const { results } = await api
    .post<PushReply>('/sync/push', request, 'results')
    .catch(async (error: unknown) => {
      const ids = batch.map(row => row.id);
      await db.write(tx => noteAttempt(tx, ids, 'pending', messageOf(error)));
      throw error;
    });
  // Only a result that names an item acknowledges it.
  const answers = new Map(results.map(result => [result.id, result]));
  const answered = batch.flatMap(row => answers.get(row.id) ?? []);
  await db.write(async tx => {
    const alike = grouped(answered, one => `${one.status} ${one.message}`);
    for (const some of alike.values()) {
      const [first] = some as [ChangeResult];
      const ids = some.map(one => one.id);
      await noteAttempt(tx, ids, stateAfter(first), first.message ?? null);
    }
    if (answered.some(one => stateAfter(one) === 'failed')) {
      await reapplyOutbox(tx, actor);
    }
  });
  return batch.filter(row => {
    const answer = answers.get(row.id);
    return !answer || stateAfter(answer) === 'pending';
  });
}

/** Sends every pending item, in order. One that must wait holds only its own record's later items. */
export async function pushOutbox(parts: SyncParts): Promise<void> {
  const held = new Set<string>();
  let after = 0;
  for (;;) {
    const rows = await parts.db.sql
      .select()
      .from(outboxItems)
      .where(
        and(eq(outboxItems.state, 'pending'), gt(outboxItems.position, after)),
      )
      .orderBy(outboxItems.position)
      .limit(LIMITS.pushItems);
    if (rows.length === 0) {
      return;
    }
    const batch: OutboxRow[] = [];
    let length = 0;
    for (const row of rows) {
      length += row.payload.length;
      if (batch.length > 0 && length > BATCH_LENGTH) {
        break;
      }
      after = row.position;
      if (!held.has(row.recordId)) {
        batch.push(row);
      }
    }
    const waiting = batch.length > 0 ? await pushBatch(parts, batch) : [];
    waiting.forEach(row => held.add(row.recordId));
  }
}
