import Images from 'lucide-react-native/icons/images';
import type { Feature } from '../../navigation/feature';
import { summarisePhotos } from './application/gallery';
import { PhotosScreen } from './screens/PhotosScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Photos: { projectId: string; locationId?: string };
  }
}

export const photosFeature: Feature = {
  screens: [
    {
      name: 'Photos',
      component: PhotosScreen,
      path: 'projects/:projectId/photos',
      title: 'Photos',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 45,
      title: 'Photos',
      icon: Images,
      to: projectId => ['Photos', { projectId }],
      summary: summarisePhotos,
    },
  ],
};
