import {
  recordTypeOf,
  type Actor,
  type PulledRecord,
} from '@site-records/domain';
import type { ServerContext } from '../context';

const PAGE_RECORDS = 2000;

/** The JSON text of a PullReply. Stored records are passed on without being parsed. */
export async function pullPage(
  { db, installation }: ServerContext,
  actor: Actor,
  since: string,
): Promise<string> {
  const scope = `${installation.epoch}.${actor.role}.`;
  const after = since.startsWith(scope)
    ? Number.parseInt(since.slice(scope.length), 10) || 0
    : 0;
  const rows = await db
    .selectFrom('records')
    .select(['tableName', 'id', 'seq', 'data'])
    .where('companyId', '=', actor.companyId)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(PAGE_RECORDS)
    .execute();

  const reach = { memberId: actor.memberId, projectIds: new Set<string>() };
  const records = rows.flatMap(({ tableName: table, id, seq, data }) => {
    const shown =
      actor.role === 'subcontractor'
        ? JSON.stringify(
            recordTypeOf(table).forSubcontractor?.(JSON.parse(data), reach),
          )
        : data;
    const head: Omit<PulledRecord, 'data'> = { table, id, seq };
    return shown
      ? [`${JSON.stringify(head).slice(0, -1)},"data":${shown}}`]
      : [];
  });
  const rest = JSON.stringify({
    removed: [],
    cursor: `${scope}${rows.at(-1)?.seq ?? after}`,
    more: rows.length === PAGE_RECORDS,
    serverTime: new Date().toISOString(),
  });
  return `{"records":[${records.join(',')}],${rest.slice(1)}`;
}
