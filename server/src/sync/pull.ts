import { MEGABYTE, type Actor, type PullReply } from '@site-records/domain';
import type { ServerContext } from '../context';
import { rowsOf, type RecordRow } from './subcontractorReach';
import { viewChanges } from './subcontractorView';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 2 * MEGABYTE;

interface Page extends Pick<PullReply, 'removed' | 'more'> {
  rows: RecordRow[];
  position: number;
}

/** The first items that fit on a page, and always at least one. */
function fitting<T>(items: T[], bytesOf: (item: T) => number): T[] {
  let bytes = 0;
  return items
    .slice(0, PAGE_RECORDS)
    .filter((item, i) => (bytes += bytesOf(item)) <= PAGE_BYTES || i === 0);
}

async function companyPage(
  { db }: ServerContext,
  { companyId }: Actor,
  after: number,
): Promise<Page> {
  const later = rowsOf({ trx: db, companyId })
    .where('seq', '>', after)
    .orderBy('seq');
  const sizes = await later
    .clearSelect()
    .select(eb => ['seq', eb.fn<number>('octet_length', ['data']).as('bytes')])
    .limit(PAGE_RECORDS + 1)
    .execute();
  const taken = fitting(sizes, size => size.bytes);
  const position = taken.at(-1)?.seq ?? after;
  const rows =
    taken.length > 0 ? await later.where('seq', '<=', position).execute() : [];
  // A row that was rewritten between the two queries has moved to a later page.
  return { rows, removed: [], position, more: rows.length < sizes.length };
}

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

/**
 * The JSON text of a PullReply. Stored records are passed on without being parsed.
 * A cursor is `EPOCH.ACCESS.POSITION`: the company's counter for staff, and a subcontractor's view's version for them.
 */
export async function pullPage(
  context: ServerContext,
  actor: Actor,
  since: string,
): Promise<string> {
  const { epoch } = context.installation;
  const limited = actor.role === 'subcontractor';
  const scope = `${epoch}.${limited ? actor.memberId : 'all'}.`;
  const position = since.startsWith(scope) ? since.slice(scope.length) : '';
  const { rows, removed, more, ...page } = await (
    limited ? viewPage : companyPage
  )(context, actor, /^\d{1,9}$/.test(position) ? Number(position) : 0);

  const records = rows.map(
    ({ tableName: table, id, seq, data }) =>
      `${JSON.stringify({ table, id, seq }).slice(0, -1)},"data":${data}}`,
  );
  const rest: Omit<PullReply, 'records'> = {
    removed,
    removeAll: limited && since.includes('.all.'),
    cursor: `${scope}${page.position}`,
    more,
    epoch,
    serverTime: new Date().toISOString(),
  };
  return `{"records":[${records.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
