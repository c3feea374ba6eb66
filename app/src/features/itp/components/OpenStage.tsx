import { itpStageResultType, type ItpStageResult } from '@site-records/domain';
import Hand from 'lucide-react-native/icons/hand';
import { createElement, Fragment, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { Notice } from '../../../components/Notice';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawableParts } from '../../../components/records/WithdrawnParts';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useOpenStage } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { ChecklistBar } from './ChecklistBar';
import { formerResult } from './Corrections';
import { ItemCard } from './ItemCard';
import { itemFailure } from './itemFailure';
import { LockedItem } from './LockedItem';
import { LotDetails } from './LotDetails';
import { NextLot, ReviewLots } from './LotLinks';
import { SignStageSheet } from './SignStageSheet';
import { StageFrame } from './StageFrame';
import { StageNotices } from './StageNotices';
import { OpenSignOff } from './StageSignOff';
import { FoldedItems, otherOutcome } from './Submissions';
import { WitnessNotices } from './StageRequests';
import { TableRowSheet } from './TableRowSheet';
import { WitnessCard } from './WitnessCard';

/** Most items have nothing under them, and a null keeps their rows from drawing again. */
const orNull = (...parts: ReactNode[]) =>
  parts.some(Boolean) ? createElement(Fragment, null, ...parts) : null;

export function OpenStage({
  view,
  saved,
}: {
  view: StageView;
  saved: Seen<ItpStageResult> | null;
}) {
  const open = useOpenStage(view, saved);
  const { checklist, blocker, guarded, verification } = open;
  const countersigning = <OpenSignOff view={view} open={open} />;
  return (
    <>
      <StageFrame
        view={view}
        locked={false}
        listRef={checklist.list}
        rows={verification.folded ? [] : view.stage.items}
        renderRow={(item, row) => {
          const [number, result] = [
            view.numberOf(row),
            checklist.byItem.get(item.id),
          ];
          const shown = {
            projectId: view.itp.projectId,
            item,
            number,
            children: orNull(
              otherOutcome(verification.said.get(item.id), result),
              formerResult(view, item, result),
              itemFailure(view, item, number, result),
            ),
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
            blocked={!!blocker || !!open.heldBy || open.awaited.length > 0}
            onSign={open.askToSign}
            whenFinished={
              !view.itp.correction && (
                <>
                  <ReviewLots view={view} />
                  <NextLot view={view} />
                </>
              )
            }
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
        {verification.checks.map(({ id }) => (
          <ConflictNotice key={id} recordId={id} />
        ))}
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
        <WitnessNotices view={view} />
        {verification.folded && (
          <FoldedItems
            items={view.stage.items}
            results={checklist.results}
            onShow={verification.unfold}
          />
        )}
        {open.countersignatures.length > 0 && !verification.folded && (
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
