import { useState, useSyncExternalStore } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice, useSession } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { needsSignIn } from '../../../infrastructure/sync/syncEngine';
import { useGo } from '../../../navigation/useGo';
import { readQueue, type QueueEntry } from '../application/readQueue';
import { shareUnsentWork } from '../application/shareUnsentWork';

export function useSyncQueue() {
  const device = useDevice();
  const { sync } = device;
  const { enter } = useSession();
  const status = useSyncStatus();
  const { contact } = status;
  const problem = useSyncExternalStore(sync.onContact, () => sync.problem);
  const queue = useRead(readQueue);
  const [openId, setOpenId] = useState<string | null>(null);
  const unsent = status.pending + status.failed > 0;
  return {
    queue,
    status,
    unsent,
    needsSignIn: needsSignIn(contact),
    advice: needsSignIn(contact)
      ? unsent &&
        'Your session has ended. Sign in again, and this work is sent.'
      : ['failing', 'teamUnconfirmed'].includes(contact) && problem,
    /** What is wrong with the connection is said once, and not on each row. */
    detailOf: ({ lastError, needsAttention }: QueueEntry) =>
      ((needsAttention || contact === 'online') && lastError) ||
      'Waiting to be sent',
    opened: queue.data?.find(entry => entry.id === openId),
    open: setOpenId,
    syncNow: useAction(() => sync.syncNow()),
    signInAgain: useAction(() => enter(null)),
    share: useAction(() => shareUnsentWork(device)),
    back: useGo().back,
  };
}
