import {
  sameValue,
  seeingOwnWrites,
  type RuleContext,
  type SiteRecord,
} from '../records';
import { imposeCondition } from './conditions';
import { standingDecisions, type Decided } from './ncrApproval';
import { releaseRequestType, type ReleaseRequest } from './releaseRequest';

interface Asked extends Decided, SiteRecord {
  projectId: string;
  itpId: string;
  stageId: string | null;
  locked: boolean;
}

/**
 * Keeps an NCR's requests for approval in step with it.
 * An outside party's conditions are outstanding on the lot, and so is their refusal of an NCR that is then withdrawn.
 */
export async function followNcrRequests<R extends Asked>(
  ncr: R,
  given: RuleContext<R>,
): Promise<void> {
  const context = seeingOwnWrites(given);
  const { before, reader, put } = context;
  const { companyId, projectId, itpId } = ncr;
  const added = ncr.decisions.slice(before?.decisions.length ?? 0);
  const withdrawing = ncr.withdrawn && !before?.withdrawn;
  const binding = [
    ...added.filter(one => one.link?.conditional),
    ...standingDecisions(ncr).filter(one => withdrawing && !one.approved),
  ];
  for (const { link, name, approved, note: text, at: createdAt } of binding) {
    if (link) {
      const { party } = link;
      const stageId = ncr.stageId ?? '';
      await imposeCondition(
        {
          ...{ companyId, createdAt, projectId, itpId, stageId },
          ...{ kind: approved ? 'condition' : 'refusal', text, party, name },
        },
        context,
      );
    }
  }
  const approvals = standingDecisions(ncr).filter(one => one.approved);
  const all = await reader.list(releaseRequestType, { by: { itpId } });
  for (const request of all) {
    if (request.ncrId !== ncr.id || request.cancelled) {
      continue;
    }
    const approval = approvals.find(one => one.link?.requestId === request.id);
    const next: ReleaseRequest = {
      ...request,
      releasedAt: approval?.at ?? null,
      status: ncr.locked || ncr.withdrawn ? 'closed' : 'open',
    };
    if (!sameValue(next, request)) {
      put(releaseRequestType, next);
    }
  }
}
