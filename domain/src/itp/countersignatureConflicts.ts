import {
  asBag,
  rowsIn,
  wholeClash,
  type Clash,
  type RuleContext,
  type SiteRecord,
} from '../records';
import { conflictType } from '../sync/conflict';
import type { Countersigned } from './countersignatures';

type Stage = Countersigned & SiteRecord;
type Context = RuleContext<Stage>;

const among = (list: unknown, id: string) =>
  rowsIn(list).some(one => one.id === id);

/**
 * The countersignatures that a change set aside without their taker's knowing:
 * its own, given for results that had already changed, and any that a signature had not seen.
 */
function lostCountersignatures(
  settled: Stage,
  { before, patch, actor }: Context,
): Clash[] {
  return settled.clearedCountersignatures.flatMap((one): Clash[] => {
    const [sent, stood] = [patch, before].map(from =>
      among(from?.countersignatures, one.id),
    );
    const lost = patch.locked
      ? stood && !sent
      : sent && !stood && !among(before?.clearedCountersignatures, one.id);
    const path = `countersignatures/${one.id}`;
    const taker = before?.edits?.find(edit => edit.path === path)?.by;
    return lost
      ? [
          wholeClash({
            reason: patch.locked ? 'unseen_by_signer' : 'results_changed',
            label: 'Countersignature',
            other: { countersignatures: [one] },
            otherBy: stood ? (taker ?? settled.createdBy) : actor.memberId,
          }),
        ]
      : [];
  });
}

/** A signature that puts back the results which a countersigner saw makes their countersignature count after all. */
async function settleRevived(
  { id: recordId, countersignatures }: Stage,
  { before, reader, put, actor, at }: Context,
) {
  const revived = countersignatures.filter(({ id }) =>
    among(before?.clearedCountersignatures, id),
  );
  const conflicts =
    revived.length > 0
      ? await reader.list(conflictType, { by: { recordId } })
      : [];
  for (const conflict of conflicts) {
    const lost =
      conflict.reason === 'results_changed' &&
      asBag(conflict.other ?? {}).countersignatures;
    if (revived.some(({ id }) => among(lost, id))) {
      put(conflictType, {
        ...conflict,
        status: 'settled',
        settledBy: actor.memberId,
        settledAt: at,
        seenByAuthor: true,
      });
    }
  }
}

/** Keeps a conflict for each countersignature that no longer counts, and whose taker does not know. */
export async function noteCountersignatureConflicts(
  stage: Stage,
  context: Context,
) {
  lostCountersignatures(stage, context).forEach(context.lose);
  await settleRevived(stage, context);
}
