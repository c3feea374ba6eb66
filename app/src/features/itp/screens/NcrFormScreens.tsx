import { itpTitle, ncrType, type Ncr } from '@site-records/domain';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { EditRecordScreen } from '../../../components/records/RecordForms';
import { WaitingScreen } from '../../../components/Waiting';
import { useGo, useParams } from '../../../navigation/useGo';
import { useNcrSources, useNewNcr, type NcrSources } from '../hooks/useNewNcr';

const ASKED = [
  'description',
  'photoIds',
  'cause',
  'disposition',
  'proposal',
] as const;

function NewNcrForm({ sources }: { sources: NcrSources }) {
  const { form, on, back } = useNewNcr(sources);
  const { itp } = sources;
  return (
    <FormScreen
      title="Raise NCR"
      subtitle={itpTitle(itp)}
      onBack={back}
      form={form}
      submitLabel="Save NCR"
    >
      {itp.status === 'open' && (
        <Notice text="Later stages cannot be signed until its disposition is approved." />
      )}
      {on && <ChoiceField label="Raised on" {...on} />}
      {ASKED.map(name => (
        <FormField
          key={name}
          form={form}
          name={name}
          projectId={itp.projectId}
          hint={
            name === 'cause'
              ? 'This and the disposition can be added later'
              : undefined
          }
        />
      ))}
    </FormScreen>
  );
}

export function NewNcrScreen() {
  const read = useNcrSources();
  const { back } = useGo();
  return read.data ? (
    <NewNcrForm sources={read.data} />
  ) : (
    <WaitingScreen title="Raise NCR" read={read} onBack={back} />
  );
}

const approvalWarning = ({ status }: Ncr) =>
  status === 'approved' && (
    <Notice
      tone="hold"
      text="This NCR is approved. If you change its words or disposition, it needs approval again."
    />
  );

export function EditNcrScreen() {
  return (
    <EditRecordScreen
      type={ncrType}
      id={useParams<'EditNcr'>().ncrId}
      lead={approvalWarning}
      asked={ASKED}
    />
  );
}

export function NcrActionScreen() {
  return (
    <EditRecordScreen
      type={ncrType}
      id={useParams<'NcrAction'>().ncrId}
      title="Action and evidence"
      asked={['action', 'evidencePhotoIds', 'evidencePdfIds']}
    />
  );
}
