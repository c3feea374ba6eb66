import {
  defectType,
  type ChecklistItem,
  type SafetyWalk,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useRecordList, useSiteZone } from '../../../hooks/useRecords';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import {
  defectFor,
  useChecklist,
  useShownToSigner,
  type ResultsAsSeen,
} from '../../itp';
import { recordWalkResults, signWalk } from '../application/walks';
import { useWalkFails } from './useWalkFails';

export function useWalk(walk: Seen<SafetyWalk>) {
  const device = useDevice();
  const checklist = useChecklist({
    items: walk.items,
    saved: walk,
    save: (results, seq) =>
      recordWalkResults(device, { id: walk.id, seq }, results),
  });
  const [shown, show] = useShownToSigner<ResultsAsSeen>(checklist.results);
  const go = useGo();
  const { id: sourceWalkId, projectId } = walk;
  const fails = useWalkFails(walk);
  const raised = useRecordList(defectType, { by: { sourceWalkId } }).data ?? [];
  return {
    checklist,
    /** Null unless the item failed or has a defect. */
    failureOn(item: ChecklistItem) {
      const result = checklist.byItem.get(item.id);
      const unseen = fails.unseen.find(one => one.itemId === item.id);
      const defects = raised.filter(one => one.sourceItemId === item.id);
      const failed = result?.outcome === 'fail' || !!unseen;
      const inHand = defects.some(
        one => walk.locked || one.status !== 'closed',
      );
      const raise = () =>
        go.to('NewDefect', {
          ...defectFor(item, unseen ?? result),
          projectId,
          sourceWalkId,
        });
      return failed || defects.length > 0
        ? { unseen, defects, onRaise: failed && !inHand && raise }
        : null;
    },
    timeZone: useSiteZone(walk.projectId),
    askToSign() {
      if (checklist.confirmFinished()) {
        show(checklist.asSeen());
      }
    },
    signing: shown &&
      !walk.locked && {
        results: shown.results,
        onSign: (signature: Signature) =>
          signWalk(device, walk, shown, signature),
        onClose: () => show(null),
      },
    back: go.back,
  };
}
