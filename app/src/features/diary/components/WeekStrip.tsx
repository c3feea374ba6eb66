import { formatDay } from '@site-records/domain';
import { Pressable, View } from 'react-native';
import { Words } from '../../../components/Words';

interface Props {
  week: readonly string[];
  chosen: string;
  busyDays: readonly string[];
  onPick(date: string): void;
}

export function WeekStrip({ week, chosen, busyDays, onPick }: Props) {
  return (
    <View role="tablist" className="-mx-3 flex-row">
      {week.map(date => {
        const [open, busy] = [date === chosen, busyDays.includes(date)];
        const ink = open ? 'on-solid' : 'foreground';
        const dot = open ? 'bg-on-solid' : 'bg-primary';
        return (
          <Pressable
            key={date}
            role="tab"
            aria-selected={open}
            aria-label={`${formatDay(date, 'dddd D MMMM')}${busy ? ', has entries' : ''}`}
            onPress={() => onPick(date)}
            className={`flex-1 items-center rounded-xl py-1.5 active:opacity-70 ${open ? 'bg-primary' : ''}`}
          >
            <Words kind="caption" ink={ink}>
              {formatDay(date, 'ddd')}
            </Words>
            <Words kind="strong" ink={ink}>
              {formatDay(date, 'D')}
            </Words>
            <View className={`h-1.5 w-1.5 rounded-full ${busy ? dot : ''}`} />
          </Pressable>
        );
      })}
    </View>
  );
}
