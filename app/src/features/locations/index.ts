import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { Feature } from '../../navigation/feature';
import { summariseLocations } from './application/lotGrid';
import {
  AddLocationsScreen,
  EditLocationScreen,
} from './screens/LocationFormScreens';
import { LocationScreen } from './screens/LocationScreen';
import { LotsScreen } from './screens/LotsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Lots: { projectId: string; locationId?: string };
    AddLocations: { projectId: string; insideId?: string };
    Location: { locationId: string };
    EditLocation: { locationId: string };
  }
}

export const locationsFeature: Feature = {
  screens: [
    {
      name: 'Lots',
      component: LotsScreen,
      path: 'projects/:projectId/lots',
      title: 'Lots',
    },
    {
      name: 'AddLocations',
      component: AddLocationsScreen,
      path: 'projects/:projectId/add-locations',
      title: 'Add locations',
    },
    {
      name: 'Location',
      component: LocationScreen,
      path: 'locations/:locationId',
      title: 'Location',
    },
    {
      name: 'EditLocation',
      component: EditLocationScreen,
      path: 'locations/:locationId/edit',
      title: 'Rename or move',
    },
  ],
  sectionLinks: [
    {
      section: 'quality',
      order: 22,
      title: 'Lots',
      icon: Grid3x3,
      to: projectId => ['Lots', { projectId }],
      summary: summariseLocations,
    },
  ],
  opens: { location: ({ id }) => ['Location', { locationId: id }] },
};
