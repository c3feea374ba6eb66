import {
  incidentType,
  nextIncidentStatus,
  siteDateTime,
  type Incident,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { readIncidents } from '../application/incidents';

export function useIncidentList() {
  const { projectId } = useParams<'Incidents'>();
  const timeZone = useSiteZone(projectId);
  return {
    projectId,
    read: useRead(readIncidents, projectId),
    whenOf: ({ occurredAt }: Incident) =>
      timeZone && siteDateTime(occurredAt, timeZone),
  };
}

export function useIncident(incident: Seen<Incident>) {
  const { writer } = useDevice();
  const [closing, setClosing] = useState(false);
  const investigate = useAction(() =>
    writer.update(incidentType, incident, { status: 'investigating' }),
  );
  const steps = {
    investigating: { label: 'Start investigating', onPress: investigate.run },
    closed: { label: 'Close incident', onPress: () => setClosing(true) },
  };
  const next = nextIncidentStatus(incident.status);
  return {
    step: next && next !== 'reported' && steps[next],
    closing,
    close: () => writer.update(incidentType, incident, { status: 'closed' }),
    stopClosing: () => setClosing(false),
  };
}
