import { resolve } from 'node:path';
import { counted } from '@site-records/domain';
import { Command } from 'commander';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';
import { printRestoreCodes } from './restoreCodes';

const SAME_SETTINGS = '\nIt finds the data by the same settings as serve.';

export const backupCommand = () =>
  new Command('backup')
    .description(
      'copy the database, files and sealing key, while the server runs',
    )
    .argument('<dir>', 'the backup folder; a later run copies only new files')
    .addHelpText('after', SAME_SETTINGS)
    .action(async (dir: string) => {
      const { takenAt, files, newFiles, damaged } = await backUp(
        readSettings(process.env),
        resolve(dir),
      );
      console.log(
        `Backed up as of ${takenAt}: ${counted(files, 'file')}, ${newFiles} new.`,
      );
      if (damaged.length > 0) {
        throw new Error(
          `It lacks these files, because the server’s copies are lost or damaged:\n${damaged.join('\n')}`,
        );
      }
    });

export const restoreCommand = () =>
  new Command('restore')
    .description('fill an empty server, which must be stopped, from a backup')
    .argument('<dir>', 'a folder that backup wrote')
    .option('--skip-damaged', 'go on without files that fail their hashes')
    .addHelpText('after', SAME_SETTINGS)
    .action(async (dir: string, options: { skipDamaged?: boolean }) => {
      const { takenAt, files, damaged, codes } = await restore(
        readSettings(process.env),
        resolve(dir),
        options,
      );
      damaged.forEach(key => console.log(`Skipped ${key}.`));
      console.log(`Restored the backup of ${takenAt}, with ${counted(files, 'file')}.
Start the server, and give each company's code to an admin who still belongs
to it. They sign in, enter it and confirm the team. Everyone else then signs in
again, and their devices resend what the backup missed.`);
      printRestoreCodes(codes);
    });
