import { permitType } from '@site-records/domain';
import FileBadge from 'lucide-react-native/icons/file-badge';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { usePermitList } from '../hooks/usePermits';

export function PermitListScreen() {
  const { projectId, read, lookOf, periodOf } = usePermitList();
  return (
    <RecordListScreen
      type={permitType}
      title="Permits"
      {...{ projectId, read }}
      renderRow={(permit, open) => (
        <RowCard title={permit.kind} detail={periodOf(permit)} onPress={open}>
          <Pill {...lookOf(permit)} />
        </RowCard>
      )}
      empty={{
        icon: FileBadge,
        title: 'No permits yet',
        advice:
          'Record a permit, such as for hot work or digging, and it expires by itself.',
      }}
      add={{ label: 'New permit', to: ['NewPermit', { projectId }] }}
    />
  );
}
