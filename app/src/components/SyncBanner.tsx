import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { counted, dotted } from '@site-records/domain';
import type { ComponentProps } from 'react';
import { useSyncStatus, useSyncWarnings } from '../hooks/useSyncStatus';
import { useGo } from '../navigation/useGo';
import { Notice } from './Notice';
import { StillArriving } from './StillArriving';

const OUT_OF_TOUCH = {
  offline: 'Offline',
  failing: 'Server cannot sync now',
  signedOut: 'Sign in again to sync',
  removed: 'You are no longer in this company',
  broughtBack: 'You are back in this company. Sign in again',
  teamUnconfirmed: 'Server restored: team not confirmed',
  outdated: 'Update the app to sync',
};

export function syncWording({
  contact,
  pending,
  failed,
  lost,
  elsewhere,
}: ReturnType<typeof useSyncStatus>): ComponentProps<typeof Notice> {
  const waiting = pending > 0 && `${pending} pending`;
  const outOfTouch = contact !== 'online' && contact !== 'trying';
  if (failed + lost > 0) {
    return {
      tone: failed > 0 ? 'fail' : 'hold',
      icon: CircleAlert,
      text: dotted(
        failed > 0 && counted(failed, 'needs attention', 'need attention'),
        lost > 0 && `${lost} of your changes did not apply`,
        waiting,
        outOfTouch && OUT_OF_TOUCH[contact],
      ),
    };
  }
  if (outOfTouch) {
    const safe = waiting && `${waiting}, safe on this device`;
    return {
      tone: 'hold',
      icon: CloudOff,
      text: dotted(OUT_OF_TOUCH[contact], safe),
    };
  }
  if (waiting || contact === 'trying') {
    return { tone: 'primary', icon: CloudUpload, text: waiting || 'Syncing' };
  }
  return elsewhere.length > 0
    ? {
        tone: 'hold',
        icon: CloudUpload,
        text: `Unsent work for ${elsewhere.join(', ')}`,
      }
    : { tone: 'pass', icon: CloudCheck, text: 'Synced' };
}

export function SyncWarnings({ workAtRisk }: { workAtRisk: boolean }) {
  return useSyncWarnings(workAtRisk).map(warning => (
    <Notice key={warning} text={warning} />
  ));
}

/** Synced, n pending or offline. It opens the queue. */
export function SyncBanner() {
  const go = useGo();
  const status = useSyncStatus();
  const wording = syncWording(status);
  // Work that is on its way is not warned about, or the warning would flash at every save.
  const stuck = wording.tone !== 'primary';
  return (
    <>
      <Notice
        testID="sync-banner"
        {...wording}
        onPress={() => go.to('SyncQueue')}
      />
      <StillArriving />
      <SyncWarnings workAtRisk={stuck && status.pending + status.failed > 0} />
    </>
  );
}
