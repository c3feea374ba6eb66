import type { ChecklistItem, ItemPoint, PointCode, Stage } from '../../itp';
import { blankItem, blankStage } from '../blanks';

type Extras = Partial<
  Pick<ChecklistItem, 'photoRequired' | 'measurement' | 'table' | 'laterDays'>
>;

export const PHOTO: Extras = { photoRequired: true };

/** A reading with no limits: those come from the project's documents. */
export const reading = (unit: string): Extras => ({
  measurement: { unit, min: null, max: null },
});

export const BUILDER = 'Builder';
export const ENGINEER = 'Engineer or certifier';
export const CERTIFIER = 'Certifier';
export const CLIENT = 'Client';

/** What a stage asks of each party. Its last item carries the points, since that is where work stops. */
interface Terms {
  points?: ItemPoint[];
  countersigners?: string[];
}

const pointFor =
  (code: PointCode) =>
  (...parties: string[]): Terms => ({
    points: parties.map(party => ({ party, codes: [code] })),
  });

export const heldBy = pointFor('H');
export const witnessedBy = pointFor('W');

export const ARCHITECTURAL = 'Architectural drawings';
export const STRUCTURAL = 'Structural drawings';
export const SPECIFICATION = 'Specification';
export const MAKER = 'Manufacturer’s instructions';

export type Line = [
  text: string,
  criteria: string,
  reference: string,
  extras?: Extras,
];

export const stage = (
  title: string,
  lines: Line[],
  { points, countersigners = [] }: Terms = {},
): Stage => ({
  ...blankStage(
    lines.map(([text, criteria, reference, extras], at) => ({
      ...blankItem(),
      text,
      criteria,
      reference,
      ...extras,
      ...(points && at === lines.length - 1 && { points }),
    })),
  ),
  title,
  countersigners,
});
