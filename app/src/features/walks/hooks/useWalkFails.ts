import {
  conflictType,
  resultsByItem,
  tallyResults,
  unseenFails,
  type SafetyWalk,
} from '@site-records/domain';
import { useRecordList } from '../../../hooks/useRecords';

/** A walk's failed items, with the Fails that its signer never saw. */
export function useWalkFails({ id: recordId, results }: SafetyWalk) {
  const conflicts = useRecordList(conflictType, { by: { recordId } }).data;
  const signed = resultsByItem(results);
  const unseen = unseenFails(conflicts ?? []).filter(
    ({ itemId }) => signed.get(itemId)?.outcome !== 'fail',
  );
  return { unseen, count: tallyResults(results).fail + unseen.length };
}
