import {
  conflictType,
  linksOf,
  recordTypeOf,
  sameValue,
  type Bag,
} from '@site-records/domain';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { readSetting, writeSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { NOT_YET_TRIED } from './outbox';

// After a restore, devices come back in any order. A defect's closing that was resent before the
// subcontractor's "ready for check" would move nothing, so each step waits for the one before it.

const HELD_SETTING = 'heldSteps';

/** The device with the earlier step may be gone for good. */
const PATIENCE_MS = 7 * 24 * 60 * 60_000;

/** Changes to these alone can be overtaken by newer work without undoing it. */
const STEP_FIELDS = ['history', 'status'];

interface HistoryEntry {
  at: string;
  from?: string;
  status: string;
}

export interface HeldStep {
  id: string;
  table: string;
  recordId: string;
  fileIds: string[];
  /** The time of the step before it, if there was one. */
  after?: string;
  /** When to stop waiting, by the server's clock. */
  until?: number;
}

type Changed = Pick<HeldStep, 'table' | 'recordId'>;

/** A record's items that were not refused. Naming the states lets the outbox's index find them. */
export const itemsOf = ({ table, recordId }: Changed) =>
  and(
    inArray(outboxItems.state, ['pending', 'sent', 'done']),
    eq(outboxItems.recordId, recordId),
    eq(outboxItems.table, table),
  );

/** This device's steps in a record's history, as the lost server had it. None if newer work is waiting to follow them. */
export async function stepsIn(
  tx: Transaction,
  { table, recordId }: Changed,
  record: Bag,
): Promise<HeldStep[]> {
  const history = record.history as HistoryEntry[];
  const items = await tx.sql
    .select()
    .from(outboxItems)
    .where(itemsOf({ table, recordId }));
  if (items.some(item => item.state === 'pending')) {
    return [];
  }
  return items.flatMap(({ id, at, payload }) => {
    const place = history.findIndex(entry => entry.at === at);
    const moves = history
      .slice(0, place)
      .filter(one => one.from !== one.status);
    const sent = JSON.parse(payload) as Bag;
    const fileIds = linksOf(recordTypeOf(table).fields, sent).files.map(
      file => file.id,
    );
    const isStep = Object.keys(sent).every(name => STEP_FIELDS.includes(name));
    return isStep && place >= 0
      ? [{ id, table, recordId, fileIds, after: moves.at(-1)?.at }]
      : [];
  });
}

/** The resent work may or may not make the same conflict again, so its settling waits to see. */
export async function settlementsOf(
  tx: Transaction,
  conflict: Changed,
): Promise<HeldStep[]> {
  const items = await tx.sql
    .select({ id: outboxItems.id })
    .from(outboxItems)
    .where(itemsOf(conflict));
  return items.map(({ id }) => ({ ...conflict, id, fileIds: [] }));
}

/** Its photos wait with it, since a subcontractor may send none until the defect is theirs again. */
async function setHeld(
  tx: Transaction,
  { id, fileIds }: HeldStep,
  held: boolean,
) {
  await tx.sql
    .update(outboxItems)
    .set(held ? { state: 'done' } : NOT_YET_TRIED)
    .where(eq(outboxItems.id, id));
  await tx.sql
    .update(ownFiles)
    .set(held ? { state: 'uploaded' } : NOT_YET_TRIED)
    .where(inArray(ownFiles.id, fileIds));
  tx.changed.add('outbox').add('files');
}

export async function holdSteps(tx: Transaction, steps: readonly HeldStep[]) {
  for (const step of steps) {
    await setHeld(tx, step, true);
  }
  await writeSetting(tx, HELD_SETTING, steps);
}

async function isItsTurn(
  tx: Transaction,
  { table, recordId, after }: HeldStep,
) {
  const [row] = await tx.sql
    .select({ server: recordRows.server })
    .from(recordRows)
    .where(
      and(
        eq(recordRows.table, table),
        eq(recordRows.id, recordId),
        gt(recordRows.seq, 0),
      ),
    );
  const history: HistoryEntry[] = JSON.parse(row?.server ?? '{}').history ?? [];
  return after ? history.some(entry => entry.at === after) : !!row;
}

/** Queues each held step once the restored server shows this device its record, with the step before it. */
export async function releaseSteps(tx: Transaction, serverNow: number) {
  const steps = (await readSetting<HeldStep[]>(tx.sql, HELD_SETTING)) ?? [];
  const still: HeldStep[] = [];
  for (const step of steps) {
    const { until = serverNow + PATIENCE_MS } = step;
    const overdue = until < serverNow;
    if (
      (overdue && step.table !== conflictType.table) ||
      (await isItsTurn(tx, step))
    ) {
      await setHeld(tx, step, false);
    } else if (!overdue) {
      still.push({ ...step, until });
    }
  }
  if (!sameValue(still, steps)) {
    await writeSetting(tx, HELD_SETTING, still);
  }
}
