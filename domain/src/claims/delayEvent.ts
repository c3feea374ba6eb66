import Joi from 'joi';
import { DELAY_CAUSES } from '../diary/delay';
import { rowsOf } from '../diary/resources';
import {
  defineRecord,
  field,
  numbered,
  numberFields,
  STAFF,
  type RecordOf,
  type ValuesOf,
} from '../records';

/** The records that can be evidence of a delay, with what people call each kind. */
export const EVIDENCE_TABLES = {
  delay: 'Delays',
  siteInstruction: 'Instructions',
  rfi: 'RFIs',
  releaseRequest: 'Late releases',
  sitePhoto: 'Photos',
};

export const evidenceFields = {
  /** The record's. */
  id: field.key('Record'),
  table: field.choice('Kind of record', EVIDENCE_TABLES),
};

export type EvidenceLink = ValuesOf<typeof evidenceFields>;

export const daysField = (label: string) =>
  field.number(label, Joi.number().min(0).max(3650));

const fields = {
  projectId: field.project(),
  ...numberFields,
  title: field.text('Title'),
  /** The contract's periods count from the day after. */
  date: field.date('Day it began', { happened: true }),
  cause: field.choice('Cause', DELAY_CAUSES),
  description: field.note('What happened'),
  workHeldUp: field.text('Work held up', { long: true }),
  claimable: field.flag('Claimable under the contract'),
  links: rowsOf(
    'links',
    field.group('Evidence', {
      ...evidenceFields,
      removed: field.flag('Removed'),
    }),
  ),
  /** When a mail server first accepted one. */
  noticeSentAt: field.instant('Notice sent').optional().serverSet(),
  claimSentAt: field.instant('Claim sent').optional().serverSet(),
  noticeGivenOn: field
    .date('Notice given another way, on', { happened: true })
    .optional(),
  claimGivenOn: field
    .date('Claim made another way, on', { happened: true })
    .optional(),
  daysGranted: daysField('Working days granted').optional(),
  grantedOn: field.date('Granted on', { happened: true }).optional(),
  grantNote: field.note('Their answer'),
};

export type DelayEvent = RecordOf<typeof fields>;

export const delayEventName = ({ number }: Pick<DelayEvent, 'number'>) =>
  number ? `Delay event ${number}` : 'Delay event';

/** Whether a notice or a claim may still have to go. */
export const isStillToClaim = (event: DelayEvent) =>
  event.claimable &&
  !event.claimSentAt &&
  !event.claimGivenOn &&
  event.daysGranted === null;

export const delayEventType = defineRecord(fields, {
  table: 'delayEvent',
  noun: 'delay event',
  title: event => `${delayEventName(event)}: ${event.title}`,
  writers: STAFF,
  withdrawable: true,
  indexes: { toClaim: event => (isStillToClaim(event) ? 'yes' : null) },
  issuedNumber: event => event.number,
  rules: (event, context): Promise<DelayEvent> =>
    numbered(delayEventType, event, context),
  // Without its number, so that a day signed offline does not differ once that arrives.
  diary: ({ createdAt, createdBy, title }) => [
    {
      key: 'raised',
      kind: 'delayEvent',
      at: createdAt,
      by: createdBy,
      describe: () => ({ title: 'Delay event raised', detail: title }),
    },
  ],
});
