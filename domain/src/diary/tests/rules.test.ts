import fc from 'fast-check';
import {
  addendaOf,
  datesOfRange,
  delayTotals,
  diaryMatcher,
  foldRuns,
  lineOfDay,
  minutesCovered,
  searchableText,
} from '..';
import { notInDiary } from '../../records';
import { RECORD_TYPES } from '../../registry';
import { siteDaysSpan } from '../../time';

const SEEDED = { seed: 6, numRuns: 300 };

const minute = count =>
  new Date(Date.UTC(2027, 0, 5, 13) + count * 60_000).toISOString();

const line = (key, detail = '', more = {}) =>
  lineOfDay('day', { key, kind: 'note', title: key, detail, ...more });

test('every record type declares diary entries, unless it is known to record nothing that happens on site', () => {
  const silent = RECORD_TYPES.filter(type => type.diary === notInDiary);
  const settings = [
    'company',
    'contract',
    'recipient',
    'location',
    'member',
    'project',
    'induction',
    'inductionWording',
  ];
  const templates = [
    'formTemplate',
    'itpMove',
    'itpTemplate',
    'itpTemplateVersion',
    'walkTemplate',
  ];
  const bookkeeping = [
    'clientCopy',
    'conflict',
    'dispatch',
    'internalMark',
    'mail',
    'file',
    'inductionPass',
    'itpSummary',
    'missingPhotos',
    'restoration',
    'seal',
    'spelling',
    'stageCheck',
  ];
  const known = [
    ...settings,
    ...templates,
    ...bookkeeping,
    'diaryDay',
    'diarySignoff',
  ];
  expect(
    silent.map(type => type.table).filter(table => !known.includes(table)),
  ).toEqual([]);
});

test('time covered is the count of minutes that lie in any span', () => {
  const stretch = fc.tuple(fc.nat(300), fc.nat(120));
  fc.assert(
    fc.property(fc.array(stretch), stretch, (stretches, [start, length]) => {
      const spanOf = ([from, minutes]) => ({
        from: minute(from),
        until: minute(from + minutes),
      });
      const covered = new Set(
        stretches.flatMap(([from, minutes]) =>
          Array.from({ length: minutes }, (_, i) => from + i),
        ),
      );
      const spans = stretches.map(spanOf);
      expect(minutesCovered(spans)).toBe(covered.size);
      expect(minutesCovered(spans, spanOf([start, length]))).toBe(
        [...covered].filter(one => one >= start && one < start + length).length,
      );
    }),
    SEEDED,
  );
});

test('delay totals count overlaps once, and split a night between its days', () => {
  const delay = (cause, from, to) => ({
    cause,
    from: minute(from * 60),
    to: minute(to * 60),
  });
  const night = delay('rain', 22, 26);
  const day = (date, delays) => ({
    span: siteDaysSpan(date, date, 'Australia/Sydney'),
    delays,
  });
  const days = [
    day('2027-01-06', [
      delay('rain', 8, 11),
      delay('rain', 10, 12),
      delay('wind', 11, 13),
      night,
    ]),
    day('2027-01-07', [night]),
  ];
  expect(delayTotals(days)).toEqual({
    byCause: [
      { cause: 'rain', minutes: 8 * 60, days: 2 },
      { cause: 'wind', minutes: 2 * 60, days: 1 },
    ],
    all: { minutes: 9 * 60, days: 2 },
  });
  expect(delayTotals(days.slice(1)).all.minutes).toBe(2 * 60);
});

test('the last signed state and its addenda always make up the day as it stands', () => {
  const state = fc.dictionary(
    fc.constantFrom('a', 'b', 'c', 'd'),
    fc.constantFrom('x', 'y'),
    { noNullPrototype: true },
  );
  const dayOf = details => ({
    facts: [],
    entries: Object.entries(details).map(([key, text]) => line(key, text)),
  });
  fc.assert(
    fc.property(fc.array(state, { minLength: 1 }), state, (signed, now) => {
      const signoffs = signed.map((details, index) => ({
        ...dayOf(details),
        id: String(index),
        // A wrong clock must not decide which sign-off is the latest.
        signedAt: minute(-index),
        follows: Object.keys(signed.slice(0, index)),
      }));
      const rebuilt = { ...signed.at(-1) };
      for (const addendum of addendaOf(dayOf(now), signoffs)) {
        const { key, detail } = addendum.line;
        expect(addendum.change === 'added').toBe(!(key in rebuilt));
        if (addendum.change === 'removed') {
          delete rebuilt[key];
        } else {
          expect(rebuilt[key]).not.toBe(detail);
          rebuilt[key] = detail;
        }
      }
      expect(rebuilt).toEqual(now);
    }),
    SEEDED,
  );
});

describe('folding', () => {
  const foldingOf = kind =>
    ({
      signedIn: { many: 'signed in' },
      inducted: { many: 'inducted', foldsWith: 'signedIn' },
      stage: { many: 'stages signed' },
    })[kind];
  const linesOf = rows =>
    rows.map(([kind, detail], index) => line(`${index}`, detail, { kind }));

  test('a run says how many of what, and short runs and notes stay as they are', () => {
    const rows = foldRuns(
      linesOf([
        ['inducted', 'Steel'],
        ['signedIn', 'Steel'],
        ['signedIn', 'Concreters'],
        ['signedIn', 'Concreters'],
        ['stage'],
        ['stage'],
        ['note'],
        ['note'],
        ['note'],
      ]),
      foldingOf,
    );
    expect(rows).toHaveLength(6);
    expect(rows[0]).toMatchObject({
      kind: 'signedIn',
      title: '3 signed in, 1 inducted',
      detail: 'Concreters\u00a0(2) · Steel',
    });
  });

  test('it loses no entry and keeps their order', () => {
    const kinds = fc.constantFrom('signedIn', 'inducted', 'stage', 'note');
    fc.assert(
      fc.property(fc.array(fc.tuple(kinds), { maxLength: 30 }), rows => {
        const lines = linesOf(rows);
        expect(
          foldRuns(lines, foldingOf).flatMap(row => row.entries ?? row),
        ).toEqual(lines);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['CAFE  n32', true],
  ["o'brien m3", true],
  ['50%', true],
  ['café steel', false],
  ['.*', false],
  ['  ', false],
])('searching for "%s" finds the entry: %s', (query, found) => {
  const text = searchableText(line('Café O’Brien', '7.2 m³ N32, 50% left'));
  expect(diaryMatcher(query)(text)).toBe(found);
});

test('a range holds both its ends, and is refused backwards or past its limit', () => {
  const range = (first, last) => datesOfRange({ report: 'diary', first, last });
  expect(range('2028-02-28', '2028-03-01')).toHaveLength(3);
  expect(range('2027-01-01', '2027-04-03')).toHaveLength(93);
  expect(() => range('2027-01-01', '2027-04-04')).toThrow('93 days');
  expect(() => range('2027-01-02', '2027-01-01')).toThrow('before the first');
});
