import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

const QUIET_EXPO = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a program in the foreground, passing signals on, and exits with its code if it fails. */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...QUIET_EXPO, ...options.env },
  });
  const pass = signal => child.kill(signal);
  process.on('SIGINT', pass).on('SIGTERM', pass);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', pass).off('SIGTERM', pass);
  if (code !== 0) {
    process.exit(code ?? 1);
  }
}

/** Runs a script, given by its path from the project's root, on this Node. */
export const runNode = (script, args = [], options) =>
  run(process.execPath, [join(ROOT, script), ...args], options);

export const runExpo = args =>
  runNode('node_modules/expo/bin/cli', args, {
    cwd: join(ROOT, 'app'),
    env: { NODE_ENV: 'production' },
  });
