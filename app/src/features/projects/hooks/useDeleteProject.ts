import { field, RESTORE_DAYS, type Project } from '@site-records/domain';
import { tell } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { deleteProject } from '../application/manageProject';

const fields = { typedName: field.text('Project name') };

export function useDeleteProject(project: Seen<Project>, onDone: () => void) {
  const device = useDevice();
  return useFieldsForm({
    fields,
    initial: { typedName: '' },
    async onSubmit({ typedName }) {
      await deleteProject(device, project, typedName);
      tell(`Deleted. It can be restored for ${RESTORE_DAYS} days.`);
      onDone();
    },
  });
}
