import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useIsConflicted } from '../hooks/useConflicts';
import { RowMark } from './Card';
import { Pill } from './Pill';

/** Null unless the record has an unsettled conflict. */
export const useConflictPill = (recordId: string) =>
  useIsConflicted(recordId) ? (
    <Pill tone="hold" icon={TriangleAlert} label="Conflict" />
  ) : null;

/** Marks the RowCard within it while its record has an unsettled conflict. */
export function MarkConflict({
  recordId,
  children,
}: {
  recordId: string;
  children: ReactNode;
}) {
  return <RowMark value={useConflictPill(recordId)}>{children}</RowMark>;
}
