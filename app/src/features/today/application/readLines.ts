import {
  readToday,
  type MemberActor,
  type TodaySource,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { hasHistoryToCome } from '../../../infrastructure/sync/pullChanges';

/** None until the first sync ends: whatever has yet to arrive would pass for something left undone. */
export const readLines = async (
  records: LocalRecords,
  source: TodaySource,
  actor: MemberActor,
  now: Date,
) =>
  (await hasHistoryToCome(records))
    ? []
    : readToday(records, source, actor, now.toISOString());
