import { refuse } from '../errors';
import {
  ADMINS,
  defineRecord,
  derivedId,
  field,
  notInDiary,
  stringThat,
  type RecordOf,
  type RecordReader,
  type ValuesOf,
} from '../records';
import { addDays } from '../time';

export const WEEKDAYS = {
  Mon: 'Monday',
  Tue: 'Tuesday',
  Wed: 'Wednesday',
  Thu: 'Thursday',
  Fri: 'Friday',
  Sat: 'Saturday',
  Sun: 'Sunday',
};

export const KINDS_OF_DAY = {
  calendar: 'Calendar days',
  working: 'Working days',
};

export type KindOfDay = keyof typeof KINDS_OF_DAY;

const YEAR_DAYS = 366;

const clock = (label: string) =>
  field.data<string>(
    label,
    stringThat(
      time => /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
      'must be a time, such as 07:00',
    ),
  );

export const daysOffFields = {
  first: field.date('First day off'),
  last: field.date('Last day off'),
};

export type DaysOff = ValuesOf<typeof daysOffFields>;

const fields = {
  projectId: field.project(),
  workDays: field.list(field.choice('Working days', WEEKDAYS), {
    min: 1,
    max: 7,
  }),
  startsAt: clock('Work starts'),
  /** Before `startsAt` for work that runs through the night. */
  endsAt: clock('Work ends'),
  daysOff: field.list(field.group('Days off', daysOffFields), { max: 200 }),
  noticeDays: field.count('Days to give notice', YEAR_DAYS).optional(),
  noticeIn: field.choice('Notice is counted in', KINDS_OF_DAY).optional(),
  claimDays: field.count('Days to claim', YEAR_DAYS).optional(),
  claimIn: field.choice('A claim is counted in', KINDS_OF_DAY).optional(),
};

/** When a project works, and the periods that its contract allows. */
export type Contract = RecordOf<typeof fields>;

export const contractId = (projectId: string) =>
  derivedId(projectId, 'contract');

export function checkDaysOff({ first, last }: DaysOff): void {
  if (last < first) {
    throw refuse.invalid('The last day off cannot be before the first.');
  }
  if (last > addDays(first, YEAR_DAYS)) {
    throw refuse.invalid('One run of days off is limited to a year.');
  }
}

export const contractType = defineRecord(fields, {
  table: 'contract',
  noun: 'contract setting',
  title: () => 'Working days and contract periods',
  writers: ADMINS,
  derivedId: contract => contractId(contract.projectId),
  rules(contract) {
    const { startsAt, endsAt, noticeDays, noticeIn, claimDays, claimIn } =
      contract;
    if (startsAt === endsAt) {
      throw refuse.invalid('Work cannot start and end at the same time.');
    }
    if (
      (noticeDays !== null && !noticeIn) ||
      (claimDays !== null && !claimIn)
    ) {
      throw refuse.invalid(
        'Say whether each period is in calendar days or working days.',
      );
    }
    contract.daysOff.forEach(checkDaysOff);
    return contract;
  },
  diary: notInDiary,
});

export const readContract = (reader: RecordReader, projectId: string) =>
  reader.get(contractType, contractId(projectId));
