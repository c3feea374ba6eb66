import type { SignInReply } from '@site-records/domain';
import { useDevice, useSession } from '../../../hooks/useDevice';
import { endSession } from '../application/endSession';
import { eraseRecords, noteHeldRecords } from '../application/eraseRecords';
import { accountOf } from '../application/signIn';

/** Leaves this account, for the one that a reply opens or, with none, for Sign in. */
export function useLeave() {
  const { platform, account } = useDevice();
  const { enter } = useSession();
  return async (next?: SignInReply) => {
    await endSession(platform, account);
    await (next
      ? enter(accountOf(account.serverUrl, next), () =>
          noteHeldRecords(platform, account),
        )
      : enter(null, () => eraseRecords(platform, account)));
  };
}
