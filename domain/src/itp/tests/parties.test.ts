import { checked, parseRecord } from '../../records';
import { stagesField } from '../checklist';
import { termsOfPoints, withoutPoints, withPoints } from '../parties';
import { itpTemplateType } from '../template';

const PARTIES = [
  { name: 'Concreter', doesWork: true, us: false },
  { name: 'Builder', doesWork: false, us: true },
  { name: 'Engineer', doesWork: false, us: false },
];

const item = (codes: Record<string, string>) => ({
  points: Object.entries(codes).map(([party, letters]) => ({
    party,
    codes: [...letters],
  })),
});

test.each([
  [{ Concreter: 'R', Builder: 'S' }, false, false, []],
  [{ Engineer: 'W' }, false, true, []],
  [{ Concreter: 'H', Builder: 'H', Engineer: 'W' }, true, false, []],
  [{ Engineer: 'RH' }, true, false, ['Engineer']],
  [{ '': 'H' }, true, false, []],
  [{ Council: 'H', Engineer: 'H' }, true, false, ['Engineer', 'Council']],
])('the terms of %j', (codes, holdPoint, witnessPoint, countersigners) => {
  expect(termsOfPoints([{}, item(codes)], PARTIES)).toEqual({
    holdPoint,
    witnessPoint,
    countersigners,
  });
});

test('points add to a stage’s own terms, and take none away', () => {
  const own = {
    holdPoint: false,
    witnessPoint: false,
    countersigners: ['Certifier'],
    items: [item({ Engineer: 'H' })],
  };
  const saved = withPoints(own, PARTIES);
  expect(saved).toMatchObject({
    holdPoint: true,
    countersigners: ['Engineer', 'Certifier'],
  });
  expect(withoutPoints(saved, PARTIES)).toEqual(own);
  expect(
    withPoints({ ...saved, items: [item({ Engineer: 'W' })] }, PARTIES),
  ).toMatchObject({ holdPoint: true, witnessPoint: false });
});

const savedItem = more =>
  checked(stagesField.is.schema, [
    { id: 's', title: 'Pour', items: [{ id: 'i', text: 'Trucks', ...more }] },
  ])[0].items[0];

test('a plain item is stored with no key that it has no use for', () => {
  expect(
    savedItem({ points: [], method: '', table: null, laterDays: null }),
  ).toStrictEqual({
    id: 'i',
    text: 'Trucks',
    photoRequired: false,
    criteria: '',
    reference: '',
    measurement: null,
  });
});

test('minutes are counted between two time columns', () => {
  const columns = [
    { id: 'a', label: 'Batched', kind: 'time' },
    { id: 'b', label: 'Placed', kind: 'time' },
    { id: 'c', label: 'Minutes', kind: 'minutes', from: 'a', to: 'b' },
  ];
  expect(savedItem({ table: { columns } }).table.columns).toHaveLength(3);
  expect(() => savedItem({ table: { columns: columns.slice(1) } })).toThrow(
    'needs two time columns',
  );
});

test('a template stored before plans had parties is read with none', () => {
  const stored = { name: 'Slab', revision: 'B', stages: [{ items: [{}] }] };
  expect(parseRecord(itpTemplateType, JSON.stringify(stored))).toStrictEqual({
    ...stored,
    documentNumber: '',
    parties: [],
    details: [],
  });
});
