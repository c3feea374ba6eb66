import { counted, permitType, type Permit } from '@site-records/domain';
import FileBadge from 'lucide-react-native/icons/file-badge';
import type { Feature } from '../../navigation/feature';
import { EditPermitScreen, NewPermitScreen } from './screens/PermitFormScreens';
import { PermitListScreen } from './screens/PermitListScreen';
import { PermitScreen } from './screens/PermitScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Permits: { projectId: string };
    NewPermit: { projectId: string };
    Permit: { permitId: string };
    EditPermit: { permitId: string };
  }
}

export const permitsFeature: Feature = {
  screens: [
    {
      name: 'Permits',
      component: PermitListScreen,
      path: 'projects/:projectId/permits',
      title: 'Permits',
    },
    {
      name: 'NewPermit',
      component: NewPermitScreen,
      path: 'projects/:projectId/new-permit',
      title: 'New permit',
    },
    {
      name: 'Permit',
      component: PermitScreen,
      path: 'permits/:permitId',
      title: 'Permit',
    },
    {
      name: 'EditPermit',
      component: EditPermitScreen,
      path: 'permits/:permitId/edit',
      title: 'Edit permit',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 30,
      title: 'Permits',
      icon: FileBadge,
      to: projectId => ['Permits', { projectId }],
      summary: async (records, projectId) =>
        counted(await records.count(permitType, { projectId }), 'permit'),
    },
  ],
  diaryLooks: {
    permit: { icon: FileBadge, tone: 'hold', many: 'permit updates' },
  },
  opens: { permit: ({ id }: Permit) => ['Permit', { permitId: id }] },
};
