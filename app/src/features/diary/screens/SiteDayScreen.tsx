import {
  counted,
  diaryDayId,
  formatDay,
  timeFrom,
  type Project,
} from '@site-records/domain';
import type { FlashListRef } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import { DayFigures } from '../components/DayFigures';
import { DayFooter } from '../components/DayFooter';
import { DayRowView } from '../components/DayRowView';
import { DaySheets } from '../components/DaySheets';
import { WeekStrip } from '../components/WeekStrip';
import { forProject } from '../components/screenMakers';
import type { DayRow } from '../hooks/dayRows';
import { useDiaryProject } from '../hooks/useDiaryProject';
import {
  STILL_ARRIVING,
  useSiteDay,
  type SiteDayView,
} from '../hooks/useSiteDay';

function DayBar({ view }: { view: SiteDayView }) {
  const { day, date, today } = view;
  const signed = !!day?.signoffs.length;
  return (
    <View className="flex-row gap-2">
      <Button
        kind="plain"
        icon={Plus}
        label="Add"
        onPress={() => view.setSheet({ is: 'add' })}
        className="grow"
      />
      {(!signed || day.addenda.length > 0) && (
        <Button
          kind={date > today || day?.whole === false ? 'blocked' : 'main'}
          icon={PenLine}
          label={signed ? 'Sign addendum' : 'Sign off day'}
          onPress={view.startSigning}
          className="shrink grow"
        />
      )}
    </View>
  );
}

function DayNotices({ view }: { view: SiteDayView }) {
  const { project, date, day, signoff } = view;
  return (
    <>
      {day?.whole === false && <Notice tone="hold" text={STILL_ARRIVING} />}
      {!!signoff?.signedAt && (
        <Notice
          tone="pass"
          icon={Lock}
          text={`Signed off by ${signoff.signerName}, ${timeFrom(date, signoff.signedAt, view.timeZone).replace(/ (?=.m$)/, '\u00a0')}`}
          onPress={view.openSealedDay}
        />
      )}
      {view.timeZone !== project.timeZone && (
        <Notice
          text={`This day keeps the times of ${view.timeZone}, in which it was signed.`}
        />
      )}
      {day?.written?.status === 'no_work' && (
        <Notice icon={CalendarOff} text="No work on site">
          <Button
            kind="link"
            label="Undo"
            onPress={() => view.mark('working')}
          />
        </Notice>
      )}
      <ConflictNotice recordId={diaryDayId(project.id, date)} />
    </>
  );
}

function SiteDay({ project, onBack }: { project: Project; onBack?(): void }) {
  const view = useSiteDay(project);
  const { date, today, setSheet } = view;
  const list = useRef<FlashListRef<DayRow>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [date],
  );
  const { soughtRow } = view;
  useEffect(() => {
    if (soughtRow >= 0) {
      void list.current?.scrollToIndex({
        index: soughtRow,
        viewPosition: 0.3,
        animated: false,
      });
    }
  }, [soughtRow]);
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  const pattern = thisYear ? 'ddd D MMM' : 'D MMM YYYY';
  return (
    <>
      <ListScreen
        joined
        listRef={list}
        title={formatDay(date, pattern)}
        subtitle={project.name}
        onBack={onBack}
        actions={
          <View className="flex-row">
            {!onBack && (
              <IconButton
                icon={Search}
                label="Search diary"
                onPress={view.search}
              />
            )}
            <IconButton
              icon={CalendarDays}
              label="Choose a date"
              onPress={() => setSheet({ is: 'date' })}
            />
            <IconButton
              icon={Share}
              label="Share diary"
              onPress={() => setSheet({ is: 'share' })}
            />
          </View>
        }
        pinned={
          <WeekStrip
            week={view.week}
            chosen={date}
            today={today}
            states={view.states}
            onPick={view.pick}
          />
        }
        read={view.read}
        rows={view.rows}
        keyOf={row => row.key}
        renderRow={row => <DayRowView row={row} view={view} />}
        empty={
          <NothingYet
            icon={BookOpen}
            title="Nothing recorded"
            advice="Sign-ins, inspections, defects and the rest appear here by themselves. Use Add for anything else."
          />
        }
        footer={
          <>
            {view.recentUnsigned > 0 && (
              <Notice
                icon={PenLine}
                text={`${counted(view.recentUnsigned, 'recent day')} not signed off`}
                onPress={view.listUnsigned}
              />
            )}
            {view.day && <DayFooter day={view.day} />}
          </>
        }
        bar={<DayBar view={view} />}
      >
        <DayFigures
          day={view.day}
          onWeather={() => setSheet({ is: 'weather' })}
          onWorkforce={() => setSheet({ is: 'workforce' })}
          onDelay={view.showDelays}
        />
        <DayNotices view={view} />
      </ListScreen>
      <DaySheets view={view} />
    </>
  );
}

export function DiaryTabScreen() {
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
    <SiteDay key={read.data.id} project={read.data} />
  ) : (
    <WaitingScreen title="Diary" read={read} />
  );
}

/** A day over the tabs, so that Back returns to the search or list that opened it. */
export const DiaryDayScreen = forProject(SiteDay);
