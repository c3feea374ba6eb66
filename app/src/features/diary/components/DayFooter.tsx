import {
  diaryDayType,
  linesOf,
  type DiaryDay,
  type SiteDay,
} from '@site-records/domain';
import { FoldedWithdrawn } from '../../../components/Folded';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { WithdrawnPartCards } from '../../../components/records/WithdrawnParts';
import { WithdrawnRow } from '../../../components/records/WithdrawnRow';
import { useReadWhileShown } from '../../../hooks/useRead';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { InternalEntriesButton } from '../../sending';
import { readWithdrawnIn } from '../application/readWithdrawn';

/** What was withdrawn from a day, and the history of what was written on it. */
export function DayFooter({ day }: { day: SiteDay }) {
  const go = useGo();
  const written = day.written as Seen<DiaryDay> | undefined;
  const withdrawn =
    useReadWhileShown(readWithdrawnIn, day.projectId, day.span).data ?? [];
  const notes = written?.withdrawnParts?.length ?? 0;
  return (
    <>
      <InternalEntriesButton projectId={day.projectId} lines={linesOf(day)} />
      <FoldedWithdrawn count={withdrawn.length + notes}>
        {withdrawn.map(one => (
          <WithdrawnRow
            key={one.record.id}
            {...one}
            onPress={() => go.toRecord(one.type.table, one.record)}
          />
        ))}
        {written && <WithdrawnPartCards type={diaryDayType} record={written} />}
      </FoldedWithdrawn>
      {written && <FoldedHistory type={diaryDayType} record={written} />}
    </>
  );
}
