import { defectType } from '@site-records/domain';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { useParams } from '../../../navigation/useGo';

const DETAILS = [
  'title',
  'location',
  'locationId',
  'assigneeMemberId',
  'dueDate',
  'note',
] as const;

const SOURCES = [
  'sourceItpId',
  'sourceStageId',
  'sourceWalkId',
  'sourceItemId',
] as const;

export function NewDefectScreen() {
  const {
    projectId,
    title = '',
    location = '',
    locationId = null,
    note = '',
    photoIds,
    ...from
  } = useParams<'NewDefect'>();
  const source = Object.fromEntries(
    SOURCES.flatMap(name => (from[name] ? [[name, from[name]]] : [])),
  );
  return (
    <NewRecordScreen
      type={defectType}
      projectId={projectId}
      asked={['photoIds', ...DETAILS]}
      prefill={() => ({
        title,
        location,
        locationId,
        note,
        photoIds: photoIds ? photoIds.split(',') : [],
        ...source,
      })}
      draftOf={Object.values(source).join() + (locationId ?? '')}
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
