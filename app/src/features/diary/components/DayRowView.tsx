import {
  addendumDate,
  diaryDayType,
  dotted,
  everyLineOf,
  linesOf,
  provenance,
  signoffTitle,
  siteClock,
  wasText,
  type Addendum,
} from '@site-records/domain';
import { View } from 'react-native';
import { MarkConflict } from '../../../components/MarkConflict';
import { SealCard } from '../../../components/media/SealCard';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { TimelineRow } from '../../../components/Timeline';
import { LeftOut, SentTo } from '../../sending';
import type { DayRow } from '../hooks/dayRows';
import type { SiteDayView } from '../hooks/useSiteDay';
import { EntryCard, foldIcon } from './EntryCard';

function AddendumCard({
  addendum,
  view,
}: {
  addendum: Addendum;
  view: SiteDayView;
}) {
  const { line, change } = addendum;
  const { timeZone } = view;
  return (
    <EntryCard
      testID="addendum"
      look={view.lookOf(line.kind)}
      title={change === 'removed' ? `Removed: ${line.title}` : line.title}
      detail={line.detail}
      byline={dotted(
        line.at && `At ${siteClock(line.at, timeZone)}`,
        wasText(addendum, timeZone),
      )}
      warning={addendumDate(addendum, timeZone)}
      photoIds={line.photoIds}
      onPress={view.opener(line)}
    />
  );
}

export function DayRowView({ row, view }: { row: DayRow; view: SiteDayView }) {
  const { project, date, timeZone, lookOf } = view;
  const timeOf = (at: string | null) => (at ? siteClock(at, timeZone) : '–');

  switch (row.is) {
    case 'label':
      return (
        <View className="pb-2.5 pt-1">
          <SectionLabel text={row.text} count={row.count} />
        </View>
      );
    case 'entry': {
      const { entry, inRun, correction } = row;
      const gone = correction?.change === 'removed';
      const look = lookOf(entry.kind);
      return (
        <TimelineRow
          testID="diary entry"
          when={timeOf(entry.at)}
          tone={inRun || gone ? 'quiet' : look.tone}
        >
          <MarkConflict
            recordId={entry.table === diaryDayType.table ? '' : entry.recordId}
          >
            <EntryCard
              look={look}
              title={gone ? `Removed: ${entry.title}` : entry.title}
              detail={entry.detail}
              byline={entry.byName}
              warning={
                correction
                  ? dotted(
                      addendumDate(correction, timeZone),
                      wasText(correction, timeZone),
                    )
                  : provenance(entry, date, timeZone)
              }
              internal={view.isInternal(entry)}
              photoIds={entry.photoIds}
              onPdf={view.pdfOpener(entry)}
              onWithdraw={view.withdrawer(entry)}
              onPress={view.opener(entry)}
            />
          </MarkConflict>
        </TimelineRow>
      );
    }
    case 'run': {
      const { run, open } = row;
      const look = lookOf(run.kind);
      const late = run.entries.filter(one => provenance(one, date, timeZone));
      return (
        <TimelineRow
          testID="diary entry"
          when={timeOf(run.at)}
          tone={look.tone}
        >
          <EntryCard
            look={look}
            title={run.title}
            detail={run.detail}
            warning={
              late.length > 0 ? `${late.length} entered or changed later` : ''
            }
            photoIds={
              open ? [] : [...new Set(run.entries.flatMap(one => one.photoIds))]
            }
            endIcon={foldIcon(open)}
            onPress={() => view.toggleRun(run.key)}
          />
        </TimelineRow>
      );
    }
    case 'resource': {
      const { kind, key, title, detail } = row.fact;
      const id = key.slice(`${kind}/`.length);
      return (
        <View className="pb-2">
          <EntryCard
            look={lookOf(kind)}
            title={title}
            detail={detail}
            internal={view.isInternal(row.fact)}
            onPress={() => view.setSheet({ is: row.kind, id })}
          />
        </View>
      );
    }
    case 'addendum':
      return (
        <View className="pb-2">
          <AddendumCard addendum={row.addendum} view={view} />
        </View>
      );
    case 'seal':
      return (
        <View className="gap-2 pb-2">
          <SealCard
            signed={row.signoff}
            title={`${project.name} ${signoffTitle(row.signoff)}`}
            timeZone={timeZone}
          />
          {linesOf(row.signoff).some(view.isInternal) && (
            <Notice text="This PDF holds the day’s internal entries. The client’s copy does not." />
          )}
          <SentTo
            what={{ projectId: project.id, signoffId: row.signoff.id }}
            timeZone={timeZone}
          >
            <LeftOut
              projectId={project.id}
              lines={everyLineOf([
                ...(view.day?.signoffs ?? []).filter(({ id }) =>
                  row.signoff.follows.includes(id),
                ),
                row.signoff,
              ])}
              frozen={row.signoff.internal}
            />
          </SentTo>
        </View>
      );
  }
}
