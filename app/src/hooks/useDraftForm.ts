import { sameValue, type Bag, type Fields } from '@site-records/domain';
import { useState } from 'react';
import { useDraft } from './useDraft';
import { useFieldsForm, type FormOptions } from './useFieldsForm';

/** Times that were left as offered stay out of a draft, so that it comes back with the time of its return. From and To go together. */
function lessOfferedTimes<Values extends Bag>(
  fields: Fields,
  values: Values,
  initial: Values,
) {
  const times = Object.keys(values).filter(name =>
    ['instant', 'date'].includes(fields[name]?.is.shape.kind ?? ''),
  );
  const chosen = times.some(name => values[name] !== initial[name]);
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => chosen || !times.includes(name)),
  ) as Partial<Values>;
}

/** A form for something new, which keeps a draft. For values that are already saved, use `useChangesForm`. */
export function useDraftForm<Values extends Bag>(
  draftKey: string,
  options: FormOptions<Values> & {
    /** For a form whose submit only opens the next step. That calls `eraseDraft` once it has saved. */
    keepsDraft?: boolean;
  },
) {
  const [initial] = useState(options.initial);
  const form = useFieldsForm<Values>({
    ...options,
    initial,
    async onSubmit(values) {
      await options.onSubmit(values);
      if (!options.keepsDraft) {
        await draft.erase();
      }
    },
  });
  const draft = useDraft<Partial<Values>>(
    draftKey,
    sameValue(form.values, initial)
      ? null
      : lessOfferedTimes(options.fields, form.values, initial),
    left => form.setAll({ ...initial, ...left }),
  );

  return {
    ...form,
    eraseDraft: draft.erase,
    /** Set while the form shows a draft from an earlier visit. */
    discardDraft: draft.restored
      ? () => {
          form.setAll(initial);
          draft.discarded();
        }
      : undefined,
  };
}
