import type { SafetyWalk } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { useChecklist, useShownToSigner, type ResultsAsSeen } from '../../itp';
import { recordWalkResults, signWalk } from '../application/walks';

export function useWalk(walk: Seen<SafetyWalk>) {
  const device = useDevice();
  const checklist = useChecklist({
    items: walk.items,
    saved: walk,
    save: (results, seq) =>
      recordWalkResults(device, { id: walk.id, seq }, results),
  });
  const [shown, show] = useShownToSigner<ResultsAsSeen>(checklist.results);
  return {
    checklist,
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
    back: useGo().back,
  };
}
