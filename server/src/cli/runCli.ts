import { Command } from 'commander';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import type { PackageParts } from './package';
import { serveCommand } from './serve';
import { verifyCommand } from './verify';
import { templateCommand } from './template';

const COMMANDS = [
  serveCommand,
  demoCommand,
  verifyCommand,
  templateCommand,
  backupCommand,
  restoreCommand,
];

export async function runCli(parts: PackageParts): Promise<void> {
  const program = new Command('site-records').description(
    'ITPs, the site diary and other construction records',
  );
  COMMANDS.forEach(command => program.addCommand(command(parts)));
  try {
    await program.parseAsync();
  } catch (error) {
    program.error(error instanceof Error ? error.message : String(error));
  }
}
