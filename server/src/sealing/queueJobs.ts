import {
  chunked,
  fileType,
  missingPhotosType,
  restorationsIn,
  sealType,
  type MissingPhotos,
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
    ];
    // After a restore, a PDF that a device uploads may be one that this server sealed.
    const fromDevice = of(table => table === sealType.table).length === 0;
    for (const { id, kind, projectId } of fromDevice ? uploaded : []) {
      if (kind === 'pdf' && (await restorationsIn(tx)).length > 0) {
        jobs.push({ recordId: id, tableName: fileType.table, projectId });
      }
    }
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
