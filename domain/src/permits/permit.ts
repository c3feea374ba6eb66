import Joi from 'joi';
import { refuse } from '../errors';
import { projectType } from '../projects';
import {
  defineRecord,
  Field,
  field,
  instantSchema,
  logStatus,
  STAFF,
  statusEvents,
  statusLogField,
  type RecordOf,
} from '../records';
import { formatAtSite, isCalendarDate, siteDate, siteInstant } from '../time';

export const PERMIT_STATUSES = {
  requested: 'Requested',
  active: 'Active',
  expired: 'Expired',
  closed: 'Closed',
};

export type PermitStatus = keyof typeof PERMIT_STATUSES;

const [DAY_STARTS, DAY_ENDS] = ['00:00', '23:59'];

/** An instant. A bare date may be given for it, and stands for that whole day on site. */
const validity = (label: string, usualTime: string) =>
  new Field<string>({
    ...field.instant(label).is,
    shape: { kind: 'instant', usualTime },
    schema: Joi.alternatives().conditional(
      Joi.string().custom((text: string, helpers) =>
        isCalendarDate(text) ? text : helpers.error('any.invalid'),
      ),
      { then: Joi.string(), otherwise: instantSchema },
    ),
  });

const fields = {
  projectId: field.project(),
  kind: field.text('Kind'),
  validFrom: validity('Valid from', DAY_STARTS),
  validTo: validity('Valid to', DAY_ENDS),
  status: field
    .choice('Status', PERMIT_STATUSES)
    .orElse(() => 'requested')
    // A device that never saw a permit closed must not bring it back into force.
    .mergedBy<PermitStatus>((current, incoming, merge) =>
      merge.value<PermitStatus>(
        {
          path: 'status',
          label: 'Status',
          asUpdate: status => ({ status }),
          holds: status => status === 'closed',
        },
        current,
        incoming,
      ),
    ),
  fileIds: field.files('Files', 'pdf', 'photo'),
  history: statusLogField(PERMIT_STATUSES),
};

export type Permit = RecordOf<typeof fields>;

/** Expiry is worked out from the clock, so it needs no write and no connection. */
export const permitStatus = (
  { status, validTo }: Permit,
  now: string,
): PermitStatus => (status !== 'closed' && now > validTo ? 'expired' : status);

/** "Starts 10 Feb" for a permit that is activated and not yet in force; null for any other. */
export function permitStart(
  { status, validFrom }: Permit,
  now: string,
  timeZone: string,
): string | null {
  if (status !== 'active' || validFrom <= now) {
    return null;
  }
  const [day, today] = [siteDate(validFrom, timeZone), siteDate(now, timeZone)];
  const date = day.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY';
  return `Starts ${formatAtSite(validFrom, timeZone, day === today ? 'h:mm a' : date)}`;
}

export const PERMIT_STEPS: Record<
  PermitStatus,
  readonly ('active' | 'closed')[]
> = {
  requested: ['active', 'closed'],
  active: ['closed'],
  expired: ['closed'],
  closed: [],
};

const DIARY_TITLES = {
  requested: 'Permit requested',
  active: 'Permit activated',
  expired: 'Permit expired',
  closed: 'Permit closed',
};

export const permitType = defineRecord(fields, {
  table: 'permit',
  noun: 'permit',
  title: permit => permit.kind,
  writers: STAFF,
  withdrawable: true,
  isClosed: permit => permit.status === 'closed',
  adminReopens: ({ history }) => ({
    status: history.some(({ status }) => status === 'active')
      ? ('active' as const)
      : ('requested' as const),
  }),
  async rules(permit, context) {
    const project = await context.reader.get(projectType, permit.projectId);
    const asInstant = (value: string, time: string) =>
      isCalendarDate(value)
        ? siteInstant(value, time, project?.timeZone ?? 'UTC')
        : value;
    const validFrom = asInstant(permit.validFrom, DAY_STARTS);
    const validTo = asInstant(permit.validTo, DAY_ENDS);
    if (validTo <= validFrom) {
      throw refuse.invalid('Valid to must be later than Valid from.');
    }
    return logStatus({ ...permit, validFrom, validTo }, context);
  },
  asOf: (permit, now) => ({ ...permit, status: permitStatus(permit, now) }),
  diary: permit => statusEvents(permit, 'permit', DIARY_TITLES, permit.kind),
});
