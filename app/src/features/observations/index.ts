import {
  counted,
  observationType,
  type Observation,
} from '@site-records/domain';
import Binoculars from 'lucide-react-native/icons/binoculars';
import type { Feature } from '../../navigation/feature';
import {
  EditObservationScreen,
  NewObservationScreen,
  ObservationListScreen,
  ObservationScreen,
} from './screens/ObservationScreens';

declare module '../../navigation/routes' {
  interface Routes {
    Observations: { projectId: string };
    NewObservation: { projectId: string };
    Observation: { observationId: string };
    EditObservation: { observationId: string };
  }
}

export const observationsFeature: Feature = {
  screens: [
    {
      name: 'Observations',
      component: ObservationListScreen,
      path: 'projects/:projectId/observations',
      title: 'Observations',
    },
    {
      name: 'NewObservation',
      component: NewObservationScreen,
      path: 'projects/:projectId/new-observation',
      title: 'New observation',
    },
    {
      name: 'Observation',
      component: ObservationScreen,
      path: 'observations/:observationId',
      title: 'Observation',
    },
    {
      name: 'EditObservation',
      component: EditObservationScreen,
      path: 'observations/:observationId/edit',
      title: 'Edit observation',
    },
  ],
  sectionLinks: [
    {
      section: 'quality',
      order: 30,
      title: 'Observations',
      icon: Binoculars,
      to: projectId => ['Observations', { projectId }],
      summary: async (records, projectId) =>
        counted(
          await records.count(observationType, { projectId }),
          'observation',
        ),
    },
  ],
  quickActions: [
    {
      order: 15,
      title: 'New observation',
      icon: Binoculars,
      to: projectId => ['NewObservation', { projectId }],
    },
  ],
  diaryLooks: {
    observation: { icon: Binoculars, tone: 'primary', many: 'observations' },
  },
  opens: {
    observation: ({ id }: Observation) => [
      'Observation',
      { observationId: id },
    ],
  },
};
