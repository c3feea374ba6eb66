import fc from 'fast-check';
import { addDays, isWithin } from '@site-records/domain';
import { sealGaps } from '../sealGaps';

const ALL = { from: null, to: null };
const day = n => addDays('2027-01-01', n);

/** Seal n is made on day n. */
const seal = (number, more) => ({
  epoch: 'first',
  number,
  sha256: `hash ${number}`,
  previousSha256: number > 1 ? `hash ${number - 1}` : null,
  date: day(number),
  sealedAt: day(number),
  ...more,
});
const seals = (...numbers) => numbers.map(number => seal(number));

test('names the seals that are missing, from the first on', () => {
  expect(sealGaps(seals(6, 2, 5), ALL)).toEqual([
    'there is a gap: seal 1 is missing',
    'there is a gap: seals 3 to 4 are missing',
  ]);
});

test('a substituted or doubled seal breaks the run', () => {
  const forged = seal(1, { sha256: 'forged' });
  expect(sealGaps([forged, seal(2)], ALL)).toEqual([
    'seal 2 does not follow from the seal before it',
  ]);
  expect(sealGaps([seal(1), forged], ALL)).toHaveLength(1);
});

test('a restored server numbers afresh', () => {
  expect(sealGaps([...seals(1, 2), seal(1, { epoch: 'next' })], ALL)).toEqual(
    [],
  );
});

test('a restore accounts only for seals made between its backup and itself', () => {
  const restores = [{ restoredAt: day(10), sealsKept: { first: 3 } }];
  expect(sealGaps(seals(1, 2, 3, 6), ALL, restores)).toEqual([]);
  expect(sealGaps(seals(1, 2, 6), ALL, restores)).toEqual([
    'there is a gap: seal 3 is missing',
  ]);
  const later = seal(2, { epoch: 'next', sealedAt: day(11) });
  expect(sealGaps([later], ALL, restores)).toEqual([
    'there is a gap: seal 1 is missing',
  ]);
});

test('what a date range leaves out is no gap, but a seal taken from inside it is', () => {
  const number = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(number, number, fc.array(number), (from, days, alsoIn) => {
      const range = { from: day(from), to: day(from + days + 1) };
      const kept = Array.from({ length: 45 }, (_, n) => seal(n + 1)).filter(
        one => isWithin(range, one.date) || alsoIn.includes(one.number),
      );
      expect(sealGaps(kept, range)).toEqual([]);
      const robbed = kept.filter(one => one.number !== from + 1);
      expect(sealGaps(robbed, range)).toEqual([
        `there is a gap: seal ${from + 1} is missing`,
      ]);
    }),
    { seed: 9 },
  );
});
