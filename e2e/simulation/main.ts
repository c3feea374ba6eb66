// npm run simulate -- [SEEDS] [FIRST]
import { testServer } from '../../server/src/testing/testServer';
import { simulate } from './simulate';

/** A server admits only so many sign-ins from one address. */
const SEEDS_PER_SERVER = 10;

async function main(seeds = 1000, first = 1) {
  const totals = {};
  let violations = 0;
  for (let done = 0; done < seeds;) {
    const server = await testServer();
    const codeFor = email => server.codes.get(email);
    do {
      const run = await simulate({ url: server.url, codeFor }, first + done);
      run.violations.forEach(violation => console.log(violation));
      violations += run.violations.length;
      for (const [name, count] of Object.entries(run.counts)) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    } while (++done % SEEDS_PER_SERVER > 0 && done < seeds);
    await server.stop();
    console.log(`${done} seeds, ${violations} violations`);
  }
  console.table(totals);
  process.exitCode = violations > 0 ? 1 : 0;
}

void main(...process.argv.slice(2).map(Number));
