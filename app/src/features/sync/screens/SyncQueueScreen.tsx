import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { syncWording } from '../../../components/SyncBanner';
import { useSyncQueue } from '../hooks/useSyncQueue';

export function SyncQueueScreen() {
  const { queue, status, syncNow, back } = useSyncQueue();
  return (
    <ListScreen
      title="Sync queue"
      onBack={back}
      read={queue}
      rows={queue.data}
      keyOf={row => row.id}
      renderRow={row => (
        <RowCard
          icon={row.state === 'failed' ? CircleAlert : CloudUpload}
          tone={row.state === 'failed' ? 'fail' : 'primary'}
          title={row.title}
          detail={row.lastError ?? 'Waiting to be sent'}
        />
      )}
      empty={
        <NothingYet
          icon={CloudCheck}
          title="Nothing is waiting"
          advice="The server has all the work done on this device."
        />
      }
      bar={
        <Button
          icon={RefreshCw}
          label="Sync now"
          busy={syncNow.busy}
          onPress={syncNow.run}
        />
      }
    >
      <Notice {...syncWording(status)} />
    </ListScreen>
  );
}
