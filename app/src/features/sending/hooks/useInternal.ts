import { recipientType, type Marked } from '@site-records/domain';
import { useMemo } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRecordList } from '../../../hooks/useRecords';
import { readInternal } from '../../../infrastructure/records/sending';
import { markInternal } from '../application/internal';

/** A project that sends nothing is shown nothing of sending. */
export const useHasRecipients = (projectId: string) =>
  !!useRecordList(recipientType, { projectId }).data?.length;

/** Which of these lines are internal, and a way to change that. */
export function useInternal(
  projectId: string,
  lines: readonly { recordId: string }[],
) {
  const device = useDevice();
  const { data } = useRead(
    readInternal,
    lines.map(({ recordId }) => recordId),
  );
  return {
    subjects: useMemo(() => new Set(data), [data]),
    mark: (marked: Marked, internal: boolean) =>
      void markInternal(device, projectId, marked, internal).catch(tellError),
  };
}
