import type { SafetyWalk } from '@site-records/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Feature } from '../../navigation/feature';
import { summariseWalks } from './application/walks';
import { StartWalkScreen } from './screens/StartWalkScreen';
import { WalkListScreen } from './screens/WalkListScreen';
import { WalkScreen } from './screens/WalkScreen';
import { WalkTemplateScreen } from './screens/WalkTemplateScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Walks: { projectId: string };
    StartWalk: { projectId: string };
    Walk: { walkId: string };
    WalkTemplate: { templateId?: string } | undefined;
  }
}

export const walksFeature: Feature = {
  screens: [
    {
      name: 'Walks',
      component: WalkListScreen,
      path: 'projects/:projectId/walks',
      title: 'Safety walks',
    },
    {
      name: 'StartWalk',
      component: StartWalkScreen,
      path: 'projects/:projectId/start-walk',
      title: 'Start safety walk',
    },
    {
      name: 'Walk',
      component: WalkScreen,
      path: 'walks/:walkId',
      title: 'Safety walk',
    },
    {
      name: 'WalkTemplate',
      component: WalkTemplateScreen,
      path: 'walk-template',
      title: 'Walk template',
    },
  ],
  sectionLinks: [
    {
      section: 'safety',
      order: 50,
      title: 'Safety walks',
      icon: Footprints,
      to: projectId => ['Walks', { projectId }],
      summary: summariseWalks,
    },
  ],
  quickActions: [
    {
      order: 75,
      title: 'Start safety walk',
      icon: Footprints,
      to: projectId => ['StartWalk', { projectId }],
    },
  ],
  diaryLooks: {
    walkSigned: { icon: Footprints, tone: 'pass', many: 'safety walks signed' },
  },
  opens: {
    safetyWalk: ({ id }: SafetyWalk) => ['Walk', { walkId: id }],
    walkTemplate: ({ id }) => ['WalkTemplate', { templateId: id }],
  },
};
