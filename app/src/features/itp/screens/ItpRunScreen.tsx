import { dotted, itpTitle, type Stage } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { SealCard } from '../../../components/media/SealCard';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { WaitingScreen } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import type { ItpRunData } from '../application/readItps';
import { ItemCard } from '../components/ItemCard';
import { LockedItem } from '../components/LockedItem';
import { StageStrip } from '../components/StageStrip';
import { Tally } from '../components/Tally';
import { useChecklist } from '../hooks/useChecklist';
import { useItpRun, useOpenStage } from '../hooks/useItpRun';

function OpenStage({ run, stage }: { run: ItpRunData; stage: Stage }) {
  const view = useOpenStage(run, stage);
  const { itp, seen, blocker, next, timeZone } = view;
  const checklist = useChecklist({
    items: stage.items,
    saved: seen?.results,
    save: patches => Promise.all(patches.map(view.record)),
  });
  const locked = seen?.locked ?? false;

  const lockedBar = next ? (
    <Button label="Next stage" onPress={() => view.openStage(next.id)} />
  ) : (
    <Button kind="plain" label="Done" onPress={view.back} />
  );
  const openBar = (
    <>
      <View className="-my-2 min-h-12 flex-row items-center justify-between">
        <Words
          kind="small"
          ink="quiet"
        >{`${view.doneCount} of ${stage.items.length} done · saved`}</Words>
        {view.doneCount < stage.items.length && (
          <Button
            kind="link"
            label="Go to missing item"
            onPress={view.goToMissing}
          />
        )}
      </View>
      <Button
        kind={view.canSign ? 'main' : 'blocked'}
        icon={PenLine}
        label="Sign stage"
        onPress={view.askToSign}
      />
    </>
  );

  return (
    <>
      <ListScreen
        title={itp.name}
        subtitle={dotted(itp.location, `version ${itp.templateVersion}`)}
        onBack={view.back}
        actions={
          <View className="pr-3">
            {locked && <Pill tone="pass" icon={Lock} label="Locked" />}
            {!locked && stage.holdPoint && (
              <Pill tone="hold" icon={Hand} label="Hold point" />
            )}
          </View>
        }
        pinned={
          <StageStrip
            stages={itp.stages}
            openId={stage.id}
            signedIds={view.signedIds}
            onOpen={view.openStage}
          />
        }
        listRef={view.list}
        rows={stage.items}
        keyOf={item => item.id}
        renderRow={(item, index) => {
          const row = {
            item,
            number: `${view.number}.${index + 1}`,
            result: view.results.get(item.id),
          };
          return locked ? (
            <LockedItem {...row} />
          ) : (
            <ItemCard
              {...row}
              projectId={itp.projectId}
              checklist={checklist}
            />
          );
        }}
        bar={locked ? lockedBar : openBar}
      >
        {itp.status === 'complete' && (
          <Notice
            tone="pass"
            icon={CircleCheck}
            text="Complete: every stage is signed."
          />
        )}
        {seen && locked && (
          <SealCard
            signed={seen}
            title={dotted(itpTitle(itp), stage.title)}
            timeZone={timeZone}
          />
        )}
        {blocker && !locked && (
          <Notice
            tone="hold"
            icon={Hand}
            text={`“${blocker.title}” must be signed before this stage can be.`}
            onPress={() => view.openStage(blocker.id)}
          />
        )}
      </ListScreen>
      {view.signing && !locked && (
        <SignSheet
          title={`Sign stage ${view.number}: ${stage.title}`}
          consequence="Once signed, this stage cannot be changed."
          timeZone={timeZone}
          onSign={view.sign}
          onClose={view.stopSigning}
        >
          <Tally results={seen?.results ?? []} />
        </SignSheet>
      )}
    </>
  );
}

export function ItpRunScreen() {
  const { read, stage, back } = useItpRun();
  return read.data && stage ? (
    <OpenStage key={stage.id} run={read.data} stage={stage} />
  ) : (
    <WaitingScreen title="ITP" read={read} onBack={back} />
  );
}
