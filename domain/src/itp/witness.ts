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

const witness = field.group('Witness', witnessFields).optional();

/** A signature only repeats the record that its signer saw, so one that has been made since stands. */
export const witnessField = witness.mergedBy<Witness | null>(
  (current, incoming, merge) =>
    merge.patch.locked && current && (!incoming || merge.unseen('witness'))
      ? current
      : merge.value(
          {
            path: 'witness',
            label: witness.is.label,
            asUpdate: value => ({ witness: value }),
          },
          current,
          incoming,
        ),
);
