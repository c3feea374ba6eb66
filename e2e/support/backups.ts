import { mkdirSync, rmSync } from 'node:fs';
import { siteRecords } from './cli';

export const restoreCodeIn = printed =>
  /Restore code for .*: ([\d ]+)/.exec(printed)[1];

/** Backs a running server up. The function that it gives then kills it, wipes its disk, restores and restarts it, and returns the restore code. */
export async function backUpAgainstLoss(server, folder) {
  const run = async command => {
    const { code, printed } = await siteRecords([command, folder], {
      DATA_DIR: server.dataDir,
    });
    expect({ code, printed }).toMatchObject({ code: 0 });
    return printed;
  };
  await run('backup');
  return async () => {
    await server.halt('SIGKILL');
    rmSync(server.dataDir, { recursive: true });
    mkdirSync(server.dataDir);
    const printed = await run('restore');
    await server.resume();
    return restoreCodeIn(printed);
  };
}
