import {
  formatAtSite,
  indexKeys,
  siteDate,
  type DescribedDifference,
  type StatusChange,
} from '@site-records/domain';
import { View } from 'react-native';
import { useRecordZone } from '../../hooks/useByline';
import { useEdits } from '../../hooks/useEdits';
import { useNow } from '../../hooks/useNow';
import { useMemberNames } from '../../hooks/useRecords';
import type { OfRecord } from '../../hooks/useRecordState';
import { Card } from '../Card';
import { PhotoStrip } from '../media/PhotoStrip';
import { Pill, type PillLook } from '../Pill';
import { SectionLabel } from '../SectionLabel';
import { TimelineRow } from '../Timeline';
import { Words } from '../Words';
import { EditsInWords } from './EditsInWords';

export interface HistoryRow {
  at: string;
  by: string;
  /** The status that it moved to, if it moved. */
  look?: PillLook;
  note?: string;
  photoIds?: readonly string[];
  changes?: readonly DescribedDifference[];
}

interface Props extends OfRecord {
  /** Its status changes, notes and photos, in the order that they came. */
  steps?: readonly HistoryRow[];
}

/** Each list keeps its own order, which is the server's, whatever the devices' clocks said. */
function interleaved(
  steps: readonly HistoryRow[],
  edits: readonly HistoryRow[],
) {
  const waiting = [...edits];
  const before = (step: HistoryRow) => {
    const later = waiting.findIndex(({ at }) => at > step.at);
    return waiting.splice(0, later < 0 ? waiting.length : later);
  };
  return [...steps.flatMap(step => [...before(step), step]), ...waiting];
}

/** All that has happened to a record: its steps, and each value that was changed. */
export function RecordHistory({ type, record, steps }: Props) {
  const nameOf = useMemberNames();
  const timeZone = useRecordZone(indexKeys(type, record).projectId);
  const now = useNow();
  const edits = useEdits(type.table, record.id, steps ? ['status'] : []);
  const rows = interleaved(steps ?? [], edits);
  const thisYear = timeZone ? siteDate(now, timeZone).slice(0, 4) : '';
  return timeZone && rows.length > 0 ? (
    <>
      <SectionLabel text="History" count={rows.length} />
      <View>
        {rows.map(
          ({ at, by, look, note, photoIds = [], changes = [] }, index) => (
            <TimelineRow
              key={index}
              testID="history row"
              when={formatAtSite(
                at,
                timeZone,
                siteDate(at, timeZone).startsWith(thisYear)
                  ? 'D MMM\nh:mm a'
                  : 'D MMM\nYYYY\nh:mm a',
              )}
              tone={look?.tone ?? 'quiet'}
            >
              <Card className="gap-2 p-3">
                <View className="flex-row flex-wrap items-center gap-2">
                  {look && <Pill {...look} />}
                  <Words kind="small" ink="quiet">
                    {nameOf(by)}
                  </Words>
                </View>
                {!!note && <Words selectable>{note}</Words>}
                <PhotoStrip ids={photoIds} />
                <EditsInWords changes={changes} />
              </Card>
            </TimelineRow>
          ),
        )}
      </View>
    </>
  ) : null;
}

/** The steps of a status log. */
export const statusSteps = <Status extends string>(
  log: readonly StatusChange<Status>[],
  looks: Record<Status, PillLook>,
): HistoryRow[] => log.map(step => ({ ...step, look: looks[step.status] }));
