import {
  grouped,
  refuse,
  Refusal,
  type Actor,
  type Change,
  type ChangeResult,
  type PushRequest,
  type Stamp,
} from '@site-records/domain';
import { insertMany } from '../storage/database/insertMany';
import type { Tables } from '../storage/database/schema';
import type { ServerContext } from '../context';
import { isFullDisk } from '../http/errors';
import type { LedgerTransaction } from '../storage/ledger';
import { logFault } from '../logFault';
import { ReceiptWriter } from '../restores/receipts';
import { resendingIn } from '../restores/resentWork';
import type { Installation } from '../storage/database/installation';
import { applyItem } from './applyItem';
import { countAnswers } from './deviceCounts';
import { deviceTimeOf, readChange } from './readChange';

/** An item as it came. Only its id has been checked, so that a bad item fails alone. */
export type RawItem = { id: string; recordId?: unknown };

export interface Sender {
  actor: Actor;
  /** Its `answered` is brought up to date as items are saved. */
  device: Required<PushRequest>['device'];
  /** How far its clock is ahead now, if it said. */
  clockSkewMs: number | null;
  /** Set for a sender that would resend its work after a restore. */
  receiptsFrom?: Installation;
}

const WAITING = 424;

const resultOf = (id: string, refusal?: Refusal): ChangeResult =>
  refusal
    ? {
        id,
        status: refusal.status,
        code: refusal.code,
        message: refusal.message,
      }
    : { id, status: 200 };

/** Gives a refusal as a value. Any other error still ends the transaction. */
function onlyRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  throw error;
}

/** The clock may have been changed since the device last measured it, so the worse figure counts. */
function worseSkew(then: number | undefined, now: number | null) {
  return then !== undefined && Math.abs(then) >= Math.abs(now ?? 0)
    ? then
    : now;
}

async function earlierAnswers(
  { trx, companyId }: LedgerTransaction,
  memberId: string,
  items: readonly RawItem[],
) {
  const rows = await trx
    .selectFrom('changes')
    .select(['id', 'result'])
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .where(
      'id',
      'in',
      items.map(item => item.id),
    )
    .execute();
  return new Map(
    rows.map(row => [row.id, JSON.parse(row.result) as ChangeResult]),
  );
}

/** Applies items in order. A repeat gets its first final answer; a 424 is not final. */
export async function applyInOrder(
  tx: LedgerTransaction,
  items: readonly RawItem[],
  sender: Sender,
  held = new Set<unknown>(),
): Promise<ChangeResult[]> {
  const { actor, receiptsFrom } = sender;
  const { companyId, memberId } = actor;
  const answers = await earlierAnswers(tx, memberId, items);
  const changes = new Map(items.map(item => [item, readChange(item)]));
  const valid = [...changes.values()].filter(
    (change): change is Change => !(change instanceof Refusal),
  );
  for (const [table, some] of grouped(valid, change => change.table)) {
    await tx.stored.prefetch(
      table,
      some.map(change => change.recordId),
    );
  }

  const repeats = valid.filter(one => !one.resent && answers.has(one.id));
  const resending =
    receiptsFrom && (await resendingIn(tx, receiptsFrom, valid, answers));
  const receipts =
    receiptsFrom && new ReceiptWriter(tx, receiptsFrom, memberId);
  await receipts?.prefetch(valid.map(change => change.recordId));

  const receivedAt = new Date().toISOString();
  const log: Tables['changes'][] = [];

  async function answer(change: Change): Promise<ChangeResult> {
    const { id, op, table, recordId, payload } = change;
    if (held.has(recordId)) {
      return resultOf(
        id,
        refuse.waitingFor('an earlier change to this record'),
      );
    }
    const at = deviceTimeOf(change) ?? receivedAt;
    const clockSkewMs = worseSkew(change.clockSkewMs, sender.clockSkewMs);
    const device = sender.device.label;
    const receipt = { at: receivedAt, device, clockSkewMs };
    const seen: Stamp[] = [];
    const applied = await applyItem(tx, change, {
      actor,
      deviceId: sender.device.id,
      at,
      receipt,
      resending,
      onSeen: stamp => seen.push(stamp),
    }).catch(onlyRefusal);
    const result =
      applied instanceof Refusal
        ? resultOf(id, applied)
        : {
            ...resultOf(id, applied.lost),
            receipt: await receipts?.issue(
              change,
              applied,
              { at: receivedAt, device: sender.device.id },
              seen,
            ),
          };
    if (result.status === WAITING) {
      held.add(recordId);
      return result;
    }
    const kept = result.status === 200 || result.status === 409;
    answers.set(id, result);
    log.push({
      companyId,
      id,
      memberId,
      tableName: table,
      recordId,
      op,
      payload: kept ? JSON.stringify(payload) : 'null',
      device,
      deviceTime: at,
      clockSkewMs,
      receivedAt,
      result: JSON.stringify(result),
    });
    return result;
  }

  const results: ChangeResult[] = [];
  for (const [{ id }, change] of changes) {
    results.push(
      answers.get(id) ??
        (change instanceof Refusal
          ? resultOf(id, change)
          : await answer(change)),
    );
  }
  await countAnswers(tx, memberId, sender.device, repeats.length, log.length);
  await receipts?.save();
  const { trx } = tx;
  await insertMany(trx, log, rows => trx.insertInto('changes').values(rows));
  return results;
}

/**
 * Applies a push in one transaction. If that fails as a whole, each half is tried apart,
 * so that the item at fault fails alone and holds only its own record's later items.
 */
export async function pushItems(
  context: ServerContext,
  items: readonly RawItem[],
  sender: Sender,
  held = new Set<unknown>(),
): Promise<ChangeResult[]> {
  const [first] = items;
  if (!first) {
    return [];
  }
  try {
    const holding = new Set(held);
    const results = await context.ledger.write(sender.actor.companyId, tx =>
      applyInOrder(tx, items, sender, holding),
    );
    holding.forEach(recordId => held.add(recordId));
    return results;
  } catch (error) {
    if (
      isFullDisk(error) ||
      (error instanceof Refusal && error.code === 'device_copied')
    ) {
      throw error;
    }
    if (items.length > 1) {
      const half = Math.ceil(items.length / 2);
      return [
        ...(await pushItems(context, items.slice(0, half), sender, held)),
        ...(await pushItems(context, items.slice(half), sender, held)),
      ];
    }
    held.add(first.recordId);
    if (error instanceof Refusal) {
      return [resultOf(first.id, error)];
    }
    logFault(`Applying the item ${first.id}`, error);
    return [resultOf(first.id, refuse.serverFault())];
  }
}
