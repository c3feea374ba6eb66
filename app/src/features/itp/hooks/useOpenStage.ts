import {
  missingCountersigners,
  resultsFingerprint,
  stageInTheWay,
  type ItpStageResult,
  type RowsPatch,
  type Witness,
} from '@site-records/domain';
import { useCallback, useState } from 'react';
import { tellError, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import {
  recordResults,
  recordWitness,
  signStage,
  type StageAsSeen,
} from '../application/runItp';
import { useChecklist } from './useChecklist';
import { useStageResult } from './useItp';
import { useShownToSigner } from './useShownToSigner';
import type { StageView } from './useStage';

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

  const checklist = useChecklist({
    items: stage.items,
    saved,
    save: (patches, seq) =>
      recordResults(device, inHand(saved && { ...saved, seq }), patches),
  });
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
  const awaited = missingCountersigners(stage, countersignatures);
  const countersigned = countersignatures.map(one => one.id).join();

  const { refetch } = useStageResult(itp.id, stage.id);
  /** Outside parties are shown finished, saved results, since any later change would clear their signatures. */
  const onceFinished = useAction(async (open: () => void) => {
    setSigning(null);
    if (checklist.confirmFinished()) {
      // A read waits its turn behind the saves.
      await refetch();
      open();
    }
  });
  const [opened, setOpened] = useState<{ itemId: string; rowId?: string }>();
  const table = stage.items.find(({ id }) => id === opened?.itemId)?.table;
  const rows = checklist.byItem.get(opened?.itemId ?? '')?.rows ?? [];
  const row = rows.find(({ id }) => id === opened?.rowId);
  const place = { itpId: itp.id, stageId: stage.id };

  return {
    checklist,
    openRow: useCallback(
      (itemId: string, rowId?: string) => setOpened({ itemId, rowId }),
      [],
    ),
    row: opened &&
      table && {
        draftKey: `row ${itp.id} ${itp.templateVersion} ${stage.id} ${opened.itemId}`,
        table,
        row,
        place: (row ? rows.indexOf(row) : rows.length) + 1,
        seq: saved?.seq ?? 0,
        save: (patch: Omit<RowsPatch, 'itemId'>, seq: number) =>
          recordResults(device, inHand(saved && { ...saved, seq }), [
            { ...patch, itemId: opened.itemId },
          ]),
        onClose: () => setOpened(undefined),
      },
    blocker,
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
      onceFinished.run(() => go.to('Countersign', { ...place, party })),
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
      } else if (awaited.length > 0) {
        setShowAwaited(true);
        checklist.list.current?.scrollToEnd({ animated: true });
      } else {
        setSigning({ ...checklist.asSeen(), witness, countersignatures });
      }
    },
    signing,
    stopSigning: () => setSigning(null),
    sign: (signature: Signature) =>
      signStage(device, inHand(signing), signature),
  };
}

export type OpenStageView = ReturnType<typeof useOpenStage>;
