import { isTick } from './codes';
import type { Hint } from './headings';

/** What a column can be read as, in the words of the preview. */
export const COLUMN_ROLES = {
  stage: 'Stage',
  item: 'Item',
  criteria: 'Acceptance criteria',
  reference: 'Reference',
  party: 'One party’s H / W / R / S',
  point: 'H / W / R / S, for nobody named',
  hold: 'Hold point (yes or no)',
  witness: 'Witness point (yes or no)',
  review: 'Review (yes or no)',
  surveillance: 'Surveillance (yes or no)',
  releaser: 'Who releases a hold point',
  responsible: 'Responsible',
  method: 'Method',
  frequency: 'Frequency',
  records: 'Records',
  photo: 'Photo required (yes or no)',
  unit: 'Unit of a reading',
  min: 'Lowest reading',
  max: 'Highest reading',
  number: 'Numbering',
  ignore: 'Not imported',
} as const;

export type ColumnRole = keyof typeof COLUMN_ROLES;

export interface ColumnReading {
  role: ColumnRole;
  /** Whose codes or ticks it would hold. Empty if its headings name nobody. */
  party: string;
  /** It rates a risk or a priority, so its H is for high. */
  rates: boolean;
  /** The "mm" of "Min (mm)". */
  unit: string;
}

/** A column while its role is being worked out. */
export interface Column extends Pick<ColumnReading, 'role' | 'party'> {
  at: number;
  /** Lowest first. */
  headings: readonly string[];
  hint: Hint | undefined;
  /** Its text in each row that has more than one cell. */
  values: string[];
}

export function mostly({ values }: Column, test: (cell: string) => boolean) {
  const filled = values.filter(cell => !/^[-–—]?$/.test(cell));
  return filled.length > 0 && filled.filter(test).length >= filled.length * 0.6;
}

export const isEmpty = (column: Column) => !column.values.some(Boolean);

export const isTicks = (column: Column) =>
  mostly(column, cell => isTick(cell) && !/^(\d|n\/?a|nil|none)/i.test(cell));

export const headed = ({ headings }: Column, words: RegExp) =>
  headings.some(heading => words.test(heading));
