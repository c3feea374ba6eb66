import { Command } from 'commander';
import { demoCommand } from './demo';
import type { PackageParts } from './package';
import { serveCommand } from './serve';

const COMMANDS = [serveCommand, demoCommand];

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
