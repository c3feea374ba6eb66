import { permitType } from '@site-records/domain';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { useNow } from '../../../hooks/useNow';
import { useParams } from '../../../navigation/useGo';

const ASKED = ['kind', 'validFrom', 'validTo', 'fileIds'] as const;

export function NewPermitScreen() {
  const now = useNow();
  return (
    <NewRecordScreen
      type={permitType}
      projectId={useParams<'NewPermit'>().projectId}
      asked={ASKED}
      prefill={() => ({ validFrom: now })}
      saved={permitId => ['Permit', { permitId }]}
    />
  );
}

export function EditPermitScreen() {
  return (
    <EditRecordScreen
      type={permitType}
      id={useParams<'EditPermit'>().permitId}
      asked={ASKED}
    />
  );
}
