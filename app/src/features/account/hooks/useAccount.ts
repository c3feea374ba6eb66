import { companyType, counted, ROLES } from '@site-records/domain';
import { useContext } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { LookContext } from '../../../hooks/useLook';
import { useMemberNames, useRecord, useActor } from '../../../hooks/useRecords';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { offeredTo, useFeatures } from '../../../navigation/feature';
import { useGo } from '../../../navigation/useGo';
import { useSignOut } from './useSignOut';

export function useAccount() {
  const device = useDevice();
  const go = useGo();
  const actor = useActor();
  const { memberId, companyId, email } = device.account;
  const { pending, failed } = useSyncStatus();
  const links = useFeatures().flatMap(feature => feature.accountLinks ?? []);
  return {
    company: useRecord(companyType, companyId).data?.name,
    name: useMemberNames()(memberId) || email,
    email,
    role: ROLES[actor.role],
    links: offeredTo(actor, links).map(link => ({
      ...link,
      open: () => go.to(...link.to),
    })),
    look: useContext(LookContext),
    unsentWarning:
      pending + failed > 0 &&
      `If you sign out, ${counted(pending + failed, 'unsent item')} will wait on this device until you sign in here again.`,
    signOut: useSignOut(),
  };
}
