import { mapInSteps } from '../../records';
import { filledCells, oneLine, type GridRow } from '../files/grid';
import { isNumbering, isPointCodes, isYes } from './codes';
import type { ColumnReading, ColumnRole } from './column';

const DITTO = /^(["”〃]|''|ditto)$/i;

/** A tick box that nobody ticked says nothing, in any column. */
const UNTICKED = /^(false|[☐□])$/i;

export const POINT_ROLES: readonly ColumnRole[] = [
  'party',
  'point',
  'hold',
  'witness',
  'review',
  'surveillance',
];

const DETAIL_ROLES: readonly ColumnRole[] = [
  'criteria',
  'reference',
  'photo',
  'records',
  'responsible',
  'method',
  'frequency',
  'min',
  'max',
  ...POINT_ROLES,
];

/** Where each role's columns are. */
export class Layout {
  private readonly byRole = new Map<ColumnRole, number[]>();

  constructor(readonly columns: readonly ColumnReading[]) {
    columns.forEach(({ role }, at) =>
      this.byRole.set(role, [...this.with(role), at]),
    );
  }

  with(role: ColumnRole): readonly number[] {
    return this.byRole.get(role) ?? [];
  }
}

/** A row's text by role. */
export class RoleRow {
  readonly number: string;
  readonly stage: string;
  readonly item: string;
  /** Its only text, numbering and codes aside, with the role of that column. */
  readonly lone:
    | { text: string; role: ColumnRole | undefined; repeated: boolean }
    | undefined;

  constructor(
    readonly source: GridRow,
    readonly layout: Layout,
  ) {
    this.number = this.all('number').filter(isNumbering).at(-1) ?? '';
    this.stage = oneLine(this.all('stage').join(' – '));
    this.item = this.own('item').length ? this.all('item').join(': ') : '';
    const texts = source.cells.flatMap((text, at) => {
      const role = layout.columns[at]?.role;
      const aside =
        (role === 'number' && (isNumbering(text) || /^[hw]p$/i.test(text))) ||
        (at > 0 && text.length <= 14 && POINT_ROLES.includes(role ?? 'item'));
      return text && !aside && !UNTICKED.test(text) ? [{ text, role }] : [];
    });
    // Some programs save a merged cell's text in every column that it covers.
    const [first] = texts;
    // A title's row may have "N/A" or empty tick boxes in the columns that aren't read.
    const others = texts.filter(one => this.item || one.role !== 'ignore');
    this.lone =
      first && others.every(one => one.text === first.text)
        ? { ...first, repeated: others.length > 2 }
        : undefined;
  }

  /** The cell in one column, unless it says nothing. */
  at(column: number): string {
    const cell = this.source.cells[column] ?? '';
    return cell.length > 5 || !(DITTO.test(cell) || UNTICKED.test(cell))
      ? cell
      : '';
  }

  all(role: ColumnRole): string[] {
    return this.layout
      .with(role)
      .map(column => this.at(column))
      .filter(Boolean);
  }

  /** Leaves out what is merged down from above. */
  own(role: ColumnRole): string[] {
    const { cells, carried } = this.source;
    return this.layout
      .with(role)
      .map(column => (carried?.includes(column) ? '' : (cells[column] ?? '')))
      .filter(cell => cell && !UNTICKED.test(cell));
  }

  /** Its first text, in any column. */
  get first(): string {
    return filledCells(this.source)[0] ?? '';
  }

  /** Its cells, but for the stage's. */
  get besideStage(): string[] {
    const stages = this.layout.with('stage');
    return this.source.cells.filter((_, at) => !stages.includes(at));
  }

  /** What it says about an item, beyond its text. */
  get details(): string[] {
    return DETAIL_ROLES.flatMap(role => this.all(role));
  }

  get detailed(): boolean {
    return DETAIL_ROLES.some(role => this.all(role).length > 0);
  }

  /** Whether it has an H, W, R or S, or a tick for one. */
  get coded(): boolean {
    return (
      this.all('number').some(cell => /^[hw]p$/i.test(cell)) ||
      POINT_ROLES.some(role =>
        this.all(role).some(cell => isPointCodes(cell) || isYes(cell)),
      )
    );
  }
}

/** A table's rows. A ditto mark in a column of points stands for the last that was written above it. */
export function roleRows(rows: readonly GridRow[], layout: Layout) {
  const above = new Map<number, string>();
  const columns = [...POINT_ROLES, 'releaser' as const].flatMap(role =>
    layout.with(role),
  );
  return mapInSteps(rows, row => {
    const cells = [...row.cells];
    for (const at of columns.filter(one => cells[one])) {
      const cell = cells[at] ?? '';
      const said = (DITTO.test(cell) && above.get(at)) || cell;
      cells[at] = said;
      above.set(at, said);
    }
    return new RoleRow({ ...row, cells }, layout);
  });
}
