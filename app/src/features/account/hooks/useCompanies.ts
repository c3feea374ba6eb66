import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { keyFor } from '../../../hooks/queryKeys';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import { listCompanies, switchCompany } from '../application/companies';
import { useCompanyForm } from './useCompanyForm';
import { useLeave } from './useLeave';

export function useCompanies() {
  const device = useDevice();
  const { account } = device;
  const { serverUrl, token, installationId, email } = account;
  const go = useGo();
  const leave = useLeave();
  const [creating, setCreating] = useState(false);
  const companies = useQuery({
    queryKey: keyFor.server('/companies'),
    queryFn: () => listCompanies(device),
    staleTime: 0,
  });
  const moveTo: typeof leave = reply => {
    // The next account opens at whatever address the browser is on.
    go.to('Projects');
    return leave(reply);
  };
  return {
    companies,
    currentId: account.companyId,
    owner: companies.data && {
      installationId,
      email,
      companyIds: companies.data.map(company => company.companyId),
    },
    switchTo: useAction(async (companyId: string) =>
      moveTo(await switchCompany(device, companyId)),
    ),
    creating,
    setCreating,
    form: useCompanyForm(serverUrl, token, moveTo),
    back: go.back,
  };
}
