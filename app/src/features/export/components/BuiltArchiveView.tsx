import {
  counted,
  OMISSION_REASONS,
  UNSYNCED_WARNING,
} from '@site-records/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import type { BuiltArchive } from '../application/buildArchive';

interface Props {
  archive: BuiltArchive;
  sharing: boolean;
  onShare(): void;
  onAgain(): void;
  onBack(): void;
}

export function BuiltArchiveView(props: Props) {
  const { fileName, fileCount, omissions, synced } = props.archive;
  const whole = omissions.length === 0;
  return (
    <ListScreen
      title="Archive ready"
      onBack={props.onBack}
      rows={omissions}
      keyOf={row => row.id}
      renderRow={({ what, reason }) => (
        <Card className="gap-0.5 p-4">
          <Words kind="label">{what.split('/').join(' › ')}</Words>
          <Words kind="small" ink="quiet">
            {OMISSION_REASONS[reason]}
          </Words>
        </Card>
      )}
      bar={
        <>
          <Button
            icon={Share}
            label="Share archive"
            busy={props.sharing}
            onPress={props.onShare}
          />
          <Button kind="plain" label="New export" onPress={props.onAgain} />
        </>
      }
    >
      <RowCard
        icon={FileArchive}
        tone={whole && synced ? 'pass' : 'hold'}
        title={fileName}
        detail={`${counted(fileCount, 'file')}, with the spreadsheets. Unzip it and open index.html.`}
      />
      {!synced && (
        <Notice tone="hold" icon={CloudOff} text={UNSYNCED_WARNING} />
      )}
      {!whole && (
        <>
          <Notice
            tone="hold"
            icon={TriangleAlert}
            text={`${counted(omissions.length, 'file')} could not be included. Export again once every device has synced.`}
          />
          <SectionLabel text="Not included" count={omissions.length} />
        </>
      )}
    </ListScreen>
  );
}
