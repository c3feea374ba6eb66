import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { admitByCode } from './auth/admission';
import type { Admission, ServerContext } from './context';
import { loadInstallation } from './database/installation';
import { openDatabase } from './database/openDatabase';
import { folderStore } from './files/folderStore';
import { buildHttp, type Routes } from './http/buildHttp';
import { Ledger } from './ledger/ledger';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  assetsDir: string;
  /** The rest are for the demo and tests. No setting reaches them. */
  inMemory?: boolean;
  admission?: Admission;
  extend?: Routes;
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
  const { dataDir, port, host } = settings;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(
    options.inMemory ? ':memory:' : join(dataDir, 'records.sqlite'),
  );
  const context: ServerContext = {
    settings,
    assetsDir,
    admission,
    db,
    ledger: new Ledger(db),
    blobs: folderStore(join(dataDir, 'files')),
    installation: await loadInstallation(db),
  };
  const http = await buildHttp(context, options.extend);
  const stop = async () => {
    await http.close();
    await db.destroy();
  };
  try {
    return { url: await http.listen({ port, host }), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
