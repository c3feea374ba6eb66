import { Sheet } from '../../../components/Sheet';
import type { DaySheetProps } from '../hooks/useDayForms';
import { useShareDiary } from '../hooks/useShareDiary';
import { RangeBar, RangeFields } from './RangeFields';

export function ShareSheet({
  day: { projectId, date },
  today,
  onClose,
}: DaySheetProps & { today: string }) {
  const view = useShareDiary({ projectId, date, today, onShared: onClose });
  return (
    <Sheet title="Share a PDF" onClose={onClose} bar={<RangeBar {...view} />}>
      <RangeFields {...view} />
    </Sheet>
  );
}
