import { formatDay } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { SectionLabel } from '../../../components/SectionLabel';
import { Waiting } from '../../../components/Waiting';
import { DAY_MARKS } from '../components/WeekStrip';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useUnsignedDays } from '../hooks/useFindDays';

function UnsignedDays({ project, onBack }: ProjectProps) {
  const { read, days, openDay } = useUnsignedDays(project);
  return (
    <ListScreen
      title="Unsigned days"
      subtitle={project.name}
      onBack={onBack}
      read={read}
      rows={days}
      keyOf={day => day.date}
      renderRow={({ date, amended }) => (
        <RowCard
          icon={DAY_MARKS[amended ? 'amended' : 'unsigned'].icon}
          detail={amended ? 'Addendum to sign' : undefined}
          tone="hold"
          title={formatDay(date, 'ddd D MMMM YYYY')}
          onPress={() => openDay(date)}
        />
      )}
      footer={!!days && !read.data && <Waiting read={read} />}
      empty={
        <NothingYet
          icon={Lock}
          title="Nothing left to sign"
          advice="Past days that have work and no sign-off, and signed days that have changed since, are listed here."
        />
      }
    >
      {!!days?.length && <SectionLabel text="To sign" count={days.length} />}
    </ListScreen>
  );
}

export const UnsignedDaysScreen = forProject(UnsignedDays);
