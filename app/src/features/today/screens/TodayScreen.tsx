import CircleCheck from 'lucide-react-native/icons/circle-check';
import { CheckField } from '../../../components/fields/CheckField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { useHistoryToCome } from '../../../hooks/useSyncStatus';
import { TodayRowView } from '../components/TodayRowView';
import { useMorningMail } from '../hooks/useMorningMail';
import { useToday } from '../hooks/useToday';

export function TodayScreen() {
  const { date, rows, read } = useToday();
  const mail = useMorningMail();
  const arriving = useHistoryToCome();
  return (
    <ListScreen
      title="Today"
      subtitle={`${date} · all projects`}
      rows={rows}
      read={read}
      keyOf={row => row.key}
      joined
      renderRow={(row, index) => (
        <TodayRowView
          row={row}
          first={rows?.[index - 1]?.is === 'heading'}
          last={(rows?.[index + 1]?.is ?? 'heading') === 'heading'}
        />
      )}
      empty={
        arriving ? undefined : (
          <NothingYet
            icon={CircleCheck}
            title="Nothing is waiting"
            advice="What needs you, and what you are waiting for, shows here."
          />
        )
      }
      footer={
        mail && <CheckField label="Mail me this list each morning" {...mail} />
      }
    />
  );
}
