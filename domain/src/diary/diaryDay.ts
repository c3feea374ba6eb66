import Joi from 'joi';
import { refuse } from '../errors';
import {
  counted,
  defineRecord,
  derivedId,
  dotted,
  field,
  LIMITS,
  notInDiary,
  sameValue,
  STAFF,
  type DiaryText,
  type RecordOf,
} from '../records';
import { formatDay } from '../time';
import {
  allSignedIn,
  plantText,
  resourceFields,
  stillThere,
  workText,
} from './resources';

export const noteFields = { text: field.text('Note', { long: true }) };

const fields = {
  projectId: field.project(),
  date: field.date('Date').fixed(),
  status: field
    .choice('Status', { working: 'Working day', no_work: 'No work on site' })
    .orElse(() => 'working'),
  weather: field.note('Weather', { long: false }),
  temperature: field
    .number('Temperature (°C)', Joi.number().min(-60).max(60))
    .optional(),
  rainMm: field.number('Rain (mm)', Joi.number().min(0).max(2000)).optional(),
  /** The supervisor's count, which stands in place of the register's. */
  workforce: field.count('Workforce', LIMITS.workforce).optional(),
  notes: field.log('Notes', noteFields).withdrawable(),
  ...resourceFields,
  /** Who last changed each of the day's facts, by its key. */
  changes: field
    .list(
      field.group('Last changes', {
        id: field.key('Fact'),
        at: field.instant('Time'),
        by: field.member('By'),
      }),
      { max: Number.MAX_SAFE_INTEGER },
    )
    .serverSet(),
};

export type DiaryDay = RecordOf<typeof fields>;

export const diaryDayId = (projectId: string, date: string) =>
  derivedId(projectId, date);

/** "18 mm · 22 °C" */
export const weatherReadings = ({ rainMm, temperature }: DiaryDay) =>
  dotted(
    rainMm !== null && `${rainMm} mm`,
    temperature !== null && `${temperature} °C`,
  );

type Fact = DiaryText & { kind: string };

/** What people wrote about the day as a whole, in words, by a stable key. */
export function writtenFacts(day: DiaryDay | undefined): Map<string, Fact> {
  const facts = new Map<string, Fact>();
  if (!day) {
    return facts;
  }
  const put = (kind: string, title: string, detail: string, id?: string) =>
    facts.set(id ? `${kind}/${id}` : kind, { kind, title, detail });
  const weather = dotted(day.weather, weatherReadings(day));
  if (day.status === 'no_work') {
    put('noWork', 'No work on site', '');
  }
  if (weather) {
    put('weather', 'Weather', weather);
  }
  if (day.workforce !== null) {
    put('headcount', "Supervisor's count", peopleText(day.workforce));
  }
  for (const crew of stillThere(day.crews)) {
    const { id, company, people, hours, work } = crew;
    const each = hours !== null && `${hours} h each`;
    const who = allSignedIn(crew)
      ? 'Signed in at the gate'
      : dotted(peopleText(people), each);
    put('crew', `Crew: ${company}`, dotted(who, work), id);
  }
  for (const row of stillThere(day.work)) {
    put('work', `Work: ${row.company}`, workText(row), row.id);
  }
  for (const item of stillThere(day.plant)) {
    put('plant', `Plant: ${item.name}`, plantText(item), item.id);
  }
  return facts;
}

export const peopleText = (count: number) => counted(count, 'person', 'people');

/** What people write on a day by hand. It never locks: a sign-off holds its own copy. */
export const diaryDayType = defineRecord(fields, {
  table: 'diaryDay',
  noun: 'diary day',
  title: day => formatDay(day.date),
  writers: STAFF,
  derivedId: day => diaryDayId(day.projectId, day.date),
  indexes: { date: day => day.date },
  // Plain text is shorthand for one new note.
  expand: (payload, id) =>
    typeof payload.notes === 'string'
      ? {
          ...payload,
          notes: payload.notes ? [{ id, text: payload.notes }] : [],
        }
      : payload,
  rules(day, { before, at, actor }) {
    for (const { name, workingHours, standbyHours } of day.plant) {
      if ((workingHours ?? 0) + (standbyHours ?? 0) > 24) {
        throw refuse.invalid(
          `${name}: working and standby come to more than 24 hours.`,
        );
      }
    }
    const [was, now] = [writtenFacts(before), writtenFacts(day)];
    const changes = new Map(day.changes.map(one => [one.id, one]));
    for (const id of [...was.keys(), ...now.keys()]) {
      if (!sameValue(was.get(id), now.get(id))) {
        changes.set(id, { id, at, by: actor.memberId });
      }
    }
    return { ...day, changes: [...changes.values()] };
  },
  diary: notInDiary,
});
