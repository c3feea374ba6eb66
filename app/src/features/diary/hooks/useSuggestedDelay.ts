import {
  delayType,
  field,
  formatAtSite,
  siteDate,
  siteInstant,
  type SuggestedDelay,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { DaySheetProps } from './useDayForms';

const fields = {
  from: field.text('From'),
  to: field.text('To'),
  workAffected: field.note('Work affected'),
};

/** A time on another day is left blank: only the site knows when work would have started or stopped. */
export function useSuggestedDelay(
  { day, onClose }: DaySheetProps,
  { cause, span, workAffected }: SuggestedDelay,
) {
  const { projectId, date, timeZone } = day;
  const { writer } = useDevice();
  const timeOf = (at?: string) =>
    at && siteDate(at, timeZone) === date
      ? formatAtSite(at, timeZone, 'HH:mm')
      : null;
  const instantOf = (time: string | null) =>
    siteInstant(date, time ?? '', timeZone);
  return useDraftForm(`${cause} delay ${projectId} ${date} ${span?.from}`, {
    fields,
    initial: {
      from: timeOf(span?.from),
      to: timeOf(span?.until),
      workAffected,
    },
    async onSubmit(values) {
      await writer.create(delayType, {
        projectId,
        cause,
        from: instantOf(values.from),
        to: instantOf(values.to),
        workAffected: values.workAffected,
      });
      onClose();
    },
  });
}
