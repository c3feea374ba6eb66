import { refuse } from '../errors';
import {
  defineRecord,
  field,
  logStatus,
  numbered,
  numberFields,
  STAFF,
  statusEvents,
  statusLogField,
  type RecordOf,
} from '../records';

export const RFI_STATUSES = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

export type RfiStatus = keyof typeof RFI_STATUSES;

const fields = {
  projectId: field.project(),
  ...numberFields,
  question: field.text('Question', { long: true }),
  requiredBy: field.date('Required by'),
  response: field.note('Response').optional(),
  status: field.choice('Status', RFI_STATUSES).orElse(() => 'open'),
  history: statusLogField(RFI_STATUSES),
  reopenedAt: field
    .list(field.instant('Reopened'), { max: 10_000 })
    .serverSet()
    .sparse(),
};

export type Rfi = RecordOf<typeof fields>;

/** `today` is the site's date. */
export const isRfiOverdue = ({ status, requiredBy }: Rfi, today: string) =>
  status === 'open' && requiredBy < today;

/** A new response makes an RFI answered. One that is reopened keeps its old response, and is open. */
function statusOf({ status, response }: Rfi, before?: Rfi): RfiStatus {
  const answered = !!response?.trim();
  if (!answered && status === 'answered' && before?.status !== 'answered') {
    throw refuse.invalid('An RFI is answered by giving its response.');
  }
  if (status === 'closed' || (answered && response === before?.response)) {
    return status;
  }
  return answered ? 'answered' : 'open';
}

// They leave out the number, so that a diary signed offline does not differ once it arrives.
const DIARY_TITLES = {
  open: 'RFI raised',
  answered: 'RFI answered',
  closed: 'RFI closed',
};

export const rfiType = defineRecord(fields, {
  table: 'rfi',
  noun: 'RFI',
  title: ({ number }) => (number ? `RFI ${number}` : 'Number pending'),
  writers: STAFF,
  withdrawable: true,
  isClosed: rfi => rfi.status === 'closed',
  issuedNumber: rfi => rfi.number,
  async rules(merged, context): Promise<Rfi> {
    const { before, at } = context;
    const rfi = await numbered(rfiType, merged, context);
    const status = statusOf(rfi, before);
    const reopened = before && before.status !== 'open' && status === 'open';
    const noted = reopened
      ? { reopenedAt: [...(rfi.reopenedAt ?? []), at] }
      : {};
    return logStatus({ ...rfi, status, ...noted }, context);
  },
  diary: rfi =>
    statusEvents(rfi, 'rfi', DIARY_TITLES, rfi.question).map(event =>
      rfi.reopenedAt?.some(at => event.key === `open ${at}`)
        ? {
            ...event,
            describe: () => ({ title: 'RFI reopened', detail: rfi.question }),
          }
        : event,
    ),
});
