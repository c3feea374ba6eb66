import { permitType, type Permit } from '@site-records/domain';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Pill } from '../../../components/Pill';
import { statusSteps } from '../../../components/records/RecordHistory';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { StepButtons } from '../../../components/records/StepButtons';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { PERMIT_STEP_LOOKS } from '../components/permitLooks';
import { usePermit } from '../hooks/usePermits';

function PermitDetails({ permit }: { permit: Seen<Permit> }) {
  const { look, steps, closing, close, stopClosing } = usePermit(permit);
  return (
    <RecordScreen
      type={permitType}
      record={permit}
      pills={<Pill {...look} />}
      shown={['validFrom', 'validTo', 'fileIds']}
      edit={['EditPermit', { permitId: permit.id }]}
      steps={statusSteps(permit.history, PERMIT_STEP_LOOKS)}
      bar={steps.length > 0 && <StepButtons steps={steps} />}
    >
      {closing && (
        <ConfirmSheet
          title="Close this permit?"
          consequence="It stays on record. More of this work will need a new permit."
          confirmLabel="Close permit"
          onConfirm={close}
          onClose={stopClosing}
        />
      )}
    </RecordScreen>
  );
}

export function PermitScreen() {
  return (
    <WithRecord type={permitType} id={useParams<'Permit'>().permitId}>
      {permit => <PermitDetails permit={permit} />}
    </WithRecord>
  );
}
