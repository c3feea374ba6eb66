import { strToU8, zipSync } from 'fflate';

const escaped = text =>
  text.replace(/[&<>"\n]/g, mark => `&#${mark.charCodeAt(0)};`);

const links = list =>
  `<Relationships>${list
    .map(
      ([type, to], at) =>
        `<Relationship Id="r${at}" Type="urn:x/${type}" Target="${to}"/>`,
    )
    .join('')}</Relationships>`;

const zipped = parts =>
  zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

const FORMATS = ['General', '0%', '0.00', '0" mm"', 'd/m/yyyy'];

function excelCell(cell, name) {
  if (cell === '') {
    return '';
  }
  if (typeof cell === 'boolean') {
    return `<c r="${name}" t="b"><v>${Number(cell)}</v></c>`;
  }
  if (typeof cell === 'string') {
    return `<c r="${name}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
  }
  if (cell.bold) {
    return excelCell(cell.bold, name).replace(
      '<c ',
      `<c s="${FORMATS.length}" `,
    );
  }
  const { value = cell, format = 'General' } = cell;
  return `<c r="${name}" s="${FORMATS.indexOf(format)}"><v>${value}</v></c>`;
}

const excelRow = (cells, at) =>
  `<row r="${at + 1}">${cells
    .map((cell, column) =>
      excelCell(cell, String.fromCharCode(65 + column) + (at + 1)),
    )
    .join('')}</row>`;

const worksheet = ({ rows, merges = [] }) =>
  `<worksheet><sheetData>${rows.map(excelRow).join('')}</sheetData><mergeCells>${merges
    .map(range => `<mergeCell ref="${range}"/>`)
    .join('')}</mergeCells></worksheet>`;

/** Each sheet is `{name, rows, merges, state}`. A cell is text, a boolean, a number, `{value, format}` or `{bold: text}`. */
export const workbook = (...sheets) =>
  zipped({
    '_rels/.rels': links([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook><sheets>${sheets
      .map(
        ({ name = 'Sheet1', state = 'visible' }, at) =>
          `<sheet name="${name}" state="${state}" r:id="r${at}"/>`,
      )
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': links([
      ...sheets.map((_, at) => ['worksheet', `/xl/s${at}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet><numFmts>${FORMATS.map(
      (code, at) =>
        `<numFmt numFmtId="${200 + at}" formatCode="${escaped(code)}"/>`,
    ).join(
      '',
    )}</numFmts><fonts><font/><font><b/></font></fonts><cellXfs>${FORMATS.map((_, at) => `<xf numFmtId="${200 + at}" fontId="0"/>`).join('')}<xf fontId="1"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map((sheet, at) => [`xl/s${at}.xml`, worksheet(sheet)]),
    ),
  });

const paragraph = text => `<w:p><w:r><w:t>${escaped(text)}</w:t></w:r></w:p>`;

export const wordBold = text => ({
  xml: paragraph(text).replace('<w:r>', '<w:r><w:rPr><w:b/></w:rPr>'),
});

const LISTED = '<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>';

export const wordList = (...texts) => ({
  xml: texts.map(text => paragraph(text).replace('<w:p>', LISTED)).join(''),
});

function wordCell(cell) {
  const {
    text = '',
    span,
    merge,
    xml,
  } = typeof cell === 'string' ? { text: cell } : cell;
  return `<w:tc><w:tcPr>${span ? `<w:gridSpan w:val="${span}"/>` : ''}${
    merge ? `<w:vMerge w:val="${merge}"/>` : ''
  }</w:tcPr>${xml ?? text.split('\n').map(paragraph).join('')}</w:tc>`;
}

const wordTable = rows =>
  `<w:tbl>${rows.map(cells => `<w:tr>${cells.map(wordCell).join('')}</w:tr>`).join('')}</w:tbl>`;

/** Each block is a paragraph's text or a table's rows. A cell is text or `{text, span, merge, xml}`. */
export const wordDocument = (...blocks) =>
  zipped({
    '_rels/.rels': links([['officeDocument', 'word/document.xml']]),
    'word/document.xml': `<w:document><w:body>${blocks
      .map(block =>
        Array.isArray(block) ? wordTable(block) : paragraph(block),
      )
      .join('')}</w:body></w:document>`,
  });
