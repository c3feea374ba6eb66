import {
  isStaff,
  memberType,
  projectType,
  refuse,
  type Actor,
  type PullQuery,
  type PullReply,
} from '@site-records/domain';
import { currentActor, projectAccessOf } from '../access/projectAccess';
import type { ServerContext } from '../context';
import type { Database } from '../storage/database/schema';
import { cursorText, parseCursor, type Cursor } from './cursor';
import {
  eachOnce,
  pageOf,
  pageSize,
  projectsFeed,
  sharedFeed,
  staffFeeds,
  type FeedRow,
  type PageSize,
} from './feeds';
import { headStart, needsHeadStart } from './headStart';
import { sharedParts } from './sharedParts';

/** Who is pulling, and the counter's value up to which this pull reads. */
interface Puller {
  db: Database;
  actor: Actor;
  counter: number;
  most: PageSize;
}

interface Page extends Partial<Pick<PullReply, 'removed' | 'removedProjects'>> {
  rows: FeedRow[];
  next: Cursor;
  more: boolean;
  gained?: boolean;
}

async function readPuller(
  { db, ledger }: ServerContext,
  { companyId, memberId }: Actor,
  most: PageSize,
): Promise<Puller> {
  const { counter } = await db
    .selectFrom('companies')
    .select('counter')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  // Read second, so that no page passes a change of access without the access that it gave.
  const member = await ledger.read(companyId).get(memberType, memberId);
  if (!member) {
    throw refuse.signedOut();
  }
  return { db, counter, most, actor: await currentActor(db, member) };
}

async function sharedPage(
  { db, actor, counter, most }: Puller,
  cursor: Cursor,
): Promise<Page> {
  const feed = sharedFeed(db, actor, cursor.accessAt);
  const page = await pageOf([feed], [cursor.position, counter], 'asc', most);
  return {
    ...(await sharedParts(db, actor, eachOnce(page.rows))),
    next: { ...cursor, position: page.last ?? cursor.position },
    more: page.more,
  };
}

/** What changed in their projects, with a page of any older records that they have yet to be sent. */
async function staffPage(
  { db, actor, counter, most }: Puller,
  cursor: Cursor,
): Promise<Page> {
  const access = await projectAccessOf(db, actor);
  const news = access.filter(
    ({ seq }) => seq > cursor.accessAt && seq <= counter,
  );
  const lost = news.filter(row => !row.held).map(row => row.projectId);
  const gained = lost.length < news.length;
  const backfill = gained
    ? {
        below: cursor.position + 1,
        gainedAfter: cursor.backfill?.gainedAfter ?? cursor.accessAt,
      }
    : cursor.backfill;

  const feeds = staffFeeds(db, actor);
  const since = backfill?.gainedAfter ?? 0;
  const gainedIds = access
    .filter(row => row.held && row.seq > since)
    .map(row => row.projectId);
  const older =
    backfill &&
    (await pageOf(
      since ? [projectsFeed(db, actor.companyId, gainedIds)] : feeds,
      [0, backfill.below - 1],
      'desc',
      most,
    ));
  const changed = await pageOf(feeds, [cursor.position, counter], 'asc', most);
  const below = older?.more ? older.last : undefined;
  return {
    rows: eachOnce([...(older?.rows ?? []), ...changed.rows]),
    removed: lost.map(id => ({ table: projectType.table, id })),
    removedProjects: lost,
    gained,
    next: {
      ...cursor,
      position: changed.last ?? cursor.position,
      accessAt: Math.max(cursor.accessAt, ...news.map(row => row.seq)),
      backfill: below ? { below, gainedAfter: since } : undefined,
    },
    more: changed.more || !!below,
  };
}

async function newestFirst(puller: Puller, cursor: Cursor): Promise<Page> {
  const { db, actor, counter, most } = puller;
  const feeds = staffFeeds(db, actor);
  if (!(await needsHeadStart(feeds))) {
    return staffPage(puller, cursor);
  }
  const backfill = { below: counter + 1, gainedAfter: 0 };
  return {
    rows: await headStart(feeds, counter, most),
    next: { ...cursor, position: counter, backfill },
    more: true,
  };
}

/** The JSON text of a PullReply. It only reads, and staff's records are passed on without being parsed. */
export async function pullPage(
  context: ServerContext,
  asking: Actor,
  { since, order, pageBytes }: PullQuery,
): Promise<string> {
  const { epoch } = context.installation;
  const puller = await readPuller(context, asking, pageSize(pageBytes));
  const view = isStaff(puller.actor) ? 'all' : 'shared';
  const given = parseCursor(since);
  const sameView = given?.view === view;
  // A device that starts with nothing has nothing to lose. After a restore it may have.
  const accessAt = sameView ? 0 : puller.counter;
  const cursor: Cursor =
    sameView && given.epoch === epoch
      ? given
      : { epoch, view, position: 0, accessAt };
  const staffs = order === 'newest' && !given ? newestFirst : staffPage;
  const page = await (view === 'all' ? staffs : sharedPage)(puller, cursor);

  const records = page.rows.map(
    ({ tableName: table, id, seq, data }) =>
      `${JSON.stringify({ table, id, seq }).slice(0, -1)},"data":${data}}`,
  );
  const rest: Omit<PullReply, 'records'> = {
    removed: page.removed ?? [],
    removedProjects: page.removedProjects ?? [],
    removeAll: given?.view === 'all' && !sameView,
    widened: (given?.view === 'shared' && !sameView) || !!page.gained,
    cursor: cursorText(page.next),
    more: page.more,
    epoch,
    serverTime: new Date().toISOString(),
  };
  return `{"records":[${records.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
