import { companyType, counted, memberType } from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRecord } from '../../../hooks/useRecords';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { shareUnsentWork } from '../../sync';
import { useLeave } from './useLeave';

export const useIsRemoved = () =>
  useRecord(memberType, useDevice().account.memberId).data?.status ===
  'removed';

export function useRemoved() {
  const device = useDevice();
  const leave = useLeave();
  const { contact, pending, failed } = useSyncStatus();
  const unsent = pending + failed;
  return {
    company: useRecord(companyType, device.account.companyId).data?.name ?? '',
    email: device.account.email,
    broughtBack: contact === 'broughtBack',
    hasUnsent: unsent > 0,
    advice:
      unsent > 0
        ? `This device holds ${counted(unsent, 'unsent item')} of yours. Share that work as a file, and give it to the site manager.`
        : 'Nothing that you did for it is left unsent. If this is a mistake, ask the site manager to bring you back.',
    share: useAction(() => shareUnsentWork(device)),
    signOut: useAction(() => leave()),
  };
}
