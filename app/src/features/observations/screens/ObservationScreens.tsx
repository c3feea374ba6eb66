import {
  dotted,
  OBSERVATION_TYPES,
  observationType,
} from '@site-records/domain';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { RowCard } from '../../../components/Card';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { useByline } from '../../../hooks/useByline';
import { useRecordPages } from '../../../hooks/usePages';
import { useParams } from '../../../navigation/useGo';
import { OBSERVATION_LOOKS } from '../components/observationLooks';

const ASKED = ['type', 'note', 'photoIds', 'defectId'] as const;

export function ObservationListScreen() {
  const { projectId } = useParams<'Observations'>();
  const bylineOf = useByline(projectId);
  return (
    <RecordListScreen
      type={observationType}
      title="Observations"
      projectId={projectId}
      read={useRecordPages(observationType, { projectId })}
      renderRow={({ type, note, createdBy, createdAt }, open) => (
        <RowCard
          {...OBSERVATION_LOOKS[type]}
          title={note}
          detail={dotted(
            OBSERVATION_TYPES[type],
            bylineOf(createdBy, createdAt),
          )}
          onPress={open}
        />
      )}
      empty={{
        icon: Binoculars,
        title: 'No observations yet',
        advice: 'Note what you see on site, good or bad, with a photo.',
      }}
      add={{ label: 'New observation', to: ['NewObservation', { projectId }] }}
    />
  );
}

export function NewObservationScreen() {
  return (
    <NewRecordScreen
      type={observationType}
      projectId={useParams<'NewObservation'>().projectId}
      asked={ASKED}
      saved={observationId => ['Observation', { observationId }]}
    />
  );
}

export function EditObservationScreen() {
  const { observationId } = useParams<'EditObservation'>();
  return (
    <EditRecordScreen type={observationType} id={observationId} asked={ASKED} />
  );
}

export function ObservationScreen() {
  const { observationId } = useParams<'Observation'>();
  return (
    <WithRecord type={observationType} id={observationId}>
      {observation => (
        <RecordScreen
          type={observationType}
          record={observation}
          shown={['note', 'photoIds', 'defectId']}
          edit={['EditObservation', { observationId }]}
        />
      )}
    </WithRecord>
  );
}
