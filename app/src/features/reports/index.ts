import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { Feature } from '../../navigation/feature';
import { ConformanceScreen } from './screens/ConformanceScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export { LotRecordButton } from './components/LotRecordButton';
export { useMakeReport } from './hooks/useMakeReport';

declare module '../../navigation/routes' {
  interface Routes {
    Reports: { projectId: string };
    /** With `share`, a report of one volume is shared as soon as it is ready. */
    Report: { projectId: string; reportId: string; share?: 'yes' };
    ConformanceReport: { projectId: string; locationId?: string };
  }
}

export const reportsFeature: Feature = {
  screens: [
    {
      name: 'Reports',
      component: ReportsScreen,
      path: 'projects/:projectId/reports',
      title: 'Reports',
    },
    {
      name: 'ConformanceReport',
      component: ConformanceScreen,
      path: 'projects/:projectId/conformance-report',
      title: 'Conformance report',
    },
    {
      name: 'Report',
      component: ReportScreen,
      path: 'projects/:projectId/made-reports/:reportId',
      title: 'Report',
    },
  ],
  sectionLinks: [
    {
      section: 'reports',
      title: 'Reports',
      icon: FileText,
      order: 10,
      to: projectId => ['Reports', { projectId }],
      summary: async () => 'PDFs to share',
    },
  ],
  reportLinks: [
    {
      title: 'Conformance report',
      detail: 'Every lot’s record, for handover',
      icon: FileCheck,
      order: 10,
      to: projectId => ['ConformanceReport', { projectId }],
    },
  ],
};
