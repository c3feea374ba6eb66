import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Image, View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TransferProgress } from '../../../components/media/TransferProgress';
import { Pill } from '../../../components/Pill';
import { useFileFacts } from '../../../hooks/useFile';
import type { DrawingInHand } from '../application/drawings';
import { useThumbnail } from '../hooks/useThumbnail';

function Thumbnail({ fileId }: { fileId: string }) {
  const uri = useThumbnail(fileId);
  return (
    <View className="h-16 w-20 items-center justify-center overflow-hidden rounded-lg border border-border bg-muted">
      {uri ? (
        <Image
          testID="thumbnail"
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          className="h-full w-full"
        />
      ) : (
        <Icon of={FileText} ink="quiet" />
      )}
    </View>
  );
}

export function DrawingRow({
  drawing,
  onPress,
}: {
  drawing: DrawingInHand;
  onPress(): void;
}) {
  const { number, title, current, arriving, rivals } = drawing;
  const file = useFileFacts(current.fileId);
  return (
    <RowCard
      title={number}
      detail={title}
      picture={<Thumbnail fileId={current.fileId} />}
      onPress={onPress}
    >
      {rivals.length > 0 ? (
        <Pill
          tone="hold"
          label={`Rev ${rivals.map(({ rev }) => rev).join(' or ')}`}
        />
      ) : arriving ? (
        <Pill
          tone="hold"
          icon={CloudUpload}
          label={`Rev ${arriving.rev} on its way`}
        />
      ) : (
        <Pill tone="primary" label={`Rev ${current.rev}`} />
      )}
      {file !== undefined && !file?.uploaded && (
        <Pill tone="hold" icon={CloudUpload} label="Not uploaded" />
      )}
      {file && !file.uploaded && (
        <TransferProgress fileId={file.id} verb="Uploading" />
      )}
      {rivals.length > 0 && (
        <Pill tone="fail" icon={TriangleAlert} label="Revisions clash" />
      )}
    </RowCard>
  );
}
