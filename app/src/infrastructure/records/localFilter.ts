import {
  keyColumn,
  WITHDRAWN,
  type RecordFilter,
  type RecordType,
} from '@site-records/domain';
import { and, between, eq, inArray, isNull, sql } from 'drizzle-orm';
import { among } from '../database/among';
import { recordRows } from '../database/schema';

/** One key, no key, any of several, or a range with both its ends. */
type KeyMatch =
  string | null | readonly string[] | { from: string; to: string };

interface TextSearch {
  /** Each of its words must be found. */
  text: string;
  fields: readonly string[];
  /** Fields such as a reference, in which a short word would turn up by chance. Only longer words look there. */
  codeFields?: readonly string[];
}

export interface LocalFilter<Index extends string = string> extends Omit<
  RecordFilter,
  'by'
> {
  by?: { [Name in Index]?: KeyMatch };
  ids?: readonly string[];
  /** No index serves this, so each record that the rest of the filter lets through is looked into. */
  search?: TextSearch;
  /** Leaves out records whose `locationId` is another. Release 0.1.0 stored none. No index serves this either. */
  mayBeAt?: readonly string[];
}

/** A record as the user sees it. */
export const shownJson = sql<string>`coalesce(${recordRows.local}, ${recordRows.server})`;

export const keyOf = (type: RecordType, index: string) =>
  recordRows[keyColumn(type, index)];

/** A GLOB pattern, since SQLite's LIKE ignores the case of A to Z alone. A 4 finds Lot 4 and Lot 41, but not Lot 14. */
export function holding(word: string): string {
  const letters = [...word].map(letter => {
    const [lower, upper] = [letter.toLowerCase(), letter.toUpperCase()];
    return lower !== upper || '*?['.includes(letter)
      ? `[${lower}${upper}]`
      : letter;
  });
  return `*${/^\d/.test(word) ? '[^0-9]' : ''}${letters.join('')}*`;
}

const SHORT_WORD = 3;

const hasWords = ({ text, fields, codeFields = [] }: TextSearch) =>
  (text.match(/\S+/g) ?? []).map(word => {
    const names =
      word.length > SHORT_WORD ? [...fields, ...codeFields] : fields;
    const values = names.map(
      name => sql`' ' || coalesce(${shownJson} ->> ${name}, '')`,
    );
    return sql`${sql.join(values, sql` || `)} glob ${holding(word)}`;
  });

function hasKey(column: ReturnType<typeof keyOf>, match: KeyMatch) {
  if (match === null) {
    return isNull(column);
  }
  if (typeof match === 'string') {
    return eq(column, match);
  }
  return 'from' in match
    ? between(column, match.from, match.to)
    : among(column, match);
}

function isWithdrawn({ withdrawn }: LocalFilter) {
  const { status } = recordRows;
  if (withdrawn === 'also') {
    return undefined;
  }
  return withdrawn ? eq(status, WITHDRAWN) : sql`${status} is not ${WITHDRAWN}`;
}

/** The condition on `recordRows` that a filter stands for. */
export function matching(type: RecordType, filter: LocalFilter) {
  const { projectId, by = {}, ids, statuses, search, mayBeAt } = filter;
  const keys = Object.entries(by).flatMap(([index, match]) =>
    match === undefined ? [] : [{ column: keyOf(type, index), match }],
  );
  // The plus keeps SQLite off the index by project, which would walk the whole job.
  const narrower = ids || keys.some(({ match }) => match instanceof Object);
  const project = narrower
    ? sql`+${recordRows.projectId}`
    : sql`${recordRows.projectId}`;
  return and(
    eq(recordRows.table, type.table),
    projectId === undefined ? undefined : eq(project, projectId),
    ids && among(recordRows.id, ids),
    ...keys.map(({ column, match }) => hasKey(column, match)),
    statuses && inArray(recordRows.status, [...statuses]),
    type.withdrawable || filter.withdrawn ? isWithdrawn(filter) : undefined,
    mayBeAt &&
      among(sql`coalesce(${shownJson} ->> 'locationId', '')`, ['', ...mayBeAt]),
    ...(search ? hasWords(search) : []),
  );
}
