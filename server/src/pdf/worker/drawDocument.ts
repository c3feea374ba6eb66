import { dotted } from '@site-records/domain';
import PDFDocument from 'pdfkit';
import type { Letterhead, PdfDocument, Pictures } from '../document';
import { layOut } from './blocks';
import type { Canvas } from './figures';
import { Flow, heightOf, leastOf, type Row } from './flow';
import { Fonts } from './fonts';
import { COLOURS, PAGE, TYPE } from './look';
import { gap, Typesetter, type Strip } from './typesetter';

const BETWEEN_BLOCKS = 12;
const UNDER_HEADING = 5;

const LOGO: [width: number, height: number] = [150, 36];

/** An empty file: PDF/A-3b, unless it is to hold pages of others' making. */
export function newPdf(
  { title, subtitle }: Pick<PdfDocument, 'title' | 'subtitle'>,
  madeAt: Date,
  { archival = true } = {},
) {
  // The title is also written as XML, which cannot hold every character.
  const printable = [title, subtitle]
    .filter(Boolean)
    .join(' · ')
    .replace(/[\p{C}\s]+/gu, ' ');
  return new PDFDocument({
    size: 'A4',
    margin: 0,
    subset: archival ? 'PDF/A-3b' : undefined,
    pdfVersion: '1.7',
    lang: 'en-AU',
    font: '',
    bufferPages: true,
    displayTitle: true,
    info: {
      Title: [...printable].slice(0, 200).join(''),
      Creator: 'Site Records',
      CreationDate: madeAt,
    },
  });
}

function letterheadRow({ pdf, type }: Canvas, { logo, lines }: Letterhead) {
  const width = PAGE.width - LOGO[0] - BETWEEN_BLOCKS;
  const flushRight = lines.map((text): Strip => {
    const line = type.oneLine(text, width, TYPE.quiet);
    return { ...line, draw: (x, y) => line.draw(x - line.width, y) };
  });
  const mark: Strip[] = logo
    ? [
        {
          height: LOGO[1],
          draw: (x, y) => pdf.image(logo, x, y, { fit: LOGO }),
        },
      ]
    : [];
  return {
    columns: [
      { x: PAGE.left, strips: mark },
      { x: PAGE.left + PAGE.width, strips: flushRight },
    ],
  };
}

function titleRow({ pdf, type }: Canvas, document: PdfDocument): Row {
  const badge = document.badge && type.pill(document.badge, PAGE.width / 2.5);
  const width = PAGE.width - (badge ? badge.width + BETWEEN_BLOCKS : 0);
  const words = [
    ...type.set([document.eyebrow], width, TYPE.eyebrow),
    ...type.set([document.title], width, TYPE.title),
    ...type.set([document.subtitle], width, TYPE.subtitle),
    gap(11),
  ];
  return {
    columns: [
      { x: PAGE.left, strips: words },
      {
        x: PAGE.left + width + BETWEEN_BLOCKS,
        strips: badge ? [gap(16), badge] : [],
      },
    ],
    behind: (top, height) =>
      pdf
        .rect(PAGE.left, top + height - 2.25, PAGE.width, 2.25)
        .fill(COLOURS.primary),
  };
}

const pageOfAll = (page: number, count: number) => `Page ${page} of ${count}`;

/** Of the pages that have not been flushed. */
function drawFooters(
  { pdf, type }: Canvas,
  { footer, pageMark }: PdfDocument,
  numberPage: typeof pageOfAll,
) {
  const { start, count } = pdf.bufferedPageRange();
  const left = type.oneLine(footer, PAGE.width * 0.62, TYPE.footer);
  for (let page = start; page < start + count; page++) {
    const number = dotted(pageMark, numberPage(page + 1, count));
    const right = type.oneLine(number, PAGE.width * 0.38, TYPE.footer);
    pdf.switchToPage(page);
    left.draw(PAGE.left, PAGE.footer);
    right.draw(PAGE.left + PAGE.width - right.width, PAGE.footer);
  }
}

export const fontsFor = (document: object, folder: string) =>
  Fonts.for(JSON.stringify(document), folder);

/** For a document that is one part of a file. */
interface Placing {
  numberPage?: typeof pageOfAll;
  /** Called on the page where each heading falls. */
  onHeading?(text: string): void;
}

export function drawDocument(
  pdf: PDFKit.PDFDocument,
  document: PdfDocument,
  pictures: Pictures,
  fonts: Fonts,
  { numberPage = pageOfAll, onHeading }: Placing = {},
): void {
  const canvas: Canvas = {
    pdf,
    type: new Typesetter(pdf, fonts),
    picture(fileId) {
      const bytes = pictures.get(fileId);
      return bytes && Buffer.from(bytes);
    },
  };
  const flow = new Flow(pdf);
  if (document.letterhead) {
    flow.place(letterheadRow(canvas, document.letterhead));
    flow.skip(UNDER_HEADING);
  }
  flow.place(titleRow(canvas, document));
  flow.skip(BETWEEN_BLOCKS);

  // A heading waits for the block under it, so that the two start on one page.
  let headings: Row[] = [];
  for (const block of document.blocks.filter(one => !!one)) {
    if (block.kind === 'newPage') {
      flow.newPage();
      continue;
    }
    const { rows, between = 0, heading } = layOut(canvas, block);
    const [first] = rows;
    if (block.kind === 'heading') {
      headings.push(
        ...rows.map(row => ({ ...row, behind: () => onHeading?.(block.text) })),
      );
    } else if (first) {
      const above = [...headings, ...(heading ? [heading] : [])];
      flow.makeRoom(
        above.reduce(
          (sum, row) => sum + heightOf(row) + UNDER_HEADING,
          leastOf(first),
        ),
      );
      for (const row of above) {
        flow.place(row);
        flow.skip(row === heading ? 0 : UNDER_HEADING);
      }
      for (const row of rows) {
        flow.place(row, heading);
        flow.skip(between);
      }
      flow.skip(BETWEEN_BLOCKS - between);
      headings = [];
    } else {
      headings = headings.slice(0, -1);
    }
  }
  drawFooters(canvas, document, numberPage);
}
