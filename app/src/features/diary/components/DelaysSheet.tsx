import { hoursText, type SiteDay } from '@site-records/domain';
import { afterClosing } from '../../../components/afterClosing';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useGo } from '../../../navigation/useGo';
import type { SiteDayView } from '../hooks/useSiteDay';
import { EntryCard } from './EntryCard';

interface Props {
  view: SiteDayView;
  day: SiteDay;
  onClose(): void;
}

/** The delays that make up the day's figure. */
export function DelaysSheet({ view, day, onClose }: Props) {
  const go = useGo();
  const closeAnd = (next: () => void) => () => {
    onClose();
    afterClosing(next);
  };
  return (
    <Sheet
      title={`${hoursText(day.delayMinutes)} of delay`}
      onClose={onClose}
      bar={
        <Button label="Log another delay" onPress={closeAnd(view.logDelay)} />
      }
    >
      {day.entries
        .filter(({ kind }) => kind === 'delay')
        .map(entry => (
          <EntryCard
            key={entry.key}
            look={view.lookOf(entry.kind)}
            title={entry.title}
            detail={entry.detail}
            byline={entry.byName}
            onPress={closeAnd(() => view.opener(entry)?.())}
          />
        ))}
      <Words kind="caption" ink="quiet">
        Overlaps count once, and only this day’s hours count.
      </Words>
      <Button
        kind="link"
        label="Delay events and claims"
        onPress={closeAnd(() =>
          go.to('DelayEvents', { projectId: day.projectId }),
        )}
      />
    </Sheet>
  );
}
