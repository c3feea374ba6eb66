import {
  formatAtSite,
  siteDate,
  type StatusChange,
} from '@site-records/domain';
import { View } from 'react-native';
import { useMemberNames, useSiteZone } from '../../hooks/useRecords';
import { useSiteToday } from '../../hooks/useSiteToday';
import { Card } from '../Card';
import { PhotoStrip } from '../media/PhotoStrip';
import { Pill, type PillLook } from '../Pill';
import { SectionLabel } from '../SectionLabel';
import { TimelineRow } from '../Timeline';
import { Words } from '../Words';

export interface HistoryRow {
  at: string;
  by: string;
  /** The status that it moved to, if it moved. */
  look?: PillLook;
  note?: string;
  photoIds?: readonly string[];
}

/** A record's status changes, notes and photos, in the order that they came. */
export function RecordHistory({
  rows,
  projectId,
}: {
  rows: readonly HistoryRow[];
  projectId: string;
}) {
  const nameOf = useMemberNames();
  const timeZone = useSiteZone(projectId);
  const thisYear = useSiteToday(projectId).slice(0, 4);
  return timeZone && rows.length > 0 ? (
    <>
      <SectionLabel text="History" count={rows.length} />
      <View>
        {rows.map(({ at, by, look, note, photoIds = [] }, index) => (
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
            </Card>
          </TimelineRow>
        ))}
      </View>
    </>
  ) : null;
}

interface StatusHistoryProps<Status extends string> {
  record: { projectId: string; history: readonly StatusChange<Status>[] };
  looks: Record<Status, PillLook>;
}

export function StatusHistory<Status extends string>({
  record,
  looks,
}: StatusHistoryProps<Status>) {
  const rows = record.history.map(change => ({
    ...change,
    look: looks[change.status],
  }));
  return <RecordHistory rows={rows} projectId={record.projectId} />;
}
