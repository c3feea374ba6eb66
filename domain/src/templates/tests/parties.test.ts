import {
  buildTemplate,
  chosenWording,
  joinedTo,
  NO_CHOICES,
  planImport,
} from '..';
import { allAtOnce } from '../../records';
import { wordDocument, workbook } from './officeFiles';
import { csv, itemsOf, possibleHolds, read, terms } from './reading';

const ROWS = [
  ['1', 'Trench dug', 'As drawn', 'H', 'S', ''],
  ['2', 'Bedding placed', '75 mm deep', 'W', 'W', 'H'],
  ['3', 'Pipes laid', 'To grade', 'R', 'H', 'W'],
  ['4', 'Backfill placed', 'In layers', 'R', 'W', 'R'],
];

const drain = (builder, engineer) => [
  `Trench dug | Bedding placed [H] ${engineer}`,
  `Pipes laid [H] ${builder}`,
  'Backfill placed [W]',
];

const FIRMS = ['Standard Civil Works', 'Record Homes', 'Level Test Group'];
const TOP = ['No.', 'Activity', 'Acceptance criteria'];
const lines = rows => rows.map(row => row.join());
const down = { merge: 'continue' };

describe('party columns named after firms', () => {
  test.each(
    Object.entries({
      'in one row of headings': csv(...lines([[...TOP, ...FIRMS], ...ROWS])),
      'under a merged heading and a key, saved as CSV': csv(
        ...lines([
          [...TOP, 'Responsibility'],
          ['', '', '', 'Type of inspection H = Hold W = Witness'],
          ['', '', '', ...FIRMS],
          ...ROWS,
        ]),
      ),
      'under “Hold / witness points”, which is above the other headings':
        workbook({
          rows: [
            ['', '', '', 'Hold / witness points'],
            [...TOP, ...FIRMS],
            ...ROWS,
          ],
          merges: ['D1:F1'],
        }),
      'each over a code and a signature': workbook({
        rows: [
          [...TOP, ...FIRMS.flatMap(firm => [firm, ''])],
          ['', '', '', ...FIRMS.flatMap(() => ['Code', 'Sign'])],
          ...ROWS.map(row => [
            ...row.slice(0, 3),
            ...row.slice(3).flatMap(code => [code, '']),
          ]),
        ],
        merges: ['A1:A2', 'B1:B2', 'C1:C2', 'D1:E1', 'F1:G1', 'H1:I1'],
      }),
      'each over ticks for H, W and R': csv(
        ...lines([
          ['', '', '', ...FIRMS.flatMap(firm => [firm, '', ''])],
          [...TOP, ...FIRMS.flatMap(() => ['H', 'W', 'R'])],
          ...ROWS.map(row => [
            ...row.slice(0, 3),
            ...row
              .slice(3)
              .flatMap(code =>
                [...'HWR'].map(one => (one === code ? 'X' : '')),
              ),
          ]),
        ]),
      ),
      'with “sign-off” in each heading': csv(
        ...lines([[...TOP, ...FIRMS.map(firm => `${firm} sign-off`)], ...ROWS]),
      ),
      'with codes of the plan’s own': csv(
        'Key: 1 = Hold point; 2 = Witness point',
        ...lines([
          [...TOP, ...FIRMS],
          ...ROWS.map(row =>
            row.map(cell => ({ H: '1', W: '2' })[cell] ?? cell),
          ),
        ]),
      ),
      'over pages that Word ruled differently, with a title block between':
        wordDocument(
          [
            [
              ...TOP.map(text => ({ text, merge: 'restart' })),
              { text: 'Inspection by', span: 3 },
            ],
            [down, down, down, ...FIRMS],
            ROWS[0],
          ],
          'Page 2 of 3',
          [['Project', 'Depot', 'Lot', '', 'ITP No.', '7']],
          [ROWS[1], ROWS[2]].map(([no, text, ...rest]) => [
            no,
            { text, span: 2 },
            ...rest,
          ]),
          [ROWS[3]],
          [
            ['Drawing no.', 'Title', 'Rev', 'Date', 'By', 'Notes'],
            ['C-1', 'Long section', 'B', '', '', ''],
          ],
        ),
      'over sheets, as a PDF converts': workbook(
        { name: 'Table 1', rows: [[...TOP, ...FIRMS], ROWS[0]] },
        { name: 'Table 2', rows: ROWS.slice(1) },
      ),
      'with only the main headings repeated': csv(
        ...lines([
          [...TOP, 'Inspection type'],
          ['', '', '', ...FIRMS],
          ROWS[0],
          [...TOP, 'Inspection type'],
          ...ROWS.slice(1),
        ]),
      ),
    }),
  )('%s', (_, bytes) => {
    const imported = read(bytes);
    expect(imported.parties.map(party => party.name)).toEqual(FIRMS);
    expect(terms(imported)).toEqual(drain(FIRMS[1], FIRMS[2]));
    expect(possibleHolds(imported)).toEqual([]);
  });
});

test.each([
  ['分包商', '总包', '监理'],
  ['3D Civil', 'A1 Builders', 'Party 3'],
])('parties may be called %s, %s and %s', (...names) => {
  expect(terms(read(csv(...lines([[...TOP, ...names], ...ROWS]))))).toEqual(
    drain(names[1], names[2]),
  );
});

test('a table carries on even if its first row is all words that headings have', () => {
  const imported = read(
    wordDocument(
      [
        ['Activity', 'Specification', 'Records', 'Sub', 'Builder'],
        ['Set out', 'C-1', 'Survey', 'W', 'R'],
      ],
      [['Final Inspection', 'Drawings', 'Checklist', 'Witness', 'Hold']],
    ),
  );
  expect(terms(imported)).toEqual(['Set out | Final Inspection [H] Builder']);
});

test('a party with no codes at all still does the work, and one that only reviews is kept', () => {
  const imported = read(
    csv(
      'Activity,Subcontractor,Builder,Client',
      'Forms set,,H,R',
      'Poured,,S,R',
    ),
  );
  expect(imported.parties.map(party => party.name)).toEqual([
    'Subcontractor',
    'Builder',
    'Client',
  ]);
  expect(terms(imported)).toEqual(['Forms set [H] Builder', 'Poured']);
});

test.each([
  ['the only party column', 'Item,Engineer', 'Steel tied,H', 'Poured,'],
  [
    'the first party column',
    'Item,Engineer,Concreter',
    'Steel tied,H,H',
    'Poured,,S',
  ],
  [
    'named beside the code',
    'Item,Point',
    'Steel tied,H (Engineer)',
    'Poured,S',
  ],
  [
    'named after a dash',
    'Item,Type',
    'Steel tied,Hold point – engineer',
    'Poured,',
  ],
  [
    'on a line of the cell',
    'Item,H/W',
    'Steel tied,"Builder: W\nEngineer: H"',
    'Poured,',
  ],
  [
    'in the Hold point column',
    'Item,Hold point',
    'Steel tied,Engineer',
    'Poured,No',
  ],
  [
    'under Released by',
    'Item,Point,Released by',
    'Steel tied,H,Engineer',
    'Poured,S,Foreman',
  ],
  [
    'responsible for the hold',
    'Item,Point,Responsibility',
    'Steel tied,HP,Site engineer / Engineer',
    'Poured,S,Engineer',
  ],
  [
    'the code is in full-width letters',
    'Item,Engineer',
    'Steel tied,Ｈ',
    'Poured,',
  ],
  [
    'the column also has words',
    'Item,Sub,Engineer',
    'Steel tied,Foreman to check,H',
    'Poured,S,If asked',
  ],
  [
    'under an item that is the hold',
    'No,Item,Yes',
    'HP1,Steel tied',
    'Engineer,Name / sign / date:',
    '2,Poured',
  ],
  [
    'the Stage column is empty',
    'Stage,Item,Sub,Engineer',
    ',Steel tied,H,H',
    ',Poured,S,',
  ],
  [
    'under a hold-point line',
    'Item,Yes,No',
    'Steel tied',
    'HOLD POINT',
    'Engineer: ____,,Date: ____',
    'Poured',
  ],
  [
    'in a table of signers',
    'Item,Yes,No',
    'Steel tied',
    'HOLD POINT',
    'Name,Signature,Date',
    'Engineer',
    'Stage 2: Pour',
    'Poured',
  ],
])('the engineer must sign when %s', (_, ...rows) => {
  expect(terms(read(csv(...rows)))).toEqual([
    'Steel tied [H] Engineer',
    'Poured',
  ]);
});

test('names under a hold-point paragraph sign it, and those at the foot of the plan do not', () => {
  const list = text => [
    ['Check', 'Yes', 'No'],
    [text, '☐', '☐'],
  ];
  const imported = read(
    wordDocument(
      list('Steel tied'),
      'HOLD POINT: do not pour until signed',
      'Certifier: ________ Date: ______',
      list('Poured'),
      'Client: ________',
    ),
  );
  expect(terms(imported)).toEqual(['Steel tied [H] Certifier', 'Poured']);
});

test('a Stage column’s stages stand, held or not', () => {
  const imported = read(
    csv(
      'Stage,Item,Concreter,Engineer',
      'Pre-pour,Steel tied,H,H',
      ',Swept,S,',
    ),
  );
  expect(terms(imported)).toEqual(['Steel tied | Swept [H] Engineer']);
});

test.each([
  [
    'a code that we do not know',
    ['Item,Point', 'Steel tied,AP', 'Poured,W'],
    'Steel tied · AP',
  ],
  [
    'a column that we do not read',
    [
      'Item,Criteria,Comments',
      'Steel tied,As drawn,HP',
      'Poured,Level,Wet day',
    ],
    'Steel tied · As drawn · HP',
  ],
  [
    'words in the criteria',
    ['Item,Criteria', 'Steel tied,This is a hold point for the council'],
    'Steel tied · This is a hold point for the council',
  ],
  [
    'a title with no items',
    ['No,Item,Point', '1,Poured,S', 'Handover (hold point)'],
    'Handover (hold point)',
  ],
  [
    'a line above the headings',
    ['HOLD POINT: permit first', 'Item,Criteria', 'Dug,As drawn'],
    'HOLD POINT: permit first',
  ],
])('a hold point that may be lost to %s is said', (_, rows, text) => {
  expect(possibleHolds(read(csv(...rows)))).toEqual([text]);
});

test('a code that the key explains is no possible hold', () => {
  const rows = ['Item,Builder,Client', 'Dug,X,W', 'Filled,W,R'];
  expect(possibleHolds(read(csv(...rows)))).toHaveLength(1);
  expect(possibleHolds(read(csv('X = Self inspection', ...rows)))).toEqual([]);
});

test('a hidden sheet’s hold points are said, and a key, a definition or a high risk is none', () => {
  const rows = [
    ['Hold point: a point beyond which work must not go on'],
    ['Item', 'Risk', 'Point'],
    ['Dug', 'H', 'S'],
    ['H', 'Hold point'],
  ];
  const old = {
    state: 'hidden',
    rows: [
      ['Item', 'Point'],
      ['Shored', 'H'],
    ],
  };
  const imported = read(workbook({ name: 'ITP', rows }, old));
  expect(terms(imported)).toEqual(['Dug']);
  expect(possibleHolds(imported)).toEqual(['Shored · H']);
});

describe('the preview’s choices', () => {
  const plan = allAtOnce(
    planImport('file', csv(...lines([[...TOP, ...FIRMS], ...ROWS]))),
  );
  const imported = allAtOnce(buildTemplate(plan));
  const ids = itemsOf(imported).map(item => item.id);
  const chosen = more => chosenWording(imported, { ...NO_CHOICES, ...more });

  test('we do not countersign our own stage', () => {
    expect(terms(chosen({ us: FIRMS[1] })).slice(0, 2)).toEqual([
      `Trench dug | Bedding placed [H] ${FIRMS[2]}`,
      'Pipes laid [H]',
    ]);
  });

  test('another party may do the work', () => {
    expect(
      terms(allAtOnce(buildTemplate({ ...plan, worker: FIRMS[1] }))),
    ).toEqual([
      `Trench dug [H] ${FIRMS[0]}`,
      `Bedding placed [H] ${FIRMS[2]}`,
      'Pipes laid | Backfill placed [H]',
    ]);
  });

  test('a hold goes with its item when stages are joined and split', () => {
    expect(
      terms(chosen({ starts: { [ids[1]]: true, [ids[2]]: false } })),
    ).toEqual([
      'Trench dug [H]',
      `Bedding placed | Pipes laid [H] ${FIRMS[1]}, ${FIRMS[2]}`,
      'Backfill placed [W]',
    ]);
  });

  test('joining a hold to a stage that was made standard keeps the hold', () => {
    const plain = read(csv('Item,Point', 'Dug,H', 'Shored,H'));
    const choices = { ...NO_CHOICES, points: { [plain.stages[0].id]: 'none' } };
    const joined = joinedTo(choices, ...chosenWording(plain, choices).stages);
    expect(terms(chosenWording(plain, joined))).toEqual(['Dug | Shored [H]']);
  });

  test('a party’s hold cannot be chosen away, and one that names nobody can', () => {
    const none = ({ stages }) => ({ points: { [stages[0].id]: 'none' } });
    expect(terms(chosen(none(imported)))).toEqual(terms(imported));
    const plain = read(csv('Item,Point', 'Dug,H'));
    expect(
      terms(chosenWording(plain, { ...NO_CHOICES, ...none(plain) })),
    ).toEqual(['Dug']);
  });
});

test('a geotech engineer is one party', () => {
  const plan = read(
    csv('Check,Hold point,Released by', 'Subgrade,Yes,Geotech engineer'),
  );
  expect(terms(plan)).toEqual(['Subgrade [H] Geotech engineer']);
});

test.each(['〃', '""""', 'Ditto'])(
  'a ditto mark, %s, repeats the hold above it',
  mark => {
    const plan = read(
      csv(
        'No.,Activity,Contractor,Engineer',
        '1,Trench dug,W,H',
        `2,Bedding placed,W,${mark}`,
        '3,Pipes laid,W,W',
        `4,Backfill placed,W,${mark}`,
      ),
    );
    expect(terms(plan)).toEqual([
      'Trench dug [H] Engineer',
      'Bedding placed [H] Engineer',
      'Pipes laid | Backfill placed [W]',
    ]);
  },
);
