import {
  addressFields,
  recipientType,
  type Recipient,
} from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';

export interface RecipientProps {
  projectId: string;
  /** Without one, the form adds a recipient. */
  recipient?: Seen<Recipient>;
  onClose(): void;
}

export function useRecipientForm({
  projectId,
  recipient,
  onClose,
}: RecipientProps) {
  const { writer } = useDevice();
  const form = useChangesForm(`recipient ${recipient?.id ?? projectId}`, {
    fields: addressFields,
    seen: { name: recipient?.name ?? '', email: recipient?.email ?? '' },
    seq: recipient?.seq ?? 0,
    async onSave({ values, changed, seq }) {
      await (recipient
        ? writer.update(recipientType, { id: recipient.id, seq }, changed)
        : writer.create(recipientType, { projectId, ...values }));
      onClose();
    },
  });
  const remove = useAction((one: Seen<Recipient>) =>
    writer.update(recipientType, one, { withdrawn: true }).then(onClose),
  );
  return { form, remove: recipient && (() => remove.run(recipient)) };
}
