const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  for (const { child, folder } of globalThis.SERVICES) {
    if (child.exitCode === null && child.signalCode === null) {
      // Both programs stop at once on this.
      child.kill('SIGQUIT');
      await once(child, 'exit');
    }
    rmSync(folder, { recursive: true, force: true });
  }
};
