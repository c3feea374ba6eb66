import {
  counted,
  dotted,
  partyRole,
  type LotDetail,
  type Plan,
} from '@site-records/domain';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';

export const documentLine = ({
  documentNumber,
  revision,
}: Pick<Plan, 'documentNumber' | 'revision'>) =>
  dotted(documentNumber, revision && `revision ${revision}`);

export const detailLabel = ({ label, unit }: LotDetail) =>
  unit ? `${label} (${unit})` : label;

/** Empty for a plain checklist. */
export const planLine = (plan: Plan) =>
  dotted(
    documentLine(plan),
    plan.parties.map(party => party.name).join(', '),
    plan.details.length > 0 && counted(plan.details.length, 'lot detail'),
  );

/** What a plan says besides its stages, if anything. */
export function PlanSummary({ plan }: { plan: Plan }) {
  const parties = plan.parties.map(
    party => `${party.name} (${partyRole(party).toLowerCase()})`,
  );
  return planLine(plan) ? (
    <Card>
      <Detail label="Document" value={documentLine(plan)} />
      <Detail label="Parties" value={parties.join('\n')} />
      <Detail
        label="Lot details"
        value={plan.details.map(detailLabel).join('\n')}
      />
    </Card>
  ) : null;
}
