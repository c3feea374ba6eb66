import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../run.mjs';

const ENTRY = 'app/src/pages/inductionForm.web.ts';

export const publicPages = {
  name: 'public',
  title: 'the induction form',
  inputs: [ENTRY, 'app/src/components/media'],
  build: dist =>
    build({
      absWorkingDir: ROOT,
      entryPoints: [ENTRY],
      outfile: join(dist, 'public/induction.js'),
      bundle: true,
      minify: true,
      target: 'es2018',
    }),
};
