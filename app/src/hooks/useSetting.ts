import { useCallback } from 'react';
import { writeSetting } from '../infrastructure/database/settings';
import {
  LAST_PROJECT_SETTING,
  noteProjectOpened,
} from '../infrastructure/projects/openedProjects';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { useDevice } from './useDevice';
import { useRead } from './useRead';

const read = (records: LocalRecords, name: string) =>
  records.setting<unknown>(name);

/** A small value that stays on this device. It is undefined while loading, and null if unset. */
export function useSetting<T>(name: string) {
  const { db } = useDevice();
  const value = useRead(read, name).data as T | null | undefined;
  const set = useCallback(
    (next: T | null) => db.write(tx => writeSetting(tx, name, next)),
    [db, name],
  );
  return [value, set] as const;
}

/** The project last opened on this device, and the way to note that one is opened. */
export function useLastProjectId() {
  const { db, platform } = useDevice();
  const [id] = useSetting<string>(LAST_PROJECT_SETTING);
  const noteOpened = useCallback(
    (opened: string) => noteProjectOpened(db, opened, platform.now()),
    [db, platform],
  );
  return [id, noteOpened] as const;
}
