import {
  counted,
  dotted,
  REPORT_DAYS,
  reportSizeText,
  siteDateTime,
  type ReportJob,
} from '@site-records/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Pill, type PillLook } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useReports } from '../hooks/useReports';

function lookOf({ status, percent, warnings }: ReportJob): PillLook {
  if (status === 'ready') {
    return warnings.length > 0
      ? { label: 'Ready, with gaps', tone: 'hold' }
      : { label: 'Ready', tone: 'pass' };
  }
  return status === 'failed'
    ? { label: 'Failed', tone: 'fail' }
    : { label: `Being made, ${percent}%` };
}

const sizeOf = ({ volumes }: ReportJob) =>
  dotted(
    volumes.length > 1 && counted(volumes.length, 'volume'),
    volumes.length > 0 &&
      reportSizeText(volumes.reduce((sum, one) => sum + one.size, 0)),
  );

export function ReportsScreen() {
  const { project, kinds, made, ...view } = useReports();
  return (
    <Screen title="Reports" subtitle={project?.name} onBack={view.back}>
      {view.unreachable && (
        <Notice
          tone="hold"
          icon={CloudOff}
          text="The server makes reports, so they need a signal."
        >
          <Button kind="link" label="Try again" onPress={view.retry} />
        </Notice>
      )}
      {kinds.map(({ title, detail, icon, open }) => (
        <RowCard
          key={title}
          icon={icon}
          title={title}
          detail={detail}
          onPress={open}
        />
      ))}
      {made.length > 0 && project && (
        <>
          <SectionLabel text="Your recent reports" count={made.length} />
          {made.map(job => (
            <RowCard
              key={job.id}
              title={job.title}
              detail={dotted(
                siteDateTime(job.askedAt, project.timeZone),
                sizeOf(job),
              )}
              onPress={() => view.open(job)}
            >
              <Pill {...lookOf(job)} />
            </RowCard>
          ))}
          <Words kind="caption" ink="quiet">
            {`Each is kept for ${REPORT_DAYS} days.`}
          </Words>
        </>
      )}
    </Screen>
  );
}
