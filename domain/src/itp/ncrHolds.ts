import { originalOf } from './corrections';
import type { ItpSummary, NcrSummary } from './summary';

/**
 * The lot's NCRs whose approval a stage waits for, approved or not. Each binds the stages of its ITP that come
 * after its own and that its author saw unsigned, and binds them in a re-inspection too.
 * One on a correction is as if on the original.
 */
export const ncrsBinding = (
  family: readonly ItpSummary[],
  stageId: string,
): NcrSummary[] =>
  family.flatMap(line => {
    const { stages } = originalOf(family, line);
    const placeOf = (id: string | null) =>
      stages.findIndex(stage => stage.id === id);
    return (line.ncrs ?? []).filter(
      ncr =>
        placeOf(stageId) > placeOf(ncr.stageId) &&
        !ncr.signedStageIds.includes(stageId),
    );
  });

/** Those that keep it from being signed now. */
export const ncrsHolding = (family: readonly ItpSummary[], stageId: string) =>
  ncrsBinding(family, stageId).filter(ncr => ncr.status === 'open');

/** Those whose approval a signer who is shown this lot knows of. */
export const ncrsReleasing = (family: readonly ItpSummary[], stageId: string) =>
  ncrsBinding(family, stageId)
    .filter(ncr => ncr.status !== 'open')
    .map(ncr => ncr.id);

/** Each stage that was signed by someone who had not seen the approval of an NCR that binds it. No clock decides this. */
export const signedPastNcrs = (family: readonly ItpSummary[]) =>
  family.flatMap(({ itpId, stages }) =>
    stages
      .filter(stage => stage.progress === 'signed')
      .flatMap(({ id: stageId, title, ncrsReleased = [] }) =>
        ncrsBinding(family, stageId)
          .filter(ncr => !ncrsReleased.includes(ncr.id))
          .map(ncr => ({ ncrId: ncr.id, itpId, stageId, title })),
      ),
  );
