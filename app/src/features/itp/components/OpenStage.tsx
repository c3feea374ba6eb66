import { itpStageResultType, type ItpStageResult } from '@site-records/domain';
import Hand from 'lucide-react-native/icons/hand';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawableParts } from '../../../components/records/WithdrawnParts';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useOpenStage } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { ChecklistBar } from './ChecklistBar';
import { ItemCard } from './ItemCard';
import { itemFailure } from './itemFailure';
import { LockedItem } from './LockedItem';
import { LotDetails } from './LotDetails';
import { SignStageSheet } from './SignStageSheet';
import { StageFrame } from './StageFrame';
import { StageNotices } from './StageNotices';
import { OpenSignOff } from './StageSignOff';
import { TableRowSheet } from './TableRowSheet';
import { WitnessCard } from './WitnessCard';

export function OpenStage({
  view,
  saved,
}: {
  view: StageView;
  saved: Seen<ItpStageResult> | null;
}) {
  const open = useOpenStage(view, saved);
  const { checklist, blocker, guarded } = open;
  const countersigning = <OpenSignOff view={view} open={open} />;
  return (
    <>
      <StageFrame
        view={view}
        locked={false}
        listRef={checklist.list}
        rows={view.stage.items}
        renderRow={(item, row) => {
          const [number, result] = [
            view.numberOf(row),
            checklist.byItem.get(item.id),
          ];
          const shown = {
            projectId: view.itp.projectId,
            item,
            number,
            children: itemFailure(view, item, number, result),
          };
          return guarded ? (
            <LockedItem {...shown} result={result} />
          ) : (
            <ItemCard
              {...shown}
              checklist={checklist}
              onOpenRow={open.openRow}
            />
          );
        }}
        footer={
          saved ? (
            <>
              <WithdrawableParts type={itpStageResultType} record={saved}>
                {countersigning}
              </WithdrawableParts>
              <RecordFooter type={itpStageResultType} record={saved} />
            </>
          ) : (
            countersigning
          )
        }
        bar={
          <ChecklistBar
            checklist={
              guarded ? { ...checklist, undoPassTheRest: undefined } : checklist
            }
            signLabel="Sign stage"
            blocked={!!blocker || open.awaited.length > 0}
            onSign={open.askToSign}
          />
        }
      >
        {blocker && (
          <Notice
            tone="hold"
            icon={Hand}
            text={`${blocker.name} must be signed before this stage can be.`}
            onPress={blocker.open}
          />
        )}
        <StageNotices view={view} />
        <LotDetails
          details={view.itp.details}
          editing={guarded ? undefined : view.itp}
        />
        {view.stage.witnessPoint && (
          <WitnessCard
            view={view}
            witness={open.witness}
            seq={saved?.seq}
            onSave={open.saveWitness}
          />
        )}
        {open.countersignatures.length > 0 && (
          <Notice
            tone={guarded ? 'quiet' : 'hold'}
            text="Changing a result clears the countersignatures."
          >
            {guarded && (
              <Button
                kind="link"
                label="Change"
                spoken="Change results"
                onPress={open.allowChanges}
              />
            )}
          </Notice>
        )}
      </StageFrame>
      {open.row && (
        <TableRowSheet
          {...open.row}
          projectId={view.itp.projectId}
          timeZone={view.timeZone}
        />
      )}
      {open.signing && (
        <SignStageSheet view={view} open={open} shown={open.signing} />
      )}
    </>
  );
}
