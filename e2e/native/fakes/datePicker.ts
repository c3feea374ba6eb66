import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatAtSite, siteInstant } from '@site-records/domain';
import { hardware } from './hardware';

interface Opened {
  mode?: string;
  value: Date;
  timeZoneName?: string;
}

/**
 * Notes the digits that the system shows, and gives the instant of those that the person chooses.
 * The system works them out with its own zone rules, which need not be JavaScript's.
 */
export function turnPicker({ mode, value, timeZoneName }: Opened): Date {
  const zone = timeZoneName ?? hardware.timeZone;
  const [date = '', time = ''] = ['YYYY-MM-DD', 'HH:mm'].map(pattern =>
    formatAtSite(value.toISOString(), zone, pattern),
  );
  hardware.pickerShowed = mode === 'time' ? time : date;
  return new Date(
    mode === 'time'
      ? siteInstant(date, hardware.picks, zone)
      : siteInstant(hardware.picks, time, zone),
  );
}

export const androidDatePicker = {
  open(props) {
    const picked = turnPicker(props);
    const nativeEvent = { timestamp: picked.getTime(), utcOffset: 0 };
    props.onValueChange?.({ nativeEvent }, picked);
  },
} satisfies Partial<typeof DateTimePickerAndroid>;
