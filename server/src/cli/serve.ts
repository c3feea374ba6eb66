import { Command } from 'commander';
import { readSettings } from '../settings';
import { startServer } from '../startServer';
import type { PackageParts } from './package';
import { stopOnSignal } from './stopOnSignal';

const SETTINGS = `
Settings, from the environment:
  PORT         default 8080
  HOST         default 127.0.0.1
  DATA_DIR     the database and files; default ~/.site-records
  PUBLIC_URL   the address that people use, if not the one that it listens on
  SMTP_URL     mails sign-in codes; without it they are printed here
  OPEN_SIGNUP  1 lets anyone with a mailed code create a company`;

export const serveCommand = ({ assetsDir }: PackageParts) =>
  new Command('serve')
    .description('run the API and the browser app')
    .addHelpText('after', SETTINGS)
    .action(async () => {
      const settings = readSettings(process.env);
      const server = await startServer({ settings, assetsDir });
      stopOnSignal(server);
      console.log(
        `Site Records is ready: open ${settings.publicUrl ?? server.url}`,
      );
      console.log(`Data is kept in ${settings.dataDir}`);
      if (!settings.smtpUrl) {
        console.log(
          'Sign-in codes will appear here, since SMTP_URL is not set.',
        );
      }
    });
