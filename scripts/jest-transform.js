const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/** Compiles TypeScript, and SQL as text, for the tests that run on plain Node. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.sql') ? 'text' : 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(path)) },
      sourcefile: path,
      sourcemap: 'inline',
    }),
};
