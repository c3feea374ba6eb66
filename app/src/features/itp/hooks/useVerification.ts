import {
  isRecorded,
  resultsByItem,
  stageCheckType,
  standingSubmission,
  type ItpStageResult,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useRecordList } from '../../../hooks/useRecords';
import { returnSubmission } from '../application/checkStage';
import type { StageView } from './useStage';

/** The subcontractor's part of an open stage, as the site team sees it. */
export function useVerification(
  { itp, stage }: StageView,
  saved: ItpStageResult | null,
) {
  const device = useDevice();
  const checks = (
    useRecordList(stageCheckType, { by: { itpId: itp.id } }).data ?? []
  ).filter(check => check.stageId === stage.id);
  const own = checks.find(check => check.memberId === itp.assigneeMemberId);
  const submissions = saved?.submissions ?? [];
  const standing = standingSubmission(saved);
  const [returning, setReturning] = useState(false);
  // A stage that arrives checked opens on its summary, unless there is a Fail to look at.
  const [folded, setFolded] = useState(
    !!standing &&
      ![...standing.results, ...(saved?.results ?? [])].some(
        one => one.outcome === 'fail',
      ),
  );
  const said = standing?.results ?? own?.results;
  return {
    checks,
    submissions,
    standing,
    /** Set while an assignee has still to submit. */
    awaitedFrom: standing ? null : itp.assigneeMemberId,
    begun: own?.results.filter(isRecorded).length ?? 0,
    /** What the subcontractor has said of each item, submitted or not. */
    said: resultsByItem(said),
    folded: folded && !!standing,
    unfold: () => setFolded(false),
    returning: returning && standing,
    setReturning,
    sendBack: async (reason: string) =>
      standing &&
      returnSubmission(
        device,
        { itpId: itp.id, stageId: stage.id },
        standing,
        reason,
      ),
  };
}

export type Verification = ReturnType<typeof useVerification>;
