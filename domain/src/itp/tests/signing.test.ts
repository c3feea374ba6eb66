import fc from 'fast-check';
import { blankResult, stageInTheWay, unfinishedItems } from '..';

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
