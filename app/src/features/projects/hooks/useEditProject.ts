import { projectType, type Project } from '@site-records/domain';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import type { ProjectBasics } from '../application/manageProject';

export function useEditProject(project: Seen<Project>, onSaved: () => void) {
  const { writer } = useDevice();
  const { id, name, siteAddress, startDate, timeZone, client, contractNumber } =
    project;
  return useChangesForm<
    ProjectBasics & Pick<Project, 'client' | 'contractNumber'>
  >(`project ${id}`, {
    fields: projectType.fields,
    seen: { name, siteAddress, startDate, timeZone, client, contractNumber },
    seq: project.seq,
    onSave: ({ changed, seq }) =>
      writer.update(projectType, { id, seq }, changed).then(onSaved),
  });
}
