import { filledCells, oneLine, type GridRow } from '../files/grid';
import { isNumbering } from './codes';
import type { ColumnRole } from './columns';

const DITTO = /^(["”〃]|''|ditto)$/i;

const POINT_ROLES: (ColumnRole | undefined)[] = ['point', 'hold', 'witness'];

const DETAIL_ROLES: ColumnRole[] = [
  'criteria',
  'reference',
  'point',
  'hold',
  'witness',
  'photo',
  'evidence',
];

/** A row's text by role. */
export class RoleRow {
  readonly number: string;
  readonly stage: string;
  readonly item: string;
  /** Its only text, numbering and codes aside, with the role of that column. */
  readonly lone: { text: string; role: ColumnRole | undefined } | undefined;

  constructor(
    readonly source: GridRow,
    private readonly roles: readonly ColumnRole[],
  ) {
    this.number = this.all('number').filter(isNumbering).at(-1) ?? '';
    this.stage = oneLine(this.all('stage').join(' – '));
    this.item = this.own('item').length ? this.all('item').join(': ') : '';
    const texts = source.cells.flatMap((text, at) => {
      const role = roles[at];
      const aside =
        (role === 'number' && isNumbering(text)) ||
        (at > 0 && text.length <= 14 && POINT_ROLES.includes(role));
      return text && !aside ? [{ text, role }] : [];
    });
    // Some programs save a merged cell's text in every column that it covers.
    const [first] = texts;
    // A title's row may have "N/A" or empty tick boxes in the columns that aren't read.
    const others = texts.filter(one => this.item || one.role !== 'ignore');
    this.lone = others.every(one => one.text === first?.text)
      ? first
      : undefined;
  }

  all(role: ColumnRole): string[] {
    return this.source.cells.filter(
      (cell, at) => this.roles[at] === role && cell && !DITTO.test(cell),
    );
  }

  /** Leaves out what is merged down from above. */
  own(role: ColumnRole): string[] {
    const { cells, carried } = this.source;
    return cells.filter(
      (cell, at) => this.roles[at] === role && cell && !carried?.includes(at),
    );
  }

  /** Its first text, in any column. */
  get first(): string {
    return filledCells(this.source)[0] ?? '';
  }

  /** Whether it says anything about an item, beyond its text. */
  get detailed(): boolean {
    return DETAIL_ROLES.some(role => this.all(role).length > 0);
  }
}
