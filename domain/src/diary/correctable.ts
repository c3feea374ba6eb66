import {
  field,
  type DiaryEvent,
  type RuleContext,
  type SiteRecord,
  type ValuesOf,
} from '../records';

/** The fields of anything that people log in the diary, and may later correct or withdraw. */
export const correctableFields = {
  projectId: field.project(),
  /** Logged by mistake. It leaves the diary, and stays in the archive. */
  withdrawn: field.flag('Withdrawn'),
  changedAt: field.instant('Last changed').optional().serverSet(),
  changedBy: field.member('Last changed by').optional().serverSet(),
};

export type Correctable = SiteRecord & ValuesOf<typeof correctableFields>;

export const noteCorrection = <R extends Correctable>(
  record: R,
  { before, at, actor }: RuleContext<R>,
): R =>
  before ? { ...record, changedAt: at, changedBy: actor.memberId } : record;

/** The record's events, as its author's; none once it is withdrawn. */
export const loggedEvents = (
  record: Correctable,
  ...events: Omit<DiaryEvent, 'by' | 'enteredAt'>[]
): DiaryEvent[] =>
  record.withdrawn
    ? []
    : events.map(event => ({
        ...event,
        by: record.createdBy,
        enteredAt: record.createdAt,
      }));
