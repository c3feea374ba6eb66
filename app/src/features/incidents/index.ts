import type { Incident } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Siren from 'lucide-react-native/icons/siren';
import type { Feature } from '../../navigation/feature';
import { summariseIncidents } from './application/incidents';
import {
  EditIncidentScreen,
  IncidentFindingsScreen,
  NewIncidentScreen,
} from './screens/IncidentFormScreens';
import { IncidentListScreen } from './screens/IncidentListScreen';
import { IncidentScreen } from './screens/IncidentScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Incidents: { projectId: string };
    NewIncident: { projectId: string; date?: string };
    Incident: { incidentId: string };
    EditIncident: { incidentId: string };
    IncidentFindings: { incidentId: string };
  }
}

export const incidentsFeature: Feature = {
  screens: [
    {
      name: 'Incidents',
      component: IncidentListScreen,
      path: 'projects/:projectId/incidents',
      title: 'Incidents',
    },
    {
      name: 'NewIncident',
      component: NewIncidentScreen,
      path: 'projects/:projectId/report-incident',
      title: 'Report incident',
    },
    {
      name: 'Incident',
      component: IncidentScreen,
      path: 'incidents/:incidentId',
      title: 'Incident',
    },
    {
      name: 'EditIncident',
      component: EditIncidentScreen,
      path: 'incidents/:incidentId/edit',
      title: 'Edit incident',
    },
    {
      name: 'IncidentFindings',
      component: IncidentFindingsScreen,
      path: 'incidents/:incidentId/findings',
      title: 'Investigation',
    },
  ],
  sectionLinks: [
    {
      section: 'safety',
      order: 40,
      title: 'Incidents',
      icon: Siren,
      to: projectId => ['Incidents', { projectId }],
      summary: summariseIncidents,
    },
  ],
  quickActions: [
    {
      order: 70,
      title: 'Report incident',
      icon: Siren,
      to: (projectId, date) => ['NewIncident', { projectId, date }],
    },
  ],
  diaryLooks: {
    incident: { icon: Siren, tone: 'fail' },
    incidentReopened: { icon: Siren, tone: 'hold' },
    incidentClosed: {
      icon: CircleCheck,
      tone: 'pass',
      many: 'incidents closed',
    },
  },
  opens: { incident: ({ id }: Incident) => ['Incident', { incidentId: id }] },
};
