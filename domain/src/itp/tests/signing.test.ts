import fc from 'fast-check';
import {
  blankResult,
  checkResults,
  itemNeeds,
  passableItems,
  stageInTheWay,
  unfinishedItems,
} from '..';

test('a checklist is finished just when every item has an outcome and any photo that it requires', () => {
  const row = fc.record({
    photoRequired: fc.boolean(),
    outcome: fc.constantFrom('pass', 'fail', 'na', null),
    photoIds: fc.constantFrom([], ['photo']),
  });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 4 }), rows => {
      const items = rows.map(({ photoRequired }, i) => ({
        id: `${i}`,
        photoRequired,
      }));
      const results = rows.map((one, i) => ({
        ...blankResult(`${i}`),
        ...one,
      }));
      expect(
        unfinishedItems(items, results).map(({ index }) => rows[index]),
      ).toEqual(
        rows.filter(
          one => !one.outcome || (one.photoRequired && !one.photoIds.length),
        ),
      );
    }),
    { seed: 1 },
  );
});

test('in whatever order people sign, no stage gets past an unsigned hold point', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 6 }),
      fc.array(fc.nat()),
      (holds, tries) => {
        const stages = holds.map((holdPoint, i) => ({ id: `${i}`, holdPoint }));
        const signed = new Set();
        for (const index of tries.map(n => n % stages.length)) {
          const passesHold = holds.some(
            (hold, i) => hold && i < index && !signed.has(`${i}`),
          );
          const skipsToHold =
            holds[index] && index > 0 && !signed.has(`${index - 1}`);
          const blocker = stageInTheWay(stages, index, signed);
          expect(blocker !== undefined).toBe(passesHold || skipsToHold);
          if (!blocker) {
            signed.add(`${index}`);
          }
        }
      },
    ),
    { seed: 1 },
  );
});

test('a measured item needs its reading, and a note to pass outside its limits', () => {
  const limit = fc.option(fc.integer({ min: -3, max: 3 }));
  fc.assert(
    fc.property(
      limit,
      limit,
      limit,
      fc.constantFrom('pass', 'fail', 'na'),
      fc.constantFrom('', ' ', 'Accepted'),
      (min, max, reading, outcome, note) => {
        const item = { id: 'a', measurement: { unit: 'mm', min, max } };
        const outside =
          (min !== null && reading < min) || (max !== null && reading > max);
        const finished =
          reading === null
            ? outcome === 'na'
            : outcome !== 'pass' || !outside || note === 'Accepted';
        const check = () =>
          checkResults(
            [item],
            [{ ...blankResult('a'), outcome, reading, note }],
            true,
          );
        if (finished) {
          expect(check).not.toThrow();
        } else {
          expect(check).toThrow(
            reading === null ? 'needs a reading' : 'needs a note',
          );
        }
      },
    ),
    { seed: 1 },
  );
});

test('"Pass the rest" touches no outcome, and finishes every item that it fills', () => {
  const row = fc.record({
    photoRequired: fc.boolean(),
    measurement: fc.constantFrom(null, { unit: '', min: null, max: null }),
    outcome: fc.constantFrom('fail', 'na', null),
  });
  fc.assert(
    fc.property(fc.array(row), rows => {
      const items = rows.map((one, i) => ({ ...one, id: `${i}` }));
      const results = items.map(({ id, outcome }) => ({
        ...blankResult(id),
        outcome,
      }));
      const finishedByPass = item =>
        itemNeeds(item, { ...blankResult(item.id), outcome: 'pass' }).length ===
        0;
      expect(passableItems(items, results)).toEqual(
        items.filter(item => !item.outcome && finishedByPass(item)),
      );
    }),
    { seed: 1 },
  );
});
