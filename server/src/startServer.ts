import type { FastifyInstance } from 'fastify';
import { admitByCode } from './access/admission';
import { endSessionsOfRemoved } from './access/endSessions';
import { openLedger, refreshAccess } from './access/followWrites';
import type { Admission, ServerContext } from './context';
import { loadInstallation } from './storage/database/installation';
import { buildHttp } from './buildHttp';
import type { Routes } from './feature';
import { FEATURES } from './features';
import { startSweepingParts } from './files/uploadParts';
import { MailQueue } from './mail/mailQueue';
import { smtpSender, type SendMail } from './mail/smtp';
import { Printer } from './pdf/printer';
import { ReportQueue } from './reports/reportQueue';
import { Sealer } from './sealing/sealer';
import { usingSetting, type Settings } from './settings';
import { reindexRecords } from './storage/indexColumns';
import { openStorage } from './storage/openStorage';

export interface ServerOptions {
  settings: Settings;
  assetsDir: string;
  /** The rest are for the demo and tests. No setting reaches them. */
  inMemory?: boolean;
  admission?: Admission;
  extend?: Routes;
  /** Takes the mail, in place of a mail server. Its links lead to where this server listens. */
  sendMail?: SendMail;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  stop(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { settings, assetsDir, admission = admitByCode(settings) } = options;
  const { port, host } = settings;
  const { db, blobs } = await openStorage(settings, options.inMemory);
  const ledger = openLedger(db);
  const mail = new MailQueue(
    db,
    ledger,
    blobs,
    settings.mailDailyLimit,
    options.sendMail ?? smtpSender(settings),
  );
  const reports = new ReportQueue(
    FEATURES.flatMap(one => one.reports ?? []),
    assetsDir,
  );
  await reindexRecords(db);
  await refreshAccess(db, ledger);
  const context: ServerContext = {
    settings,
    assetsDir,
    admission,
    db,
    ledger,
    mail,
    mailOrigin: () =>
      options.sendMail ? http.listeningOrigin : settings.publicUrl,
    reports,
    blobs,
    printer: new Printer(assetsDir),
    installation: await loadInstallation(db),
    sealables: FEATURES.flatMap(feature => feature.sealables ?? []),
  };
  ledger.watch(endSessionsOfRemoved);
  for (const watcher of FEATURES.flatMap(one => one.watchers ?? [])) {
    ledger.watch(watcher(context));
  }
  for (const feature of FEATURES) {
    await feature.upgrade?.(context);
  }
  const http: FastifyInstance = await buildHttp(context, options.extend);
  const stoppers = [
    startSweepingParts(context),
    ...FEATURES.map(feature => feature.start?.(context)),
  ];
  const sealer = new Sealer(context);
  const stop = async () => {
    await http.close();
    await Promise.all(stoppers.map(stopFeature => stopFeature?.()));
    await Promise.all([
      sealer.stop(),
      mail.stop(),
      reports.stop(),
      context.printer.stop(),
    ]);
    await db.destroy();
  };
  try {
    await sealer.start();
    mail.start();
    reports.start(context);
    const url = await usingSetting('PORT and HOST', () =>
      http.listen({ port, host }),
    );
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
