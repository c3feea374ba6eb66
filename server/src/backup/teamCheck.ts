import { refuse, unconfirmedRestore } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

/** After a restore, only admins reach a company's records until one has confirmed the team: someone may have been removed since the backup. */
export function holdUntilTeamConfirmed(
  guarded: FastifyInstance,
  { ledger }: ServerContext,
) {
  guarded.addHook(
    'onRequest',
    async ({ session: { member }, routeOptions }) => {
      const aboutAccount = /^\/(auth|companies)\b/.test(routeOptions.url ?? '');
      const held = member && member.role !== 'admin' && !aboutAccount;
      if (held && (await unconfirmedRestore(ledger.read(member.companyId)))) {
        throw refuse.teamUnconfirmed();
      }
    },
  );
}
