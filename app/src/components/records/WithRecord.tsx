import {
  capitalised,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { useRef, type ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords';
import type { Seen } from '../../infrastructure/records/localRecords';
import { useGo } from '../../navigation/useGo';
import { WaitingScreen } from '../Waiting';

interface Props<R extends SiteRecord> {
  type: RecordType<R>;
  id: string;
  children(record: Seen<R>): ReactElement;
}

/** Gives a screen its record, and stands in for the screen until there is one. */
export function WithRecord<R extends SiteRecord>({
  type,
  id,
  children,
}: Props<R>) {
  const read = useRecord(type, id);
  const { back } = useGo();
  // Another screen's copy may be in the middle of being read again.
  const wasFresh = useRef(false);
  wasFresh.current ||= !read.isStale;
  return read.data && wasFresh.current ? (
    children(read.data)
  ) : (
    <WaitingScreen title={capitalised(type.noun)} read={read} onBack={back} />
  );
}
