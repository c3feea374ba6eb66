import {
  dotted,
  formatDay,
  siteClock,
  type Project,
} from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { DateField } from '../../../components/fields/DateField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { QuickActionsSheet } from '../../../components/QuickActions';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { WaitingScreen } from '../../../components/Waiting';
import { DayDetailsSheet, DayFigure } from '../components/DayDetails';
import { EntryRow } from '../components/EntryRow';
import { WeekStrip } from '../components/WeekStrip';
import { useDiaryProject, useSiteDay } from '../hooks/useSiteDay';

function SiteDay({ project }: { project: Project }) {
  const { date, day, sheet, setSheet, ...view } = useSiteDay(project);
  const { entries, written } = day.data ?? {};
  const [close, editDetails] = [
    () => setSheet(null),
    () => setSheet('details'),
  ];
  return (
    <>
      <ListScreen
        joined
        title={formatDay(date, 'ddd D MMMM')}
        subtitle={project.name}
        actions={
          <IconButton
            icon={CalendarDays}
            label="Choose a date"
            onPress={() => setSheet('date')}
          />
        }
        pinned={
          <WeekStrip
            week={view.week}
            chosen={date}
            busyDays={view.busyDays}
            onPick={view.pick}
          />
        }
        read={day}
        rows={entries}
        keyOf={entry => entry.key}
        renderRow={entry => (
          <EntryRow
            entry={entry}
            timeZone={project.timeZone}
            {...view.lookOf(entry)}
            onPress={() => view.open(entry)}
          />
        )}
        empty={
          <NothingYet
            icon={BookOpen}
            title="Nothing recorded"
            advice="Signed stages and deliveries appear here by themselves."
          />
        }
        footer={written?.notes.map(note => (
          <Card key={note.id}>
            <Detail
              label={dotted(
                view.nameOf(note.by),
                siteClock(note.at, project.timeZone),
              )}
              value={note.text}
            />
          </Card>
        ))}
        bar={<Button icon={Plus} label="Add" onPress={() => setSheet('add')} />}
      >
        <View className="flex-row gap-2">
          <DayFigure
            icon={CloudSun}
            label="Weather"
            value={written?.weather || '–'}
            onPress={editDetails}
          />
          <DayFigure
            icon={Users}
            label="Workforce"
            value={String(written?.workforce ?? '–')}
            onPress={editDetails}
          />
          <DayFigure
            icon={NotebookPen}
            label="Notes"
            value={String(written?.notes.length ?? 0)}
            onPress={editDetails}
          />
        </View>
        <SectionLabel
          text={date === view.today ? 'Today on site' : 'On site'}
          count={entries?.length}
        />
      </ListScreen>
      {sheet === 'add' && (
        <QuickActionsSheet projectId={project.id} date={date} onClose={close} />
      )}
      {sheet === 'details' && (
        <DayDetailsSheet
          projectId={project.id}
          date={date}
          written={written}
          onClose={close}
        />
      )}
      {sheet === 'date' && (
        <Sheet
          title="Choose a date"
          onClose={close}
          bar={<Button label="Done" onPress={close} />}
        >
          <DateField label="Date" value={date} onChange={view.pick} />
        </Sheet>
      )}
    </>
  );
}

export function SiteDayScreen() {
  const { read, openProjects } = useDiaryProject();
  if (read.data === null) {
    return (
      <Screen title="Diary">
        <NothingYet
          icon={BookOpen}
          title="No project yet"
          advice="Each project has its own diary."
        >
          <Button label="Go to Projects" onPress={openProjects} />
        </NothingYet>
      </Screen>
    );
  }
  return read.data ? (
    <SiteDay project={read.data} />
  ) : (
    <WaitingScreen title="Diary" read={read} />
  );
}
