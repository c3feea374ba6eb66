import {
  detailText,
  partyText,
  planNumber,
  type FilledDetail,
  type Itp,
} from '@site-records/domain';
import { quiet, type Fact } from '../../pdf/document';

type Named = Pick<
  Itp,
  'name' | 'templateVersion' | 'documentNumber' | 'revision' | 'parties'
>;

export const templateFact = (plan: Named): Fact => ({
  label: 'Template',
  lines: [[plan.name, `, version ${plan.templateVersion}`], planNumber(plan)],
});

/** The plan's parties and this lot's details; none for a plain checklist. */
export const planFacts = (
  { parties }: Named,
  details: readonly FilledDetail[],
): Fact[] => [
  ...(parties[0] ? [{ label: 'Parties', lines: parties.map(partyText) }] : []),
  ...details.map(one => ({
    label: one.label,
    lines: [one.value ? detailText(one) : quiet('Left blank')],
  })),
];
