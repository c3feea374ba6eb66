import type { Membership } from '@site-records/domain';
import { useSetting } from '../../../hooks/useSetting';
import { useGo } from '../../../navigation/useGo';
import { INVITATIONS_SETTING } from '../application/invitations';

export function useInvitations() {
  const [invitations] = useSetting<Membership[]>(INVITATIONS_SETTING);
  const go = useGo();
  return { invitations: invitations ?? [], open: () => go.to('Companies') };
}
