import { dotted, safetyWalkType, type SafetyWalk } from '@site-records/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useWalkFails } from '../hooks/useWalkFails';
import { useWalkList } from '../hooks/useWalks';

function FailedPill({ walk }: { walk: SafetyWalk }) {
  const { count } = useWalkFails(walk);
  return count > 0 && <Pill tone="fail" icon={X} label={`${count} failed`} />;
}

export function WalkListScreen() {
  const { projectId, read, whenOf } = useWalkList();
  return (
    <RecordListScreen
      type={safetyWalkType}
      title="Safety walks"
      projectId={projectId}
      read={read}
      renderRow={(walk, open) => (
        <RowCard
          title={walk.name}
          detail={dotted(whenOf(walk), walk.signerName)}
          onPress={open}
        >
          {walk.locked ? (
            <Pill tone="pass" icon={Lock} label="Signed" />
          ) : (
            <Pill tone="primary" label="In progress" />
          )}
          <FailedPill walk={walk} />
        </RowCard>
      )}
      empty={{
        icon: Footprints,
        title: 'No safety walks yet',
        advice:
          'Walk the site with a checklist, then sign it for a sealed PDF.',
      }}
      add={{ label: 'Start walk', to: ['StartWalk', { projectId }] }}
    />
  );
}
