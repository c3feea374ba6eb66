import { siteDate, type Bag } from '@site-records/domain';
import { useRef } from 'react';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

/** Moves a form's `to` along with its `from`. Once `to` has been chosen, it follows only a change of day. */
export function useFollowingEnd<Values extends Bag>(
  form: FieldsForm<Values>,
  timeZone: string,
  chosenAlready: boolean,
): FieldsForm<Values> {
  const chosen = useRef(false);
  return {
    ...form,
    set(path, value) {
      chosen.current ||= path === 'to';
      const [was, from] = [String(form.values.from), String(value)];
      if (
        path === 'from' &&
        (!(chosen.current || chosenAlready) ||
          siteDate(was, timeZone) !== siteDate(from, timeZone))
      ) {
        const length = Date.parse(String(form.values.to)) - Date.parse(was);
        const to = new Date(Date.parse(from) + length).toISOString();
        form.setAll({ ...form.values, from, to });
      } else {
        form.set(path, value);
      }
    },
  };
}
