import { createContext, useContext, type Context } from 'react';
import type { Device, SignedIn } from '../infrastructure/di/device';
import type { Platform } from '../infrastructure/platform';

export interface Session {
  platform: Platform;
  /** Remembers the account and opens its records; null goes back to Sign in. `between` runs while no records are open. */
  enter(account: SignedIn | null, between?: () => Promise<void>): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);
export const DeviceContext = createContext<Device | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) {
    throw new Error('This hook is used outside its provider.');
  }
  return value;
}

export const useSession = () => useProvided(SessionContext);

export const useDevice = () => useProvided(DeviceContext);
