import { Merge } from '@site-records/domain';
import { testServer } from '../../server/src/testing/testServer';
import { simulate } from '../simulation/simulate';

let server;
beforeEach(async () => {
  server = await testServer();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

const met = new Set();

test.each([
  [1, []],
  [2, ['copiedPhone']],
  [3, ['serverLoss']],
  [4, ['accessChange']],
  [5, ['serverLoss', 'copiedPhone', 'accessChange']],
])(
  'five devices keep the five promises through storm %i, with %j',
  async (seed, upheavals) => {
    const { violations, counts } = await simulate(server, seed, { upheavals });
    Object.keys(counts).forEach(name => met.add(name));
    expect(violations).toEqual([]);
  },
);

test.each([
  [7, []],
  [6, ['serverLoss', 'copiedPhone', 'accessChange']],
])(
  'a subcontractor’s checks keep the promises through storm %i, with %j',
  async (seed, upheavals) => {
    const options = { upheavals, assigned: true };
    const { violations, counts } = await simulate(server, seed, options);
    expect(violations).toEqual([]);
    expect(counts.submitStage).toBeGreaterThan(0);
  },
);

test.each([537, 583])(
  'after storm %i, with copied phones, a restored server ends with the same conflicts',
  async seed => {
    const { violations, counts } = await simulate(server, seed);
    expect(violations).toEqual([]);
    expect(counts).toMatchObject({ replay: 1, copiedPhone: 2 });
  },
);

test('the storms met every fault and every kind of conflict', () => {
  expect([...met]).toEqual(
    expect.arrayContaining([
      ...['droppedRequest', 'delayedRequest', 'repeatedRequest'],
      ...['droppedReply', 'delayedReply', 'repeatedReply'],
      ...['serverFault', 'gatewayPage', 'loginPage'],
      ...['restart', 'expireToken', 'wrongClock'],
      ...['invalidItem', 'orphanItem', 'forbiddenItem'],
      ...['restore', 'replay', 'copiedPhone', 'accessChange'],
      ...['same_field', 'unseen_by_signer', 'after_signing'],
    ]),
  );
});

const brokenPromises = async (seed, options) =>
  (await simulate(server, seed, { upheavals: [], ...options })).violations.map(
    one => one.promise,
  );

/** Rewrites the JSON of each reply on a route. */
const rewriting = (route, rewrite) => (url, body) =>
  url.includes(route)
    ? Buffer.from(JSON.stringify(JSON.parse(body), rewrite))
    : body;

test('it catches a merge that overwrites what it had not seen', async () => {
  jest.spyOn(Merge.prototype, 'unseen').mockReturnValue(undefined);
  expect(await brokenPromises(1)).toContain(1);
});

test('it catches a cursor that runs ahead', async () => {
  const runAhead = (url, body) =>
    url.includes('/sync/pull') && body.includes('"seq"')
      ? Buffer.from(
          String(body).replace(
            /("cursor":"[^"]*\.)(\d+)/,
            (_, scope, position) => scope + (Number(position) + 2),
          ),
        )
      : body;
  expect(await brokenPromises(1, { tamper: runAhead })).toContain(3);
});

test('it catches a conflict that is kept from its author', async () => {
  const tamper = rewriting('/sync/pull', (name, value) =>
    name === 'records' ? value.filter(one => one.table !== 'conflict') : value,
  );
  expect(await brokenPromises(1, { tamper })).toContain(1);
});

test('it catches a restored server that takes resent work in any order', async () => {
  const tamper = rewriting('/sync/push', (name, value) =>
    name === 'receipt' ? undefined : value,
  );
  expect(await brokenPromises(1, { tamper })).toContain(1);
});

test('link holders answer amid the storm, and no answer is lost or stands for other results', async () => {
  const storm = { upheavals: ['accessChange'], links: true };
  let kept = 0;
  for (const seed of [1, 2, 3]) {
    const { violations, counts } = await simulate(server, seed, storm);
    expect(violations).toEqual([]);
    kept += counts.answerKept ?? 0;
  }
  expect(kept).toBeGreaterThan(2);
});
