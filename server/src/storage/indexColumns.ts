import {
  indexKeys,
  indexLayout,
  parseRecord,
  RECORD_TYPES,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import type { Database } from './database/schema';

/** The columns that a record is found by. */
export function indexColumns(type: RecordType, record: SiteRecord) {
  const { projectId, key1, key2, key3 } = indexKeys(type, record);
  const times = type
    .diary(record)
    .map(event => event.at)
    .sort();
  return {
    projectId,
    key1,
    key2,
    key3,
    assigneeId: type.grants?.subcontractor?.onlyFor?.(record) ?? null,
    firstAt: times[0] ?? null,
    lastAt: times.at(-1) ?? null,
  };
}

const PAGE = 500;

async function reindex(db: Database, companyId: string, type: RecordType) {
  const its = { companyId, tableName: type.table };
  let page: { id: string; data: string }[] = [];
  do {
    page = await db
      .selectFrom('records')
      .select(['id', 'data'])
      .where(eb => eb.and(its))
      .where('id', '>', page.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(PAGE)
      .execute();
    for (const { id, data } of page) {
      await db
        .updateTable('records')
        .set(indexColumns(type, parseRecord(type, data)))
        .where(eb => eb.and({ ...its, id }))
        .execute();
    }
  } while (page.length === PAGE);
}

/** Fills the index columns of each type whose indexes are not those that its records were stored with. */
export async function reindexRecords(db: Database): Promise<void> {
  const name = 'indexLayouts';
  await db.transaction().execute(async trx => {
    // Writing the row first makes servers that start together take turns.
    const { value } = await trx
      .insertInto('installation')
      .values({ name, value: '{}' })
      .onConflict(row => row.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow();
    const layouts: Record<string, string> = JSON.parse(value);
    const companies = await trx.selectFrom('companies').select('id').execute();
    for (const type of RECORD_TYPES) {
      if (layouts[type.table] !== indexLayout(type)) {
        for (const company of companies) {
          await reindex(trx, company.id, type);
        }
        layouts[type.table] = indexLayout(type);
      }
    }
    await trx
      .updateTable('installation')
      .set({ value: JSON.stringify(layouts) })
      .where('name', '=', name)
      .execute();
  });
}
