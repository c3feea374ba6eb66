import { dotted, formatDay, rfiType } from '@site-records/domain';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { RowCard } from '../../../components/Card';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useRecordPages } from '../../../hooks/usePages';
import { useParams } from '../../../navigation/useGo';
import { RfiPills } from '../components/RfiPills';

export function RfiListScreen() {
  const { projectId } = useParams<'Rfis'>();
  return (
    <RecordListScreen
      type={rfiType}
      title="RFIs"
      projectId={projectId}
      read={useRecordPages(rfiType, { projectId })}
      renderRow={(rfi, open) => (
        <RowCard
          title={rfi.question}
          detail={dotted(
            rfiType.title(rfi),
            `Required by ${formatDay(rfi.requiredBy)}`,
          )}
          onPress={open}
        >
          <RfiPills rfi={rfi} />
        </RowCard>
      )}
      empty={{
        icon: MessageCircleQuestion,
        title: 'No RFIs yet',
        advice:
          'Record a question for the designer or client, and when you need the answer.',
      }}
      add={{ label: 'New RFI', to: ['NewRfi', { projectId }] }}
    />
  );
}
