import { companyType, type Company } from '@site-records/domain';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { WithRecord } from '../../../components/records/WithRecord';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useCompanyName } from '../hooks/useCompanyName';

function NameForm({ company }: { company: Seen<Company> }) {
  const { form, back } = useCompanyName(company);
  return (
    <FormScreen
      title="Rename company"
      onBack={back}
      form={form}
      submitLabel="Save"
    >
      <ConflictNotice recordId={company.id} />
      <FormField
        form={form}
        name="name"
        hint="PDFs that are already sealed keep the old name."
      />
      <FoldedHistory type={companyType} record={company} />
    </FormScreen>
  );
}

export function CompanyNameScreen() {
  return (
    <WithRecord type={companyType} id={useDevice().account.companyId}>
      {company => <NameForm company={company} />}
    </WithRecord>
  );
}
