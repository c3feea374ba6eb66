import { csvLines, type Cell } from '../archive/csv';
import {
  companyText,
  dayFrame,
  diaryDayId,
  diaryDayType,
  hasHours,
  PLANT_STATES,
  type Plant,
} from '../diary';
import type { Project } from '../projects';
import { grouped, RecordOverlay, type RecordReader } from '../records';
import { dayOnSite, looseName, visitsReader } from '../safety';
import {
  labourDay,
  labourFigures,
  sumOf,
  workOf,
  type LabourDay,
} from './labourDay';
import { readNames } from './spelling';

export type DatedLabour = LabourDay & { date: string };

/** Those of these days, which must be in order, that had people, work or plant. Each name is spelt one way throughout. */
export async function readLabour(
  stored: RecordReader,
  project: Pick<Project, 'id' | 'timeZone'>,
  dates: readonly string[],
  betweenDays?: () => Promise<unknown>,
): Promise<DatedLabour[]> {
  const reader = new RecordOverlay(stored);
  const names = await readNames(reader, project.id);
  const visitsAround = visitsReader(reader, project.id);
  const firmName = firstSpellings();
  const plantName = firstSpellings();
  const days: DatedLabour[] = [];
  for (const date of dates) {
    await betweenDays?.();
    const { span } = await dayFrame(reader, project, date);
    const register = dayOnSite(await visitsAround(span), span, span.until);
    const id = diaryDayId(project.id, date);
    const written = await stored.get(diaryDayType, id);
    const day = labourDay({ register, written }, names);
    if (day.firms.length + day.plant.length > 0) {
      days.push({
        ...day,
        date,
        firms: day.firms.map(one => ({ ...one, name: firmName(one.name) })),
        plant: day.plant.map(one => ({
          ...one,
          name: plantName(one.name),
          company: firmName(one.company),
        })),
      });
    }
  }
  return days;
}

function firstSpellings() {
  const seen = new Map<string, string>();
  return (name: string) => {
    const first = seen.get(looseName(name)) ?? name;
    seen.set(looseName(name), first);
    return first;
  };
}

const byKey = <T>(rows: readonly T[], keyOf: (row: T) => string) =>
  [...grouped(rows, keyOf)].sort(([a], [b]) => (a < b ? -1 : 1));

/** Each firm over all the days, by name. `signedIn` and `inCrews` count a person once for each day. */
export const firmTotals = (days: readonly DatedLabour[]) =>
  byKey(
    days.flatMap(day => day.firms),
    firm => firm.key,
  ).map(([, own]) => ({
    name: own[0]?.name ?? '',
    days: own.length,
    ...totalLabour(own),
  }));

export const totalLabour = (
  parts: readonly Pick<LabourDay, 'people' | 'crews'>[],
) =>
  labourFigures({
    people: parts.flatMap(part => part.people),
    crews: parts.flatMap(part => part.crews),
  });

export const plantFigures = (rows: readonly Plant[]) => ({
  workingHours: sumOf(rows, row => row.workingHours ?? 0),
  standbyHours: sumOf(rows, row => row.standbyHours ?? 0),
  withNoHours: rows.filter(row => !hasHours(row)).length,
});

/** Each firm's plant of one name, over all the days. */
export const plantTotals = (days: readonly DatedLabour[]) =>
  byKey(
    days.flatMap(({ date, plant }) => plant.map(row => ({ ...row, date }))),
    row => looseName(`${row.company}\0${row.name}`),
  ).map(([, rows]) => ({
    name: rows[0]?.name ?? '',
    company: rows[0]?.company ?? '',
    days: new Set(rows.map(row => row.date)).size,
    ...plantFigures(rows),
  }));

const HEADINGS = [
  'Date',
  'Kind',
  'Firm',
  'People signed in',
  'Hours signed in',
  'Visits with no end',
  'People in crews',
  'Hours in crews',
  'People in crews with no hours',
  'Labour hours',
  'Plant',
  'Plant state',
  'Working hours',
  'Standby hours',
  'Work done or note',
];

/** Fine enough that a column still adds up to the PDF's total. */
const hoursCell = (hours: number) => Number(hours.toFixed(4));

const blanks = (count: number) => Array<Cell>(count).fill(null);

function* csvCells(days: readonly DatedLabour[]): Generator<Cell[]> {
  for (const { date, firms, plant } of days) {
    for (const firm of firms) {
      const figures = labourFigures(firm);
      yield [
        ...[date, 'Labour', companyText(firm.name)],
        figures.signedIn,
        hoursCell(figures.gateHours),
        figures.visitsWithNoEnd,
        figures.inCrews,
        hoursCell(figures.crewHours),
        figures.inCrewsWithNoHours,
        hoursCell(figures.hours),
        ...blanks(4),
        workOf(firm).join('\n'),
      ];
    }
    for (const item of plant) {
      yield [
        ...[date, 'Plant', companyText(item.company)],
        ...blanks(7),
        ...[item.name, PLANT_STATES[item.state]],
        ...[item.workingHours, item.standbyHours, item.note],
      ];
    }
  }
}

/** A row for each firm and each piece of plant on each day. It has no totals, so that any column can be summed. */
export const labourCsv = (days: readonly DatedLabour[]): string =>
  [...csvLines(HEADINGS, csvCells(days))].join('');
