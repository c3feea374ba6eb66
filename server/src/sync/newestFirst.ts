import {
  chunked,
  grouped,
  linksOf,
  projectType,
  RECORD_TYPES,
  recordTypeOf,
} from '@site-records/domain';
import {
  changesAfter,
  fitting,
  PAGE_RECORDS,
  pageOf,
  type Page,
} from './pages';
import {
  keyOf,
  rowsOf,
  type CompanyScope,
  type RecordRow,
} from '../access/subcontractorReach';

const RECENT_RECORDS = 500;

/** The projects, and what they share: the company, its members and its templates. */
const COMPANY_TABLES = RECORD_TYPES.filter(
  type => !('projectId' in type.fields),
).map(type => type.table);

/** Of two versions of a record, the later in the list is kept. */
const eachOnce = (rows: RecordRow[]) => [
  ...new Map(rows.map(row => [keyOf(row), row])).values(),
];

async function referredTo(company: CompanyScope, rows: RecordRow[]) {
  const links = rows.flatMap(
    row =>
      linksOf(recordTypeOf(row.tableName).fields, JSON.parse(row.data)).records,
  );
  const found: RecordRow[] = [];
  for (const [table, some] of grouped(links, link => link.table)) {
    for (const ids of chunked([...new Set(some.map(link => link.id))])) {
      const named = rowsOf(company)
        .where('tableName', '=', table)
        .where('id', 'in', ids);
      found.push(...(await named.execute()));
    }
  }
  return found;
}

/**
 * A new device's first page: the projects, the latest work and what that refers to, as far as they fit.
 * All of them come again with the history, so nothing depends on what this page holds.
 */
export async function headStart(company: CompanyScope): Promise<Page> {
  const { counter } = await company.trx
    .selectFrom('companies')
    .select('counter')
    .where('id', '=', company.companyId)
    .executeTakeFirstOrThrow();
  if (counter <= PAGE_RECORDS) {
    return changesAfter(company, 0);
  }
  const soFar = rowsOf(company).where('seq', '<=', counter);
  const recent = await pageOf(soFar, 'desc', RECENT_RECORDS);
  const shared = await rowsOf(company)
    .where('tableName', 'in', COMPANY_TABLES)
    .orderBy(eb => eb.fn('octet_length', ['data']))
    .limit(RECENT_RECORDS)
    .execute();
  const rows = eachOnce([
    ...shared.filter(row => row.tableName === projectType.table),
    ...recent.rows,
    ...(await referredTo(company, recent.rows)),
    ...shared,
  ]);
  return {
    rows: fitting(rows, row => Buffer.byteLength(row.data)),
    position: counter,
    historyBelow: counter + 1,
    more: true,
  };
}

/** The next page of history, going back in time, with whatever has changed meanwhile. */
export async function historyPage(
  company: CompanyScope,
  position: number,
  below: number,
): Promise<Page> {
  const older = await pageOf(rowsOf(company).where('seq', '<', below), 'desc');
  // Read second, so that a record that has just left the history by being changed is not missed.
  const changed = await changesAfter(company, position);
  return {
    rows: eachOnce([...older.rows, ...changed.rows]),
    position: changed.position,
    historyBelow: older.more ? older.last : undefined,
    more: older.more || changed.more,
  };
}
