import {
  incidentSteps,
  incidentType,
  type Incident,
} from '@site-records/domain';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Pill } from '../../../components/Pill';
import { statusSteps } from '../../../components/records/RecordHistory';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { INCIDENT_LOOKS } from '../components/incidentLooks';
import { useIncident } from '../hooks/useIncident';

function IncidentDetails({ incident }: { incident: Seen<Incident> }) {
  const { step, closing, close, stopClosing } = useIncident(incident);
  const go = useGo();
  return (
    <RecordScreen
      type={incidentType}
      record={incident}
      pills={<Pill {...INCIDENT_LOOKS[incident.status]} />}
      shown={[
        'occurredAt',
        'description',
        'people',
        'actions',
        'photoIds',
        'findings',
      ]}
      edit={['EditIncident', { incidentId: incident.id }]}
      steps={statusSteps(incidentSteps(incident), INCIDENT_LOOKS)}
      bar={step && <Button {...step} />}
    >
      {incident.status === 'investigating' && (
        <Button
          kind="plain"
          label={incident.findings ? 'Change findings' : 'Record findings'}
          onPress={() => go.to('IncidentFindings', { incidentId: incident.id })}
        />
      )}
      {closing && (
        <ConfirmSheet
          title="Close this incident?"
          consequence="It cannot be changed afterwards, unless an admin reopens it."
          confirmLabel="Close incident"
          onConfirm={close}
          onClose={stopClosing}
        />
      )}
    </RecordScreen>
  );
}

export function IncidentScreen() {
  return (
    <WithRecord type={incidentType} id={useParams<'Incident'>().incidentId}>
      {incident => <IncidentDetails incident={incident} />}
    </WithRecord>
  );
}
