import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { itpTemplateType, stagesField } from '../../itp';
import { wordDocument, workbook } from './officeFiles';
import { itemsOf, read } from './reading';

const FIRMS = ['Sample Walls', 'Sample Builders', 'Sample Consulting'];

/** Words that a heading, a note or a signature block might also have. */
const ACTIVITIES = [
  'Footing trench dug',
  'Final Inspection',
  'Engineer sign-off',
  'Date',
  'Total',
  'Notes',
  'Test',
  'Drawings',
  'CURING',
  'Hold-down bolts tight',
  '钢筋 tied',
];

const code = fc.constantFrom('', '', 'S', 'R', 'W', 'H', 'H, R', 'HP');

const activity = fc.record({
  text: fc.constantFrom(...ACTIVITIES),
  criteria: fc.constantFrom('As drawn', 'Specification', '150 mm ± 15', ''),
  codes: fc.tuple(fc.constantFrom('S', 'R', 'W', 'H'), code, code),
  /** What comes before its row. */
  before: fc.subarray(['page', 'section', 'blank', 'note']),
  /** Its criteria go on in a second row, under merged cells. */
  merged: fc.boolean(),
});

const layout = fc.record({
  format: fc.constantFrom('docx', 'xlsx', 'csv'),
  headingRows: fc.constantFrom(1, 2, 3),
  numbered: fc.boolean(),
  repeatHeadings: fc.boolean(),
  spareColumns: fc.subarray(['Comments', 'Initials']),
  margin: fc.boolean(),
  padding: fc.subarray(['title', 'details', 'documents', 'signatures']),
});

const DOWN = { merge: 'continue' };
const restart = text => ({ text, merge: 'restart' });

function headingsOf({ headingRows, numbered, spareColumns }) {
  const left = [
    ...(numbered ? ['No.'] : []),
    'Activity',
    'Acceptance criteria',
  ];
  if (headingRows === 1) {
    return [[...left, ...FIRMS, ...spareColumns]];
  }
  const under = cells => [
    ...left.map(() => DOWN),
    ...cells,
    ...spareColumns.map(() => DOWN),
  ];
  return [
    [
      ...left.map(restart),
      { text: 'Inspection by', span: 3 },
      ...spareColumns.map(restart),
    ],
    ...(headingRows === 3
      ? [under([{ text: 'H = Hold W = Witness', span: 3 }])]
      : []),
    under(FIRMS),
  ];
}

/** The plan as Word tables, one a page. */
function tablesOf(activities, how) {
  const headings = headingsOf(how);
  const spare = how.spareColumns.map(() => '');
  const width = Number(how.numbered) + 5 + spare.length;
  const pages = [[...headings]];
  activities.forEach(({ text, criteria, codes, before, merged }, at) => {
    if (before.includes('page') && at > 0) {
      pages.push(how.repeatHeadings ? [...headings] : []);
    }
    const lead = [...(how.numbered ? [`${at + 1}`] : []), text];
    pages
      .at(-1)
      .push(
        ...[
          before.includes('section') && [
            { text: `PART ${at} WORKS`, span: width },
          ],
          before.includes('blank') && Array(width).fill(''),
          before.includes('note') && [
            { text: 'Note: give notice.', span: width },
          ],
          [
            ...lead.map(restart),
            criteria,
            ...(merged ? ['S', '', ''] : codes),
            ...spare,
          ],
          merged && [
            ...lead.map(() => DOWN),
            'No loose spoil',
            ...codes,
            ...spare,
          ],
        ].filter(Boolean),
      );
  });
  const pad = (name, rows) => (how.padding.includes(name) ? [rows] : []);
  return [
    ...pad('title', [[{ text: 'Inspection and test plan', span: 4 }]]),
    ...pad('details', [
      ['Project', 'Depot', 'Activity', 'Walls'],
      ['Lot', '', 'Mix', ''],
    ]),
    ...pad('documents', [
      ['Drawing number', 'Description', 'Checklist reference'],
      ['C-410', 'Wall sections', 'CL-1'],
    ]),
    ...pages,
    ...pad('signatures', [
      ['Name', 'Signature', 'Date'],
      ['Supervisor', '', ''],
    ]),
  ];
}

const letter = at => String.fromCharCode(65 + at);

/** The same tables down one sheet, with their merges. */
function sheetOf(tables, margin) {
  const [rows, merges] = [[], []];
  const tops = [];
  for (const cells of tables.flatMap(table => [...table, []])) {
    const row = margin ? [''] : [];
    for (const cell of cells) {
      const {
        text = '',
        span = 1,
        merge,
      } = typeof cell === 'string' ? { text: cell } : cell;
      const [column, number] = [row.length, rows.length + 1];
      if (merge === 'continue') {
        tops[column].to = `${letter(column)}${number}`;
      } else {
        tops[column] = {
          from: `${letter(column)}${number}`,
          to: span > 1 && `${letter(column + span - 1)}${number}`,
        };
        merges.push(tops[column]);
      }
      row.push(text, ...Array(span - 1).fill(''));
    }
    rows.push(row);
  }
  return {
    rows,
    merges: merges.filter(one => one.to).map(({ from, to }) => `${from}:${to}`),
  };
}

const SAVE = {
  docx: tables => wordDocument(...tables),
  xlsx: (tables, margin) => workbook(sheetOf(tables, margin)),
  csv: (tables, margin) => strToU8(Papa.unparse(sheetOf(tables, margin).rows)),
};

test('however a plan is split, merged and padded, every activity and hold point is found', () => {
  fc.assert(
    fc.property(
      fc.array(activity, { minLength: 2, maxLength: 7 }),
      layout,
      (activities, how) => {
        const imported = read(
          SAVE[how.format](tablesOf(activities, how), how.margin),
        );
        const items = itemsOf(imported);
        expect(items.map(item => item.text)).toEqual(
          activities.map(one => one.text),
        );
        activities.forEach(({ codes }, at) => {
          const holders = FIRMS.filter((_, party) =>
            codes[party].includes('H'),
          );
          const stage = imported.stages.find(one =>
            one.items.includes(items[at]),
          );
          const held = (items[at].points ?? []).filter(point =>
            point.codes.includes('H'),
          );
          expect(held.map(point => point.party).sort()).toEqual(
            [...holders].sort(),
          );
          expect(stage.holdPoint || holders.length === 0).toBe(true);
          const outside = holders.filter(name => name !== FIRMS[0]);
          if (outside.length > 0) {
            expect(stage.items.at(-1)).toBe(items[at]);
            expect(stage.countersigners).toEqual(outside);
          }
        });
        expect(
          stagesField.is.schema.validate(imported.stages).error,
        ).toBeUndefined();
      },
    ),
    { seed: 16, numRuns: 100 },
  );
});

test('whatever is under the headings, no row’s item goes unsaid, and the template can be saved', () => {
  const cell = fc.constantFrom(
    ...[
      '',
      '',
      '',
      'H',
      'W',
      'HP1',
      '1',
      '1.1',
      'A',
      'FALSE',
      'Date:',
      'Engineer',
      'Total',
    ],
    ...[
      'Item',
      'Criteria',
      'Hold point',
      'Slump (mm)',
      'Time',
      'Notes',
      'Signature',
      '____',
    ],
  );
  const row = fc.record({
    cells: fc.array(cell, { minLength: 4, maxLength: 4 }),
    marked: fc.boolean(),
    breaks: fc.boolean(),
  });
  const headings = fc.constantFrom(
    ['No', 'Item', 'Criteria', 'Point', 'Notes'],
    ['Stage', 'Activity', 'Criteria', 'Sub', 'Client'],
  );
  fc.assert(
    fc.property(
      headings,
      fc.array(row, { maxLength: 6 }),
      fc.constantFrom('docx', 'csv'),
      (top, rows, format) => {
        const tables = [[top, ['1', 'Trench dug', 'As drawn', 'W', 'S']]];
        const marks = rows.flatMap(
          ({ cells: [first, ...rest], marked, breaks }, at) => {
            const mark = marked ? `Pier ${letter(at)} bored` : '';
            tables.push(...(breaks ? [[]] : []));
            tables.at(-1).push([first, mark, ...rest]);
            return mark || [];
          },
        );
        const { suggestions, leftOut, columnsLeftOut, doubts, ...wording } =
          read(SAVE[format](tables, false));
        // Under other headings, the whole column may be named as left out.
        const whole = columnsLeftOut.some(column =>
          /Column B|Pier/.test(column.text),
        );
        const said = JSON.stringify([wording, leftOut, whole && marks]);
        expect(marks.filter(mark => !said.includes(mark))).toEqual([]);
        expect(
          itpTemplateType.schemas.create.validate(wording).error,
        ).toBeUndefined();
      },
    ),
    { seed: 16, numRuns: 200 },
  );
});
