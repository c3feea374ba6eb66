import type { PullReply } from '@site-records/domain';
import { readSetting, writeSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { forgetErasedProjects } from '../projects/forgetErased';
import type { LocalRecords } from '../records/localRecords';
import { CLOCK_SKEW_SETTING } from '../records/recordWriter';
import { saveServerRows } from '../records/saveRows';
import { followEarlierInvitations } from './doubleInvitations';
import { forgetRemoved } from './forgetRemoved';
import { newAssignments } from './newAssignments';
import { newLosses } from './newLosses';
import { countChangedHere, reapplyOutbox } from './reapplyOutbox';
import { finishSentItems, pruneAcknowledged } from './acknowledged';
import { finishRestore, noteEpoch } from './afterRestore';
import type { SyncParts } from './syncParts';

export const CURSOR_SETTING = 'cursor';

/** Set once a pull has reached the end, so that "no projects" can be told from "not here yet". */
export const CAUGHT_UP_SETTING = 'caughtUp';

/** Whether the first sync has brought some of the records, and not yet all. */
export const hasHistoryToCome = async (records: LocalRecords) =>
  !(await records.setting(CAUGHT_UP_SETTING)) &&
  !!(await records.setting(CURSOR_SETTING));

/** Smaller drifts than this are not worth a write. */
const SKEW_STEP_MS = 10_000;

/** The server read its clock between these two readings of ours, so a slow reply is not taken for a wrong clock. */
const skewOf = (asked: number, answered: number, serverNow: number) =>
  Math.min(Math.max(serverNow, asked), answered) - serverNow;

async function noteSkew(tx: Transaction, skewMs: number) {
  const known = await readSetting<number>(tx.sql, CLOCK_SKEW_SETTING);
  if (known === null || Math.abs(known - skewMs) > SKEW_STEP_MS) {
    await writeSetting(tx, CLOCK_SKEW_SETTING, skewMs);
  }
}

async function savePage(
  tx: Transaction,
  page: PullReply,
  moved: boolean,
  { actor, storage }: SyncParts,
) {
  const serverNow = Date.parse(page.serverTime);
  const caughtUp = await readSetting<boolean>(tx.sql, CAUGHT_UP_SETTING);
  const news =
    caughtUp &&
    ((await newAssignments(tx, page.records, actor.memberId)) ??
      (await newLosses(tx, page.records, actor.memberId)));
  const changedHere = await countChangedHere(tx);
  const restored = await noteEpoch(tx, page.epoch, actor.memberId);
  // A first pull names no removals, and a member who was brought back may hold what is no longer theirs.
  const isFirst = !(await readSetting(tx.sql, CURSOR_SETTING));
  const removeAll = page.removeAll || isFirst;
  await forgetRemoved(tx, { ...page, removeAll }, storage);
  await saveServerRows(tx, page.records);
  await forgetErasedProjects(tx, page.records, storage);
  if (!page.more) {
    await finishRestore(tx, actor, storage);
  }
  const finished = !page.more && (await finishSentItems(tx, serverNow));
  if (moved) {
    await writeSetting(tx, CURSOR_SETTING, page.cursor);
    await pruneAcknowledged(tx, serverNow, storage);
  }
  if (page.more && page.widened) {
    await writeSetting(tx, CAUGHT_UP_SETTING, null);
  }
  if (!page.more && !caughtUp) {
    await writeSetting(tx, CAUGHT_UP_SETTING, true);
  }
  // Until the last page, the outbox is applied again only if this one replaced some of its work.
  const stale = page.more
    ? changedHere !== (await countChangedHere(tx))
    : moved || finished;
  if (stale) {
    await followEarlierInvitations(tx);
    await reapplyOutbox(tx, actor);
  }
  return { news, restored };
}

async function fetchPage({ api, platform }: SyncParts, since: string) {
  const path = `/sync/pull?since=${encodeURIComponent(since)}&order=newest`;
  const asked = platform.now().getTime();
  const page = await api.get<PullReply>(path, 'cursor');
  const answered = platform.now().getTime();
  return { page, skewMs: skewOf(asked, answered, Date.parse(page.serverTime)) };
}

/**
 * Fetches what changed. Each page commits together with its cursor. Never run it during a push.
 * It stops short, with `more`, if `givesWay` says so between two pages.
 */
export async function pullChanges(parts: SyncParts, givesWay = () => false) {
  const { db, actor, notifier } = parts;
  const first = (await readSetting<string>(db.sql, CURSOR_SETTING)) ?? '';
  let [since, restored, more] = [first, false, true];
  let coming = fetchPage(parts, first);
  while (more) {
    const { page, skewMs } = await coming;
    if (since !== first && givesWay()) {
      break;
    }
    if (page.more) {
      coming = fetchPage(parts, page.cursor);
      // Its failure is met when it is awaited.
      coming.catch(() => {});
    }
    if (since !== first) {
      // Each page restarts the screen's reads, which would never finish if the next did not wait for them.
      await db.idle();
    }
    const saved = await db.write(async tx => {
      await noteSkew(tx, skewMs);
      return savePage(tx, page, page.cursor !== since, parts);
    });
    if (saved.news) {
      notifier.notify(actor.memberId, saved.news);
    }
    restored ||= saved.restored;
    ({ cursor: since, more } = page);
  }
  return { moved: since !== first, restored, more };
}
