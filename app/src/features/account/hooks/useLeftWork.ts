import { useEffect, useState } from 'react';
import { tellError, useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useDevice';
import type { SignedIn } from '../../../infrastructure/di/device';
import { shareUnsentWork } from '../../sync';
import { accountsWithWork, withLeftAccount } from '../application/leftWork';

export interface LeftWorkOwner {
  installationId: string;
  email: string;
  /** The companies that they are still in, whose work is sent when they go back. */
  companyIds: readonly string[];
}

/** Unsent work on this device for companies that the person is no longer in. */
export function useLeftWork({
  installationId,
  email,
  companyIds,
}: LeftWorkOwner) {
  const { platform } = useSession();
  const [accounts, setAccounts] = useState<SignedIn[]>([]);
  useEffect(() => {
    accountsWithWork(platform, { installationId, email }).then(
      setAccounts,
      tellError,
    );
  }, [platform, installationId, email]);
  return {
    accounts: accounts.filter(one => !companyIds.includes(one.companyId)),
    share: useAction((account: SignedIn) =>
      withLeftAccount(platform, account, shareUnsentWork),
    ),
  };
}
