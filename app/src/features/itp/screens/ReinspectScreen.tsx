import { dotted } from '@site-records/domain';
import { Chips } from '../../../components/Chips';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { WithItp } from '../components/WithItp';
import type { ItpInHand } from '../hooks/useItp';
import { useReinspect } from '../hooks/useReinspect';

function ReinspectForm({ run }: { run: ItpInHand }) {
  const { form, scope, back } = useReinspect(run);
  return (
    <FormScreen
      title="Re-inspect"
      subtitle={dotted(run.itp.location, run.itp.name)}
      onBack={back}
      form={form}
      submitLabel="Start re-inspection"
    >
      <Notice
        text={`This starts a new ITP, linked to ${run.itp.reference}. What is signed stays as it is.`}
      />
      <Labelled label="What to check again">
        <Chips label="What to check again" {...scope} />
      </Labelled>
      <FormField form={form} name="reason" />
    </FormScreen>
  );
}

export function ReinspectScreen() {
  return (
    <WithItp title="Re-inspect">{run => <ReinspectForm run={run} />}</WithItp>
  );
}
