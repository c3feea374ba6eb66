import { companyType, type Company } from '@site-records/domain';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

export function useCompanyName({ id, name, ...company }: Seen<Company>) {
  const { writer } = useDevice();
  const { back } = useGo();
  const form = useChangesForm('company name', {
    fields: companyType.fields,
    seen: { name },
    seq: company.seq,
    onSave: ({ changed, seq }) =>
      writer.update(companyType, { id, seq }, changed).then(back),
  });
  return { form, back };
}
