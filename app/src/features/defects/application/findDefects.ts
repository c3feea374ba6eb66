import { defectType, isDefectOverdue } from '@site-records/domain';
import type { LocalFilter } from '../../../infrastructure/records/localFilter';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** Newest first. With `todays`, each site's date by its project's id, only those that are overdue. */
export async function findDefects(
  records: LocalRecords,
  limit: number,
  filter: LocalFilter<'assignee'>,
  todays: Record<string, string> | null,
) {
  if (!todays) {
    return records.newest(defectType, filter, limit);
  }
  return (await records.list(defectType, filter))
    .filter(defect => isDefectOverdue(defect, todays[defect.projectId] ?? ''))
    .reverse()
    .slice(0, limit);
}
