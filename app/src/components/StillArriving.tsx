import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useHistoryToCome } from '../hooks/useSyncStatus';
import { Notice } from './Notice';

/** Shown on a new device until it has had every record, so that a short list or a low count misleads nobody. */
export function StillArriving() {
  return (
    useHistoryToCome() && (
      <Notice
        tone="primary"
        icon={CloudDownload}
        text="Older records have yet to reach this device."
      />
    )
  );
}
