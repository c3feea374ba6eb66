import {
  counted,
  distinctAcknowledgements,
  dotted,
  SWMS_STATUSES,
  swmsType,
} from '@site-records/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useSwmsList } from '../hooks/useSwms';

export function SwmsListScreen() {
  const { projectId, read, staff } = useSwmsList();
  const acknowledged = (count: number) =>
    staff
      ? counted(count, 'acknowledgement')
      : `${count > 0 ? 'Acknowledged' : 'Not acknowledged'} by you`;
  return (
    <RecordListScreen
      type={swmsType}
      title="SWMS register"
      projectId={projectId}
      read={read}
      rows={read.data ?? undefined}
      renderRow={(swms, open) => (
        <RowCard
          icon={FileCheck}
          title={swms.activity}
          detail={dotted(
            `Version ${swms.version}`,
            acknowledged(
              distinctAcknowledgements(swms.acknowledgements).length,
            ),
          )}
          onPress={open}
        >
          {swms.status === 'clashing' && (
            <Pill tone="hold" label={SWMS_STATUSES.clashing} />
          )}
        </RowCard>
      )}
      empty={{
        icon: FileCheck,
        title: 'No SWMS yet',
        advice: staff
          ? 'Add the safe work method statement for each high-risk activity, for workers to read and acknowledge.'
          : 'Safe work method statements appear here once the builder adds them.',
      }}
      add={staff && { label: 'Add SWMS', to: ['NewSwms', { projectId }] }}
    />
  );
}
