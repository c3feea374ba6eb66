import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../components/Waiting';
import { useGo, useParams } from '../../../navigation/useGo';
import type { Site } from '../application/readInductions';
import { useSite } from '../hooks/useSite';

/** Gives a screen its project and induction, and stands in for the screen until they are read. */
export function WithSite({ children }: { children(site: Site): ReactElement }) {
  const read = useSite(useParams<'Induction'>().projectId);
  const { back } = useGo();
  return read.data ? (
    children(read.data)
  ) : (
    <WaitingScreen title="Induction" read={read} onBack={back} />
  );
}
