import type { Actor, PullQuery, PullReply } from '@site-records/domain';
import type { ServerContext } from '../context';
import { headStart, historyPage } from './newestFirst';
import { changesAfter, fitting, type Page } from './pages';
import { viewChanges } from '../access/subcontractorView';

async function viewPage(
  context: ServerContext,
  actor: Actor,
  after: number,
): Promise<Page> {
  const changes = await viewChanges(context, actor, after);
  const taken = fitting(changes, ({ row }) =>
    Buffer.byteLength(row?.data ?? ''),
  );
  return {
    rows: taken.flatMap(({ row }) => row ?? []),
    removed: taken
      .filter(({ row }) => !row)
      .map(({ key }) => {
        const [table = '', id = ''] = key.split('/');
        return { table, id };
      }),
    position: taken.at(-1)?.version ?? after,
    more: taken.length < changes.length,
  };
}

function companyPage(
  { db }: ServerContext,
  { companyId }: Actor,
  { since, order }: PullQuery,
  [position = 0, historyBelow]: number[],
): Promise<Page> {
  const company = { trx: db, companyId };
  if (historyBelow) {
    return historyPage(company, position, historyBelow);
  }
  return order === 'newest' && since === ''
    ? headStart(company)
    : changesAfter(company, position);
}

/**
 * The JSON text of a PullReply. Stored records are passed on without being parsed.
 * A cursor is `EPOCH.ACCESS.POSITION`: the company's counter for staff, and a subcontractor's view's version for them.
 * While history is still to be sent, it ends with `.SEQ`, below which that lies.
 */
export async function pullPage(
  context: ServerContext,
  actor: Actor,
  query: PullQuery,
): Promise<string> {
  const { since } = query;
  const { epoch } = context.installation;
  const limited = actor.role === 'subcontractor';
  const scope = `${epoch}.${limited ? actor.memberId : 'all'}.`;
  const place = since.startsWith(scope) ? since.slice(scope.length) : '';
  const numbers = /^\d{1,9}(\.\d{1,9})?$/.test(place)
    ? place.split('.').map(Number)
    : [];
  const page = await (limited
    ? viewPage(context, actor, numbers[0] ?? 0)
    : companyPage(context, actor, query, numbers));
  const { rows, removed = [], more, position, historyBelow } = page;

  const records = rows.map(
    ({ tableName: table, id, seq, data }) =>
      `${JSON.stringify({ table, id, seq }).slice(0, -1)},"data":${data}}`,
  );
  const rest: Omit<PullReply, 'records'> = {
    removed,
    removeAll: limited && since.includes('.all.'),
    widened: !limited && since !== '' && !since.includes('.all.'),
    cursor: `${scope}${position}${historyBelow ? `.${historyBelow}` : ''}`,
    more,
    epoch,
    serverTime: new Date().toISOString(),
  };
  return `{"records":[${records.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
