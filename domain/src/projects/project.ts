import Joi from 'joi';
import { refuse } from '../errors';
import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  randomCode,
  timeZoneSchema,
  type RecordOf,
} from '../records';

export const newInductionCode = () => randomCode(12);

/** How long a deleted project can be restored. */
export const RESTORE_DAYS = 30;

const fields = {
  name: field.text('Project name'),
  siteAddress: field.note('Site address', { long: false }),
  client: field.note('Client', { long: false }).addedLater(),
  contractNumber: field.note('Contract number', { long: false }).addedLater(),
  startDate: field.date('Start date').optional(),
  timeZone: field.data<string>('Time zone', timeZoneSchema).orElse(() => 'UTC'),
  status: field
    .choice('Status', {
      active: 'Active',
      archived: 'Archived',
      deleted: 'Deleted',
      erased: 'Erased',
    })
    .orElse(() => 'active'),
  inductionCode: field
    .data<string>('Induction code', Joi.string().alphanum().length(12))
    .orElse(newInductionCode)
    .secret(),
  /** The server's time, so that no device's clock can bring the erasure forward. */
  deletedAt: field.instant('Deleted').optional().serverSet(),
  deletedBy: field.member('Deleted by').optional().serverSet(),
  /** So that restoring puts it back as it was. */
  wasArchived: field.flag('Archived when deleted').serverSet().addedLater(),
  /** Set once the zone has changed, for sign-offs that do not say which they were made in. */
  firstTimeZone: field
    .data<string>('First time zone', timeZoneSchema)
    .optional()
    .serverSet()
    .addedLater(),
};

export type Project = RecordOf<typeof fields>;

export const projectType = defineRecord(fields, {
  table: 'project',
  noun: 'project',
  title: project => project.name,
  writers: ADMINS,
  grants: {
    subcontractor: {
      reads: ({ id, name, timeZone, status }) => ({
        id,
        name,
        timeZone,
        status,
      }),
    },
  },
  rules(merged, { before, actor, at, receipt }) {
    const project =
      before && !before.firstTimeZone && before.timeZone !== merged.timeZone
        ? { ...merged, firstTimeZone: before.timeZone }
        : merged;
    if (before?.status === 'erased') {
      throw refuse.projectErased();
    }
    if (project.status === 'erased') {
      throw refuse.invalid(
        `A project is erased only ${RESTORE_DAYS} days after it is deleted.`,
      );
    }
    if (project.status !== 'deleted') {
      return {
        ...project,
        deletedAt: null,
        deletedBy: null,
        wasArchived: false,
      };
    }
    return before?.status === 'deleted'
      ? project
      : {
          ...project,
          deletedAt: receipt?.at ?? at,
          deletedBy: actor.memberId,
          wasArchived: before?.status === 'archived',
        };
  },
  diary: notInDiary,
});
