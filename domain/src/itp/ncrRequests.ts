import { sameValue, type RuleContext, type SiteRecord } from '../records';
import { imposeCondition } from './conditions';
import { standingDecisions, type Decided } from './ncrApproval';
import { releaseRequestType, type ReleaseRequest } from './releaseRequest';

interface Asked extends Decided, SiteRecord {
  projectId: string;
  itpId: string;
  stageId: string | null;
  locked: boolean;
}

/** Keeps an NCR's requests for approval in step with it, and makes an approval's conditions outstanding on the lot. */
export async function followNcrRequests<R extends Asked>(
  ncr: R,
  context: RuleContext<R>,
): Promise<void> {
  const { before, reader, put } = context;
  const { companyId, createdBy, projectId, itpId } = ncr;
  const added = ncr.decisions.slice(before?.decisions.length ?? 0);
  for (const { link, name, note: text, at: createdAt } of added) {
    if (link?.conditional) {
      const { party } = link;
      const stageId = ncr.stageId ?? '';
      await imposeCondition(
        {
          ...{ companyId, createdBy, createdAt, projectId, itpId, stageId },
          ...{ kind: 'condition', text, party, name },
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
    const given = approvals.find(one => one.link?.requestId === request.id);
    const next: ReleaseRequest = {
      ...request,
      releasedAt: given?.at ?? null,
      status: ncr.locked || ncr.withdrawn ? 'closed' : 'open',
    };
    if (!sameValue(next, request)) {
      put(releaseRequestType, next);
    }
  }
}
