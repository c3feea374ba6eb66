import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import {
  blankPlan,
  copyOfStage,
  importTemplate,
  movedTo,
  STARTER_TEMPLATES,
  templateChanges,
  withPoint,
} from '..';
import { Refusal } from '../../errors';
import { stagesField } from '../../itp';
import { wordDocument, workbook } from './officeFiles';

const SEEDED = { seed: 4, numRuns: 150 };

const problemWith = stages => stagesField.is.schema.validate(stages).error;

const phrase = fc
  .array(
    fc.constantFrom(
      'steel',
      'a, b',
      'c; d',
      '5" pipe',
      '±5 °C',
      '<b>&amp;',
      '钢筋',
      'check',
      'no',
      '=1',
      'x|y',
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(words => `Slab ${words.join(' ')}`);

const plan = fc.array(
  fc.array(
    fc.record({
      text: phrase,
      criteria: fc.oneof(fc.constant(''), phrase),
      photoRequired: fc.boolean(),
      code: fc.constantFrom('', 'S', 'R', 'W', 'wp', 'H', 'Hold point'),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  { minLength: 1, maxLength: 4 },
);

const SAVERS = [
  ...[',', ';', '\t'].map(
    delimiter => rows => strToU8(Papa.unparse(rows, { delimiter })),
  ),
  rows => workbook({ rows }),
  rows => wordDocument(rows),
];

test('a plan reads the same in any format, column order and way of showing stages', () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  const style = fc.constantFrom('every row', 'first row', 'own row');
  fc.assert(
    fc.property(
      plan,
      order,
      style,
      fc.constantFrom(...SAVERS),
      fc.boolean(),
      (stages, columns, shown, save, titled) => {
        const rows = [
          ['Stage', 'Item', 'Acceptance criteria', 'Photo', 'Point'],
          ...stages.flatMap((items, at) => [
            ...(shown === 'own row' ? [[`Level ${at}`, '', '', '', '']] : []),
            ...items.map((item, row) => [
              shown === 'every row' || (shown === 'first row' && row === 0)
                ? `Level ${at}`
                : '',
              item.text,
              item.criteria,
              item.photoRequired ? 'Yes' : '',
              item.code,
            ]),
          ]),
        ].map(row => columns.map(at => row[at]));
        const above = titled ? [['Slab, stage 2; ITP'], ['']] : [];
        expect(
          importTemplate('file', save([...above, ...rows])).stages,
        ).toMatchObject(
          stages.map((items, at) => {
            const holdPoint = items.some(item => /^h/i.test(item.code));
            return {
              title: `Level ${at}`,
              holdPoint,
              witnessPoint:
                !holdPoint && items.some(item => /^w/i.test(item.code)),
              items: items.map(({ code, ...item }) => item),
            };
          }),
        );
      },
    ),
    SEEDED,
  );
});

test('any table gives a template that can be saved, or a refusal', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      '',
      'Stage',
      'Item',
      'Criteria',
      'Min',
      'H',
      '1',
      '1.1',
      'Signed',
      'HOLD POINT',
      '"',
      'A.',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { maxLength: 5 })),
      fc.constantFrom(
        ['No', 'Stage', 'Item', 'Point'],
        ['Check', 'Criteria'],
        [],
      ),
      fc.constantFrom(...SAVERS),
      (rows, headings, save) => {
        let stages;
        try {
          ({ stages } = importTemplate('file', save([headings, ...rows])));
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
          return;
        }
        expect(problemWith(stages)).toBeUndefined();
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

test('moving a row puts it where it was sent, and keeps the order of the rest', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(), { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (rows, a, b) => {
        const [from, to] = [a % rows.length, b % rows.length];
        const moved = movedTo(rows, from, to);
        const others = list => list.filter(row => row !== rows[from]);
        expect([moved[to], others(moved)]).toEqual([rows[from], others(rows)]);
      },
    ),
    SEEDED,
  );
});

test.each(STARTER_TEMPLATES)(
  'the $name starter can be saved, and invents no numbers',
  starter => {
    const stages = starter.wording().stages;
    expect(
      problemWith([...stages, ...stages.map(copyOfStage)]),
    ).toBeUndefined();
    expect(
      JSON.stringify(stages, (key, value) =>
        ['id', 'laterDays'].includes(key) ? '' : value,
      ),
    ).not.toMatch(/\d/);
  },
);

test('a version lists what it changed', () => {
  const [first, second, third] = STARTER_TEMPLATES[0].wording().stages;
  const [located, boundaries] = first.items;
  const edited = {
    ...withPoint(first, 'hold'),
    items: [{ ...boundaries, photoRequired: true }, located],
  };
  expect(
    templateChanges(
      { ...blankPlan(), name: 'A', stages: [first, second] },
      { ...blankPlan(), name: 'B', stages: [edited, third] },
    ),
  ).toEqual([
    'Renamed from “A”',
    'Set-out: is now a hold point',
    'Set-out: changed the photo requirement of “Boundaries and datum confirmed”',
    'Set-out: removed “Footings set out”',
    'Set-out: items reordered',
    'Added the stage “Pre-pour”',
    'Removed the stage “Excavation”',
  ]);
});
