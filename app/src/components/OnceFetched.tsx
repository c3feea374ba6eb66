import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useCaughtUp } from '../hooks/useSyncStatus';
import { NothingYet } from './NothingYet';
import { Waiting } from './Waiting';

/** Holds back a list's "nothing yet" until the first sync has shown it to be true. */
export function OnceFetched({
  what,
  children,
}: {
  what: string;
  children: ReactElement;
}) {
  const caughtUp = useCaughtUp();
  if (caughtUp === undefined) {
    return <Waiting />;
  }
  return caughtUp ? (
    children
  ) : (
    <NothingYet
      icon={CloudDownload}
      title={`Fetching your ${what}`}
      advice="This first time needs a connection. After it, everything works without one."
    />
  );
}
