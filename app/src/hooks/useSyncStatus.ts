import { skewWarning } from '@site-records/domain';
import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { CLOCK_SKEW_SETTING } from '../infrastructure/records/recordWriter';
import { workLeftElsewhere } from '../infrastructure/sync/leftAccounts';
import { countUnsent } from '../infrastructure/sync/outbox';
import {
  CAUGHT_UP_SETTING,
  hasHistoryToCome,
} from '../infrastructure/sync/pullChanges';
import { keyFor } from './queryKeys';
import { useLostCount } from './useConflicts';
import { useDevice } from './useDevice';
import { useSetting } from './useSetting';
import { useRead } from './useRead';

export function useServerContact() {
  const { sync } = useDevice();
  return useSyncExternalStore(sync.onContact, () => sync.contact);
}

/** How much of a file has been sent or fetched; undefined unless it is moving now. */
export function useTransferPercent(fileId: string) {
  const { transfers } = useDevice();
  return useSyncExternalStore(transfers.onProgress, () =>
    transfers.percentOf(fileId),
  );
}

export function useSyncStatus() {
  const unsent = useRead(countUnsent).data;
  const { platform, account } = useDevice();
  const elsewhere = useQuery({
    queryKey: keyFor.workLeftElsewhere,
    queryFn: () => workLeftElsewhere(platform.secrets, account),
  }).data;
  return {
    contact: useServerContact(),
    pending: 0,
    failed: 0,
    lost: useLostCount(),
    ...unsent,
    elsewhere: elsewhere ?? [],
  };
}

/** What else the user should know: a wrong clock, or storage that the browser may clear while work is unsent. */
export function useSyncWarnings(workAtRisk: boolean): string[] {
  const { storage } = useDevice();
  const [skewMs] = useSetting<number>(CLOCK_SKEW_SETTING);
  const persists = useQuery({
    queryKey: keyFor.storagePersists,
    queryFn: () => storage.persist(),
    enabled: workAtRisk,
  }).data;
  return [
    skewWarning(skewMs ?? 0),
    workAtRisk &&
      persists === false &&
      'This browser may clear unsent work if it runs short of space. Sync soon, and do not clear its data.',
  ].filter(warning => typeof warning === 'string');
}

/** Whether this device has ever had all the company's records, and the screens' reads have taken them in. Undefined while that is not known. */
export function useCaughtUp(): boolean | undefined {
  const [setting] = useSetting<boolean>(CAUGHT_UP_SETTING);
  const reading = useIsFetching({ queryKey: keyFor.everyRead }) > 0;
  const [taken, setTaken] = useState(false);
  if (setting && !reading && !taken) {
    setTaken(true);
  }
  return setting === null ? false : taken || undefined;
}

export const useHistoryToCome = () => useRead(hasHistoryToCome).data === true;
