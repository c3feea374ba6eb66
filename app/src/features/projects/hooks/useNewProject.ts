import { projectType, siteDate } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNow } from '../../../hooks/useNow';
import { deviceTimeZone } from '../../../infrastructure/deviceTimeZone';
import { useGo } from '../../../navigation/useGo';
import { createProject } from '../application/createProject';
import type { ProjectBasics } from '../application/manageProject';

export function useNewProject() {
  const device = useDevice();
  const { back } = useGo();
  const timeZone = deviceTimeZone();
  const form = useDraftForm<ProjectBasics>('new project', {
    fields: projectType.fields,
    initial: {
      name: '',
      siteAddress: '',
      startDate: siteDate(useNow(), timeZone),
      timeZone,
    },
    async onSubmit(project) {
      await createProject(device, project);
      back();
    },
  });
  return { form, back };
}
