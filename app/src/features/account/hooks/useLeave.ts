import type { SignInReply } from '@site-records/domain';
import { useDevice, useSession } from '../../../hooks/useDevice';
import { accountOf, endSession } from '../application/signIn';

/** Leaves this account, for the one that a reply opens or, with none, for Sign in. */
export function useLeave() {
  const device = useDevice();
  const { enter } = useSession();
  return async (next?: SignInReply) => {
    endSession(device);
    await enter(next ? accountOf(device.account.serverUrl, next) : null);
  };
}
