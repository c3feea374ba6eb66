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

test.each([1, 2, 3, 4, 107])(
  'five devices keep the five promises through storm %i',
  async seed => {
    const { violations, counts } = await simulate(server, seed);
    Object.keys(counts).forEach(name => met.add(name));
    expect(violations).toEqual([]);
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
      ...['same_field', 'unseen_by_signer', 'after_signing'],
    ]),
  );
});

const brokenPromises = async tamper =>
  (await simulate(server, 1, { tamper, upheavals: [] })).violations.map(
    one => one.promise,
  );

test('it catches a merge that overwrites what it had not seen', async () => {
  jest.spyOn(Merge.prototype, 'unseen').mockReturnValue(undefined);
  expect(await brokenPromises()).toContain(1);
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
  expect(await brokenPromises(runAhead)).toContain(3);
});
