import { chunked } from '@site-records/domain';
import type { Block, Fact, Paragraph } from '../document';
import { photoTile, qrCode, signatureInk, type Canvas } from './figures';
import type { Row } from './flow';
import { COLOURS, PAGE, TONES, TYPE } from './look';
import { gap, type Strip } from './typesetter';

/** A block's rows, the space between them, and the row that heads each of its pages. */
export interface Layout {
  rows: Row[];
  between?: number;
  heading?: Row;
}

type Of<Kind> = Extract<Block, { kind: Kind }>;

const GUTTER = 6;
const CELL = 6;
const INSET = 12;
const QR_SIZE = 96;
const POSTER_SIZE = 440;

/** Rows of `across` equal columns. */
function grid<T>(
  items: readonly T[],
  across: number,
  strips: (item: T, width: number) => Strip[],
) {
  const step = (PAGE.width + GUTTER) / across;
  const width = step - GUTTER;
  const rows = chunked(items, across).map(some => ({
    columns: some.map((item, index) => ({
      x: PAGE.left + index * step,
      strips: strips(item, width),
    })),
  }));
  return { rows, width, between: GUTTER };
}

const labelled = ({ type }: Canvas, { label }: Fact, width: number) => [
  ...type.set([label], width, TYPE.label),
  gap(1),
];

function tinted(
  canvas: Canvas,
  tint: string,
  lines: Paragraph[],
  link?: string,
): Layout {
  const indent = link ? QR_SIZE + INSET + 9 : INSET;
  const words = canvas.type.set(lines, PAGE.width - indent - INSET);
  const code = link ? [qrCode(canvas, link, QR_SIZE)] : [];
  const row: Row = {
    padding: 9,
    columns: [
      { x: PAGE.left + 9, strips: code },
      { x: PAGE.left + indent, strips: words },
    ],
    behind: (top, height) =>
      canvas.pdf.roundedRect(PAGE.left, top, PAGE.width, height, 8).fill(tint),
  };
  return { rows: [row] };
}

function table({ pdf, type }: Canvas, { columns, rows }: Of<'table'>): Layout {
  const unit = PAGE.width / columns.reduce((sum, one) => sum + one.width, 0);
  const row = (cells: Paragraph[][], base = TYPE.body, fill?: string): Row => {
    let next = PAGE.left;
    return {
      padding: 5.5,
      columns: columns.map((column, index) => {
        const x = next + CELL;
        const width = column.width * unit;
        next += width;
        const strips = type.set(cells[index] ?? [], width - 2 * CELL, base);
        return { x, strips };
      }),
      behind(top, height) {
        if (fill) {
          pdf.rect(PAGE.left, top, PAGE.width, height).fill(fill);
        }
        pdf
          .rect(PAGE.left, top + height - 0.75, PAGE.width, 0.75)
          .fill(COLOURS.border);
      },
    };
  };
  const labels = columns.map(column => [column.label]);
  return {
    heading: row(labels, TYPE.label, COLOURS.fill),
    rows: rows.map(cells => row(cells)),
  };
}

function signatures(canvas: Canvas, block: Of<'signatures'>): Layout {
  const { rows, width, between } = grid(block.signatures, 2, (box, outer) => [
    ...labelled(canvas, box, outer - 2 * INSET),
    ...(box.fileId ? [signatureInk(canvas, box.fileId)] : []),
    ...canvas.type.set(box.lines, outer - 2 * INSET),
  ]);
  return {
    between,
    rows: rows.map(({ columns }) => ({
      padding: INSET,
      columns: columns.map(column => ({ ...column, x: column.x + INSET })),
      behind: (top, height) =>
        columns.forEach(({ x }) =>
          canvas.pdf
            .roundedRect(x, top, width, height, 6)
            .lineWidth(0.75)
            .stroke(COLOURS.border),
        ),
    })),
  };
}

export function layOut(
  canvas: Canvas,
  block: Exclude<Block, Of<'newPage'>>,
): Layout {
  const { type } = canvas;
  switch (block.kind) {
    case 'heading':
      return grid([block.text], 1, (text, width) =>
        type.set([text], width, TYPE.heading),
      );
    case 'text':
      return grid([block.lines], 1, (lines, width) => type.set(lines, width));
    case 'notice':
      return tinted(canvas, TONES[block.tone].tint, block.lines);
    case 'panel':
      return tinted(canvas, COLOURS.fill, block.lines, block.link);
    case 'facts':
      return grid(
        block.facts.filter(fact => !!fact),
        4,
        (fact, width) => [
          ...labelled(canvas, fact, width),
          ...type.set(fact.lines, width),
        ],
      );
    case 'photos':
      return grid(block.photos, 4, ({ fileId, caption }, width) => [
        photoTile(canvas, fileId, width),
        ...type.set([caption], width, TYPE.caption),
      ]);
    case 'poster': {
      const x = PAGE.left + (PAGE.width - POSTER_SIZE) / 2;
      const strips = [qrCode(canvas, block.link, POSTER_SIZE)];
      return { rows: [{ columns: [{ x, strips }] }] };
    }
    case 'table':
      return table(canvas, block);
    case 'signatures':
      return signatures(canvas, block);
  }
}
