import { rfiType, type Rfi } from '@site-records/domain';
import { Detail } from '../../../components/Detail';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { useParams } from '../../../navigation/useGo';

const ASKED = ['question', 'requiredBy'] as const;

export function NewRfiScreen() {
  return (
    <NewRecordScreen
      type={rfiType}
      projectId={useParams<'NewRfi'>().projectId}
      asked={ASKED}
      saved={rfiId => ['Rfi', { rfiId }]}
    />
  );
}

export function EditRfiScreen() {
  return (
    <EditRecordScreen
      type={rfiType}
      id={useParams<'EditRfi'>().rfiId}
      asked={ASKED}
    />
  );
}

const questionOf = (rfi: Rfi) => (
  <Detail label="Question" value={rfi.question} />
);

export function AnswerRfiScreen() {
  const { rfiId } = useParams<'AnswerRfi'>();
  return (
    <EditRecordScreen
      type={rfiType}
      id={rfiId}
      title="RFI response"
      lead={questionOf}
      asked={['response']}
    />
  );
}
