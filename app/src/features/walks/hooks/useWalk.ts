import { safetyWalkType, type SafetyWalk } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { useChecklist, useShownToSigner } from '../../itp';
import { signWalk, type ShownWalk } from '../application/walks';

export function useWalk(walk: Seen<SafetyWalk>) {
  const device = useDevice();
  const checklist = useChecklist({
    items: walk.items,
    saved: walk.results,
    save: results => device.writer.update(safetyWalkType, walk, { results }),
  });
  const [shown, show] = useShownToSigner<ShownWalk>(checklist.results);
  return {
    checklist,
    timeZone: useSiteZone(walk.projectId),
    askToSign() {
      if (checklist.confirmFinished()) {
        show({ results: checklist.results, seq: walk.seq });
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
