import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../components/Waiting';
import { useGo, useParams } from '../../../navigation/useGo';
import { useItp, type ItpInHand } from '../hooks/useItp';

/** Draws its screen once the ITP that the route names has been read. */
export function WithItp({
  title,
  children,
}: {
  title: string;
  children(run: ItpInHand): ReactElement;
}) {
  const { read, run } = useItp(useParams<'ItpDetails'>().itpId);
  const go = useGo();
  return run ? (
    children(run)
  ) : (
    <WaitingScreen title={title} read={read} onBack={go.back} />
  );
}
