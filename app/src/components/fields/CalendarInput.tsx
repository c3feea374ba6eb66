import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { CalendarInputProps } from './calendarProps';
import { PickerBox } from './PickerBox';

dayjs.extend(utc);

const MODES = {
  date: {
    icon: Calendar,
    stored: 'YYYY-MM-DD',
    shown: 'D MMM YYYY',
    digits: (date: string) => `${date}T12:00`,
  },
  time: {
    icon: Clock,
    stored: 'HH:mm',
    shown: 'h:mm a',
    digits: (time: string) => `2000-01-15T${time}`,
  },
};

/** The system's picker. Only the digits that it shows are used. It works in UTC, the one zone on which it and JavaScript agree at every date. */
export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  error,
}: CalendarInputProps) {
  const { icon, stored, shown, digits } = MODES[mode];
  const { scheme } = useLook();
  const [picking, setPicking] = useState<Date | null>(null);
  const current = dayjs.utc(digits(value || dayjs().format(stored)));
  const choose = (picked: Date) => {
    setPicking(null);
    onChange(dayjs.utc(picked).format(stored));
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          mode,
          timeZoneName: 'UTC',
          value: current.toDate(),
          onValueChange: (_event, picked) => choose(picked),
        })
      : setPicking(current.toDate());
  return (
    <>
      <PickerBox
        label={label}
        shown={value ? current.format(shown) : undefined}
        icon={icon}
        error={error}
        onPress={open}
      />
      {picking && (
        <Sheet
          title={label}
          onClose={() => setPicking(null)}
          bar={<Button label="Done" onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            timeZoneName="UTC"
            themeVariant={scheme}
            value={picking}
            onValueChange={(_event, picked) => setPicking(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
