import { FormScreen } from '../../../components/FormScreen';
import { ProjectFields } from '../components/ProjectFields';
import { useNewProject } from '../hooks/useNewProject';

export function NewProjectScreen() {
  const { form, back } = useNewProject();
  return (
    <FormScreen
      title="New project"
      onBack={back}
      form={form}
      submitLabel="Create project"
    >
      <ProjectFields form={form} />
    </FormScreen>
  );
}
