import { strToU8, zipSync } from 'fflate';
import { importTemplate } from '..';
import { MEGABYTE } from '../../records';
import { wordDocument, workbook } from './officeFiles';

const rows = (count, line) =>
  strToU8(
    ['Stage,Item', ...Array.from({ length: count }, (_, at) => line(at))].join(
      '\n',
    ),
  );

/** A ZIP whose directory gives its one file another unzipped size. */
function claiming(size, content) {
  const zip = Buffer.from(
    zipSync({ 'xl/workbook.xml': content }, { level: 1 }),
  );
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['an empty file', new Uint8Array(), /is empty/],
  ['headings alone', rows(0, String), /no items under them/],
  [
    'headings with limits, alone',
    strToU8('Stage,Item,Min (mm),Max (mm),Hold point'),
    /no items under them/,
  ],
  [
    'a price list',
    strToU8('Item,Description,Qty,Price\n1,Nails,4,9.50'),
    /No checklist was found/,
  ],
  [
    'a contact list',
    strToU8('Name,Phone,Notes\nSample,0,None'),
    /No checklist was found/,
  ],
  ['a letter', wordDocument('Dear client'), /has no tables/],
  ['a PDF', strToU8('%PDF-1.7'), /is a PDF/],
  ['an .xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), /older \.xls/],
  [
    'another kind of ZIP',
    zipSync({ 'a.txt': strToU8('a') }),
    /not an Excel or Word file/,
  ],
  ['half a workbook', workbook({ rows: [['Item']] }).slice(0, 300), /damaged/],
  [
    'an open quotation mark',
    rows(3, at => (at === 1 ? 'A,"B' : 'A,B')),
    /^Row 3 .* quotation mark/,
  ],
  ['a file over 10 MB', new Uint8Array(10 * MEGABYTE + 1), /limited to 10 MB/],
  [
    'a file over 100 MB unzipped',
    zipSync(
      Object.fromEntries(
        ['a', 'b'].map(name => [`${name}.xml`, new Uint8Array(51 * MEGABYTE)]),
      ),
      { level: 1 },
    ),
    /100 MB once unzipped/,
  ],
  [
    'a ZIP that understates its size',
    claiming(9, new Uint8Array(4 * MEGABYTE)),
    /damaged/,
  ],
  [
    '101 stages',
    rows(101, at => `Level ${at},Swept`),
    /100 stages, and row 102/,
  ],
  ['501 items', rows(501, at => `Pour,Load ${at}`), /500 items, and “Pour”/],
  [
    '4,001 characters',
    rows(1, () => `Pour,${'a'.repeat(4001)}`),
    /^Row 2 .* 4,000 characters/,
  ],
])('%s is refused with its cause', (_, bytes, message) => {
  expect(() => importTemplate('file', bytes)).toThrow(message);
});

test('100 stages of 500 items are accepted', () => {
  const { stages } = importTemplate(
    'file',
    rows(50_000, at => `Level ${Math.floor(at / 500)},Bay ${at} swept`),
  );
  expect(stages.map(stage => stage.items.length)).toEqual(Array(100).fill(500));
});
