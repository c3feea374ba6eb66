import type { FlashListRef } from '@shopify/flash-list';
import {
  resultsByItem,
  signedStageIds,
  stageInTheWay,
  unfinishedItems,
  type ChecklistItem,
  type ItemResultPatch,
  type Stage,
} from '@site-records/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import { useGo, useParams } from '../../../navigation/useGo';
import { readItpRun, type ItpRunData } from '../application/readItps';
import { recordResults, signStage } from '../application/runItp';

/** The ITP, and which of its stages is open: the one asked for, or else the first that is unsigned. */
export function useItpRun() {
  const { itpId, stageId } = useParams<'ItpRun'>();
  const go = useGo();
  const read = useRead(readItpRun, itpId);
  const stages = read.data?.itp.stages ?? [];
  const signed = signedStageIds(read.data?.stageResults ?? []);
  const stage =
    stages.find(one => one.id === stageId) ??
    stages.find(one => !signed.has(one.id)) ??
    stages.at(-1);
  // Pinned, so that signing a stage does not move the screen on to the next.
  useEffect(() => {
    if (stage && stage.id !== stageId) {
      go.change({ stageId: stage.id });
    }
  }, [go, stage, stageId]);
  return { read, stage, back: go.back };
}

export function useOpenStage(
  { itp, stageResults, timeZone }: ItpRunData,
  stage: Stage,
) {
  const device = useDevice();
  const go = useGo();
  const list = useRef<FlashListRef<ChecklistItem>>(null);
  const [showMissing, setShowMissing] = useState(false);
  const [signing, setSigning] = useState(false);

  const index = itp.stages.indexOf(stage);
  const seen = stageResults.find(result => result.stageId === stage.id);
  const signedIds = signedStageIds(stageResults);
  const missing = unfinishedItems(stage.items, seen?.results);
  const blocker = stageInTheWay(itp.stages, index, signedIds);
  const inHand = useRef({ itp, stageId: stage.id, seen });
  inHand.current = { itp, stageId: stage.id, seen };

  function goToMissing() {
    setShowMissing(true);
    void list.current?.scrollToIndex({
      index: missing[0]?.index ?? 0,
      animated: true,
    });
  }

  return {
    itp,
    timeZone,
    number: index + 1,
    seen,
    results: resultsByItem(seen?.results),
    signedIds,
    blocker,
    next: itp.stages[index + 1],
    doneCount: stage.items.length - missing.length,
    canSign: missing.length === 0 && !blocker,
    showMissing,
    signing,
    list,
    goToMissing,
    back: go.back,
    openStage: (stageId: string) => go.change({ stageId }),
    record: useCallback(
      (patch: ItemResultPatch) =>
        recordResults(device, inHand.current, [patch]).catch(tellError),
      [device],
    ),
    askToSign() {
      // Leaving a note's field saves it.
      Keyboard.dismiss();
      if (missing.length > 0) {
        goToMissing();
      } else if (blocker) {
        tellError(`Sign “${blocker.title}” first.`);
      } else {
        setSigning(true);
      }
    },
    stopSigning: () => setSigning(false),
    sign: (signature: Signature) =>
      signStage(device, inHand.current, signature),
  };
}
