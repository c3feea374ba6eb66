import fc from 'fast-check';
import {
  clientCopyOf,
  clientLines,
  lineOfDay,
  newId,
  phoneRemover,
  saysNothing,
} from '../..';

const SEEDED = { seed: 23, numRuns: 200 };
const NOTHING = { subjects: new Set() };
const AT = '2027-01-06T01:00:00.000Z';

const line = (kind, recordId, detail, more) =>
  lineOfDay(recordId, {
    key: `${kind}/${recordId}`,
    table: kind,
    kind,
    title: kind,
    detail,
    at: AT,
    ...more,
  });

const signoff = (entries, more) => ({
  id: newId(),
  signedAt: AT,
  follows: [],
  removals: [],
  facts: [],
  entries,
  ...more,
});

const copyOf = (one, earlier = [], withheld = NOTHING) =>
  clientCopyOf(one, earlier, withheld, AT);

test('a kind of line, or a part of one, that is not listed does not go', () => {
  const lines = ['signedIn', 'inducted', 'newKind', 'constructor', 'delay'].map(
    kind => line(kind, kind, 'Words', { newPart: 'Secret' }),
  );
  const gone = clientLines(lines, NOTHING);
  expect(gone.map(one => one.kind)).toEqual(['delay']);
  expect(JSON.stringify(gone)).not.toContain('Secret');
});

test('an incident gives its type and time only', () => {
  const incident = line('incident', 'a', 'Secret', {
    title: 'Incident: Injury',
    byName: 'Secret',
    changedByName: 'Secret',
    photoIds: ['Secret'],
  });
  const [gone] = clientLines([incident], NOTHING);
  expect(gone).toMatchObject({ title: 'Incident: Injury', at: AT });
  expect(JSON.stringify(gone)).not.toContain('Secret');
});

test('an internal photo stays out, though another entry shows it', () => {
  const entries = [
    line('defectRaised', 'a', 'Crack', { photoIds: ['shared'] }),
    line('stageSigned', 'b', 'Slab', { photoIds: ['shared', 'own'] }),
  ];
  const copy = copyOf(signoff(entries, { internal: ['a'] }));
  expect(copy.entries.flatMap(one => one.photoIds)).toEqual(['own']);
});

test('an internal crew’s words stay out once they have become its firm’s work', () => {
  const work = lineOfDay('day', {
    key: 'work/row',
    kind: 'work',
    title: 'Work',
    detail: 'Secret',
  });
  expect(clientLines([work], { subjects: new Set(['day/row']) })).toEqual([]);
});

test('an addendum of internal changes alone says nothing', () => {
  const first = signoff([line('delay', 'a', 'Rain')]);
  const second = signoff([...first.entries, line('note', 'b', 'Secret')], {
    follows: [first.id],
    internal: ['b'],
  });
  expect(saysNothing(copyOf(second, [first]))).toBe(true);
});

test('no copy holds the words of a version that was internal when it was signed, or is now', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const some = fc.subarray(ids);
  const versions = fc.record({ held: some, internal: some });
  fc.assert(
    fc.property(versions, versions, some, (one, two, now) => {
      const [first, second] = [one, two].map(({ held, internal }, round) =>
        signoff(
          held.map(id => line('delivery', id, `<${id}${round}>`)),
          { internal },
        ),
      );
      second.follows = [first.id];
      const withheld = { subjects: new Set(now) };
      const day = JSON.stringify(copyOf(first, [], withheld));
      const addendum = JSON.stringify(copyOf(second, [first], withheld));
      for (const id of ids) {
        const goes = ({ held, internal }) =>
          held.includes(id) && !internal.includes(id) && !now.includes(id);
        expect(day.includes(`<${id}0>`)).toBe(goes(one));
        expect(addendum.includes(`<${id}1>`)).toBe(goes(two));
        expect(addendum.includes(`<${id}0>`)).toBe(
          goes(one) && !two.internal.includes(id),
        );
      }
    }),
    SEEDED,
  );
});

describe('a worker’s phone number', () => {
  const remove = phoneRemover(['0412 345 678', '(02) 9555 1234 or 555-0100']);

  test.each([
    ['Ring 0412345678.', 'Ring [phone number].'],
    ['+61 412 345 678 7:30 am', '[phone number] 7:30 am'],
    ['+61 (0)412-345-678', '[phone number]'],
    ['9555 1234, 555 0100', '[phone number], [phone number]'],
    ['0412 345 678 02 9555 1234', '[phone number][phone number]'],
    ['Docket 0412 345 679, 2027-01-06', 'Docket 0412 345 679, 2027-01-06'],
  ])('%s', (text, cleaned) => expect(remove(text)).toBe(cleaned));

  test('is taken out however it is spaced', () => {
    const gap = fc.constantFrom('', ' ', '-', '.', ' - ', '\u00a0');
    fc.assert(
      fc.property(fc.array(gap, { minLength: 9, maxLength: 9 }), gaps => {
        const typed = [...'0412345678']
          .map((digit, at) => digit + (gaps[at] ?? ''))
          .join('');
        expect(remove(`Call ${typed} today`)).toBe('Call [phone number] today');
      }),
      SEEDED,
    );
  });
});
