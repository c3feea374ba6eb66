import { setImmediate as nextTurn } from 'node:timers/promises';
import { refuse, Refusal } from '@site-records/domain';
import type { ServerContext } from '../context';
import { expireHandouts } from '../files/handouts';
import { isFullDisk } from '../http/errors';
import { logFault } from '../logFault';
import { Printer } from '../pdf/printer';
import { makeReport } from './makeReport';
import { VOLUME_BYTES } from './planVolumes';
import type { ReportKind } from './reportKind';
import { fromNow, KEPT_MS, type Outcome, type ReportRow } from './reportRows';

/** So that a day's diary need not wait for a whole job's handover. */
const LANES = 2;

/** How soon it finds a job that another process took in, or dropped. */
const POLL_MS = 2000;

/** A running job says this often how far it has got, which keeps its lease. */
const BEAT_MS = 500;
const LEASE_MS = 20_000;

/** A job that has outlived this many processes may be what ends them. */
const MOST_ATTEMPTS = 3;

/** Less than sealing has, since a report's garbage is collected between its parts. */
const YOUNG_MEGABYTES = 24;

const MOST_WARNINGS = 50;

const report = (error: unknown) => logFault('Making a report', error);

function refusalFor(error: unknown): Outcome['refusal'] {
  if (!(error instanceof Refusal)) {
    report(error);
  }
  const fault = isFullDisk(error) ? refuse.serverFull() : refuse.serverFault();
  const { status, code, message } = error instanceof Refusal ? error : fault;
  return { status, code, message };
}

/** Makes the reports that members ask for, alongside any other processes on the same database. */
export class ReportQueue {
  /** Only tests change it. */
  volumeBytes = VOLUME_BYTES;
  private readonly lanes: { printer: Printer; working?: Promise<void> }[];
  private context: ServerContext | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    readonly kinds: readonly ReportKind[],
    assetsDir: string,
  ) {
    this.lanes = Array.from({ length: LANES }, () => ({
      printer: new Printer(assetsDir, YOUNG_MEGABYTES),
    }));
  }

  start(context: ServerContext): void {
    this.context = context;
    this.timer = setInterval(this.nudge, POLL_MS);
    this.nudge();
  }

  /** A report under way is left for the next start. */
  async stop(): Promise<void> {
    this.context = undefined;
    clearInterval(this.timer);
    await Promise.all(
      this.lanes.flatMap(({ printer, working }) => [printer.stop(), working]),
    );
  }

  /** The first lane that is free looks for work. */
  readonly nudge = (): void => {
    const lane = this.lanes.find(one => !one.working);
    if (lane) {
      lane.working = this.work(lane.printer)
        .catch(report)
        .finally(() => (lane.working = undefined));
    }
  };

  private async work(printer: Printer): Promise<void> {
    while (this.context) {
      const { context } = this;
      const row = await this.claim(context);
      if (!row) {
        return;
      }
      await this.attempt(context, printer, row);
    }
  }

  private async claim({ db }: ServerContext): Promise<ReportRow | undefined> {
    const now = fromNow(0);
    const due = await db
      .selectFrom('reports')
      .select(['id', 'expiresAt'])
      .where(eb => eb.or([eb('dueAt', '<=', now), eb('expiresAt', '<', now)]))
      .orderBy('askedAt')
      .execute();
    for (const { id, expiresAt } of due) {
      if (expiresAt < now) {
        await db.deleteFrom('reports').where('id', '=', id).execute();
      }
      const row = await db
        .updateTable('reports')
        .set(eb => ({
          dueAt: fromNow(LEASE_MS),
          attempts: eb('attempts', '+', 1),
        }))
        .where('id', '=', id)
        .where('dueAt', '<=', now)
        .returningAll()
        .executeTakeFirst();
      if (row) {
        return row;
      }
    }
    return undefined;
  }

  private async attempt(
    context: ServerContext,
    printer: Printer,
    row: ReportRow,
  ) {
    const { id, attempts } = row;
    /** False once the job has been cancelled, or another attempt has it. */
    const save = async (values: Partial<ReportRow>) => {
      const { numUpdatedRows } = await context.db
        .updateTable('reports')
        .set(values)
        .where(eb => eb.and({ id, attempts }))
        .where('dueAt', 'is not', null)
        .executeTakeFirst();
      return numUpdatedRows > 0;
    };
    const outcome: Outcome = { volumes: [], warnings: [] };
    const expiresAt = fromNow(KEPT_MS);
    let [percent, wanted] = [0, true];
    const heartbeat = setInterval(
      () =>
        save({ percent, dueAt: fromNow(LEASE_MS) }).then(
          kept => (wanted &&= kept),
          report,
        ),
      BEAT_MS,
    );
    try {
      const kind = this.kinds.find(one => one.name === row.name);
      if (!kind || attempts > MOST_ATTEMPTS) {
        throw new Error(
          `Report ${id} was given up after ${attempts - 1} attempts.`,
        );
      }
      await makeReport(
        kind,
        { ...row, choices: JSON.parse(row.choices) },
        {
          context,
          printer,
          expiresAt,
          volumeBytes: this.volumeBytes,
          made: volume => outcome.volumes.push(volume),
          warn: text =>
            outcome.warnings.length < MOST_WARNINGS &&
            outcome.warnings.push(text),
          progress: async share => {
            percent = Math.max(percent, Math.min(99, Math.floor(100 * share)));
            await nextTurn();
            if (!wanted || !this.context) {
              throw refuse.conflict('This report was cancelled.');
            }
          },
        },
      );
    } catch (error) {
      await expireHandouts(context, outcome.volumes.splice(0));
      if (!this.context) {
        await save({ dueAt: fromNow(0), attempts: attempts - 1, percent: 0 });
        return;
      }
      outcome.refusal = refusalFor(error);
    } finally {
      clearInterval(heartbeat);
    }
    const ended = { dueAt: null, percent: 100, expiresAt };
    if (!(await save({ ...ended, outcome: JSON.stringify(outcome) }))) {
      await expireHandouts(context, outcome.volumes);
    }
  }
}
