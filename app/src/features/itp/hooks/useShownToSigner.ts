import { resultsFingerprint, type ItemResult } from '@site-records/domain';
import { useEffect, useMemo, useState } from 'react';
import { tellError } from '../../../hooks/useAction';

/**
 * Holds what a signer was shown, from when they are asked to sign. If the
 * results change meanwhile, it lets go and says so: nobody signs what they have not seen.
 */
export function useShownToSigner<
  Shown extends { results: readonly ItemResult[] },
>(current: readonly ItemResult[]) {
  const [shown, setShown] = useState<Shown | null>(null);
  const changed = useMemo(
    () =>
      shown !== null &&
      resultsFingerprint(shown.results) !== resultsFingerprint(current),
    [shown, current],
  );
  useEffect(() => {
    if (changed) {
      setShown(null);
      tellError('The results changed just now. Check them, then sign.');
    }
  }, [changed]);
  return [changed ? null : shown, setShown] as const;
}
