import fc from 'fast-check';
import { drawingStanding, drawingType, settleCurrentRevision } from '..';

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

test('in whatever order revisions are resent, none that was superseded ends as current', () => {
  const labels = ['A', 'B', 'C', 'D', 'E'];
  const chain = labels.map((id, i) => ({
    id,
    rev: id,
    fileId: id,
    supersedes: labels.slice(Math.max(i - 1, 0), i),
  }));
  const { merge } = drawingType.fields.revisions.is;
  const origin = { at: '2027-01-06T00:00:00.000Z', stamp: { by: 'admin' } };
  const reader = { get: async () => ({ uploaded: true }) };
  return fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(chain.slice(1), { minLength: 4 }),
      async resent => {
        let drawing = { revisions: [] };
        for (const revision of [chain[0], ...resent]) {
          const revisions = merge(drawing.revisions, [revision], { origin });
          drawing = await settleCurrentRevision(
            { ...drawing, revisions },
            reader,
          );
        }
        expect(drawing.revisions.map(({ rev }) => rev)).toEqual(labels);
        expect(drawingStanding(drawing)).toMatchObject({
          current: { rev: 'E' },
          rivals: [],
        });
      },
    ),
    { seed: 2, numRuns: 50 },
  );
});
