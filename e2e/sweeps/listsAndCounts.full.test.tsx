import { inspect } from 'node:util';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { setDemoSite } from './demoSite';
import { startApp } from './sweptApp';
import { rewordEverything, tried, writesTo, WRITTEN_TYPES } from './writes';

const site = setDemoSite();

/** A form being filled in keeps its questions, and companies are asked of the server. */
const HELD_STILL = /fill-form|switch-company/;

// So that two runs of the app show the same times.
const start = new Date();
const now = () => start;

/** With the clock held still, a long run is warned of it, by more minutes each time. */
const textOn = app =>
  app
    .text()
    .filter(text => !/^This device's clock is/.test(text))
    .sort();

/** Unlike JSON, it shows what a Map or a Set holds. */
const spelt = value =>
  inspect(value, { depth: null, maxArrayLength: null, sorted: true });

/** The last record of each type, but not the admin's own member record. */
async function oneOfEach({ records, account }) {
  const chosen = [];
  for (const type of WRITTEN_TYPES) {
    const all = await records.list(type);
    const record = all.findLast(({ id }) => id !== account.memberId);
    chosen.push(...(record ? [[type, record]] : []));
  }
  return chosen;
}

test('after each kind of write, every read behind a screen equals a fresh one', async () => {
  const app = await startApp(await site.platform({ now }));
  const { device, queries } = app;
  await device.sync.stop();
  const reads = new Map();
  for (const { path, url } of site.screens) {
    await app.open(url);
    for (const query of queries.getQueryCache().findAll({ type: 'active' })) {
      if (query.queryKey[0] === 'read' && !reads.has(query.queryHash)) {
        reads.set(query.queryHash, { path, options: query.options });
      }
    }
  }
  await app.open('/account');
  // As if every screen were open at once.
  const watched = [...reads.values()].map(({ path, options }) => {
    const observer = new QueryObserver(queries, { ...options, enabled: true });
    observer.subscribe(() => {});
    return { path, options, observer };
  });
  await app.settled();

  const faults = new Set();
  const made = [];
  for (const [type, record] of await oneOfEach(device)) {
    for (const [kind, write] of writesTo(type, record, 1)) {
      const since = Date.now();
      if (await tried(write(device))) {
        made.push(kind);
        await app.settled();
        for (const { path, options, observer } of watched) {
          const { data, dataUpdatedAt } = observer.getCurrentResult();
          const context = { client: new QueryClient(), queryKey: [] };
          if (
            dataUpdatedAt <= since &&
            spelt(data) !== spelt(await options.queryFn(context))
          ) {
            faults.add(`${path} missed "${kind}" of a ${type.noun}`);
          }
        }
      }
    }
  }

  watched.forEach(({ observer }) => observer.destroy());
  await app.stop();
  expect([...faults]).toEqual([]);
  expect(made).toEqual(expect.arrayContaining(['create', 'edit', 'withdraw']));
  expect(made.length).toBeGreaterThan(60);
}, 900_000);

test("screens that were open during another device's writes show what a restarted app does", async () => {
  const platform = await site.platform({ now });
  const app = await startApp(platform);
  const screens = site.screens.filter(one => !HELD_STILL.test(one.path));
  // The project home leads on to the ITP that was last opened.
  await app.open(screens.find(one => one.path === 'itps/:itpId').url);
  await app.openAll(screens.map(({ url }) => url));

  await rewordEverything(site.other, 1);
  for (const [type, record] of await oneOfEach(site.other)) {
    const writes = writesTo(type, record, 2).filter(([kind]) =>
      ['create', 'withdraw'].includes(kind),
    );
    for (const [, write] of writes) {
      await tried(write(site.other));
    }
  }
  await site.other.sync.syncNow();
  await app.device.sync.syncNow();

  // A list reuses its cells, so their order in the tree is not the order on screen.
  const shown = {};
  for (const { path } of screens.toReversed()) {
    await app.settled();
    shown[path] = textOn(app);
    app.goBack();
  }
  await app.stop();

  const restarted = await startApp(platform);
  await restarted.device.sync.syncNow();
  const fresh = {};
  for (const { path, url } of screens) {
    await restarted.open(url);
    fresh[path] = textOn(restarted);
  }
  await restarted.stop();
  expect(shown).toEqual(fresh);
}, 900_000);
