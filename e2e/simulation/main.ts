// npm run simulate -- [SEEDS] [FIRST] [PROCESSES]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { testServer } from '../../server/src/testing/testServer';
import { simulate } from './simulate';

async function runSeed(seed) {
  const server = await testServer();
  try {
    const { violations, counts } = await simulate(server, seed, {
      assigned: seed % 4 === 0,
    });
    return { violations, counts };
  } catch ({ stack }) {
    return { violations: [{ seed, crashed: stack }], counts: {} };
  } finally {
    await server.stop();
  }
}

async function main(
  seeds = 1000,
  first = 1,
  processes = availableParallelism(),
) {
  const totals = {};
  let [next, done, violations] = [first, 0, 0];
  async function keepBusy() {
    const worker = fork(process.argv[1], { execArgv: process.execArgv });
    worker.on('exit', code => code === 0 || process.exit(1));
    while (next < first + seeds) {
      worker.send(next++);
      const [run] = await once(worker, 'message');
      run.violations.forEach(violation => console.log(violation));
      violations += run.violations.length;
      for (const [name, count] of Object.entries(run.counts)) {
        totals[name] = (totals[name] ?? 0) + count;
      }
      if (++done % 50 === 0 || done === seeds) {
        console.log(`${done} seeds, ${violations} violations`);
      }
    }
    worker.disconnect();
  }
  await Promise.all(
    Array.from({ length: Math.min(seeds, processes) }, keepBusy),
  );
  console.table(totals);
  process.exitCode = violations > 0 ? 1 : 0;
}

if (process.send) {
  process.on('message', async seed => process.send(await runSeed(seed)));
} else {
  void main(...process.argv.slice(2).map(Number));
}
