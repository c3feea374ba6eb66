import fc from 'fast-check';
import { drawingStanding, drawingType } from '..';
import { newId, RecordOverlay } from '../../records';
import { applyChange } from '../../sync';

const LABELS = ['A', 'B', 'C', 'D'];

test('however revisions are withdrawn and put back, the latest that is left is current, with no rival', async () => {
  const actor = { memberId: newId(), companyId: newId(), role: 'admin' };
  const [projectId, recordId] = [newId(), newId()];
  const elsewhere = {
    get: async ({ table }, id) =>
      table === 'drawing'
        ? undefined
        : { id, projectId, kind: 'drawing', uploaded: true },
    list: async () => [],
  };
  const toggles = fc.array(fc.constantFrom(...LABELS), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(toggles, async ids => {
      const reader = new RecordOverlay(elsewhere);
      async function apply(op, payload) {
        const { writes } = await applyChange(
          { id: newId(), op, table: 'drawing', recordId, payload },
          { actor, reader, at: '2027-01-06T00:00:00.000Z' },
        );
        writes.forEach(({ type, record }) => reader.put(type, record));
      }
      await apply('create', {
        projectId,
        number: 'A-101',
        revisions: LABELS.map(rev => ({ id: rev, rev, fileId: newId() })),
      });
      const left = new Set(LABELS);
      for (const id of ids) {
        if (!left.has(id)) {
          await apply('update', { putBackPart: id });
          left.add(id);
        } else if (left.size > 1) {
          await apply('update', { withdrawPart: { id, reason: 'Wrong PDF' } });
          left.delete(id);
        }
      }
      const { current, superseded, rivals } = drawingStanding(
        await reader.get(drawingType, recordId),
      );
      expect([current, ...superseded].map(({ rev }) => rev)).toEqual(
        [...left].sort().reverse(),
      );
      expect(rivals).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
