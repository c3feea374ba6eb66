import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const CHECKOUT = join(__dirname, '../..');

/** Runs a program to its end, and gives its exit code and all that it printed. */
export const runProgram = (program, args, options = {}) =>
  new Promise(resolve =>
    execFile(
      program,
      args,
      { maxBuffer: 2 ** 26, ...options },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, printed: stdout + stderr }),
    ),
  );

/** Runs the built `site-records` with only these settings. */
export const siteRecords = (args, env = {}) =>
  runProgram(process.execPath, [join(CHECKOUT, 'dist/cli.mjs'), ...args], {
    env,
  });

/** Gives a test file a way to make temp folders that are removed after each test. */
export function scratchFolders() {
  const made = [];
  afterEach(() =>
    made
      .splice(0)
      .forEach(folder => rmSync(folder, { recursive: true, force: true })),
  );
  return () => {
    made.push(mkdtempSync(join(tmpdir(), 'site-records-scratch-')));
    return made.at(-1);
  };
}
