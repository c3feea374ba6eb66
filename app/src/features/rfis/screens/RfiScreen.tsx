import { rfiType, type Rfi } from '@site-records/domain';
import { Notice } from '../../../components/Notice';
import { statusSteps } from '../../../components/records/RecordHistory';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { StepButtons } from '../../../components/records/StepButtons';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { RFI_LOOKS, RfiPills } from '../components/RfiPills';
import { useRfiSteps } from '../hooks/useRfiSteps';

function RfiDetails({ rfi }: { rfi: Seen<Rfi> }) {
  return (
    <RecordScreen
      type={rfiType}
      record={rfi}
      pills={<RfiPills rfi={rfi} />}
      shown={['question', 'requiredBy', 'response']}
      edit={rfi.status === 'open' && ['EditRfi', { rfiId: rfi.id }]}
      steps={statusSteps(rfi.history, RFI_LOOKS)}
      bar={<StepButtons steps={useRfiSteps(rfi)} />}
    >
      {rfi.duplicateNumber && (
        <Notice
          tone="hold"
          text={`Another RFI is also number ${rfi.number}, because the server was restored from a backup. Both keep the number, so quote the question with it.`}
        />
      )}
    </RecordScreen>
  );
}

export function RfiScreen() {
  return (
    <WithRecord type={rfiType} id={useParams<'Rfi'>().rfiId}>
      {rfi => <RfiDetails rfi={rfi} />}
    </WithRecord>
  );
}
