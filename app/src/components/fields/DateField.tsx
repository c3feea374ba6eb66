import { formatAtSite, siteDate, siteInstant } from '@site-records/domain';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { IconButton } from '../Button';
import { CalendarInput } from './CalendarInput';
import { Labelled, type FieldProps } from './Labelled';

export function DateField({
  clearable,
  hint,
  ...input
}: FieldProps<string | null> & { clearable?: boolean }) {
  const { label, value, onChange, error } = input;
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <CalendarInput mode="date" {...input} />
        </View>
        {clearable && !!value && (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Labelled>
  );
}

/** An instant, entered as the date and time on the site's clocks. */
export function InstantField(
  props: FieldProps<string | null> & {
    timeZone: string;
    /** HH:mm, for a date that is chosen before any time. */
    usualTime?: string;
  },
) {
  const { label, value, onChange, error, hint, timeZone, usualTime } = props;
  const now = useNow();
  const date = siteDate(value ?? now, timeZone);
  const time =
    (!value && usualTime) || formatAtSite(value ?? now, timeZone, 'HH:mm');
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row gap-2">
        <View className="flex-[5]">
          <CalendarInput
            mode="date"
            label={`${label}, date`}
            value={value && date}
            error={error}
            onChange={next => onChange(siteInstant(next, time, timeZone))}
          />
        </View>
        <View className="flex-[4]">
          <CalendarInput
            mode="time"
            label={`${label}, time`}
            value={value && time}
            error={error}
            onChange={next => onChange(siteInstant(date, next, timeZone))}
          />
        </View>
      </View>
    </Labelled>
  );
}
