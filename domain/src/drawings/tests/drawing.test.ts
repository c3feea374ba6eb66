import fc from 'fast-check';
import { drawingStanding, settleCurrentRevision } from '..';

const uploads = fc.array(
  fc.record({
    rev: fc.constantFrom('P01', 'C01', 'A', 'AA', '0', '10'),
    arrivesAt: fc.nat(20),
  }),
  { minLength: 1, maxLength: 8 },
);

test('in whatever order files arrive, the current revision only moves forward and ends at the last upload', () =>
  fc.assert(
    fc.asyncProperty(uploads, async made => {
      const revisions = made.map(({ rev }, i) => ({
        id: `${i}`,
        rev,
        fileId: `${i}`,
        supersedes: [`${i - 1}`],
      }));
      let drawing = { revisions };
      for (let time = 0; time <= 20; time++) {
        const reader = {
          get: async (_type, id) => ({ uploaded: made[id].arrivesAt <= time }),
        };
        drawing = await settleCurrentRevision(drawing, reader);
        const place = Math.max(
          0,
          made.map(({ arrivesAt }) => arrivesAt <= time).lastIndexOf(true),
        );
        expect(drawingStanding(drawing)).toEqual({
          current: revisions[place],
          arriving: revisions.slice(place + 1).at(-1),
          superseded: revisions.slice(0, place).reverse(),
          rivals: [],
        });
      }
      expect(drawing.currentRev).toBe(made.at(-1).rev);
    }),
    { seed: 1, numRuns: 100 },
  ));
