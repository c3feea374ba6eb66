import { incidentType, type Incident } from '@site-records/domain';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Pill } from '../../../components/Pill';
import { RecordHistory } from '../../../components/records/RecordHistory';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { INCIDENT_LOOKS } from '../components/incidentLooks';
import { useIncident } from '../hooks/useIncident';

const historyOf = (incident: Incident) =>
  (
    [
      ['reported', incident.createdAt, incident.reportedBy],
      ['investigating', incident.investigatedAt, incident.investigatedBy],
      ['closed', incident.closedAt, incident.closedBy],
    ] as const
  ).flatMap(([status, at, by]) =>
    at && by ? [{ at, by, look: INCIDENT_LOOKS[status] }] : [],
  );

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
      edit={
        incident.status !== 'closed' && [
          'EditIncident',
          { incidentId: incident.id },
        ]
      }
      bar={step && <Button {...step} />}
    >
      {incident.status === 'investigating' && (
        <Button
          kind="plain"
          label={incident.findings ? 'Change findings' : 'Record findings'}
          onPress={() => go.to('IncidentFindings', { incidentId: incident.id })}
        />
      )}
      <RecordHistory
        rows={historyOf(incident)}
        projectId={incident.projectId}
      />
      {closing && (
        <ConfirmSheet
          title="Close this incident?"
          consequence="It stays on record, and cannot be reopened."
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
