import { formatAtSite } from '@site-records/domain';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { Button, IconButton } from '../Button';
import { CalendarInput } from './CalendarInput';
import { Labelled, type FieldProps } from './Labelled';

/** A time of day on the site's clocks, as `HH:mm`. */
export function TimeField({
  hint,
  timeZone,
  ...input
}: FieldProps<string | null> & { timeZone: string }) {
  const { label, value, onChange, error } = input;
  const { platform } = useDevice();
  const now = () =>
    formatAtSite(platform.now().toISOString(), timeZone, 'HH:mm');
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <CalendarInput mode="time" {...input} />
        </View>
        {value ? (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        ) : (
          <Button
            kind="link"
            label="Now"
            spoken={`${label}: now`}
            onPress={() => onChange(now())}
          />
        )}
      </View>
    </Labelled>
  );
}
