import { fileType } from '../files';
import { projectType } from '../projects';
import { linksOf, type RecordWrite } from '../records';
import { findRecordType } from '../registry';
import { conflictType, type Conflict } from '../sync';
import { companyType, memberType } from '../team';
import { siteDate } from '../time';
import { projectIdOf, type Catalogue } from './catalogue';
import { leavesOf } from './values';

/** The first and last of the site's days. Null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export interface ArchiveScope extends DateRange {
  /** Null for every project, and all of the company's own records too. */
  projectId: string | null;
}

export const isWithin = ({ from, to }: DateRange, date: string) =>
  (from ?? date) <= date && date <= (to ?? date);

/** Whether any of a record's dates and times falls in the range. */
function touches(range: DateRange, one: RecordWrite, timeZone: string) {
  const at = (instant: string) => isWithin(range, siteDate(instant, timeZone));
  return (
    (range.from === null && range.to === null) ||
    at(one.record.createdAt) ||
    leavesOf(one.type.fields, one.record).some(
      ({ field: { is }, value }) =>
        (is.shape.kind === 'instant' && at(String(value))) ||
        (is.shape.kind === 'date' && isWithin(range, String(value))),
    )
  );
}

function holdsSecret({ type, record }: RecordWrite): boolean {
  const { table, path } = record as Conflict;
  return (
    type === conflictType && !!findRecordType(table)?.fields[path]?.is.secret
  );
}

/** The records in scope, with every record and file that they refer to. Oldest first. */
export function selectRecords(
  catalogue: Catalogue,
  scope: ArchiveScope,
): RecordWrite[] {
  const inScope = (one: RecordWrite) =>
    scope.projectId === null || projectIdOf(one) === scope.projectId;
  const chosen = new Set(
    catalogue.all.filter(
      one =>
        one.type === companyType ||
        (inScope(one) &&
          !holdsSecret(one) &&
          (one.type === projectType ||
            touches(scope, one, catalogue.zoneOf(one)))),
    ),
  );
  // A set's loop also visits what is added during it.
  for (const one of chosen) {
    const { records, files } = linksOf(one.type.fields, one.record);
    for (const other of [
      catalogue.parentOf(one),
      catalogue.find(memberType.table, one.record.createdBy),
      ...records.map(link => catalogue.find(link.table, link.id)),
      ...files.map(link => catalogue.find(fileType.table, link.id)),
    ]) {
      if (other && (inScope(other) || projectIdOf(other) === null)) {
        chosen.add(other);
      }
    }
  }
  return [...chosen].sort(({ record: a }, { record: b }) =>
    (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt)
      ? -1
      : 1,
  );
}
