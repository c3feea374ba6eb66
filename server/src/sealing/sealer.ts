import { fileType } from '@site-records/domain';
import type { ServerContext } from '../context';
import { logFault } from '../logFault';
import { dropExpiredHandouts } from '../files/handouts';
import { Printer } from '../pdf/printer';
import { DamagedFiles } from './buildSeal';
import { sealingIdentity } from './identity';
import {
  claimJob,
  LEASE_MS,
  releaseJob,
  renewLease,
  retryLater,
  type Job,
} from './jobs';
import { queueJobs } from './queueJobs';
import { sealRecord } from './sealRecord';
import type { Identity } from '../pdf/signature/sealingKey';
import { recoverSeal } from './recoverSeal';

/** How soon it finds a retry that has fallen due, or a job that another process dropped. */
const POLL_MS = 1000;

const report = (error: unknown) => logFault('Sealing', error);

/** Works through the sealing jobs, one at a time, alongside any other processes on the same database. */
export class Sealer {
  private readonly printer: Printer;
  private timer: NodeJS.Timeout | undefined;
  private working: Promise<void> | undefined;
  private identity: Identity | undefined;
  private nudged = false;
  private stopped = false;

  constructor(private readonly context: ServerContext) {
    this.printer = new Printer(context.assetsDir);
  }

  async start(): Promise<void> {
    const { context } = this;
    if (context.settings.sealPem) {
      this.identity = await sealingIdentity(context, this.printer);
    }
    context.ledger.watch(queueJobs(context.sealables, this.nudge));
    this.timer = setInterval(this.nudge, POLL_MS);
    this.nudge();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.printer.stop();
    await this.working;
  }

  private readonly nudge = () => {
    this.nudged = true;
    this.working ??= this.work()
      .catch(error => void (this.stopped || report(error)))
      .finally(() => (this.working = undefined));
  };

  private async work(): Promise<void> {
    const { context, printer } = this;
    const identity = (this.identity ??= await sealingIdentity(
      context,
      printer,
    ));
    while (this.nudged && !this.stopped) {
      this.nudged = false;
      const claimed = await claimJob(context.db);
      if (claimed) {
        this.nudged = true;
        await this.attempt(identity, claimed.job, claimed.abandonedId);
      }
    }
    await dropExpiredHandouts(context);
  }

  private async attempt(
    identity: Identity,
    job: Job,
    abandonedId: string | null,
  ): Promise<void> {
    const { context, printer } = this;
    const { db } = context;
    const heartbeat = setInterval(
      () => renewLease(db, job).catch(report),
      LEASE_MS / 4,
    );
    try {
      if (abandonedId) {
        await this.dropUnlessIssued(job.companyId, abandonedId);
      }
      await (job.tableName === fileType.table
        ? recoverSeal(context, printer, job)
        : sealRecord({ context, printer, identity }, job));
    } catch (error) {
      if (this.stopped) {
        await releaseJob(db, job);
      } else {
        logFault(`Sealing ${job.tableName} ${job.recordId}`, error);
        const damagedIds = error instanceof DamagedFiles ? error.ids : [];
        await retryLater(db, job, damagedIds);
      }
    } finally {
      clearInterval(heartbeat);
      await this.dropUnlessIssued(job.companyId, job.draftId);
    }
  }

  private async dropUnlessIssued(companyId: string, id: string) {
    const { ledger, blobs } = this.context;
    if (!(await ledger.read(companyId).get(fileType, id))) {
      await blobs.remove({ companyId, id });
    }
  }
}
