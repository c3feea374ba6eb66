import { formatDay } from '@site-records/domain';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import type { DayStates } from '../hooks/useDays';

export const DAY_MARKS = {
  signed: { icon: Lock, ink: 'pass', words: 'signed' },
  amended: { icon: FilePlus, ink: 'hold', words: 'addendum to sign' },
  unsigned: { icon: PenLine, ink: 'hold', words: 'not signed off' },
  no_work: { icon: Minus, ink: 'quiet', words: 'no work on site' },
  entries: { icon: null, ink: 'primary', words: 'has entries' },
} as const;

type Mark = (typeof DAY_MARKS)[keyof typeof DAY_MARKS];

export function DayMark({ mark, solid }: { mark?: Mark; solid?: boolean }) {
  return (
    <View className="h-3.5 items-center justify-center">
      {mark?.icon ? (
        <Icon of={mark.icon} ink={solid ? 'on-solid' : mark.ink} size={12} />
      ) : (
        mark && (
          <View
            className={`h-1.5 w-1.5 rounded-full ${solid ? 'bg-on-solid' : 'bg-primary'}`}
          />
        )
      )}
    </View>
  );
}

interface Props {
  week: readonly string[];
  chosen: string;
  today: string;
  states: DayStates;
  onPick(date: string): void;
  /** In a month's grid, which names the weekdays once: whether a day is in that month. */
  inMonth?(date: string): boolean;
}

export function WeekStrip(props: Props) {
  const { week, chosen, today, states, onPick, inMonth } = props;
  return (
    <View role="tablist" className="-mx-3 flex-row">
      {week.map(date => {
        const [open, state] = [date === chosen, states[date]];
        const overdue = state === 'entries' && date < today;
        const mark = state && DAY_MARKS[overdue ? 'unsigned' : state];
        const usual = inMonth?.(date) === false ? 'quiet' : 'foreground';
        const closed = date === today ? 'primary' : usual;
        const ink = open ? 'on-solid' : closed;
        const name = formatDay(date, 'ddd D MMMM');
        return (
          <Tappable
            key={date}
            role="tab"
            aria-selected={open}
            aria-label={mark ? `${name}, ${mark.words}` : name}
            onPress={() => onPick(date)}
            className={`min-h-12 flex-1 items-center justify-center rounded-xl py-1 active:opacity-70 ${open ? 'bg-primary' : ''}`}
          >
            {!inMonth && (
              <Words kind="caption" ink={ink}>
                {formatDay(date, 'ddd')}
              </Words>
            )}
            <Words kind={usual === 'quiet' ? 'body' : 'strong'} ink={ink}>
              {formatDay(date, 'D')}
            </Words>
            <DayMark mark={mark} solid={open} />
          </Tappable>
        );
      })}
    </View>
  );
}
