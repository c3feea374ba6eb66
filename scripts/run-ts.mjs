// Runs a TypeScript file that uses the test helpers, outside Jest: node scripts/run-ts.mjs FILE [ARGS]
import { readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, run } from './run.mjs';

const [file, ...args] = process.argv.slice(2);
const outfile = join(ROOT, `node_modules/.cache/run-ts/${process.pid}.cjs`);

/** Keeps each file's own `__dirname` through bundling. */
const ownFolders = {
  name: 'own-folders',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8')).replaceAll(
        '__dirname',
        JSON.stringify(dirname(path)),
      ),
    })),
};

await build({
  entryPoints: [file],
  outfile,
  bundle: true,
  platform: 'node',
  packages: 'external',
  alias: { '@site-records/domain': join(ROOT, 'domain/src/index.ts') },
  loader: { '.sql': 'text' },
  plugins: [ownFolders],
  banner: { js: "globalThis.expect = require('expect').expect;" },
});
await run(process.execPath, [outfile, ...args]);
await rm(outfile);
