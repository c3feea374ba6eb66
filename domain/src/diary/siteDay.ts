import { projectType, type Project } from '../projects';
import {
  grouped,
  RecordOverlay,
  type RecordReader,
  type RecordWrite,
} from '../records';
import { findRecordType } from '../registry';
import { dayOnSite, visitsReader, type DayOnSite } from '../safety';
import { siteDate, type Span } from '../time';
import { addendaOf, bySigning, type Addendum, type DayLines } from './addenda';
import { dayFrame } from './dayFrame';
import { delayOnDay, delaySpan, delayType, type Delay } from './delay';
import { diaryDayId, diaryDayType, type DiaryDay } from './diaryDay';
import {
  correctionOf,
  diaryEntries,
  lineOfDay,
  nameOfMember,
  writtenLines,
} from './entries';
import { byTime } from './line';
import { minutesCovered } from './hours';
import { signoffsOn, type DiarySignoff } from './signoff';
import {
  countedCrews,
  registerFact,
  visitsInDiary,
  workforceOf,
  type Workforce,
} from './workforce';

/** A day as it stands, with what has been signed of it. */
export interface SiteDay extends DayLines {
  projectId: string;
  date: string;
  /** The zone that its times are told in. */
  timeZone: string;
  span: Span;
  written: DiaryDay | undefined;
  register: DayOnSite;
  workforce: Workforce;
  delays: Delay[];
  delayMinutes: number;
  /** In the order signed. */
  signoffs: DiarySignoff[];
  /** Not yet signed. */
  addenda: Addendum[];
}

/** A line that is gone cannot say when it went, but its record may. */
async function dateRemoval(
  addendum: Addendum,
  written: DiaryDay | undefined,
  reader: RecordReader,
): Promise<Addendum> {
  const { key, table, recordId } = addendum.line;
  const change =
    written?.changes.find(({ id }) => id === key) ??
    written?.withdrawnParts?.find(({ id }) => key === `note/${id}`);
  if (change) {
    const byName = await nameOfMember(reader, change.by);
    return { ...addendum, at: change.at, byName };
  }
  const type = findRecordType(table);
  const record = type && (await reader.get(type, recordId));
  const correction =
    record && (await correctionOf({ type, record }, key, reader));
  return correction
    ? {
        ...addendum,
        at: correction.changedAt,
        byName: correction.changedByName,
      }
    : addendum;
}

/** A reader for which the project is in this zone, so that entries describe their times in it. */
async function inZone(
  reader: RecordReader,
  projectId: string,
  timeZone: string,
) {
  const project = await reader.get(projectType, projectId);
  if (!project || project.timeZone === timeZone) {
    return reader;
  }
  const overlay = new RecordOverlay(reader);
  overlay.put(projectType, { ...project, timeZone });
  return overlay;
}

/** Puts a day together. `sources` must hold every record that has an entry within its frame's `reach`. */
export async function composeDay(
  project: Pick<Project, 'id' | 'timeZone'>,
  date: string,
  sources: readonly RecordWrite[],
  stored: RecordReader,
): Promise<SiteDay> {
  const projectId = project.id;
  const { timeZone, span } = await dayFrame(stored, project, date);
  const reader = await inZone(stored, projectId, timeZone);
  const onDay = sources.map(({ type, record }) => ({
    type,
    record: type === delayType ? delayOnDay(record as Delay, span) : record,
  }));
  const dayId = diaryDayId(projectId, date);
  const written = await reader.get(diaryDayType, dayId);
  const visits = await visitsReader(reader, projectId)(span);
  const register = dayOnSite(visitsInDiary(visits, span), span, span.until);
  const { notes, facts } = await writtenLines(
    written && { ...written, crews: countedCrews(register, written) },
    timeZone,
    reader,
  );
  if (register.people.length > 0) {
    facts.splice(
      facts.filter(({ kind }) => ['noWork', 'weather'].includes(kind)).length,
      0,
      lineOfDay(dayId, registerFact(register)),
    );
  }
  const entries = [...(await diaryEntries(onDay, span, reader)), ...notes].sort(
    byTime,
  );
  const delays = sources
    .filter(({ type }) => type === delayType)
    .map(({ record }) => record as Delay)
    .filter(({ id }) => entries.some(({ recordId }) => recordId === id))
    .sort((a, b) => (a.from < b.from ? -1 : 1));
  const signoffs = await signoffsOn(reader, projectId, date);
  signoffs.sort(bySigning);
  const addenda: Addendum[] = [];
  for (const addendum of addendaOf({ facts, entries }, signoffs)) {
    addenda.push(
      addendum.change === 'removed'
        ? await dateRemoval(addendum, written, reader)
        : addendum,
    );
  }
  return {
    projectId,
    date,
    timeZone,
    span,
    written,
    facts,
    entries,
    register,
    workforce: workforceOf(register, written),
    delays,
    delayMinutes: minutesCovered(delays.map(delaySpan), span),
    signoffs,
    addenda,
  };
}

/** Sorts records by the site dates on which they have entries. */
export function sourcesByDate(
  records: readonly RecordWrite[],
  { from, until }: Span,
  timeZone: string,
): Map<string, RecordWrite[]> {
  const dated = records.flatMap(source => {
    const dates = source.type
      .diary(source.record)
      .filter(({ at }) => at >= from && at < until)
      .map(({ at }) => siteDate(at, timeZone));
    return [...new Set(dates)].map(date => ({ date, source }));
  });
  return new Map(
    [...grouped(dated, one => one.date)].map(([date, all]) => [
      date,
      all.map(one => one.source),
    ]),
  );
}
