import {
  grouped,
  LIMITS,
  Refusal,
  type ChangeResult,
  type PushReply,
  type PushRequest,
} from '@site-records/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import { stopwatch } from '../api/pace';
import { messageOf, Unreachable } from '../api/serverApi';
import { among, listed } from '../database/among';
import { readSetting, writeSetting } from '../database/settings';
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

/** Set while what the user sees still holds a change that the server has refused. */
const REFUSED_SETTING = 'refusedChangesShown';

/** A change over this length may be all that the link cannot carry. */
const LARGE_LENGTH = 64 * 1024;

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
      await writeSetting(tx, REFUSED_SETTING, true);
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

/** The pending items after a position, without their content. */
const queuedAfter = ({ db }: SyncParts, position: number) =>
  db.sql
    .select({
      position: outboxItems.position,
      recordId: outboxItems.recordId,
      length: sql<number>`octet_length(${outboxItems.payload})`,
    })
    .from(outboxItems)
    .where(
      and(eq(outboxItems.state, 'pending'), gt(outboxItems.position, position)),
    )
    .orderBy(outboxItems.position);

type Queued = Awaited<ReturnType<typeof queuedAfter>>;

/** The first items, but for those of held records, that come to no more than `most`. There is at least one, if any is left. */
function nextBatch(
  queued: Queued,
  from: number,
  held: Set<string>,
  most: number,
) {
  const items: Queued = [];
  let [end, length] = [from, 0];
  for (
    let item;
    (item = queued[end]) && items.length < LIMITS.pushItems;
    end++
  ) {
    if (!held.has(item.recordId)) {
      if (items.length > 0 && length + item.length > most) {
        break;
      }
      items.push(item);
      length += item.length;
    }
  }
  return { items, end, length };
}

/** Counts the attempt, after which none of these can be replaced by later typing. */
async function take(tx: Transaction, items: Queued): Promise<OutboxRow[]> {
  const rows = await tx.sql
    .update(outboxItems)
    .set({ attempts: sql`${outboxItems.attempts} + 1` })
    // The plus keeps SQLite from walking every pending item.
    .where(and(these(items), sql`+${outboxItems.state} = 'pending'`))
    .returning();
  return rows.sort((a, b) => a.position - b.position);
}

/** Sends these in batches that suit the link, and adds to `held` the records whose items must wait. */
async function pushQueued(
  parts: SyncParts,
  queued: Queued,
  held: Set<string>,
  progressed: () => void,
): Promise<unknown> {
  const pace = parts.link.pushes;
  let passedOver: unknown;
  for (let from = 0, flowing = false; from < queued.length;) {
    const { items, end, length } = nextBatch(queued, from, held, pace.size);
    try {
      const batch = await parts.db.write(tx => take(tx, items));
      const elapsed = stopwatch();
      const waiting = batch.length > 0 ? await pushBatch(parts, batch) : [];
      waiting.forEach(row => held.add(row.recordId));
      pace.took(length, elapsed());
      [from, flowing] = [end, true];
      if (waiting.length < batch.length) {
        progressed();
      }
    } catch (error) {
      if (!(error instanceof Unreachable)) {
        throw error;
      }
      pace.failed(length);
      if (items.length === 1 && length > LARGE_LENGTH) {
        items.forEach(item => held.add(item.recordId));
        passedOver = error;
      } else if (!flowing) {
        throw error;
      }
      flowing = false;
    }
  }
  return passedOver;
}

/** Once for a whole push, however many of its batches had a refusal. */
async function undoRefused({ db, actor }: SyncParts) {
  if (await readSetting(db.sql, REFUSED_SETTING)) {
    await db.write(async tx => {
      await reapplyOutbox(tx, actor);
      await writeSetting(tx, REFUSED_SETTING, null);
    });
  }
}

/** Sends every pending item, in order. One that must wait holds only its own record's later items. Says whether any waits. */
export async function pushOutbox(
  parts: SyncParts,
  progressed = () => {},
): Promise<boolean> {
  const { link, platform } = parts;
  const held = new Set<string>();
  let passedOver: unknown;
  try {
    for (let queued = await queuedAfter(parts, 0); queued.length > 0;) {
      const some = queued;
      const push = () =>
        link.first(() => pushQueued(parts, some, held, progressed));
      const isLong =
        nextBatch(some, 0, held, link.pushes.size).end < some.length;
      passedOver =
        (await (isLong ? platform.whileAwake(push) : push())) ?? passedOver;
      queued = await queuedAfter(parts, some.at(-1)?.position ?? 0);
    }
  } finally {
    await undoRefused(parts);
  }
  if (passedOver) {
    throw passedOver;
  }
  return held.size > 0;
}
