import { field } from './fieldKinds';
import type { DiaryEvent, RuleContext, SiteRecord } from './recordType';

export interface StatusChange<Status> {
  status: Status;
  at: string;
  by: string;
}

interface WithStatusLog<Status> extends SiteRecord {
  status: Status;
  history: StatusChange<Status>[];
}

/** Who gave a record each of its statuses, and when. `logStatus` fills it. */
export const statusLogField = <Status extends string>(
  statuses: Record<Status, string>,
) =>
  field
    .list(
      field.group('History', {
        status: field.choice('Status', statuses),
        at: field.instant('Time'),
        by: field.member('By'),
      }),
      { max: 10_000 },
    )
    .serverSet();

export function logStatus<R extends WithStatusLog<string>>(
  record: R,
  { before, actor, at }: RuleContext<R>,
): R {
  const { status, history } = record;
  return status === before?.status
    ? record
    : { ...record, history: [...history, { status, at, by: actor.memberId }] };
}

/** One diary entry for each change in a status log. */
export const statusEvents = <Status extends string>(
  { history }: WithStatusLog<Status>,
  kind: string,
  titles: Record<Status, string>,
  detail: string,
): DiaryEvent[] =>
  history.map(({ status, at, by }) => ({
    key: `${status} ${at}`,
    kind,
    at,
    by,
    describe: () => ({ title: titles[status], detail }),
  }));
