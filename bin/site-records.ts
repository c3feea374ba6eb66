#!/usr/bin/env node
import { runCli } from '../server/src/cli/runCli';

await runCli({
  assetsDir: import.meta.dirname,
  seedDemo: async url => (await import('../demo/seedDemo')).seedDemo(url),
});
