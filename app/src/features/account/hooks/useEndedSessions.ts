import { useEffect } from 'react';
import type { Platform } from '../../../infrastructure/platform';
import { revokeEndedSessions } from '../application/endSession';

/** A server can come back with no change in the device's connection. */
const RETRY_MS = 60_000;

/** Keeps trying to revoke the tokens of those who signed out with no signal. */
export function useEndedSessions(platform: Platform): void {
  useEffect(() => {
    const revoke = () => void revokeEndedSessions(platform);
    revoke();
    const retry = setInterval(revoke, RETRY_MS);
    const stopWatching = platform.watchConnection(revoke);
    return () => {
      clearInterval(retry);
      stopWatching();
    };
  }, [platform]);
}
