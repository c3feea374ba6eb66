import { memberType, type Member } from '@site-records/domain';
import type { LedgerWatcher } from '../storage/ledger';

/** Expires the tokens of a member who is removed, so that bringing them back revives none. */
export const endSessionsOfRemoved: LedgerWatcher = async (writes, tx) => {
  for (const { type, record } of writes) {
    if (type === memberType && (record as Member).status === 'removed') {
      await tx.trx
        .updateTable('sessions')
        .set({ removedAt: new Date().toISOString() })
        .where('companyId', '=', tx.companyId)
        .where('memberId', '=', record.id)
        .execute();
    }
  }
};
