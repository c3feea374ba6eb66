import {
  chunked,
  grouped,
  linksOf,
  projectType,
  RECORD_TYPES,
  recordTypeOf,
} from '@site-records/domain';
import {
  eachOnce,
  fitting,
  PAGE_RECORDS,
  pageOf,
  type Feed,
  type FeedRow,
  type PageSize,
} from './feeds';

const RECENT_RECORDS = 500;

/** The projects, and what they share: the company, its members and its templates. */
const COMPANY_TABLES = RECORD_TYPES.filter(
  type => !('projectId' in type.fields),
).map(type => type.table);

const rowsOf = async (feeds: Feed[], narrow: (feed: Feed) => Feed) =>
  (
    await Promise.all(feeds.map(feed => narrow(feed).selectAll().execute()))
  ).flat();

async function referredTo(feeds: Feed[], rows: FeedRow[]) {
  const links = rows.flatMap(
    row =>
      linksOf(recordTypeOf(row.tableName).fields, JSON.parse(row.data)).records,
  );
  const found: FeedRow[] = [];
  for (const [table, some] of grouped(links, link => link.table)) {
    for (const ids of chunked([...new Set(some.map(link => link.id))])) {
      found.push(
        ...(await rowsOf(feeds, feed =>
          feed.where('tableName', '=', table).where('id', 'in', ids),
        )),
      );
    }
  }
  return found;
}

/** Whether there is so much that a new device would otherwise wait for what it needs first. */
export async function needsHeadStart(feeds: Feed[]): Promise<boolean> {
  const firsts = await Promise.all(
    feeds.map(feed =>
      feed
        .select('position')
        .limit(PAGE_RECORDS + 1)
        .execute(),
    ),
  );
  return firsts.flat().length > PAGE_RECORDS;
}

/**
 * A new device's first page: the projects, the latest work and what that refers to, as far as they fit.
 * All of them come again with the older records, so nothing depends on what this page holds.
 */
export async function headStart(
  feeds: Feed[],
  counter: number,
  most: PageSize,
) {
  const recent = await pageOf(feeds, [0, counter], 'desc', {
    ...most,
    records: RECENT_RECORDS,
  });
  const shared = await rowsOf(feeds, feed =>
    feed
      .where('tableName', 'in', COMPANY_TABLES)
      .orderBy(eb => eb.fn('octet_length', ['data']))
      .limit(RECENT_RECORDS),
  );
  const rows = eachOnce([
    ...shared.filter(row => row.tableName === projectType.table),
    ...recent.rows,
    ...(await referredTo(feeds, recent.rows)),
    ...shared,
  ]);
  return fitting(rows, row => Buffer.byteLength(row.data), most);
}
