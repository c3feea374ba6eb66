import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useGo } from '../../../navigation/useGo';
import { readQueue } from '../application/readQueue';

export function useSyncQueue() {
  const { sync } = useDevice();
  return {
    queue: useRead(readQueue),
    status: useSyncStatus(),
    syncNow: useAction(() => sync.syncNow()),
    back: useGo().back,
  };
}
