import {
  correctionsOf,
  dotted,
  resultChanges,
  supersededBy,
  type ChecklistItem,
  type ItemResult,
  type ItpStageResult,
} from '@site-records/domain';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ReasonSheet } from '../../../components/ReasonSheet';
import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import { startCorrection } from '../application/correctStage';
import type { StageView } from '../hooks/useStage';

/** Where a stage is a correction, has been superseded by one, or has one under way. */
export function CorrectionNotices({ view }: { view: StageView }) {
  const { itp, stage, family, previous } = view;
  const open = (itpId: string) => () => view.openItp(itpId, stage.id);
  const begun = correctionsOf(family, itp.id, stage.id).filter(
    line => line.stages[0]?.progress !== 'signed',
  );
  return (
    <>
      {supersededBy(family, itp.id, stage.id).map(line => (
        <Notice
          key={line.id}
          tone="hold"
          icon={FilePen}
          text={`Superseded by correction ${line.reference}`}
          onPress={open(line.itpId)}
        />
      ))}
      {begun.map(line => (
        <Notice
          key={line.id}
          tone="primary"
          icon={FilePen}
          text={`Correction ${line.reference} is begun, and not signed`}
          onPress={open(line.itpId)}
        />
      ))}
      {itp.correction && previous && (
        <Notice
          icon={FilePen}
          text={dotted(
            `Correction of ${previous.reference}`,
            itp.reinspectionReason,
          )}
          onPress={open(previous.itpId)}
        />
      )}
    </>
  );
}

/** Offered on a signed stage, until it has a correction. */
export function CorrectButton({
  view,
  signed,
}: {
  view: StageView;
  signed: ItpStageResult;
}) {
  const { itp, stage, family } = view;
  const device = useDevice();
  const go = useGo();
  const [asking, setAsking] = useState(false);
  const parties = [...new Set(signed.countersignatures.map(one => one.party))];
  const again = parties[0] ? ` ${parties.join(' and ')} must sign again.` : '';
  return (
    <>
      {!correctionsOf(family, itp.id, stage.id)[0] && (
        <Button
          kind="link"
          icon={FilePen}
          label="Correct"
          className="-my-2 self-start"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ReasonSheet
          title={`Correct: ${stage.title}`}
          consequence={`You change a copy of this stage and sign it. This one is kept, and marked as superseded.${again} For work that was put right, use Re-inspect.`}
          label="Reason"
          confirmLabel="Start correction"
          onConfirm={async reason =>
            go.instead('ItpRun', {
              itpId: await startCorrection(device, itp, signed, reason),
            })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Under an item of a correction, what it was. It is null for an item that is unchanged. */
export function formerResult(
  { corrected }: StageView,
  item: ChecklistItem,
  result: ItemResult | undefined,
) {
  const was = corrected?.results.find(one => one.itemId === item.id);
  const changes = corrected ? resultChanges(item, was, result) : [];
  return changes[0] ? (
    <Notice
      text={changes
        .map(one => `${one.label} was: ${one.was || 'blank'}`)
        .join('\n')}
    />
  ) : null;
}
