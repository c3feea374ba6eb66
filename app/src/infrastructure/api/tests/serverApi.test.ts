import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { gzipped } from '../bodies';
import { Pace } from '../pace';
import { ServerApi, Unreachable } from '../serverApi';

afterEach(() => jest.useRealTimers());

/** A server whose reply comes a byte at a time, with this long before each. */
function trickling(gapMs) {
  const bytes = [...Buffer.from('{"word":"Tōtara"}')];
  const body = new ReadableStream({
    async pull(stream) {
      await new Promise(resolve => setTimeout(resolve, gapMs));
      return bytes.length > 0
        ? stream.enqueue(Uint8Array.of(bytes.shift()))
        : stream.close();
    },
  });
  return new ServerApi({ fetch: async () => new Response(body) }, '');
}

test('a reply is waited for as long as it moves, and given up when it stalls', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const slow = trickling(50_000).get('/', 'word');
  const stalled = trickling(70_000)
    .get('/', 'word')
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(20 * 60_000);
  expect(await slow).toEqual({ word: 'Tōtara' });
  expect(await stalled).toBeInstanceOf(Unreachable);
});

test('text of any length is gzipped whole', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.integer({ min: 1, max: 4096 }),
      async (word, times) => {
        const text = word.repeat(times);
        expect(String(gunzipSync(await gzipped(text)))).toBe(text);
      },
    ),
    { seed: 25, numRuns: 20, examples: [['16 bytes of text', 2048]] },
  ));

test('a pace settles at about four seconds of any link, and small requests do not shrink it', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 400 }),
      fc.integer({ min: 0, max: 1000 }),
      (perMs, latency) => {
        const pace = new Pace(256_000, 8000, 2_000_000);
        const msOf = amount => latency + amount / perMs;
        for (let i = 0; i < 8; i++) {
          pace.took(pace.size, msOf(pace.size));
          pace.took(100, msOf(100));
        }
        expect(Math.abs(msOf(pace.size) - 4000)).toBeLessThan(100);
      },
    ),
    { seed: 25 },
  ));
