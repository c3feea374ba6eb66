import type { ItpSummary } from './summary';

/** A condition of a release, or a refusal that work went past, until it is closed with evidence. */
export interface OpenCondition {
  kind: 'condition';
  id: string;
  stageId: string;
  itpId: string;
}

export const conditionsIn = ({ itpId, openConditions = [] }: ItpSummary) =>
  openConditions.map((one): OpenCondition => ({
    ...one,
    kind: 'condition',
    itpId,
  }));
