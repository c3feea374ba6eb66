import { itpStageResultType, type Stage } from '@site-records/domain';
import { View } from 'react-native';
import { WaitingScreen } from '../../../components/Waiting';
import { useMay } from '../../../hooks/useRecords';
import { AssignedStage } from '../components/AssignedStage';
import { OpenStage } from '../components/OpenStage';
import { SignedStage } from '../components/SignedStage';
import { StageFrame } from '../components/StageFrame';
import { useStageResult, type ItpInHand } from '../hooks/useItp';
import { useItpRun } from '../hooks/useItpRun';
import { useStage, type StageView } from '../hooks/useStage';

/** The results are read here, so that saving one leaves `view`, and all that is drawn from it, alone. */
function StageResults({ view }: { view: StageView }) {
  const { itp, stage } = view;
  const read = useStageResult(itp.id, stage.id);
  const signed = view.signedIds.has(stage.id);
  // During a first sync, an ITP can arrive before its signed stages.
  if (read.data === undefined || (signed && !read.data)) {
    return (
      <StageFrame
        view={view}
        locked={signed}
        read={read}
        rows={undefined}
        renderRow={() => <View />}
      />
    );
  }
  return read.data?.locked ? (
    <SignedStage view={view} signed={read.data} />
  ) : (
    <OpenStage view={view} saved={read.data} />
  );
}

function StageScreen({ run, stage }: { run: ItpInHand; stage: Stage }) {
  const view = useStage(run, stage);
  return useMay('read', itpStageResultType) ? (
    <StageResults view={view} />
  ) : (
    <AssignedStage view={view} />
  );
}

export function ItpRunScreen() {
  const { read, run, stage, back } = useItpRun();
  return run && stage ? (
    <StageScreen key={stage.id} run={run} stage={stage} />
  ) : (
    <WaitingScreen title="ITP" read={read} onBack={back} />
  );
}
