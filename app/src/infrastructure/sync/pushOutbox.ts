import {
  grouped,
  LIMITS,
  MEGABYTE,
  Refusal,
  type ChangeResult,
  type PushReply,
  type PushRequest,
} from '@site-records/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import { messageOf, Unreachable } from '../api/serverApi';
import { among, listed } from '../database/among';
import { readSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';
import {
  deviceIdOf,
  identityIn,
  noteAnswered,
  renewIdentity,
} from './deviceIdentity';
import { refusalNews } from './notifier';
import { changeOf, putOff, type OutboxRow } from './outbox';
import { reapplyOutbox } from './reapplyOutbox';
import { EPOCH_SETTING } from './afterRestore';
import type { SyncParts } from './syncParts';

/** Well under the server's limit, so that a push gets through a weak signal. */
const BATCH_LENGTH = 2 * MEGABYTE;

const these = (rows: readonly Pick<OutboxRow, 'position'>[]) =>
  among(
    outboxItems.position,
    rows.map(row => row.position),
  );

/** An item's columns once the server has answered it. */
function afterAnswer(row: OutboxRow, answer: ChangeResult, now: Date) {
  const { status, message: lastError = null } = answer;
  if (status === 200 || status === 409) {
    return { state: 'sent', lastError } as const;
  }
  return status === 424 || status >= 500
    ? ({ state: 'pending', lastError, ...putOff(row, now) } as const)
    : ({ state: 'failed', lastError } as const);
}

async function send(
  parts: SyncParts,
  batch: OutboxRow[],
  identify = identityIn,
): Promise<PushReply> {
  const { db, api, platform, installId } = parts;
  const identity = await db.write(identify);
  const request: PushRequest = {
    items: batch.map(changeOf),
    device: {
      id: deviceIdOf(identity, installId),
      label: platform.deviceLabel(),
      answered: identity.answered,
    },
    sentAt: platform.now().toISOString(),
    epoch: (await readSetting<string>(db.sql, EPOCH_SETTING)) ?? undefined,
  };
  try {
    const reply = await api.post<PushReply>('/sync/push', request, 'results');
    // Resent items keep their ids, so a stale reply from the lost server would seem to acknowledge them.
    if (reply.epoch && reply.epoch !== request.epoch) {
      throw new Unreachable();
    }
    return reply;
  } catch (error) {
    const copied = error instanceof Refusal && error.code === 'device_copied';
    if (copied && identify !== renewIdentity) {
      return send(parts, batch, renewIdentity);
    }
    throw error;
  }
}

/** One statement for the whole batch, since each receipt differs. */
function keepReceipts(tx: Transaction, results: readonly ChangeResult[]) {
  const pairs = results.flatMap(({ id, receipt }) =>
    receipt ? [[id, JSON.stringify(receipt)]] : [],
  );
  return tx.sql.run(
    sql`update outbox set receipt = given.value ->> 1
      from ${listed(pairs)} as given where outbox.id = given.value ->> 0`,
  );
}

/** Sends one batch, and returns the rows that are still waiting. */
async function pushBatch(
  parts: SyncParts,
  batch: OutboxRow[],
): Promise<OutboxRow[]> {
  const { db, platform, actor, notifier } = parts;
  const { results, answered: count } = await send(parts, batch).catch(
    async (error: unknown) => {
      await db.write(async tx => {
        const lastError = messageOf(error);
        await tx.sql.update(outboxItems).set({ lastError }).where(these(batch));
        tx.changed.add('outbox');
      });
      throw error;
    },
  );
  // Only a result that names an item acknowledges it.
  const answers = new Map(results.map(result => [result.id, result]));
  const now = platform.now();
  const answered = batch.flatMap(row => {
    const { id, position } = row;
    const answer = answers.get(id);
    return answer
      ? [{ id, position, next: afterAnswer(row, answer, now) }]
      : [];
  });
  const refused = answered.find(row => row.next.state === 'failed');
  await db.write(async tx => {
    const alike = grouped(answered, row => JSON.stringify(row.next));
    for (const [next, rows] of alike) {
      await tx.sql.update(outboxItems).set(JSON.parse(next)).where(these(rows));
    }
    await keepReceipts(tx, results);
    if (count !== undefined && answered.length > 0) {
      await noteAnswered(tx, count);
    }
    tx.changed.add('outbox');
    if (refused) {
      await reapplyOutbox(tx, actor);
    }
  });
  if (refused) {
    notifier.notify(actor.memberId, refusalNews(refused.next.lastError));
  }
  const inDeleted = results.find(({ code }) => code === 'project_deleted');
  if (inDeleted?.status === 409 && inDeleted.message) {
    notifier.notify(actor.memberId, inDeleted.message);
  }
  const settled = new Set(
    answered.filter(row => row.next.state !== 'pending').map(row => row.id),
  );
  return batch.filter(row => !settled.has(row.id));
}

/** Takes the next batch and counts the attempt, after which none of it can be replaced by later typing. */
async function takeBatch(tx: Transaction, after: number, held: Set<string>) {
  const rows = await tx.sql
    .select()
    .from(outboxItems)
    .where(
      and(eq(outboxItems.state, 'pending'), gt(outboxItems.position, after)),
    )
    .orderBy(outboxItems.position)
    .limit(LIMITS.pushItems);
  let length = 0;
  const taken = rows.filter(
    (row, i) => (length += row.payload.length) <= BATCH_LENGTH || i === 0,
  );
  const batch = taken.filter(row => !held.has(row.recordId));
  if (batch.length > 0) {
    await tx.sql
      .update(outboxItems)
      .set({ attempts: sql`${outboxItems.attempts} + 1` })
      .where(these(batch));
  }
  return { batch, last: taken.at(-1)?.position };
}

/** Sends every pending item, in order. One that must wait holds only its own record's later items. Says whether any waits. */
export async function pushOutbox(parts: SyncParts): Promise<boolean> {
  const held = new Set<string>();
  let after = 0;
  for (;;) {
    const { batch, last } = await parts.db.write(tx =>
      takeBatch(tx, after, held),
    );
    if (last === undefined) {
      return held.size > 0;
    }
    after = last;
    const waiting = batch.length > 0 ? await pushBatch(parts, batch) : [];
    waiting.forEach(row => held.add(row.recordId));
  }
}
