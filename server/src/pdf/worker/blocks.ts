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
const CELL_PADDING = 5.5;
const CAPTION_LINES = 8;
const INSET = 12;
const QR_SIZE = 78;
/** Two rows of upright photos fill a page. */
const TALLEST_PHOTO = 335;
const TALLEST_WIDE_PHOTO = 620;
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
  { lines, link, small }: Omit<Of<'panel'>, 'kind'>,
): Layout {
  const indent = link ? QR_SIZE + INSET + 9 : INSET;
  const words = canvas.type.set(
    lines,
    PAGE.width - indent - INSET,
    small ? TYPE.small : TYPE.body,
  );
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

function table({ pdf, type }: Canvas, block: Of<'table'>): Layout {
  const { columns, rows, notes = [], links = [] } = block;
  const unit = PAGE.width / columns.reduce((sum, one) => sum + one.width, 0);
  const rule = (bottom: number) =>
    pdf.rect(PAGE.left, bottom - 0.75, PAGE.width, 0.75).fill(COLOURS.border);
  const across = (cells: Paragraph[][], base = TYPE.body): Row => {
    let next = PAGE.left;
    return {
      padding: CELL_PADDING,
      columns: columns.map((column, index) => {
        const x = next + CELL;
        const width = column.width * unit;
        next += width;
        const strips = type.set(cells[index] ?? [], width - 2 * CELL, base);
        return { x, strips };
      }),
    };
  };
  const indent = (columns[0]?.width ?? 0) * unit + CELL;
  const labels = columns.map(column => [column.label]);
  return {
    heading: {
      ...across(labels, TYPE.label),
      behind(top, height) {
        pdf.rect(PAGE.left, top, PAGE.width, height).fill(COLOURS.fill);
        rule(top + height);
      },
    },
    rows: rows.flatMap((cells, index): Row[] => {
      const link = links[index];
      const note = type.set(notes[index] ?? [], PAGE.width - indent - CELL);
      const behind = (top: number, height: number) => {
        rule(top + height);
        if (link) {
          pdf.goTo(PAGE.left, top, PAGE.width, height, link);
        }
      };
      const strips = [...note, gap(CELL_PADDING)];
      return note.length > 0
        ? [
            across(cells),
            { columns: [{ x: PAGE.left + indent, strips }], behind },
          ]
        : [{ ...across(cells), behind }];
    }),
  };
}

function photos(canvas: Canvas, block: Of<'photos'>): Layout {
  const [across, tallest] = block.wide
    ? [1, TALLEST_WIDE_PHOTO]
    : [2, TALLEST_PHOTO];
  const { rows, between } = grid(block.photos, across, (photo, width) => [
    photoTile(canvas, photo.fileId, width, tallest),
    ...canvas.type
      .set([photo.caption], width, TYPE.caption)
      .slice(0, CAPTION_LINES),
  ]);
  return { between, rows: rows.map(row => ({ ...row, whole: true })) };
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
      return tinted(canvas, TONES[block.tone].tint, block);
    case 'panel':
      return tinted(canvas, COLOURS.fill, block);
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
      return photos(canvas, block);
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
