import { dotted, incidentType } from '@site-records/domain';
import Siren from 'lucide-react-native/icons/siren';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { INCIDENT_LOOKS } from '../components/incidentLooks';
import { useIncidentList } from '../hooks/useIncident';

export function IncidentListScreen() {
  const { projectId, read, whenOf } = useIncidentList();
  return (
    <RecordListScreen
      type={incidentType}
      title="Incidents"
      projectId={projectId}
      read={read}
      rows={read.data ?? undefined}
      renderRow={(incident, open) => (
        <RowCard
          title={incidentType.title(incident)}
          detail={dotted(whenOf(incident), incident.description)}
          onPress={open}
        >
          <Pill {...INCIDENT_LOOKS[incident.status]} />
        </RowCard>
      )}
      empty={{
        icon: Siren,
        title: 'No incidents',
        advice:
          'Report any injury, near miss, property damage or environmental harm here.',
      }}
      add={{ label: 'Report incident', to: ['NewIncident', { projectId }] }}
    />
  );
}
