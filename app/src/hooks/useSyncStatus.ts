import { useSyncExternalStore } from 'react';
import { countUnsent } from '../infrastructure/sync/outbox';
import { CAUGHT_UP_FACT } from '../infrastructure/sync/pullChanges';
import { useDevice } from './useDevice';
import { useFact } from './useFact';
import { useRead } from './useRead';

export function useServerContact() {
  const { sync } = useDevice();
  return useSyncExternalStore(sync.onContact, () => sync.contact);
}

export function useSyncStatus() {
  const unsent = useRead(countUnsent).data;
  return { contact: useServerContact(), pending: 0, failed: 0, ...unsent };
}

/** Whether this device has ever had all the company's records. */
export const useCaughtUp = () => useFact<boolean>(CAUGHT_UP_FACT)[0] === true;
