import { chmod, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../run.mjs';

// Bundled CommonJS packages still call `require` for Node's own modules.
const REQUIRE = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

export const commandLine = {
  name: 'server',
  title: 'the server',
  inputs: [
    'bin',
    'demo',
    'domain/src',
    'server/src',
    'app/src',
    'app/headless',
    'app/drizzle',
  ],
  async build(dist) {
    const manifest = JSON.parse(
      await readFile(join(ROOT, 'package.json'), 'utf8'),
    );
    for (const old of (await readdir(dist)).filter(name =>
      name.endsWith('.mjs'),
    )) {
      await rm(join(dist, old));
    }
    await build({
      absWorkingDir: ROOT,
      entryPoints: {
        cli: 'bin/site-records.ts',
        pdfWorker: 'server/src/pdf/worker/main.ts',
      },
      outdir: dist,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      loader: { '.sql': 'text' },
      // Node resolves a package's inner files only by their full names.
      alias: { 'dayjs/plugin/utc': 'dayjs/plugin/utc.js' },
      external: Object.keys(manifest.dependencies),
      banner: { js: REQUIRE },
    });
    await chmod(join(dist, 'cli.mjs'), 0o755);
  },
};
