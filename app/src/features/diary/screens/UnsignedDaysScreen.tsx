import { formatDay } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { SectionLabel } from '../../../components/SectionLabel';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useUnsignedDays } from '../hooks/useFindDays';

function UnsignedDays({ project, onBack }: ProjectProps) {
  const { read, openDay } = useUnsignedDays(project);
  return (
    <ListScreen
      title="Unsigned days"
      subtitle={project.name}
      onBack={onBack}
      read={read}
      rows={read.data}
      keyOf={date => date}
      renderRow={date => (
        <RowCard
          icon={PenLine}
          tone="hold"
          title={formatDay(date, 'ddd D MMMM YYYY')}
          onPress={() => openDay(date)}
        />
      )}
      empty={
        <NothingYet
          icon={Lock}
          title="Nothing left to sign"
          advice="Past days that have work and no sign-off are listed here."
        />
      }
    >
      {!!read.data?.length && (
        <SectionLabel text="Work but no sign-off" count={read.data.length} />
      )}
    </ListScreen>
  );
}

export const UnsignedDaysScreen = forProject(UnsignedDays);
