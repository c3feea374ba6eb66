// Installs and builds whatever is out of date, then runs a task. It must work before anything is installed.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, runNode } from './run.mjs';

const packagesIn = lockfile => {
  const path = join(ROOT, lockfile);
  return existsSync(path)
    ? JSON.parse(readFileSync(path, 'utf8')).packages
    : {};
};

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' || optional || installed[path]?.version === version,
  );
}

const jest =
  (...projects) =>
  args =>
    runNode('node_modules/jest/bin/jest.js', [
      ...args,
      '--selectProjects',
      ...projects,
    ]);

const command = name => args => runNode('dist/cli.mjs', [name, ...args]);

const script = path => args => runNode('scripts/run-ts.mjs', [path, ...args]);

const TASKS = {
  serve: command('serve'),
  demo: command('demo'),
  bench: script('bench/main.ts'),
  simulate: script('e2e/simulation/main.ts'),
  screenshots: script('e2e/screenshots/main.ts'),
  test: jest('node', 'screens', 'acceptance'),
  'test:smoke': jest('smoke'),
  'test:full': jest(
    'browser',
    'ios',
    'android',
    'full',
    'sweeps',
    'postgres',
    'restored',
  ),
  'test:release': jest('release'),
};

const [task, ...args] = process.argv.slice(2);
if (!isInstalled()) {
  console.log('Installing packages. The first time takes a few minutes.');
  const install = ['ci', '--include=dev', '--foreground-scripts', '--no-audit'];
  await run('npm', install, { shell: process.platform === 'win32' });
}
await runNode('scripts/build.mjs');
await TASKS[task](args);
