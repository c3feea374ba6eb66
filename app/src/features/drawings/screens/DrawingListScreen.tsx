import { drawingType } from '@site-records/domain';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { DrawingRow } from '../components/DrawingRow';
import { useDrawingList } from '../hooks/useDrawings';

export function DrawingListScreen() {
  const { projectId, read, admin } = useDrawingList();
  return (
    <RecordListScreen
      type={drawingType}
      title="Drawings"
      {...{ projectId, read }}
      rows={read.data ?? undefined}
      renderRow={(drawing, open) => (
        <DrawingRow drawing={drawing} onPress={open} />
      )}
      empty={{
        icon: DraftingCompass,
        title: 'No drawings yet',
        advice: admin
          ? 'Upload each drawing as a PDF. Everyone on site then opens its latest revision.'
          : 'Drawings appear here once an admin uploads them.',
      }}
      add={admin && { label: 'New drawing', to: ['NewDrawing', { projectId }] }}
    />
  );
}
