import { drawingType, type Drawing } from '@site-records/domain';
import {
  EditRecordScreen,
  FieldsScreen,
} from '../../../components/records/RecordForms';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { useNewDrawing, useNewRevision } from '../hooks/useDrawingForms';

export function NewDrawingScreen() {
  return (
    <FieldsScreen
      {...useNewDrawing()}
      title="New drawing"
      submitLabel="Save drawing"
    />
  );
}

function RevisionForm({ drawing }: { drawing: Seen<Drawing> }) {
  return (
    <FieldsScreen
      {...useNewRevision(drawing)}
      title={`New revision of ${drawing.number}`}
      submitLabel="Save revision"
    />
  );
}

export function NewRevisionScreen() {
  return (
    <WithRecord type={drawingType} id={useParams<'NewRevision'>().drawingId}>
      {drawing => <RevisionForm drawing={drawing} />}
    </WithRecord>
  );
}

export function EditDrawingScreen() {
  const { drawingId } = useParams<'EditDrawing'>();
  return (
    <EditRecordScreen
      type={drawingType}
      id={drawingId}
      asked={['number', 'title']}
    />
  );
}
