import {
  failedItems,
  itpSummaryId,
  itpSummaryType,
  lotKey,
  registerPlace,
  type ItpSummary,
} from '@site-records/domain';
import {
  and,
  asc,
  between,
  desc,
  eq,
  gte,
  inArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { among } from '../../../infrastructure/database/among';
import { recordRows } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  isLine,
  readConflictedStages,
  readLines,
  standingsOf,
  valueOf,
  type ItpStanding,
} from './readItps';

const { row, status, createdAt, parentKey: place } = recordRows;

/** A project's ITPs, newest first; or with a template, its register in lot order. */
export interface ItpScope {
  projectId: string;
  templateId?: string;
  search?: string;
}

const STATUSES = {
  all: [
    'open',
    'open_failed',
    'held',
    'held_failed',
    'complete',
    'complete_failed',
  ],
  open: ['open', 'open_failed', 'held', 'held_failed'],
  hold: ['held', 'held_failed'],
  failed: ['open_failed', 'held_failed', 'complete_failed'],
  complete: ['complete', 'complete_failed'],
  withdrawn: ['withdrawn'],
} satisfies Record<string, ItpSummary['status'][]>;

export type ItpFilter = keyof typeof STATUSES;

const passes = (filter: ItpFilter) => inArray(status, STATUSES[filter]);

/** A GLOB pattern, since SQLite's LIKE ignores the case of A to Z alone. A 4 finds Lot 4 and Lot 41, but not Lot 14. */
function holding(word: string): string {
  const letters = [...word].map(letter => {
    const [lower, upper] = [letter.toLowerCase(), letter.toUpperCase()];
    return lower !== upper || '*?['.includes(letter)
      ? `[${lower}${upper}]`
      : letter;
  });
  return `*${/^\d/.test(word) ? '[^0-9]' : ''}${letters.join('')}*`;
}

function matches(word: string) {
  const text = sql`' ' || ${valueOf('location')} || ' ' || ${valueOf('name')}`;
  // A short word, such as the 4 of "Lot 4", would turn up in references by chance.
  return word.length > 3
    ? sql`${text} || ' ' || ${valueOf('reference')} glob ${holding(word)}`
    : sql`${text} glob ${holding(word)}`;
}

function within({ projectId, templateId, search = '' }: ItpScope) {
  const start =
    templateId && registerPlace({ projectId, templateId, location: '' });
  return and(
    start
      ? between(place, start, `${start}\u{10ffff}`)
      : eq(recordRows.projectId, projectId),
    ...(search.match(/\S+/g) ?? []).map(matches),
  );
}

function readInOrder(
  records: LocalRecords,
  scope: ItpScope,
  narrowed: SQL | undefined,
  limit: number,
) {
  const where = and(within(scope), narrowed);
  if (scope.templateId) {
    return readLines(records, where, [asc(place), asc(createdAt)], limit);
  }
  // The index alone says how far back to read. Lots that were started together then go in lot order.
  const times = records
    .reading()
    .select({ createdAt })
    .from(recordRows)
    .where(and(isLine, where))
    .orderBy(desc(createdAt))
    .limit(limit);
  return readLines(
    records,
    and(where, gte(createdAt, sql`(select min(createdAt) from ${times})`)),
    [desc(createdAt), asc(place)],
    limit,
  );
}

/** Only on a lot where an item failed, or that had a conflict, can a failure be outstanding. */
async function findFailed(records: LocalRecords, scope: ItpScope) {
  const unseen = (await readConflictedStages(records, scope.projectId))
    .filter(stage => stage.unseenFails.length > 0)
    .map(stage => itpSummaryId(stage.itpId));
  const unseenRows = records
    .reading()
    .select({ row })
    .from(recordRows)
    .where(and(isLine, among(recordRows.id, unseen)));
  const places = records
    .reading()
    .select({ place })
    .from(recordRows)
    .where(
      and(
        isLine,
        within({ ...scope, search: '' }),
        or(passes('failed'), inArray(row, unseenRows)),
      ),
    );
  const suspect = and(passes('all'), inArray(place, places));
  const itps = await standingsOf(
    records,
    await readInOrder(records, scope, suspect, EVERY_ITP),
  );
  return itps.filter(itp => failedItems(itp.outstanding).length > 0);
}

/** As a limit. */
export const EVERY_ITP = -1;

/** How the first ITPs in scope stand. */
export const findItps = async (
  records: LocalRecords,
  limit: number,
  scope: ItpScope,
  filter: ItpFilter,
): Promise<ItpStanding[]> =>
  filter === 'failed'
    ? findFailed(records, scope)
    : standingsOf(
        records,
        await readInOrder(records, scope, passes(filter), limit),
      );

/** How many pass each filter, and how many lots they are on. */
export async function countItps(records: LocalRecords, scope: ItpScope) {
  const itps = (filter: ItpFilter) =>
    sql<number>`count(*) filter (where ${passes(filter)})`;
  const lots = (filter: ItpFilter) =>
    scope.templateId
      ? sql<number>`count(distinct ${place}) filter (where ${passes(filter)})`
      : itps(filter);
  const [counts] = await records
    .reading(itpSummaryType.table)
    .select({
      all: itps('all'),
      open: itps('open'),
      hold: itps('hold'),
      complete: itps('complete'),
      withdrawn: itps('withdrawn'),
      lots: lots('all'),
      openLots: lots('open'),
    })
    .from(recordRows)
    .where(and(isLine, within(scope)));
  return (
    counts && { ...counts, failed: (await findFailed(records, scope)).length }
  );
}

/** The `lotKey` of each lot that already has an ITP on this template. */
export async function readStartedLots(
  records: LocalRecords,
  scope: Required<Omit<ItpScope, 'search'>>,
): Promise<string[]> {
  const rows = scope.templateId
    ? await records
        .reading(itpSummaryType.table)
        .select({ location: valueOf('location') })
        .from(recordRows)
        .where(and(isLine, within(scope), passes('all')))
    : [];
  return rows.map(({ location }) => lotKey(location));
}
