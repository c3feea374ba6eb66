import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { MemberFields } from '../components/MemberFields';
import { useInviteMember } from '../hooks/useMemberForm';

export function InviteMemberScreen() {
  const { form, back } = useInviteMember();
  return (
    <FormScreen
      title="Invite to the team"
      onBack={back}
      form={form}
      submitLabel="Send invitation"
    >
      <FormField
        form={form}
        name="email"
        hint="They sign in with it, and get a one-time code."
        input={{ autoComplete: 'off' }}
      />
      <MemberFields form={form} />
    </FormScreen>
  );
}
