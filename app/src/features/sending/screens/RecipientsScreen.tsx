import { projectType, recipientType } from '@site-records/domain';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { ListScreen } from '../../../components/ListScreen';
import { MarkConflict } from '../../../components/MarkConflict';
import { NothingYet } from '../../../components/NothingYet';
import { Sheet } from '../../../components/Sheet';
import { useMay, useRecord, useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { useRecipientForm, type RecipientProps } from '../hooks/useRecipients';

function RecipientSheet(props: RecipientProps) {
  const { recipient, onClose } = props;
  const { form, remove } = useRecipientForm(props);
  return (
    <Sheet
      title={recipient ? 'Edit recipient' : 'Add a recipient'}
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save" />}
    >
      <DraftNotice form={form} />
      {recipient && <ConflictNotice recordId={recipient.id} />}
      <FormField form={form} name="name" input={{ autoCapitalize: 'words' }} />
      <FormField form={form} name="email" />
      {remove && (
        <Button kind="danger" label="Stop sending to them" onPress={remove} />
      )}
    </Sheet>
  );
}

export function RecipientsScreen() {
  const { projectId } = useParams<'Recipients'>();
  const read = useRecordList(recipientType, { projectId });
  const mayEdit = useMay('edit', recipientType);
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <ListScreen
        title="Recipients"
        subtitle={useRecord(projectType, projectId).data?.name}
        onBack={useGo().back}
        read={read}
        rows={read.data}
        keyOf={({ id }) => id}
        renderRow={({ id, name, email }) => (
          <MarkConflict recordId={id}>
            <RowCard
              icon={Mail}
              title={name}
              detail={email}
              onPress={mayEdit ? () => setOpenId(id) : undefined}
            />
          </MarkConflict>
        )}
        empty={
          <NothingYet
            icon={Mail}
            title="No recipients"
            advice="An admin adds the client here. Signing a day then offers to send them a copy, without its internal entries."
          />
        }
        bar={
          mayEdit && (
            <Button
              icon={Plus}
              label="Add recipient"
              onPress={() => setOpenId('new')}
            />
          )
        }
      />
      {openId !== null && (
        <RecipientSheet
          projectId={projectId}
          recipient={read.data?.find(({ id }) => id === openId)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
