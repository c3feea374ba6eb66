import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Copy from 'lucide-react-native/icons/copy';
import { Pressable, View } from 'react-native';
import { afterClosing } from '../../../components/afterClosing';
import { IconTile, type Glyph } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useQuickActions } from '../../../hooks/useQuickActions';
import type { SiteDayView } from '../hooks/useSiteDay';

/** A grid, so that everything that can be added to a day shows without scrolling. */
export function AddSheet({
  view,
  onClose,
}: {
  view: SiteDayView;
  onClose(): void;
}) {
  const { project, date, lookOf, setSheet } = view;
  const sheet = (
    is: 'note' | 'crew' | 'plant' | 'copy',
    title: string,
    icon: Glyph,
  ) => ({
    title,
    icon,
    onPress: () => setSheet({ is }),
  });
  const options = [
    sheet('note', 'Add note', lookOf('note').icon),
    ...useQuickActions(project.id, date),
    sheet('crew', 'Add crew', lookOf('crew').icon),
    sheet('plant', 'Add plant', lookOf('plant').icon),
    sheet('copy', 'Copy crews and plant', Copy),
    {
      title: 'No work on site',
      icon: CalendarOff,
      onPress: () => view.mark('no_work'),
    },
  ];
  return (
    <Sheet title="Add" onClose={onClose}>
      <View className="-mx-3 flex-row flex-wrap">
        {options.map(({ title, icon, onPress }) => (
          <Pressable
            key={title}
            role="button"
            onPress={() => {
              onClose();
              afterClosing(onPress);
            }}
            className="w-1/4 items-center gap-1 rounded-xl px-0.5 py-2 active:bg-muted"
          >
            <IconTile of={icon} />
            <Words kind="tag" className="text-center">
              {title}
            </Words>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
