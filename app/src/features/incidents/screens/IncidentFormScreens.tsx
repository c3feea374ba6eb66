import {
  formatAtSite,
  incidentType,
  siteInstant,
  type Incident,
} from '@site-records/domain';
import { Detail } from '../../../components/Detail';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { useNow } from '../../../hooks/useNow';
import { useParams } from '../../../navigation/useGo';

const INCIDENT_DETAILS = [
  'occurredAt',
  'type',
  'description',
  'people',
  'actions',
  'photoIds',
] as const;

export function NewIncidentScreen() {
  const { projectId, date } = useParams<'NewIncident'>();
  const now = useNow();
  return (
    <NewRecordScreen
      type={incidentType}
      title="Report incident"
      projectId={projectId}
      asked={INCIDENT_DETAILS}
      prefill={({ timeZone }) => ({
        occurredAt: date
          ? siteInstant(date, formatAtSite(now, timeZone, 'HH:mm'), timeZone)
          : now,
      })}
      saved={incidentId => ['Incident', { incidentId }]}
    />
  );
}

export function EditIncidentScreen() {
  return (
    <EditRecordScreen
      type={incidentType}
      id={useParams<'EditIncident'>().incidentId}
      asked={INCIDENT_DETAILS}
    />
  );
}

const descriptionOf = (incident: Incident) => (
  <Detail label="Description" value={incident.description} />
);

export function IncidentFindingsScreen() {
  return (
    <EditRecordScreen
      type={incidentType}
      id={useParams<'IncidentFindings'>().incidentId}
      title="Investigation"
      lead={descriptionOf}
      asked={['findings']}
    />
  );
}
