import { companyType } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRecord, useRole } from '../../../hooks/useRecords';
import { useCaughtUp } from '../../../hooks/useSyncStatus';
import { useGo } from '../../../navigation/useGo';
import { readProjects } from '../application/readProjects';

export function useProjectList() {
  const go = useGo();
  const projects = useRead(readProjects);
  return {
    projects,
    company: useRecord(companyType, useDevice().account.companyId).data?.name,
    activeCount:
      projects.data?.filter(row => row.project.status !== 'archived').length ??
      0,
    caughtUp: useCaughtUp(),
    create: useRole() === 'admin' ? () => go.to('NewProject') : undefined,
    open: (projectId: string) => go.to('ProjectHome', { projectId }),
  };
}
