import { swmsType, type Swms } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import { SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useWorkerAcknowledgement } from '../hooks/useSwms';

/** An acknowledgement by a worker who has no account. */
export function WorkerSheet({
  swms,
  onClose,
}: {
  swms: Seen<Swms>;
  onClose(): void;
}) {
  const form = useWorkerAcknowledgement(swms, onClose);
  return (
    <Sheet
      title="Worker's acknowledgement"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Acknowledge" />}
    >
      <Words>{`I have read and understood “${swmsType.title(swms)}”.`}</Words>
      <FormField
        form={form}
        name="name"
        input={{ autoCapitalize: 'words', onSubmitEditing: form.submit }}
      />
    </Sheet>
  );
}
