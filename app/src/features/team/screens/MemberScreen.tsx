import { memberName, memberType, type Member } from '@site-records/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { Invitation } from '../components/Invitation';
import { MemberFields } from '../components/MemberFields';
import { useChangeMember } from '../hooks/useMemberForm';

function MemberForm({ member }: { member: Seen<Member> }) {
  const { form, bringBack, ...view } = useChangeMember(member);
  const name = memberName(member);
  return (
    <FormScreen
      title={name}
      subtitle={member.email}
      onBack={view.back}
      form={form}
      submitLabel="Save"
    >
      <ConflictNotice recordId={member.id} />
      {member.status === 'removed' && (
        <Notice tone="hold" text="Removed. Their records and name stay.">
          <Button
            kind="link"
            label="Bring back"
            busy={bringBack.busy}
            onPress={bringBack.run}
          />
        </Notice>
      )}
      {member.status === 'invited' && <Invitation member={member} />}
      <MemberFields form={form} />
      {member.status !== 'removed' && (
        <Button
          kind="danger"
          icon={UserMinus}
          label="Remove from team"
          onPress={() => view.setRemoving(true)}
        />
      )}
      <FoldedHistory type={memberType} record={member} />
      {view.removing && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          consequence="They lose access as soon as this syncs. Their records and name stay, and anything unsent on their phone can be shared as a file."
          confirmLabel="Remove"
          onConfirm={view.remove}
          onClose={() => view.setRemoving(false)}
        />
      )}
    </FormScreen>
  );
}

export function MemberScreen() {
  return (
    <WithRecord type={memberType} id={useParams<'Member'>().memberId}>
      {member => <MemberForm member={member} />}
    </WithRecord>
  );
}
