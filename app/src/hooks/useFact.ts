import { useCallback } from 'react';
import { writeFact } from '../infrastructure/database/facts';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { useDevice } from './useDevice';
import { useRead } from './useRead';

const read = (records: LocalRecords, name: string) =>
  records.fact<unknown>(name);

/** A small value that stays on this device. It is undefined while loading, and null if unset. */
export function useFact<T>(name: string) {
  const { db } = useDevice();
  const value = useRead(read, name).data as T | null | undefined;
  const set = useCallback(
    (next: T | null) => db.write(tx => writeFact(tx, name, next)),
    [db, name],
  );
  return [value, set] as const;
}

export const useLastProjectId = () => useFact<string>('lastProjectId');
