import type { Membership, SignInReply } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

export const listCompanies = async ({ api }: Device) =>
  (await api.get<{ companies: Membership[] }>('/companies', 'companies'))
    .companies;

/** A token for another of this email's companies. An invitation is taken up by it. */
export const switchCompany = ({ api }: Device, companyId: string) =>
  api.post<SignInReply>('/auth/switch', { companyId }, 'token');
