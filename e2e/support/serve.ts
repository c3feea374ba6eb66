import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../../server/src/testing/apiClient';
import { eventually } from './eventually';

const CLI = join(__dirname, '../../dist/cli.mjs');

/** Runs the built `site-records serve` (or `demo`) on a free loopback port and a temp folder. */
export async function serve(command = 'serve', env = {}, cli = CLI) {
  const dataDir = mkdtempSync(join(tmpdir(), 'site-records-e2e-'));
  let child, printed;

  /** The first group of the pattern's next match in what the server prints. */
  const nextPrinted = pattern =>
    eventually(() => {
      const match = pattern.exec(printed);
      if (!match) {
        throw new Error(`The server has not printed ${pattern}:\n${printed}`);
      }
      printed = printed.replace(match[0], '');
      return match[1];
    }, 60_000);

  function start(port, program) {
    printed = '';
    child = spawn(process.execPath, [program, command], {
      env: { PATH: process.env.PATH, PORT: port, DATA_DIR: dataDir, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    child.stdout.on('data', text => (printed += text));
    return nextPrinted(/ready: open (\S+)\n/);
  }

  async function halt(signal = 'SIGTERM') {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }

  const url = await start('0', cli);
  const codeFor = async email =>
    command === 'demo'
      ? '000000'
      : nextPrinted(new RegExp(`Sign-in code for ${email}: (\\d{6})`));

  return {
    url,
    dataDir,
    codeFor,
    nextPrinted,
    halt,
    pid: () => child.pid,
    /** As this version, whichever it began as. */
    resume: () => start(new URL(url).port, CLI),
    /** An API client signed in as `email`, in a new company if it has none. For setting a scene quickly. */
    async api(email) {
      await apiClient(url).post('/auth/code', { email });
      const code = await codeFor(email);
      const client = apiClient(
        url,
        (await apiClient(url).post('/auth/verify', { email, code })).body,
      );
      const company = { name: 'Sample Builders', displayName: 'Sample Admin' };
      return client.member
        ? client
        : apiClient(url, (await client.post('/companies', company)).body);
    },
    async stop() {
      await halt();
      rmSync(dataDir, { recursive: true });
    },
  };
}
