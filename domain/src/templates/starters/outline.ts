import type { ChecklistItem, Stage } from '../../itp';
import { blankItem, blankStage } from '../blanks';

type Extras = Partial<Pick<ChecklistItem, 'photoRequired' | 'measurement'>>;

export const PHOTO: Extras = { photoRequired: true };

/** A reading with no limits: those come from the project's documents. */
export const reading = (unit: string): Extras => ({
  measurement: { unit, min: null, max: null },
});

export const HOLD = { holdPoint: true };
export const WITNESS = { witnessPoint: true };

export const ARCHITECTURAL = 'Architectural drawings';
export const STRUCTURAL = 'Structural drawings';
export const SPECIFICATION = 'Specification';
export const MAKER = 'Manufacturer’s instructions';

type Line = [
  text: string,
  criteria: string,
  reference: string,
  extras?: Extras,
];

export const stage = (
  title: string,
  lines: Line[],
  more: Partial<Stage> = {},
): Stage => ({
  ...blankStage(
    lines.map(([text, criteria, reference, extras]) => ({
      ...blankItem(),
      text,
      criteria,
      reference,
      ...extras,
    })),
  ),
  title,
  ...more,
});
