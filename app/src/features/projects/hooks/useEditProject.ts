import { projectType, type Project } from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { editProject, type ProjectBasics } from '../application/manageProject';

export function useEditProject(project: Seen<Project>, onSaved: () => void) {
  const device = useDevice();
  const [seen] = useState(project);
  const { id, name, siteAddress, startDate, timeZone } = seen;
  return useDraftForm<ProjectBasics>(`project ${id}`, {
    fields: projectType.fields,
    initial: { name, siteAddress, startDate, timeZone },
    onSubmit: details => editProject(device, seen, details).then(onSaved),
  });
}
