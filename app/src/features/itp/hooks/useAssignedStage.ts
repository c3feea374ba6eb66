import {
  unreleasedHold,
  type ItemResultPatch,
  type StageCheck,
} from '@site-records/domain';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { recordCheck, submitCheck } from '../application/checkStage';
import { useChecklist, type ResultsAsSeen } from './useChecklist';
import { useOpenRow } from './useOpenRow';
import { useShownToSigner } from './useShownToSigner';
import type { StageView } from './useStage';

/** A stage in its subcontractor's hands: their checklist, and submitting it. */
export function useAssignedStage(
  view: StageView,
  saved: Seen<StageCheck> | null,
) {
  const { itp, line, stage } = view;
  const device = useDevice();
  const inHand = { itp, stageId: stage.id };
  const save = (patches: ItemResultPatch[], seq: number) =>
    recordCheck(device, { ...inHand, seq }, patches);
  const checklist = useChecklist({ items: stage.items, saved, save });
  const [signing, setSigning] = useShownToSigner<ResultsAsSeen>(
    checklist.results,
  );
  const hold = unreleasedHold(line, stage.id);
  const signed = view.signedIds.has(stage.id);
  return {
    ...useOpenRow(view, checklist, saved?.seq ?? 0, save),
    checklist,
    hold,
    signed,
    editable: !signed && saved?.status !== 'submitted',
    submitted: saved?.status === 'submitted' && saved.submissions.at(-1),
    returned: !signed && saved?.status === 'returned' && saved.returns.at(-1),
    askToSubmit() {
      if (!checklist.confirmFinished()) {
        return;
      }
      if (hold) {
        checklist.list.current?.scrollToOffset({ offset: 0, animated: true });
        tellError(`“${hold.title}” must be released first.`);
      } else {
        setSigning(checklist.asSeen());
      }
    },
    signing,
    stopSigning: () => setSigning(null),
    submit: (shown: ResultsAsSeen, signature: Signature) =>
      submitCheck(device, { ...inHand, ...shown }, signature),
  };
}
