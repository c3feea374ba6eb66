import { View } from 'react-native';
import { Card } from '../../../components/Card';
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
      <View
        role="progressbar"
        aria-label="Export"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-muted"
      >
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Words kind="small" ink="quiet">
        {total > 0 && `${done} of ${total} files. `}
        Keep this screen open until it is done.
      </Words>
    </Card>
  );
}
