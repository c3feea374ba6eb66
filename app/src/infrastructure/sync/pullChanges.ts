import type { PullReply } from '@site-records/domain';
import { eq } from 'drizzle-orm';
import { readFact, writeFact } from '../database/facts';
import type { Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';
import { forgetErasedProjects } from '../projects/forgetErased';
import { CLOCK_SKEW_FACT } from '../records/recordWriter';
import { saveServerRows } from '../records/saveRows';
import { forgetRemoved } from './forgetRemoved';
import { newAssignments } from './newAssignments';
import { reapplyOutbox } from './reapplyOutbox';
import type { SyncParts } from './syncParts';

const CURSOR_FACT = 'cursor';

/** Set once a pull has reached the end, so that "no projects" can be told from "not here yet". */
export const CAUGHT_UP_FACT = 'caughtUp';

/** Smaller drifts than this are the network's delay, and not worth a write. */
const SKEW_STEP_MS = 10_000;

async function noteSkew(tx: Transaction, skewMs: number) {
  const known = await readFact<number>(tx.sql, CLOCK_SKEW_FACT);
  if (known === null || Math.abs(known - skewMs) > SKEW_STEP_MS) {
    await writeFact(tx, CLOCK_SKEW_FACT, skewMs);
  }
}

/** The pull has caught up with everything acknowledged before it began. Says whether there was any. */
async function finishSentItems(tx: Transaction): Promise<boolean> {
  if (!(await readFact(tx.sql, CAUGHT_UP_FACT))) {
    await writeFact(tx, CAUGHT_UP_FACT, true);
  }
  const finished = await tx.sql
    .update(outboxItems)
    .set({ state: 'done' })
    .where(eq(outboxItems.state, 'sent'))
    .returning({ id: outboxItems.id });
  return finished.length > 0;
}

/** Fetches what changed. Each page commits together with its cursor. Never run it during a push. */
export async function pullChanges(parts: SyncParts) {
  const { db, api, platform, actor, vault, notifier } = parts;
  let since = (await readFact<string>(db.sql, CURSOR_FACT)) ?? '';
  for (let more = true; more;) {
    const path = `/sync/pull?since=${encodeURIComponent(since)}`;
    const page = await api.get<PullReply>(path, 'cursor');
    const skewMs = platform.now().getTime() - Date.parse(page.serverTime);
    const moved = page.cursor !== since;
    const news = await db.write(async tx => {
      const assigned = (await readFact(tx.sql, CAUGHT_UP_FACT))
        ? await newAssignments(tx, page.records, actor.memberId)
        : null;
      await forgetRemoved(tx, page, vault);
      await saveServerRows(tx, page.records);
      await forgetErasedProjects(tx, page.records, vault);
      if (moved) {
        await writeFact(tx, CURSOR_FACT, page.cursor);
      }
      await noteSkew(tx, skewMs);
      const finished = !page.more && (await finishSentItems(tx));
      if (moved || finished) {
        await reapplyOutbox(tx, actor);
      }
      return assigned;
    });
    if (news) {
      notifier.notify(actor.memberId, news);
    }
    ({ cursor: since, more } = page);
  }
}
