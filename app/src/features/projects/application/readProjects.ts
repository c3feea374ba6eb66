import {
  defectType,
  itpType,
  projectType,
  UNCLOSED_DEFECTS,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** Every project with its counts, by name. */
export async function readProjects(records: LocalRecords) {
  const projects = await records.list(projectType);
  const rows = await Promise.all(
    projects.map(async project => ({
      project,
      openDefects: await records.count(defectType, {
        projectId: project.id,
        statuses: UNCLOSED_DEFECTS,
      }),
      openItps: await records.count(itpType, {
        projectId: project.id,
        statuses: ['open'],
      }),
    })),
  );
  return rows.sort((a, b) => a.project.name.localeCompare(b.project.name));
}

export type ProjectCounts = Awaited<ReturnType<typeof readProjects>>[number];
