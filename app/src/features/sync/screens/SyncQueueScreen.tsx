import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { TransferProgress } from '../../../components/media/TransferProgress';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { SyncWarnings, syncWording } from '../../../components/SyncBanner';
import { Words } from '../../../components/Words';
import { LostChanges } from '../components/LostChanges';
import { QueueEntrySheet } from '../components/QueueEntrySheet';
import { useSyncQueue } from '../hooks/useSyncQueue';

function QueueBar({ view }: { view: ReturnType<typeof useSyncQueue> }) {
  const { needsSignIn, unsent, share, syncNow, signInAgain } = view;
  return (
    <>
      {unsent && (
        <Button
          kind="plain"
          icon={Share}
          label="Share unsent work"
          busy={share.busy}
          onPress={share.run}
        />
      )}
      {needsSignIn ? (
        <Button icon={LogIn} label="Sign in again" onPress={signInAgain.run} />
      ) : (
        <Button
          icon={RefreshCw}
          label="Sync now"
          busy={syncNow.busy}
          onPress={syncNow.run}
        />
      )}
    </>
  );
}

export function SyncQueueScreen() {
  const view = useSyncQueue();
  const { queue, opened, open } = view;
  return (
    <ListScreen
      title="Sync queue"
      onBack={view.back}
      read={queue}
      rows={queue.data}
      keyOf={row => row.id}
      renderRow={row => (
        <RowCard
          icon={row.needsAttention ? CircleAlert : CloudUpload}
          tone={row.needsAttention ? 'fail' : 'primary'}
          title={row.title}
          detail={view.detailOf(row)}
          onPress={() => open(row.id)}
        >
          {row.needsAttention ? (
            <Pill tone="fail" label="Needs attention" />
          ) : (
            row.kind === 'file' && (
              <TransferProgress fileId={row.id} verb="Uploading" />
            )
          )}
        </RowCard>
      )}
      empty={
        view.status.lost > 0 ? undefined : (
          <NothingYet icon={CloudCheck} {...view.empty} />
        )
      }
      bar={<QueueBar view={view} />}
    >
      <Notice {...syncWording(view.status)} />
      {!!view.left && <Words ink="quiet">{view.left}</Words>}
      {!!view.advice && <Notice text={view.advice} />}
      <SyncWarnings workAtRisk={view.unsent} />
      <LostChanges />
      {opened && <QueueEntrySheet entry={opened} onClose={() => open(null)} />}
    </ListScreen>
  );
}
