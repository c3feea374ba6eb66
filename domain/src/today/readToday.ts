import { reachesProject } from '../access';
import { projectType } from '../projects';
import { counted, dotted, isStaff, type MemberActor } from '../records';
import { daysBetween, formatDay, siteDate } from '../time';
import type { TodayLine, TodayReader, TodaySource } from './todayLine';

/** A line with its place, as the screen and the morning mail both tell it. */
export interface PlacedLine extends TodayLine {
  kind: string;
  /** Empty for a line of the whole company. */
  projectName: string;
  timeZone: string | null;
  late: boolean;
  /** "Due tomorrow", or how long it has waited. */
  when: string;
}

function whenText({ due, since }: TodayLine, today: string, timeZone: string) {
  if (!due) {
    const days = daysBetween(siteDate(since, timeZone), today);
    return days > 0 ? counted(days, 'day') : '';
  }
  const left = daysBetween(today, due);
  if (left < 0) {
    return `${counted(-left, 'day')} late`;
  }
  return `Due ${['today', 'tomorrow'][left] ?? formatDay(due, 'ddd D MMM')}`;
}

const urgency = ({ due, since, key }: TodayLine) =>
  `${due ?? '9999'} ${since} ${key}`;

/** One kind of line, over the active projects that the member reaches. The soonest due come first, and then the oldest. */
export async function readToday(
  reader: TodayReader,
  source: TodaySource,
  actor: MemberActor,
  now: string,
): Promise<PlacedLine[]> {
  if (!(source.isFor ?? isStaff)(actor)) {
    return [];
  }
  const { kind } = source;
  const placed: PlacedLine[] = [];
  for (const line of (await source.companyLines?.(reader, actor)) ?? []) {
    const nowhere = { projectName: '', timeZone: null, late: false, when: '' };
    placed.push({ ...line, kind, ...nowhere });
  }
  const projects = await reader.list(projectType, { statuses: ['active'] });
  for (const project of projects.filter(({ id }) =>
    reachesProject(actor, id),
  )) {
    const { timeZone, name: projectName } = project;
    const today = siteDate(now, timeZone);
    const context = { actor, project, today, now };
    for (const line of await source.lines(reader, context)) {
      placed.push({
        ...line,
        key: `${project.id}/${line.key}`,
        kind,
        projectName,
        timeZone,
        late: !!line.due && line.due < today,
        when: whenText(line, today, timeZone),
      });
    }
  }
  return placed.sort((a, b) => (urgency(a) < urgency(b) ? -1 : 1));
}

/** What stands under a line's title. */
export const todayDetail = (line: PlacedLine) =>
  dotted(line.waitingOn, line.detail, line.projectName);
