// Makes the iOS and Android release bundles and compiles them for Hermes. It needs neither SDK.
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run, runExpo } from './run.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const folder = await mkdtemp(join(tmpdir(), 'site-records-bundles-'));
for (const platform of ['ios', 'android']) {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  await runExpo([
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${join(ROOT, 'app/index.js')}`,
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(folder, platform)}`,
  ]);
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (await stat(bytecode)).size / 2 ** 20;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
await rm(folder, { recursive: true });
