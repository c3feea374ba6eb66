import {
  missingCountersigners,
  ncrsHolding,
  resultsFingerprint,
  stageInTheWay,
  type ItemResultPatch,
  type ItpStageResult,
  type Witness,
} from '@site-records/domain';
import { useState } from 'react';
import { tellError, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { lockAgain, type GuestStage } from '../../inductions';
import {
  recordResults,
  recordWitness,
  signStage,
  type StageAsSeen,
} from '../application/runItp';
import { useChecklist } from './useChecklist';
import { useStageResult } from './useItp';
import { useOpenRow } from './useOpenRow';
import { useShownToSigner } from './useShownToSigner';
import type { StageView } from './useStage';
import { useVerification } from './useVerification';

/** A stage that is not yet signed: its checklist, its witness and countersigners, and signing it. */
export function useOpenStage(
  view: StageView,
  saved: Seen<ItpStageResult> | null,
) {
  const { itp, stage, index, signedIds, failsKnown } = view;
  const device = useDevice();
  const go = useGo();
  const { witness = null, countersignatures = [] } = saved ?? {};
  const inHand = (seen: StageAsSeen | null) => ({
    itp,
    stageId: stage.id,
    seen,
    failsKnown,
  });

  const save = (patches: ItemResultPatch[], seq: number) =>
    recordResults(device, inHand(saved && { ...saved, seq }), patches);
  const checklist = useChecklist({ items: stage.items, saved, save });
  const [signing, setSigning] = useShownToSigner<StageAsSeen>(
    checklist.results,
  );
  const [changingAfter, setChangingAfter] = useState<string | null>(null);
  const [showAwaited, setShowAwaited] = useState(false);
  const unsigned = stageInTheWay(itp.stages, index, signedIds);
  const earlier = view.earlierHolds[stage.id];
  const blocker = unsigned
    ? { name: `“${unsigned.title}”`, open: () => view.openStage(unsigned.id) }
    : earlier && {
        name: `“${earlier.stage.title}” in ${earlier.reference}`,
        open: () => view.openItp(earlier.itpId, earlier.stage.id),
      };
  const [heldBy] = ncrsHolding(view.family, stage.id);
  const awaited = missingCountersigners(stage, countersignatures);
  const countersigned = countersignatures.map(one => one.id).join();

  const { refetch } = useStageResult(itp.id, stage.id);
  /** Outside parties are shown finished, saved results, since any later change would clear their signatures. */
  const onceFinished = useAction(async (open: () => unknown) => {
    setSigning(null);
    if (checklist.confirmFinished()) {
      // A read waits its turn behind the saves.
      await refetch();
      await open();
    }
  });
  const place = { itpId: itp.id, stageId: stage.id };
  const [handingOver, setHandingOver] = useState<GuestStage>();
  async function handOver(guest: GuestStage) {
    const asked = { projectId: itp.projectId, passId: null, stage: guest };
    if (!(await lockAgain(device, asked))) {
      setHandingOver(guest);
    }
  }

  return {
    checklist,
    ...useOpenRow(view, checklist, saved?.seq ?? 0, save),
    verification: useVerification(view, saved),
    blocker,
    heldBy,
    awaited,
    showAwaited,
    witness,
    countersignatures,
    cleared: (saved?.clearedCountersignatures ?? []).filter(
      one => !countersignatures.some(standing => standing.party === one.party),
    ),
    /** Countersigned results are read-only until the user asks, so that a stray tap cannot clear a signature. */
    guarded: countersigned !== '' && countersigned !== changingAfter,
    allowChanges: () => setChangingAfter(countersigned),
    saveWitness: (next: Witness, seq: number) =>
      recordWitness(device, inHand(saved && { ...saved, seq }), next),
    countersign: (party?: string) =>
      onceFinished.run(() => handOver({ ...place, party })),
    /** Set while the member chooses a PIN. */
    handingOver,
    stopHandingOver: () => setHandingOver(undefined),
    attachCertificate: (party: string) =>
      onceFinished.run(() =>
        go.to('AttachCertificate', {
          ...place,
          party,
          covers: resultsFingerprint(checklist.results),
        }),
      ),
    askToSign() {
      if (!checklist.confirmFinished()) {
        return;
      }
      if (blocker) {
        checklist.list.current?.scrollToOffset({ offset: 0, animated: true });
        tellError(`Sign ${blocker.name} first.`);
      } else if (heldBy) {
        checklist.list.current?.scrollToOffset({ offset: 0, animated: true });
        tellError('The NCR must be approved first.');
      } else if (awaited.length > 0) {
        setShowAwaited(true);
        checklist.list.current?.scrollToEnd({ animated: true });
      } else {
        setSigning({
          ...checklist.asSeen(),
          witness,
          countersignatures,
          submissions: saved?.submissions,
        });
      }
    },
    signing,
    stopSigning: () => setSigning(null),
    sign: (signature: Signature) =>
      signStage(device, inHand(signing), signature),
  };
}

export type OpenStageView = ReturnType<typeof useOpenStage>;
