import { formatDay } from '@site-records/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useMonth } from '../hooks/useMonth';
import type { SiteDayView } from '../hooks/useSiteDay';
import { DAY_MARKS, DayMark, WeekStrip } from './WeekStrip';

interface Props {
  view: SiteDayView;
  onClose(): void;
}

function Month({
  view,
  onPick,
}: {
  view: SiteDayView;
  onPick(date: string): void;
}) {
  const month = useMonth(view.project, view.date);
  return (
    <View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          repeats
          onPress={month.earlier}
        />
        <Words kind="strong" className="flex-1 text-center">
          {month.title}
        </Words>
        <IconButton
          icon={ChevronRight}
          label="Later month"
          repeats
          onPress={month.later}
        />
      </View>
      <View aria-hidden className="-mx-3 flex-row">
        {view.week.map(date => (
          <Words
            key={date}
            kind="caption"
            ink="quiet"
            className="flex-1 text-center"
          >
            {formatDay(date, 'ddd')}
          </Words>
        ))}
      </View>
      {month.weeks.map(week => (
        <WeekStrip
          key={week[0]}
          week={week}
          chosen={view.date}
          today={view.today}
          states={month.states}
          inMonth={month.holds}
          onPick={onPick}
        />
      ))}
      <View
        aria-hidden
        className="flex-row flex-wrap justify-center gap-x-3 pt-1"
      >
        {Object.values(DAY_MARKS).map(mark => (
          <View key={mark.words} className="flex-row items-center gap-1">
            <DayMark mark={mark} />
            <Words kind="caption" ink="quiet">
              {mark.words}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

export function DateSheet({ view, onClose }: Props) {
  function pick(date: string) {
    view.pick(date);
    onClose();
  }
  return (
    <Sheet
      title="Choose a date"
      onClose={onClose}
      bar={
        <View className="flex-row gap-2">
          <Button
            kind="plain"
            label="Today"
            onPress={() => pick(view.today)}
            className="flex-1"
          />
          <Button
            kind="plain"
            label="Unsigned days"
            onPress={() => {
              onClose();
              view.listUnsigned();
            }}
            className="flex-1"
          />
        </View>
      }
    >
      <Month key={view.date} view={view} onPick={pick} />
      <DateField
        label="Go to date"
        value={view.date}
        onChange={date => date && view.pick(date)}
      />
    </Sheet>
  );
}
