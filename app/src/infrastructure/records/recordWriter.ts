import {
  applyChange,
  asBag,
  chunked,
  latestNow,
  LIMITS,
  nextId,
  RecordOverlay,
  refuse,
  refuseDatesAhead,
  type Actor,
  type Change,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { and, eq, inArray, min } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import { breather } from '../breather';
import { readSetting } from '../database/settings';
import type { LocalDatabase, Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';
import { hurryFiles, queueFiles } from '../files/uploadOrder';
import { localActor } from './localActor';
import { LocalRecords } from './localRecords';
import { retypedItem } from './retyped';
import { saveLocalRows } from './saveRows';

export const CLOCK_SKEW_SETTING = 'clockSkewMs';

/** Room for the rest of a push around one payload. */
const PAYLOAD_BYTES = LIMITS.pushBytes - 4096;

/** One change that a use case wants. */
export interface Edit {
  op: Change['op'];
  type: RecordType;
  recordId: string;
  payload: object;
  seenSeq: number;
  /** If the record is signed by now, sends the change all the same, for the server to keep as a conflict. */
  evenIfSigned?: boolean;
}

export const creating = <R extends SiteRecord, Patch extends object>(
  type: RecordType<R, Patch>,
  payload: NoInfer<Patch>,
  recordId = nextId(),
): Edit => ({ op: 'create', type, recordId, payload, seenSeq: 0 });

/** `seen` is the record as the user saw it. For a derived id that may not exist yet, pass `{id, seq: 0}`. */
export const updating = <R extends SiteRecord, Patch extends object>(
  type: RecordType<R, Patch>,
  seen: { id: string; seq: number },
  payload: NoInfer<Patch>,
): Edit => ({
  op: 'update',
  type,
  recordId: seen.id,
  payload,
  seenSeq: seen.seq,
});

/** The user's own unsynced changes hide what others did meanwhile, so the oldest of them sets the base. */
async function baseSeqOf({ sql }: Transaction, { recordId, seenSeq }: Edit) {
  const [earlier] = await sql
    .select({ seq: min(outboxItems.baseSeq) })
    .from(outboxItems)
    .where(
      and(
        inArray(outboxItems.state, ['pending', 'sent']),
        eq(outboxItems.recordId, recordId),
      ),
    );
  return Math.min(seenSeq, earlier?.seq ?? seenSeq);
}

/** Puts an update in place of an item that has never left the device, so that a pause in typing adds none. */
async function dropRetyped(tx: Transaction, edit: Edit, payload: string) {
  const { type, recordId } = edit;
  const last = await retypedItem(tx, type, recordId, JSON.parse(payload));
  if (last) {
    tx.changed.add('typing');
  }
  if (last?.state === 'pending' && last.attempts === 0) {
    await tx.sql.delete(outboxItems).where(eq(outboxItems.id, last.id));
  }
}

/** The only way that the app changes records. It runs the server's own rules, and throws their Refusal. */
export class RecordWriter {
  constructor(
    private readonly db: LocalDatabase,
    private readonly signedIn: Actor,
    private readonly now: () => Date,
  ) {}

  /** Returns the new record's id. */
  async create<R extends SiteRecord, Patch extends object>(
    type: RecordType<R, Patch>,
    payload: NoInfer<Patch>,
    recordId = nextId(),
  ): Promise<string> {
    await this.commit([creating(type, payload, recordId)]);
    return recordId;
  }

  update<R extends SiteRecord, Patch extends object>(
    type: RecordType<R, Patch>,
    seen: { id: string; seq: number },
    payload: NoInfer<Patch>,
  ): Promise<void> {
    return this.commit([updating(type, seen, payload)]);
  }

  /** Saves the records, their outbox items and their files' place in the queue: all or none. */
  commit(edits: readonly Edit[]): Promise<void> {
    const at = this.now().toISOString();
    return this.db.write(async tx => {
      const reader = new RecordOverlay(new LocalRecords(tx.sql));
      const actor = await localActor(reader, this.signedIn);
      const clockSkewMs = await readSetting<number>(tx.sql, CLOCK_SKEW_SETTING);
      const items: (typeof outboxItems.$inferInsert)[] = [];
      const breathe = breather();
      for (const edit of edits) {
        if (items.length > 0) {
          await breathe();
        }
        const { op, type, recordId } = edit;
        const payload = JSON.stringify(edit.payload);
        if (
          payload.length * 3 > PAYLOAD_BYTES &&
          strToU8(payload).length > PAYLOAD_BYTES
        ) {
          throw refuse.tooLarge(
            `One ${type.noun} is limited to 16 MB of text.`,
          );
        }
        refuseDatesAhead(
          type.fields,
          asBag(edit.payload),
          latestNow(at, clockSkewMs),
          await reader.get(type, recordId),
        );
        const head = { id: nextId(), op, table: type.table, recordId };
        const applied = await applyChange(
          { ...head, payload: JSON.parse(payload) },
          { actor, reader, at },
        );
        const { lost, writes } = applied;
        if (lost && !(edit.evenIfSigned && lost.code === 'already_signed')) {
          throw lost;
        }
        if (writes.length > 0) {
          if (!lost) {
            writes.forEach(write => reader.put(write.type, write.record));
          }
          await queueFiles(
            tx,
            applied.fileClaims.map(claim => claim.id),
          );
          const baseSeq = op === 'create' ? 0 : await baseSeqOf(tx, edit);
          const alone = edits.length === 1 && writes.length === 1;
          if (op === 'update' && alone && !lost) {
            await dropRetyped(tx, edit, payload);
          }
          items.push({
            ...head,
            payload,
            baseSeq,
            at,
            clockSkewMs,
            state: 'pending',
          });
        }
      }
      await saveLocalRows(tx, reader.writes());
      await hurryFiles(tx, reader.writes());
      for (const values of chunked(items)) {
        await tx.sql.insert(outboxItems).values(values);
        tx.changed.add('outbox').add('saved');
      }
    });
  }
}
