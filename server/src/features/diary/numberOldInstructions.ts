import {
  keyColumn,
  lastNumberOf,
  siteInstructionType as type,
} from '@site-records/domain';
import type { ServerContext } from '../../context';
import { logFault } from '../../logFault';

async function numberAll({ db, ledger }: ServerContext) {
  const projects = await db
    .selectFrom('records')
    .select(['companyId', 'projectId'])
    .distinct()
    .where('companyId', 'in', db.selectFrom('companies').select('id'))
    .where('tableName', '=', type.table)
    .where(keyColumn(type, 'numbered'), '=', 'no')
    .execute();
  for (const { companyId, projectId } of projects) {
    await ledger.write(companyId, async tx => {
      const all = await tx.list(type, {
        projectId: projectId ?? '',
        withdrawn: 'also',
      });
      const last = lastNumberOf(all);
      all
        .filter(({ number }) => number === null)
        .sort((a, b) => (a.givenAt + a.id < b.givenAt + b.id ? -1 : 1))
        .forEach((one, at) => tx.put(type, { ...one, number: last + at + 1 }));
    });
  }
}

/** Instructions of stored format 1 have no number. They get theirs in the order given. */
export function numberOldInstructions(context: ServerContext) {
  const working = numberAll(context).catch(error =>
    logFault('Numbering instructions', error),
  );
  return () => working;
}
