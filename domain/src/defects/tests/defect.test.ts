import fc from 'fast-check';
import { DEFECT_STATUSES, defectType, isDefectOverdue } from '..';
import { Refusal } from '../../errors';
import { siteDate } from '../../time';

const status = fc.constantFrom(...Object.keys(DEFECT_STATUSES));
const role = fc.constantFrom('admin', 'member', 'subcontractor');
const tries = fc.array(
  fc.record({ role, from: status, status, note: fc.constantFrom('', 'Why') }),
  {
    maxLength: 60,
    size: 'max',
  },
);

test('whatever is tried, history is an unbroken chain in which only staff close or reopen', async () => {
  await fc.assert(
    fc.asyncProperty(tries, async entries => {
      let defect = {
        status: 'open',
        location: '',
        locationId: null,
        history: [],
        closedBy: null,
      };
      for (const { role: by, ...entry } of entries) {
        const merged = {
          ...defect,
          history: [...defect.history, { ...entry, by }],
        };
        try {
          defect = await defectType.rules(merged, {
            before: defect,
            patch: {},
            lose: () => {},
            actor: { role: by },
          });
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
      }
      const { history } = defect;
      expect([...history.map(({ from }) => from), defect.status]).toEqual([
        'open',
        ...history.map(entry => entry.status),
      ]);
      const moves = history.filter(entry => entry.from !== entry.status);
      const movesTo = to => moves.filter(move => move.status === to);
      expect(
        movesTo('closed').filter(
          ({ from, by }) =>
            from !== 'ready_for_check' || by === 'subcontractor',
        ),
      ).toEqual([]);
      expect(
        movesTo('open').filter(
          ({ note, by }) => !note || by === 'subcontractor',
        ),
      ).toEqual([]);
      expect(defect.closedBy !== null).toBe(defect.status === 'closed');
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a defect falls overdue at the site's midnight, unless it is closed or has no due date", () => {
  const overdue = (now, more) =>
    isDefectOverdue(
      { status: 'open', dueDate: '2027-01-06', ...more },
      siteDate(now, 'Australia/Sydney'),
    );
  expect(overdue('2027-01-06T12:59:00Z')).toBe(false);
  expect(overdue('2027-01-06T13:00:00Z')).toBe(true);
  expect(overdue('2027-01-06T13:00:00Z', { status: 'closed' })).toBe(false);
  expect(overdue('2027-01-06T13:00:00Z', { dueDate: null })).toBe(false);
});
