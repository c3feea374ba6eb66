import {
  companyType,
  memberName,
  memberType,
  type Actor,
  type Member,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import type { LedgerTransaction } from '../storage/ledger';
import { logFault } from '../logFault';

/** Mails the people whom a push invited, and expires the tokens of those it removed, so that bringing them back revives none. */
export async function followTeamChanges(
  { admission }: ServerContext,
  tx: LedgerTransaction,
  actor: Actor,
): Promise<void> {
  const members = tx
    .writes()
    .filter(({ type }) => type === memberType)
    .map(({ record }) => record as Member);
  for (const { id, email, status } of members) {
    if (status === 'removed') {
      await tx.trx
        .updateTable('sessions')
        .set({ expiresAt: new Date(0).toISOString() })
        .where('companyId', '=', tx.companyId)
        .where('memberId', '=', id)
        .execute();
    } else if (!(await tx.stored.get(memberType, id))) {
      const inviter = await tx.get(memberType, actor.memberId);
      const company = await tx.get(companyType, tx.companyId);
      if (inviter && company) {
        tx.afterCommit.push(() => {
          admission
            .deliverInvitation?.(email, memberName(inviter), company.name)
            .catch(error => logFault('Mailing an invitation', error));
        });
      }
    }
  }
}
