import {
  namesProject,
  projectType,
  refuse,
  type Project,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { Seen } from '../../../infrastructure/records/localRecords';

export type ProjectBasics = Pick<
  Project,
  'name' | 'siteAddress' | 'startDate' | 'timeZone'
>;

/** Making a deleted project active restores it. */
export const setProjectStatus = (
  { writer }: Device,
  seen: Seen<Project>,
  status: 'active' | 'archived',
) => writer.update(projectType, seen, { status });

export async function deleteProject(
  { writer }: Device,
  seen: Seen<Project>,
  typedName: string,
): Promise<void> {
  if (!namesProject(typedName, seen)) {
    throw refuse.invalid(`To delete it, type its name: ${seen.name}`);
  }
  await writer.update(projectType, seen, { status: 'deleted' });
}
