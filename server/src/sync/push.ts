import {
  applyChange,
  checked,
  chunked,
  grouped,
  idSchema,
  instantSchema,
  recordKey,
  refuse,
  Refusal,
  textSchema,
  type Actor,
  type Change,
  type ChangeResult,
  type Receipt,
} from '@site-records/domain';
import Joi from 'joi';
import type { Tables } from '../database/schema';
import { noteFileClaims } from '../files/claims';
import type { LedgerEntry } from '../ledger/ledger';

/** An item as it came. Only its id has been checked, so that a bad item fails alone. */
export type RawItem = { id: string };

export interface Sender {
  actor: Actor;
  device: { id: string; label: string };
  /** How far its clock is ahead now, if it said. */
  clockSkewMs: number | null;
}

const changeSchema = Joi.object<Change>({
  id: Joi.any(),
  op: Joi.string().valid('create', 'update').required(),
  table: textSchema.max(64).required(),
  recordId: idSchema.required(),
  payload: Joi.object({ createdAt: instantSchema }).unknown().required(),
  baseSeq: Joi.number().integer().min(0).allow(null),
  at: instantSchema,
  clockSkewMs: Joi.number(),
});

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

/** Returns a refusal as a value. Any other error still ends the transaction. */
async function orRefusal<T>(work: () => T | Promise<T>): Promise<T | Refusal> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

/** The clock may have been changed since the device last measured it, so the worse figure counts. */
function worseSkew(then: number | undefined, now: number | null) {
  return then !== undefined && Math.abs(then) >= Math.abs(now ?? 0)
    ? then
    : now;
}

async function applyOne(
  entry: LedgerEntry,
  change: Change,
  { actor, device }: Sender,
  at: string,
  receipt: Receipt,
) {
  const { table, recordId } = change;
  const applied = await applyChange(change, {
    actor,
    reader: entry,
    at,
    server: {
      receipt,
      stamps: await entry.stamps(table, recordId),
      seq: entry.firstSeq,
      deviceId: device.id,
    },
  });
  applied.writes.forEach(({ type, record }) => entry.put(type, record));
  entry.putStamps(table, recordId, applied.stamps);
  await noteFileClaims(entry, applied.fileClaims);
  return applied.lost;
}

async function earlierAnswers(
  { trx, companyId }: LedgerEntry,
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
export async function pushItems(
  entry: LedgerEntry,
  items: readonly RawItem[],
  sender: Sender,
): Promise<ChangeResult[]> {
  const { companyId, memberId } = sender.actor;
  const answers = await earlierAnswers(entry, memberId, items);
  const changes = new Map<RawItem, Change | Refusal>();
  for (const item of items) {
    changes.set(item, await orRefusal(() => checked(changeSchema, item)));
  }
  const valid = [...changes.values()].filter(
    (change): change is Change => !(change instanceof Refusal),
  );
  for (const [table, some] of grouped(valid, change => change.table)) {
    await entry.stored.prefetch(
      table,
      some.map(change => change.recordId),
    );
  }

  const receivedAt = new Date().toISOString();
  const held = new Set<string>();
  const log: Tables['changes'][] = [];

  async function answer(change: Change): Promise<ChangeResult> {
    const { id, op, table, recordId, payload } = change;
    const key = recordKey(table, recordId);
    if (held.has(key)) {
      return resultOf(
        id,
        refuse.waitingFor('an earlier change to this record'),
      );
    }
    const at =
      change.at ?? (payload.createdAt as string | undefined) ?? receivedAt;
    const clockSkewMs = worseSkew(change.clockSkewMs, sender.clockSkewMs);
    const device = sender.device.label;
    const receipt = { at: receivedAt, device, clockSkewMs };
    const result = resultOf(
      id,
      await orRefusal(() => applyOne(entry, change, sender, at, receipt)),
    );
    if (result.status === WAITING) {
      held.add(key);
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
  for (const rows of chunked(log)) {
    await entry.trx.insertInto('changes').values(rows).execute();
  }
  return results;
}
