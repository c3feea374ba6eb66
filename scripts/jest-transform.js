const { transformSync } = require('esbuild');

/** Compiles TypeScript, and SQL as text, for the tests that run on plain Node. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.sql') ? 'text' : 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: path,
      sourcemap: 'inline',
    }),
};
