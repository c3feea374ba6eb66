import {
  companyType,
  memberName,
  memberType,
  type Actor,
  type Member,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import type { LedgerEntry } from '../ledger/ledger';
import { logFault } from '../logFault';

/** Mails the people whom a push invited, and expires the tokens of those it removed, so that bringing them back revives none. */
export async function followTeamChanges(
  { admission }: ServerContext,
  entry: LedgerEntry,
  actor: Actor,
): Promise<void> {
  const members = entry
    .writes()
    .filter(({ type }) => type === memberType)
    .map(({ record }) => record as Member);
  for (const { id, email, status } of members) {
    if (status === 'removed') {
      await entry.trx
        .updateTable('sessions')
        .set({ expiresAt: new Date(0).toISOString() })
        .where('companyId', '=', entry.companyId)
        .where('memberId', '=', id)
        .execute();
    } else if (!(await entry.stored.get(memberType, id))) {
      const inviter = await entry.get(memberType, actor.memberId);
      const company = await entry.get(companyType, entry.companyId);
      if (inviter && company) {
        entry.afterCommit.push(() => {
          admission
            .deliverInvitation?.(email, memberName(inviter), company.name)
            .catch(error => logFault('Mailing an invitation', error));
        });
      }
    }
  }
}
