import fc from 'fast-check';
import { differences, field, withEdits } from '..';
import { resultsField, stagesField } from '../../itp';
import { mergeChange } from '../../sync';

const checklist = { results: resultsField };

/** Records one item's values as `by`, that many minutes into the day. */
function recorded(record, by, minute, values) {
  const at = new Date(Date.UTC(2027, 0, 6, 0, minute)).toISOString();
  const origin = { stamp: { seq: 0, by, device: '' }, baseSeq: null, at };
  const patch = { results: [{ itemId: 'grid', ...values }] };
  const { merged } = mergeChange(checklist, record, patch, origin, {});
  const changes = differences(checklist, record, merged);
  return {
    ...merged,
    edits: withEdits(checklist, record, changes, { at, by }),
  };
}

const worked = (...steps) =>
  steps.reduce((record, step) => recorded(record, ...step), { results: [] });

const said = ({ edits }) =>
  edits.map(({ by, path, was, now }) => [by, path.split('/').at(-1), was, now]);

test('working down a checklist, and typing a note with pauses, adds no history', () => {
  const items = Array.from({ length: 200 }, (_, i) => [
    'ann',
    0,
    { itemId: `item-${i}`, outcome: 'pass' },
  ]);
  const record = worked(
    ...items,
    ['ann', 1, { outcome: 'fail' }],
    ['ann', 2, { note: 'Out by' }],
    ['ann', 3, { note: 'Out by 12 mm', photoIds: ['a'] }],
  );
  expect(record.edits).toEqual([]);
});

test('an item that is changed keeps what it first held, and whose that was', () => {
  const record = worked(
    ['ann', 0, { outcome: 'fail', note: 'Out by 12 mm' }],
    ['bob', 1, { outcome: 'pass' }],
    ['bob', 2, { note: 'Reset' }],
    ['bob', 3, { note: 'Reset and checked' }],
  );
  expect(said(record)).toEqual([
    ['ann', 'outcome', null, 'fail'],
    ['ann', 'note', '', 'Out by 12 mm'],
    ['bob', 'outcome', 'fail', 'pass'],
    ['bob', 'note', 'Out by 12 mm', 'Reset and checked'],
  ]);
});

test('a note added hours later does not move the time of the pass', () => {
  const { edits } = worked(
    ['ann', 0, { outcome: 'pass' }],
    ['ann', 300, { note: 'Checked again' }],
  );
  expect(edits.map(({ at, now }) => [at.slice(11, 16), now])).toEqual([
    ['00:00', 'pass'],
    ['05:00', 'Checked again'],
  ]);
});

test('whatever is recorded, the history is an unbroken chain that holds every outcome and its author', () => {
  const step = fc.tuple(
    fc.constantFrom('ann', 'bob'),
    fc.nat(60),
    fc.record(
      {
        outcome: fc.constantFrom('pass', 'fail', null),
        note: fc.constantFrom('', 'Out', 'Out by', 'Fine'),
      },
      { requiredKeys: [] },
    ),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), steps => {
      const last = ['cy', 99, { outcome: 'na', note: 'Last' }];
      const history = said(worked(...steps, last));
      for (const name of ['outcome', 'note']) {
        const chain = history.filter(([, one]) => one === name);
        chain.slice(1).forEach(([, , was], i) => expect(was).toBe(chain[i][3]));
      }
      const given = [...steps, last]
        .filter(([, , values]) => 'outcome' in values)
        .map(([by, , { outcome }]) => [by, outcome])
        .filter(([, now], i, all) => now !== (all[i - 1]?.[1] ?? null));
      const kept = history
        .filter(([, name]) => name === 'outcome')
        .map(([by, , , now]) => [by, now]);
      // The first values of an item are on the item itself.
      expect(kept).toEqual(history.length > 0 ? given : []);
      expect(history.length > 0 || given.length === 1).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a long list differs only where it was changed', () => {
  const items = Array.from({ length: 300 }, (_, i) => ({
    id: `i${i}`,
    text: `Item ${i}`,
  }));
  const stages = list => ({
    stages: [{ id: 's', title: 'Slab', items: list }],
  });
  const [gone, second, ...rest] = items;
  const added = { id: 'new', text: 'New' };
  expect(
    differences(
      { stages: stagesField },
      stages(items),
      stages([{ ...second, text: 'Reworded' }, ...rest, added]),
    ),
  ).toMatchObject([
    { path: 'stages/s/items/i1/text', was: 'Item 1', now: 'Reworded' },
    { path: 'stages/s/items/new', was: null, now: added },
    { path: 'stages/s/items/i0', was: gone, now: null },
  ]);
});

test('rows with no ids are followed by what they say, and a secret is never written down', () => {
  const fields = {
    code: field.text('Code').secret(),
    rows: field.list(field.group('Rows', { label: field.text('Label') }), {
      max: 9,
    }),
  };
  const rows = (...labels) => ({ rows: labels.map(label => ({ label })) });
  expect(differences(fields, rows('a', 'b'), rows('new', 'a', 'b'))).toEqual([
    { path: 'rows/0', was: null, now: { label: 'new' } },
  ]);
  expect(differences(fields, rows('a', 'b'), rows('b', 'a'))).toEqual([
    { path: 'rows', was: ['a', 'b'], now: ['b', 'a'] },
  ]);
  expect(differences(fields, { code: 'old' }, { code: 'new' })).toEqual([
    { path: 'code', was: null, now: null },
  ]);
});
