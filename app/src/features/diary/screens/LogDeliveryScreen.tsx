import type { Project } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { WaitingScreen } from '../../../components/Waiting';
import { useDeliveryProject, useLogDelivery } from '../hooks/useDelivery';

function DeliveryForm({ project }: { project: Project }) {
  const { form, back } = useLogDelivery(project);
  return (
    <FormScreen
      title="Log delivery"
      subtitle={project.name}
      onBack={back}
      form={form}
      submitLabel="Save delivery"
    >
      <FormField form={form} name="supplier" />
      <FormField form={form} name="items" />
      <FormField form={form} name="docketPhotoId" projectId={project.id} />
      <FormField form={form} name="receivedAt" projectId={project.id} />
    </FormScreen>
  );
}

export function LogDeliveryScreen() {
  const { read, back } = useDeliveryProject();
  return read.data ? (
    <DeliveryForm project={read.data} />
  ) : (
    <WaitingScreen title="Log delivery" read={read} onBack={back} />
  );
}
