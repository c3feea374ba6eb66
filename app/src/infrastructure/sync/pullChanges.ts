import { asBag, findRecordType, type PullReply } from '@site-records/domain';
import { stopwatch } from '../api/pace';
import { Unreachable } from '../api/serverApi';
import { readSetting, writeSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { hurryFiles } from '../files/uploadOrder';
import { forgetErasedProjects } from '../projects/forgetErased';
import type { LocalRecords } from '../records/localRecords';
import { CLOCK_SKEW_SETTING } from '../records/recordWriter';
import { saveServerRows } from '../records/saveRows';
import { followEarlierInvitations } from './doubleInvitations';
import { forgetRemoved } from './forgetRemoved';
import { newAssignments } from './newAssignments';
import { newLosses } from './newLosses';
import { reapplyOutbox, saveBehindUnsent } from './reapplyOutbox';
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

/** Someone else may have signed a record whose photos are still queued here. */
const awaitingSeals = ({ records }: PullReply) =>
  records.flatMap(({ table, data: record }) => {
    const type = asBag(record).pdfId === null && findRecordType(table);
    return type ? [{ type, record }] : [];
  });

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
  const restored = await noteEpoch(tx, page.epoch, actor.memberId);
  // A first pull names no removals, and a member who was brought back may hold what is no longer theirs.
  const isFirst = !(await readSetting(tx.sql, CURSOR_SETTING));
  const removeAll = page.removeAll || isFirst;
  const removed = await forgetRemoved(tx, { ...page, removeAll }, storage);
  // Applying the whole outbox again for each page would take its square.
  await (page.more ? saveBehindUnsent : saveServerRows)(tx, page.records);
  await forgetErasedProjects(tx, page.records, storage);
  await hurryFiles(tx, awaitingSeals(page));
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
  if (page.more ? removed : moved || finished) {
    await followEarlierInvitations(tx);
    await reapplyOutbox(tx, actor);
  }
  return { news, restored };
}

const wasCut = (error: unknown) =>
  error instanceof Unreachable && error.partWay;

async function fetchPage({ api, link, platform }: SyncParts, since: string) {
  const pace = link.pulls;
  const { size } = pace;
  const limit = size < pace.most ? `&pageBytes=${size}` : '';
  const path = `/sync/pull?since=${encodeURIComponent(since)}&order=newest${limit}`;
  const [asked, elapsed] = [platform.now().getTime(), stopwatch()];
  const page = await api
    .get<PullReply>(path, 'cursor')
    .catch((error: unknown) => {
      if (wasCut(error)) {
        pace.failed(size);
      }
      throw error;
    });
  const answered = platform.now().getTime();
  if (page.more) {
    pace.took(size, elapsed());
  }
  return { page, skewMs: skewOf(asked, answered, Date.parse(page.serverTime)) };
}

/** The link has just carried a page, so a cut is met with a smaller one at once. */
const fetchNextPage = (parts: SyncParts, since: string) =>
  fetchPage(parts, since).catch((error: unknown) => {
    if (wasCut(error)) {
      return fetchPage(parts, since);
    }
    throw error;
  });

/**
 * Fetches what changed. Each page commits together with its cursor. Never run it during a push.
 * It stops short, with `more`, if `givesWay` says so between two pages.
 */
export async function pullChanges(
  parts: SyncParts,
  givesWay = () => false,
  progressed = () => {},
) {
  const { db, actor, notifier, platform } = parts;
  const first = (await readSetting<string>(db.sql, CURSOR_SETTING)) ?? '';
  let [since, restored, more] = [first, false, true];
  let coming = fetchPage(parts, first);
  while (more) {
    const { page, skewMs } = await coming;
    if (since !== first && givesWay()) {
      break;
    }
    if (page.more) {
      progressed();
      coming = platform.whileAwake(() => fetchNextPage(parts, page.cursor));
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
