import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../run.mjs';

const SCRIPTS = {
  induction: 'app/src/pages/inductionForm.web.ts',
  seal: 'app/src/pages/sealCheck.web.ts',
};

export const publicPages = {
  name: 'public',
  title: "the public pages' scripts",
  inputs: [
    ...Object.values(SCRIPTS),
    'app/src/components/media',
    'domain/src/files',
  ],
  build: dist =>
    build({
      absWorkingDir: ROOT,
      entryPoints: SCRIPTS,
      outdir: join(dist, 'public'),
      bundle: true,
      minify: true,
      target: 'es2018',
    }),
};
