import { actorOf, type SignInReply } from '@site-records/domain';
import { ServerApi } from '../../../infrastructure/api/serverApi';
import type { Device, SignedIn } from '../../../infrastructure/di/device';
import type { Platform } from '../../../infrastructure/platform';

export const askForCode = (
  platform: Platform,
  serverUrl: string,
  email: string,
) =>
  new ServerApi(platform, serverUrl).post<{ sent: true }>(
    '/auth/code',
    { email },
    'sent',
  );

export const checkCode = (
  platform: Platform,
  serverUrl: string,
  email: string,
  code: string,
) =>
  new ServerApi(platform, serverUrl).post<SignInReply>(
    '/auth/verify',
    { email, code },
    'token',
  );

export const createCompany = (
  platform: Platform,
  serverUrl: string,
  token: string,
  company: { name: string; displayName: string },
) =>
  new ServerApi(platform, serverUrl, token).post<SignInReply>(
    '/companies',
    company,
    'token',
  );

/** Null for someone who has no company yet. */
export const accountOf = (
  serverUrl: string,
  { member, token, installationId }: SignInReply,
): SignedIn | null =>
  member && {
    ...actorOf(member),
    email: member.email,
    serverUrl,
    installationId,
    token,
  };

/** Ends the token if the server can be reached. Unsent work stays on the device either way. */
export function endSession({ platform, account }: Device): void {
  // The device's own requests are given up as it closes.
  new ServerApi(platform, account.serverUrl, account.token)
    .post<{ signedOut: true }>('/auth/sign-out', {}, 'signedOut')
    .catch(() => {});
}
