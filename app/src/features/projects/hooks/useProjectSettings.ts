import { projectType } from '@site-records/domain';
import { useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useMay, useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { setProjectStatus } from '../application/manageProject';

export function useProjectSettings() {
  const { projectId } = useParams<'ProjectSettings'>();
  const device = useDevice();
  const go = useGo();
  const project = useRecord(projectType, projectId);
  const [sheet, setSheet] = useState<'edit' | 'delete' | null>(null);
  const setStatus = useAction(
    async (status: 'active' | 'archived', said: string) => {
      if (project.data) {
        await setProjectStatus(device, project.data, status);
        tell(said);
      }
    },
  );
  return {
    project,
    isAdmin: useMay('edit', projectType),
    sheet,
    setSheet,
    archive: () => setStatus.run('archived', 'Project archived'),
    unarchive: () => setStatus.run('active', 'Project is active again'),
    restore: () =>
      setStatus.run(
        project.data?.wasArchived ? 'archived' : 'active',
        'Project restored',
      ),
    exportIt() {
      setSheet(null);
      go.to('Export', { projectId });
    },
    leave() {
      setSheet(null);
      go.to('Projects');
    },
    back: go.back,
  };
}
