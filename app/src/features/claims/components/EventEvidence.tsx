import {
  counted,
  dotted,
  formatAtSite,
  grouped,
  type DiaryEntry,
  type Project,
} from '@site-records/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { RowCard } from '../../../components/Card';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Pill } from '../../../components/Pill';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useFeatures } from '../../../navigation/feature';
import type { DelayEventView } from '../hooks/useDelayEvents';

export const evidenceDetail = ({ at, detail }: DiaryEntry, timeZone: string) =>
  dotted(formatAtSite(at, timeZone, 'ddd D MMM'), detail);

export function EventEvidence({
  project: { timeZone },
  view: { standing, go },
}: {
  project: Project;
  view: DelayEventView;
}) {
  const features = useFeatures();
  if (!standing) {
    return null;
  }
  const { lines, internalLines, sources, dates, signoffs } = standing;
  // Each record shows as it last stood, and a delay from its start.
  const rows = [
    ...grouped([...lines, ...internalLines], line => line.recordId).values(),
  ].flatMap(all => all.at(all[0]?.kind === 'delay' ? 0 : -1) ?? []);
  const unsigned =
    dates.length - new Set(signoffs.map(({ date }) => date)).size;
  return (
    <>
      <SectionLabel text="Evidence" count={rows.length} />
      {rows.map(line => {
        const source = sources.find(one => one.record.id === line.recordId);
        const look = features.flatMap(one => one.diaryLooks?.[line.kind] ?? []);
        return (
          <RowCard
            key={line.recordId}
            icon={look[0]?.icon ?? FileText}
            tone={look[0]?.tone}
            title={line.title}
            detail={evidenceDetail(line, timeZone)}
            onPress={source && (() => go.toRecord(line.table, source.record))}
          >
            {!source && <Pill label="Internal: left out" />}
          </RowCard>
        );
      })}
      <PhotoStrip ids={[...new Set(lines.flatMap(line => line.photoIds))]} />
      <Words kind="small" ink="quiet">
        {dates.length === 0
          ? 'Link the delays, instructions, RFIs and photos that show what happened.'
          : unsigned > 0
            ? `${counted(unsigned, 'day')} of this still to sign off in the diary.`
            : 'Every day of this is signed off in the diary.'}
      </Words>
    </>
  );
}
