import fc from 'fast-check';
import { sharedFileName } from '..';

test("a long template's name gives way to the lot and the stage", () => {
  const template = 'Inspection and test plan for reinforced concrete works '
    .repeat(4)
    .trim();
  expect(sharedFileName(`${template} · Lot 12 · Pre-pour`)).toMatch(
    /^Inspection and.*….*works · Lot 12 · Pre-pour$/,
  );
  expect(sharedFileName('Slab · Lot 1/2 · Pre-pour')).toBe(
    'Slab · Lot 1 2 · Pre-pour',
  );
});

test('any title gives a name that every file system takes', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' })),
      parts => {
        const name = sharedFileName(parts.join(' · '));
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(240);
        expect(name).toMatch(/^[^<>:"/\\|?*]+$/);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
