import Building from 'lucide-react-native/icons/building';
import { Notice } from '../../../components/Notice';
import { useInvitations } from '../hooks/useInvitations';

/** Leads to Switch company, where an invitation is taken up. */
export function Invitations() {
  const { invitations, open } = useInvitations();
  return invitations.map(({ companyId, name }) => (
    <Notice
      key={companyId}
      icon={Building}
      tone="primary"
      text={`${name} has invited you`}
      onPress={open}
    />
  ));
}
