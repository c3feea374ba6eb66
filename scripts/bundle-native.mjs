// Makes the iOS and Android release bundles and compiles them for Hermes. It needs neither SDK.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run, runExpo } from './run.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const WEB_ONLY =
  /\.web\.[jt]sx?$|node_modules\/(react-dom|react-native-web|signature_pad|jsqr|@zip.js|hash-wasm|idb-keyval|pdfjs-dist)\//;

// Its native half is not linked on iOS, so importing it would crash the app.
const ANDROID_ONLY = /vision-camera-barcode-scanner/;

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
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(folder, platform)}`,
  ]);
  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  const strays = sources.filter(
    source =>
      WEB_ONLY.test(source) ||
      (platform === 'ios' && ANDROID_ONLY.test(source)),
  );
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle holds another platform's modules:\n${strays.join('\n')}`,
    );
  }
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (await stat(bytecode)).size / 2 ** 20;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
await rm(folder, { recursive: true });
