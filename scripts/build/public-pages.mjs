import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../run.mjs';

const SCRIPTS = {
  answer: 'app/src/pages/answerForm.web.ts',
  induction: 'app/src/pages/inductionForm.web.ts',
  seal: 'app/src/pages/sealCheck.web.ts',
};

export const publicPages = {
  name: 'public',
  title: "the public pages' scripts",
  inputs: [
    ...Object.values(SCRIPTS),
    'app/src/pages/signaturePad.web.ts',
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
