import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { importReport, importTemplate } from '..';

Object.assign(globalThis, { TextDecoder });

const folder = join(__dirname, 'samples');
const imported = name =>
  importReport(importTemplate(name, readFileSync(join(folder, name))));

test.each(readdirSync(folder).filter(name => !/json$|^not-/.test(name)))(
  '%s gives its expected stages, with no doubts',
  name => {
    const expected = require(
      join(folder, name.replace(/\w+$/, 'expected.json')),
    );
    const read = imported(name);
    expect(read).toMatchObject({ ...expected, doubts: [] });
    expect(read.leftOut.filter(row => row.mayBeHold)).toEqual([]);
  },
);

test('a file that is no checklist is refused, with the columns that were looked for', () => {
  expect(() => imported('not-a-checklist.csv')).toThrow(
    /Item column.*Stage, Acceptance criteria/,
  );
});

test('every row that is left out is listed, with where it is and why', () => {
  const { name, details, leftOut, columnsLeftOut } =
    imported('section-rows.csv');
  expect(details).toEqual([{ label: 'Date', unit: '' }]);
  expect(columnsLeftOut.map(column => column.text)).toEqual([
    'Yes',
    'No',
    'N/A',
    'Comment',
    'Initials',
  ]);
  expect(name).toBe('Wet area checklist');
  expect(leftOut.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    'Row 1: Above the headings',
    'Row 8: Not an item: it makes “Substrate” a hold point',
    'Row 13: Not an item: it makes “Membrane” a hold point',
    'Row 17: Signature block',
  ]);
});

test.each([
  ['merged-stages.xlsx', 'Timber frame ITP'],
  ['party-columns.docx', 'Stormwater ITP'],
  ['clean.csv', 'clean'],
  ['continued-table.docx', 'Retaining walls'],
  ['lot-record.docx', 'Slab lot record'],
  ['empty-register.docx', 'Truck register'],
])('%s is named %s', (file, name) => expect(imported(file).name).toBe(name));

test('Excel’s “Unicode Text” reads as its CSV does', () => {
  const text = '\ufeffStage\tItem\r\nPour\tCover 30–40 mm, 5 °C\r\n';
  const { stages } = importTemplate('a.txt', Buffer.from(text, 'utf16le'));
  expect(stages[0].items[0].text).toBe('Cover 30–40 mm, 5 °C');
});
