import { refuse } from '../errors';
import {
  defineRecord,
  field,
  logStatus,
  STAFF,
  statusEvents,
  statusLogField,
  type RecordOf,
  type RecordReader,
} from '../records';

export const RFI_STATUSES = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

export type RfiStatus = keyof typeof RFI_STATUSES;

const fields = {
  projectId: field.project(),
  /** Null until the server has it. */
  number: field.count('Number').optional().serverSet(),
  question: field.text('Question', { long: true }),
  requiredBy: field.date('Required by'),
  response: field.note('Response').optional(),
  status: field.choice('Status', RFI_STATUSES).orElse(() => 'open'),
  history: statusLogField(RFI_STATUSES),
};

export type Rfi = RecordOf<typeof fields>;

/** `today` is the site's date. */
export const isRfiOverdue = ({ status, requiredBy }: Rfi, today: string) =>
  status === 'open' && requiredBy < today;

/** Until it is closed, an RFI's status follows from whether it has a response. */
function statusOf({ status, response }: Rfi, before?: Rfi): RfiStatus {
  const answered = !!response?.trim();
  if (!answered && status === 'answered' && before?.status !== 'answered') {
    throw refuse.invalid('An RFI is answered by giving its response.');
  }
  const unclosed = answered ? 'answered' : 'open';
  return status === 'closed' ? status : unclosed;
}

async function nextNumber(
  reader: RecordReader,
  projectId: string,
): Promise<number> {
  const others = await reader.list(rfiType, { projectId });
  return others.reduce((most, rfi) => Math.max(most, rfi.number ?? 0), 0) + 1;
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
  async rules(rfi, context): Promise<Rfi> {
    const { before, receipt, reader } = context;
    const number =
      rfi.number ?? (receipt && (await nextNumber(reader, rfi.projectId)));
    return logStatus(
      { ...rfi, number, status: statusOf(rfi, before) },
      context,
    );
  },
  diary: rfi => statusEvents(rfi, 'rfi', DIARY_TITLES, rfi.question),
});
