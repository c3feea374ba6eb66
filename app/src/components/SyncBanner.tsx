import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { dotted } from '@site-records/domain';
import type { ComponentProps } from 'react';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useGo } from '../navigation/useGo';
import { Notice } from './Notice';

const OUT_OF_TOUCH = {
  offline: 'Offline',
  failing: 'Server not responding',
  signedOut: 'Sign in again to sync',
};

export function syncWording({
  contact,
  pending,
  failed,
}: ReturnType<typeof useSyncStatus>): ComponentProps<typeof Notice> {
  const waiting = pending > 0 && `${pending} pending`;
  if (failed > 0) {
    return {
      tone: 'fail',
      icon: CircleAlert,
      text: dotted(`${failed} not accepted by the server`, waiting),
    };
  }
  if (contact !== 'online' && contact !== 'trying') {
    const safe = waiting && `${waiting}, safe on this device`;
    return {
      tone: 'hold',
      icon: CloudOff,
      text: dotted(OUT_OF_TOUCH[contact], safe),
    };
  }
  return waiting || contact === 'trying'
    ? { tone: 'primary', icon: CloudUpload, text: waiting || 'Syncing' }
    : { tone: 'pass', icon: CloudCheck, text: 'Synced' };
}

/** Synced, n pending or offline. It opens the queue. */
export function SyncBanner() {
  const go = useGo();
  return (
    <Notice
      testID="sync-banner"
      {...syncWording(useSyncStatus())}
      onPress={() => go.to('SyncQueue')}
    />
  );
}
