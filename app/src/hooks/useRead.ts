import {
  hashKey,
  QueryClient,
  useQuery,
  type keepPreviousData,
  type Query,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import type { Topic } from '../infrastructure/database/localDatabase';
import type { Device } from '../infrastructure/di/device';
import { LocalRecords } from '../infrastructure/records/localRecords';
import { useIsShown } from '../navigation/panes';
import { keyFor } from './queryKeys';
import { useDevice } from './useDevice';

const topicsRead = new WeakMap<object, Set<Topic>>();

/** A query cache over the device's database. A write refreshes the reads that touched its tables, and forgets those that no screen shows. */
export function queryClientFor({ db }: Device): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Everything here is local, so being offline pauses nothing.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const cache = client.getQueryCache();
  // Otherwise the next screen to ask for one would open on the old rows. A form often closes just as its save outdates its read.
  cache.subscribe(({ type, query }) => {
    const unshown = query.getObserversCount() === 0;
    if (type !== 'removed' && unshown && query.state.isInvalidated) {
      cache.remove(query);
    }
  });
  db.onChange(async changed => {
    const touched = (query: Query) =>
      [...(topicsRead.get(query) ?? [])].some(topic => changed.has(topic));
    const stale = new Set(cache.findAll({ predicate: touched }));
    // Invalidating restarts neither a first load nor a covered screen's, which may have read the old rows.
    await client.cancelQueries({
      predicate: query =>
        stale.has(query) &&
        (query.state.data === undefined || !query.isActive()),
    });
    await client.invalidateQueries({ predicate: query => stale.has(query) });
  });
  return client;
}

export type Read<Args extends unknown[], Data> = (
  records: LocalRecords,
  ...args: Args
) => Promise<Data>;

/** A query function that notes the topics that it reads, so that a write to any of them runs it again. */
export const trackedRead =
  <Data>(db: Device['db'], read: (records: LocalRecords) => Promise<Data>) =>
  async ({ client, queryKey }: QueryFunctionContext) => {
    const topics = new Set<Topic>();
    topicsRead.set(client.getQueryCache().get(hashKey(queryKey)) ?? {}, topics);
    const records = new LocalRecords(db.sql, topic => topics.add(topic));
    return (await read(records)) ?? null;
  };

export function useReadWith<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  args: Args,
  options?: {
    enabled: boolean;
    placeholderData?: typeof keepPreviousData;
    gcTime?: number;
  },
) {
  const { db } = useDevice();
  return useQuery({
    queryKey: keyFor.read(read, args),
    queryFn: trackedRead(db, records => read(records, ...args)),
    ...options,
  });
}

/** Runs a read, and again whenever a table that it read changes. `read` must be a module-level function, and `args` JSON. */
export const useRead = <Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
) => useReadWith(read, args);

/** For a long read: while another screen covers this one, it waits, and so does not slow that screen. */
export const useReadWhileShown = <Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
) => useReadWith(read, args, { enabled: useIsShown() });
