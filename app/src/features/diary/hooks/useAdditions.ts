import Copy from 'lucide-react-native/icons/copy';
import { useQuickActions } from '../../../hooks/useQuickActions';
import { LOGGABLES } from './loggables';
import type { SiteDayView } from './useSiteDay';

const isLogging = ({ title }: { title: string }) =>
  Object.values(LOGGABLES).some(({ action }) => action === title);

/** What can be added to the day. Other features' records happen now, so only today offers them. */
export function useAdditions(view: SiteDayView) {
  const { project, date, today, lookOf, setSheet } = view;
  const actions = useQuickActions(project.id, date);
  const sheet = (
    is: 'note' | 'crew' | 'work' | 'plant' | 'copy',
    title: string,
  ) => ({
    title,
    icon: is === 'copy' ? Copy : lookOf(is).icon,
    onPress: () => setSheet({ is }),
  });
  return {
    own: [
      sheet('note', 'Add note'),
      ...actions.filter(isLogging),
      sheet('work', 'Add work done'),
      sheet('crew', 'Add crew'),
      sheet('plant', 'Add plant'),
      sheet('copy', 'Copy crews and plant'),
    ],
    others: date === today ? actions.filter(one => !isLogging(one)) : [],
  };
}
