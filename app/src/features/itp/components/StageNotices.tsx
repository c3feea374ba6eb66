import {
  currentStage,
  dotted,
  outstandingText,
  outstandingTone,
  stageResultId,
  standingText,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { Notice } from '../../../components/Notice';
import type { StageView } from '../hooks/useStage';
import { CorrectionNotices } from './Corrections';
import { StageNcrs } from './LotNcrs';
import { NewerVersion } from './NewerVersion';
import { SetAsideNotice } from './SetAsideResults';

/** What anyone on this stage should know of the rest of the ITP. */
export const StageNotices = memo(({ view }: { view: StageView }) => {
  const {
    itp,
    line,
    stage,
    outstanding,
    failedElsewhere,
    conflictElsewhere,
    previous,
  } = view;
  const complete = !currentStage(line);
  const left = complete ? outstanding : failedElsewhere;
  const [first] = left;
  const failedIn = itp.stages.filter(({ id }) =>
    failedElsewhere.some(one => one.stageId === id),
  );
  return (
    <>
      <CorrectionNotices view={view} />
      {itp.withdrawn && (
        <Notice
          tone="hold"
          text="This ITP was withdrawn. Recording anything on it reopens it."
        />
      )}
      {complete && !first && !itp.correction && (
        <Notice
          tone="pass"
          icon={CircleCheck}
          text="Complete: every stage is signed."
        />
      )}
      {first && (
        <Notice
          tone={outstandingTone(left)}
          icon={TriangleAlert}
          text={
            complete
              ? standingText(line, outstanding)
              : `${outstandingText(failedElsewhere)} in ${failedIn.map(one => one.title).join(', ')}`
          }
          onPress={() => view.openItem(first)}
        />
      )}
      <StageNcrs view={view} />
      {view.signedIds.size === 0 && <NewerVersion itpId={itp.id} />}
      {!complete && itp.otherVersions.length > 0 && (
        <SetAsideNotice itp={itp} onOpen={view.openDetails} />
      )}
      {previous && !itp.correction && (
        <Notice
          icon={RotateCcw}
          text={dotted(
            `Re-inspection of ${previous.reference}`,
            itp.reinspectionReason,
          )}
          onPress={() => view.openItp(previous.itpId)}
        />
      )}
      {view.reinspections
        .filter(again => !again.line.correction)
        .map(again => (
          <Notice
            key={again.line.id}
            icon={RotateCcw}
            text={dotted(
              `Re-inspected in ${again.line.reference}`,
              standingText(again.line, again.outstanding),
            )}
            onPress={() => view.openItp(again.line.itpId)}
          />
        ))}
      {conflictElsewhere && (
        <Notice
          tone="hold"
          icon={TriangleAlert}
          text={`“${conflictElsewhere.title}” has a conflict to review.`}
          onPress={() => view.openStage(conflictElsewhere.id)}
        />
      )}
      <ConflictNotice recordId={stageResultId(itp.id, stage.id)} />
    </>
  );
});
