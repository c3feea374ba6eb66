import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useSiteToday } from '../../hooks/useSiteToday';
import { Pill } from '../Pill';

interface Props<R> {
  record: R;
  isOverdue(record: R, today: string): boolean;
}

/** Shows once a record is late by the site's date. */
export function OverduePill<R extends { projectId: string }>({
  record,
  isOverdue,
}: Props<R>) {
  return isOverdue(record, useSiteToday(record.projectId)) ? (
    <Pill tone="fail" icon={ClockAlert} label="Overdue" />
  ) : null;
}
