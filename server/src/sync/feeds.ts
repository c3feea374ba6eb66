import { MEGABYTE, type Actor } from '@site-records/domain';
import { sql } from 'kysely';
import type { Database } from '../storage/database/schema';

export const PAGE_RECORDS = 2000;

/** The most that a page holds. */
export interface PageSize {
  records: number;
  bytes: number;
}

export const pageSize = (bytes = Infinity): PageSize => ({
  records: PAGE_RECORDS,
  bytes: Math.min(bytes, 2 * MEGABYTE),
});

/** A stored record, with its data as JSON text. */
export interface FeedRow {
  /** The value of the company's counter at which it is due to be sent. */
  position: number;
  tableName: string;
  id: string;
  seq: number;
  data: string;
}

const recordsOf = (
  db: Database,
  companyId: string,
  position = sql<number>`seq`,
) =>
  db
    .selectFrom('records')
    .select([position.as('position'), 'tableName', 'id', 'seq', 'data'])
    .where('companyId', '=', companyId);

/** Only the index by project holds this expression. Given plain `seq`, the database would walk the whole company's records. */
const SEQ_IN_PROJECT = sql<number>`seq + 0`;

const feedOf = (db: Database, rows: ReturnType<typeof recordsOf>) =>
  db.selectFrom(rows.as('feed'));

/** Records that one index finds by position. */
export type Feed = ReturnType<typeof feedOf>;

export const projectsFeed = (
  db: Database,
  companyId: string,
  projectIds: readonly string[],
): Feed =>
  feedOf(
    db,
    recordsOf(db, companyId, SEQ_IN_PROJECT).where(
      'projectId',
      'in',
      projectIds,
    ),
  );

/** What staff read: every record, or those of no project and those of their own. */
export const staffFeeds = (
  db: Database,
  { companyId, projectIds }: Actor,
): Feed[] =>
  projectIds
    ? [
        feedOf(
          db,
          recordsOf(db, companyId, SEQ_IN_PROJECT).where(
            'projectId',
            'is',
            null,
          ),
        ),
        projectsFeed(db, companyId, projectIds),
      ]
    : [feedOf(db, recordsOf(db, companyId))];

/** What is shared with someone, and what was taken from them after `accessAt`. A file that has yet to arrive has the data `null`. */
export const sharedFeed = (
  db: Database,
  { companyId, memberId }: Actor,
  accessAt: number,
): Feed =>
  db.selectFrom(
    db
      .selectFrom('shares')
      .leftJoin('records', join =>
        join
          .onRef('records.companyId', '=', 'shares.companyId')
          .onRef('records.tableName', '=', 'shares.tableName')
          .onRef('records.id', '=', 'shares.id'),
      )
      .select(eb => [
        'shares.seq as position',
        'shares.tableName',
        'shares.id',
        eb.fn.coalesce('records.seq', eb.lit(0)).as('seq'),
        eb.fn.coalesce('records.data', eb.val('null')).as('data'),
      ])
      .where('shares.companyId', '=', companyId)
      .where('memberId', '=', memberId)
      .where(eb => eb('held', '=', 1).or('shares.seq', '>', accessAt))
      .as('feed'),
  );

/** The first items that fit on a page, and always at least one. */
export function fitting<T>(
  items: T[],
  bytesOf: (item: T) => number,
  most: PageSize,
): T[] {
  let bytes = 0;
  return items
    .slice(0, most.records)
    .filter((item, i) => (bytes += bytesOf(item)) <= most.bytes || i === 0);
}

/** The first page of the feeds' rows above `after` and up to `upTo`, in this order of position. Only the rows that fit are read. */
export async function pageOf(
  feeds: readonly Feed[],
  [after, upTo]: [number, number],
  order: 'asc' | 'desc',
  most: PageSize,
) {
  const sign = order === 'asc' ? 1 : -1;
  const inOrder = <T extends { position: number }>(lists: T[][]) =>
    lists.flat().sort((a, b) => sign * (a.position - b.position));
  const within = (above: number, atMost: number) =>
    feeds.map(feed =>
      feed.where('position', '>', above).where('position', '<=', atMost),
    );
  const sizes = inOrder(
    await Promise.all(
      within(after, upTo).map(feed =>
        feed
          .select(eb => [
            'position',
            eb.fn<number>('octet_length', ['data']).as('bytes'),
          ])
          .orderBy('position', order)
          .limit(most.records + 1)
          .execute(),
      ),
    ),
  );
  const taken = fitting(sizes, size => size.bytes, most);
  const last = taken.at(-1)?.position;
  if (last === undefined) {
    return { rows: [], last, more: false };
  }
  // A row that is rewritten between the two queries moves past `upTo`, to a later pull.
  const page = order === 'asc' ? within(after, last) : within(last - 1, upTo);
  const rows: FeedRow[] = inOrder(
    await Promise.all(page.map(feed => feed.selectAll().execute())),
  );
  return { rows, last, more: taken.length < sizes.length };
}

/** Of two versions of a record, the later in the list is kept. */
export const eachOnce = (rows: FeedRow[]) => [
  ...new Map(rows.map(row => [`${row.tableName}/${row.id}`, row])).values(),
];
