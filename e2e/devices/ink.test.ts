import { Readable } from 'node:stream';
import fc from 'fast-check';
import sharp from 'sharp';
import { checkSignature } from '../../app/src/infrastructure/files/checkSignature';
import { checkContent } from '../../server/src/files/checkContent';

/** A pad of this many points, as a screen of this density gives it. */
const padWith = (path, { width = 350, density = 2, pen = 3 } = {}) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width * density}" height="${176 * density}" viewBox="0 0 ${width} 176">
        <rect width="100%" height="100%" fill="white"/>
        <path d="${path}" fill="none" stroke="#0F172A" stroke-width="${pen}" stroke-linecap="round"/>
      </svg>`,
    ),
  )
    .png({ compressionLevel: 1 })
    .toBuffer();

function padTakes(png) {
  try {
    checkSignature(`data:image/png;base64,${png.toString('base64')}`);
    return true;
  } catch (error) {
    expect(error.message).toMatch(/^Draw your signature/);
    return false;
  }
}

test.each([
  ['a dot', 'M90 90h0.1', false],
  ['a swipe that leaves the pad at once', 'M5 90H-500', false],
  ['a slip of the finger', 'M90 90h20', false],
  ['initials', 'M60 50v60l-15 -10M80 50v60l20 -15l-20 -15l15 -15Z', true],
])('the pad knows whether %s is a signature', async (_, path, taken) => {
  expect(padTakes(await padWith(path))).toBe(taken);
  expect(padTakes(await padWith(path, { width: 640 }))).toBe(taken);
});

test('whatever the pad takes, the server takes', async () => {
  const point = fc.tuple(
    fc.integer({ min: -20, max: 60 }),
    fc.integer({ min: -20, max: 60 }),
  );
  const verdicts = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(point, { minLength: 2, maxLength: 6 }),
      fc.record({
        width: fc.integer({ min: 280, max: 700 }),
        density: fc.constantFrom(1, 2),
        pen: fc.constantFrom(2, 3, 5, 300, 900),
      }),
      async (points, pad) => {
        const png = await padWith(`M${points.join(' L')}`, pad);
        const taken = padTakes(png);
        verdicts.add(taken);
        if (taken) {
          const file = { kind: 'signature', size: png.length };
          await checkContent(file, async () => Readable.from([png]));
        }
      },
    ),
    { seed: 19, numRuns: 40 },
  );
  expect(verdicts.size).toBe(2);
});
