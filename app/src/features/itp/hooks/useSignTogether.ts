import { counted } from '@site-records/domain';
import { useMemo, useState } from 'react';
import { tell } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  cautionsOn,
  readStagesToSign,
  signTogether,
  type StageToSign,
} from '../application/manyLots';

export type { StageToSign };

export function useSignTogether() {
  const { projectId, templateId, stageId } = useParams<'SignTogether'>();
  const device = useDevice();
  const go = useGo();
  const read = useRead(readStagesToSign, { projectId, templateId, stageId });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  /** As they were shown. What others change meanwhile is kept apart, as with any signature. */
  const [signing, setSigning] = useState<StageToSign[] | null>(null);
  const [refused, setRefused] = useState<{ lot: string; why: string }[]>([]);
  const chosen = useMemo(
    () =>
      (read.data ?? []).filter(one => ticks[one.itp.id] ?? !cautionsOn(one)[0]),
    [read.data, ticks],
  );
  return {
    read,
    chosen,
    cautionsOn,
    refused,
    signing,
    timeZone: useSiteZone(projectId) ?? 'UTC',
    tick: (itpId: string, on: boolean) => setTicks({ ...ticks, [itpId]: on }),
    open: (itpId: string) => go.to('ItpRun', { itpId, stageId }),
    askToSign: () => setSigning(chosen[0] ? chosen : null),
    stopSigning: () => setSigning(null),
    async sign(stages: readonly StageToSign[], signature: Signature) {
      const failed = await signTogether(device, stages, signature);
      setRefused(failed);
      tell(`${counted(stages.length - failed.length, 'stage')} signed`);
      if (failed.length === 0) {
        go.back();
      }
    },
    back: go.back,
  };
}
