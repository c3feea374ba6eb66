import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Waiting } from '../components/Waiting';
import {
  noteLeftWork,
  SignInScreen,
  UnlessRemoved,
  useEndedSessions,
} from '../features/account';
import { UnlessGuest } from '../features/inductions';
import { CountersignScreen } from '../features/itp';
import { tellNews } from '../hooks/useAction';
import { DeviceContext, SessionContext } from '../hooks/useDevice';
import { queryClientFor } from '../hooks/useRead';
import {
  openDevice,
  type Device,
  type SignedIn,
} from '../infrastructure/di/device';
import type { Platform } from '../infrastructure/platform';
import { forgetAddress } from '../navigation/forgetAddress';
import { Navigation } from './Navigation';

const ACCOUNT_SECRET = 'account';

/** Android can recreate the activity, and so mount a second Entrance, while the first is still opening or closing its device. */
const turn = new Mutex();

type Stage =
  | { at: 'opening'; error: Error | null }
  | { at: 'signIn' }
  | { at: 'inside'; device: Device; queries: QueryClient };

/** Shows Sign in, or opens the signed-in member's records and starts syncing them. */
export function Entrance({ platform }: { platform: Platform }) {
  const [stage, setStage] = useState<Stage>({ at: 'opening', error: null });
  const open = useRef<Device | null>(null);

  useEndedSessions(platform);

  const close = useCallback(async () => {
    const device = open.current;
    open.current = null;
    await device?.close();
  }, []);

  const reopen = useCallback(
    (between?: () => Promise<void>) => {
      setStage({ at: 'opening', error: null });
      return turn.runExclusive(async () => {
        try {
          await close();
          await between?.();
          const saved = await platform.secrets.read(ACCOUNT_SECRET);
          if (saved) {
            const device = await openDevice(platform, JSON.parse(saved));
            open.current = device;
            setStage({ at: 'inside', device, queries: queryClientFor(device) });
            device.notifier.register(tellNews);
            device.sync.start();
          } else {
            setStage({ at: 'signIn' });
          }
        } catch (error) {
          setStage({ at: 'opening', error: error as Error });
        }
      });
    },
    [platform, close],
  );

  useEffect(() => {
    void reopen();
    return () => void turn.runExclusive(close);
  }, [reopen, close]);

  const session = useMemo(
    () => ({
      platform,
      async enter(account: SignedIn | null, between?: () => Promise<void>) {
        if (open.current) {
          await noteLeftWork(open.current);
        }
        if (!account) {
          forgetAddress();
        }
        await (account
          ? platform.secrets.write(ACCOUNT_SECRET, JSON.stringify(account))
          : platform.secrets.erase(ACCOUNT_SECRET));
        await reopen(between);
      },
    }),
    [platform, reopen],
  );

  return (
    <SessionContext value={session}>
      {stage.at === 'opening' && (
        <Waiting read={{ error: stage.error, refetch: () => reopen() }} />
      )}
      {stage.at === 'signIn' && <SignInScreen />}
      {stage.at === 'inside' && (
        <DeviceContext value={stage.device}>
          <QueryClientProvider client={stage.queries}>
            <UnlessGuest StageScreen={CountersignScreen}>
              <UnlessRemoved>
                <Navigation />
              </UnlessRemoved>
            </UnlessGuest>
          </QueryClientProvider>
        </DeviceContext>
      )}
    </SessionContext>
  );
}
