import { useState, useSyncExternalStore } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice, useSession } from '../../../hooks/useDevice';
import { usePages } from '../../../hooks/usePages';
import { useRead } from '../../../hooks/useRead';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { needsSignIn } from '../../../infrastructure/sync/syncEngine';
import { readPending } from '../../../infrastructure/sync/unsentWork';
import { useGo } from '../../../navigation/useGo';
import { readQueue, type QueueEntry } from '../application/readQueue';
import { shareUnsentWork } from '../application/shareUnsentWork';
import { describeWhatIsLeft, sizeText } from '../application/timeLeft';

/** What an empty queue means. Only a server that has just answered is known to have the work, since it may have been restored. */
function whenEmpty({ contact, elsewhere }: ReturnType<typeof useSyncStatus>) {
  if (elsewhere.length > 0) {
    return {
      title: 'Nothing is waiting for this company',
      advice: `This device holds unsent work for ${elsewhere.join(', ')}. It is sent when that account is next opened here.`,
    };
  }
  return {
    title: 'Nothing is waiting',
    advice:
      contact === 'online'
        ? 'The server has all the work done on this device.'
        : 'Your work was sent. At the next sync, this device resends any of it that the server has lost.',
  };
}

export function useSyncQueue() {
  const device = useDevice();
  const { sync } = device;
  const { enter } = useSession();
  const status = useSyncStatus();
  const { contact } = status;
  const problem = useSyncExternalStore(sync.onContact, () => sync.problem);
  const queue = usePages(readQueue);
  const pending = useRead(readPending).data;
  const [openId, setOpenId] = useState<string | null>(null);
  const unsent = status.pending + status.failed > 0;
  const left = useSyncExternalStore(
    device.transfers.onProgress,
    () => pending && describeWhatIsLeft(device, pending, contact === 'online'),
  );
  return {
    queue,
    left,
    status,
    unsent,
    empty: whenEmpty(status),
    needsSignIn: needsSignIn(contact),
    advice: needsSignIn(contact)
      ? unsent &&
        'Your session has ended. Sign in again, and this work is sent.'
      : ['failing', 'teamUnconfirmed'].includes(contact) && problem,
    /** What is wrong with the connection is said once, and not on each row. */
    detailOf: ({ size, lastError, needsAttention }: QueueEntry) =>
      ((needsAttention || contact === 'online') && lastError) ||
      (size ? sizeText(size) : 'Waiting to be sent'),
    opened: queue.data?.find(entry => entry.id === openId),
    open: setOpenId,
    syncNow: useAction(() => sync.syncNow()),
    signInAgain: useAction(() => enter(null)),
    share: useAction(() => shareUnsentWork(device)),
    back: useGo().back,
  };
}
