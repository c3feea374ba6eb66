import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHECKOUT, runProgram } from './cli';
import { npm } from './installed';

const COMMIT = '4e68034';

/** Kept between runs, since building it takes minutes. */
const FOLDER = join(tmpdir(), 'site-records-0.1.0');

const SEEDER = `
import { DEMO } from '@site-records/domain';
import { seedDemo } from './demo/seedDemo';
import { readSettings } from './server/src/settings';
import { startServer } from './server/src/startServer';

void startServer({
  settings: readSettings({ ...process.env, PORT: '0' }),
  assetsDir: __dirname + '/dist',
  admission: { newCode: () => DEMO.code, async deliverCode() {}, accountFor: email => email },
}).then(server => seedDemo(server.url).then(server.stop));
`;

async function run(program, args, options) {
  const { code, printed } = await runProgram(program, args, options);
  expect(code === 0 ? '' : printed).toBe('');
}

/** Release 0.1.0, built from this repository's history. */
export async function firstRelease() {
  const cli = join(FOLDER, 'dist/cli.mjs');
  if (!existsSync(join(FOLDER, 'dist/web/sw.js'))) {
    rmSync(FOLDER, { recursive: true, force: true });
    await run('git', ['clone', '--no-checkout', CHECKOUT, FOLDER]);
    await run('git', ['checkout', COMMIT], { cwd: FOLDER });
    await npm(FOLDER, 'ci', '--include=dev', '--no-audit', '--prefer-offline');
  }
  const node = (args, env) => run(process.execPath, args, { cwd: FOLDER, env });
  return {
    cli,
    command: (args, env) => node([cli, ...args], env),
    /** Puts its demo job into the storage that these settings name. */
    seed(env) {
      writeFileSync(join(FOLDER, 'seed.ts'), SEEDER);
      return node(['scripts/run-ts.mjs', 'seed.ts'], env);
    },
  };
}
