import { companyType, itpType, projectType } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRecord, useMay } from '../../../hooks/useRecords';
import { useServerContact } from '../../../hooks/useSyncStatus';
import { useGo } from '../../../navigation/useGo';
import { readProjects, type ProjectCounts } from '../application/readProjects';

const GROUPS = {
  active: 'Active',
  archived: 'Archived',
  deleted: 'Recently deleted',
};

type Row = ProjectCounts | { heading: string; count: number };

/** Each group under its heading. Only admins, who can restore them, see deleted projects. */
const inGroups = (all: ProjectCounts[], isAdmin: boolean) =>
  Object.entries(GROUPS).flatMap(([status, heading]): Row[] => {
    const rows = all.filter(row => row.project.status === status);
    return rows.length > 0 && (isAdmin || status !== 'deleted')
      ? [{ heading, count: rows.length }, ...rows]
      : [];
  });

export function useProjectList() {
  const go = useGo();
  const managesProjects = useMay('edit', projectType);
  const contact = useServerContact();
  const projects = useRead(readProjects);
  return {
    projects,
    company: useRecord(companyType, useDevice().account.companyId).data?.name,
    rows: projects.data && inGroups(projects.data, managesProjects),
    showsItps: useMay('read', itpType),
    /** Nothing more arrives until the user does something about it. */
    cutOff: !['online', 'trying', 'offline', 'failing'].includes(contact),
    create: managesProjects ? () => go.to('NewProject') : undefined,
    open: (projectId: string) => go.to('ProjectHome', { projectId }),
    openSettings: (projectId: string) =>
      go.to('ProjectSettings', { projectId }),
  };
}
