import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { CalendarInputProps } from './calendarProps';
import { PickerBox } from './PickerBox';

const MODES = {
  date: {
    icon: Calendar,
    stored: 'YYYY-MM-DD',
    shown: 'D MMM YYYY',
    local: (date: string) => `${date}T12:00`,
  },
  time: {
    icon: Clock,
    stored: 'HH:mm',
    shown: 'h:mm a',
    local: (time: string) => `2000-01-15T${time}`,
  },
};

/** The system's picker. It works in the phone's zone, so only the digits that it shows are used. */
export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  error,
}: CalendarInputProps) {
  const { icon, stored, shown, local } = MODES[mode];
  const { scheme } = useLook();
  const [picking, setPicking] = useState<Date | null>(null);
  const current = value ? dayjs(local(value)) : dayjs();
  const choose = (picked: Date) => {
    setPicking(null);
    onChange(dayjs(picked).format(stored));
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          mode,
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
            themeVariant={scheme}
            value={picking}
            onValueChange={(_event, picked) => setPicking(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
