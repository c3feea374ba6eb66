import { strToU8 } from 'fflate';
import { importTemplate, pointOfStage } from '..';
import { wordBold, wordDocument, wordList, workbook } from './officeFiles';

const csv = (...lines) => strToU8(lines.join('\n'));
const read = bytes => importTemplate('file', bytes);

const MARKS = { hold: ' [H]', witness: ' [W]', none: '' };
const outline = bytes =>
  read(bytes).stages.map(
    stage =>
      `${stage.title}${MARKS[pointOfStage(stage)]}: ${stage.items.map(item => item.text).join(' | ')}`,
  );

const SLAB = [
  'Set-out: Pegs match | Fill compacted',
  'Pre-pour [H]: Steel tied | Cover right',
  'Pour [W]: Docket matches',
];

const cutAtTheHold = (mark = '') => [
  SLAB[0],
  'Pre-pour [H]: Steel tied',
  `Pre-pour: Cover right${mark}: Cover right`,
  SLAB[2],
];

/** These hold the first of a section's two rows, and have no Stage column. */
const HELD_MIDWAY = {
  'two rows of headings, three levels of numbers, and a key in columns':
    cutAtTheHold(),
  'a sheet a stage, with a revision list and a hidden sheet': cutAtTheHold(),
  'merged headings, section rows and codes': cutAtTheHold(' [H]'),
  'a Word table a stage, titled in its first row': cutAtTheHold(),
  'a title above each run of headings': cutAtTheHold(),
  'a stage’s title in each row of headings': cutAtTheHold(),
  'printed pages, each with the title block, numbered A1, A2': cutAtTheHold(),
};

const tickSheet = bold => [
  ['Item', 'Yes', 'No'],
  [bold('Set-out')],
  ['Pegs match'],
  ['Fill compacted'],
  [bold('Pre-pour (hold point)')],
  ['Steel tied'],
  ['Cover right'],
  [bold('Pour (witness point)')],
  ['Docket matches'],
];

describe('the same plan, laid out in other ways', () => {
  test.each(
    Object.entries({
      'blank-below stages, in another order': csv(
        'H/W,What to check,Phase',
        ',Pegs match,Set-out',
        'S,Fill compacted,',
        'r,Steel tied,Pre-pour',
        'H.P.,Cover right,',
        'w*,Docket matches,Pour',
      ),
      'a title block with headings of its own, and a legend': csv(
        'Inspection and test plan',
        'Project:,Hall,Activity:,Concrete,Reference:,ITP-01',
        'H = hold; W = witness',
        '',
        'Ref,Activity,Inspection requirement,Frequency,Type',
        '1.1,Set-out,Pegs match,Each lot,S',
        '1.2,,Fill compacted,W,R',
        '2.1,Pre-pour,Steel tied,Each lot,H/W',
        '2.2,,Cover right,Each lot,',
        '3.1,Pour,Docket matches,Each load,Witness (engineer)',
        'Legend',
        'H,Hold point',
        'W,Witness point',
      ),
      'numbered section rows in the item column': csv(
        'Item,Description,Criteria,Point',
        '1.0,Set-out,,',
        '1.1,Pegs match,As drawn,',
        '1.2,Fill compacted,,',
        '2,Pre-pour,,H',
        '2.1,Steel tied,,',
        '2.2,Cover right,As drawn,',
        '3.0,Pour,,',
        '3.1,Docket matches,,WP-1',
      ),
      'unnumbered section rows in the item column': csv(
        'Check,Criteria',
        'Set-out,',
        'Pegs match,As drawn',
        'Fill compacted,Tested',
        'Pre-pour (Hold point),',
        'Steel tied,As drawn',
        'Cover right,As drawn',
        'Pour – WITNESS POINT,',
        'Docket matches,As ordered',
      ),
      'an unknown heading over the items, and filler beside the titles': csv(
        'No.,Matter,Yes,No,N/A',
        'Set-out,,☐,☐,☐',
        '1,Pegs match,☐,☐,☐',
        '2,Fill compacted,☐,☐,☐',
        'Pre-pour,,☐,☐,☐',
        '3,Steel tied,☐,☐,☐',
        '4,Cover right,☐,☐,☐',
        'HOLD POINT,,☐,☐,☐',
        'Pour (W),,☐,☐,☐',
        '5,Docket matches,☐,☐,☐',
      ),
      'two rows of headings, three levels of numbers, and a key in columns':
        csv(
          'Item No.,Task,Inspection / test,,HP / WP / IP,Checked by',
          ',,Frequency,Acceptance criteria,,Date',
          '1,SUBSTRUCTURE',
          '1.1,Set-out',
          '1.1.1,Pegs match,Each lot,As drawn,IP',
          '1.1.2,Fill compacted,Each lot,Tested,TP',
          '1.2,Pre-pour',
          '1.2.1,Steel tied,Each lot,As drawn,HP*',
          '1.2.2,Cover right,Each lot,As drawn',
          '1.3,Pour',
          '1.3.1,Docket matches,Each load,As ordered,WP',
          'HP,Hold point,Work stops,,IP',
          '* W - Witness point,H - Hold point',
        ),
      'items under “Inspection point”, and a table of signatories': csv(
        'Category,Inspection point,Pass/Fail,Hold,Witness',
        'Set-out,Pegs match',
        ',Fill compacted',
        'Pre-pour,Steel tied,,Y',
        ',Cover right',
        'Pour,Docket matches,,,Y',
        'Role,Name,Date',
        'Concreter,A. Sample,6/1/27',
      ),
      'one column': csv(
        'Checklist item',
        'Stage 1: Set-out',
        '☐ Pegs match',
        '☐ Fill compacted',
        'Stage 2: Pre-pour',
        '☐ Steel tied',
        '☐ Cover right',
        'HOLD POINT',
        'Stage 3: Pour',
        '☐ Docket matches',
        'Witness point: call the engineer',
      ),
      'ticks under Hold and Witness': csv(
        'Section;Task;Hold point?;Witness point?',
        'Set-out;Pegs match;No;-',
        'Set-out;Fill compacted;N/A;FALSE',
        'Pre-pour;Steel tied;;✓',
        'PRE-POUR;Cover right;Engineer;',
        'Pour;Docket matches;n;X',
      ),
      'a column a code, under two rows of headings': csv(
        'No,Stage,Inspection / test,Inspection type,,,Risk',
        ',,,H,W,S,',
        '1,Set-out,Pegs match,,,x,H',
        '2,,Fill compacted,,,x,H',
        '3,Pre-pour,Steel tied,x,,,H',
        '4,,Cover right,,,,M',
        '5,Pour,Docket matches,,x,,H',
      ),
      'a method column, initials and a signature block': csv(
        'Stage,Activity,Inspection,Sub,Client,Initials',
        'Set-out,Pegs match,Visual,I,,HW',
        '"""",Fill compacted,Test,I,S,HW',
        'Pre-pour,Steel tied,Visual,I,H,HW',
        'Pre-pour (continued),Cover right,Measure,I,,HW',
        'Pour,Docket matches,Visual,I,W,HW',
        'Name,Signature,Date',
        'Supervisor,A. Sample,6/1/27',
        'Engineer,B. Sample,6/1/27',
        'Notes:',
        '1,All work to the drawings',
      ),
      'headings repeated on each page, and a signature after each stage': csv(
        'No.,Question,Yes,No',
        'Set-out',
        '1,Pegs match',
        '2,Fill compacted',
        'Signed: ______,,Date:',
        'Page 1 of 2',
        'No.,Question,Yes,No',
        'Pre-pour',
        '3,Steel tied',
        'Note: give a day’s notice.',
        '4,Cover right',
        'Hold point',
        'Inspected by,,Date',
        'Pour (W)',
        '5,Docket matches',
      ),
      'spaces around quoted cells, a separator line and a total': csv(
        'sep=,',
        'stage_name, item_text, hold_point, witnessPoint',
        'Set-out, "Pegs match" , false, false',
        'Set-out, Fill compacted, 0, 0',
        'Pre-pour, Steel tied, true, 0',
        'Pre-pour, Cover right, 0, 0',
        'Pour, Docket matches, 0, 1',
        'Total,5',
      ),
      'a sheet a stage, with a revision list and a hidden sheet': workbook(
        {
          name: 'Revisions',
          rows: [
            ['Rev', 'Description', 'Date', 'Approved by'],
            ['A', 'First issue', '', 'QA'],
          ],
        },
        {
          name: '1. Set-out',
          rows: [
            ['Item', 'Hold point'],
            ['Pegs match', false],
            ['Fill compacted', false],
          ],
        },
        {
          name: 'Old',
          state: 'hidden',
          rows: [
            ['Item', 'Hold point'],
            ['Superseded', true],
          ],
        },
        {
          name: '2. Pre-pour',
          rows: [
            ['Item', 'Hold point'],
            ['Steel tied', true],
            ['Cover right', false],
          ],
        },
        {
          name: 'Pour',
          rows: [[], ['', 'Item', 'Point'], ['', 'Docket matches', 'W']],
        },
      ),
      'merged headings, section rows and codes': workbook({
        rows: [
          ['Item', 'Activity', 'Acceptance criteria', 'Inspection by'],
          ['', '', '', 'Builder', 'Engineer'],
          ['Set-out'],
          [1.1, 'Pegs match', 'As drawn', 'S'],
          [1.2, 'Fill compacted', 'Tested', 'R'],
          [2, 'Pre-pour'],
          [2.1, 'Steel tied', 'As drawn', 'S', 'Hold'],
          [2.2, 'Cover right', 'As drawn', 'S'],
          ['', 'Pour'],
          [3.1, 'Docket matches', 'As ordered', 'W', 'R'],
        ],
        merges: [
          'A1:A2',
          'B1:B2',
          'C1:C2',
          'D1:E1',
          'A3:E3',
          'B6:E6',
          'E7:E8',
          'B9:E9',
        ],
      }),
      'a Word table a stage, under headings': wordDocument(
        'Slab ITP',
        [['Project', '', 'Lot', '']],
        '1. Set-out',
        'Check these before any digging starts.',
        [
          ['Check', 'OK', 'Comments'],
          ['Pegs match', '', ''],
          ['Fill compacted', '', ''],
        ],
        '2. Pre-pour',
        [
          ['Check', 'OK', 'Comments'],
          ['Steel tied', '', ''],
          ['Cover right', '', ''],
        ],
        'HOLD POINT: wait for the engineer',
        '3. Pour (witness point)',
        [
          ['Check', 'OK', 'Comments'],
          ['Docket matches', '', ''],
        ],
        'Sign-off',
        [
          ['Name', 'Signature', 'Date'],
          ['', '', ''],
        ],
      ),
      'a Word table a stage, titled in its first row': wordDocument(
        [
          [{ text: 'Set-out', span: 3 }],
          ['No', 'Check', 'Point'],
          ['1', 'Pegs match', ''],
          ['2', 'Fill compacted', ''],
        ],
        [
          [{ text: 'Pre-pour', span: 3 }],
          ['No', 'Check', 'Point'],
          ['3', 'Steel tied', 'H'],
          ['4', 'Cover right', ''],
        ],
        [
          [{ text: 'Pour', span: 3 }],
          ['No', 'Check', 'Point'],
          ['5', 'Docket matches', 'W'],
        ],
      ),
      'a title above each run of headings': csv(
        'Slab ITP',
        '',
        'Set-out',
        'Check,Criteria,Point',
        'Pegs match,As drawn,',
        'Fill compacted,,',
        '',
        'Pre-pour',
        'Check,Criteria,Point',
        'Steel tied,As drawn,H',
        'Cover right,As drawn,',
        '',
        'Pour',
        'Check,Criteria,Point',
        'Docket matches,As ordered,W',
      ),
      'a Word table split over pages, with merged stages': wordDocument(
        [
          ['Stage', 'Check', 'Point'],
          [{ text: 'Set-out', merge: 'restart' }, 'Pegs match', ''],
          [{ merge: 'continue' }, 'Fill compacted', ''],
          ['Pre-pour', 'Steel tied', 'R\nH'],
        ],
        [
          ['', 'Cover right', ''],
          ['Pour', 'Docket matches', 'W'],
        ],
      ),
      'a column for each lot, and misspelt headings': csv(
        'Stage,Discription,Hold Pt?,Witness Pt?,Lot 1,Lot 2,Lot 3,Lot 4,Lot 5',
        'Set-out,Pegs match,N,N',
        'Set-out,Fill compacted,N,N',
        'Pre-pour,Steel tied,Y,N',
        'Pre-pour,Cover right,N,N',
        'Pour,Docket matches,N,Y',
      ),
      'stages by number and by name, and parties by their initials': csv(
        'Stage,Activity,What to look for,S/C,MC,PCA',
        '1,Set-out,Pegs match,I,Rev,',
        '1,Set-out,Fill compacted,I,S w/ photos,',
        '2,Pre-pour,Steel tied,I,R,H',
        '2,Pre-pour,Cover right,I,R,',
        '3,Pour,Docket matches,I,Witn. (24 h notice),',
      ),
      'points in the numbering and the remarks, and a Verification column': csv(
        '#,Activity,Criteria,Verification,Remarks',
        ',Set-out',
        '1,Pegs match,As drawn,Survey,Hold-down bolts too',
        '2,Fill compacted,As specified,Test report,',
        ',Pre-pour',
        '3,Steel tied,As drawn,Checklist,',
        'HP,Cover right,As drawn,Certificate,',
        ',Pour',
        '4,Docket matches,As ordered,Docket,Witness point - give notice',
      ),
      'stages that Excel shows only in bold': workbook({
        rows: tickSheet(bold => ({ bold })),
      }),
      'stages that Word shows only in bold': wordDocument(tickSheet(wordBold)),
      'a stage’s title in each row of headings': csv(
        '1,Set-out,Acceptance criteria,H/W',
        '1.1,Pegs match,As drawn,',
        '1.2,Fill compacted,,',
        '2,Pre-pour,Acceptance criteria,H/W',
        '2.1,Steel tied,,H',
        '2.2,Cover right,,',
        '3,Pour,Acceptance criteria,H/W',
        '3.1,Docket matches,,W',
      ),
      'a Word table headed by each stage’s title': wordDocument(
        [
          ['Set-out', 'Yes', 'No'],
          ['Pegs match', '☐', '☐'],
          ['Fill compacted', '☐', '☐'],
        ],
        [
          ['Pre-pour (H)', 'Yes', 'No'],
          ['Steel tied', '☐', '☐'],
          ['Cover right', '☐', '☐'],
        ],
        [
          ['Pour (W)', 'Yes', 'No'],
          ['Docket matches', '☐', '☐'],
        ],
      ),
      'a list of checks in one cell': wordDocument([
        ['Stage', 'Checks', 'Point'],
        ['Set-out', wordList('Pegs match', 'Fill compacted'), ''],
        ['Pre-pour', 'a) Steel tied\nb) Cover right', 'H'],
        ['Pour', wordList('Docket matches'), 'W'],
      ]),
      'a list printed in two columns': csv(
        'Stage,Item,Point,,Stage,Item,Point',
        'Set-out,Pegs match,,,Pre-pour,Cover right,H',
        'Set-out,Fill compacted,,,Pour,Docket matches,W',
        'Pre-pour,Steel tied',
      ),
      'an index and a log in the same workbook': workbook(
        {
          name: 'Index',
          rows: [
            ['ITP No', 'Description', 'Status'],
            ['ITP-01', 'Slab', 'Approved'],
          ],
        },
        {
          name: 'Slab',
          rows: [
            ['Stage', 'Check', 'Criteria', 'Point'],
            ['Set-out', 'Pegs match'],
            ['', 'Fill compacted'],
            ['Pre-pour', 'Steel tied', '', 'H'],
            ['', 'Cover right'],
            ['Pour', 'Docket matches', '', 'W'],
          ],
        },
        {
          name: 'NCR log',
          rows: [
            ['No', 'Description', 'Status'],
            [1, 'Honeycombing', 'Open'],
          ],
        },
      ),
      'printed pages, each with the title block, numbered A1, A2': csv(
        'Sample Builders,,Page 1 of 2',
        'Project:,Hall,Lot:',
        'Ref,Item to be inspected,Code',
        'A,Set-out',
        'A1,Pegs match,S',
        'A2,Fill compacted,S',
        'B,Pre-pour',
        'B1,Steel tied,H',
        'Uncontrolled when printed',
        'Sample Builders,,Page 2 of 2',
        'Project:,Hall,Lot:',
        'Ref,Item to be inspected,Code',
        'B2,Cover right,S',
        'C,Pour',
        'C1,Docket matches,W',
      ),
      'lettered items under numbered stages': csv(
        'No,Activity,Criteria,Point',
        '1,Set-out',
        'a,Pegs match,As drawn',
        'b,Fill compacted',
        '2,Pre-pour,,H',
        'a,Steel tied',
        'b,Cover right',
        '3,Pour,,W',
        'a,Docket matches',
      ),
      'a column that asks whether it is a critical stage': csv(
        'Stage,Inspection,Critical stage?,Witness',
        'Set-out,Pegs match,No',
        'Set-out,Fill compacted,No',
        'Pre-pour,Steel tied,Yes',
        'Pre-pour,Cover right,No',
        'Pour,Docket matches,No,Yes',
      ),
    }),
  )('%s', (name, bytes) =>
    expect(outline(bytes)).toEqual(HELD_MIDWAY[name] ?? SLAB),
  );
});

test('a list with no stages is one stage', () => {
  expect(outline(csv('Item,Photo', 'Pegs match,Y', 'Fill compacted,'))).toEqual(
    ['Inspection: Pegs match | Fill compacted'],
  );
});

test('text that only looks like a number, a code or a signature stays as it is', () => {
  expect(
    outline(
      csv(
        'Stage,Item,Point',
        '28 day tests,2.4 m walls braced,No hold point',
        '28 day tests,Hold-down bolts tight,N/A',
        '28 day tests,Hold point released by the engineer,',
        'Sign-off,Name plate fixed,',
        'Sign-off,Date stamp legible,',
        'Sign-off,=SUM(A1),',
        'Sign-off,Total depth as drawn,',
        ',Position,R',
      ),
    ),
  ).toEqual([
    '28 day tests: 2.4 m walls braced | Hold-down bolts tight | Hold point released by the engineer',
    'Sign-off: Name plate fixed | Date stamp legible | =SUM(A1) | Total depth as drawn | Position',
  ]);
});

test('rows under a merged item add to its criteria', () => {
  const { stages } = read(
    workbook({
      rows: [
        ['Stage', 'Item', 'Criteria', 'Reference', 'Point'],
        ['Pour', 'Mix', 'Grade as ordered', 'S-001'],
        ['', '', 'Slump in range', '', 'H'],
      ],
      merges: ['A2:A3', 'B2:B3', 'D2:D3'],
    }),
  );
  expect(stages).toMatchObject([
    {
      holdPoint: true,
      items: [
        {
          text: 'Mix',
          criteria: 'Grade as ordered\nSlump in range',
          reference: 'S-001',
        },
      ],
    },
  ]);
});

test('Excel’s numbers read as their cells show them', () => {
  const cells = [
    { value: 0.95, format: '0%' },
    { value: 3.1, format: '0.00' },
    { value: 40, format: '0" mm"' },
    { value: 46393, format: 'd/m/yyyy' },
    0.1 + 0.2,
  ];
  const { stages } = read(
    workbook({
      rows: [['Item', 'Criteria'], ...cells.map(cell => ['Checked', cell])],
    }),
  );
  expect(stages[0].items.map(item => item.criteria)).toEqual([
    '95%',
    '3.10',
    '40 mm',
    '2027-01-06',
    '0.3',
  ]);
});

test('Word’s tracked changes read as accepted, and its symbols as text', () => {
  const xml = `<w:p><w:r><w:t>Level </w:t><w:sym w:font="Symbol" w:char="F0B1"/></w:r><w:del><w:r><w:delText>10</w:delText></w:r></w:del><w:ins><w:r><w:t>5</w:t></w:r></w:ins><w:r><w:t> mm &amp;amp; true</w:t></w:r></w:p>`;
  expect(
    outline(
      wordDocument([
        ['Item', 'Criteria'],
        [{ xml }, 'As drawn'],
      ]),
    ),
  ).toEqual(['Inspection: Level ±5 mm &amp; true']);
});

test('limits become a measurement, and what is unclear is a doubt and no guess', () => {
  const { stages, doubts } = read(
    csv(
      'Item;Unit;Min;Max;Point;Photo',
      'Cover;mm;30;40,5;S;',
      'Load;kN;1,250;;Z;maybe',
      'Swept;;;;;;stray',
    ),
  );
  expect(stages[0].items.map(item => item.measurement)).toEqual([
    { unit: 'mm', min: 30, max: 40.5 },
    { unit: 'kN', min: null, max: null },
    null,
  ]);
  expect(doubts.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    expect.stringMatching(/^Row 3: “maybe” is not yes or no/),
    expect.stringMatching(/^Row 3: The limit “1,250”/),
    expect.stringMatching(/^Row 3: “Z” is not a code/),
    expect.stringMatching(/^Row 4: It has text past the last heading/),
  ]);
});

test.each([
  [
    'under one row of headings',
    [
      'Item,Criteria',
      'Hold point 1: Footings',
      'Depth,600',
      'Witness point 2: Frame',
      'Bracing,As drawn',
    ],
  ],
  [
    'each above its own headings',
    [
      'Hold point 1: Footings',
      'Item,Criteria',
      'Depth,600',
      'Witness point 2: Frame',
      'Item,Criteria',
      'Bracing,As drawn',
    ],
  ],
])(
  'numbered hold and witness points name the stages that follow them, %s',
  (_, lines) => {
    expect(outline(csv(...lines))).toEqual([
      'Hold point 1: Footings [H]: Depth',
      'Witness point 2: Frame [W]: Bracing',
    ]);
  },
);

test('a sentence that runs on to the next row stays one item', () => {
  expect(
    outline(
      csv(
        'No,Check,Point',
        '1,Proof roll with a,H',
        ',loaded water cart',
        '2,Levels,S',
      ),
    ),
  ).toEqual([
    'Proof roll with a loaded water cart [H]: Proof roll with a loaded water cart',
    'Levels: Levels',
  ]);
});

test('an item that only names a method is doubted', () => {
  const { doubts } = read(
    csv(
      'Activity,Inspection / test,Criteria',
      'Formwork,Visual,Clean',
      'Slump,Cone on the first load,80 mm',
    ),
  );
  expect(doubts).toMatchObject([
    { where: 'Row 2', reason: expect.stringMatching(/^“Visual” may say how/) },
  ]);
});

test('a limit may carry its unit, but never a second unit', () => {
  const { stages, doubts } = read(
    csv(
      'Check,Min,Max,Unit',
      'Slump,65mm,95 mm,',
      'Film,≥ 75,,µm',
      'Depth,600mm,1m,',
    ),
  );
  expect(stages[0].items.map(item => item.measurement)).toEqual([
    { unit: 'mm', min: 65, max: 95 },
    { unit: 'µm', min: 75, max: null },
    { unit: 'mm', min: 600, max: null },
  ]);
  expect(doubts).toMatchObject([{ where: 'Row 4' }]);
});
