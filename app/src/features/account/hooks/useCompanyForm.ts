import {
  newCompanyFields,
  newId,
  type SignInReply,
} from '@site-records/domain';
import { useState } from 'react';
import { useSession } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { createCompany } from '../application/signIn';

/** However often it is sent, it makes one company. */
export function useCompanyForm(
  serverUrl: string,
  token: string,
  onCreated: (reply: SignInReply) => Promise<unknown>,
) {
  const { platform } = useSession();
  const [requestId] = useState(newId);
  return useFieldsForm({
    fields: newCompanyFields,
    initial: { name: '', displayName: '', setupCode: '' },
    onSubmit: async company =>
      onCreated(
        await createCompany(platform, serverUrl, token, {
          ...company,
          requestId,
        }),
      ),
  });
}
