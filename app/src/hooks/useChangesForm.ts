import { sameValue, type Bag, type Fields } from '@site-records/domain';
import { useDraftForm } from './useDraftForm';

interface Options<Values> {
  fields: Fields;
  /** The values as they stand, and the `seq` at which they were read. */
  seen: Values;
  seq: number;
  onSave(saved: {
    values: Values;
    changed: Partial<Values>;
    seq: number;
  }): Promise<unknown>;
}

/** A draft form that knows which values the user changed. A draft keeps what it started from, so it never undoes others' later work. */
export function useChangesForm<Values extends Bag>(
  draftKey: string,
  { fields, seen, seq, onSave }: Options<Values>,
) {
  return useDraftForm(draftKey, {
    fields,
    initial: { ...seen, start: { values: seen, seq } },
    onSubmit({ start, ...typed }) {
      const values = typed as unknown as Values;
      const changed = Object.fromEntries(
        Object.entries(values).filter(
          ([name, value]) => !sameValue(value, start.values[name]),
        ),
      ) as Partial<Values>;
      return onSave({ values, changed, seq: start.seq });
    },
  });
}
