import { field, type ValuesOf } from '../records';

export const ATTENDANCE = {
  awaited: 'Not yet known',
  attended: 'Attended',
  absent: 'Did not attend',
};

export const witnessFields = {
  notified: field.text('Who was notified'),
  notifiedAt: field.instant('When notified', { happened: true }),
  attendance: field.choice('Attendance', ATTENDANCE).orElse(() => 'awaited'),
};

export type Witness = ValuesOf<typeof witnessFields>;
