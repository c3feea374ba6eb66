import { currentStage } from '@site-records/domain';
import { useRead } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readStanding } from '../application/readItps';
import { useLastItpId } from '../hooks/useLastItp';
import { ItpRow } from './ItpRow';

function ContinueItp({ itpId }: { itpId: string }) {
  const go = useGo();
  const itp = useRead(readStanding, itpId).data;
  return itp && itp.line.status !== 'withdrawn' && currentStage(itp.line) ? (
    <ItpRow
      lead="Continue"
      itp={itp}
      onOpen={() => go.to('ItpRun', { itpId })}
    />
  ) : null;
}

/** Offers the ITP last opened on this device, until it is complete. */
export function ContinueItpCard({ projectId }: { projectId: string }) {
  const [itpId] = useLastItpId(projectId);
  return itpId ? <ContinueItp itpId={itpId} /> : null;
}
