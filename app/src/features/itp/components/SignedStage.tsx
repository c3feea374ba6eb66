import {
  dotted,
  itpStageResultType,
  itpTitle,
  resultsByItem,
  submissionsAsSigned,
  type ItpStageResult,
} from '@site-records/domain';
import { SealCard } from '../../../components/media/SealCard';
import { RecordFooter } from '../../../components/records/RecordFooter';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { LotRecordButton } from '../../reports';
import type { StageView } from '../hooks/useStage';
import { BarButtons } from './BarButtons';
import { CorrectButton, formerResult } from './Corrections';
import { itemFailure } from './itemFailure';
import { comesLater, LaterResults } from './LaterResults';
import { LockedItem } from './LockedItem';
import { LotDetails } from './LotDetails';
import { NextLot } from './LotLinks';
import { StageFrame } from './StageFrame';
import { StageNotices } from './StageNotices';
import { NoticesGiven } from './StageRequests';
import { SignedSignOff } from './StageSignOff';
import { otherOutcome } from './Submissions';
import { WitnessCard } from './WitnessCard';

export function SignedStage({
  view,
  signed,
}: {
  view: StageView;
  signed: Seen<ItpStageResult>;
}) {
  const { itp, stage, next, timeZone } = view;
  const results = resultsByItem(signed.results);
  const said = resultsByItem(submissionsAsSigned(signed).verified?.results);
  return (
    <StageFrame
      view={view}
      locked
      rows={stage.items}
      footer={
        <>
          <SignedSignOff view={view} signed={signed} />
          <NoticesGiven view={view} />
          <RecordFooter type={itpStageResultType} record={signed} />
        </>
      }
      renderRow={(item, row) => {
        const [number, result] = [view.numberOf(row), results.get(item.id)];
        return (
          <LockedItem
            {...{ item, number, result }}
            projectId={itp.projectId}
            later={
              comesLater(item) && (
                <LaterResults
                  run={view}
                  item={{ stageId: stage.id, itemId: item.id }}
                />
              )
            }
          >
            {otherOutcome(said.get(item.id), result)}
            {formerResult(view, item, result)}
            {itemFailure(view, item, number, result)}
          </LockedItem>
        );
      }}
      bar={
        <>
          {!itp.correction && <NextLot view={view} alone />}
          <BarButtons
            lesser={{ label: 'Re-inspect', onPress: view.reinspect }}
            main={
              next
                ? {
                    label: 'Next stage',
                    onPress: () => view.openStage(next.id),
                  }
                : { label: 'Done', onPress: view.back }
            }
          />
        </>
      }
    >
      <StageNotices view={view} />
      <SealCard
        signed={signed}
        title={dotted(itpTitle(itp), stage.title, itp.reference)}
        timeZone={timeZone}
      />
      <CorrectButton view={view} signed={signed} />
      {itp.status === 'complete' && <LotRecordButton itp={itp} />}
      <LotDetails details={signed.details} />
      {stage.witnessPoint && (
        <WitnessCard view={view} witness={signed.witness} />
      )}
    </StageFrame>
  );
}
