import { PAGE } from './look';
import type { Strip } from './typesetter';

export interface Column {
  x: number;
  strips: Strip[];
}

export interface Row {
  columns: Column[];
  /** Above and below the content. */
  padding?: number;
  /** Never divided, however tall. */
  whole?: boolean;
  /** Draws what lies behind the part of the row that is on one page. */
  behind?(top: number, height: number): void;
}

/** A taller row may begin on one page and end on the next. */
const KEPT_WHOLE = 220;

const heightOfStrips = (strips: readonly Strip[]) =>
  strips.reduce((sum, strip) => sum + strip.height, 0);

export const heightOf = ({ columns, padding = 0 }: Row) =>
  Math.max(0, ...columns.map(({ strips }) => heightOfStrips(strips))) +
  2 * padding;

/** The least that a row needs on the page where it begins. */
export const leastOf = (row: Row) =>
  heightOf(row) > KEPT_WHOLE && !row.whole ? KEPT_WHOLE / 2 : heightOf(row);

function countThatFit(strips: readonly Strip[], room: number): number {
  let used = 0;
  const over = strips.findIndex(strip => (used += strip.height) > room + 0.01);
  return over < 0 ? strips.length : Math.max(over, 1);
}

/** Places rows down the pages. */
export class Flow {
  private y = PAGE.top;

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  newPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
  }

  skip(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless this one has `height` left. Says whether it did. */
  makeRoom(height: number): boolean {
    const full = this.y + height > PAGE.bottom;
    if (full) {
      this.newPage();
    }
    return full;
  }

  /** `heading` is repeated on each page that the row begins. */
  place(row: Row, heading?: Row): void {
    const { padding = 0 } = row;
    let rest = row;
    let turned = this.makeRoom(leastOf(row));
    while (rest.columns.some(column => column.strips.length > 0)) {
      if (turned && heading) {
        this.draw(heading);
      }
      const room = PAGE.bottom - this.y - 2 * padding;
      const halves = rest.columns.map(({ x, strips }) => {
        const count = countThatFit(strips, room);
        return {
          here: { x, strips: strips.slice(0, count) },
          later: { x, strips: strips.slice(count) },
        };
      });
      this.draw({ ...row, columns: halves.map(half => half.here) });
      rest = { ...row, columns: halves.map(half => half.later) };
      turned = rest.columns.some(column => column.strips.length > 0);
      if (turned) {
        this.newPage();
      }
    }
  }

  private draw(row: Row): void {
    const height = heightOf(row);
    row.behind?.(this.y, height);
    for (const { x, strips } of row.columns) {
      let top = this.y + (row.padding ?? 0);
      for (const strip of strips) {
        strip.draw(x, top);
        top += strip.height;
      }
    }
    this.y += height;
  }
}
