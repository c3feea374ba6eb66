import type { Feature } from '../../navigation/feature';
import { PdfScreen } from './screens/PdfScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Pdf: { fileId: string; title: string };
  }
}

export const viewerFeature: Feature = {
  screens: [
    {
      name: 'Pdf',
      component: PdfScreen,
      path: 'pdf/:fileId',
      title: 'PDF',
      wide: 'whole',
    },
  ],
};
