import { useQuery } from '@tanstack/react-query';
import { describeFile } from '../infrastructure/files/fileService';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { keyFor } from './queryKeys';
import { useDevice } from './useDevice';
import { useRead } from './useRead';

const RETRY_MS = 5000;

const read = async (records: LocalRecords, id: string | null) =>
  id ? describeFile(records, id) : null;

/** What is known of a file, without fetching it. */
export const useFileFacts = (id: string | null) => useRead(read, id).data;

/** A file's local URI, fetched if need be, and tried again until it comes. Only photos come `small`. */
export function useFileUri(id: string, size: 'full' | 'small' = 'full') {
  const { files } = useDevice();
  const facts = useFileFacts(id);
  return useQuery({
    queryKey: keyFor.fileUri(id, size, facts?.uploaded ?? false),
    queryFn: () => (size === 'full' ? files.open(id) : files.openSmall(id)),
    enabled: size === 'full' ? facts !== undefined : facts?.kind === 'photo',
    placeholderData: (earlier, query) =>
      query?.queryKey[1] === id ? earlier : undefined,
    refetchInterval: query => (query.state.error ? RETRY_MS : false),
  });
}
