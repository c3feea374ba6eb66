import { counted, drawingType, type Drawing } from '@site-records/domain';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { Feature } from '../../navigation/feature';
import { keepDrawingsAtHand } from './application/keepDrawingsAtHand';
import {
  EditDrawingScreen,
  NewDrawingScreen,
  NewRevisionScreen,
} from './screens/DrawingFormScreens';
import { DrawingListScreen } from './screens/DrawingListScreen';
import { DrawingScreen } from './screens/DrawingScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Drawings: { projectId: string };
    NewDrawing: { projectId: string };
    /** The current revision, unless `revisionId` names another. */
    Drawing: { drawingId: string; revisionId?: string };
    NewRevision: { drawingId: string };
    EditDrawing: { drawingId: string };
  }
}

export const drawingsFeature: Feature = {
  screens: [
    {
      name: 'Drawings',
      component: DrawingListScreen,
      path: 'projects/:projectId/drawings',
      title: 'Drawings',
    },
    {
      name: 'NewDrawing',
      component: NewDrawingScreen,
      path: 'projects/:projectId/new-drawing',
      title: 'New drawing',
    },
    {
      name: 'Drawing',
      component: DrawingScreen,
      path: 'drawings/:drawingId',
      title: 'Drawing',
      wide: 'whole',
    },
    {
      name: 'NewRevision',
      component: NewRevisionScreen,
      path: 'drawings/:drawingId/new-revision',
      title: 'New revision',
    },
    {
      name: 'EditDrawing',
      component: EditDrawingScreen,
      path: 'drawings/:drawingId/edit',
      title: 'Edit drawing',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 10,
      title: 'Drawings',
      icon: DraftingCompass,
      needs: ['read', drawingType],
      to: projectId => ['Drawings', { projectId }],
      summary: async (records, projectId) =>
        counted(await records.count(drawingType, { projectId }), 'drawing'),
    },
  ],
  diaryLooks: {
    drawingRevised: {
      icon: DraftingCompass,
      tone: 'primary',
      many: 'drawings issued',
    },
  },
  opens: { drawing: ({ id }: Drawing) => ['Drawing', { drawingId: id }] },
  watch: keepDrawingsAtHand,
};
