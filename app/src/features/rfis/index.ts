import {
  rfisUnanswered,
  counted,
  rfiType,
  type Rfi,
} from '@site-records/domain';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import type { Feature } from '../../navigation/feature';
import {
  AnswerRfiScreen,
  EditRfiScreen,
  NewRfiScreen,
} from './screens/RfiFormScreens';
import { RfiListScreen } from './screens/RfiListScreen';
import { RfiScreen } from './screens/RfiScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Rfis: { projectId: string };
    NewRfi: { projectId: string };
    Rfi: { rfiId: string };
    EditRfi: { rfiId: string };
    AnswerRfi: { rfiId: string };
  }
}

export const rfisFeature: Feature = {
  screens: [
    {
      name: 'Rfis',
      component: RfiListScreen,
      path: 'projects/:projectId/rfis',
      title: 'RFIs',
    },
    {
      name: 'NewRfi',
      component: NewRfiScreen,
      path: 'projects/:projectId/new-rfi',
      title: 'New RFI',
    },
    { name: 'Rfi', component: RfiScreen, path: 'rfis/:rfiId', title: 'RFI' },
    {
      name: 'EditRfi',
      component: EditRfiScreen,
      path: 'rfis/:rfiId/edit',
      title: 'Edit RFI',
    },
    {
      name: 'AnswerRfi',
      component: AnswerRfiScreen,
      path: 'rfis/:rfiId/response',
      title: 'RFI response',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 20,
      title: 'RFIs',
      icon: MessageCircleQuestion,
      to: projectId => ['Rfis', { projectId }],
      summary: async (records, projectId) =>
        counted(
          await records.count(rfiType, { projectId, statuses: ['open'] }),
          'open RFI',
        ),
    },
  ],
  diaryLooks: {
    rfi: { icon: MessageCircleQuestion, tone: 'primary', many: 'RFI updates' },
  },
  opens: { rfi: ({ id }: Rfi) => ['Rfi', { rfiId: id }] },
  today: [
    { source: rfisUnanswered, icon: MessageCircleQuestion, tone: 'quiet' },
  ],
};
