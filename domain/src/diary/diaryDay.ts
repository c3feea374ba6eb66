import {
  defineRecord,
  derivedId,
  field,
  LIMITS,
  notInDiary,
  STAFF,
  type RecordOf,
} from '../records';
import { formatDay } from '../time';

const fields = {
  projectId: field.project(),
  date: field.date('Date').fixed(),
  weather: field.note('Weather', { long: false }),
  workforce: field.count('Workforce', LIMITS.workforce).optional(),
  notes: field.log('Notes', { text: field.text('Note', { long: true }) }),
};

export type DiaryDay = RecordOf<typeof fields>;

export const diaryDayId = (projectId: string, date: string) =>
  derivedId(projectId, date);

/** What people write on a day by hand. The day's entries come from other records. */
export const diaryDayType = defineRecord(fields, {
  table: 'diaryDay',
  noun: 'diary day',
  title: day => formatDay(day.date),
  writers: STAFF,
  derivedId: day => diaryDayId(day.projectId, day.date),
  parentKey: day => day.date,
  // Plain text is shorthand for one new note.
  expand: (payload, id) =>
    typeof payload.notes === 'string'
      ? {
          ...payload,
          notes: payload.notes ? [{ id, text: payload.notes }] : [],
        }
      : payload,
  diary: notInDiary,
});
