import {
  chunked,
  fileType,
  missingPhotosType,
  sealType,
  type MissingPhotos,
  type Seal,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerWatcher } from '../storage/ledger';
import { sealableFor, type Sealable } from './sealable';
import type { SignedRecord } from '../pdf/signature/sealedRecord';

/** Queues a job in the transaction that locks its record, and wakes it in the one that brings what it waits for. */
export const queueJobs =
  (sealables: readonly Sealable[], onQueued: () => void): LedgerWatcher =>
  async (writes, tx) => {
    const { trx, companyId, afterCommit } = tx;
    const of = <R>(wanted: (table: string) => unknown) =>
      writes.flatMap(({ type, record }) =>
        wanted(type.table) ? [record as R] : [],
      );
    const dueAt = new Date().toISOString();
    const jobs = writes.flatMap(({ type, record }) => {
      const { id, locked, pdfId, projectId } = record as SignedRecord;
      return locked && !pdfId && sealableFor(sealables, type.table)
        ? [{ recordId: id, tableName: type.table, projectId }]
        : [];
    });
    const uploaded = of<SiteFile>(table => table === fileType.table).filter(
      file => file.uploaded,
    );
    const arrived = [
      ...uploaded.map(file => file.id),
      ...jobs.map(job => job.recordId),
      ...of<Seal>(table => table === sealType.table).map(seal => seal.recordId),
    ];
    const fresh = { companyId, dueAt, failures: 0, damagedIds: '[]' };
    for (const some of chunked(jobs)) {
      await trx
        .insertInto('sealJobs')
        .values(some.map(job => ({ ...job, ...fresh })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }

    const wake = async (column: 'waitingFor' | 'recordId', ids: string[]) => {
      let woken = 0;
      for (const some of chunked(ids)) {
        const { numUpdatedRows } = await trx
          .updateTable('sealJobs')
          .set({ dueAt, waitingFor: null })
          .where('companyId', '=', companyId)
          .where(column, 'in', some)
          .executeTakeFirst();
        woken += Number(numUpdatedRows);
      }
      return woken;
    };
    const excused = of<MissingPhotos>(
      table => table === missingPhotosType.table,
    ).map(declared => declared.recordId);
    const woken =
      (await wake('waitingFor', arrived)) + (await wake('recordId', excused));
    if (jobs.length + woken > 0) {
      afterCommit.push(onQueued);
    }
  };
