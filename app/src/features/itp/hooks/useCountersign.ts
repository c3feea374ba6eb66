import {
  resultsByItem,
  resultsFingerprint,
  type ItemResult,
} from '@site-records/domain';
import { useState } from 'react';
import { useNewsWaits } from '../../../hooks/messageHosts';
import { useBackButton } from '../../../hooks/useBackButton';
import { useDevice } from '../../../hooks/useDevice';
import { useMemberNames } from '../../../hooks/useRecords';
import type { GuestStage } from '../../inductions';
import { countersign, type StageAsSeen } from '../application/runItp';
import { useShownToSigner } from './useShownToSigner';
import { useCountersignerForm } from './useCountersigner';
import { useItp, useStageResult } from './useItp';

const NO_RESULTS: ItemResult[] = [];

/** The phone in an outside party's hands. The only way on from their stage is the member's PIN. */
export function useCountersign(place: GuestStage) {
  useNewsWaits();
  const { itpId, stageId } = place;
  const device = useDevice();
  const { read, run } = useItp(itpId);
  const seen = useStageResult(itpId, stageId).data;
  const results = seen?.results ?? NO_RESULTS;
  const [shown, show] = useShownToSigner<StageAsSeen>(results);
  const [png, setPng] = useState<string | null>(null);
  const [drawing, setDrawing] = useState(false);
  const [ended, setEnded] = useState<'signed' | 'unsigned' | null>(null);
  const [unlocking, setUnlocking] = useState(false);
  useBackButton(() => setEnded(ended ?? 'unsigned'));

  const form = useCountersignerForm(place, { initial: {} }, async who => {
    if (!run || !shown || !png) {
      throw new Error('Draw your signature in the box first.');
    }
    const covers = resultsFingerprint(shown.results);
    await countersign(
      device,
      { itp: run.itp, stageId, seen: shown },
      { ...who, covers },
      { png },
    );
    setEnded('signed');
  });

  return {
    read,
    run,
    party: place.party,
    index: run?.itp.stages.findIndex(({ id }) => id === stageId) ?? -1,
    byItem: resultsByItem(results),
    results,
    form,
    setPng(drawn: string | null) {
      setPng(drawn);
      form.clearFailure();
    },
    drawing,
    setDrawing,
    signing: shown !== null,
    startSigning() {
      setPng(null);
      show(seen ?? null);
    },
    stopSigning: () => show(null),
    ended,
    decline: () => setEnded('unsigned'),
    ownerName: useMemberNames()(device.account.memberId),
    unlocking,
    setUnlocking,
  };
}
