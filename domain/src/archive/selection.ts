import { fileType } from '../files';
import { projectType, type Project } from '../projects';
import { linksOf, type RecordWrite } from '../records';
import { findRecordType, RECORD_TYPES } from '../registry';
import { conflictType, type Conflict } from '../sync';
import { companyType } from '../team';
import { siteDate } from '../time';
import { projectIdOf } from './catalogue';
import {
  creatorOf,
  isOfProject,
  parentRefs,
  type RecordCache,
  type Ref,
} from './recordCache';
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

function neededBy(one: RecordWrite): Ref[] {
  const { records, files } = linksOf(one.type.fields, one.record);
  return [
    creatorOf(one),
    ...parentRefs(one),
    ...records.map(({ table, id }): Ref => [table, id]),
    ...files.map(({ id }): Ref => [fileType.table, id]),
  ];
}

/** The records in scope, with every record and file that they refer to, in batches. One may come more than once. */
export async function* selectRecords(
  cache: RecordCache,
  projects: readonly Project[],
  scope: ArchiveScope,
) {
  const zones = new Map<string | null, string>([
    [null, cache.homeZone],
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
  const takenWhole = new Set(
    allDates ? RECORD_TYPES.filter(isOfProject).map(type => type.table) : [],
  );
  for (const type of RECORD_TYPES) {
    for await (const page of cache.pages(type)) {
      const asked = new Set<string>();
      let chosen = page.filter(isAskedFor);
      while (chosen.length > 0) {
        yield chosen;
        const needed = chosen
          .flatMap(neededBy)
          .filter(([table]) => !takenWhole.has(table));
        chosen = (await cache.find(needed, asked)).filter(one =>
          zones.has(projectIdOf(one)),
        );
      }
    }
  }
}
