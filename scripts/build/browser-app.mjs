import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, runExpo } from '../run.mjs';
import { copyFonts, SCREEN_FONTS } from './fonts.mjs';

// Metro cannot bundle PDF.js, so the viewer loads it from here.
const PDFJS = {
  'legacy/build/pdf.min.mjs': 'pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.min.mjs',
  standard_fonts: 'standard_fonts',
  wasm: 'wasm',
};

/** The service worker keeps the whole app, so that it reloads with no connection. */
async function addServiceWorker(web) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: web,
    globPatterns: ['**/*'],
    // The default would leave out assets that Metro files under node_modules/.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: join(web, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(public|blobs|health|demo)\b/],
    importScripts: ['/sw-routes.js'],
    clientsClaim: true,
    // Otherwise a new version waits until every tab has closed.
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function gzipBeside(web) {
  for (const name of await readdir(web, { recursive: true })) {
    if (/\.(m?js|css|wasm|ttf)$/.test(name)) {
      const path = join(web, name);
      await writeFile(`${path}.gz`, gzipSync(await readFile(path)));
    }
  }
}

export const browserApp = {
  name: 'web',
  title: 'the browser app',
  inputs: [
    'domain/src',
    ...[
      'src',
      'public',
      'drizzle',
      'App.tsx',
      'index.js',
      'app.json',
      'global.css',
      'babel.config.js',
      'metro.config.js',
      'tailwind.config.js',
    ].map(name => `app/${name}`),
  ],
  async build(dist) {
    const web = join(dist, 'web');
    await runExpo(['export', '--platform', 'web', '--output-dir', web]);
    await copyFonts(SCREEN_FONTS, join(web, 'fonts'));
    for (const [from, to] of Object.entries(PDFJS)) {
      const source = join(ROOT, 'node_modules/pdfjs-dist', from);
      await cp(source, join(web, 'pdfjs', to), { recursive: true });
    }
    await addServiceWorker(web);
    await gzipBeside(web);
  },
};
