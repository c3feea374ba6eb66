import {
  companyType,
  objectSchema,
  refuse,
  restorationType,
  restoreCodeFields,
  unconfirmedRestore,
  type Restoration,
  type ValuesOf,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import { consoleCode, isCode } from '../access/consoleCodes';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import type { Installation } from '../storage/database/installation';

// Someone may have been removed since the backup, even an admin. So a restored company opens first
// to the one admin who has the operator's code, and to the rest when that admin confirms the team.

const OPEN_MEANWHILE = /^\/(auth|companies|restore)\b/;

/** Using a code changes it, so that a second one can hand the check to another admin. */
const codeOf = (installation: Installation, { id, checkers }: Restoration) =>
  consoleCode(installation, 'restore', id, ...checkers);

/** The code of each company whose team is still to be confirmed. */
export async function restoreCodes({
  db,
  ledger,
  installation,
}: Pick<ServerContext, 'db' | 'ledger' | 'installation'>) {
  const codes: { companyId: string; company: string; code: string }[] = [];
  for (const { id } of await db
    .selectFrom('companies')
    .select('id')
    .execute()) {
    const records = ledger.read(id);
    const restore = await unconfirmedRestore(records);
    const company = restore && (await records.get(companyType, id));
    if (company) {
      const code = codeOf(installation, restore);
      codes.push({ companyId: id, company: company.name, code });
    }
  }
  return codes;
}

export function holdUntilTeamConfirmed(
  guarded: FastifyInstance,
  { ledger }: ServerContext,
) {
  guarded.addHook(
    'onRequest',
    async ({ session: { member }, routeOptions }) => {
      const restore =
        member &&
        !OPEN_MEANWHILE.test(routeOptions.url ?? '') &&
        (await unconfirmedRestore(ledger.read(member.companyId)));
      if (restore && restore.checkers.at(-1) !== member.id) {
        throw refuse.teamUnconfirmed();
      }
    },
  );
}

export function restoreCodeRoutes(
  guarded: FastifyInstance,
  { ledger, installation }: ServerContext,
) {
  guarded.post<{ Body: ValuesOf<typeof restoreCodeFields> }>(
    '/restore/code',
    {
      config: { rateLimit: { max: 100, timeWindow: '10 minutes' } },
      schema: { body: objectSchema(restoreCodeFields) },
    },
    async request => {
      const { companyId, memberId, role } = actorIn(request);
      if (role !== 'admin') {
        throw refuse.notAllowed('Only an admin can enter the restore code.');
      }
      await ledger.write(companyId, async tx => {
        const restore = await unconfirmedRestore(tx);
        if (restore?.checkers.at(-1) === memberId) {
          return;
        }
        if (
          !restore ||
          !isCode(request.body.code, codeOf(installation, restore))
        ) {
          throw refuse.wrongRestoreCode();
        }
        const checkers = [...restore.checkers, memberId];
        tx.put(restorationType, { ...restore, checkers });
      });
      return { accepted: true };
    },
  );
}
