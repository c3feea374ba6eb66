import { strToU8, unzipSync, zipSync } from 'fflate';
import { chosenWording, NO_CHOICES } from '..';
import { limitsInText } from '../import/limitsInText';
import { wordDocument, workbook } from './officeFiles';
import { csv, itemsOf, read, terms } from './reading';

const STEEL = ['Steel tied [H]', 'Poured'];
const BODY = ['1,Steel tied,As drawn,H', '2,Poured,Level,'];

test.each([
  [
    'Chinese after English',
    ['No. 序号,Item 检查项目,Acceptance criteria 验收标准,H/W 控制点'],
  ],
  [
    'Vietnamese first',
    [
      'STT / No.,Hạng mục kiểm tra / Item,Tiêu chí / Acceptance criteria,Điểm dừng / Point',
    ],
  ],
  [
    'French on a second line',
    [
      'No,"Point de contrôle\nCheck","Critère d’acceptation\nAcceptance criteria","Point d’arrêt\nHold point"',
    ],
  ],
  [
    'Indonesian in brackets',
    ['No,Activity (Kegiatan),Criteria (Kriteria penerimaan),Type (Jenis)'],
  ],
  [
    'a second row in Korean',
    ['No.,Item,Criteria,Point', '번호,검사 항목,기준,구분'],
  ],
  [
    'a second row in Spanish',
    ['No.,Item,Criteria,Point', 'Núm.,Actividad,Criterio,Punto'],
  ],
  [
    'a first row in Arabic',
    ['رقم,البند,المعايير,النقطة', 'No.,Item,Criteria,Point'],
  ],
])('headings in two languages: %s', (_, headings) => {
  const imported = read(csv(...headings, ...BODY));
  expect(terms(imported)).toEqual(STEEL);
  expect(itemsOf(imported)[0].criteria).toBe('As drawn');
});

test.each([
  'Inspection',
  'Check',
  'Acceptable',
  'Reference',
  'Record',
  'Stage complete',
  'Type',
  'Method',
  'Engineer',
])(
  'TRUE and FALSE under “%s” are answers, and the column is named as left out',
  heading => {
    const rows = [
      [heading, 'Description', 'Hold point'],
      [false, 'Stage 1: Slab', false],
      [true, 'Steel tied', true],
      [false, 'Poured', false],
      [false, '', false],
    ];
    const imported = read(workbook({ rows }));
    expect(terms(imported)).toEqual(STEEL);
    expect(imported.stages[0].title).toBe('Slab');
    expect(JSON.stringify(imported.stages)).not.toMatch(/TRUE|FALSE/);
    expect(imported.columnsLeftOut).toMatchObject([{ text: heading }]);
  },
);

const HEADINGS = 'No,Item,Criteria,Point';
const NOTES = Array.from({ length: 150 }, (_, at) => `Clause ${at} applies`);

test.each([
  [
    'beside a logo and a number',
    ['Sample Builders,Slab ITP,,Page 1', HEADINGS, ...BODY],
  ],
  [
    'once for each merged column',
    ['Slab ITP,Slab ITP,Slab ITP,Slab ITP', HEADINGS, ...BODY],
  ],
  ['under a label', ['Title:,Slab ITP', HEADINGS, ...BODY]],
  ['under the headings', [HEADINGS, 'Slab ITP', ...BODY]],
  ['among the items', [HEADINGS, BODY[0], ',Slab ITP', BODY[1]]],
  ['at the foot', [HEADINGS, ...BODY, 'Slab ITP']],
  ['after 150 rows of notes', [...NOTES, 'Slab ITP', HEADINGS, ...BODY]],
])('a title %s names the template, and is no item', (_, rows) => {
  const imported = read(csv(...rows));
  expect([imported.name, ...terms(imported)]).toEqual(['Slab ITP', ...STEEL]);
});

test('a row among the items is an item, whatever its words', () => {
  const words = [
    'Date',
    'Signature',
    'Total',
    'Notes',
    'Checked by',
    'Engineer',
    'Key',
    'Final inspection',
    'References',
  ];
  for (const rows of [
    ['Item,Criteria', ...words.map(text => `${text},Shown on the docket`)],
    ['No,Item', ...words.map((text, at) => `${at + 1},${text}`)],
    ['Item,Builder,Client', ...words.map(text => `${text},W,R`)],
    [
      'Activity,Reference,Records,Responsible',
      ...words.map(text => `${text},Drawings,Checklist,Builder`),
    ],
  ]) {
    expect(itemsOf(read(csv(...rows))).map(item => item.text)).toEqual(words);
  }
  expect(
    terms(
      read(
        csv(
          'Item,Yes,No',
          'Swept',
          'Date',
          'Poured',
          'Engineer sign-off',
          '',
          'Signed',
          'Date',
        ),
      ),
    ),
  ).toEqual(['Swept | Date | Poured | Engineer sign-off']);
});

test.each([
  [
    'above',
    [
      'Reference documents',
      'Item,Description,Revision',
      '1,Footing plan,B',
      '',
      HEADINGS,
      ...BODY,
    ],
  ],
  [
    'above, with no title',
    [
      'Document no.,Description,Checklist reference',
      'S-1,Footing plan,CL-1',
      HEADINGS,
      ...BODY,
    ],
  ],
  [
    'below',
    [
      HEADINGS,
      ...BODY,
      'Reference documents',
      '1,Footing plan',
      'S-2,Slab plan',
    ],
  ],
  [
    'below, with headings',
    [
      HEADINGS,
      ...BODY,
      '',
      'Drawing,Description,Date',
      'S-1,Footing plan,6/1/27',
    ],
  ],
])(
  'a list of documents %s is not a checklist, and its rows are said',
  (_, rows) => {
    const imported = read(csv(...rows));
    expect(terms(imported)).toEqual(STEEL);
    expect(imported.revision).toBe('');
    expect(imported.leftOut.map(row => row.text).join()).toMatch(
      'Footing plan',
    );
  },
);

const TABLE = [HEADINGS, ...BODY].map(line => line.split(','));

test.each(
  Object.entries({
    'across a sheet': csv(
      'Project:,Depot,ITP No:,ITP-07,Rev:,B',
      'Lot no.,,Mix,,Volume (m3),',
      'Prepared by:,,Pour date:',
      HEADINGS,
      ...BODY,
    ),
    'down a sheet': csv(
      'Document number,ITP-07',
      'Revision,B',
      'Project',
      'Mix',
      'Volume (m3)',
      'Pour date',
      '',
      HEADINGS,
      ...BODY,
    ),
    'within cells': csv(
      'ITP-07 Rev B',
      'Lot: ______ Mix: ______,Volume (m3): ____',
      'Pour date: __/__/__',
      HEADINGS,
      ...BODY,
    ),
    'in paragraphs': wordDocument(
      'Doc No: ITP-07',
      'Revision: B',
      'Job: ........ Mix: ........',
      'Volume (m3): ________',
      'Pour date:',
      'Instructions:',
      TABLE,
    ),
    'over their boxes': wordDocument(
      [
        ['ITP no.', 'Revision', 'Project'],
        ['ITP-07', 'B', 'Depot'],
      ],
      [
        ['Lot', 'Mix', 'Volume (m3)', 'Pour date'],
        ['', '', '', ''],
      ],
      TABLE,
    ),
  }),
)(
  'a title block %s gives the number, the revision and the lot details',
  (_, bytes) => {
    const imported = read(bytes);
    expect(imported).toMatchObject({
      documentNumber: 'ITP-07',
      revision: 'B',
      details: [
        { label: 'Mix' },
        { label: 'Volume', unit: 'm3' },
        { label: 'Pour date' },
      ],
    });
    expect(terms(imported)).toEqual(STEEL);
  },
);

test('a road authority’s layout: a banner, grouped headings, who releases, and a key at the foot', () => {
  const imported = read(
    csv(
      ',SAMPLE CIVIL PTY LTD,,INSPECTION AND TEST PLAN,,,Doc No:,QF-021',
      ',,,Stormwater drainage,,,Rev:,3',
      'Contract No:,,,Lot No:,,Chainage:',
      'Item No.,Task/Activity Description,Inspection/Test,,,,HP/WP/IP/TP,Responsibility',
      ',,Frequency,Acceptance Criteria,Inspection/ Test Method,Record of conformity',
      '-,-,-,-,-,-,-,-',
      '1,Construction',
      '1.1,Excavation,Each lot,600 mm min.,Survey,Survey report,HP,Superintendent',
      '1.2,Bedding,Each layer,≥ 95%,Field gauge,Test report,TP,Site Engineer',
      'Print Name:,,Position:,,Signature:,,Date:',
      'Legend:',
      'HP,Hold Point,Work stops until it is released,,IP,Inspection point',
    ),
  );
  expect(imported).toMatchObject({
    name: 'Stormwater drainage',
    documentNumber: 'QF-021',
    revision: '3',
    details: [{ label: 'Contract No' }, { label: 'Chainage' }],
    doubts: [],
  });
  expect(terms(imported)).toEqual(['Excavation [H] Superintendent', 'Bedding']);
  expect(itemsOf(imported)[1]).toMatchObject({
    frequency: 'Each layer',
    method: 'Field gauge',
    records: 'Test report',
    responsible: 'Site Engineer',
  });
});

test('“Operation or stage of work” holds the items where nothing else does', () => {
  expect(
    terms(read(csv('No,Operation or stage of work,Criteria,Point', ...BODY))),
  ).toEqual(STEEL);
});

test('a Word page’s header gives the number and the revision', () => {
  const parts = unzipSync(wordDocument(TABLE));
  const bytes = zipSync({
    ...parts,
    'word/_rels/document.xml.rels': strToU8(
      '<Relationships><Relationship Id="r" Type="urn:x/header" Target="header1.xml"/></Relationships>',
    ),
    'word/header1.xml': strToU8(
      '<w:hdr><w:p><w:r><w:t>SB-ITP-12 Rev D</w:t></w:r></w:p></w:hdr>',
    ),
  });
  expect(read(bytes)).toMatchObject({
    documentNumber: 'SB-ITP-12',
    revision: 'D',
  });
});

test('text past the last column that is read is said', () => {
  const { doubts } = read(csv(HEADINGS, `${BODY[0]}${','.repeat(200)}H`));
  expect(doubts).toMatchObject([
    { reason: expect.stringContaining('past column 200') },
  ]);
});

const TESTS = [
  'Test no.',
  'Location',
  'Date',
  'Time',
  'Density (%)',
  'Pass / Fail',
];
const unfilled = (count, cells = TESTS.map(() => '')) =>
  Array(count).fill(cells);
const KINDS = ['text', 'text', 'date', 'time', 'number', 'text'];

test.each(
  Object.entries({
    'alone in a CSV file': csv(TESTS.join()),
    'under a title block': csv(
      'Compaction register',
      'Project:,,Lot:',
      '',
      TESTS.join(),
      ',,,,,',
      '',
      'Signed:,,Date:',
    ),
    'with its rows numbered and its answers printed': workbook({
      rows: [
        TESTS,
        ...[1, 2, 3].map(no => [no, '', '', '', '', 'Pass / Fail']),
        ['Total'],
      ],
    }),
    'with its units in a second row': csv(
      'Test no.,Location,Date,Time,Density,Pass / Fail',
      ',,,,%,',
    ),
    'in Word, after the checklist': wordDocument(TABLE, 'Compaction tests', [
      TESTS,
      ...unfilled(4),
    ]),
    'on a sheet of its own': workbook(
      { name: 'ITP', rows: TABLE },
      { name: 'Test register', rows: [TESTS] },
    ),
    'under the checklist on its sheet': csv(
      HEADINGS,
      ...BODY,
      '',
      'Compaction tests',
      TESTS.join(),
    ),
  }),
)('an empty register %s is a table item', (_, bytes) => {
  const items = itemsOf(read(bytes));
  const { columns } = items.at(-1).table;
  expect(columns.map(column => column.kind)).toEqual(KINDS);
  expect(columns[4]).toMatchObject({ label: 'Density', unit: '%' });
  expect([1, 3]).toContain(items.length);
});

test.each([
  [
    'a checklist’s words',
    3,
    ['Item', 'Description', 'Test type', 'Date', 'Pass / Fail'],
  ],
  ['a role', 3, ['Docket', 'Time', 'Slump (mm)', 'Supervisor']],
  ['only text', 3, ['Weld ID', 'Welder', 'NDT report']],
  ['one empty row', 1, ['Docket', 'Time batched', 'Slump (mm)']],
])('a register with %s is a table item', (_, count, headings) => {
  const rows = [
    headings,
    ...unfilled(
      count,
      headings.map(() => ''),
    ),
  ];
  const [{ text, table }] = itemsOf(read(wordDocument('Test register', rows)));
  expect([text, table.columns.length]).toEqual([
    'Test register',
    headings.length,
  ]);
});

test('answers in two languages are read, and their row is no heading', () => {
  const rows = [
    '检查项 Check,停止点 Hold point',
    'Steel tied,是 Yes',
    'Poured,否 No',
  ];
  expect(terms(read(csv(...rows)))).toEqual(STEEL);
});

test('a register’s headings in two rows are joined, and its later results and totals are found', () => {
  const rows = [
    ['Docket', 'Time', '', 'Volume m3', 'Strength (MPa)', ''],
    ['', 'Batched', 'Placed', '', '7 day', '28 day'],
  ];
  const [{ table }] = itemsOf(
    read(workbook({ rows, merges: ['A1:A2', 'B1:C1', 'D1:D2', 'E1:F1'] })),
  );
  expect(table.columns).toMatchObject([
    { label: 'Docket', kind: 'text' },
    { label: 'Time Batched', kind: 'time' },
    { label: 'Time Placed', kind: 'time' },
    { label: 'Volume', unit: 'm3', total: true },
    { label: 'Strength 7 day', unit: 'MPa', laterDays: 7 },
    { label: 'Strength 28 day', unit: 'MPa', laterDays: 28 },
  ]);
});

test.each([
  ['150 mm ± 15', 'mm', 135, 165],
  ['Slump 80 +/- 15mm', 'mm', 65, 95],
  ['Level ±5 mm', 'mm', -5, 5],
  ['+10/-20', '', -20, 10],
  ['Design level −0, +25 mm', 'mm', 0, 25],
  ['200 mm ± 10%', 'mm', 180, 220],
  ['1.1 m ± 0.2', 'm', 0.9, 1.3],
  ['30–40 mm', 'mm', 30, 40],
  ['5 °C to 35 °C', '°C', 5, 35],
  ['Between 60 and 90% of optimum', '%', 60, 90],
  ['Min 40 mm, max 60 mm', 'mm', 40, 60],
  ['Min 98%', '%', 98, null],
  ['To AS 3600-2018, ≥ 32 MPa at 28 days', 'MPa', 32, null],
  ['Minimum cover of 40 mm', 'mm', 40, null],
  ['75 mm minimum', 'mm', 75, null],
  ['Not less than 95 %', '%', 95, null],
  ['Not more than 5 mm in 3 m', 'mm', null, 5],
  ['Within 10 mm', 'mm', -10, 10],
])('“%s” suggests limits', (text, unit, min, max) => {
  expect(limitsInText(text)).toEqual({ unit, min, max });
});

test.each([
  'AS 3600-2018',
  'Fall 1:100',
  'Drawings C-410 to 412',
  'Min 1,250 mm',
  '1 m ± 20 mm',
  '40–30 mm',
  'Min 3 tests',
])('“%s” suggests none', text => expect(limitsInText(text)).toBeUndefined());

test('suggested limits apply only if they are accepted', () => {
  const imported = read(
    csv('Item,Criteria', 'Base,150 mm ± 15', 'Density,Min 98%'),
  );
  const limits = new Set([itemsOf(imported)[1].id]);
  const measured = wording => itemsOf(wording).map(item => item.measurement);
  expect(measured(imported)).toEqual([null, null]);
  expect(measured(chosenWording(imported, { ...NO_CHOICES, limits }))).toEqual([
    null,
    { unit: '%', min: 98, max: null },
  ]);
});
