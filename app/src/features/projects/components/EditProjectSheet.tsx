import type { Project } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useEditProject } from '../hooks/useEditProject';
import { ProjectFields } from './ProjectFields';

interface Props {
  project: Seen<Project>;
  onClose(): void;
}

export function EditProjectSheet({ project, onClose }: Props) {
  const form = useEditProject(project, onClose);
  return (
    <Sheet
      title="Edit details"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save project" />}
    >
      <DraftNotice form={form} />
      <ProjectFields form={form} />
      <FormField form={form} name="client" />
      <FormField
        form={form}
        name="contractNumber"
        hint="The client and contract number head every PDF from now on."
      />
    </Sheet>
  );
}
