import { formatDay, grouped, siteClock, siteDate } from '@site-records/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Notice } from '../../../components/Notice';
import { useRead } from '../../../hooks/useRead';
import { describeFile } from '../../../infrastructure/files/fileService';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

async function readTimesTaken(records: LocalRecords, ids: readonly string[]) {
  const photos = await Promise.all(ids.map(id => describeFile(records, id)));
  return photos.flatMap(photo => photo?.takenAt ?? []).sort();
}

interface Props {
  photoIds: readonly string[];
  /** The time that the form holds. */
  at: string | null;
  timeZone: string;
  onChange(at: string): void;
}

/** Offers each other day on which some of a form's photos were taken. */
export function DayTaken({ photoIds, at, timeZone, onChange }: Props) {
  const times = useRead(readTimesTaken, photoIds).data ?? [];
  const days = grouped(times, time => siteDate(time, timeZone));
  days.delete(at ? siteDate(at, timeZone) : '');
  return [...days].map(([date, [first = '', ...more]]) => {
    const some = more.length + 1 < photoIds.length;
    const day = formatDay(date, 'ddd D MMM YYYY');
    return (
      <Notice
        key={date}
        tone="primary"
        icon={CalendarClock}
        text={`${some ? `${more.length + 1} of these taken` : 'Taken'} ${day}, ${siteClock(first, timeZone)}. Put ${some ? 'them all ' : ''}in that day’s diary`}
        onPress={() => onChange(first)}
      />
    );
  });
}
