import {
  undelivered,
  type ClientCopy,
  type Recipient,
} from '@site-records/domain';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { Feature } from '../../navigation/feature';
import { RecipientsScreen } from './screens/RecipientsScreen';

export {
  InternalEntriesButton,
  InternalField,
  InternalRecordField,
  LeftOut,
  WithInternalField,
} from './components/Internal';
export { SendTo } from './components/SendTo';
export { SentTo } from './components/SentTo';
export { useAddressees, useDayAddressees } from './hooks/useAddressees';
export { useInternal } from './hooks/useInternal';

declare module '../../navigation/routes' {
  interface Routes {
    Recipients: { projectId: string };
  }
}

export const sendingFeature: Feature = {
  screens: [
    {
      name: 'Recipients',
      component: RecipientsScreen,
      path: 'projects/:projectId/recipients',
      title: 'Recipients',
    },
  ],
  today: [{ source: undelivered, icon: MailWarning, tone: 'fail' }],
  opens: {
    recipient: ({ projectId }: Recipient) => ['Recipients', { projectId }],
    clientCopy: ({ projectId, date }: ClientCopy) => [
      'DiaryDay',
      { projectId, date },
    ],
  },
};
