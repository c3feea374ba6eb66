import {
  dotted,
  itpTitle,
  resultsByItem,
  type ItpStageResult,
  type Stage,
} from '@site-records/domain';
import Hand from 'lucide-react-native/icons/hand';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SealCard } from '../../../components/media/SealCard';
import { Notice } from '../../../components/Notice';
import { WaitingScreen } from '../../../components/Waiting';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { ShareItpButton } from '../../seals';
import { ChecklistBar } from '../components/ChecklistBar';
import {
  CountersignatureCard,
  Countersignatures,
} from '../components/Countersignatures';
import { ItemCard } from '../components/ItemCard';
import { itemFailure } from '../components/itemFailure';
import { LockedItem } from '../components/LockedItem';
import { SignStageSheet } from '../components/SignStageSheet';
import { StageFrame } from '../components/StageFrame';
import { StageNotices } from '../components/StageNotices';
import { WitnessCard } from '../components/WitnessCard';
import { useStageResult, type ItpInHand } from '../hooks/useItp';
import { useItpRun } from '../hooks/useItpRun';
import { useOpenStage } from '../hooks/useOpenStage';
import { useStage, type StageView } from '../hooks/useStage';

function OpenStage({
  view,
  saved,
}: {
  view: StageView;
  saved: Seen<ItpStageResult> | null;
}) {
  const open = useOpenStage(view, saved);
  const { checklist, blocker, guarded } = open;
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
            item,
            number,
            children: itemFailure(view, item, number, result),
          };
          return guarded ? (
            <LockedItem {...shown} result={result} />
          ) : (
            <ItemCard
              {...shown}
              projectId={view.itp.projectId}
              checklist={checklist}
            />
          );
        }}
        footer={<Countersignatures open={open} timeZone={view.timeZone} />}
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
            text={`“${blocker.title}” must be signed before this stage can be.`}
            onPress={() => view.openStage(blocker.id)}
          />
        )}
        <StageNotices view={view} />
        {view.stage.witnessPoint && (
          <WitnessCard
            view={view}
            witness={open.witness}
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
      {open.signing && (
        <SignStageSheet view={view} open={open} shown={open.signing} />
      )}
    </>
  );
}

function SignedStage({
  view,
  signed,
}: {
  view: StageView;
  signed: ItpStageResult;
}) {
  const { itp, stage, next, timeZone } = view;
  const results = resultsByItem(signed.results);
  return (
    <StageFrame
      view={view}
      locked
      rows={stage.items}
      footer={signed.countersignatures.map(given => (
        <CountersignatureCard
          key={given.id}
          given={given}
          timeZone={timeZone}
        />
      ))}
      renderRow={(item, row) => {
        const [number, result] = [view.numberOf(row), results.get(item.id)];
        return (
          <LockedItem item={item} number={number} result={result}>
            {itemFailure(view, item, number, result)}
          </LockedItem>
        );
      }}
      bar={
        <View className="flex-row gap-2">
          <Button
            kind="plain"
            label="Re-inspect"
            onPress={view.reinspect}
            className="flex-1"
          />
          <Button
            label={next ? 'Next stage' : 'Done'}
            onPress={next ? () => view.openStage(next.id) : view.back}
            className="flex-1"
          />
        </View>
      }
    >
      <StageNotices view={view} />
      <SealCard
        signed={signed}
        title={dotted(itpTitle(itp), stage.title)}
        timeZone={timeZone}
      />
      {itp.status === 'complete' && <ShareItpButton itpId={itp.id} />}
      {stage.witnessPoint && (
        <WitnessCard view={view} witness={signed.witness} />
      )}
    </StageFrame>
  );
}

function StageScreen({ run, stage }: { run: ItpInHand; stage: Stage }) {
  const view = useStage(run, stage);
  const read = useStageResult(run.itp.id, stage.id);
  if (read.data === undefined) {
    return (
      <StageFrame
        view={view}
        locked={view.signedIds.has(stage.id)}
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

export function ItpRunScreen() {
  const { read, run, stage, back } = useItpRun();
  return run && stage ? (
    <StageScreen key={stage.id} run={run} stage={stage} />
  ) : (
    <WaitingScreen title="ITP" read={read} onBack={back} />
  );
}
