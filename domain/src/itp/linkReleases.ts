import { refuse } from '../errors';
import {
  rowsIn,
  sameValue,
  type RuleContext,
  type SiteRecord,
} from '../records';
import { imposeCondition } from './conditions';
import type { Countersignature, Countersigned } from './countersignatures';
import type { ReleaseAnswer } from './releaseAnswer';
import { releaseRequestType, type ReleaseRequest } from './releaseRequest';
import { standingRefusal } from './releaseStanding';

interface Stage extends Countersigned, SiteRecord {
  projectId: string;
  itpId: string;
  stageId: string;
  locked: boolean;
}

type Following = Pick<
  RuleContext<Stage>,
  'before' | 'reader' | 'put' | 'receipt'
>;

const everHeld = (stage: Stage | undefined) =>
  new Map(
    [
      ...(rowsIn(
        stage?.withdrawnParts?.map(part => part.value),
      ) as Countersignature[]),
      ...(stage?.clearedCountersignatures ?? []),
      ...(stage?.countersignatures ?? []),
    ].map(one => [one.id, one]),
  );

/**
 * Only a link's holder gives a release by link. A member may repeat one, and it then stands as the server has it.
 * A signature that rests on one which a restore has lost waits until the party has given it again.
 */
export function withTrueLinks(
  given: readonly Countersignature[],
  { before, actor, patch, receipt }: RuleContext<Stage>,
): Countersignature[] {
  const held = everHeld(before);
  const trusted = !receipt || !!receipt.first || actor.role === 'linkHolder';
  return given.flatMap(one => {
    const first = held.get(one.id);
    if (first?.link || (first && one.link)) {
      return first;
    }
    if (!one.link || trusted) {
      return one;
    }
    if (!patch.locked) {
      throw refuse.notAllowed('Only the holder of a link can release by it.');
    }
    const again = before?.countersignatures.find(
      ({ party, link }) => link && party === one.party,
    );
    if (!again) {
      throw refuse.waitingFor(
        `${one.name} to release this stage by their link, since the server does not hold that release`,
      );
    }
    return given.some(({ id }) => id === again.id) ? [] : again;
  });
}

/** Makes an answer's conditions, or a refusal that work has gone past, outstanding on the lot. */
export const imposeAnswer = (
  request: ReleaseRequest,
  { at, decision, note, name }: ReleaseAnswer,
  writing: Pick<RuleContext<never>, 'reader' | 'put'>,
) =>
  imposeCondition(
    {
      companyId: request.companyId,
      createdAt: at,
      projectId: request.projectId,
      itpId: request.itpId,
      stageId: request.stageId ?? '',
      kind: decision === 'refuse' ? 'refusal' : 'condition',
      text: note,
      party: request.party,
      name,
    },
    writing,
  );

async function imposeNewConditions(stage: Stage, context: Following) {
  const held = everHeld(context.before);
  const { companyId, projectId, itpId, stageId } = stage;
  for (const { id, party, name, signedAt, link } of stage.countersignatures) {
    if (link?.conditions && !held.has(id) && context.receipt) {
      await imposeCondition(
        {
          ...{ companyId, projectId, itpId, stageId, party, name },
          createdAt: signedAt,
          kind: 'condition',
          text: link.conditions,
        },
        context,
      );
    }
  }
}

function releasedAt(party: string, given: readonly Countersignature[]) {
  const times = given
    .filter(one => one.party === party)
    .map(one => one.signedAt);
  return times.sort().at(-1) ?? null;
}

/** A request's refusal that no countersignature of its party has followed. Cancelling the request does not answer it. */
export const refusalAgainst = (
  request: ReleaseRequest,
  given: readonly Countersignature[],
) =>
  standingRefusal({ ...request, releasedAt: releasedAt(request.party, given) });

/** Keeps a stage's open requests in step with its countersignatures, and closes them with its signature. */
export async function followRequests(
  stage: Stage,
  context: Following,
): Promise<void> {
  const { before, reader, put } = context;
  const { itpId, stageId, locked, countersignatures } = stage;
  if (
    !locked &&
    sameValue(before?.countersignatures ?? [], countersignatures)
  ) {
    return;
  }
  await imposeNewConditions(stage, context);
  const all = await reader.list(releaseRequestType, { by: { itpId } });
  for (const request of all.filter(one => one.stageId === stageId)) {
    const refusal = locked && refusalAgainst(request, countersignatures);
    if (refusal) {
      await imposeAnswer(request, refusal, context);
    }
    const next: ReleaseRequest = {
      ...request,
      releasedAt: releasedAt(request.party, countersignatures),
      status: locked ? 'closed' : 'open',
    };
    if (request.status === 'open' && !sameValue(next, request)) {
      put(releaseRequestType, next);
    }
  }
}
