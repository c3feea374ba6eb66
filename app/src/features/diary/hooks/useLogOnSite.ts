import {
  formatAtSite,
  looseName,
  siteDate,
  siteInstant,
  type Project,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readSuppliers } from '../application/readSuppliers';
import type { Loggable } from './loggables';
import { useAskedDate } from './useDays';

/** A form that starts at this time of day, on the day being looked at. */
export function useLogForm(
  { type, blank }: Loggable,
  { id: projectId, timeZone }: Project,
) {
  const { writer } = useDevice();
  const { back } = useGo();
  const now = useNow();
  const today = siteDate(now, timeZone);
  const date = useAskedDate(today);
  const clock = formatAtSite(now, timeZone, 'HH:mm');
  return useDraftForm(`${type.table} ${projectId} ${date}`, {
    fields: type.fields,
    initial: blank(date === today ? now : siteInstant(date, clock, timeZone)),
    async onSubmit(values) {
      await writer.create(type, { projectId, ...values });
      back();
    },
  });
}

const MOST_SUGGESTIONS = 5;

/** Earlier suppliers that hold what has been typed. */
export function useSupplierSuggestions(projectId: string, typed: string) {
  const suppliers = useRead(readSuppliers, projectId).data ?? [];
  return suppliers
    .filter(name => looseName(name).includes(looseName(typed)))
    .slice(0, MOST_SUGGESTIONS);
}
