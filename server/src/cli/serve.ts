import { Command } from 'commander';
import { awaitsFirstCompany, setupCode } from '../access/consoleCodes';
import { restoreCodes } from '../restores/teamCheck';
import { readSettings, settingsHelp } from '../settings';
import { startServer } from '../startServer';
import type { PackageParts } from './package';
import { printRestoreCodes } from './restoreCodes';
import { stopOnSignal } from './stopOnSignal';

export const serveCommand = ({ assetsDir }: PackageParts) =>
  new Command('serve')
    .description('run the API and the browser app')
    .addHelpText('after', settingsHelp())
    .action(async () => {
      const settings = readSettings(process.env);
      const server = await startServer({ settings, assetsDir });
      stopOnSignal(server);
      console.log(
        `Site Records is ready: open ${settings.publicUrl ?? server.url}`,
      );
      console.log(
        `Records are kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`,
      );
      if (!settings.smtpUrl) {
        console.log(
          'Sign-in codes will appear here, since SMTP_URL is not set.',
        );
      }
      if (await awaitsFirstCompany(server.context)) {
        console.log(
          `Setup code, to create the first company: ${setupCode(server.context)}`,
        );
      }
      printRestoreCodes(await restoreCodes(server.context));
    });
