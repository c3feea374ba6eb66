import {
  isBeingMade,
  reportSizeText,
  VOLUME_MEGABYTES,
} from '@site-records/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { TransferProgress } from '../../../components/media/TransferProgress';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { useReport } from '../hooks/useReport';

const TITLES = {
  waiting: 'Making the report',
  making: 'Making the report',
  ready: 'Report ready',
  failed: 'Report not made',
};

export function ReportScreen() {
  const { read, fetching, share, remove, back } = useReport();
  const job = read.data;
  if (!job) {
    return <WaitingScreen title="Report" read={read} onBack={back} />;
  }
  const { volumes, status } = job;
  const several = volumes.length > 1;
  return (
    <Screen
      title={TITLES[status]}
      subtitle={job.title}
      onBack={back}
      bar={
        <>
          {fetching !== null && (
            <TransferProgress fileId="handout" verb="Downloading" />
          )}
          {volumes.length === 1 && (
            <Button
              icon={Share}
              label="Share PDF"
              busy={fetching !== null}
              onPress={() => share(1)}
            />
          )}
          <Button
            kind="plain"
            label={isBeingMade(job) ? 'Cancel report' : 'Remove from list'}
            busy={remove.busy}
            onPress={remove.run}
          />
        </>
      }
    >
      {read.error && (
        <Notice tone="hold" icon={CloudOff} text={read.error.message} />
      )}
      {isBeingMade(job) && (
        <Card>
          <Words kind="strong">
            {status === 'waiting' ? 'Waiting its turn' : `${job.percent}% made`}
          </Words>
          <ProgressBar label="Report" percent={job.percent} />
          <Words kind="small" ink="quiet">
            You can leave this screen or close the app. It will be in this
            project’s Reports.
          </Words>
        </Card>
      )}
      {!!job.problem && <Notice tone="fail" text={job.problem} />}
      {job.warnings.map((text, index) => (
        <Notice key={index} tone="hold" icon={TriangleAlert} text={text} />
      ))}
      {several && (
        <Words ink="quiet">
          {`It comes in ${volumes.length} volumes, each under ${VOLUME_MEGABYTES} MB. Tap each one to share it.`}
        </Words>
      )}
      {volumes.map(({ fileName, size }, index) => (
        <RowCard
          key={fileName}
          icon={several ? Share : FileText}
          title={
            several ? `Volume ${index + 1} of ${volumes.length}` : fileName
          }
          detail={reportSizeText(size)}
          onPress={several ? () => share(index + 1) : undefined}
        />
      ))}
    </Screen>
  );
}
