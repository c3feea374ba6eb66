import {
  formatAtSite,
  siteDate,
  siteInstant,
  type Project,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNow } from '../../../hooks/useNow';
import { creating } from '../../../infrastructure/records/recordWriter';
import { marking } from '../../../infrastructure/records/sending';
import { useGo } from '../../../navigation/useGo';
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
    initial: {
      ...blank(date === today ? now : siteInstant(date, clock, timeZone)),
      internal: false,
    },
    async onSubmit({ internal, ...values }) {
      const made = creating(type, { projectId, ...values });
      const marked = { table: type.table, recordId: made.recordId, part: '' };
      await writer.commit(
        internal ? [marking(projectId, marked), made] : [made],
      );
      back();
    },
  });
}
