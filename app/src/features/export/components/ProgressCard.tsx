import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Words } from '../../../components/Words';
import type { ArchiveProgress } from '../application/fillArchive';

const STEPS = {
  syncing: 'Fetching the latest records',
  reading: 'Reading the records',
  files: 'Adding files',
  closing: 'Writing the spreadsheets and the index',
};

export function ProgressCard({ step, done, total }: ArchiveProgress) {
  const percent = total === 0 ? 0 : Math.floor((100 * done) / total);
  return (
    <Card>
      <Words kind="strong">{STEPS[step]}</Words>
      <ProgressBar label="Export" percent={percent} />
      <Words kind="small" ink="quiet">
        {total > 0 && `${done} of ${total} files. `}
        Keep this screen open until it is done.
      </Words>
    </Card>
  );
}
