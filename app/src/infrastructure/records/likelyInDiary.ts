import {
  diaryDayType,
  notInDiary,
  parseRecord,
  RECORD_TYPES,
  recordTypeOf,
  type RecordType,
  type RecordWrite,
} from '@site-records/domain';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { among } from '../database/among';
import { recordRows } from '../database/schema';
import { shownJson } from './localFilter';
import type { LocalRecords } from './localRecords';

const MOST_RECORDS = 60;
const MOST_WORDS = 6;

const SOURCES = RECORD_TYPES.filter(
  type => type.diary !== notInDiary || type === diaryDayType,
);

const tablesOf = (types: readonly RecordType[]) =>
  types.map(type => type.table);

const holds = (text: string) =>
  sql`(${shownJson} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} escape '\\')`;

/** A number would turn up by chance inside ids and times, so it must start a word. */
const holdsWord = (word: string) =>
  /^[\da-f-]+$/i.test(word)
    ? sql`(${holds(` ${word}`)} or ${holds(`"${word}`)})`
    : holds(word);

/**
 * The records whose stored text holds the most of a query's words, with their parts, such as an ITP's stages.
 * SQLite picks them, so no other is parsed. It is only a first guess: an entry also has words that its record does not.
 */
export async function likelyInDiary(
  records: LocalRecords,
  projectId: string,
  query: string,
): Promise<RecordWrite[]> {
  const words = query.match(/\S+/g)?.slice(0, MOST_WORDS);
  if (!words) {
    return [];
  }
  const db = records.reading(...tablesOf(SOURCES));
  const { row, table, id, createdAt, key1 } = recordRows;
  const held = sql<number>`${sql.join(words.map(holdsWord), sql` + `)}`.as(
    'held',
  );
  const ranked = await db
    .select({ row, id, held })
    .from(recordRows)
    .where(
      and(
        inArray(table, tablesOf(SOURCES)),
        eq(recordRows.projectId, projectId),
      ),
    )
    .orderBy(desc(held), desc(createdAt))
    .limit(MOST_RECORDS);
  const best = ranked.filter(one => one.held > 0);
  const shown = () => db.select({ table, json: shownJson }).from(recordRows);
  const parts = tablesOf(SOURCES.filter(type => type.partOf));
  const rows = await shown()
    .where(
      inArray(
        row,
        best.map(one => one.row),
      ),
    )
    .union(
      shown().where(
        and(
          inArray(table, parts),
          among(
            key1,
            best.map(one => one.id),
          ),
        ),
      ),
    );
  return rows.map(one => {
    const type = recordTypeOf(one.table);
    return { type, record: parseRecord(type, one.json) };
  });
}
