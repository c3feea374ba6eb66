import { defectType } from '@site-records/domain';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { useParams } from '../../../navigation/useGo';

const DETAILS = ['title', 'location', 'assigneeMemberId', 'dueDate'] as const;

export function NewDefectScreen() {
  const {
    projectId,
    title = '',
    location = '',
    photoIds,
    sourceItpId,
    sourceStageId,
    sourceItemId,
  } = useParams<'NewDefect'>();
  const source = sourceItpId
    ? {
        sourceItpId,
        sourceStageId: sourceStageId ?? null,
        sourceItemId: sourceItemId ?? null,
      }
    : {};
  return (
    <NewRecordScreen
      type={defectType}
      projectId={projectId}
      asked={['photoIds', ...DETAILS]}
      prefill={() => ({
        title,
        location,
        photoIds: photoIds ? photoIds.split(',') : [],
        ...source,
      })}
      draftOf={Object.values(source).join()}
      saved={defectId => ['Defect', { defectId }]}
    />
  );
}

export function EditDefectScreen() {
  return (
    <EditRecordScreen
      type={defectType}
      id={useParams<'EditDefect'>().defectId}
      asked={DETAILS}
    />
  );
}
