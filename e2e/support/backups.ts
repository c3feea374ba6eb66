import { mkdirSync, rmSync } from 'node:fs';
import { siteRecords } from './cli';

/** Backs a running server up. The function that it gives then kills it, wipes its disk, restores and restarts it. */
export async function backUpAgainstLoss(server, folder) {
  const run = async command =>
    expect(
      await siteRecords([command, folder], { DATA_DIR: server.dataDir }),
    ).toMatchObject({ code: 0 });
  await run('backup');
  return async () => {
    await server.halt('SIGKILL');
    rmSync(server.dataDir, { recursive: true });
    mkdirSync(server.dataDir);
    await run('restore');
    await server.resume();
  };
}
