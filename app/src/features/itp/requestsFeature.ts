import {
  answersToActOn,
  awaitedAnswers,
  conditionsToClose,
  type ReleaseCondition,
  type ReleaseRequest,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Send from 'lucide-react-native/icons/send';
import type { Feature } from '../../navigation/feature';
import { ConditionScreen } from './screens/ConditionScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Condition: { conditionId: string };
  }
}

/** Notices to outside parties, their answers and their conditions. */
export const requestsFeature: Feature = {
  screens: [
    {
      name: 'Condition',
      component: ConditionScreen,
      path: 'conditions/:conditionId',
      title: 'Condition',
    },
  ],
  today: [
    { source: answersToActOn, icon: BadgeCheck, tone: 'primary' },
    { source: conditionsToClose, icon: Flag, tone: 'hold' },
    { source: awaitedAnswers, icon: Hand, tone: 'hold' },
  ],
  diaryLooks: {
    releaseAsked: { icon: Send, tone: 'primary', many: 'notices' },
    released: { icon: BadgeCheck, tone: 'pass', many: 'releases' },
    releaseRefused: { icon: Hand, tone: 'fail', many: 'refusals' },
    conditionClosed: { icon: Flag, tone: 'pass', many: 'conditions closed' },
  },
  opens: {
    releaseRequest: ({ itpId, stageId, ncrId }: ReleaseRequest) =>
      ncrId
        ? ['Ncr', { ncrId }]
        : ['ItpRun', { itpId, stageId: stageId ?? undefined }],
    releaseCondition: ({ id }: ReleaseCondition) => [
      'Condition',
      { conditionId: id },
    ],
  },
};
