import { randomBytes } from 'node:crypto';
import { newId, restorationType, type Restoration } from '@site-records/domain';
import { loadInstallation } from '../storage/database/installation';
import type { Database } from '../storage/database/schema';
import { Ledger } from '../storage/ledger';
import type { BackupManifest } from './manifest';

/** More than a company writes between backups, so that no seq which a device remembers is given out again. */
const COUNTER_LEAP = 1_000_000;

async function sealsKept(db: Database, companyId: string) {
  const ends = await db
    .selectFrom('sealChain')
    .select(eb => ['projectId', 'epoch', eb.fn.max('number').as('last')])
    .where('companyId', '=', companyId)
    .groupBy(['projectId', 'epoch'])
    .execute();
  const kept: Restoration['sealsKept'] = {};
  for (const { projectId, epoch, last } of ends) {
    kept[projectId] = { ...kept[projectId], [epoch]: last };
  }
  return kept;
}

/** Makes devices fetch afresh and resend, and holds each company until an admin has checked its team. */
export async function startNewEpoch(
  db: Database,
  { takenAt, signedReceipts }: BackupManifest,
): Promise<void> {
  const { epoch: endedEpoch } = await loadInstallation(db);
  await db
    .updateTable('installation')
    .set({ value: randomBytes(8).toString('hex') })
    .where('name', '=', 'epoch')
    .execute();
  const companies = await db
    .updateTable('companies')
    .set(eb => ({ counter: eb('counter', '+', COUNTER_LEAP) }))
    .returning(['id', 'counter'])
    .execute();
  for (const { id: companyId, counter } of companies) {
    await new Ledger(db).write(companyId, async tx =>
      tx.put(restorationType, {
        id: newId(),
        companyId,
        createdBy: '',
        createdAt: new Date().toISOString(),
        backupAt: takenAt,
        sealsKept: await sealsKept(tx.trx, companyId),
        endedEpoch,
        lastSeq: counter - COUNTER_LEAP,
        signedReceipts: signedReceipts ?? false,
        checkers: [],
        confirmedAt: null,
        status: 'waiting',
      }),
    );
  }
}
