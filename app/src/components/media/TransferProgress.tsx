import { View } from 'react-native';
import { useTransferPercent } from '../../hooks/useSyncStatus';
import { Words } from '../Words';

interface Props {
  fileId: string;
  verb: 'Uploading' | 'Downloading';
}

/** How far a file has got. It shows nothing unless the file is moving now. */
export function TransferProgress({ fileId, verb }: Props) {
  const percent = useTransferPercent(fileId);
  return percent === undefined ? null : (
    <View
      role="progressbar"
      aria-label={verb}
      aria-valuenow={percent}
      className="w-full max-w-xs gap-1 self-center"
    >
      <View className="h-1.5 overflow-hidden rounded-full bg-muted">
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Words kind="caption" ink="quiet">
        {verb}, {percent}%
      </Words>
    </View>
  );
}
