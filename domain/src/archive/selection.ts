import { fileType } from '../files';
import { projectType, type Project } from '../projects';
import { linksOf, type RecordWrite } from '../records';
import { findRecordType } from '../registry';
import { conflictType, type Conflict } from '../sync';
import { companyType, memberType } from '../team';
import { siteDate } from '../time';
import { inBatches, type Pause } from './batches';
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

function neededBy(catalogue: Catalogue, { type, record }: RecordWrite) {
  const { records, files } = linksOf(type.fields, record);
  return [
    catalogue.find(memberType.table, record.createdBy),
    catalogue.findAnywhere(type.partOf?.(record) ?? ''),
    ...records.map(({ table, id }) => catalogue.find(table, id)),
    ...files.map(({ id }) => catalogue.find(fileType.table, id)),
  ];
}

/** The records in scope, with every record and file that they refer to. */
export async function selectRecords(
  all: readonly RecordWrite[],
  { catalogue, projects }: { catalogue: Catalogue; projects: Project[] },
  scope: ArchiveScope,
  pause: Pause,
): Promise<RecordWrite[]> {
  const zones = new Map<string | null, string>([
    [null, catalogue.homeZone],
    ...projects.map(({ id, timeZone }) => [id, timeZone] as const),
  ]);
  const allDates = scope.from === null && scope.to === null;
  function isAskedFor(one: RecordWrite) {
    const projectId = projectIdOf(one);
    const zone = zones.get(projectId);
    return (
      one.type === companyType ||
      (!!zone &&
        (scope.projectId ?? projectId) === projectId &&
        !holdsSecret(one) &&
        (allDates || one.type === projectType || touches(scope, one, zone)))
    );
  }
  const chosen = new Set<RecordWrite>();
  function choose(one: RecordWrite | undefined) {
    if (one && !chosen.has(one) && zones.has(projectIdOf(one))) {
      chosen.add(one);
      waiting.push(one);
    }
  }
  const waiting: RecordWrite[] = [];
  for await (const batch of inBatches(all, pause)) {
    batch.filter(isAskedFor).forEach(choose);
    for (let one; (one = waiting.pop());) {
      neededBy(catalogue, one).forEach(choose);
    }
  }
  return [...chosen];
}
