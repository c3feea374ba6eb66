import {
  actorOnDevice,
  may,
  memberName,
  memberType,
  projectType,
  recordTypeOf,
  type Action,
  type MemberActor,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { type LocalFilter } from '../infrastructure/records/localFilter';
import type {
  LocalRecords,
  Seen,
} from '../infrastructure/records/localRecords';
import { useDevice } from './useDevice';
import { useRead } from './useRead';

const readOne = async (
  records: LocalRecords,
  table: string,
  id: string | null,
) => (id ? records.get(recordTypeOf(table), id) : null);

const readList = (records: LocalRecords, table: string, filter: LocalFilter) =>
  records.list(recordTypeOf(table), filter);

/** Its data is null if the device does not hold the record. */
export const useRecord = <R extends SiteRecord>(
  type: RecordType<R>,
  id?: string | null,
) => useRead(readOne, type.table, id ?? null) as UseQueryResult<Seen<R> | null>;

/** Oldest first. */
export const useRecordList = <R extends SiteRecord, Index extends string>(
  type: RecordType<R, object, Index>,
  filter: LocalFilter<NoInfer<Index>> = {},
) => useRead(readList, type.table, filter) as UseQueryResult<Seen<R>[]>;

/** The signed-in member, as the access policy sees them. */
export function useActor(): MemberActor {
  const { account } = useDevice();
  const member = useRecord(memberType, account.memberId).data;
  return member ? actorOnDevice(member) : account;
}

/** Asks the access policy about the signed-in member. */
export const useMay = <R extends SiteRecord>(
  action: Action,
  type: RecordType<R>,
  record?: Partial<R>,
) => may(useActor(), action, type, record);

/** Gives a member's name by id; empty where there is none. */
export function useMemberNames() {
  const members = useRecordList(memberType).data;
  return useCallback(
    (id: string | null | undefined) => {
      const member = members?.find(one => one.id === id);
      return member ? memberName(member) : '';
    },
    [members],
  );
}

/** The project's zone; undefined until the project is read. */
export const useSiteZone = (projectId: string | null | undefined) =>
  useRecord(projectType, projectId).data?.timeZone;
