import FileArchive from 'lucide-react-native/icons/file-archive';
import type { Feature } from '../../navigation/feature';
import { ExportScreen } from './screens/ExportScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Export: { projectId?: string } | undefined;
  }
}

export const exportFeature: Feature = {
  screens: [
    {
      name: 'Export',
      component: ExportScreen,
      path: 'export',
      title: 'Export',
    },
  ],
  accountLinks: [
    { title: 'Export', icon: FileArchive, order: 20, to: ['Export'] },
  ],
};
