import {
  field,
  type DiaryEvent,
  type SiteRecord,
  type ValuesOf,
} from '../records';

/** The fields of anything that people log in the diary, and may later correct. */
export const correctableFields = {
  projectId: field.project(),
  /** All that stored format 1 kept of a correction. Later ones are in the record's history. */
  changedAt: field.instant('Earlier change').serverSet().sparse(),
  changedBy: field.member('Earlier change by').serverSet().sparse(),
};

export type Correctable = SiteRecord & ValuesOf<typeof correctableFields>;

/** The record's events, as its author's. */
export const loggedEvents = (
  record: Correctable,
  ...events: Omit<DiaryEvent, 'by' | 'enteredAt'>[]
): DiaryEvent[] =>
  events.map(event => ({
    ...event,
    by: record.createdBy,
    enteredAt: record.createdAt,
  }));
