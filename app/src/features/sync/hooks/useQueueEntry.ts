import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { readContent } from '../application/readQueue';
import {
  discardEntry,
  retryEntry,
} from '../../../infrastructure/sync/settleQueueEntry';

export function useQueueEntry(id: string, close: () => void) {
  const device = useDevice();
  const [discarding, setDiscarding] = useState(false);
  return {
    content: useRead(readContent, id).data,
    retry: useAction(() => retryEntry(device, id).then(close)),
    discard: useAction(() => discardEntry(device, id).then(close)),
    discarding,
    setDiscarding,
  };
}
