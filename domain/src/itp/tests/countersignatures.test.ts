import fc from 'fast-check';
import { blankResult, resultsFingerprint, settleCountersignatures } from '..';

const results = fc
  .array(
    fc.record({
      outcome: fc.constantFrom('pass', 'fail', null),
      reading: fc.constantFrom(null, 0),
      note: fc.constantFrom('', 'Damp'),
      photoIds: fc.constantFrom([], ['a']),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map(rows => rows.map((row, i) => ({ ...blankResult(`${i}`), ...row })));

const edit = fc.constantFrom(
  {},
  { recordedBy: 'someone else' },
  { outcome: 'pass' },
  { reading: 0 },
  { note: '' },
  { photoIds: ['a'] },
);

test('a countersignature stands just while the results read the same, and is kept either way', () => {
  fc.assert(
    fc.property(results, edit, (shown, change) => {
      const given = {
        id: 'c',
        party: 'Engineer',
        signatureImageId: 'png',
        covers: resultsFingerprint(shown),
      };
      const before = {
        results: shown,
        countersignatures: [given],
        clearedCountersignatures: [],
      };
      const [first, ...rest] = shown;
      const same = Object.entries(change).every(
        ([name, value]) =>
          name === 'recordedBy' ||
          JSON.stringify(first[name]) === JSON.stringify(value),
      );
      const changed = [
        ...rest,
        blankResult('untouched'),
        { ...first, ...change },
      ];
      expect(
        settleCountersignatures({ ...before, results: changed }, before),
      ).toMatchObject({
        countersignatures: same ? [given] : [],
        clearedCountersignatures: same ? [] : [given],
      });
    }),
    { seed: 1 },
  );
});
