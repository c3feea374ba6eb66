import { type NewCompany, type SignInReply } from '@site-records/domain';
import { ServerApi } from '../../../infrastructure/api/serverApi';
import type { SignedIn } from '../../../infrastructure/di/device';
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
  company: NewCompany,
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
    memberId: member.id,
    companyId: member.companyId,
    role: member.role,
    email: member.email,
    serverUrl,
    installationId,
    token,
  };
