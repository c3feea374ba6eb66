import { resolve } from 'node:path';
import { counted } from '@site-records/domain';
import { Command } from 'commander';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';

const SAME_SETTINGS = '\nIt finds the data by the same settings as serve.';

export const backupCommand = () =>
  new Command('backup')
    .description(
      'copy the database, files and sealing key, while the server runs',
    )
    .argument('<dir>', 'the backup folder; a later run copies only new files')
    .addHelpText('after', SAME_SETTINGS)
    .action(async (dir: string) => {
      const { takenAt, files, newFiles } = await backUp(
        readSettings(process.env),
        resolve(dir),
      );
      console.log(
        `Backed up as of ${takenAt}: ${counted(files, 'file')}, ${newFiles} new.`,
      );
    });

export const restoreCommand = () =>
  new Command('restore')
    .description('fill an empty server, which must be stopped, from a backup')
    .argument('<dir>', 'a folder that backup wrote')
    .addHelpText('after', SAME_SETTINGS)
    .action(async (dir: string) => {
      const { takenAt, files } = await restore(
        readSettings(process.env),
        resolve(dir),
      );
      console.log(`Restored the backup of ${takenAt}, with ${counted(files, 'file')}.
Start the server. Everyone must sign in again, and an admin must confirm the
team before others can sync. Devices then resend what the backup missed.`);
    });
