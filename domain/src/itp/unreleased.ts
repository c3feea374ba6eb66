import type { RuleContext, SiteRecord } from '../records';
import { imposeCondition } from './conditions';
import {
  missingCountersigners,
  type Countersignature,
} from './countersignatures';
import type { Itp } from './itp';
import { readVersion } from './wording';

interface Signed extends SiteRecord {
  stageId: string;
  locked: boolean;
  templateVersion: number | null;
  countersignatures: Countersignature[];
}

/** A stage that was signed in another version stands. Each party whom the ITP's own version asks for, and it lacks, is then outstanding. */
export async function imposeMissingParties(
  { id: itpId, projectId, templateId, templateVersion }: Itp,
  signed: Signed,
  context: Pick<RuleContext<never>, 'reader' | 'put' | 'at'>,
) {
  const { companyId, stageId, countersignatures } = signed;
  const asked =
    signed.locked && signed.templateVersion
      ? await readVersion(context.reader, templateId, templateVersion)
      : undefined;
  const stage = asked?.stages.find(({ id }) => id === stageId);
  const lacking = stage ? missingCountersigners(stage, countersignatures) : [];
  for (const party of lacking) {
    await imposeCondition(
      {
        ...{ companyId, projectId, itpId, stageId, party },
        createdAt: context.at,
        kind: 'unsigned',
        name: `Version ${templateVersion} of the plan`,
        text: `Version ${templateVersion} asks for their countersignature, and this stage was signed in version ${signed.templateVersion} without it.`,
      },
      context,
    );
  }
}
