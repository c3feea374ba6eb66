import {
  fileType,
  linksOf,
  memberType,
  RECORD_TYPES,
  recordKey,
  recordTypeOf,
  ROLES,
  chunked,
  type Member,
  type SiteRecord,
  type SubcontractorReach,
} from '@site-records/domain';
import type { Database } from '../storage/database/schema';

/** Where to read one company's records. A ledger entry is one. */
export interface CompanyScope {
  trx: Database;
  companyId: string;
}

/** A stored record, with its data as JSON text. */
export interface RecordRow {
  tableName: string;
  id: string;
  seq: number;
  data: string;
}

/** Tables in which a subcontractor may read records that are not assigned to them. */
const SHARED_TABLES = RECORD_TYPES.filter(
  type => type.forSubcontractor && !type.assignee,
).map(type => type.table);

export const rowsOf = ({ trx, companyId }: CompanyScope) =>
  trx
    .selectFrom('records')
    .select(['tableName', 'id', 'seq', 'data'])
    .where('companyId', '=', companyId);

export const keyOf = (row: RecordRow) => recordKey(row.tableName, row.id);

const assignedTo = (scope: CompanyScope, memberId: string) =>
  rowsOf(scope).where('assigneeId', '=', memberId);

/** The projects that a subcontractor was added to or has a record assigned in, and the records that say so. */
export async function reachOf(scope: CompanyScope, memberId: string) {
  const own = await rowsOf(scope)
    .where('tableName', '=', memberType.table)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const assigned = await assignedTo(scope, memberId)
    .select('projectId')
    .execute();
  const projectIds = new Set((JSON.parse(own.data) as Member).projectIds);
  const grounds = [keyOf(own)];
  for (const row of assigned) {
    if (row.projectId) {
      projectIds.add(row.projectId);
      grounds.push(keyOf(row));
    }
  }
  return { memberId, projectIds, grounds };
}

/** Whether this record, as it now is, gives the subcontractor anything. */
export function concerns(row: RecordRow, reach: SubcontractorReach): boolean {
  const type = recordTypeOf(row.tableName);
  const record = JSON.parse(row.data) as SiteRecord;
  return (
    type.assignee?.(record) === reach.memberId ||
    type.forSubcontractor?.(record, reach) !== undefined
  );
}

async function rowsNamed(scope: CompanyScope, table: string, ids: Set<string>) {
  const rows: RecordRow[] = [];
  for (const some of chunked([...ids])) {
    rows.push(
      ...(await rowsOf(scope)
        .where('tableName', '=', table)
        .where('id', 'in', some)
        .execute()),
    );
  }
  return rows;
}

/** A name and nothing else: never an email in its place. */
function nameOnly(row: RecordRow): RecordRow {
  const { id, displayName, role } = JSON.parse(row.data) as Member;
  const data = JSON.stringify({ id, displayName: displayName || ROLES[role] });
  return { ...row, data };
}

/**
 * All that a subcontractor reads: the parts that the declarations show them, with the files and names on those.
 * `linked` also names files that have yet to arrive.
 */
export async function readVisible(
  scope: CompanyScope,
  reach: SubcontractorReach,
) {
  const shared = await rowsOf(scope)
    .where('tableName', 'in', SHARED_TABLES)
    .where(eb =>
      eb.or([
        eb('projectId', 'is', null),
        eb('tableName', '=', 'project'),
        ...chunked([...reach.projectIds]).map(ids =>
          eb('projectId', 'in', ids),
        ),
      ]),
    )
    .execute();
  const assigned = await assignedTo(scope, reach.memberId).execute();
  // Asked for this order, the database would walk every record of the company.
  const candidates = [...shared, ...assigned].sort((a, b) => a.seq - b.seq);
  const shown: RecordRow[] = [];
  const [fileIds, memberIds] = [new Set<string>(), new Set<string>()];
  for (const row of candidates) {
    const type = recordTypeOf(row.tableName);
    const part = type.forSubcontractor?.(JSON.parse(row.data), reach);
    if (part) {
      shown.push({ ...row, data: JSON.stringify(part) });
      const { files, records } = linksOf(type.fields, part);
      files.forEach(file => fileIds.add(file.id));
      records
        .filter(link => link.table === memberType.table)
        .forEach(link => memberIds.add(link.id));
      if (part.createdBy && type !== memberType) {
        memberIds.add(part.createdBy);
      }
    }
  }
  memberIds.delete(reach.memberId);
  const names = await rowsNamed(scope, memberType.table, memberIds);
  const files = await rowsNamed(scope, fileType.table, fileIds);
  return {
    rows: [...names.map(nameOnly), ...shown, ...files],
    linked: [...fileIds].map(id => recordKey(fileType.table, id)),
  };
}
